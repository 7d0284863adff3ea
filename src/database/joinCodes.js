import {queryRow, queryRows, upsertRow} from './rows';

/** Returns this phone's cards {nodeId, publicKey, callsign, expiresAt, isUsed}, oldest first. */
export const listJoinCards = transaction =>
  queryRows(transaction, 'SELECT * FROM joinCards ORDER BY id');

export const findJoinCard = (transaction, nodeId) =>
  queryRow(transaction, 'SELECT * FROM joinCards WHERE nodeId = ?', [nodeId]);

export const findCurrentJoinCard = transaction =>
  queryRow(transaction, 'SELECT * FROM joinCards WHERE NOT isUsed ORDER BY id DESC LIMIT 1');

export const saveJoinCard = (transaction, card) => upsertRow(transaction, 'joinCards', card);

/** A used card is no longer shown, but its key still opens a welcome. */
export const markJoinCardsUsed = transaction =>
  transaction.execute('UPDATE joinCards SET isUsed = 1');

export const deleteJoinCardsExpiredBefore = (transaction, time) =>
  transaction.execute('DELETE FROM joinCards WHERE expiresAt < ?', [time]);

export const deleteJoinCard = (transaction, nodeId) =>
  transaction.execute('DELETE FROM joinCards WHERE nodeId = ?', [nodeId]);

export const findWelcomeQrTexts = (transaction, {packId, nodeId}) => {
  const sql = 'SELECT qrTexts FROM welcomes WHERE packId = ? AND nodeId = ?';
  const row = queryRow(transaction, sql, [packId, nodeId]);
  return row && JSON.parse(row.qrTexts);
};

export const saveWelcome = (transaction, {packId, nodeId, qrTexts}) => {
  upsertRow(transaction, 'welcomes', {packId, nodeId, qrTexts: JSON.stringify(qrTexts)});
  transaction.reportChange('packChanged', packId);
};

export const deleteWelcome = (transaction, {packId, nodeId}) =>
  transaction.execute('DELETE FROM welcomes WHERE packId = ? AND nodeId = ?', [packId, nodeId]);
