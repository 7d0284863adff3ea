import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

// sql.js emulates a file system in JavaScript, where reopening the journal for each transaction is slow.
const LOCKING_PRAGMA = 'PRAGMA locking_mode = EXCLUSIVE';

const assertBindable = parameter => {
  if (parameter === undefined || (parameter instanceof Uint8Array && parameter.length === 0)) {
    throw new TypeError(`the phone's driver cannot bind undefined or an empty BLOB`);
  }
};

/** lodash's `zipObject` does the same, and takes a tenth of a simulation's time to do it. */
const buildRow = (columnNames, values) => {
  const row = {};
  columnNames.forEach((columnName, index) => {
    row[columnName] = values[index];
  });
  return row;
};

/**
 * The `database` service on real SQLite in memory. `fileBytes` is an existing database file.
 * The statement cache speeds up tests, but the phone's driver has none.
 */
export const createSqlJsDatabase = (fileBytes, {hasStatementCache = true} = {}) => {
  const statementsBySql = new Map();
  let initialBytes = fileBytes;
  let connection = null;

  const getStatement = sql => {
    if (!statementsBySql.has(sql)) {
      const statement = connection.prepare(sql);
      statementsBySql.set(sql, {statement, columnNames: statement.getColumnNames()});
    }
    return statementsBySql.get(sql);
  };

  const execute = (sql, parameters = []) => {
    if (!connection) {
      throw new Error('database is not open');
    }
    parameters.forEach(assertBindable);
    const {statement, columnNames} = getStatement(sql);
    const rows = [];
    try {
      statement.bind(parameters);
      while (statement.step()) {
        rows.push(buildRow(columnNames, statement.get()));
      }
    } finally {
      statement.reset();
      if (!hasStatementCache) {
        statement.free();
        statementsBySql.delete(sql);
      }
    }
    // A schema change makes the cached column names stale.
    if (sql.startsWith('ALTER')) {
      statementsBySql.clear();
    }
    return rows;
  };

  const open = async () => {
    const {Database} = await initSqlJs();
    connection ??= new Database(initialBytes).run(LOCKING_PRAGMA);
  };

  const deleteFile = async () => {
    statementsBySql.clear();
    connection?.close();
    connection = null;
    initialBytes = undefined;
  };

  /** Call it between transactions: sql.js reopens the connection, which resets the pragmas. */
  const exportFile = () => {
    statementsBySql.clear();
    const bytes = connection.export();
    execute('PRAGMA foreign_keys = ON');
    return bytes;
  };

  const replaceFile = async fillFile => {
    statementsBySql.clear();
    const previousConnection = connection;
    connection = new previousConnection.constructor();
    try {
      await fillFile();
    } catch (error) {
      await deleteFile();
      connection = previousConnection;
      throw error;
    }
    previousConnection.close();
  };

  /** Replaces the file's content with `bytes`, as damage or a restored backup does. */
  const loadFile = async bytes => {
    await deleteFile();
    initialBytes = bytes;
    await open();
  };

  return {
    open,
    execute,
    replaceFile,
    loadFile,
    executeAsync: async sql => execute(sql),
    deleteFile,
    exportFile,
  };
};
