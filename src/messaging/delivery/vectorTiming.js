import clamp from 'lodash/clamp';

import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

// A few answers tell a returning member everything, however large the pack is.
const ANSWERING_MEMBER_COUNT = 4;

/** Members answer at random times within this window, so that their vectors rarely collide. */
const getSpreadMs = memberCount =>
  Math.max(2, 2 * memberCount - 3, memberCount ** 2 / 16) * SECOND_MS;

/** In a larger pack, one ack covers all the messages of this interval. */
const getAckIntervalMs = memberCount => clamp(24 * (memberCount - 4), 0, 500) * SECOND_MS;

/** Above eight members an ack waits for a pause, so that one vector covers a conversation. */
const getConversationPauseMs = memberCount => clamp(10 * (memberCount - 8), 0, 40) * SECOND_MS;

const getPeriodMs = memberCount =>
  clamp(90 * SECOND_MS * memberCount, 10 * MINUTE_MS, 30 * MINUTE_MS);

export const getSilenceThresholdMs = memberCount => 2 * getPeriodMs(memberCount);

/** By this time after a message, every member who received it has sent an ack. */
export const getAckTimeoutMs = memberCount =>
  getAckIntervalMs(memberCount) +
  getConversationPauseMs(memberCount) +
  getSpreadMs(memberCount) +
  10 * SECOND_MS;

/**
 * The reasons for sending a state vector. Each is a function of the member count that returns:
 *
 * delayMs, spreadMs  the vector is due after `delayMs` plus a random part of `spreadMs`
 * maxPostponeMs      a repeated request restarts the delay, for at most this long in total
 * minIntervalMs      the least time since the previous vector
 * isKeptUntilDue     an earlier vector does not answer it
 * probability        the chance that this phone answers at all
 */
export const VECTOR_REASONS = {
  sos: memberCount => ({delayMs: SECOND_MS, spreadMs: getSpreadMs(memberCount)}),
  message: memberCount => ({
    delayMs: 2 * SECOND_MS + getConversationPauseMs(memberCount),
    spreadMs: getSpreadMs(memberCount),
    maxPostponeMs: getAckIntervalMs(memberCount),
    minIntervalMs: getAckIntervalMs(memberCount),
  }),
  // A gap that is new or has shrunk.
  gap: memberCount => ({
    delayMs: 6 * SECOND_MS,
    spreadMs: getSpreadMs(memberCount),
    maxPostponeMs: MINUTE_MS,
    minIntervalMs: getAckIntervalMs(memberCount) / 4,
  }),
  // An incomplete message whose next fragment does not follow.
  fragment: memberCount => ({
    ...VECTOR_REASONS.gap(memberCount),
    delayMs: 12 * SECOND_MS,
    maxPostponeMs: 2 * MINUTE_MS,
  }),
  gapRetry: memberCount => ({
    delayMs: MINUTE_MS + getAckIntervalMs(memberCount) / 2,
    spreadMs: getSpreadMs(memberCount),
  }),
  // A check for lost acks after an own message.
  ackCheck: memberCount => ({
    delayMs: getAckTimeoutMs(memberCount) + Math.min(getAckTimeoutMs(memberCount), 5 * MINUTE_MS),
    spreadMs: getSpreadMs(memberCount),
    maxPostponeMs: 5 * MINUTE_MS,
    isKeptUntilDue: true,
  }),
  ackCheckRetry: memberCount => VECTOR_REASONS.ackCheck(memberCount),
  // Joining, reconnecting, or a message that waits for its sender's admission.
  contact: memberCount => ({
    delayMs: 2 * SECOND_MS,
    spreadMs: getSpreadMs(memberCount),
    minIntervalMs: Math.max(30 * SECOND_MS, getAckIntervalMs(memberCount)),
  }),
  ackRepeat: memberCount => VECTOR_REASONS.contact(memberCount),
  silentMemberHeard: memberCount => ({
    ...VECTOR_REASONS.contact(memberCount),
    probability: ANSWERING_MEMBER_COUNT / memberCount,
  }),
  periodic: memberCount => ({
    delayMs: 0.7 * getPeriodMs(memberCount),
    spreadMs: 0.3 * getPeriodMs(memberCount),
  }),
};
