/** Names the three states that schema 2 stored as a null `threadId`. Thread -1 is the pack chat. */
export const ADD_MESSAGE_VISIBILITY = [
  "ALTER TABLE messages ADD COLUMN visibility TEXT NOT NULL DEFAULT 'shown'",
  `UPDATE messages SET visibility = CASE
     WHEN status = 'pending' THEN 'unopened'
     WHEN isDirect THEN 'forOtherMember'
     ELSE 'hidden'
   END WHERE threadId IS NULL`,
  "UPDATE messages SET threadId = -1 WHERE visibility = 'hidden'",
  'DROP INDEX messagesByTimeline',
  `CREATE INDEX messagesByTimeline ON messages (packId, threadId, sortKey)
    WHERE visibility = 'shown'`,
];
