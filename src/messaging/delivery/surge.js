import {SOS_KINDS} from '../../protocol/messageKinds';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

const MIN_MEMBER_COUNT = 24;
// A phone in the middle of the pack receives only a small share of a surge's messages.
const MIN_AUTHOR_COUNT = 7;
const WINDOW_MS = MINUTE_MS;
// A surge has ended after this long without one of its messages or a repair.
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;
// A long conversation must not withhold receipts and positions for its whole length.
export const MAX_SURGE_MS = 9 * MINUTE_MS;
const MIN_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Detects a surge: so many members writing at once that their floods destroy each other. Until it
 * ends, surgeRepair.js spreads their messages and most other statuses wait.
 */
export const createSurge = context => {
  const {getTime} = context;
  const messageTimesByAuthor = new Map();
  let startedAt = -Infinity;
  let endAt = -Infinity;

  const isActive = () => getTime() < endAt;

  const extendSurge = () => {
    endAt = Math.min(getTime() + IDLE_TIMEOUT_MS, startedAt + MAX_SURGE_MS);
  };

  const countAuthorsAround = writtenAt =>
    [...messageTimesByAuthor.values()].filter(time => Math.abs(writtenAt - time) < WINDOW_MS)
      .length;

  /**
   * Repaired messages reveal a surge to a phone that has heard too little of it. An SOS starts none,
   * but its repairs keep one active while it has the channel.
   */
  const recordFragment = ({senderNodeId, kind, isRepair, writtenAt}) => {
    const isCounted =
      context.ranking.nodeIds.length >= MIN_MEMBER_COUNT && !SOS_KINDS.includes(kind);
    if (isCounted) {
      messageTimesByAuthor.set(senderNodeId, writtenAt);
    }
    const hasManyAuthors = isCounted && countAuthorsAround(writtenAt) >= MIN_AUTHOR_COUNT;
    if (hasManyAuthors && writtenAt - startedAt >= MIN_INTERVAL_MS) {
      startedAt = writtenAt;
      extendSurge();
    } else if (isRepair ? isActive() : hasManyAuthors) {
      extendSurge();
    }
  };

  return {recordFragment, isActive, getEndTime: () => endAt};
};
