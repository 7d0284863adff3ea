import {insertRow, queryRow} from '../rows';

/**
 * What the repairs of a damaged database could not save, until the user has read it.
 *
 * @typedef {object} RepairReport
 * @property {boolean} hasLostMessages
 * @property {boolean} hasLostMaps
 * @property {number} lostPackCount
 */

/** @returns {?RepairReport} */
export const findRepairReport = transaction =>
  queryRow(
    transaction,
    `SELECT MAX(hasLostMessages) AS hasLostMessages, MAX(hasLostMaps) AS hasLostMaps,
       SUM(lostPackCount) AS lostPackCount
     FROM repairReports HAVING COUNT(*) > 0`,
  );

export const insertRepairReport = (transaction, report) => {
  insertRow(transaction, 'repairReports', report);
  transaction.reportChange('repairReportChanged');
};

export const deleteRepairReports = transaction => {
  transaction.execute('DELETE FROM repairReports');
};
