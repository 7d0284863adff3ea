import {Mutex} from 'async-mutex';
import findKey from 'lodash/findKey';
import noop from 'lodash/noop';
import {createNanoEvents} from 'nanoevents';

import {wrapError} from '../AppError';
import {getSchemaVersion, migrateSchema} from './migrations';
import {restoreDatabase} from './repair/restore';
import {salvageDatabase} from './repair/salvage';

const PRAGMAS = ['foreign_keys = ON', 'secure_delete = ON', 'synchronous = FULL'];
// The driver's errors have only SQLite's message.
const MESSAGE_PATTERNS_BY_CODE = {
  STORAGE_FULL: /database or disk is full/,
  STORAGE_DAMAGED: /image is malformed|malformed database schema|file is not a database/,
};
const NO_RECOVERY_DATA = {backupText: null, secretNames: []};

const throwStorageError = error => {
  const code = findKey(MESSAGE_PATTERNS_BY_CODE, pattern => pattern.test(error.message));
  throw wrapError(code ?? 'STORAGE_FAILED', error);
};

/**
 * @typedef {object} Transaction
 * @property {number} now The clock's time when the transaction began.
 * @property {(sql: string, parameters?: Array) => object[]} execute
 * @property {(listener: () => void) => void} afterCommit `listener` runs once the transaction is
 *   committed, before the next one begins.
 * @property {(changeName: string, id?: string | number) => void} reportChange Calls the `onChange`
 *   listeners after the commit, once per distinct `changeName` and `id`.
 */

/**
 * Serializes all access to the `database` service, and repairs its file when a page is damaged.
 *
 * @param {object} repairSteps
 * @param {() => Promise<import('./repair/restore').RecoveryData>} repairSteps.readRecoveryData
 * @param {(transaction: Transaction) => void} repairSteps.restoreMapItems
 */
export const createConnection = (
  database,
  clock,
  {readRecoveryData = async () => NO_RECOVERY_DATA, restoreMapItems = noop} = {},
) => {
  const mutex = new Mutex();
  const events = createNanoEvents();
  let hasRepairFailed = false;

  const execute = (sql, parameters) => {
    try {
      return database.execute(sql, parameters);
    } catch (error) {
      return throwStorageError(error);
    }
  };

  const rollBackTransaction = () => {
    try {
      database.execute('ROLLBACK');
    } catch {
      // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    }
  };

  const createTransaction = afterCommit => {
    const changeKeys = new Set();
    const reportChange = (changeName, id) => {
      const changeKey = `${changeName}/${id}`;
      if (!changeKeys.has(changeKey)) {
        changeKeys.add(changeKey);
        afterCommit(() => events.emit('change', changeName, id));
      }
    };
    return {now: clock.getTime(), execute, afterCommit, reportChange};
  };

  const commitTransaction = async callback => {
    const commitListeners = [];
    let result;
    execute('BEGIN');
    try {
      result = callback(createTransaction(listener => commitListeners.push(listener)));
      await database.executeAsync('COMMIT').catch(throwStorageError);
    } catch (error) {
      rollBackTransaction();
      throw error;
    }
    commitListeners.forEach(listener => listener());
    return result;
  };

  const applyPragmas = () => PRAGMAS.forEach(pragma => execute(`PRAGMA ${pragma}`));

  const rebuildFile = async () => {
    hasRepairFailed = true;
    const recoveryData = await readRecoveryData().catch(throwStorageError);
    const salvage = salvageDatabase(execute);
    await database.replaceFile(() => {
      applyPragmas();
      return commitTransaction(transaction =>
        restoreDatabase(transaction, salvage, recoveryData, restoreMapItems),
      );
    });
    hasRepairFailed = false;
  };

  /**
   * Runs the synchronous `callback(transaction)` and resolves with its result once committed.
   * If it reads a damaged page, it is rolled back, and runs again after the repair.
   */
  const runTransaction = callback =>
    mutex.runExclusive(async () => {
      try {
        return await commitTransaction(callback);
      } catch (error) {
        if (error.code !== 'STORAGE_DAMAGED' || hasRepairFailed) {
          throw error;
        }
        await rebuildFile();
        return commitTransaction(callback);
      }
    });

  /** An empty file beside this installation's secrets has lost its content. */
  const isFileLost = async () => {
    if (getSchemaVersion({execute}) > 0) {
      return false;
    }
    const {secretNames} = await readRecoveryData().catch(throwStorageError);
    return secretNames.length > 0;
  };

  /** Rejects with STORAGE_DAMAGED if even the schema is unreadable. The user can then `repair`. */
  const open = async () => {
    await mutex.runExclusive(async () => {
      hasRepairFailed = false;
      await database.open().catch(throwStorageError);
      applyPragmas();
      if (await isFileLost()) {
        await rebuildFile();
      }
    });
    await runTransaction(transaction => migrateSchema(transaction));
  };

  const deleteFile = () => mutex.runExclusive(() => database.deleteFile().catch(throwStorageError));

  return {
    open,
    runTransaction,
    repair: () => mutex.runExclusive(rebuildFile),
    deleteFile,
    onChange: listener => events.on('change', listener),
  };
};
