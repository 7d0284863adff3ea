import {findSender, saveTransientSequence} from '../../database/senders';
import {createMsgId, getSequence, MAX_SEQUENCE, Stream} from '../../protocol/messageId';

// More frames than a phone sends in years. A number further below the newest one counts as new, so
// a forged high number blocks nobody.
const REPLAY_WINDOW_SIZE = 2 ** 20;

/** Returns whether a transient frame with `sequence` may be a replay, given the sender's `newestSequence`. */
export const isStaleSequence = (sequence, newestSequence) =>
  sequence <= newestSequence && sequence > newestSequence - REPLAY_WINDOW_SIZE;

const readOwnSequence = (transaction, membership) =>
  findSender(transaction, membership)?.transientSequence ?? 0;

export const allocateTransientMsgId = (transaction, membership) => {
  const sequence = (readOwnSequence(transaction, membership) % MAX_SEQUENCE) + 1;
  saveTransientSequence(transaction, membership, sequence);
  return createMsgId(Stream.TRANSIENT, sequence);
};

/** Continues above `msgId`, up to which a member drops this phone's frames, as after a restored database. */
export const skipTransientSequence = (transaction, membership, msgId) => {
  if (isStaleSequence(readOwnSequence(transaction, membership), getSequence(msgId))) {
    saveTransientSequence(transaction, membership, getSequence(msgId));
  }
};
