import mapValues from 'lodash/mapValues';

const toSqlJsValue = parameter => {
  if (parameter instanceof ArrayBuffer) {
    return parameter.byteLength === 0 ? null : new Uint8Array(parameter);
  }
  if (parameter === null || ['boolean', 'number', 'string'].includes(typeof parameter)) {
    return parameter;
  }
  throw new Error(`Cannot convert "${parameter}" to any type in variant`);
};

const toColumnValue = value => {
  if (value instanceof Uint8Array) {
    return value.slice().buffer;
  }
  // The library reads text as a C string.
  return typeof value === 'string' ? value.split('\0')[0] : value;
};

/** Like the library, `prepare` compiles only the first statement of `sql`. */
const runStatement = (file, sql, parameters = []) => {
  const statement = file.prepare(sql, parameters.map(toSqlJsValue));
  try {
    const results = [];
    while (statement.step()) {
      results.push(mapValues(statement.getAsObject(), toColumnValue));
    }
    return {results, rows: {_array: results, length: results.length}};
  } finally {
    statement.free();
  }
};

/** An open database is `device.sqlite.file`. A closed one is in `device.files`. */
const getFileUri = (device, name) => `${device.directories.document}database/${name}`;

const createConnection = (device, name) => {
  const {sqlite} = device;
  let pendingCount = 0;

  const assertIdle = () => {
    if (pendingCount > 0) {
      throw new Error(`Database ${name} is busy with another operation.`);
    }
  };

  const releaseFile = () => {
    assertIdle();
    const bytes = sqlite.file.export();
    sqlite.file.close();
    Object.assign(sqlite, {file: null, isNativeConnectionOpen: false, isConnectionOpen: false});
    return bytes;
  };

  return {
    execute: (sql, parameters) => {
      assertIdle();
      if (sql === 'PRAGMA database_list') {
        return {results: [{file: new URL(getFileUri(device, name)).pathname}]};
      }
      return runStatement(sqlite.file, sql, parameters);
    },
    executeAsync: async (sql, parameters) => {
      pendingCount += 1;
      await Promise.resolve();
      pendingCount -= 1;
      return runStatement(sqlite.file, sql, parameters);
    },
    close: () => device.files.set(getFileUri(device, name), releaseFile()),
    delete: () => {
      releaseFile();
      device.files.delete(getFileUri(device, name));
    },
  };
};

export const createNitroSqliteMock = device => {
  const open = ({name}) => {
    const {sqlite} = device;
    if (sqlite.isConnectionOpen || sqlite.isNativeConnectionOpen) {
      throw new Error(`Database ${name} is already open.`);
    }
    sqlite.file ??= new device.sqlJs.Database(device.files.get(getFileUri(device, name)));
    sqlite.isConnectionOpen = true;
    sqlite.isNativeConnectionOpen = true;
    return createConnection(device, name);
  };

  const close = () => {
    device.sqlite.isNativeConnectionOpen = false;
  };

  return {NitroSQLite: {open, native: {close}}};
};
