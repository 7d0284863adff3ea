import {getLog, saveLog} from '../../database/logs';
import {recordPackActivity} from '../../database/packs';
import {findSender, saveTransientSequence} from '../../database/senders';
import {getFragment} from '../../protocol/fragments';
import {sealFrame} from '../../protocol/frame';
import {addHeldSequence} from '../../protocol/logState';
import {createMsgId, getSequence, getStream, Stream} from '../../protocol/messageId';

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

export const sealMessageFragment = (membership, message, fragmentIndex, flags) =>
  sealFrame(
    {...message, ...getFragment(message.payload, fragmentIndex), ...flags},
    membership.packKey,
  );

export const sealTransientFrame = (transaction, membership, {kind, payload}) => {
  const {packId, nodeId} = membership;
  const sequence = (findSender(transaction, {packId, nodeId})?.transientSequence ?? 0) + 1;
  saveTransientSequence(transaction, {packId, nodeId}, sequence);

  const msgId = createMsgId(Stream.TRANSIENT, sequence);
  return sealMessageFragment(membership, {packId, senderNodeId: nodeId, msgId, kind, payload}, 0);
};
