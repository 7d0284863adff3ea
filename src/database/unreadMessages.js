import {MessageKind} from '../protocol/messageKinds';
import {queryRows} from './rows';

export const listUnreadCounts = (transaction, packId) =>
  transaction.execute(
    `SELECT threadId, COUNT(*) AS unreadCount FROM messages INDEXED BY unreadMessages
     WHERE packId = ? AND isUnread = 1 GROUP BY threadId`,
    [packId],
  );

/** Returns [{localId, sortKey}] in timeline order. */
export const listUnreadCursors = (transaction, {packId, threadId}) =>
  transaction.execute(
    `SELECT localId, sortKey FROM messages INDEXED BY unreadMessages
     WHERE packId = ? AND threadId = ? AND isUnread = 1 ORDER BY sortKey, localId`,
    [packId, threadId],
  );

/** Returns the MessageRows of all threads in timeline order. */
export const listUnreadStickers = (transaction, packId) =>
  queryRows(
    transaction,
    `SELECT * FROM messages INDEXED BY unreadMessages
     WHERE packId = ? AND isUnread = 1 AND kind = ? ORDER BY sortKey`,
    [packId, MessageKind.STICKER],
  );

export const markMessagesRead = (transaction, {packId, localIds}) => {
  transaction.execute(
    'UPDATE messages SET isUnread = 0 WHERE localId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(localIds)],
  );
  transaction.reportChange('packChanged', packId);
};

export const markThreadRead = (transaction, thread) => {
  const localIds = listUnreadCursors(transaction, thread).map(cursor => cursor.localId);
  markMessagesRead(transaction, {packId: thread.packId, localIds});
};
