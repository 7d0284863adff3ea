import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

const MAX_CURRENT_FIX_AGE_MS = MINUTE_MS;
// Longer than the longest live sharing interval.
const STALE_FIX_AGE_MS = 20 * MINUTE_MS;
// A brisk descent on foot.
const MAX_SPEED_M_PER_S = 2;

// A fix from the future was taken before the clock was set back, and is not recent.
export const getFixAgeMs = ({fixedAt}, now) =>
  fixedAt === null ? Infinity : Math.abs(now - fixedAt);

/** Only a current fix may be sent as the user's present position. */
export const isFixCurrent = (fix, now) =>
  fix !== null && getFixAgeMs(fix, now) < MAX_CURRENT_FIX_AGE_MS;

/** A stale fix is shown muted. One of unknown age counts as stale. */
export const isFixStale = (fix, now) => getFixAgeMs(fix, now) >= STALE_FIX_AGE_MS;

/** Returns how far from `fix` its owner can be at `now`: its accuracy, plus a walk since then. */
export const getFixUncertaintyM = (fix, now) =>
  fix.accuracyM + (getFixAgeMs(fix, now) / SECOND_MS) * MAX_SPEED_M_PER_S;

/** Returns the fix that locates its owner best at `now`, and `newFix` on a tie. Either may be null. */
export const selectBetterFix = (oldFix, newFix, now) => {
  if (!oldFix || !newFix) {
    return newFix ?? oldFix ?? null;
  }
  return getFixUncertaintyM(oldFix, now) < getFixUncertaintyM(newFix, now) ? oldFix : newFix;
};
