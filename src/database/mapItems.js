import pick from 'lodash/pick';

import {queryRows, upsertRow} from './rows';

const listItemRows = (transaction, tableName, packId) =>
  queryRows(
    transaction,
    `SELECT item.*, senderNodeId, isDirect, messages.kind AS messageKind,
       MIN(sentAt, storedAt) AS sentAt
     FROM ${tableName} AS item CROSS JOIN messages USING (localId)
     WHERE item.packId = ? ORDER BY messages.sentAt, localId, item.rowid`,
    [packId],
  );

/** Returns {places, routes, edits}. An item also has the sender and the time of its message. */
export const listMapItemRows = (transaction, packId) => ({
  places: listItemRows(transaction, 'places', packId),
  routes: listItemRows(transaction, 'routes', packId),
  edits: queryRows(transaction, 'SELECT * FROM mapItemEdits WHERE packId = ?', [packId]),
});

const saveItemRow = (transaction, tableName, {localId, packId}, columns) => {
  upsertRow(transaction, tableName, {localId, packId, ...columns});
  transaction.reportChange('packChanged', packId);
};

export const insertPlace = (transaction, message, place) =>
  saveItemRow(
    transaction,
    'places',
    message,
    pick(place, 'itemId', 'kind', 'name', 'latitude', 'longitude'),
  );

export const insertRoute = (transaction, message, route) =>
  saveItemRow(transaction, 'routes', message, pick(route, 'itemId', 'name', 'lengthM', 'data'));

export const insertMapItemEdit = (transaction, message, edit) =>
  saveItemRow(transaction, 'mapItemEdits', message, pick(edit, 'itemId', 'revision', 'name'));

/** Deletes what the message `localId` added, on this phone only. */
export const deleteMapItemRows = (transaction, {localId, packId}) => {
  for (const tableName of ['places', 'routes', 'mapItemEdits']) {
    transaction.execute(`DELETE FROM ${tableName} WHERE localId = ?`, [localId]);
  }
  transaction.reportChange('packChanged', packId);
};
