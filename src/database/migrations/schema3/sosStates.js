import {decodeContent} from '../../../protocol/messageContent';

/** Schema 2 has the position and the elapsed time only in the message's body. */
const copyBodyFields = transaction => {
  const rows = transaction.execute(
    'SELECT localId, kind, body, fixedAt FROM sosEvents JOIN messages USING (localId)',
  );
  for (const row of rows) {
    const {elapsedSeconds, position} = decodeContent(row);
    const {latitude, longitude, altitudeM, accuracyM} = position ?? {};
    const fix = position && {latitude, longitude, altitudeM, accuracyM, fixedAt: row.fixedAt};
    const fixJson = JSON.stringify(fix);
    transaction.execute(
      'UPDATE sosEvents SET elapsedSeconds = ?, fix = ?, firstFix = ? WHERE localId = ?',
      [elapsedSeconds, fixJson, fixJson, row.localId],
    );
  }
};

const NEW_COLUMNS = [
  "state TEXT NOT NULL DEFAULT 'active'",
  'sosId INTEGER NOT NULL DEFAULT 0',
  'elapsedSeconds INTEGER NOT NULL DEFAULT 0',
  "fix TEXT NOT NULL DEFAULT 'null'",
  "firstFix TEXT NOT NULL DEFAULT 'null'",
  "unsentFix TEXT NOT NULL DEFAULT 'null'",
  'cause TEXT',
  'peopleCount INTEGER',
  'batteryPct INTEGER',
  'earlyFrameCount INTEGER NOT NULL DEFAULT 0',
  'leadMs INTEGER NOT NULL DEFAULT 0',
  'nextLeadMs INTEGER NOT NULL DEFAULT 0',
  'closedAtSeconds INTEGER',
  'endedAt INTEGER',
  'endedByNodeId INTEGER',
];

// Kind 7 is the end of an SOS, and kind 8 a confirmation.
const REPLIES = `messages AS sos JOIN messages AS reply
  ON (reply.packId, reply.replyNodeId, reply.replyMsgId) = (sos.packId, sos.senderNodeId, sos.msgId)`;

export const ADD_SOS_STATES = [
  ...NEW_COLUMNS.map(column => `ALTER TABLE sosEvents ADD COLUMN ${column}`),
  copyBodyFields,
  `UPDATE sosEvents SET state = 'confirmed' WHERE EXISTS (
     SELECT 1 FROM ${REPLIES}
     JOIN members ON (members.packId, members.nodeId) = (reply.packId, reply.senderNodeId)
     WHERE sos.localId = sosEvents.localId AND reply.kind = 8 AND members.status = 'active'
   )`,
  `UPDATE sosEvents SET
     state = 'cancelled',
     endedByNodeId = (SELECT senderNodeId FROM messages WHERE localId = sosEvents.localId),
     endedAt = COALESCE(
       (SELECT MIN(reply.sentAt) FROM ${REPLIES}
        WHERE sos.localId = sosEvents.localId AND reply.kind = 7),
       lastAttemptAt,
       startedAt
     )
   WHERE isEnded`,
  'ALTER TABLE sosEvents DROP COLUMN isEnded',
  'ALTER TABLE sosEvents DROP COLUMN fixedAt',
  `CREATE TABLE sosStarts (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    nodeId INTEGER NOT NULL,
    sequence INTEGER NOT NULL,
    PRIMARY KEY (packId, nodeId)
  )`,
];
