import {insertRow, queryRows, upsertRow} from './rows';

/** @returns {Movement[]} */
export const listMovements = (transaction, packId) =>
  transaction.execute(
    `SELECT nodeId, latitude, longitude, stillSince, fixedAt, droveAt, drivenM
     FROM movements WHERE packId = ?`,
    [packId],
  );

export const saveMovement = (transaction, packId, movement) =>
  upsertRow(transaction, 'movements', {...movement, packId});

/** @returns {Concern[]} */
export const listConcerns = (transaction, packId) =>
  queryRows(
    transaction,
    'SELECT nodeId, type, since, raisedAt, isAnnounced FROM concerns WHERE packId = ? ORDER BY rowid',
    [packId],
  );

export const replaceConcerns = (transaction, packId, concerns) => {
  transaction.execute('DELETE FROM concerns WHERE packId = ?', [packId]);
  concerns.forEach(concern => insertRow(transaction, 'concerns', {...concern, packId}));
  transaction.reportChange('packChanged', packId);
};

/** Returns [{nodeId, endsAt}]. */
export const listSnoozes = (transaction, packId) =>
  transaction.execute('SELECT nodeId, endsAt FROM snoozes WHERE packId = ?', [packId]);

/** An `endsAt` of null ends the snooze. */
export const saveSnooze = (transaction, {packId, nodeId, endsAt}) => {
  transaction.execute('DELETE FROM snoozes WHERE packId = ? AND nodeId = ?', [packId, nodeId]);
  if (endsAt !== null) {
    insertRow(transaction, 'snoozes', {packId, nodeId, endsAt});
  }
  transaction.reportChange('packChanged', packId);
  transaction.reportChange('watchChanged');
};

export const deleteWatchState = (transaction, packId) => {
  for (const tableName of ['movements', 'concerns', 'snoozes']) {
    transaction.execute(`DELETE FROM ${tableName} WHERE packId = ?`, [packId]);
  }
  transaction.reportChange('packChanged', packId);
};

export const listPackIdsWithWatchState = transaction =>
  transaction
    .execute(
      'SELECT packId FROM movements UNION SELECT packId FROM concerns UNION SELECT packId FROM snoozes',
    )
    .map(row => row.packId);
