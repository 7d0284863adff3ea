import pick from 'lodash/pick';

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
 * @property {number} admissionCounter The `counter` of the operation that admitted the member.
 * @property {?number} successorNodeId Who took over as commander when the member left.
 */

const MEMBER_COLUMNS = [
  'packId',
  'nodeId',
  'joinIndex',
  'callsign',
  'publicKey',
  'role',
  'status',
  'joinedAt',
  'admissionCounter',
  'successorNodeId',
];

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

export const getHighestAdmissionCounter = (transaction, packId) =>
  queryRow(transaction, 'SELECT MAX(admissionCounter) AS counter FROM members WHERE packId = ?', [
    packId,
  ]).counter;

export const saveMember = (transaction, member) => {
  const {packId} = member;
  upsertRow(transaction, 'members', pick(member, MEMBER_COLUMNS));
  transaction.reportChange('packChanged', packId);
  transaction.reportChange('rosterChanged', packId);
};
