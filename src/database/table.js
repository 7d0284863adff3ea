import mapValues from 'lodash/mapValues';

const BOOLEAN_COLUMN = /^is[A-Z]/;

const convertBooleans = row =>
  mapValues(row, (value, column) => (BOOLEAN_COLUMN.test(column) ? Boolean(value) : value));

const joinAssignments = (values, separator) =>
  Object.keys(values)
    .map(column => `${column} = ?`)
    .join(separator);

const getWhereClause = filter => `WHERE ${joinAssignments(filter, ' AND ') || 'TRUE'}`;

/** Runs `sql` and converts the columns named `isSomething` from 0 and 1 to booleans. */
export const queryRows = (transaction, sql, parameters) =>
  transaction.execute(sql, parameters).map(convertBooleans);

/**
 * The single-table statements. A `filter` matches columns by equality.
 * Object keys become column names, so they come from code; values are always bound.
 */
export const defineTable = tableName => {
  const listRows = (transaction, filter = {}) =>
    queryRows(
      transaction,
      `SELECT * FROM ${tableName} ${getWhereClause(filter)}`,
      Object.values(filter),
    );

  const writeRow = (transaction, row, conflictClause) => {
    const columns = Object.keys(row);
    const placeholders = columns.map(() => '?');
    const sql = `INSERT INTO ${tableName} (${columns}) VALUES (${placeholders}) ${conflictClause} RETURNING *`;
    return queryRows(transaction, sql, Object.values(row))[0];
  };

  return {
    listRows,

    findRow: (transaction, filter) => listRows(transaction, filter)[0] ?? null,

    insertRow: (transaction, row) => writeRow(transaction, row, ''),

    upsertRow: (transaction, row) => {
      const assignments = Object.keys(row).map(column => `${column} = excluded.${column}`);
      return writeRow(transaction, row, `ON CONFLICT DO UPDATE SET ${assignments}`);
    },

    updateRows: (transaction, filter, changes) => {
      const sql = `UPDATE ${tableName} SET ${joinAssignments(changes, ', ')} ${getWhereClause(filter)}`;
      transaction.execute(sql, [...Object.values(changes), ...Object.values(filter)]);
    },

    deleteRows: (transaction, filter) => {
      const sql = `DELETE FROM ${tableName} ${getWhereClause(filter)}`;
      transaction.execute(sql, Object.values(filter));
    },
  };
};
