import {findAdjacentSortKeys, findNewestMessage} from '../../database/messages';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../timeUnits';

const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;
const MAX_PLAUSIBLE_AGE_MS = 365 * DAY_MS;
// Within this difference the author's timestamp is kept, so that all phones show the same order.
const CLOCK_TOLERANCE_MS = 30 * SECOND_MS;
const LATE_THRESHOLD_MS = 2 * MINUTE_MS;

const getNewestSortKey = (transaction, thread) =>
  findNewestMessage(transaction, thread)?.sortKey ?? -Infinity;

const isAheadOfClock = (time, now) => time > now + MAX_CLOCK_LEAD_MS;

export const isLateArrival = (sentAt, receivedAt) => receivedAt - sentAt > LATE_THRESHOLD_MS;

/** An own message is dated after the newest entry, so that a reply sorts after its question. */
export const getOwnSortFields = (transaction, thread) => {
  const {now} = transaction;
  const sortKey = Math.max(now, Math.ceil(getNewestSortKey(transaction, thread)) + SECOND_MS);
  return {sortKey, sentAt: isAheadOfClock(sortKey, now) ? now : sortKey};
};

const isPlausibleTime = (time, now) =>
  !isAheadOfClock(time, now) && now - time < MAX_PLAUSIBLE_AGE_MS;

/** Returns the `ageMs` for a frame of `message`, or null if it is unknown or the clock has jumped. */
export const getMessageAgeMs = ({writtenAt}, now) =>
  writtenAt !== null && isPlausibleTime(writtenAt, now) ? Math.max(0, now - writtenAt) : null;

/** Returns when the message of a received frame was written, on this phone's clock, or null. */
export const getWrittenAt = ({ageMs, bufferedMs}, now) =>
  ageMs === null || bufferedMs === Infinity ? null : now - ageMs - bufferedMs;

/**
 * Converts an envelope's `sentAt` to this phone's clock. Without `writtenAt` it must trust the
 * author's clock, and replaces an implausible time with `now`.
 */
export const resolveSentAt = ({sentAt, writtenAt, isRepair, now}) => {
  if (writtenAt !== null) {
    const isAgreed = Math.abs(sentAt - writtenAt) <= CLOCK_TOLERANCE_MS;
    return {sentAt: isAgreed ? sentAt : writtenAt, isTimeUnknown: false};
  }
  return isPlausibleTime(sentAt, now)
    ? {sentAt, isTimeUnknown: false}
    : {sentAt: now, isTimeUnknown: isRepair};
};

/** Moves `sortKey` between those of the sender's adjacent messages, either of which may be null. */
const keepSenderOrder = (sortKey, {previousSortKey, nextSortKey}) => {
  const hasPrevious = previousSortKey !== null;
  const hasNext = nextSortKey !== null;
  const stepMs = hasPrevious && hasNext ? Math.min(1, (nextSortKey - previousSortKey) / 2) : 1;
  if (hasPrevious && sortKey <= previousSortKey) {
    return previousSortKey + stepMs;
  }
  return hasNext && sortKey >= nextSortKey ? nextSortKey - stepMs : sortKey;
};

/**
 * A message sorts by its resolved `sentAt`. It goes to the end instead if that rests on a suspect
 * clock, which could hide a new message in the history.
 */
export const getIncomingSortFields = (transaction, message, {sentAt: claimedAt, isRepair}) => {
  const {now} = transaction;
  const {writtenAt} = message;
  const {sentAt, isTimeUnknown} = resolveSentAt({sentAt: claimedAt, writtenAt, isRepair, now});
  const newestSortKey = getNewestSortKey(transaction, message);

  const isSenderClockSuspect =
    writtenAt === null && (sentAt !== claimedAt || (!isRepair && isLateArrival(sentAt, now)));
  const sortsLast = isSenderClockSuspect || isAheadOfClock(newestSortKey, now);
  const sortKey = sortsLast ? Math.max(sentAt, newestSortKey + 1) : sentAt;
  const adjacentSortKeys = findAdjacentSortKeys(transaction, message);
  return {sentAt, isTimeUnknown, sortKey: keepSenderOrder(sortKey, adjacentSortKeys)};
};

/** A gap sorts just before the sender's next message, or at `noticedAt` if there is none. */
export const getGapSortKey = (transaction, lastMissingMessage, noticedAt) =>
  keepSenderOrder(noticedAt, findAdjacentSortKeys(transaction, lastMissingMessage));
