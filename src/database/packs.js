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
 * @property {boolean} isSharingForTrip A trip has set `liveSharingUntil`, and its end clears it.
 * @property {?string} sharingChoice One of SHARING_CHOICES, or null until the user has chosen.
 * @property {?number} watchSince When the trip began or, without one, the user turned the watch on.
 * @property {?number} watchUntil The end of a watch that the user turned on.
 * @property {?number} watchUntil
 * @property {boolean} isWatchDeclined The user has turned the watch off for the running trip.
 * @property {?number} silenceLimitMs Null for the default.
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

export const setLiveSharingEnd = (
  transaction,
  packId,
  liveSharingUntil,
  {isSharingForTrip = false} = {},
) => {
  updateRow(transaction, 'packs', {id: packId}, {liveSharingUntil, isSharingForTrip});
  transaction.reportChange('packChanged', packId);
  transaction.reportChange('sharingChanged');
};

export const saveSharingChoice = (transaction, packId, sharingChoice) => {
  updateRow(transaction, 'packs', {id: packId}, {sharingChoice});
  transaction.reportChange('packChanged', packId);
};

/** `changes` has any of `watchSince`, `watchUntil`, `isWatchDeclined` and `silenceLimitMs`. */
export const updateWatchSettings = (transaction, packId, changes) => {
  updateRow(transaction, 'packs', {id: packId}, changes);
  transaction.reportChange('packChanged', packId);
  transaction.reportChange('watchChanged');
};

/** Also deletes every row that refers to the pack, its queued messages and SOS events included. */
export const deletePack = (transaction, packId) => {
  transaction.execute('DELETE FROM packs WHERE id = ?', [packId]);
  transaction.reportChange('packChanged', packId);
  transaction.reportChange('rosterChanged', packId);
  transaction.reportChange('sosChanged');
  transaction.reportChange('outboxChanged');
};
