import {insertRow, queryRows} from './rows';

export const listRallyPointMessages = (transaction, packId) =>
  queryRows(
    transaction,
    'SELECT * FROM rallyPoints CROSS JOIN messages USING (localId) WHERE packId = ?',
    [packId],
  );

export const insertRallyPoint = (transaction, {packId, localId}) => {
  insertRow(transaction, 'rallyPoints', {localId});
  transaction.reportChange('packChanged', packId);
};

/** Removes the marker from this phone's map. Its message stays. */
export const deleteRallyPoint = (transaction, {packId, localId}) => {
  transaction.execute('DELETE FROM rallyPoints WHERE localId = ?', [localId]);
  transaction.reportChange('packChanged', packId);
};
