import clamp from 'lodash/clamp';

import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

const MIN_MEMBER_COUNT = 24;
// A phone in the middle of the pack receives only a small share of a surge's messages.
const MIN_AUTHOR_COUNT = 7;
const WINDOW_MS = MINUTE_MS;
// A surge, and then its repair, has ended after this long without a frame of it.
const SURGE_GAP_MS = 8 * SECOND_MS;
const REPAIR_GAP_MS = MINUTE_MS;
// A long conversation must not withhold receipts and positions for its whole length.
const MAX_DURATION_MS = 9 * MINUTE_MS;
const MIN_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Detects a surge: so many members writing at once that their floods destroy each other. Statuses
 * would add to that, so phones wait for its end, and then fill their gaps before anything else.
 */
export const createSurge = context => {
  const {getTime} = context;
  const messageTimesByAuthor = new Map();
  let startedAt = -Infinity;
  let endAt = -Infinity;
  let repairedAt = -Infinity;

  const recordMessage = (senderNodeId, writtenAt) => {
    messageTimesByAuthor.set(senderNodeId, writtenAt);
    const messageTimes = [...messageTimesByAuthor.values()].filter(
      time => Math.abs(writtenAt - time) < WINDOW_MS,
    );
    if (messageTimes.length >= MIN_AUTHOR_COUNT) {
      startedAt = writtenAt - startedAt < MIN_INTERVAL_MS ? startedAt : writtenAt;
      endAt = clamp(writtenAt + SURGE_GAP_MS, endAt, startedAt + MAX_DURATION_MS);
    }
  };

  /** The ages of repaired messages reveal a surge to a phone that has heard too little of it. */
  const recordFragment = ({senderNodeId, isRepair, ageMs}) => {
    repairedAt = isRepair ? getTime() : repairedAt;
    if (context.ranking.nodeIds.length >= MIN_MEMBER_COUNT && ageMs !== null) {
      recordMessage(senderNodeId, getTime() - ageMs);
    }
  };

  const getRepairEndTime = () =>
    Math.min(Math.max(endAt, repairedAt) + REPAIR_GAP_MS, startedAt + MAX_DURATION_MS);

  return {
    recordFragment,
    getEndTime: () => endAt,
    getRepairEndTime,
    isActive: () => getTime() < getRepairEndTime(),
  };
};
