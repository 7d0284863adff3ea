import range from 'lodash/range';

import {MESSAGE_REPAIR_WINDOW_MS} from '../../../src/protocol/limits';
import {
  addHeldSequence,
  addKnownSequence,
  createLogState,
  expireGaps,
  getGaps,
  getHeadSequence,
  limitRanges,
} from '../../../src/protocol/logState';
import {MAX_SEQUENCE, Stream} from '../../../src/protocol/messageId';
import {MINUTE_MS} from '../../../src/timeUnits';

const createLog = (heldSequences, stream = Stream.MESSAGE) =>
  heldSequences.reduce(addHeldSequence, {...createLogState(), stream});

const requestGapsFor = (log, durationMs) =>
  [...range(0, durationMs, 10 * MINUTE_MS), durationMs].reduce(expireGaps, log);

test('merges sequence numbers that arrive out of order', () => {
  expect(createLog([3, 1, 7, 2]).heldRanges).toEqual([
    [1, 3],
    [7, 7],
  ]);
});

test('finds the gaps below and above the highest held number', () => {
  const log = addKnownSequence(createLog([2, 5]), 7);

  expect(getGaps(log)).toEqual([
    [1, 1],
    [3, 4],
    [6, 7],
  ]);
});

test('keeps a gap until the repair window has passed', () => {
  const log = requestGapsFor(createLog([1, 3]), MESSAGE_REPAIR_WINDOW_MS - 1);

  expect(getGaps(log)).toEqual([[2, 2]]);
});

test('abandons a gap after the repair window without reporting it as held', () => {
  const log = requestGapsFor(createLog([1, 3]), MESSAGE_REPAIR_WINDOW_MS);

  expect(getGaps(log)).toEqual([]);
  expect(log.heldRanges).toEqual([
    [1, 1],
    [3, 3],
  ]);
});

test('does not abandon a gap when the clock jumps past the repair window', () => {
  const log = expireGaps(expireGaps(createLog([1, 3]), 0), 2 * MESSAGE_REPAIR_WINDOW_MS);

  expect(getGaps(log)).toEqual([[2, 2]]);
});

describe.each([Stream.ROLE, Stream.STATE])('an unfillable gap in stream %i', stream => {
  const createExpiredLog = () =>
    requestGapsFor(createLog([1, 3], stream), MESSAGE_REPAIR_WINDOW_MS);

  test('is not requested forever', () => {
    expect(getGaps(createExpiredLog())).toEqual([]);
  });

  test('is requested again at the next claim', () => {
    expect(getGaps(addKnownSequence(createExpiredLog(), 3))).toEqual([[2, 2]]);
  });
});

test('ignores a claim of an implausible number', () => {
  expect(getGaps(addKnownSequence(createLog([1]), MAX_SEQUENCE))).toEqual([]);
});

test('one message with an implausible number is not the head', () => {
  expect(getHeadSequence(createLog([1, MAX_SEQUENCE, 2]))).toBe(2);
});

test('a second message near an implausible number makes it plausible', () => {
  expect(getGaps(createLog([1, 100_000, 100_002])).at(-1)).toEqual([100_001, 100_001]);
});

test('still finds new gaps after a false claim has expired', () => {
  const log = requestGapsFor(addKnownSequence(createLog([1]), 1000), MESSAGE_REPAIR_WINDOW_MS);

  expect(getGaps(addHeldSequence(log, 3))).toEqual([[2, 2]]);
});

test('does not request the ranges that a limit has dropped', () => {
  const log = limitRanges(createLog([1, 3, 5, 7]), 2);

  expect(getGaps(log)).toEqual([
    [4, 4],
    [6, 6],
  ]);
});
