import {queryRow, queryRows, upsertRow} from './rows';

/** Returns this phone's cards {nodeId, publicKey, callsign, expiresAt}, oldest first. */
export const listJoinCards = transaction =>
  queryRows(transaction, 'SELECT * FROM joinCards ORDER BY id');

export const findJoinCard = (transaction, nodeId) =>
  queryRow(transaction, 'SELECT * FROM joinCards WHERE nodeId = ?', [nodeId]);

export const findNewestJoinCard = transaction => listJoinCards(transaction).at(-1) ?? null;

export const saveJoinCard = (transaction, card) => upsertRow(transaction, 'joinCards', card);

export const deleteJoinCards = transaction => transaction.execute('DELETE FROM joinCards');

export const findWelcomeQrTexts = (transaction, {packId, nodeId}) => {
  const sql = 'SELECT qrTexts FROM welcomes WHERE packId = ? AND nodeId = ?';
  const row = queryRow(transaction, sql, [packId, nodeId]);
  return row && JSON.parse(row.qrTexts);
};

export const saveWelcome = (transaction, {packId, nodeId, qrTexts}) => {
  upsertRow(transaction, 'welcomes', {packId, nodeId, qrTexts: JSON.stringify(qrTexts)});
  transaction.reportChange('packChanged', packId);
};
