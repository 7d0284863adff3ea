import {queryRows, upsertRow} from './rows';

/** Returns the {nodeId, version, heardAt} of each sender who was last heard in another frame version. */
export const listOtherVersions = (transaction, packId) =>
  queryRows(
    transaction,
    `SELECT nodeId, version, heardAt FROM otherVersions JOIN senders USING (packId, nodeId)
     WHERE packId = ? AND heardAt >= COALESCE(lastHeardAt, 0)`,
    [packId],
  );

export const saveOtherVersion = (transaction, {packId, nodeId}, version) => {
  upsertRow(transaction, 'otherVersions', {packId, nodeId, version, heardAt: transaction.now});
  transaction.reportChange('packChanged', packId);
};
