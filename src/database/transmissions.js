import {insertRow, queryRows} from './rows';

/** Returns [{sentAt, airtimeMs}], oldest first. */
export const listTransmissions = transaction =>
  queryRows(transaction, 'SELECT * FROM transmissions ORDER BY sentAt');

export const insertTransmission = (transaction, transmission) => {
  insertRow(transaction, 'transmissions', transmission);
  transaction.reportChange('outboxChanged');
};

/** Deletes the entries up to `windowStart`, and moves those dated in the future to now. */
export const trimTransmissions = (transaction, windowStart) => {
  const {now} = transaction;
  transaction.execute('DELETE FROM transmissions WHERE sentAt <= ?', [windowStart]);
  transaction.execute('UPDATE transmissions SET sentAt = ? WHERE sentAt > ?', [now, now]);
};
