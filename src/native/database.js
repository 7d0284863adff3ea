import {File} from 'expo-file-system';
import mapValues from 'lodash/mapValues';
import {NitroSQLite} from 'react-native-nitro-sqlite';

const CONNECTION_OPTIONS = {name: 'ridgecall.sqlite', location: 'database'};
// `replaceFile` keeps the previous content under this suffix until the new one is complete.
const PREVIOUS_FILE_SUFFIX = '.previous';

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

/** `execute`, `replaceFile` and `deleteFile` fail while an `executeAsync` call is pending. */
export const createDatabase = () => {
  let connection = null;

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

  const closeConnection = () => {
    connection?.close();
    connection = null;
  };

  const getFileUri = () => `file://${encodeURI(execute('PRAGMA database_list')[0].file)}`;

  /** Undoes a `replaceFile` that has failed or was interrupted. */
  const restorePreviousFile = () => {
    const previousFile = new File(getFileUri() + PREVIOUS_FILE_SUFFIX);
    if (!previousFile.exists) {
      return;
    }
    // This read rolls back the new file's journal, which SQLite would apply to the restored file.
    execute('PRAGMA user_version');
    connection.delete();
    connection = null;
    previousFile.rename(CONNECTION_OPTIONS.name);
    connection = openConnection();
  };

  const open = async () => {
    connection ??= openConnection();
    restorePreviousFile();
  };

  /** Opens an empty file for `fillFile`, and discards the previous one only if that succeeds. */
  const replaceFile = async fillFile => {
    const file = new File(getFileUri());
    closeConnection();
    try {
      file.rename(CONNECTION_OPTIONS.name + PREVIOUS_FILE_SUFFIX);
      connection = openConnection();
      await fillFile();
    } catch (error) {
      await open();
      throw error;
    }
    file.delete();
  };

  const deleteFile = async () => {
    // `delete` throws for a missing file, and opening creates one.
    await open();
    connection.delete();
    connection = null;
  };

  return {open, execute, executeAsync, replaceFile, deleteFile};
};
