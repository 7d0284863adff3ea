import {queryRow, upsertRow} from './rows';

/**
 * @typedef {object} Trip
 * @property {number} localId The message that started or last extended it.
 * @property {number} revision
 * @property {number} starterNodeId
 * @property {number} startedAt The time of that message, by this phone's clock.
 * @property {number} endsAt Equals `startedAt` if the message ended a trip, or its age is unknown.
 */

/** Returns the Trip of the pack's newest start or end, whatever their order of arrival. */
export const findNewestTrip = (transaction, packId) =>
  queryRow(
    transaction,
    `SELECT localId, revision, senderNodeId AS starterNodeId, sentAt AS startedAt,
       sentAt + IIF(isTimeUnknown, 0, durationMs) AS endsAt
     FROM trips CROSS JOIN messages USING (localId) WHERE trips.packId = ?
     ORDER BY revision DESC, durationMs DESC, senderNodeId LIMIT 1`,
    [packId],
  );

export const findRunningTrip = (transaction, packId) => {
  const trip = findNewestTrip(transaction, packId);
  return trip && trip.endsAt > Math.max(trip.startedAt, transaction.now) ? trip : null;
};

export const saveTrip = (transaction, {localId, packId}, {revision, durationMs}) => {
  upsertRow(transaction, 'trips', {localId, packId, revision, durationMs});
  transaction.reportChange('packChanged', packId);
};
