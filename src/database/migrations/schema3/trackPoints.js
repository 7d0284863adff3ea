export const ADD_TRACK_POINTS = [
  `CREATE TABLE trackPoints (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    fixedAt INTEGER NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    altitudeM INTEGER,
    isDirect INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (packId, nodeId, fixedAt)
  ) WITHOUT ROWID`,
  `INSERT INTO trackPoints (packId, nodeId, fixedAt, latitude, longitude)
    SELECT packId, nodeId, fixedAt, latitude, longitude FROM positions WHERE fixedAt IS NOT NULL`,
];
