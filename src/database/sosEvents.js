import {insertRow, queryRow, queryRows, updateRow} from './rows';

/**
 * A MessageRow joined with its event row.
 *
 * @typedef {object} SosRow
 * @property {number} ownNodeId
 * @property {boolean} isOwn
 * @property {number} startedAt
 * @property {number} attemptCount
 * @property {?number} lastAttemptAt
 * @property {?number} fixedAt
 * @property {boolean} isEnded
 * @property {boolean} isSilenced
 */

// CROSS JOIN makes SQLite start from the small table.
const SELECT_SOS = `SELECT sosEvents.*, messages.*, ownNodeId, senderNodeId = ownNodeId AS isOwn
  FROM sosEvents CROSS JOIN messages USING (localId) CROSS JOIN packs ON packs.id = packId`;

export const findSos = (transaction, localId) =>
  queryRow(transaction, `${SELECT_SOS} WHERE localId = ?`, [localId]);

export const listOpenSos = transaction =>
  queryRows(transaction, `${SELECT_SOS} WHERE NOT isEnded ORDER BY localId`);

export const reportSosChange = (transaction, {localId}) => {
  transaction.reportChange('messageChanged', localId);
  transaction.reportChange('sosChanged');
};

export const insertSosEvent = (transaction, event) => {
  insertRow(transaction, 'sosEvents', event);
  reportSosChange(transaction, event);
};

export const updateSosEvent = (transaction, {localId}, changes) => {
  updateRow(transaction, 'sosEvents', {localId}, changes);
  reportSosChange(transaction, {localId});
};
