import {MAX_SEQUENCE_LEAD} from '../protocol/limits';
import {createMsgId, getStream, MAX_SEQUENCE} from '../protocol/messageId';
import {MessageKind, SOS_KINDS} from '../protocol/messageKinds';
import {getActivityMs} from './packs';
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
 * @property {?number} originalMsgId The first msgId of a message that was reissued.
 * @property {?number} admissionCounter As in the Envelope.
 * @property {number} sentAt The time that the timeline shows.
 * @property {?number} writtenAt The envelope's `sentAt` on this phone's clock, from which a
 *   frame's `ageMs` is counted. Null if unknown.
 * @property {number} activityMs The pack's `getActivityMs` when the row was inserted.
 * @property {number} storedAt When it was completed or, if own, sealed.
 * @property {number} sortKey Orders the timeline.
 * @property {boolean} isTimeUnknown `sentAt` is only the time of receipt.
 * @property {boolean} isApplied False while the app cannot decode `body`, and for chat from
 *   before this phone's admission.
 * @property {boolean} isUnread
 * @property {?string} searchText The result of `getSearchText`, once opened.
 * @property {?string} morseAlphabetId The alphabet in which an own Morse message was written.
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

/** Returns the sender's messages that have `originalMsgId`, or had it before a reissue. */
export const listMessagesByOriginalId = (transaction, {packId, senderNodeId}, originalMsgId) =>
  queryRows(
    transaction,
    `SELECT * FROM messages
     WHERE packId = ? AND senderNodeId = ? AND msgId = ? AND originalMsgId IS NULL
     UNION ALL
     SELECT * FROM messages INDEXED BY reissuedMessages
     WHERE packId = ? AND senderNodeId = ? AND originalMsgId = ?`,
    [packId, senderNodeId, originalMsgId, packId, senderNodeId, originalMsgId],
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

export const listPendingLogMessages = (transaction, {packId, nodeId, stream}) =>
  queryRows(
    transaction,
    `SELECT * FROM messages INDEXED BY pendingMessages
     WHERE packId = ? AND senderNodeId = ? AND msgId BETWEEN ? AND ? AND status = 'pending'`,
    [packId, nodeId, createMsgId(stream, 1), createMsgId(stream, MAX_SEQUENCE)],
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

/** Returns up to `limit` messages that sort after `cursor`, oldest first. */
export const listNewerTimelinePage = (transaction, {packId, threadId, cursor, limit}) =>
  queryRows(
    transaction,
    `SELECT * FROM messages
     WHERE packId = ? AND threadId = ? AND visibility = 'shown' AND (sortKey, localId) > (?, ?)
     ORDER BY sortKey, localId LIMIT ?`,
    [packId, threadId, cursor.sortKey, cursor.localId, limit],
  );

export const findNewestMessage = (transaction, {packId, threadId}) =>
  listTimelinePage(transaction, {packId, threadId, limit: 1})[0] ?? null;

/** Returns the sort keys of the sender's previous and next message in the same thread and log. */
export const findAdjacentSortKeys = (transaction, {packId, senderNodeId, threadId, msgId}) => {
  const findSortKey = (fromMsgId, toMsgId, direction) =>
    transaction.execute(
      `SELECT sortKey FROM messages
       WHERE packId = ? AND senderNodeId = ? AND msgId BETWEEN ? AND ?
         AND threadId = ? AND visibility = 'shown'
       ORDER BY msgId ${direction} LIMIT 1`,
      [packId, senderNodeId, fromMsgId, toMsgId, threadId],
    )[0]?.sortKey ?? null;

  const stream = getStream(msgId);
  const lastMsgId = Math.min(msgId + MAX_SEQUENCE_LEAD, createMsgId(stream, MAX_SEQUENCE));
  return {
    previousSortKey: findSortKey(createMsgId(stream, 1), msgId - 1, 'DESC'),
    nextSortKey: findSortKey(msgId + 1, lastMsgId, 'ASC'),
  };
};

/** Returns the complete messages in a msgId range, with only the columns that decide a repair. */
export const listHeldMessages = (transaction, {packId, senderNodeId, firstMsgId, lastMsgId}) =>
  transaction.execute(
    `SELECT localId, msgId, kind, body, isDirect, status, activityMs FROM messages
     WHERE packId = ? AND senderNodeId = ? AND msgId BETWEEN ? AND ?
       AND status IN ('sent', 'received')`,
    [packId, senderNodeId, firstMsgId, lastMsgId],
  );

export const listUnappliedMessages = transaction =>
  queryRows(
    transaction,
    'SELECT * FROM messages INDEXED BY unappliedMessages WHERE isApplied = 0 ORDER BY localId',
  );

/** Returns the direct messages of one log and those for the member with `admissionCounter`, by msgId. */
export const listMessagesSinceAdmission = (
  transaction,
  {packId, nodeId, stream},
  admissionCounter,
) =>
  queryRows(
    transaction,
    `SELECT * FROM messages
     WHERE packId = ? AND senderNodeId = ? AND msgId BETWEEN ? AND ?
       AND (admissionCounter >= ? OR isDirect)
     ORDER BY msgId`,
    [packId, nodeId, createMsgId(stream, 1), createMsgId(stream, MAX_SEQUENCE), admissionCounter],
  );

/** Returns the messages of senders who have signed a 'leave', except direct ones to this phone. */
export const listMessagesOfLeavers = (transaction, {packId, storedSince}) =>
  queryRows(
    transaction,
    `SELECT * FROM messages
     WHERE packId = ? AND status = 'received' AND payload IS NOT NULL AND storedAt >= ?
       AND (NOT isDirect OR visibility = 'forOtherMember')
       AND senderNodeId IN (
         SELECT signerNodeId FROM roleOperations WHERE packId = ? AND type = 'leave'
       )`,
    [packId, storedSince, packId],
  );

export const listGapMarkers = (transaction, {packId, nodeId}) =>
  queryRows(
    transaction,
    `SELECT * FROM messages INDEXED BY gapMarkers
     WHERE packId = ? AND senderNodeId = ? AND kind = ${MessageKind.GAP_MARKER}`,
    [packId, nodeId],
  );

export const listReplies = (transaction, {packId, senderNodeId, msgId}) =>
  queryRows(
    transaction,
    'SELECT * FROM messages WHERE packId = ? AND replyNodeId = ? AND replyMsgId = ?',
    [packId, senderNodeId, msgId],
  );

export const findRepliedMessage = (transaction, {packId, replyNodeId, replyMsgId}) =>
  findMessageByMsgId(transaction, {packId, senderNodeId: replyNodeId, msgId: replyMsgId});

const reportMessageChange = (transaction, {localId, packId, kind, status, isUnread}) => {
  transaction.reportChange('messageChanged', localId);
  if (SOS_KINDS.includes(kind)) {
    transaction.reportChange('sosChanged');
  }
  if (status === 'queued') {
    transaction.reportChange('outboxChanged');
  }
  if (isUnread) {
    transaction.reportChange('packChanged', packId);
  }
};

/** @returns {MessageRow} */
export const insertMessage = (transaction, columns) => {
  const activityMs = getActivityMs(transaction, columns.packId);
  const message = insertRow(transaction, 'messages', {...columns, activityMs});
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
