import {defineTable} from './table';

export const transmissionTable = defineTable('transmissions');

/** Deletes the entries before `windowStart`, and moves those dated in the future to `now`. */
export const trimTransmissions = (transaction, {windowStart, now}) => {
  transaction.execute('DELETE FROM transmissions WHERE sentAt <= ?', [windowStart]);
  transaction.execute('UPDATE transmissions SET sentAt = ? WHERE sentAt > ?', [now, now]);
};
