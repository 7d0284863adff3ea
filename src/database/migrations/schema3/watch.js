/** Trips, the sharing choice and the watch. A pack without a choice shares nothing by itself. */
export const ADD_WATCH = [
  'ALTER TABLE packs ADD COLUMN sharingChoice TEXT',
  'ALTER TABLE packs ADD COLUMN isSharingForTrip INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE packs ADD COLUMN watchSince INTEGER',
  'ALTER TABLE packs ADD COLUMN watchUntil INTEGER',
  'ALTER TABLE packs ADD COLUMN isWatchDeclined INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE packs ADD COLUMN silenceLimitMs INTEGER',

  `CREATE TABLE trips (
    localId INTEGER PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    revision INTEGER NOT NULL,
    durationMs INTEGER NOT NULL
  )`,

  `CREATE TABLE movements (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    stillSince INTEGER NOT NULL,
    fixedAt INTEGER NOT NULL,
    droveAt INTEGER,
    drivenM REAL NOT NULL,
    PRIMARY KEY (packId, nodeId)
  )`,

  `CREATE TABLE concerns (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    type TEXT NOT NULL,
    since INTEGER NOT NULL,
    raisedAt INTEGER NOT NULL,
    isAnnounced INTEGER NOT NULL,
    PRIMARY KEY (packId, nodeId, type)
  )`,

  `CREATE TABLE helpRequests (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    localId INTEGER NOT NULL,
    requestedAt INTEGER NOT NULL,
    PRIMARY KEY (packId, nodeId)
  )`,

  `CREATE TABLE snoozes (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    endsAt INTEGER NOT NULL,
    PRIMARY KEY (packId, nodeId)
  )`,
];
