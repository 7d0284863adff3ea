import mapValues from 'lodash/mapValues';
import {NitroSQLite} from 'react-native-nitro-sqlite';

const CONNECTION_OPTIONS = {name: 'ridgecall.sqlite', location: 'database'};

const openConnection = () => {
  try {
    return NitroSQLite.open(CONNECTION_OPTIONS);
  } catch (error) {
    if (!error.message.includes('is already open')) {
      throw error;
    }
    // The native connection outlives a JavaScript reload.
    NitroSQLite.native.close(CONNECTION_OPTIONS.name);
    return NitroSQLite.open(CONNECTION_OPTIONS);
  }
};

const toArrayBuffer = bytes => {
  // An empty buffer can have a null data pointer, which SQLite binds as NULL.
  if (bytes.length === 0) {
    throw new RangeError('a BLOB parameter must have at least 1 byte, got 0');
  }
  // The copy is required for a subarray, whose own `buffer` is the whole backing buffer.
  return new Uint8Array(bytes).buffer;
};

const toParameter = value => (value instanceof Uint8Array ? toArrayBuffer(value) : value);
const fromColumn = value => (value instanceof ArrayBuffer ? new Uint8Array(value) : value);

/** `execute` and `deleteFile` fail while an `executeAsync` call is pending. */
export const createDatabase = () => {
  let connection = null;

  const open = async () => {
    connection ??= openConnection();
  };

  const getConnection = () => {
    if (!connection) {
      throw new Error('the database is not open');
    }
    return connection;
  };

  const execute = (sql, parameters = []) => {
    const {results} = getConnection().execute(sql, parameters.map(toParameter));
    return results.map(row => mapValues(row, fromColumn));
  };

  const executeAsync = async sql => {
    await getConnection().executeAsync(sql);
  };

  const deleteFile = async () => {
    // `delete` throws for a missing file, and opening creates one.
    await open();
    connection.delete();
    connection = null;
  };

  return {open, execute, executeAsync, deleteFile};
};
