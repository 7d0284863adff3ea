/** Schema 1: packs without roles. */
export const CREATE_MESSAGING_SCHEMA = [
  `CREATE TABLE packs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    ownNodeId INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    lastActivityAt INTEGER NOT NULL,
    liveSharingUntil INTEGER
  )`,

  `CREATE TABLE members (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    joinIndex INTEGER NOT NULL,
    callsign TEXT NOT NULL,
    publicKey BLOB NOT NULL,
    status TEXT NOT NULL,
    joinedAt INTEGER NOT NULL,
    PRIMARY KEY (packId, nodeId)
  )`,

  `CREATE TABLE senders (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    transientSequence INTEGER NOT NULL DEFAULT 0,
    lastHeardAt INTEGER,
    hopCount INTEGER,
    PRIMARY KEY (packId, nodeId)
  )`,

  `CREATE TABLE logs (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    stream INTEGER NOT NULL,
    heldRanges TEXT NOT NULL,
    historyStart INTEGER NOT NULL,
    requestFrom INTEGER NOT NULL,
    highestKnown INTEGER NOT NULL,
    gapCheckpoint TEXT NOT NULL,
    changedAt INTEGER NOT NULL,
    isReported INTEGER NOT NULL,
    PRIMARY KEY (packId, nodeId, stream)
  )`,

  // `payload` is the message as it travels and `body` is its decrypted content.
  // A message with a null `threadId` is stored for repair and appears in no timeline.
  `CREATE TABLE messages (
    localId INTEGER PRIMARY KEY AUTOINCREMENT,
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    senderNodeId INTEGER NOT NULL,
    msgId INTEGER,
    kind INTEGER NOT NULL,
    isDirect INTEGER NOT NULL DEFAULT 0,
    threadId INTEGER,
    status TEXT NOT NULL,
    failureCode TEXT,
    payload BLOB,
    fragmentCount INTEGER,
    missingMask INTEGER NOT NULL DEFAULT 0,
    sentFragmentCount INTEGER NOT NULL DEFAULT 0,
    body BLOB,
    replyNodeId INTEGER,
    replyMsgId INTEGER,
    sentAt INTEGER NOT NULL,
    storedAt INTEGER NOT NULL,
    sortKey REAL NOT NULL,
    isTimeUnknown INTEGER NOT NULL DEFAULT 0,
    isUnread INTEGER NOT NULL DEFAULT 0,
    isAckRepeated INTEGER NOT NULL DEFAULT 0,
    UNIQUE (packId, senderNodeId, msgId)
  )`,
  'CREATE INDEX messagesByTimeline ON messages (packId, threadId, sortKey)',
  'CREATE INDEX messagesByAge ON messages (packId, senderNodeId, storedAt)',
  'CREATE INDEX unreadMessages ON messages (packId, threadId) WHERE isUnread = 1',
  "CREATE INDEX queuedMessages ON messages (localId) WHERE status = 'queued'",
  "CREATE INDEX pendingMessages ON messages (packId, senderNodeId, msgId) WHERE status = 'pending'",
  `CREATE INDEX messagesByReply ON messages (packId, replyNodeId, replyMsgId)
    WHERE replyMsgId IS NOT NULL`,

  // One row per recipient of an own message. `ackedAt` is null until the ack arrives.
  `CREATE TABLE acks (
    localId INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    packId TEXT NOT NULL,
    msgId INTEGER NOT NULL,
    ackedAt INTEGER,
    PRIMARY KEY (localId, nodeId)
  ) WITHOUT ROWID`,
  'CREATE INDEX awaitedAcks ON acks (packId, nodeId, msgId) WHERE ackedAt IS NULL',

  `CREATE TABLE positions (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    accuracyM INTEGER NOT NULL,
    fixedAt INTEGER,
    PRIMARY KEY (packId, nodeId)
  )`,

  'CREATE TABLE rallyPoints (localId INTEGER PRIMARY KEY REFERENCES messages ON DELETE CASCADE)',

  `CREATE TABLE sosEvents (
    localId INTEGER PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    lastAttemptAt INTEGER,
    fixedAt INTEGER,
    isEnded INTEGER NOT NULL DEFAULT 0,
    isSilenced INTEGER NOT NULL DEFAULT 0
  )`,

  `CREATE TABLE drafts (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    threadId INTEGER NOT NULL,
    text BLOB NOT NULL,
    PRIMARY KEY (packId, threadId)
  )`,

  'CREATE TABLE transmissions (sentAt INTEGER NOT NULL, airtimeMs REAL NOT NULL)',

  `CREATE TABLE mapRegions (
    id TEXT PRIMARY KEY,
    countryCode TEXT,
    name TEXT,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    maxZoom INTEGER NOT NULL,
    state TEXT NOT NULL,
    failureCode TEXT,
    progressPct INTEGER NOT NULL DEFAULT 0,
    sizeBytes INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  )`,
];
