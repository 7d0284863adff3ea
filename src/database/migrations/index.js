import AppError from '../../AppError';
import {ADD_ROLES} from './addRoles';
import {CREATE_MESSAGING_SCHEMA} from './createMessagingSchema';

/** Entry i upgrades schema version i to i + 1. A released migration is never edited. */
export const MIGRATIONS = [CREATE_MESSAGING_SCHEMA, ADD_ROLES];

export const migrateSchema = transaction => {
  const [{user_version: storedVersion}] = transaction.execute('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    const message = `schema version must be at most ${MIGRATIONS.length}, got ${storedVersion}`;
    throw new AppError('DATA_NEEDS_UPDATE', message);
  }
  if (storedVersion === MIGRATIONS.length) {
    return;
  }
  for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
    transaction.execute(statement);
  }
  transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
};
