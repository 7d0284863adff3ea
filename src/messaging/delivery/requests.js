import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import without from 'lodash/without';

import {MAX_FRAGMENT_COUNT} from '../../protocol/fragments';
import {getStream, Stream} from '../../protocol/messageId';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {listLogGaps, listPackGaps} from '../log/gaps';
import {TrafficClass} from '../transmission/trafficClasses';
import {getMessageKey} from './receiptTable';
import {drawBackoffMs, drawJitterFactor, getHoldOffMs, getRoundMs, getStatusTurnMs} from './timing';

const BACKOFF = {initialMs: 5 * SECOND_MS, maxMs: 30 * MINUTE_MS};
// A request is flooded once the neighbors have had this many attempts and this much time.
const LOCAL_ATTEMPT_COUNT = 2;
const LOCAL_TIMEOUT_MS = 10 * SECOND_MS;
const LOCAL_TIMEOUT_PER_FRAGMENT_MS = 3 * SECOND_MS;
// A gap that outlasts these attempts is probably unfillable, and counts as idle traffic.
const PROMPT_ATTEMPT_COUNT = 5;
const CONGESTION_GAP_COUNT = 5;
const MAX_TURN_MS = 16 * SECOND_MS;
const MAX_URGENT_TURN_MS = 6 * SECOND_MS;
const MAX_URGENT_GAP_COUNT = 32;
const MAX_URGENT_ATTEMPT_COUNT = 7;

export const includesMessage = (request, {senderNodeId, msgId}) =>
  request.senderNodeId === senderNodeId &&
  request.firstMsgId <= msgId &&
  msgId <= request.lastMsgId;

const includesRequest = (request, {senderNodeId, firstMsgId, lastMsgId}) =>
  request.senderNodeId === senderNodeId &&
  request.firstMsgId <= firstMsgId &&
  lastMsgId <= request.lastMsgId;

const isSameRequest = (first, second) =>
  includesRequest(first, second) &&
  includesRequest(second, first) &&
  first.missingCount === second.missingCount;

/** Only a message of which a fragment has arrived has a lower `missingCount`. */
const mayBeShortChat = ({firstMsgId, missingCount}) =>
  getStream(firstMsgId) === Stream.MESSAGE && missingCount === MAX_FRAGMENT_COUNT;

/**
 * The first neighbor that holds the message ends any backoff, and another one a long backoff. A
 * known one ends the longest, since those attempts may be of phones that do not reach it.
 */
const endsBackoff = ({holderNodeIds, attemptCount}, holderNodeId) =>
  holderNodeIds.includes(holderNodeId)
    ? attemptCount > PROMPT_ATTEMPT_COUNT
    : holderNodeIds.length === 0 || attemptCount > LOCAL_ATTEMPT_COUNT;

const getRequestClass = ({attemptCount, isUrgent}) => {
  if (attemptCount >= PROMPT_ATTEMPT_COUNT) {
    return TrafficClass.IDLE;
  }
  return isUrgent ? TrafficClass.SOS : TrafficClass.REQUEST;
};

/**
 * The StatusReason of a phone that lacks messages. Each gap has its own backoff, so one that nobody
 * can fill delays no other. A gap is a Request with {dueAt, attemptCount, changedAt, isUrgent}.
 */
export const createRequests = (context, {neighbors}) => {
  const {packId, ownNodeId, getTime} = context;
  let logGaps = [];
  // No log lacks an SOS that predates this phone's joining, or the newer attempt of a held one.
  let urgentGaps = [];
  const discardedKeys = new Set();
  let channelFreeAt = -Infinity;
  let repairedLocallyAt = -Infinity;
  let intervalEndAt = -Infinity;

  const listGaps = () => [...urgentGaps, ...logGaps];

  const isDue = gap => gap.dueAt <= getTime();

  const needsAttempt = gap => isDue(gap) || gap.attemptCount === 0;

  const createGap = (request, delayMs) => ({
    ...request,
    dueAt: getTime() + delayMs,
    attemptCount: 0,
    changedAt: getTime(),
    isUrgent: false,
    holderNodeIds: [],
  });

  // Few phones lack the same message, so the turns of a large pack can share slots.
  const getTurnMs = nodeId => getStatusTurnMs(context, nodeId) % MAX_TURN_MS;

  const getDelayAfterMs = frame => getHoldOffMs(frame) + getTurnMs(frame.senderNodeId);

  /** A gap that is new or has changed is due after `delayMs`. The others keep their backoff. */
  const reuseGaps = (requests, delayMs) =>
    requests.map(
      request => logGaps.find(gap => isSameRequest(gap, request)) ?? createGap(request, delayMs),
    );

  const loadGaps = (transaction, delayMs) => {
    logGaps = reuseGaps(listPackGaps(transaction, packId), delayMs);
  };

  /** Reloads the gaps in the log of `messageId`, which `frame` has changed. */
  const reloadLog = (transaction, {senderNodeId, msgId}, frame) => {
    const isInLog = gap =>
      gap.senderNodeId === senderNodeId && getStream(gap.firstMsgId) === getStream(msgId);
    logGaps = [
      ...reuseGaps(listLogGaps(transaction, {packId, senderNodeId, msgId}), getDelayAfterMs(frame)),
      ...logGaps.filter(gap => !isInLog(gap)),
    ];
  };

  const receiveFragment = (transaction, frame, {outcome}) => {
    if (urgentGaps.some(gap => includesMessage(gap, frame))) {
      // If the inbox has not kept the message, another copy would not help.
      discardedKeys.add(getMessageKey(frame));
    }
    if (outcome !== 'duplicate') {
      urgentGaps = urgentGaps.filter(gap => !includesMessage(gap, frame));
      reloadLog(transaction, frame, frame);
    }
    if (outcome === 'completed' && frame.isRepair && !frame.isFlooded) {
      repairedLocallyAt = getTime();
    }
    if (frame.isRepair || frame.fragmentCount > 1) {
      channelFreeAt = getTime() + getDelayAfterMs(frame);
    }
  };

  const hasUrgentGap = request => urgentGaps.some(gap => isSameRequest(gap, request));

  const addUrgentGap = ({senderNodeId, msgId}, frame) => {
    const request = {senderNodeId, firstMsgId: msgId, lastMsgId: msgId, missingCount: 1};
    const previousGap = urgentGaps.find(gap => isSameRequest(gap, request));
    if (!previousGap || previousGap.attemptCount >= PROMPT_ATTEMPT_COUNT) {
      const gap = {
        ...createGap(request, getDelayAfterMs(frame) % MAX_URGENT_TURN_MS),
        // On a one-way link, each further entry draws only one attempt outside the budget.
        attemptCount: previousGap ? PROMPT_ATTEMPT_COUNT - 1 : 0,
        isUrgent: true,
      };
      urgentGaps = [gap, ...without(urgentGaps, previousGap)].slice(0, MAX_URGENT_GAP_COUNT);
    }
  };

  /** The sender of `frame` holds the message of `entry`, and this phone does not. */
  const receiveMissingEntry = (entry, frame) => {
    if (entry.isUrgent && !discardedKeys.has(getMessageKey(entry))) {
      addUrgentGap(entry, frame);
    }
    const gap = logGaps.find(item => includesMessage(item, entry));
    if (!gap || frame.hopCount > 0) {
      return;
    }
    if (endsBackoff(gap, frame.senderNodeId)) {
      gap.changedAt = getTime();
      gap.dueAt = Math.min(gap.dueAt, getTime() + getDelayAfterMs(frame));
    }
    gap.holderNodeIds = union(gap.holderNodeIds, [frame.senderNodeId]);
  };

  /** A member who was out of reach may hold what the others lack. */
  const handleReturn = nodeId => {
    const dueAt = getTime() + BACKOFF.initialMs + getTurnMs(nodeId);
    for (const gap of logGaps) {
      gap.dueAt = Math.min(gap.dueAt, dueAt);
    }
  };

  const needsFlood = ({attemptCount, changedAt, missingCount}) => {
    const burstMs =
      missingCount < MAX_FRAGMENT_COUNT ? missingCount * LOCAL_TIMEOUT_PER_FRAGMENT_MS : 0;
    const timeoutMs =
      (LOCAL_TIMEOUT_MS + getRoundMs(context) + burstMs) * context.getSlowdownFactor();
    const hasTimedOut = getTime() - Math.max(changedAt, repairedLocallyAt) >= timeoutMs;
    return neighbors.isBehindRelay() || (attemptCount >= LOCAL_ATTEMPT_COUNT && hasTimedOut);
  };

  /** A neighbor's request counts as this phone's own attempt, since both will hear the repair. */
  const recordAttempt = ({requests, isFlooded}, requesterNodeId) => {
    const turnMs = getTurnMs(requesterNodeId);
    // Gaps with the same count keep one due time, so that they stay in one request.
    const backoffsMs = [];
    for (const gap of listGaps()) {
      if (
        (isFlooded || !needsFlood(gap)) &&
        requests.some(request => includesRequest(request, gap))
      ) {
        backoffsMs[gap.attemptCount] ??= drawBackoffMs(context, {
          ...BACKOFF,
          attemptCount: gap.attemptCount,
        });
        gap.dueAt =
          getTime() +
          backoffsMs[gap.attemptCount] *
            (isFlooded && !gap.isUrgent ? context.getSlowdownFactor() : 1) +
          turnMs;
        gap.attemptCount += 1;
      }
    }
    urgentGaps = urgentGaps.filter(gap => gap.attemptCount < MAX_URGENT_ATTEMPT_COUNT);
  };

  const receiveStatus = ({requests}, {senderNodeId, hopCount, isFlooded}) => {
    if (hopCount === 0 && requests.length > 0) {
      recordAttempt({requests, isFlooded}, senderNodeId);
    }
  };

  /** Many gaps at once are usually those of a congested channel, on which everyone has them. */
  const recordSent = status => {
    recordAttempt({...status, requests: status.requests.filter(needsAttempt)}, ownNodeId);
    if (status.requests.length > 0) {
      const roundCount =
        Math.min(1, status.requests.length / CONGESTION_GAP_COUNT) * context.getSlowdownFactor();
      intervalEndAt = getTime() + roundCount * getRoundMs(context) * drawJitterFactor(context);
    }
  };

  const listPlans = () =>
    listGaps().map(gap => ({
      dueAt: gap.isUrgent ? gap.dueAt : Math.max(gap.dueAt, channelFreeAt, intervalEndAt),
      trafficClass: getRequestClass(gap),
      ignoresSurge: !mayBeShortChat(gap),
    }));

  /** Every request names the urgent gaps, because it replaces the previous one at the holders. */
  const prepareStatus = transaction => {
    loadGaps(transaction, 0);
    const gaps = listGaps().filter(needsAttempt);
    const requests = union(urgentGaps, sortBy(gaps, ['attemptCount', gap => -gap.lastMsgId]));
    return gaps.some(isDue) ? {requests, isFlooded: gaps.some(needsFlood)} : null;
  };

  return {
    loadGaps,
    reloadLog,
    receiveFragment,
    hasUrgentGap,
    addUrgentGap,
    receiveMissingEntry,
    receiveStatus,
    handleReturn,
    isCatchingUp: () => logGaps.some(gap => gap.attemptCount < LOCAL_ATTEMPT_COUNT),
    listPlans,
    prepareStatus,
    recordSent,
  };
};
