import {insertRow, queryRow, upsertRow} from './rows';

/**
 * A sender is any nodeId seen on the air, whether or not its admission has arrived.
 *
 * @typedef {object} SenderRow
 * @property {string} packId
 * @property {number} nodeId
 * @property {number} transientSequence The sequence number of its newest transient frame.
 * @property {?number} lastHeardAt When its phone last transmitted, as far as this phone knows.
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

export const saveLastHeard = (transaction, {packId, nodeId}, lastHeardAt) => {
  upsertRow(transaction, 'senders', {packId, nodeId, lastHeardAt});
  transaction.reportChange('packChanged', packId);
};

const OBSERVATION_COLUMNS = {
  senders: 'lastHeardAt',
  positions: 'fixedAt',
  memberReports: 'reportedAt',
};

/** Adds `stepMs` to the times at which the members were last heard, located and reported on. */
export const shiftObservationTimes = (transaction, stepMs) => {
  for (const [tableName, column] of Object.entries(OBSERVATION_COLUMNS)) {
    const sql = `UPDATE ${tableName} SET ${column} = ${column} + ? RETURNING packId`;
    transaction
      .execute(sql, [stepMs])
      .forEach(({packId}) => transaction.reportChange('packChanged', packId));
  }
};
