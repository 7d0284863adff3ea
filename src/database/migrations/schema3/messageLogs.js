/**
 * Clock-independent ages and repair windows, reissued messages, gap markers (kind 256) and
 * messages of kinds that schema 2 did not know (above 10).
 */
export const EXTEND_MESSAGE_LOGS = [
  'ALTER TABLE messages ADD COLUMN writtenAt INTEGER',
  // An SOS (kind 7) holds its last attempt, which was written at `storedAt`.
  `UPDATE messages SET writtenAt = CASE kind WHEN 7 THEN storedAt ELSE sentAt END
   WHERE NOT isTimeUnknown`,

  'ALTER TABLE packs ADD COLUMN activityMs INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE messages ADD COLUMN activityMs INTEGER NOT NULL DEFAULT 0',
  `UPDATE messages
   SET activityMs = MIN(0, storedAt - (SELECT lastActivityAt FROM packs WHERE id = packId))`,
  'DROP INDEX messagesByAge',

  'ALTER TABLE messages ADD COLUMN isApplied INTEGER NOT NULL DEFAULT 1',
  'UPDATE messages SET isApplied = 0 WHERE kind > 10 AND body IS NOT NULL',
  'CREATE INDEX unappliedMessages ON messages (localId) WHERE isApplied = 0',

  'CREATE INDEX gapMarkers ON messages (packId, senderNodeId) WHERE kind = 256',

  'ALTER TABLE messages ADD COLUMN originalMsgId INTEGER',
  `CREATE INDEX reissuedMessages ON messages (packId, senderNodeId, originalMsgId)
   WHERE originalMsgId IS NOT NULL`,
  `CREATE TABLE idConflicts (
    localId INTEGER PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
    isReportDue INTEGER NOT NULL,
    reportCount INTEGER NOT NULL DEFAULT 0
  )`,

  `CREATE TABLE otherVersions (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    version INTEGER NOT NULL,
    heardAt INTEGER NOT NULL,
    PRIMARY KEY (packId, nodeId)
  )`,
];
