import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import pick from 'lodash/pick';

import {addHeldSequence} from '../../protocol/logState';
import {getSequence, getStream, Stream} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {getLog, saveLog} from '../logs';
import {MAP_ITEM_TABLE_NAMES} from '../mapItems';
import {migrateSchema} from '../migrations';
import {listPacks} from '../packs';
import {upsertRow} from '../rows';
import {retainOrphanedSecrets} from '../secretNames';
import {parseMembershipBackup} from './membershipBackup';
import {insertRepairReport} from './repairReports';

/**
 * What survives outside the database file.
 *
 * @typedef {object} RecoveryData
 * @property {?string} backupText A result of `createMembershipBackup`.
 * @property {string[]} secretNames The secrets of this installation.
 */

const listTableNames = transaction =>
  transaction
    .execute("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
    .map(table => table.name);

/** Returns false if `row` violates a constraint, as it does if the row that it refers to is lost. */
const storeRow = (transaction, {tableName, row}) => {
  try {
    upsertRow(transaction, tableName, row);
    return true;
  } catch (error) {
    if (!error.message.includes('constraint failed')) {
      throw error;
    }
    return false;
  }
};

/** Repeats the refused `entries` while others succeed, since a row can precede the one it refers to. */
const storeRows = (transaction, entries) => {
  const refusedEntries = entries.filter(entry => !storeRow(transaction, entry));
  if (refusedEntries.length < entries.length) {
    storeRows(transaction, refusedEntries);
  }
};

/** Salvaged rows come last, so that they replace the older ones of the backup. */
const listTableRows = (transaction, tableName, {salvagedTable, backupRows = []}) => {
  if (salvagedTable?.isComplete) {
    return salvagedTable.rows;
  }
  const columnNames = transaction.execute(`PRAGMA table_info(${tableName})`).map(({name}) => name);
  return [...backupRows.map(row => pick(row, columnNames)), ...(salvagedTable?.rows ?? [])];
};

/** Makes the logs list the messages that are stored, so that the pack sends the lost ones again. */
const rebuildLogs = transaction => {
  // An SOS without its row in sosEvents could not alarm, so it counts as lost. The end of an SOS
  // has the same kind and no such row, and is a reply.
  transaction.execute(
    `DELETE FROM messages
     WHERE kind = ? AND body IS NOT NULL AND replyMsgId IS NULL
       AND localId NOT IN (SELECT localId FROM sosEvents)`,
    [MessageKind.SOS],
  );
  // The own chat log keeps its numbers, which must not be used twice. Role logs include operations
  // that arrived in a welcome and have no message.
  transaction.execute(
    `UPDATE logs SET heldRanges = '[]'
     WHERE stream = ? OR (stream = ? AND nodeId != (SELECT ownNodeId FROM packs WHERE id = packId))`,
    [Stream.STATE, Stream.MESSAGE],
  );
  const messages = transaction.execute(
    `SELECT packId, senderNodeId AS nodeId, msgId FROM messages
     WHERE payload IS NOT NULL AND status != 'pending' ORDER BY msgId`,
  );
  const getLogKey = ({packId, nodeId, msgId}) => `${packId}/${nodeId}/${getStream(msgId)}`;
  for (const logMessages of Object.values(groupBy(messages, getLogKey))) {
    const [{packId, nodeId, msgId}] = logMessages;
    const log = getLog(transaction, {packId, nodeId, stream: getStream(msgId)});
    const sequences = logMessages.map(message => getSequence(message.msgId));
    saveLog(transaction, sequences.reduce(addHeldSequence, log));
  }
};

/**
 * Fills an empty database, and records what is lost.
 *
 * @param {import('./salvage').Salvage} salvage
 * @param {RecoveryData} recoveryData
 * @param {(transaction) => void} restoreMapItems Fills MAP_ITEM_TABLE_NAMES from the messages.
 */
export const restoreDatabase = (
  transaction,
  {schemaVersion, tablesByName},
  {backupText, secretNames},
  restoreMapItems,
) => {
  const backup = parseMembershipBackup(backupText ?? '{}');
  migrateSchema(transaction, schemaVersion === 0 ? undefined : schemaVersion);
  const tableNames = listTableNames(transaction);
  const entries = tableNames.flatMap(tableName => {
    const sources = {salvagedTable: tablesByName[tableName], backupRows: backup[tableName]};
    return listTableRows(transaction, tableName, sources).map(row => ({tableName, row}));
  });
  storeRows(transaction, entries);
  migrateSchema(transaction);

  const [restorableTableNames, lostTableNames] = partition(
    tableNames.filter(name => !tablesByName[name]?.isComplete),
    name => MAP_ITEM_TABLE_NAMES.includes(name),
  );
  if (restorableTableNames.length > 0) {
    restoreMapItems(transaction);
  }
  if (lostTableNames.length === 0) {
    return;
  }
  rebuildLogs(transaction);
  insertRepairReport(transaction, {
    hasLostMessages: lostTableNames.includes('messages'),
    hasLostMaps: lostTableNames.includes('mapRegions'),
    lostPackCount: retainOrphanedSecrets(transaction, secretNames),
  });
  listPacks(transaction).forEach(pack => transaction.reportChange('packChanged', pack.id));
  transaction.reportChange('outboxChanged');
  transaction.reportChange('sosChanged');
};
