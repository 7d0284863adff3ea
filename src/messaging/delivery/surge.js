import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

const MIN_MEMBER_COUNT = 24;
const MIN_REPEAT_COUNT = 3;
const MIN_AUTHOR_COUNT = 12;
const WINDOW_MS = 75 * SECOND_MS;
// A surge, and later its repair, has ended after this long without a frame of it.
const SURGE_GAP_MS = 15 * SECOND_MS;
const REPAIR_GAP_MS = 30 * SECOND_MS;
const MAX_REPAIR_MS = 5 * MINUTE_MS;
// A flood in a pack large enough for a surge lasts this long.
const REPEAT_SLOT_MS = 3 * SECOND_MS;
const TRANSIT_MS = 600;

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
  let repeats = [];
  let endAt = -Infinity;
  let repairedAt = -Infinity;

  const getRepeatEndTime = () => endAt + context.ranking.nodeIds.length * REPEAT_SLOT_MS;

  const getTurnMs = nodeId => Math.max(0, context.ranking.nodeIds.indexOf(nodeId)) * REPEAT_SLOT_MS;

  const recordMessage = senderNodeId => {
    const now = getTime();
    messageTimesByAuthor.set(senderNodeId, now);
    const messageTimes = [...messageTimesByAuthor.values()].filter(time => now - time < WINDOW_MS);
    const isRepeating = now > endAt && now < getRepeatEndTime();
    if (messageTimes.length >= MIN_AUTHOR_COUNT && !isRepeating) {
      endAt = now + SURGE_GAP_MS;
    }
  };

  /**
   * Repeats that fit one series of turns align this phone with it. They also reveal the surge to a
   * phone in the middle of the pack, where too many of its frames have collided.
   */
  const recordRepeat = senderNodeId => {
    const impliedEndAt = getTime() - TRANSIT_MS - getTurnMs(senderNodeId);
    repeats = [
      ...repeats.filter(repeat => repeat.senderNodeId !== senderNodeId),
      {senderNodeId, impliedEndAt},
    ].slice(-MIN_REPEAT_COUNT);
    const isSeries = repeats.every(
      repeat => Math.abs(repeat.impliedEndAt - impliedEndAt) < SURGE_GAP_MS,
    );
    if (isSeries && repeats.length === MIN_REPEAT_COUNT) {
      endAt = impliedEndAt;
    }
  };

  /** Notes a fragment, and returns whether a surge or its repeats are under way. */
  const recordFragment = ({senderNodeId, isRepair, isFlooded, distance}) => {
    if (context.ranking.nodeIds.length < MIN_MEMBER_COUNT) {
      return false;
    }
    repairedAt = isRepair ? getTime() : repairedAt;
    if (!isRepair) {
      recordMessage(senderNodeId);
    } else if (isFlooded && distance === 0) {
      recordRepeat(senderNodeId);
    }
    return getTime() < getRepeatEndTime();
  };

  const getOwnRepeatTime = () =>
    ownSend && ownSend.sentAt <= endAt && ownSend.sentAt >= endAt - 2 * WINDOW_MS
      ? endAt + getTurnMs(context.ownNodeId)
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
