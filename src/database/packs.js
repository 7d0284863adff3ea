import clamp from 'lodash/clamp';

import {DAY_MS} from '../timeUnits';
import {insertRow, queryRow, queryRows, updateRow} from './rows';

const MAX_ACTIVITY_STEP_MS = DAY_MS;

/**
 * @typedef {object} PackRow
 * @property {string} id The `packId`, in hexadecimal.
 * @property {string} name
 * @property {number} ownNodeId
 * @property {boolean} isLegacy The pack has no roles.
 * @property {number} createdAt When this phone created or joined the pack.
 * @property {number} lastActivityAt When a message was last added to a log.
 * @property {number} activityMs The result of `getActivityMs` at `lastActivityAt`.
 * @property {?number} liveSharingUntil
 */

export const findPack = (transaction, packId) =>
  queryRow(transaction, 'SELECT * FROM packs WHERE id = ?', [packId]);

export const listPacks = transaction =>
  queryRows(transaction, 'SELECT * FROM packs ORDER BY createdAt, rowid');

export const insertPack = (transaction, {id, name, ownNodeId}) => {
  const {now} = transaction;
  insertRow(transaction, 'packs', {id, name, ownNodeId, createdAt: now, lastActivityAt: now});
  transaction.reportChange('packChanged', id);
};

/**
 * Returns the time on which repair windows are measured. It follows the clock, but never backward
 * and by at most MAX_ACTIVITY_STEP_MS between two messages, so a clock jump expires nothing recent.
 */
export const getActivityMs = (transaction, packId) => {
  const {activityMs, lastActivityAt} = findPack(transaction, packId);
  return activityMs + clamp(transaction.now - lastActivityAt, 0, MAX_ACTIVITY_STEP_MS);
};

export const recordPackActivity = (transaction, packId) => {
  const changes = {lastActivityAt: transaction.now, activityMs: getActivityMs(transaction, packId)};
  updateRow(transaction, 'packs', {id: packId}, changes);
};

export const setLiveSharingEnd = (transaction, packId, liveSharingUntil) => {
  updateRow(transaction, 'packs', {id: packId}, {liveSharingUntil});
  transaction.reportChange('packChanged', packId);
};

/** Also deletes every row that refers to the pack, its queued messages and SOS events included. */
export const deletePack = (transaction, packId) => {
  transaction.execute('DELETE FROM packs WHERE id = ?', [packId]);
  transaction.reportChange('packChanged', packId);
  transaction.reportChange('rosterChanged', packId);
  transaction.reportChange('sosChanged');
  transaction.reportChange('outboxChanged');
};
