import {
  countActiveMembers,
  countUnknownSenders,
  memberTable,
  senderTable,
} from '../../database/members';
import {MAX_UNKNOWN_SENDER_COUNT} from '../../protocol/limits';
import {getSilenceThresholdMs} from '../delivery/vectorTiming';
import {requestVector} from '../messageLog';

/** Returns the sender's row, or null if it is new, unknown and over MAX_UNKNOWN_SENDER_COUNT. */
export const registerSender = (transaction, {packId, nodeId}) => {
  const sender = senderTable.findRow(transaction, {packId, nodeId});
  if (sender) {
    return sender;
  }
  const isAccepted =
    memberTable.findRow(transaction, {packId, nodeId}) ||
    countUnknownSenders(transaction, packId) < MAX_UNKNOWN_SENDER_COUNT;
  return isAccepted ? senderTable.insertRow(transaction, {packId, nodeId}) : null;
};

export const recordSenderHeard = (transaction, {packId, nodeId, lastHeardAt}, hopCount) => {
  senderTable.updateRows(transaction, {packId, nodeId}, {lastHeardAt: transaction.now, hopCount});
  transaction.emit('packChanged', packId);

  const silenceThresholdMs = getSilenceThresholdMs(countActiveMembers(transaction, packId));
  if (lastHeardAt !== null && transaction.now - lastHeardAt > silenceThresholdMs) {
    requestVector(transaction, packId, 'silentMemberHeard');
  }
};
