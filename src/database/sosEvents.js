import mapValues from 'lodash/mapValues';

import {UNKNOWN_SOS_ID} from '../protocol/sosBody';
import {insertRow, queryRow, queryRows, updateRow, upsertRow} from './rows';

/**
 * One SOS in one pack: its MessageRow, joined with its row of `sosEvents`. The rows that share a
 * `sosId` are copies. Properties of SosContent have the value of the newest attempt.
 *
 * @typedef {object} SosRow
 * @property {number} ownNodeId
 * @property {boolean} isOwn
 * @property {string} state An SosState.
 * @property {number} sosId
 * @property {number} startedAt
 * @property {number} attemptCount
 * @property {number} elapsedSeconds
 * @property {?number} lastAttemptAt Null until the radio has accepted an own attempt.
 * @property {?Fix} fix
 * @property {?Fix} firstFix
 * @property {?string} cause
 * @property {?number} peopleCount
 * @property {?number} batteryPct
 * @property {boolean} isSilenced
 * @property {?number} closedAtSeconds The highest `elapsedSeconds` of a closure.
 * @property {?number} endedAt With `endedByNodeId`, set while the SOS is not open.
 * @property {?number} endedByNodeId
 * @property {?Fix} unsentFix An own fix that is newer than `fix`.
 * @property {number} earlyFrameCount How many of the next own frames do not wait for the schedule.
 * @property {number} leadMs How long before the schedule the last own attempt was due.
 * @property {number} nextLeadMs The same for the next one.
 */

const JSON_COLUMNS = ['fix', 'firstFix', 'unsentFix'];

const convertJsonColumns = (row, convertValue) =>
  mapValues(row, (value, column) => (JSON_COLUMNS.includes(column) ? convertValue(value) : value));

// CROSS JOIN makes SQLite start from the small table.
const querySos = (transaction, condition, parameters) =>
  queryRows(
    transaction,
    `SELECT sosEvents.*, messages.*, ownNodeId, senderNodeId = ownNodeId AS isOwn
     FROM sosEvents CROSS JOIN messages USING (localId) CROSS JOIN packs ON packs.id = packId
     WHERE ${condition} ORDER BY localId`,
    parameters,
  ).map(row => convertJsonColumns(row, JSON.parse));

export const findSos = (transaction, localId) =>
  querySos(transaction, 'localId = ?', [localId])[0] ?? null;

export const hasSosId = (transaction, sosId) =>
  querySos(transaction, 'sosId = ?', [sosId]).length > 0;

export const listSosInStates = (transaction, states) =>
  querySos(transaction, `state IN (${states.map(() => '?').join(', ')})`, states);

export const listSosOfSender = (transaction, {packId, senderNodeId}) =>
  querySos(transaction, 'packId = ? AND senderNodeId = ?', [packId, senderNodeId]);

/** Returns `sos` and its copies. */
export const listSosCopies = (transaction, sos) =>
  sos.sosId === UNKNOWN_SOS_ID
    ? [sos]
    : querySos(transaction, 'sosId = ?', [sos.sosId]).filter(copy => copy.isOwn === sos.isOwn);

export const reportSosChange = (transaction, {localId}) => {
  transaction.reportChange('messageChanged', localId);
  transaction.reportChange('sosChanged');
};

/** @returns {SosRow} */
export const insertSos = (transaction, columns) => {
  insertRow(transaction, 'sosEvents', convertJsonColumns(columns, JSON.stringify));
  reportSosChange(transaction, columns);
  return findSos(transaction, columns.localId);
};

/** Returns `sos` with `changes` applied. */
export const updateSos = (transaction, sos, changes) => {
  updateRow(
    transaction,
    'sosEvents',
    {localId: sos.localId},
    convertJsonColumns(changes, JSON.stringify),
  );
  reportSosChange(transaction, sos);
  return {...sos, ...changes};
};

/** Returns the lowest sequence number before the history at which an SOS may be open, or Infinity. */
export const getSosStart = (transaction, {packId, nodeId}) =>
  queryRow(transaction, 'SELECT sequence FROM sosStarts WHERE packId = ? AND nodeId = ?', [
    packId,
    nodeId,
  ])?.sequence ?? Infinity;

export const saveSosStart = (transaction, {packId, nodeId, sequence}) =>
  upsertRow(transaction, 'sosStarts', {packId, nodeId, sequence});
