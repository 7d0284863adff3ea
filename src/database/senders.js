import {insertRow, queryRow, updateRow, upsertRow} from './rows';

/**
 * A sender is any nodeId seen on the air, whether or not its admission has arrived.
 *
 * @typedef {object} SenderRow
 * @property {string} packId
 * @property {number} nodeId
 * @property {number} transientSequence The sequence number of its newest transient frame.
 * @property {?number} lastHeardAt
 * @property {?number} hopCount The relays of the frame at `lastHeardAt`.
 */

export const findSender = (transaction, {packId, nodeId}) =>
  queryRow(transaction, 'SELECT * FROM senders WHERE packId = ? AND nodeId = ?', [packId, nodeId]);

export const countUnknownSenders = (transaction, packId) =>
  transaction.execute(
    `SELECT COUNT(*) AS rowCount FROM senders LEFT JOIN members USING (packId, nodeId)
     WHERE packId = ? AND members.nodeId IS NULL`,
    [packId],
  )[0].rowCount;

export const insertSender = (transaction, {packId, nodeId}) =>
  insertRow(transaction, 'senders', {packId, nodeId});

export const saveTransientSequence = (transaction, {packId, nodeId}, transientSequence) =>
  upsertRow(transaction, 'senders', {packId, nodeId, transientSequence});

export const recordSenderHeard = (transaction, {packId, nodeId}, hopCount) => {
  updateRow(transaction, 'senders', {packId, nodeId}, {lastHeardAt: transaction.now, hopCount});
  transaction.reportChange('packChanged', packId);
};
