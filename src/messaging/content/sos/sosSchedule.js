import {SOS_REPEAT_INTERVAL_MS, SOS_UPDATE_INTERVAL_MS} from '../../../protocol/limits';
import {SECOND_MS} from '../../../timeUnits';
import {SosState} from './sosState';

/** Each attempt is early by a random time up to this, so that two SOS do not keep colliding. */
export const MAX_LEAD_MS = 5 * SECOND_MS;
/** A change such as new details is sent early this often, in case one frame is lost. */
export const EARLY_FRAME_COUNT = 2;
/** After a closure, no phone has the SOS open until one of these frames arrives. */
export const REOPENING_FRAME_COUNT = 4;
const EARLY_INTERVAL_MS = 5 * SECOND_MS;
// The flood of one copy ends within this time.
const COPY_SPACING_MS = 2 * SECOND_MS;
// An attempt and its buzzer trigger take up to 2% of the time, and the radio allows 10% in all.
const MAX_FULL_RATE_COPY_COUNT = 3;
// One confirmation says nothing about the other members, so the first three frames do not slow down.
const MIN_REPEATING_MS = 45 * SECOND_MS;
const MAX_ELAPSED_SECONDS = 2 ** 32 - 1;

const getIntervalMs = (sos, copyCount) => {
  // An SOS that was sent is queued again if its msgId has turned out to be taken.
  if (sos.earlyFrameCount > 0 || sos.status === 'queued') {
    return EARLY_INTERVAL_MS * copyCount;
  }
  const isRepeating =
    sos.state === SosState.ACTIVE || Math.abs(sos.lastAttemptAt - sos.storedAt) < MIN_REPEATING_MS;
  const baseMs = isRepeating ? SOS_REPEAT_INTERVAL_MS : SOS_UPDATE_INTERVAL_MS;
  return baseMs * Math.max(1, copyCount / MAX_FULL_RATE_COPY_COUNT) + sos.leadMs - sos.nextLeadMs;
};

/** `sos` is one of the own open `copies`. After the clock was set back, an attempt is due at once. */
export const getNextAttemptTime = (sos, copies, now) => {
  const {localId, lastAttemptAt, startedAt} = sos;
  if ((lastAttemptAt ?? startedAt) > now) {
    return now;
  }
  return lastAttemptAt === null
    ? startedAt + COPY_SPACING_MS * copies.findIndex(copy => copy.localId === localId)
    : lastAttemptAt + getIntervalMs(sos, copies.length);
};

/** Returns the `elapsedSeconds` of `sos` at `now`, above that of each known attempt and closure. */
export const getElapsedSeconds = (
  {elapsedSeconds, closedAtSeconds, lastAttemptAt, startedAt},
  now,
) => {
  const measuredSeconds =
    elapsedSeconds + Math.round((now - (lastAttemptAt ?? startedAt)) / SECOND_MS);
  const minSeconds =
    lastAttemptAt === null ? 0 : Math.max(elapsedSeconds, closedAtSeconds ?? 0) + 1;
  return Math.min(Math.max(measuredSeconds, minSeconds), MAX_ELAPSED_SECONDS);
};
