export const EXTEND_MEMBERSHIP = [
  'ALTER TABLE messages ADD COLUMN admissionCounter INTEGER',
  'ALTER TABLE joinCards ADD COLUMN isUsed INTEGER NOT NULL DEFAULT 0',

  'ALTER TABLE members ADD COLUMN admissionCounter INTEGER NOT NULL DEFAULT 0',
  `UPDATE members SET admissionCounter = COALESCE((
    SELECT MIN(counter) FROM roleOperations
    WHERE packId = members.packId AND targetNodeId = members.nodeId AND type = 'admit'
  ), 0)`,
  'ALTER TABLE members ADD COLUMN successorNodeId INTEGER',
  `UPDATE members SET successorNodeId = (
    SELECT targetNodeId FROM roleOperations
    WHERE packId = members.packId AND signerNodeId = members.nodeId AND type = 'leave'
      AND targetNodeId != signerNodeId
  )`,

  // The rows of schema 2 are sealed version 1 frames, which no updated phone reads.
  'DROP TABLE departureFrames',
  `CREATE TABLE departureMessages (
    id INTEGER PRIMARY KEY,
    packId TEXT NOT NULL,
    packName TEXT NOT NULL,
    senderNodeId INTEGER NOT NULL,
    msgId INTEGER NOT NULL,
    kind INTEGER NOT NULL,
    isDirect INTEGER NOT NULL,
    payload BLOB NOT NULL,
    writtenAt INTEGER,
    leftAt INTEGER NOT NULL,
    sentFrameCount INTEGER NOT NULL DEFAULT 0,
    lastSentAt INTEGER,
    isPackHeard INTEGER NOT NULL DEFAULT 0
  )`,
];
