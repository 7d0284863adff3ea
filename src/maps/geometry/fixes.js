import {MINUTE_MS} from '../../timeUnits';

/**
 * @typedef {object} Fix
 * @property {number} latitude
 * @property {number} longitude
 * @property {number} accuracyM
 * @property {?number} fixedAt On this phone's clock. Null if the age is unknown.
 */

const MAX_CURRENT_FIX_AGE_MS = MINUTE_MS;
// Longer than the longest live sharing interval.
const STALE_FIX_AGE_MS = 20 * MINUTE_MS;

/** Only a current fix may be sent as the user's present position. */
export const isFixCurrent = (fix, now) =>
  fix !== null && now - fix.fixedAt < MAX_CURRENT_FIX_AGE_MS;

/** A stale fix is shown muted. One of unknown age counts as stale. */
export const isFixStale = ({fixedAt}, now) => fixedAt === null || now - fixedAt >= STALE_FIX_AGE_MS;
