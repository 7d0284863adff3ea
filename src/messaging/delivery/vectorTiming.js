import clamp from 'lodash/clamp';

import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

const SMALL_PACK_SIZE = 4;

const getExtraMemberCount = memberCount => Math.max(0, memberCount - SMALL_PACK_SIZE);

/** Members answer at random times within this window, so that their vectors rarely collide. */
const getSpreadMs = memberCount => Math.max(2, 2 * memberCount - 3) * SECOND_MS;

const getAckIntervalMs = memberCount =>
  Math.min(24 * getExtraMemberCount(memberCount), 500) * SECOND_MS;

/** An ack waits for a pause of this length, so that one vector covers a whole conversation. */
const getConversationPauseMs = memberCount =>
  Math.min(6 * getExtraMemberCount(memberCount), 40) * SECOND_MS;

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
 */
export const VECTOR_REASONS = {
  sos: memberCount => ({delayMs: SECOND_MS, spreadMs: getSpreadMs(memberCount)}),
  message: memberCount => ({
    delayMs: 2 * SECOND_MS + getConversationPauseMs(memberCount),
    spreadMs: getSpreadMs(memberCount),
    maxPostponeMs: getAckIntervalMs(memberCount),
    minIntervalMs: getAckIntervalMs(memberCount),
  }),
  gap: memberCount => ({
    delayMs: 6 * SECOND_MS,
    spreadMs: getSpreadMs(memberCount),
    maxPostponeMs: MINUTE_MS,
    minIntervalMs: getAckIntervalMs(memberCount) / 4,
  }),
  fragment: memberCount => ({
    ...VECTOR_REASONS.gap(memberCount),
    delayMs: 12 * SECOND_MS,
    maxPostponeMs: 2 * MINUTE_MS,
  }),
  gapRetry: memberCount => ({
    delayMs: MINUTE_MS + getAckIntervalMs(memberCount) / 2,
    spreadMs: getSpreadMs(memberCount),
  }),
  // Joining, reconnecting, or hearing a member who was silent or is unknown.
  contact: memberCount => ({
    delayMs: 2 * SECOND_MS,
    spreadMs: getSpreadMs(memberCount),
    minIntervalMs: Math.max(30 * SECOND_MS, getAckIntervalMs(memberCount)),
  }),
  periodic: memberCount => ({
    delayMs: 0.7 * getPeriodMs(memberCount),
    spreadMs: 0.3 * getPeriodMs(memberCount),
  }),
};
