import {VECTOR_REASONS} from './vectorTiming';

/** When one pack's next state vector is due, and why. Times are monotonic milliseconds. */
export const createVectorSchedule = ({random, getMonotonicTime}) => {
  const requestsByReason = new Map();
  let lastSentAt = -Infinity;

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
      isKeptUntilDue: timing.isKeptUntilDue,
    });
  };

  const getDelayMs = (request, extraIntervalMs) =>
    Math.max(request.dueAt, lastSentAt + request.minIntervalMs + extraIntervalMs) -
    getMonotonicTime();

  const listRequests = () => [...requestsByReason.values()];

  /** Returns the requests that a vector sent now would answer. */
  const listAnswerableRequests = () =>
    listRequests().filter(request => !request.isKeptUntilDue || getDelayMs(request, 0) <= 0);

  /** A request that was renewed since `requests` was listed is kept. */
  const removeRequests = requests => {
    for (const request of requests) {
      if (requestsByReason.get(request.reason) === request) {
        requestsByReason.delete(request.reason);
      }
    }
  };

  const recordVectorSent = answeredRequests => {
    lastSentAt = getMonotonicTime();
    removeRequests(answeredRequests);
  };

  return {
    addRequest,
    listRequests,
    listAnswerableRequests,
    getDelayMs,
    removeRequests,
    recordVectorSent,
  };
};
