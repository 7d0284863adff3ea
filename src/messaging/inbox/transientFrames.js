import {senderTable} from '../../database/members';
import {decodeEnvelope} from '../../protocol/envelope';
import {decodeContent} from '../../protocol/messageContent';
import {getSequence} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {receiveVector} from '../delivery/vectorReceiver';
import {convertToFix, replacePosition} from '../positions';
import {resolveSentAt} from '../timeline';

const receiveLivePosition = (transaction, frame) => {
  const {now} = transaction;
  const envelope = decodeEnvelope(frame.data);
  const content = decodeContent({kind: frame.kind, body: envelope?.body});
  if (content.type === 'position') {
    const time = resolveSentAt({sentAt: envelope.sentAt, isRepair: frame.isRepair, now});
    replacePosition(transaction, frame, convertToFix(content.position, {...time, storedAt: now}));
  }
};

export const receiveTransientFrame = (transaction, {membership, sender, frame}) => {
  const {packId, nodeId} = sender;
  const transientSequence = getSequence(frame.msgId);
  if (transientSequence <= sender.transientSequence) {
    return false;
  }
  senderTable.updateRows(transaction, {packId, nodeId}, {transientSequence});

  if (frame.kind === MessageKind.ACK) {
    receiveVector(transaction, membership, frame);
  } else if (frame.kind === MessageKind.POSITION) {
    receiveLivePosition(transaction, frame);
  }
  return true;
};
