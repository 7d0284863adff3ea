/** Schema 2: roles and in-person joining. The packs of schema 1 become legacy packs. */
export const ADD_ROLES = [
  'ALTER TABLE packs ADD COLUMN isLegacy INTEGER NOT NULL DEFAULT 0',
  'UPDATE packs SET isLegacy = 1',
  "ALTER TABLE members ADD COLUMN role TEXT NOT NULL DEFAULT 'none'",

  `CREATE TABLE roleOperations (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    signerNodeId INTEGER NOT NULL,
    sequence INTEGER NOT NULL,
    counter INTEGER NOT NULL,
    type TEXT NOT NULL,
    targetNodeId INTEGER NOT NULL,
    publicKey BLOB,
    callsign TEXT,
    isApplied INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (packId, signerNodeId, sequence)
  )`,

  `CREATE TABLE joinCards (
    id INTEGER PRIMARY KEY,
    nodeId INTEGER NOT NULL UNIQUE,
    publicKey BLOB NOT NULL,
    callsign TEXT NOT NULL,
    expiresAt INTEGER NOT NULL
  )`,

  `CREATE TABLE welcomes (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    qrTexts TEXT NOT NULL,
    PRIMARY KEY (packId, nodeId)
  )`,

  `CREATE TABLE departureFrames (
    id INTEGER PRIMARY KEY,
    frame BLOB NOT NULL,
    sentCount INTEGER NOT NULL DEFAULT 0,
    lastSentAt INTEGER
  )`,
];
