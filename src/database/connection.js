import {Mutex} from 'async-mutex';
import {createNanoEvents} from 'nanoevents';

import {wrapError} from '../AppError';
import {migrateSchema} from './migrations';

const PRAGMAS = ['foreign_keys = ON', 'secure_delete = ON', 'synchronous = FULL'];
const SQLITE_FULL_MESSAGE = 'database or disk is full';

const throwStorageError = error => {
  const code = error.message.includes(SQLITE_FULL_MESSAGE) ? 'STORAGE_FULL' : 'STORAGE_FAILED';
  throw wrapError(code, error);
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

/** Serializes all access to the `database` service. */
export const createConnection = (database, clock) => {
  const mutex = new Mutex();
  const events = createNanoEvents();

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

  /** Runs the synchronous `callback(transaction)` and resolves with its result once committed. */
  const runTransaction = callback =>
    mutex.runExclusive(async () => {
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
    });

  const open = async () => {
    await mutex.runExclusive(async () => {
      await database.open().catch(throwStorageError);
      PRAGMAS.forEach(pragma => execute(`PRAGMA ${pragma}`));
    });
    await runTransaction(migrateSchema);
  };

  const deleteFile = () => mutex.runExclusive(() => database.deleteFile().catch(throwStorageError));

  return {open, runTransaction, deleteFile, onChange: listener => events.on('change', listener)};
};
