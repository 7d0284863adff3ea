import clamp from 'lodash/clamp';

import {HOUR_MS} from '../timeUnits';
import {MAX_SEQUENCE_LEAD, MESSAGE_REPAIR_WINDOW_MS} from './limits';
import {Stream} from './messageId';
import {addValue, getHighestValue, invertRanges, removeValue} from './ranges';

const MAX_STORED_RANGE_COUNT = 1024;
// A longer time between two requests is a clock jump or a radio that was off.
const MAX_REQUEST_INTERVAL_MS = HOUR_MS;

/**
 * What a phone knows of the sequence numbers of one sender in one `stream`.
 *
 * @typedef {object} LogState
 * @property {number[][]} heldRanges The messages that are complete and committed.
 * @property {number} historyStart Earlier messages are not for this phone.
 * @property {number} requestFrom Earlier gaps are no longer requested.
 * @property {number} highestKnown Numbers up to this one exist.
 * @property {?{sequence: number, requestedMs: number, checkedAt: number}} gapCheckpoint How long
 *   the gaps up to `sequence` have been requested.
 */

/** @returns {LogState} */
export const createLogState = (historyStart = 1) => ({
  heldRanges: [],
  historyStart,
  requestFrom: historyStart,
  highestKnown: historyStart - 1,
  gapCheckpoint: null,
});

/**
 * Returns the highest number that is held or no longer requested. A single message more than
 * MAX_SEQUENCE_LEAD above the others does not count, because its number may be forged.
 */
export const getHeadSequence = ({heldRanges, requestFrom}) => {
  const [first, last] = heldRanges.at(-1) ?? [0, 0];
  const previousHead = Math.max(getHighestValue(heldRanges.slice(0, -1)), requestFrom - 1);
  const isOutlier = first === last && first > previousHead + MAX_SEQUENCE_LEAD;
  return isOutlier ? previousHead : Math.max(previousHead, last);
};

/** Ignores a `sequence` that is more than MAX_SEQUENCE_LEAD above the head. */
export const addKnownSequence = (log, sequence) =>
  sequence > log.highestKnown && sequence <= getHeadSequence(log) + MAX_SEQUENCE_LEAD
    ? {...log, highestKnown: sequence}
    : log;

/** Keeps the newest ranges. The history then starts above the dropped ones, which are no gaps. */
export const limitRanges = (log, maxRangeCount) => {
  const nextSequence = getHighestValue(log.heldRanges.slice(0, -maxRangeCount)) + 1;
  return {
    ...log,
    heldRanges: log.heldRanges.slice(-maxRangeCount),
    historyStart: Math.max(log.historyStart, nextSequence),
    requestFrom: Math.max(log.requestFrom, nextSequence),
  };
};

export const addHeldSequence = (log, sequence) => {
  const heldLog = {...log, heldRanges: addValue(log.heldRanges, sequence)};
  return limitRanges(addKnownSequence(heldLog, getHeadSequence(heldLog)), MAX_STORED_RANGE_COUNT);
};

export const removeHeldSequence = (log, sequence) => ({
  ...log,
  heldRanges: removeValue(log.heldRanges, sequence),
});

/** Returns the numbers to request. */
export const getGaps = log => invertRanges(log.heldRanges, log.requestFrom, log.highestKnown);

export const hasGaps = log => getGaps(log).length > 0;

/** Numbers above the head can be claimed again, so a false claim cannot block the log. */
const abandonGaps = (log, lastSequence) => {
  const requestFrom = Math.max(log.requestFrom, Math.min(lastSequence, getHeadSequence(log)) + 1);
  const hasNewerGaps = log.highestKnown > lastSequence;
  return {...log, requestFrom, highestKnown: hasNewerGaps ? log.highestKnown : requestFrom - 1};
};

/** Forgets the gaps until the next message or claim of this log reveals them again. */
const suspendGaps = log => ({...log, highestKnown: getGaps(log)[0][0] - 1});

/** Call it at each request. Ends the requests that have lasted MESSAGE_REPAIR_WINDOW_MS. */
export const expireGaps = (log, now) => {
  const [firstGap] = getGaps(log);
  if (!firstGap) {
    return log;
  }
  const checkpoint = log.gapCheckpoint;
  if (!checkpoint || firstGap[0] > checkpoint.sequence) {
    return {...log, gapCheckpoint: {sequence: log.highestKnown, requestedMs: 0, checkedAt: now}};
  }
  const requestedMs =
    checkpoint.requestedMs + clamp(now - checkpoint.checkedAt, 0, MAX_REQUEST_INTERVAL_MS);
  if (requestedMs < MESSAGE_REPAIR_WINDOW_MS) {
    return {...log, gapCheckpoint: {...checkpoint, requestedMs, checkedAt: now}};
  }
  const expiredLog =
    log.stream === Stream.MESSAGE ? abandonGaps(log, checkpoint.sequence) : suspendGaps(log);
  return {...expiredLog, gapCheckpoint: null};
};
