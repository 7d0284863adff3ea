import {queryRows, upsertRow} from './rows';

/**
 * What the user chose from one GPX file, until it is sent to a pack.
 *
 * @typedef {{id: number, routes: EncodedRoute[], places: Place[]}} SavedImport
 */

/** @returns {SavedImport[]} */
export const listSavedImports = transaction =>
  queryRows(transaction, 'SELECT * FROM savedImports ORDER BY id').map(({id, itemsJson}) => ({
    id,
    ...JSON.parse(itemsJson),
  }));

/** Saving the same items again changes nothing. */
export const saveImport = (transaction, {routes, places}) =>
  upsertRow(transaction, 'savedImports', {itemsJson: JSON.stringify({routes, places})});

export const deleteSavedImport = (transaction, id) => {
  transaction.execute('DELETE FROM savedImports WHERE id = ?', [id]);
};
