import {getLog, saveLog} from '../../database/logs';
import {recordPackActivity} from '../../database/packs';
import {getFragment} from '../../protocol/fragments';
import {sealFrame} from '../../protocol/frame';
import {addHeldSequence} from '../../protocol/logState';
import {createMsgId, getSequence, getStream} from '../../protocol/messageId';
import {allocateTransientMsgId} from './transientSequence';

export const getMessageLog = (transaction, {packId, senderNodeId, msgId}) =>
  getLog(transaction, {packId, nodeId: senderNodeId, stream: getStream(msgId)});

/** Adds the sequence number of `message` to the `heldRanges` of its log. */
export const recordHeldMessage = (transaction, message) => {
  const log = addHeldSequence(getMessageLog(transaction, message), getSequence(message.msgId));
  saveLog(transaction, {...log, changedAt: transaction.now});
  recordPackActivity(transaction, message.packId);
};

export const allocateLogMsgId = (transaction, {packId, nodeId}, stream) => {
  const sequence = getLog(transaction, {packId, nodeId, stream}).highestKnown + 1;
  const msgId = createMsgId(stream, sequence);
  recordHeldMessage(transaction, {packId, senderNodeId: nodeId, msgId});
  return msgId;
};

export const sealMessageFragment = (
  membership,
  message,
  fragmentIndex,
  flags = {isFlooded: true},
) =>
  sealFrame(
    {...message, ...getFragment(message.payload, fragmentIndex), ...flags},
    membership.packKey,
  );

export const sealTransientFrame = (transaction, membership, {kind, payload, isFlooded = true}) => {
  const {packId, nodeId: senderNodeId, packKey} = membership;
  const msgId = allocateTransientMsgId(transaction, membership);
  return sealFrame({packId, senderNodeId, msgId, kind, isFlooded, data: payload}, packKey);
};
