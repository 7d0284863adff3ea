import {insertRow, queryRows, updateRow} from './rows';

/**
 * A sealed fragment of an own role message, for a pack that this phone has left and deleted.
 *
 * @typedef {object} DepartureFrameRow
 * @property {number} id
 * @property {string} packId
 * @property {string} packName
 * @property {number} senderNodeId
 * @property {number} msgId
 * @property {Uint8Array} frame
 * @property {number} leftAt
 * @property {number} sentCount
 * @property {?number} lastSentAt
 * @property {boolean} isPackHeard A frame of the pack has arrived since `lastSentAt`.
 */

/** @typedef {{packId: string, packName: string, leftAt: number}} Departure */

export const listDepartureFrames = transaction =>
  queryRows(transaction, 'SELECT * FROM departureFrames ORDER BY id');

/** Returns a Departure for each pack that does not know yet that this phone has left. */
export const listDepartures = transaction =>
  queryRows(
    transaction,
    `SELECT packId, packName, MAX(leftAt) AS leftAt FROM departureFrames
     GROUP BY packId ORDER BY leftAt`,
  );

export const insertDepartureFrame = (transaction, row) => {
  insertRow(transaction, 'departureFrames', {...row, leftAt: transaction.now});
  transaction.reportChange('outboxChanged');
};

export const recordDepartureFrameSent = (transaction, {id, sentCount}) => {
  const changes = {sentCount: sentCount + 1, lastSentAt: transaction.now, isPackHeard: false};
  updateRow(transaction, 'departureFrames', {id}, changes);
};

export const recordFormerPackHeard = (transaction, packId) =>
  updateRow(transaction, 'departureFrames', {packId}, {isPackHeard: true});

export const deleteDepartureMessage = (transaction, {packId, senderNodeId, msgId}) => {
  transaction.execute(
    'DELETE FROM departureFrames WHERE packId = ? AND senderNodeId = ? AND msgId = ?',
    [packId, senderNodeId, msgId],
  );
  transaction.reportChange('outboxChanged');
};

export const deleteDeparture = (transaction, packId) => {
  transaction.execute('DELETE FROM departureFrames WHERE packId = ?', [packId]);
  transaction.reportChange('outboxChanged');
};
