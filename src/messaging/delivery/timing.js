import {MessageKind} from '../../protocol/messageKinds';
import {FLOOD_DURATION_MS} from '../transmission/pacing';

// A slot holds the radio's backoff and one frame: a short status, or a full fragment.
const STATUS_SLOT_MS = 500;
const FRAGMENT_SLOT_MS = 700;
const FLOOD_SLOT_MS = FRAGMENT_SLOT_MS + FLOOD_DURATION_MS;
// A phone that has more messages to send starts the next one within this time.
const MESSAGE_GAP_MS = 800;

/**
 * Returns how many members take their turn between `nodeId` and this phone. Turns follow the ranks
 * in a circle, so phones that react to the same frame do not collide, and no clocks need to agree.
 */
export const countTurnsAfter = ({ranking, ownNodeId}, nodeId) => {
  const getOffset = otherNodeId => (otherNodeId - nodeId - 1) >>> 0;
  return ranking.nodeIds.filter(other => getOffset(other) < getOffset(ownNodeId)).length;
};

export const getStatusTurnMs = (context, nodeId) =>
  countTurnsAfter(context, nodeId) * STATUS_SLOT_MS;

/** Returns the time in which every member has one turn for a status. */
export const getRoundMs = ({ranking}) => ranking.nodeIds.length * STATUS_SLOT_MS;

/** Returns the time until the relays of a received `frame`, and the rest of its burst, have ended. */
export const getHoldOffMs = ({kind, isFlooded, fragmentCount, burstRemainingMs}) =>
  Math.max(
    burstRemainingMs,
    isFlooded ? FLOOD_DURATION_MS : 0,
    kind !== MessageKind.STATUS && fragmentCount === 1 ? MESSAGE_GAP_MS : 0,
  );

export const getReplySlotMs = isReplyFlooded => (isReplyFlooded ? FLOOD_SLOT_MS : FRAGMENT_SLOT_MS);

/** Returns the delay of a reply to `frame`. A turn lasts until the next phone can have heard it. */
export const getReplyDelayMs = (context, frame, isReplyFlooded) =>
  getHoldOffMs(frame) +
  countTurnsAfter(context, frame.senderNodeId) * getReplySlotMs(isReplyFlooded);

/** Returns a factor around 1 for the interval of a repeating timer. */
export const drawJitterFactor = ({random}, spread = 0.2) =>
  1 + spread * (2 * random.getFloat() - 1);

export const computeBackoffMs = ({initialMs, maxMs, attemptCount}) =>
  Math.min(maxMs, initialMs * 2 ** attemptCount);

export const drawBackoffMs = (context, backoff) =>
  computeBackoffMs(backoff) * drawJitterFactor(context);
