import {queryRow, queryRows, upsertRow} from './rows';

/**
 * @typedef {object} MemberReportRow
 * @property {string} packId
 * @property {number} nodeId
 * @property {Uint8Array} bytes The member's newest MemberStatus, encoded.
 * @property {number} reportedAt When it was true, by this phone's clock.
 */

export const listMemberReports = (transaction, packId) =>
  queryRows(transaction, 'SELECT * FROM memberReports WHERE packId = ?', [packId]);

export const findMemberReport = (transaction, {packId, nodeId}) =>
  queryRow(transaction, 'SELECT * FROM memberReports WHERE packId = ? AND nodeId = ?', [
    packId,
    nodeId,
  ]);

export const saveMemberReport = (transaction, report) => {
  upsertRow(transaction, 'memberReports', report);
  transaction.reportChange('packChanged', report.packId);
};
