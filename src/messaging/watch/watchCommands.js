import clamp from 'lodash/clamp';

import {findPack, saveSharingChoice, updateWatchSettings} from '../../database/packs';
import {findNewestTrip, findRunningTrip} from '../../database/trips';
import {assertInRange} from '../../protocol/binary';
import {SILENCE_THRESHOLD_MS} from '../../protocol/limits';
import {MAX_TRIP_REVISION} from '../../protocol/tripBodies';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../timeUnits';
import {SHARING_CHOICES} from '../../watch/sharingChoices';
import {updateTripSharing} from '../content/trips';
import {assertCommander} from '../membership/roleCommands';
import {queueContent} from '../outbox/outboxCommands';

const WATCH_DURATION_WITHOUT_TRIP_MS = 12 * HOUR_MS;

const queueTripChange = (transaction, membership, content) => {
  const {packId} = membership;
  if (!findPack(transaction, packId).isLegacy) {
    assertCommander(transaction, membership);
  }
  const newestRevision = findNewestTrip(transaction, packId)?.revision ?? 0;
  // The lower bound makes it outrank the earlier changes that this phone has not received yet.
  const revision = clamp(
    newestRevision + 1,
    Math.floor(transaction.now / MINUTE_MS),
    MAX_TRIP_REVISION,
  );
  queueContent(transaction, membership, {content: {...content, revision}});
};

/** During a trip, this extends it to `durationMs` from now. */
export const startTrip = (transaction, membership, {durationMs}) =>
  queueTripChange(transaction, membership, {type: 'trip', durationMs});

export const endTrip = (transaction, membership) =>
  queueTripChange(transaction, membership, {type: 'tripEnd'});

/** Choosing 'trips' again resumes the sharing that the user has stopped during a trip. */
export const setSharingChoice = (transaction, {packId, sharingChoice}) => {
  if (!SHARING_CHOICES.includes(sharingChoice)) {
    throw new RangeError(`sharingChoice must be one of ${SHARING_CHOICES}, got ${sharingChoice}`);
  }
  saveSharingChoice(transaction, packId, sharingChoice);
  updateTripSharing(transaction, packId);
};

/** The choice lasts until the running trip ends. */
export const setWatchOn = (transaction, {packId, isOn}) => {
  const {now} = transaction;
  const trip = findRunningTrip(transaction, packId);
  const endsAt = trip?.endsAt ?? now + WATCH_DURATION_WITHOUT_TRIP_MS;
  updateWatchSettings(transaction, packId, {
    watchSince: trip ? findPack(transaction, packId).watchSince : now,
    watchUntil: isOn ? endsAt : null,
    isWatchDeclined: !isOn,
  });
};

export const setSilenceLimit = (transaction, {packId, silenceLimitMs}) => {
  assertInRange('silenceLimitMs', silenceLimitMs, SILENCE_THRESHOLD_MS, DAY_MS);
  updateWatchSettings(transaction, packId, {silenceLimitMs});
};
