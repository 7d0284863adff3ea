import {findPack, setLiveSharingEnd, updateWatchSettings} from '../../database/packs';
import {findNewestTrip, findRunningTrip, saveTrip} from '../../database/trips';
import {isRemovedFromPack} from '../log/audience';

/** Starts or ends the sharing that belongs to a trip. Sharing that the user started is not ended. */
export const updateTripSharing = (transaction, packId) => {
  const {sharingChoice, isSharingForTrip} = findPack(transaction, packId);
  const trip = findRunningTrip(transaction, packId);
  if (trip && sharingChoice === 'trips' && !isRemovedFromPack(transaction, packId)) {
    setLiveSharingEnd(transaction, packId, trip.endsAt, {isSharingForTrip: true});
  } else if (isSharingForTrip) {
    setLiveSharingEnd(transaction, packId, null);
  }
};

/**
 * Only a message that becomes the newest has an effect. A start during a trip extends that trip,
 * so sharing that was stopped and a watch that was declined stay off.
 */
export const applyTrip = (transaction, message, content) => {
  const {packId, localId} = message;
  const previousTrip = findNewestTrip(transaction, packId);
  const wasRunning = findRunningTrip(transaction, packId) !== null;
  saveTrip(transaction, message, content);
  const trip = findRunningTrip(transaction, packId);
  const isNewest = findNewestTrip(transaction, packId).localId === localId;
  if (!isNewest || previousTrip?.localId === localId || !(trip || wasRunning)) {
    return;
  }
  const pack = findPack(transaction, packId);
  const isExtension = trip !== null && wasRunning;
  if (!isExtension || pack.isSharingForTrip) {
    updateTripSharing(transaction, packId);
  }
  updateWatchSettings(transaction, packId, {
    watchSince: isExtension ? pack.watchSince : (trip?.startedAt ?? null),
    watchUntil: trip && pack.watchUntil > transaction.now ? trip.endsAt : null,
    isWatchDeclined: isExtension && pack.isWatchDeclined,
  });
};
