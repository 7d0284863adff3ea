import {createMsgId, getStream, MAX_SEQUENCE} from '../protocol/messageId';
import {SOS_KINDS} from '../protocol/messageKinds';
import {defineTable, queryRows} from './table';

/**
 * `status` of an own message: 'queued', 'sent' or 'failed'.
 * Of another member's: 'pending' while fragments or the sender's key are missing, then 'received'.
 */
export const messageTable = defineTable('messages');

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
    `SELECT * FROM messages WHERE packId = ? AND threadId = ? AND (sortKey, localId) < (?, ?)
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
       WHERE packId = ? AND senderNodeId = ? AND msgId BETWEEN ? AND ? AND threadId = ?
       ORDER BY msgId ${direction} LIMIT 1`,
      [packId, senderNodeId, firstMsgId, lastMsgId, threadId],
    )[0]?.sortKey;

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
     ORDER BY kind IN (?, ?) DESC, msgId LIMIT ?`,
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
  messageTable.listRows(transaction, {packId, replyNodeId: senderNodeId, replyMsgId: msgId});

export const findRepliedMessage = (transaction, {packId, replyNodeId, replyMsgId}) =>
  messageTable.findRow(transaction, {packId, senderNodeId: replyNodeId, msgId: replyMsgId});

export const listUnreadCounts = (transaction, packId) =>
  transaction.execute(
    `SELECT threadId, COUNT(*) AS unreadCount FROM messages INDEXED BY unreadMessages
     WHERE packId = ? AND isUnread = 1 GROUP BY threadId`,
    [packId],
  );

/** Returns the {localId, sortKey} of the messages that were unread. */
export const markMessagesRead = (transaction, {packId, threadId}) =>
  transaction.execute(
    `UPDATE messages INDEXED BY unreadMessages SET isUnread = 0
     WHERE packId = ? AND threadId = ? AND isUnread = 1 RETURNING localId, sortKey`,
    [packId, threadId],
  );
