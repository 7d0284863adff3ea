import {Mutex} from 'async-mutex';

import AppError from '../AppError';
import {migrateSchema} from './migrations';

const PRAGMAS = ['foreign_keys = ON', 'secure_delete = ON', 'synchronous = FULL'];
const SQLITE_FULL_MESSAGE = 'database or disk is full';

const throwStorageError = error => {
  const code = error.message.includes(SQLITE_FULL_MESSAGE) ? 'STORAGE_FULL' : 'STORAGE_FAILED';
  throw new AppError(code, error.message);
};

/** Serializes all access to the `database` service. */
export const createConnection = database => {
  const mutex = new Mutex();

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

  /**
   * Runs the synchronous `callback(transaction)` and resolves with its result once committed.
   * Functions passed to `transaction.afterCommit` run before any other transaction begins.
   */
  const runTransaction = callback =>
    mutex.runExclusive(async () => {
      const commitListeners = [];
      let result;
      execute('BEGIN');
      try {
        result = callback({execute, afterCommit: listener => commitListeners.push(listener)});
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

  return {open, runTransaction, deleteFile};
};
