// SQL helpers for the entity modules of this directory. Object keys become column names, so they
// come from code; values are always bound.

const BOOLEAN_COLUMN = /^(is|has|can)[A-Z]/;

const listAssignments = values => Object.keys(values).map(column => `${column} = ?`);

const getInsertSql = (tableName, columns) => {
  const placeholders = columns.map(() => '?');
  return `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`;
};

/** Runs `sql` and converts the columns that match BOOLEAN_COLUMN from 0 and 1 to booleans. */
export const queryRows = (transaction, sql, parameters) => {
  const rows = transaction.execute(sql, parameters);
  const booleanColumns = Object.keys(rows[0] ?? {}).filter(column => BOOLEAN_COLUMN.test(column));
  return rows.map(storedRow => {
    const row = {...storedRow};
    for (const column of booleanColumns) {
      row[column] = Boolean(row[column]);
    }
    return row;
  });
};

/** Returns the first result of `queryRows`, or null. */
export const queryRow = (transaction, sql, parameters) =>
  queryRows(transaction, sql, parameters)[0] ?? null;

/** Returns the stored row, with its default values. */
export const insertRow = (transaction, tableName, row) => {
  const sql = `${getInsertSql(tableName, Object.keys(row))} RETURNING *`;
  return queryRow(transaction, sql, Object.values(row));
};

/** Inserts `row`, or updates the columns of `row` in the stored row with the same unique key. */
export const upsertRow = (transaction, tableName, row) => {
  const columns = Object.keys(row);
  const assignments = columns.map(column => `${column} = excluded.${column}`).join(', ');
  const sql = `${getInsertSql(tableName, columns)} ON CONFLICT DO UPDATE SET ${assignments}`;
  transaction.execute(sql, Object.values(row));
};

/** Applies `changes` to the row whose columns equal those of `key`. */
export const updateRow = (transaction, tableName, key, changes) => {
  const assignments = listAssignments(changes).join(', ');
  const condition = listAssignments(key).join(' AND ');
  transaction.execute(`UPDATE ${tableName} SET ${assignments} WHERE ${condition}`, [
    ...Object.values(changes),
    ...Object.values(key),
  ]);
};
