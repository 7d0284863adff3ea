import {saveTransientSequence} from '../../database/senders';
import {getSequence} from '../../protocol/messageId';
import {isStaleSequence} from '../log/transientSequence';

/** Returns false for a `frame` that is not newer than the last one of `sender`. */
export const receiveTransientFrame = (transaction, sender, frame) => {
  const sequence = getSequence(frame.msgId);
  if (isStaleSequence(sequence, sender.transientSequence)) {
    return false;
  }
  saveTransientSequence(transaction, sender, sequence);
  return true;
};
