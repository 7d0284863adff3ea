/** Frame version 2: erasure-coded fragments, answers and member status, and no state vectors. */
export const ADD_DELIVERY_STATE = [
  // Version 2 splits a payload differently, so a transfer that was under way starts again.
  'ALTER TABLE messages RENAME COLUMN missingMask TO missingCount',
  'UPDATE messages SET missingCount = fragmentCount, payload = NULL WHERE missingCount != 0',
  "UPDATE messages SET sentFragmentCount = 0 WHERE status = 'queued'",
  'ALTER TABLE messages DROP COLUMN isAckRepeated',
  'ALTER TABLE logs DROP COLUMN isReported',
  'ALTER TABLE logs DROP COLUMN changedAt',
  'ALTER TABLE senders DROP COLUMN hopCount',
  'ALTER TABLE positions ADD COLUMN altitudeM INTEGER',
  'CREATE INDEX awaitedAcksByMessage ON acks (packId, localId) WHERE ackedAt IS NULL',

  `CREATE TABLE answers (
    localId INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    code INTEGER NOT NULL,
    answeredAt INTEGER NOT NULL,
    isDelivered INTEGER NOT NULL,
    PRIMARY KEY (localId, nodeId)
  ) WITHOUT ROWID`,
  'CREATE INDEX undeliveredAnswers ON answers (localId) WHERE isDelivered = 0',

  `CREATE TABLE memberReports (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    bytes BLOB NOT NULL,
    reportedAt INTEGER NOT NULL,
    PRIMARY KEY (packId, nodeId)
  )`,
];
