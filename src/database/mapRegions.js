import {defineTable, queryRows} from './table';

/** A country has a `countryCode` and an area has a `name`. */
export const mapRegionTable = defineTable('mapRegions');

export const listMapRegions = transaction =>
  queryRows(transaction, 'SELECT * FROM mapRegions ORDER BY rowid');
