import {queryRow, queryRows, upsertRow} from './rows';
import {insertTrackPoint} from './trackPoints';

/**
 * @typedef {object} Fix
 * @property {number} latitude
 * @property {number} longitude
 * @property {?number} altitudeM Above sea level.
 * @property {number} accuracyM
 * @property {?number} fixedAt By this phone's clock. Null if the age of the fix is unknown.
 */

/** Returns the newest Fix of each member, with its `nodeId`. */
export const listPositions = (transaction, packId) =>
  queryRows(transaction, 'SELECT * FROM positions WHERE packId = ?', [packId]);

export const findPosition = (transaction, {packId, nodeId}) =>
  queryRow(transaction, 'SELECT * FROM positions WHERE packId = ? AND nodeId = ?', [
    packId,
    nodeId,
  ]);

/** Replaces the member's position, which the member's open SOS also shows. */
export const savePosition = (transaction, {packId, nodeId}, fix) => {
  const {latitude, longitude, altitudeM = null, accuracyM, fixedAt} = fix;
  upsertRow(transaction, 'positions', {
    packId,
    nodeId,
    latitude,
    longitude,
    altitudeM,
    accuracyM,
    fixedAt,
  });
  insertTrackPoint(transaction, {packId, nodeId}, fix);
  transaction.reportChange('packChanged', packId);
  transaction.reportChange('sosChanged');
};
