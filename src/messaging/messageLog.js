import {getLog, saveLog} from '../database/logs';
import {countActiveMembers, senderTable} from '../database/members';
import {messageTable} from '../database/messages';
import {packTable} from '../database/packs';
import {getFragment} from '../protocol/fragments';
import {sealFrame} from '../protocol/frame';
import {addHeldSequence} from '../protocol/logState';
import {createMsgId, getSequence, getStream, Stream} from '../protocol/messageId';

export const getMessageLog = (transaction, {packId, senderNodeId, msgId}) =>
  getLog(transaction, {packId, nodeId: senderNodeId, stream: getStream(msgId)});

/** Returns the message with `changes` applied, and reports the change to the screens. */
export const updateMessage = (transaction, message, changes) => {
  messageTable.updateRows(transaction, {localId: message.localId}, changes);
  transaction.emit('messageChanged', message.localId);
  return {...message, ...changes};
};

export const deleteMessage = (transaction, {localId}) => {
  messageTable.deleteRows(transaction, {localId});
  transaction.emit('messageChanged', localId);
};

/** Adds the message to its log. With `needsAck`, the next state vector reports that log. */
export const recordHeldMessage = (transaction, message, {needsAck}) => {
  const log = addHeldSequence(getMessageLog(transaction, message), getSequence(message.msgId));
  saveLog(transaction, {
    ...log,
    changedAt: transaction.now,
    isReported: log.isReported && !needsAck,
  });
  packTable.updateRows(transaction, {id: message.packId}, {lastActivityAt: transaction.now});
};

/** `reason` is one of the keys of VECTOR_REASONS in delivery/vectorTiming.js. */
export const requestVector = (transaction, packId, reason) =>
  transaction.emit('vectorRequested', {
    packId,
    reason,
    memberCount: countActiveMembers(transaction, packId),
  });

export const allocateLogMsgId = (transaction, {packId, nodeId}, stream) => {
  const sequence = getLog(transaction, {packId, nodeId, stream}).highestKnown + 1;
  const msgId = createMsgId(stream, sequence);
  recordHeldMessage(transaction, {packId, senderNodeId: nodeId, msgId}, {needsAck: false});
  return msgId;
};

export const sealMessageFragment = (membership, message, fragmentIndex, flags) =>
  sealFrame(
    {...message, ...getFragment(message.payload, fragmentIndex), ...flags},
    membership.packKey,
  );

export const sealTransientFrame = (transaction, membership, {kind, payload}) => {
  const {packId, nodeId} = membership;
  const sender = senderTable.findRow(transaction, {packId, nodeId});
  const transientSequence = (sender?.transientSequence ?? 0) + 1;
  senderTable.upsertRow(transaction, {packId, nodeId, transientSequence});

  const msgId = createMsgId(Stream.TRANSIENT, transientSequence);
  return sealMessageFragment(membership, {packId, senderNodeId: nodeId, msgId, kind, payload}, 0);
};
