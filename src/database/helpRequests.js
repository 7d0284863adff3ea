/**
 * Another member's newest "Need help", as a sticker or as the answer to a roll call.
 *
 * @typedef {object} HelpRequest
 * @property {number} nodeId
 * @property {number} requestedAt
 */

/** @returns {HelpRequest[]} */
export const listHelpRequests = (transaction, packId) =>
  transaction.execute('SELECT nodeId, requestedAt FROM helpRequests WHERE packId = ?', [packId]);

/** `localId` is that of the sticker or the roll call. A newer request of `nodeId` is kept. */
export const saveHelpRequest = (transaction, {packId, localId}, {nodeId, requestedAt}) => {
  transaction.execute(
    `INSERT INTO helpRequests (packId, nodeId, localId, requestedAt) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET localId = excluded.localId, requestedAt = excluded.requestedAt
     WHERE excluded.requestedAt >= requestedAt`,
    [packId, nodeId, localId, requestedAt],
  );
  transaction.reportChange('packChanged', packId);
};

export const deleteHelpRequest = (transaction, {packId, nodeId}) => {
  transaction.execute('DELETE FROM helpRequests WHERE packId = ? AND nodeId = ?', [packId, nodeId]);
  transaction.reportChange('packChanged', packId);
};

/** Deletes the request of `nodeId` if it is the answer to `rollCall`, a MessageRow, or is older. */
export const deleteHelpRequestUpTo = (transaction, rollCall, nodeId) => {
  transaction.execute(
    'DELETE FROM helpRequests WHERE packId = ? AND nodeId = ? AND (localId = ? OR requestedAt < ?)',
    [rollCall.packId, nodeId, rollCall.localId, rollCall.sentAt],
  );
  transaction.reportChange('packChanged', rollCall.packId);
};
