// The `acks` table has one row per recipient of an own message. A receipt sets its `ackedAt`.
import {MessageKind} from '../protocol/messageKinds';
import {queryRow, queryRows, upsertRow} from './rows';

export const saveRecipient = (transaction, {localId, packId, msgId}, nodeId) => {
  upsertRow(transaction, 'acks', {localId, nodeId, packId, msgId});
  transaction.reportChange('messageChanged', localId);
};

/** Does nothing if `nodeId` is no recipient of the message, or its receipt is already stored. */
export const recordReceipt = (transaction, {localId, nodeId}) => {
  transaction.execute(
    'UPDATE acks SET ackedAt = ? WHERE localId = ? AND nodeId = ? AND ackedAt IS NULL',
    [transaction.now, localId, nodeId],
  );
  transaction.reportChange('messageChanged', localId);
};

export const deleteRecipients = (transaction, {localId}) => {
  transaction.execute('DELETE FROM acks WHERE localId = ?', [localId]);
  transaction.reportChange('messageChanged', localId);
};

export const listReceiptNodeIds = (transaction, localId) =>
  transaction
    .execute('SELECT nodeId FROM acks WHERE localId = ? AND ackedAt IS NOT NULL', [localId])
    .map(row => row.nodeId);

export const hasReceipt = (transaction, {localId, nodeId}) =>
  queryRow(
    transaction,
    'SELECT 1 FROM acks WHERE localId = ? AND nodeId = ? AND ackedAt IS NOT NULL',
    [localId, nodeId],
  ) !== null;

// A pack message no longer counts a recipient who has left. A direct message always does.
const RECIPIENTS_CLAUSE = `FROM acks JOIN members USING (packId, nodeId)
  WHERE localId = ? AND (status = 'active' OR ?)`;

/** Returns [{nodeId, deliveredAt}], where `deliveredAt` is when the receipt arrived, or null. */
export const listRecipients = (transaction, {localId, isDirect}) =>
  transaction.execute(
    `SELECT nodeId, ackedAt AS deliveredAt ${RECIPIENTS_CLAUSE} ORDER BY joinIndex`,
    [localId, isDirect],
  );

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

const AWAITED_LOCAL_IDS = `SELECT localId FROM acks JOIN members USING (packId, nodeId)
  WHERE packId = ? AND ackedAt IS NULL AND status = 'active'`;

/** Counts the own messages, except role ones, that are queued or lack an active member's receipt. */
export const countUndeliveredMessages = (transaction, packId) =>
  queryRows(
    transaction,
    `SELECT localId FROM messages WHERE kind != ? AND localId IN (${AWAITED_LOCAL_IDS})
     UNION
     SELECT localId FROM messages INDEXED BY queuedMessages
     WHERE packId = ? AND status = 'queued' AND msgId IS NULL`,
    [MessageKind.ROLE, packId, packId],
  ).length;

/** Returns the own messages that have active recipients, but a receipt from none of them. */
export const listLocalIdsWithoutReceipt = (transaction, packId) =>
  transaction
    .execute(
      `SELECT localId FROM acks JOIN members USING (packId, nodeId)
       WHERE localId IN (${AWAITED_LOCAL_IDS}) AND status = 'active'
       GROUP BY localId HAVING COUNT(ackedAt) = 0`,
      [packId],
    )
    .map(row => row.localId);

/** Returns the active members whose receipt of an own message has not arrived. */
export const listAwaitedNodeIds = (transaction, localId) =>
  listRecipients(transaction, {localId, isDirect: false})
    .filter(({deliveredAt}) => deliveredAt === null)
    .map(({nodeId}) => nodeId);

/** Returns the newest `limit` sent messages that lack the receipt of an active member. */
export const listAwaitedLocalIds = (transaction, {packId, limit}) =>
  transaction
    .execute(
      `SELECT localId FROM acks INDEXED BY awaitedAcksByMessage
       CROSS JOIN members USING (packId, nodeId) CROSS JOIN messages USING (localId, packId)
       WHERE packId = ? AND ackedAt IS NULL AND members.status = 'active' AND messages.status = 'sent'
       GROUP BY acks.localId ORDER BY acks.localId DESC LIMIT ?`,
      [packId, limit],
    )
    .map(row => row.localId);
