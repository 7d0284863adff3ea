import {bytesToHex} from '@noble/hashes/utils.js';

import {insertRow} from '../../src/database/rows';
import {BUDGET_MS, BUDGET_WINDOW_MS} from '../../src/radio/airtimeBudget';
import {createSqlJsDatabase} from '../fakes/sqlJsDatabase';

/** Returns the rows of every table, by table name. */
export const dumpTables = ({services: {database}}) => {
  const tables = database.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({name}) => [name, database.execute(`SELECT * FROM ${name}`)]),
  );
};

/** Restarts `phone` with `usedMs` of its budget spent, all of which is released in `releaseInMs`. */
export const setUsedBudget = async (phone, {usedMs = BUDGET_MS, releaseInMs}) => {
  const {database, clock} = phone.services;
  await phone.stop();
  database.execute('DELETE FROM transmissions');
  const sentAt = clock.getTime() + releaseInMs - BUDGET_WINDOW_MS;
  insertRow(database, 'transmissions', {sentAt, airtimeMs: usedMs});
  await phone.start();
};

/** Makes every write fail as on a full disk, until the app releases its reserve. Returns an undo function. */
export const fillDisk = ({services: {database, spaceReserve}}) => {
  const hadReserve = spaceReserve.isReserved();
  const isFull = () => !hadReserve || spaceReserve.isReserved();
  const {execute} = database;
  database.execute = (sql, parameters) => {
    if (isFull() && /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER)/.test(sql)) {
      throw new Error('database or disk is full');
    }
    return execute(sql, parameters);
  };
  return () => Object.assign(database, {execute});
};

/** Makes `service[methodName]` reject. Returns an undo function. */
export const breakMethod = (service, methodName) => {
  const method = service[methodName];
  service[methodName] = () => Promise.reject(new Error(`${methodName} failed`));
  return () => Object.assign(service, {[methodName]: method});
};

/** Resolves with the keychain of `phone`, as hexadecimal secrets by name. */
export const exportSecrets = async ({services: {secureStorage}}) => {
  const secrets = {};
  for (const name of await secureStorage.listSecretNames()) {
    secrets[name] = bytesToHex(await secureStorage.getSecret(name));
  }
  return secrets;
};

/** Restarts `phone` on the database file `fileBytes`, as after a restore from a backup. */
export const replaceDatabase = async (phone, fileBytes) => {
  await phone.stop();
  phone.services.database = createSqlJsDatabase(fileBytes);
  await phone.start();
};
