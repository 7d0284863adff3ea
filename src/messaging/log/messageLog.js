import {getLog, saveLog} from '../../database/logs';
import {
  deleteMessage,
  findMessageByMsgId,
  listReplies,
  updateMessage,
} from '../../database/messages';
import {recordPackActivity} from '../../database/packs';
import {getFragment} from '../../protocol/fragments';
import {sealFrame} from '../../protocol/frame';
import {addHeldSequence, getHeadSequence, removeHeldSequence} from '../../protocol/logState';
import {createMsgId, getSequence, getStream, Stream} from '../../protocol/messageId';
import {getMessageAgeMs} from './timeline';
import {allocateTransientMsgId} from './transientSequence';

export const getMessageLog = (transaction, {packId, senderNodeId, msgId}) =>
  getLog(transaction, {packId, nodeId: senderNodeId, stream: getStream(msgId)});

/** Adds the sequence number of `message` to the `heldRanges` of its log. */
export const recordHeldMessage = (transaction, message) => {
  const log = addHeldSequence(getMessageLog(transaction, message), getSequence(message.msgId));
  saveLog(transaction, log);
  recordPackActivity(transaction, message.packId);
};

/** Role numbers are scarce, so an unsigned claim of a higher one does not use them up. */
const getNextSequence = log => {
  const highestClaimed = log.stream === Stream.ROLE ? 0 : log.highestKnown;
  return Math.max(getHeadSequence(log), highestClaimed) + 1;
};

export const allocateLogMsgId = (transaction, {packId, nodeId}, stream) => {
  const sequence = getNextSequence(getLog(transaction, {packId, nodeId, stream}));
  const messageKey = {packId, senderNodeId: nodeId, msgId: createMsgId(stream, sequence)};
  // Fragments of a lost or forged own message may be stored under this id.
  const pendingMessage = findMessageByMsgId(transaction, messageKey);
  if (pendingMessage) {
    deleteMessage(transaction, pendingMessage);
  }
  recordHeldMessage(transaction, messageKey);
  return messageKey.msgId;
};

/** After a reissue, the other message with the id of `message` is requested, unless it is chat. */
export const releaseMsgId = (transaction, message) => {
  const log = getMessageLog(transaction, message);
  if (log.stream !== Stream.MESSAGE) {
    saveLog(transaction, removeHeldSequence(log, getSequence(message.msgId)));
  }
};

/** Applies `changes`, which give a reissued `message` its new `msgId`. */
export const moveMessage = (transaction, message, changes) => {
  for (const reply of listReplies(transaction, message)) {
    updateMessage(transaction, reply, {replyMsgId: changes.msgId});
  }
  releaseMsgId(transaction, message);
  const originalMsgId = message.originalMsgId ?? message.msgId;
  return updateMessage(transaction, message, {...changes, originalMsgId});
};

export const sealMessageFragment = (
  transaction,
  {packKey},
  message,
  fragmentIndex,
  flags = {isFlooded: true},
) =>
  sealFrame(
    {
      ...message,
      ...getFragment(message.payload, fragmentIndex),
      ...flags,
      ageMs: getMessageAgeMs(message, transaction.now),
    },
    packKey,
  );

export const sealTransientFrame = (transaction, membership, {kind, payload, isFlooded = true}) => {
  const {packId, nodeId: senderNodeId, packKey} = membership;
  const msgId = allocateTransientMsgId(transaction, membership);
  return sealFrame({packId, senderNodeId, msgId, kind, isFlooded, data: payload}, packKey);
};
