import {createMsgId, getStream, MAX_SEQUENCE} from '../protocol/messageId';
import {SOS_KINDS} from '../protocol/messageKinds';
import {insertRow, queryRow, queryRows, updateRow} from './rows';

/**
 * @typedef {object} MessageRow
 * @property {number} localId
 * @property {string} packId
 * @property {number} senderNodeId
 * @property {?number} msgId Null until an own message is sealed.
 * @property {number} kind A MessageKind.
 * @property {boolean} isDirect
 * @property {'queued' | 'sent' | 'failed' | 'pending' | 'received'} status The first three are
 *   own messages. 'pending' lacks fragments or the sender's public key.
 * @property {?string} failureCode
 * @property {'unopened' | 'forOtherMember' | 'hidden' | 'shown'} visibility Only 'shown' is in a
 *   timeline. 'hidden' is opened, but silent or without effect.
 * @property {?number} threadId Set if `visibility` is 'hidden' or 'shown'.
 * @property {?Uint8Array} payload The bytes that travel: an envelope, or its direct box.
 * @property {?number} digest The result of `computeMessageDigest`, once sealed or received.
 * @property {?number} fragmentCount
 * @property {number} missingCount While above 0, `payload` is that of an Assembly.
 * @property {number} sentFragmentCount Includes parity.
 * @property {?Uint8Array} body The encoded content.
 * @property {?number} replyNodeId
 * @property {?number} replyMsgId
 * @property {number} sentAt When it was written.
 * @property {number} storedAt When it was completed or, if own, sealed.
 * @property {number} sortKey Orders the timeline.
 * @property {boolean} isTimeUnknown `sentAt` is only the time of receipt.
 * @property {boolean} isUnread
 */

export const isOwnMessage = ({status}) => status !== 'pending' && status !== 'received';

export const findMessage = (transaction, localId) =>
  queryRow(transaction, 'SELECT * FROM messages WHERE localId = ?', [localId]);

export const findMessageByMsgId = (transaction, {packId, senderNodeId, msgId}) =>
  queryRow(
    transaction,
    'SELECT * FROM messages WHERE packId = ? AND senderNodeId = ? AND msgId = ?',
    [packId, senderNodeId, msgId],
  );

export const listQueuedMessages = transaction =>
  queryRows(
    transaction,
    "SELECT * FROM messages INDEXED BY queuedMessages WHERE status = 'queued' ORDER BY localId",
  );

export const listPendingMessages = (transaction, packId) =>
  queryRows(
    transaction,
    `SELECT * FROM messages INDEXED BY pendingMessages
     WHERE packId = ? AND status = 'pending' ORDER BY senderNodeId, msgId`,
    [packId],
  );

/** Returns up to `limit` messages that sort before `cursor`, newest first. */
export const listTimelinePage = (transaction, {packId, threadId, cursor, limit}) => {
  const {sortKey, localId} = cursor ?? {sortKey: Number.MAX_SAFE_INTEGER, localId: 0};
  return queryRows(
    transaction,
    `SELECT * FROM messages
     WHERE packId = ? AND threadId = ? AND visibility = 'shown' AND (sortKey, localId) < (?, ?)
     ORDER BY sortKey DESC, localId DESC LIMIT ?`,
    [packId, threadId, sortKey, localId, limit],
  );
};

export const findNewestMessage = (transaction, {packId, threadId}) =>
  listTimelinePage(transaction, {packId, threadId, limit: 1})[0] ?? null;

/** Returns the sort keys of the sender's previous and next message in the same thread and log. */
export const findAdjacentSortKeys = (transaction, {packId, senderNodeId, threadId, msgId}) => {
  const findSortKey = (firstMsgId, lastMsgId, direction) =>
    transaction.execute(
      `SELECT sortKey FROM messages
       WHERE packId = ? AND senderNodeId = ? AND msgId BETWEEN ? AND ?
         AND threadId = ? AND visibility = 'shown'
       ORDER BY msgId ${direction} LIMIT 1`,
      [packId, senderNodeId, firstMsgId, lastMsgId, threadId],
    )[0]?.sortKey ?? null;

  const stream = getStream(msgId);
  return {
    previousSortKey: findSortKey(createMsgId(stream, 1), msgId - 1, 'DESC'),
    nextSortKey: findSortKey(msgId + 1, createMsgId(stream, MAX_SEQUENCE), 'ASC'),
  };
};

/** Returns the complete messages of a msgId range, SOS first. `storedAfter` may be null. */
export const listRepairableMessages = (transaction, query) => {
  const {packId, senderNodeId, firstMsgId, lastMsgId, storedAfter, limit} = query;
  // A range can span the whole history, of which few messages are recent.
  const indexClause = storedAfter === null ? '' : 'INDEXED BY messagesByAge';
  return queryRows(
    transaction,
    `SELECT * FROM messages ${indexClause}
     WHERE packId = ? AND senderNodeId = ? AND msgId BETWEEN ? AND ?
       AND storedAt > ? AND status IN ('sent', 'received')
     ORDER BY kind IN (?, ?) DESC, msgId DESC LIMIT ?`,
    [
      packId,
      senderNodeId,
      firstMsgId,
      lastMsgId,
      storedAfter ?? Number.MIN_SAFE_INTEGER,
      ...SOS_KINDS,
      limit,
    ],
  );
};

export const listReplies = (transaction, {packId, senderNodeId, msgId}) =>
  queryRows(
    transaction,
    'SELECT * FROM messages WHERE packId = ? AND replyNodeId = ? AND replyMsgId = ?',
    [packId, senderNodeId, msgId],
  );

export const findRepliedMessage = (transaction, {packId, replyNodeId, replyMsgId}) =>
  findMessageByMsgId(transaction, {packId, senderNodeId: replyNodeId, msgId: replyMsgId});

export const listUnreadCounts = (transaction, packId) =>
  transaction.execute(
    `SELECT threadId, COUNT(*) AS unreadCount FROM messages INDEXED BY unreadMessages
     WHERE packId = ? AND isUnread = 1 GROUP BY threadId`,
    [packId],
  );

const reportMessageChange = (transaction, {localId, packId, status, isUnread}) => {
  transaction.reportChange('messageChanged', localId);
  if (status === 'queued') {
    transaction.reportChange('outboxChanged');
  }
  if (isUnread) {
    transaction.reportChange('packChanged', packId);
  }
};

/** @returns {MessageRow} */
export const insertMessage = (transaction, columns) => {
  const message = insertRow(transaction, 'messages', columns);
  reportMessageChange(transaction, message);
  return message;
};

/** Returns `message` with `changes` applied. */
export const updateMessage = (transaction, message, changes) => {
  const changedMessage = {...message, ...changes};
  updateRow(transaction, 'messages', {localId: message.localId}, changes);
  reportMessageChange(transaction, message);
  reportMessageChange(transaction, changedMessage);
  // A reply quotes `message` only while it is shown.
  if (changedMessage.visibility !== message.visibility) {
    for (const reply of listReplies(transaction, message)) {
      transaction.reportChange('messageChanged', reply.localId);
    }
  }
  return changedMessage;
};

export const deleteMessage = (transaction, message) => {
  transaction.execute('DELETE FROM messages WHERE localId = ?', [message.localId]);
  reportMessageChange(transaction, message);
};

/** Returns the {localId, sortKey} of the messages that were unread. */
export const markThreadRead = (transaction, {packId, threadId}) => {
  const readMessages = transaction.execute(
    `UPDATE messages INDEXED BY unreadMessages SET isUnread = 0
     WHERE packId = ? AND threadId = ? AND isUnread = 1 RETURNING localId, sortKey`,
    [packId, threadId],
  );
  if (readMessages.length > 0) {
    transaction.reportChange('packChanged', packId);
  }
  return readMessages;
};
