import {queryRow, queryRows, updateRow, upsertRow} from './rows';

/** Returns each RoleOperation with its `packId`, `signerNodeId`, `sequence` and `isApplied`. */
export const listRoleOperations = (transaction, packId) =>
  queryRows(transaction, 'SELECT * FROM roleOperations WHERE packId = ?', [packId]);

export const findRoleOperation = (transaction, {packId, signerNodeId, sequence}) =>
  queryRow(
    transaction,
    'SELECT * FROM roleOperations WHERE packId = ? AND signerNodeId = ? AND sequence = ?',
    [packId, signerNodeId, sequence],
  );

export const hasSignedLeave = (transaction, {packId, nodeId}) =>
  queryRow(
    transaction,
    "SELECT 1 FROM roleOperations WHERE packId = ? AND signerNodeId = ? AND type = 'leave'",
    [packId, nodeId],
  ) !== null;

export const saveRoleOperation = (transaction, operation) =>
  upsertRow(transaction, 'roleOperations', operation);

export const setRoleOperationApplied = (transaction, {packId, signerNodeId, sequence}, isApplied) =>
  updateRow(transaction, 'roleOperations', {packId, signerNodeId, sequence}, {isApplied});

/** Replaces a copy at `newSequence`, which a welcome may have brought. */
export const moveRoleOperation = (transaction, {packId, signerNodeId, sequence}, newSequence) =>
  transaction.execute(
    `UPDATE OR REPLACE roleOperations SET sequence = ?
     WHERE packId = ? AND signerNodeId = ? AND sequence = ?`,
    [newSequence, packId, signerNodeId, sequence],
  );
