import {findAdjacentSortKeys, findNewestMessage} from '../../database/messages';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../timeUnits';

const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;
const MAX_PLAUSIBLE_AGE_MS = 365 * DAY_MS;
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

/** Replaces an implausible `sentAt` with `now`. A repair can be of any age, so its time is unknown. */
export const resolveSentAt = ({sentAt, isRepair, now}) => {
  const isPlausible = !isAheadOfClock(sentAt, now) && now - sentAt < MAX_PLAUSIBLE_AGE_MS;
  return isPlausible ? {sentAt, isTimeUnknown: false} : {sentAt: now, isTimeUnknown: isRepair};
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
 * A message sorts by its timestamp. It goes to the end instead if either clock is suspect,
 * so that a phone whose clock is slow cannot hide a new message in the history.
 */
export const getIncomingSortFields = (transaction, message, {sentAt: claimedAt, isRepair}) => {
  const {now} = transaction;
  const {sentAt, isTimeUnknown} = resolveSentAt({sentAt: claimedAt, isRepair, now});
  const newestSortKey = getNewestSortKey(transaction, message);

  const isSenderClockSuspect = sentAt !== claimedAt || (!isRepair && isLateArrival(sentAt, now));
  const sortsLast = isSenderClockSuspect || isAheadOfClock(newestSortKey, now);
  const sortKey = sortsLast ? Math.max(sentAt, newestSortKey + 1) : sentAt;
  const adjacentSortKeys = findAdjacentSortKeys(transaction, message);
  return {sentAt, isTimeUnknown, sortKey: keepSenderOrder(sortKey, adjacentSortKeys)};
};
