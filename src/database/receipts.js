// The `acks` table has one row per recipient of an own message. A receipt sets its `ackedAt`.
import {createMsgId, MAX_SEQUENCE, Stream} from '../protocol/messageId';
import {queryRow, queryRows, upsertRow} from './rows';

const MAX_MESSAGE_LOG_MSG_ID = createMsgId(Stream.MESSAGE, MAX_SEQUENCE);

export const saveRecipient = (transaction, {localId, packId, msgId}, nodeId) => {
  upsertRow(transaction, 'acks', {localId, nodeId, packId, msgId});
  transaction.reportChange('messageChanged', localId);
};

/** Records the receipts of `nodeId` for the own messages from `firstMsgId` to `lastMsgId`. */
export const recordReceipts = (transaction, {packId, nodeId, firstMsgId, lastMsgId}) => {
  const rows = transaction.execute(
    `UPDATE acks SET ackedAt = ?
     WHERE packId = ? AND nodeId = ? AND msgId BETWEEN ? AND ? AND ackedAt IS NULL
     RETURNING localId`,
    [transaction.now, packId, nodeId, firstMsgId, lastMsgId],
  );
  rows.forEach(({localId}) => transaction.reportChange('messageChanged', localId));
};

export const hasReceipt = (transaction, {localId, nodeId}) =>
  queryRow(
    transaction,
    'SELECT 1 FROM acks WHERE localId = ? AND nodeId = ? AND ackedAt IS NOT NULL',
    [localId, nodeId],
  ) !== null;

// A pack message no longer counts a recipient who has left. A direct message always does.
const RECIPIENTS_CLAUSE = `FROM acks JOIN members USING (packId, nodeId)
  WHERE localId = ? AND (status = 'active' OR ?)`;

export const listRecipients = (transaction, {localId, isDirect}) =>
  transaction.execute(`SELECT nodeId, ackedAt ${RECIPIENTS_CLAUSE} ORDER BY joinIndex`, [
    localId,
    isDirect,
  ]);

/**
 * @typedef {object} DeliveryMeter
 * @property {number} ackCount The recipients whose receipt has arrived.
 * @property {number} recipientCount
 */

/** @returns {DeliveryMeter} */
export const getDeliveryMeter = (transaction, {localId, isDirect}) =>
  transaction.execute(
    `SELECT COUNT(ackedAt) AS ackCount, COUNT(*) AS recipientCount ${RECIPIENTS_CLAUSE}`,
    [localId, isDirect],
  )[0];

/** Counts the own messages that are queued or lack the receipt of an active member. */
export const countUndeliveredMessages = (transaction, packId) =>
  queryRows(
    transaction,
    `SELECT localId FROM acks JOIN members USING (packId, nodeId)
     WHERE packId = ? AND ackedAt IS NULL AND status = 'active' AND msgId <= ?
     UNION
     SELECT localId FROM messages INDEXED BY queuedMessages
     WHERE packId = ? AND status = 'queued' AND msgId IS NULL`,
    [packId, MAX_MESSAGE_LOG_MSG_ID, packId],
  ).length;

const HAS_NO_ACK = `ackedAt IS NULL AND NOT EXISTS (
  SELECT 1 FROM acks AS other WHERE other.localId = acks.localId AND other.ackedAt IS NOT NULL
)`;

/** Returns the sent messages for `nodeId` that no recipient has acked. */
export const listUnackedMessages = (transaction, {packId, nodeId}) =>
  queryRows(
    transaction,
    `SELECT messages.* FROM acks CROSS JOIN messages USING (localId)
     WHERE acks.packId = ? AND nodeId = ? AND acks.msgId <= ? AND ${HAS_NO_ACK} AND status = 'sent'`,
    [packId, nodeId, MAX_MESSAGE_LOG_MSG_ID],
  );

/** Returns the localIds of the own messages, of either log, that no active recipient has acked. */
export const listUnackedLocalIds = (transaction, packId) =>
  transaction
    .execute(
      `SELECT DISTINCT localId FROM acks JOIN members USING (packId, nodeId)
       WHERE packId = ? AND ${HAS_NO_ACK} AND status = 'active' ORDER BY localId`,
      [packId],
    )
    .map(row => row.localId);

/** Returns the active members who have not acked an own message that was stored in a time range. */
export const listAwaitedNodeIds = (
  transaction,
  {packId, senderNodeId, storedAfter, storedBefore},
) =>
  transaction
    .execute(
      `SELECT DISTINCT acks.nodeId FROM messages INDEXED BY messagesByAge
       CROSS JOIN acks USING (localId, packId) CROSS JOIN members USING (packId, nodeId)
       WHERE packId = ? AND senderNodeId = ? AND storedAt BETWEEN ? AND ?
         AND ackedAt IS NULL AND members.status = 'active'`,
      [packId, senderNodeId, storedAfter, storedBefore],
    )
    .map(row => row.nodeId);
