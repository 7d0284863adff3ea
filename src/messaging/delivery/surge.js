import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {countTurnsAfter} from './timing';

const MIN_AUTHOR_COUNT = 12;
const WINDOW_MS = 75 * SECOND_MS;
// A surge, and later its repair, has ended after this long without a frame of it.
const SURGE_GAP_MS = 15 * SECOND_MS;
const REPAIR_GAP_MS = 30 * SECOND_MS;
const MAX_REPAIR_MS = 5 * MINUTE_MS;
// A flood in a pack large enough for a surge lasts this long.
const REPEAT_SLOT_MS = 3 * SECOND_MS;

/**
 * In a surge, so many members write at once that their floods destroy each other, and statuses would
 * add to that. After its end each author repeats its message in turn. Then the phones fill their
 * remaining gaps, and only then send other statuses.
 */
export const createSurge = context => {
  const {getTime} = context;
  const messageTimesByAuthor = new Map();
  // {message, sentAt} of the newest own message, until it is repeated.
  let ownSend = null;
  let endAt = -Infinity;
  let startAt = Infinity;
  let repairedAt = -Infinity;

  /** Notes a fragment, and returns whether it is a new message within a surge. */
  const recordFragment = ({senderNodeId, isRepair}) => {
    const now = getTime();
    if (isRepair) {
      repairedAt = now;
      return false;
    }
    messageTimesByAuthor.set(senderNodeId, now);
    const messageTimes = [...messageTimesByAuthor.values()].filter(time => now - time < WINDOW_MS);
    if (messageTimes.length >= MIN_AUTHOR_COUNT) {
      startAt = now > getRepeatEndTime() ? now - WINDOW_MS : startAt;
      endAt = now + SURGE_GAP_MS;
    }
    return endAt > now;
  };

  const getRepeatEndTime = () => endAt + context.ranking.nodeIds.length * REPEAT_SLOT_MS;

  const getOwnRepeatTime = () =>
    ownSend && ownSend.sentAt >= startAt && ownSend.sentAt <= endAt
      ? endAt + countTurnsAfter(context, 0) * REPEAT_SLOT_MS
      : Infinity;

  /** Returns the own message once, when its turn has come, and otherwise null. */
  const takeDueMessage = () => {
    if (getOwnRepeatTime() > getTime()) {
      return null;
    }
    const {message} = ownSend;
    ownSend = null;
    return message;
  };

  return {
    recordFragment,
    recordOwnMessage: message => {
      ownSend = message.fragmentCount === 1 ? {message, sentAt: getTime()} : ownSend;
    },
    getOwnRepeatTime,
    takeDueMessage,
    getRepeatEndTime,
    getRepairEndTime: () =>
      Math.min(
        Math.max(getRepeatEndTime(), repairedAt) + REPAIR_GAP_MS,
        getRepeatEndTime() + MAX_REPAIR_MS,
      ),
  };
};
