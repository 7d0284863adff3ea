import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

const MIN_AUTHOR_COUNT = 13;
const WINDOW_MS = MINUTE_MS;
// A surge, and then its repair, has ended after this long without a frame of it.
const SURGE_GAP_MS = 8 * SECOND_MS;
const REPAIR_GAP_MS = 30 * SECOND_MS;
const MAX_REPAIR_MS = 8 * MINUTE_MS;

/**
 * Detects a surge: so many members writing at once that their floods destroy each other. Statuses
 * would add to that, so phones wait for its end, and then fill their gaps before anything else.
 */
export const createSurge = ({getTime}) => {
  const messageTimesByAuthor = new Map();
  let endAt = -Infinity;
  let repairedAt = -Infinity;

  /** Notes a fragment, and returns whether it is a new message within a surge. */
  const recordFragment = ({senderNodeId, isRepair}) => {
    const now = getTime();
    if (isRepair) {
      repairedAt = now;
      return false;
    }
    messageTimesByAuthor.set(senderNodeId, now);
    const authorCount = [...messageTimesByAuthor.values()].filter(
      time => now - time < WINDOW_MS,
    ).length;
    if (authorCount >= MIN_AUTHOR_COUNT) {
      endAt = now + SURGE_GAP_MS;
    }
    return endAt > now;
  };

  return {
    recordFragment,
    getEndTime: () => endAt,
    getRepairEndTime: () =>
      Math.min(Math.max(endAt, repairedAt) + REPAIR_GAP_MS, endAt + MAX_REPAIR_MS),
  };
};
