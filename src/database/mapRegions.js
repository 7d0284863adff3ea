import {insertRow, queryRows, updateRow} from './rows';

export const listMapRegions = transaction =>
  queryRows(transaction, 'SELECT * FROM mapRegions ORDER BY rowid');

/** A country has a `countryCode` and an area has a `name`. Returns the stored row. */
export const insertMapRegion = (transaction, region) =>
  insertRow(transaction, 'mapRegions', region);

export const updateMapRegion = (transaction, id, changes) =>
  updateRow(transaction, 'mapRegions', {id}, changes);

export const deleteMapRegion = (transaction, id) =>
  transaction.execute('DELETE FROM mapRegions WHERE id = ?', [id]);
