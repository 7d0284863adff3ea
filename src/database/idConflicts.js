import {queryRow, updateRow, upsertRow} from './rows';

/** Returns the newest MessageRow whose conflict is due and was reported less than `maxReportCount` times. */
export const findUnreportedConflict = (transaction, maxReportCount) =>
  queryRow(
    transaction,
    `SELECT * FROM idConflicts CROSS JOIN messages USING (localId)
     WHERE isReportDue AND reportCount < ? ORDER BY localId DESC LIMIT 1`,
    [maxReportCount],
  );

/** Notes that another message has the id of `message`, which its author must be told. */
export const saveIdConflict = (transaction, {localId}) => {
  upsertRow(transaction, 'idConflicts', {localId, isReportDue: true});
  transaction.reportChange('outboxChanged');
};

export const cancelConflictReport = (transaction, {localId}) =>
  updateRow(transaction, 'idConflicts', {localId}, {isReportDue: false});

export const recordConflictReport = (transaction, {localId, reportCount}) =>
  updateRow(
    transaction,
    'idConflicts',
    {localId},
    {isReportDue: false, reportCount: reportCount + 1},
  );
