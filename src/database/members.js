import {defineTable, queryRows} from './table';

export const memberTable = defineTable('members');

/** A sender is any nodeId seen on the air, whether or not its admission has arrived. */
export const senderTable = defineTable('senders');

export const listMembers = (transaction, packId) =>
  queryRows(
    transaction,
    `SELECT members.*, lastHeardAt, welcomes.nodeId IS NOT NULL AS isWelcomeStored
     FROM members
     LEFT JOIN senders USING (packId, nodeId)
     LEFT JOIN welcomes USING (packId, nodeId)
     WHERE packId = ? ORDER BY joinIndex`,
    [packId],
  );

export const countActiveMembers = (transaction, packId) =>
  transaction.execute(
    "SELECT COUNT(*) AS rowCount FROM members WHERE packId = ? AND status = 'active'",
    [packId],
  )[0].rowCount;

export const countUnknownSenders = (transaction, packId) =>
  transaction.execute(
    `SELECT COUNT(*) AS rowCount FROM senders LEFT JOIN members USING (packId, nodeId)
     WHERE packId = ? AND members.nodeId IS NULL`,
    [packId],
  )[0].rowCount;
