import {findMember} from '../../database/members';
import {countUnknownSenders, findSender, insertSender} from '../../database/senders';
import {MAX_UNKNOWN_SENDER_COUNT} from '../../protocol/limits';

/** Returns the {packId, nodeId} of the sender of a message or frame. */
export const getSenderKey = ({packId, senderNodeId}) => ({packId, nodeId: senderNodeId});

/** Returns the SenderRow, or null if the sender is new, no member and over MAX_UNKNOWN_SENDER_COUNT. */
export const registerSender = (transaction, senderKey) => {
  const sender = findSender(transaction, senderKey);
  if (sender) {
    return sender;
  }
  const isAccepted =
    findMember(transaction, senderKey) ||
    countUnknownSenders(transaction, senderKey.packId) < MAX_UNKNOWN_SENDER_COUNT;
  return isAccepted ? insertSender(transaction, senderKey) : null;
};
