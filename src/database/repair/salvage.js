const MAX_KEY = 2 ** 32;
// The first 70 unreadable keys are skipped one by one, and 2,000 attempts reach MAX_KEY.
const SKIP_GROWTH = 1.01;

/**
 * What can be read of a damaged database file.
 *
 * @typedef {object} Salvage
 * @property {number} schemaVersion 0 if the file is empty or its schema is unreadable.
 * @property {Object<string, {rows: object[], isComplete: boolean}>} tablesByName
 */

/** Returns null if `sql` reads a damaged page. */
const readRows = (execute, sql, parameters) => {
  try {
    return execute(sql, parameters);
  } catch (error) {
    if (error.code !== 'STORAGE_DAMAGED') {
      throw error;
    }
    return null;
  }
};

/** Reads ranges of the integer column `keyName`, which grow over intact pages and shrink near damage. */
const readAroundDamage = (execute, tableName, keyName) => {
  const query = `SELECT * FROM ${tableName} NOT INDEXED WHERE ${keyName}`;
  const batches = [];
  let firstKey = 0;
  let keyCount = 1;
  let skipCount = 0;
  while (firstKey < MAX_KEY) {
    // A range also reads the row after its end, which may be on the damaged page.
    const rows =
      keyCount === 1
        ? readRows(execute, `${query} = ?`, [firstKey])
        : readRows(execute, `${query} BETWEEN ? AND ?`, [firstKey, firstKey + keyCount - 1]);
    if (rows) {
      batches.push(rows);
      firstKey += keyCount;
      keyCount *= 2;
      skipCount = 0;
    } else if (keyCount > 1) {
      keyCount /= 2;
    } else {
      firstKey += Math.floor(SKIP_GROWTH ** skipCount);
      skipCount += 1;
    }
  }
  return batches.flat();
};

/** Returns the column by which SQLite orders the table's pages. */
const getKeyName = (execute, {name, wr: isWithoutRowid}) =>
  isWithoutRowid
    ? execute(`PRAGMA table_info(${name})`).find(column => column.pk === 1).name
    : 'rowid';

const salvageTable = (execute, table) => {
  const rows = readRows(execute, `SELECT * FROM ${table.name} NOT INDEXED`);
  return rows
    ? {rows, isComplete: true}
    : {rows: readAroundDamage(execute, table.name, getKeyName(execute, table)), isComplete: false};
};

/** Returns the tables whose definitions SQLite could read. */
const listTables = execute =>
  (readRows(execute, 'PRAGMA main.table_list') ?? []).filter(
    ({name}) => !name.startsWith('sqlite_'),
  );

/** @returns {Salvage} */
export const salvageDatabase = execute => {
  // With this setting, SQLite tolerates a truncated file and a partly readable schema.
  execute('PRAGMA writable_schema = ON');
  try {
    const tables = listTables(execute);
    return {
      schemaVersion: tables.length > 0 ? execute('PRAGMA user_version')[0].user_version : 0,
      tablesByName: Object.fromEntries(
        tables.map(table => [table.name, salvageTable(execute, table)]),
      ),
    };
  } finally {
    execute('PRAGMA writable_schema = OFF');
  }
};
