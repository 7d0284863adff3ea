import {savePosition} from '../../database/positions';
import {saveTransientSequence} from '../../database/senders';
import {decodeEnvelope} from '../../protocol/envelope';
import {decodeContent} from '../../protocol/messageContent';
import {getSequence} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {convertToFix} from '../content/positions';
import {getSenderKey} from '../log/senders';
import {resolveSentAt} from '../log/timeline';
import {isStaleSequence} from '../log/transientSequence';

const receiveLivePosition = (transaction, frame) => {
  const {now} = transaction;
  const envelope = decodeEnvelope(frame.data);
  const content = decodeContent({kind: frame.kind, body: envelope?.body});
  if (content.type === 'position') {
    const time = resolveSentAt({sentAt: envelope.sentAt, isRepair: frame.isRepair, now});
    const fix = convertToFix(content.position, {...time, storedAt: now});
    savePosition(transaction, getSenderKey(frame), fix);
  }
};

/** Returns false for a `frame` that is not newer than the last one of `sender`. */
export const receiveTransientFrame = (transaction, sender, frame) => {
  const sequence = getSequence(frame.msgId);
  if (isStaleSequence(sequence, sender.transientSequence)) {
    return false;
  }
  saveTransientSequence(transaction, sender, sequence);
  if (frame.kind === MessageKind.POSITION) {
    receiveLivePosition(transaction, frame);
  }
  return true;
};
