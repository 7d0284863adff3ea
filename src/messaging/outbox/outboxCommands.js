import AppError from '../../AppError';
import {findMember} from '../../database/members';
import {deleteMessage, findMessage, insertMessage} from '../../database/messages';
import {decodeContent, encodeContent} from '../../protocol/messageContent';
import {createPosition} from '../../protocol/positionBody';
import {isActive} from '../../protocol/roster';
import {getSearchText} from '../../protocol/searchText';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {getContentType} from '../content/contentTypes';
import {assertCanSend, getAdmissionCounter} from '../log/audience';
import {getOwnSortFields} from '../log/timeline';

/** `getColumns(sentAt)` returns the `kind` and `body` of the message, and any further columns. */
export const insertOwnMessage = (transaction, {packId, nodeId}, threadId, getColumns) => {
  const sortFields = getOwnSortFields(transaction, {packId, threadId});
  const columns = getColumns(sortFields.sentAt);
  const {kind} = columns;
  const content = decodeContent(columns);
  const {stream, isShown} = getContentType(content);
  const isDirect = threadId !== PACK_THREAD_ID;
  assertCanSend(transaction, {packId, kind});
  return insertMessage(transaction, {
    ...sortFields,
    ...columns,
    packId,
    threadId,
    senderNodeId: nodeId,
    isDirect,
    admissionCounter: getAdmissionCounter(transaction, {packId, stream, kind, isDirect}),
    status: 'queued',
    searchText: getSearchText(content),
    visibility: isShown(content) ? 'shown' : 'hidden',
    writtenAt: sortFields.sentAt,
    storedAt: transaction.now,
  });
};

/** Applies the decoded body, so that the effect on this phone equals that on the recipients. */
export const applyOwnMessage = (transaction, message) => {
  const content = decodeContent(message);
  getContentType(content).applyContent(transaction, message, content, {isRepair: false});
};

const assertCanSendDirect = (transaction, recipientKey, content) => {
  if (!getContentType(content).canBeDirect) {
    throw new RangeError(`content of type ${content.type} cannot be sent in a direct thread`);
  }
  if (!isActive(findMember(transaction, recipientKey))) {
    throw new AppError('MEMBER_HAS_LEFT', `member ${recipientKey.nodeId} is not active`);
  }
};

/**
 * Queues and applies `content`, and returns its MessageRow. A `content.fix` is encoded as
 * `content.position`, whose age is relative to the message.
 */
export const queueContent = (transaction, membership, request) => {
  const {threadId = PACK_THREAD_ID, content, replyToLocalId} = request;
  const {packId} = membership;
  if (threadId !== PACK_THREAD_ID) {
    assertCanSendDirect(transaction, {packId, nodeId: threadId}, content);
  }
  const repliedMessage = replyToLocalId ? findMessage(transaction, replyToLocalId) : null;
  const isReply = repliedMessage?.packId === packId && repliedMessage.threadId === threadId;

  const message = insertOwnMessage(transaction, membership, threadId, sentAt => ({
    ...encodeContent({...content, position: content.fix && createPosition(content.fix, sentAt)}),
    replyNodeId: isReply ? repliedMessage.senderNodeId : null,
    replyMsgId: isReply ? repliedMessage.msgId : null,
    morseAlphabetId: content.alphabetId ?? null,
  }));
  applyOwnMessage(transaction, message);
  return message;
};

export const canCancelMessage = message =>
  message.status === 'queued' &&
  message.msgId === null &&
  getContentType(decodeContent(message)).isCancellable;

export const cancelMessage = (transaction, localId) => {
  const message = findMessage(transaction, localId);
  if (!message) {
    return;
  }
  if (!canCancelMessage(message)) {
    throw new AppError('MESSAGE_ALREADY_SENT', `message ${localId} has msgId ${message.msgId}`);
  }
  const content = decodeContent(message);
  getContentType(content).revertContent(transaction, message, content);
  deleteMessage(transaction, message);
};
