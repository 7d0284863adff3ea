import pick from 'lodash/pick';

import {insertRow, queryRows, updateRow} from './rows';

/**
 * A message that this phone still has to pass to a pack that it has left and deleted. It has the
 * MESSAGE_COLUMNS of its MessageRow, and:
 *
 * @typedef {object} DepartureMessageRow
 * @property {number} id
 * @property {string} packName
 * @property {number} leftAt
 * @property {number} sentFrameCount Of all attempts together.
 * @property {?number} lastSentAt
 * @property {boolean} isPackHeard A member has been heard since `lastSentAt`.
 */

/** @typedef {{packId: string, packName: string, leftAt: number}} Departure */

const MESSAGE_COLUMNS = [
  'packId',
  'senderNodeId',
  'msgId',
  'kind',
  'isDirect',
  'payload',
  'writtenAt',
];

export const listDepartureMessages = transaction =>
  queryRows(transaction, 'SELECT * FROM departureMessages ORDER BY id');

/** Returns a Departure for each pack that does not know yet that this phone has left. */
export const listDepartures = transaction =>
  queryRows(
    transaction,
    `SELECT packId, packName, MAX(leftAt) AS leftAt FROM departureMessages
     GROUP BY packId ORDER BY leftAt`,
  );

export const insertDepartureMessage = (transaction, message, packName) => {
  const row = {...pick(message, MESSAGE_COLUMNS), packName, leftAt: transaction.now};
  insertRow(transaction, 'departureMessages', row);
  transaction.reportChange('outboxChanged');
};

export const recordDepartureFrameSent = (transaction, {id, sentFrameCount}) =>
  updateRow(
    transaction,
    'departureMessages',
    {id},
    {sentFrameCount: sentFrameCount + 1, lastSentAt: transaction.now, isPackHeard: false},
  );

export const recordFormerPackHeard = (transaction, packId) =>
  updateRow(transaction, 'departureMessages', {packId}, {isPackHeard: true});

export const deleteDepartureMessage = (transaction, {packId, senderNodeId, msgId}) => {
  transaction.execute(
    'DELETE FROM departureMessages WHERE packId = ? AND senderNodeId = ? AND msgId = ?',
    [packId, senderNodeId, msgId],
  );
  transaction.reportChange('outboxChanged');
};

export const deleteDeparture = (transaction, packId) => {
  transaction.execute('DELETE FROM departureMessages WHERE packId = ?', [packId]);
  transaction.reportChange('outboxChanged');
};
