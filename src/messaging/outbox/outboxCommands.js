import AppError from '../../AppError';
import {memberTable} from '../../database/members';
import {listQueuedMessages, messageTable} from '../../database/messages';
import {rallyPointTable} from '../../database/positions';
import {encodeContent} from '../../protocol/messageContent';
import {createPosition} from '../../protocol/positionBody';
import {isActive} from '../../protocol/roster';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {deleteMessage, updateMessage} from '../messageLog';
import {getOwnSortFields} from '../timeline';

const hasRecipientLeft = (transaction, {packId, threadId}) =>
  threadId !== PACK_THREAD_ID &&
  !isActive(memberTable.findRow(transaction, {packId, nodeId: threadId}));

/** `getColumns(sentAt)` returns the message's kind and body, and any further columns. */
export const queueMessage = (transaction, {packId, nodeId}, threadId, getColumns) => {
  const sortFields = getOwnSortFields(transaction, {packId, threadId});
  const message = messageTable.insertRow(transaction, {
    ...sortFields,
    ...getColumns(sortFields.sentAt),
    packId,
    threadId,
    senderNodeId: nodeId,
    isDirect: threadId !== PACK_THREAD_ID,
    status: 'queued',
    storedAt: transaction.now,
  });
  transaction.emit('messageChanged', message.localId);
  transaction.emit('outboxChanged');
  return message;
};

/** A position or SOS `content` is given with a location `fix` in place of its `position`. */
export const queueContent = (transaction, membership, {threadId, content, replyToLocalId}) => {
  const {packId} = membership;
  if (hasRecipientLeft(transaction, {packId, threadId})) {
    throw new AppError('MEMBER_HAS_LEFT', `member ${threadId} is not active`);
  }
  const repliedMessage =
    replyToLocalId &&
    messageTable.findRow(transaction, {localId: replyToLocalId, packId, threadId});

  const message = queueMessage(transaction, membership, threadId, sentAt => ({
    ...encodeContent({...content, position: content.fix && createPosition(content.fix, sentAt)}),
    replyNodeId: repliedMessage?.senderNodeId ?? null,
    replyMsgId: repliedMessage?.msgId ?? null,
  }));
  if (content.type === 'rallyPoint') {
    rallyPointTable.insertRow(transaction, {localId: message.localId});
    transaction.emit('packChanged', packId);
  }
  return message;
};

export const canCancelMessage = ({status, msgId}) => status === 'queued' && msgId === null;

export const cancelMessage = (transaction, localId) => {
  const message = messageTable.findRow(transaction, {localId});
  if (!message) {
    return;
  }
  if (!canCancelMessage(message)) {
    throw new AppError('MESSAGE_ALREADY_SENT', `message ${localId} has msgId ${message.msgId}`);
  }
  deleteMessage(transaction, message);
  transaction.emit('outboxChanged');
  transaction.emit('packChanged', message.packId);
};

export const failMessagesToFormerMembers = transaction => {
  for (const message of listQueuedMessages(transaction)) {
    if (message.isDirect && canCancelMessage(message) && hasRecipientLeft(transaction, message)) {
      updateMessage(transaction, message, {status: 'failed', failureCode: 'recipientLeft'});
      transaction.emit('outboxChanged');
    }
  }
};
