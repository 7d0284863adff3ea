import clamp from 'lodash/clamp';

import {HOUR_MS} from '../timeUnits';
import {REPAIR_WINDOW_MS} from './limits';
import {Stream} from './messageId';
import {addValue, getHighestValue, invertRanges} from './ranges';

const MAX_STORED_RANGE_COUNT = 1024;
// A longer time between two requests is a clock jump or a radio that was off.
const MAX_REQUEST_INTERVAL_MS = HOUR_MS;

/**
 * What a phone knows of one sender's message log or role log, in sequence numbers.
 *
 * heldRanges     messages that are complete and committed
 * historyStart   earlier messages were sent before this phone joined
 * requestFrom    earlier gaps are abandoned
 * highestKnown   the highest number known to exist
 * gapCheckpoint  {sequence, requestedMs, checkedAt}: how long gaps up to `sequence` were requested
 */
export const createLogState = (historyStart = 1) => ({
  heldRanges: [],
  historyStart,
  requestFrom: historyStart,
  highestKnown: historyStart - 1,
  gapCheckpoint: null,
});

export const addKnownSequence = (log, sequence) => ({
  ...log,
  highestKnown: Math.max(log.highestKnown, sequence),
});

/** Keeps the newest ranges. The dropped ones must not read as gaps, so requests start above them. */
export const limitRanges = (log, maxRangeCount) => {
  const droppedRanges = log.heldRanges.slice(0, -maxRangeCount);
  return {
    ...log,
    heldRanges: log.heldRanges.slice(-maxRangeCount),
    requestFrom: Math.max(log.requestFrom, getHighestValue(droppedRanges) + 1),
  };
};

export const addHeldSequence = (log, sequence) =>
  limitRanges(
    {...addKnownSequence(log, sequence), heldRanges: addValue(log.heldRanges, sequence)},
    MAX_STORED_RANGE_COUNT,
  );

export const getGaps = log => invertRanges(log.heldRanges, log.requestFrom, log.highestKnown);

export const hasGaps = log => getGaps(log).length > 0;

// Numbers above the highest held one stay requested, so a false claim cannot block a log.
const abandonGaps = (log, lastSequence) => {
  const highestHeld = getHighestValue(log.heldRanges);
  const requestFrom = Math.max(log.requestFrom, Math.min(lastSequence, highestHeld) + 1);
  const hasNewerGaps = log.highestKnown > lastSequence;
  return {
    ...log,
    requestFrom,
    highestKnown: hasNewerGaps ? log.highestKnown : requestFrom - 1,
    gapCheckpoint: null,
  };
};

/** Abandons the message gaps that have been requested for REPAIR_WINDOW_MS. */
export const expireGaps = (log, now) => {
  const [firstGap] = getGaps(log);
  if (!firstGap || log.stream !== Stream.MESSAGE) {
    return log;
  }
  const checkpoint = log.gapCheckpoint;
  if (!checkpoint || firstGap[0] > checkpoint.sequence) {
    return {...log, gapCheckpoint: {sequence: log.highestKnown, requestedMs: 0, checkedAt: now}};
  }
  const requestedMs =
    checkpoint.requestedMs + clamp(now - checkpoint.checkedAt, 0, MAX_REQUEST_INTERVAL_MS);
  return requestedMs >= REPAIR_WINDOW_MS
    ? abandonGaps(log, checkpoint.sequence)
    : {...log, gapCheckpoint: {...checkpoint, requestedMs, checkedAt: now}};
};
