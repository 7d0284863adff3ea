import {insertRow, queryRows, updateRow} from './rows';

/** Returns [{id, frame, sentCount, lastSentAt}]: sealed frames of packs that this phone has left. */
export const listDepartureFrames = transaction =>
  queryRows(transaction, 'SELECT * FROM departureFrames ORDER BY id');

export const insertDepartureFrame = (transaction, frame) =>
  insertRow(transaction, 'departureFrames', {frame});

export const recordDepartureFrameSent = (transaction, {id, sentCount}) => {
  const changes = {sentCount: sentCount + 1, lastSentAt: transaction.now};
  updateRow(transaction, 'departureFrames', {id}, changes);
};

export const deleteDepartureFrame = (transaction, {id}) =>
  transaction.execute('DELETE FROM departureFrames WHERE id = ?', [id]);
