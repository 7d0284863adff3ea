import {defineTable, queryRows} from './table';

export const sosEventTable = defineTable('sosEvents');

// CROSS JOIN makes SQLite start from the small table.
const SELECT_SOS = `SELECT sosEvents.*, messages.*, ownNodeId, senderNodeId = ownNodeId AS isOwn
  FROM sosEvents CROSS JOIN messages USING (localId) CROSS JOIN packs ON packs.id = packId`;

/** An SOS is its event row joined with its message row. */
export const findSos = (transaction, localId) =>
  queryRows(transaction, `${SELECT_SOS} WHERE localId = ?`, [localId])[0] ?? null;

export const listOpenSos = transaction =>
  queryRows(transaction, `${SELECT_SOS} WHERE NOT isEnded ORDER BY localId`);
