/** A copy of the `database` service of each test phone. sql.js frees its memory only in `deleteFile`. */
export const phoneDatabases = [];
