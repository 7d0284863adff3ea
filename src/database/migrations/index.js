import AppError from '../../AppError';
import {ADD_ROLES} from './addRoles';
import {CREATE_MESSAGING_SCHEMA} from './createMessagingSchema';
import {SCHEMA_3} from './schema3';

/**
 * Entry i lists the steps from schema version i to i + 1. A step is an SQL statement or a function
 * of the transaction. A released migration is never edited.
 */
export const MIGRATIONS = [CREATE_MESSAGING_SCHEMA, ADD_ROLES, SCHEMA_3];

export const getSchemaVersion = transaction =>
  transaction.execute('PRAGMA user_version')[0].user_version;

export const migrateSchema = (transaction, targetVersion = MIGRATIONS.length) => {
  const storedVersion = getSchemaVersion(transaction);
  const highestVersion = Math.max(storedVersion, targetVersion);
  if (highestVersion > MIGRATIONS.length) {
    const message = `schema version must be at most ${MIGRATIONS.length}, got ${highestVersion}`;
    throw new AppError('DATA_NEEDS_UPDATE', message);
  }
  if (storedVersion === targetVersion) {
    return;
  }
  for (const step of MIGRATIONS.slice(storedVersion, targetVersion).flat()) {
    if (typeof step === 'function') {
      step(transaction);
    } else {
      transaction.execute(step);
    }
  }
  transaction.execute(`PRAGMA user_version = ${targetVersion}`);
};
