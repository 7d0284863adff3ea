import pick from 'lodash/pick';

import {MessageKind} from '../protocol/messageKinds';
import {queryRows, upsertRow} from './rows';

export const MAP_ITEM_TABLE_NAMES = ['places', 'routes', 'mapItemEdits'];

// A rally point has the kind POSITION.
const MAP_ITEM_KINDS = [
  MessageKind.POSITION,
  MessageKind.PLACE,
  MessageKind.PLACE_LIST,
  MessageKind.ROUTE,
  MessageKind.MAP_ITEM_EDIT,
];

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

/** Returns the applied messages, of all packs, whose kind can add or edit an item. */
export const listMapItemMessages = transaction =>
  queryRows(
    transaction,
    `SELECT * FROM messages
     WHERE kind IN (${MAP_ITEM_KINDS.join()}) AND isApplied AND visibility IN ('shown', 'hidden')`,
  );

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
  for (const tableName of MAP_ITEM_TABLE_NAMES) {
    transaction.execute(`DELETE FROM ${tableName} WHERE localId = ?`, [localId]);
  }
  transaction.reportChange('packChanged', packId);
};
