import {queryRow, queryRows, upsertRow} from './rows';

/**
 * @typedef {object} MemberRow
 * @property {string} packId
 * @property {number} nodeId
 * @property {number} joinIndex The index in the order of admission.
 * @property {string} callsign
 * @property {Uint8Array} publicKey
 * @property {'member' | 'commander' | 'none'} role 'none' in a legacy pack.
 * @property {'active' | 'left' | 'refused'} status
 * @property {number} joinedAt When this phone learned of the member.
 */

export const findMember = (transaction, {packId, nodeId}) =>
  queryRow(transaction, 'SELECT * FROM members WHERE packId = ? AND nodeId = ?', [packId, nodeId]);

/** Returns each MemberRow with `lastHeardAt` and `isWelcomeStored`, former members included. */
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

export const listActiveNodeIds = (transaction, packId) =>
  transaction
    .execute(
      "SELECT nodeId FROM members WHERE packId = ? AND status = 'active' ORDER BY joinIndex",
      [packId],
    )
    .map(row => row.nodeId);

export const countActiveMembers = (transaction, packId) =>
  transaction.execute(
    "SELECT COUNT(*) AS rowCount FROM members WHERE packId = ? AND status = 'active'",
    [packId],
  )[0].rowCount;

export const saveMember = (transaction, member) => {
  const {packId, nodeId, joinIndex, callsign, publicKey, role, status, joinedAt} = member;
  const row = {packId, nodeId, joinIndex, callsign, publicKey, role, status, joinedAt};
  upsertRow(transaction, 'members', row);
  transaction.reportChange('packChanged', packId);
  transaction.reportChange('rosterChanged', packId);
};
