export const ADD_REPAIRS = [
  `CREATE TABLE repairReports (
    hasLostMessages INTEGER NOT NULL,
    hasLostMaps INTEGER NOT NULL,
    lostPackCount INTEGER NOT NULL
  )`,
  'CREATE TABLE retainedSecrets (name TEXT NOT NULL)',
];
