import {queryRows} from './rows';

/**
 * Returns up to `limit` MessageRows of all threads, newest first, whose `searchText` contains every
 * one of `terms` or equals one of `exactTexts`. `terms` is not empty.
 */
export const listMatchingMessages = (transaction, {packId, terms, exactTexts, limit}) => {
  const termConditions = terms.map(() => 'instr(searchText, ?)').join(' AND ');
  return queryRows(
    transaction,
    `SELECT * FROM messages INDEXED BY messagesBySearchText
     WHERE packId = ? AND visibility = 'shown'
       AND (${termConditions} OR searchText IN (SELECT value FROM json_each(?)))
     ORDER BY sortKey DESC LIMIT ?`,
    [packId, ...terms, JSON.stringify(exactTexts), limit],
  );
};
