import {getMaxFullVectorIntervalMs, VECTOR_REASONS} from './vectorTiming';

const FULL_VECTOR_REASONS = ['contact', 'silentMemberHeard'];

/** When one pack's next state vector is due, and why. Times are monotonic milliseconds. */
export const createVectorSchedule = ({random, getMonotonicTime}) => {
  const requestsByReason = new Map();
  let lastSentAt = -Infinity;
  let lastFullSentAt = -Infinity;

  const addRequest = (reason, memberCount) => {
    const timing = VECTOR_REASONS[reason](memberCount);
    const {delayMs, spreadMs, maxPostponeMs = 0, minIntervalMs = 0, probability = 1} = timing;
    if (random.getFloat() >= probability) {
      return;
    }
    const dueAt = getMonotonicTime() + delayMs + random.getFloat() * spreadMs;
    const deadline = requestsByReason.get(reason)?.deadline ?? dueAt + maxPostponeMs;
    requestsByReason.set(reason, {
      reason,
      dueAt: Math.min(dueAt, deadline),
      deadline,
      minIntervalMs,
    });
  };

  const getDelayMs = (request, extraIntervalMs) =>
    Math.max(request.dueAt, lastSentAt + request.minIntervalMs + extraIntervalMs) -
    getMonotonicTime();

  /** A request that was renewed since `requests` was listed is kept. */
  const removeRequests = requests => {
    for (const request of requests) {
      if (requestsByReason.get(request.reason) === request) {
        requestsByReason.delete(request.reason);
      }
    }
  };

  /** A short vector postpones the periodic one, so in a busy pack some acks are sent in full. */
  const needsFullVector = (dueRequest, memberCount) =>
    dueRequest.reason === 'periodic' ||
    FULL_VECTOR_REASONS.some(reason => requestsByReason.has(reason)) ||
    getMonotonicTime() - lastFullSentAt > getMaxFullVectorIntervalMs(memberCount);

  const recordVectorSent = (answeredRequests, {isFull}) => {
    lastSentAt = getMonotonicTime();
    if (isFull) {
      lastFullSentAt = lastSentAt;
    }
    removeRequests(answeredRequests);
  };

  return {
    addRequest,
    listRequests: () => [...requestsByReason.values()],
    getDelayMs,
    needsFullVector,
    removeRequests,
    recordVectorSent,
  };
};
