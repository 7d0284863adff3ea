/**
 * Rounds each DCT coefficient to a whole number of steps, its level, and codes it. The model is
 * chosen, with integers only, by the level to expect: from the same coefficient in earlier blocks
 * and from its neighbors in this block.
 */
import times from 'lodash/times';

import {computeInBatches} from '../batches';
import {codeUnary, codeUniformBit, getBitLength} from '../integerCoding';
import {createBitModel, createBitModels, getExtraBitsForOne} from '../rangeCoder';
import {BAND_COUNT} from './bands';
import {BLOCK_COEFFICIENT_COUNT} from './blockTransform';

const MAX_LEVEL = 127;
const BLOCKS_PER_BATCH = 10;

// Expected levels are fixed-point numbers in which LEVEL_ONE is 1.
const LEVEL_ONE = 1024;
const MAX_TRACKED_LEVEL = 7;
const AVERAGED_BLOCK_COUNT = 12;

// By class of expected level: the initial percentages above 0, 1 and 2, counted on sample speech.
const ABOVE_ZERO_PCTS = [1, 1, 3, 5, 9, 16, 26, 37, 51, 59, 70, 76, 87, 92, 97];
const ABOVE_ONE_PCTS = [2, 2, 3, 3, 4, 5, 9, 13, 22, 33, 47, 64, 79, 86, 97];
const ABOVE_TWO_PCTS = [5, 5, 5, 5, 5, 5, 6, 9, 17, 29, 41, 55, 71, 85, 95];
const PRIOR_BIT_COUNT = 128;

// Slightly below 0.5, because the lower of two levels is cheaper to code.
const ROUNDING_OFFSET = 0.45;
// The number of steps by which a coefficient must exceed 0.5, per bit that level 1 costs.
const CUTOFF_PER_BIT = 0.045;
const SIGN_AND_LEVEL_BITS = 1.3;

const createState = () => ({
  levelModelsByClass: ABOVE_ZERO_PCTS.map((pct, index) =>
    createBitModels([pct, ABOVE_ONE_PCTS[index], ABOVE_TWO_PCTS[index]], PRIOR_BIT_COUNT),
  ),
  // The first row is the block's mean envelope, whose signs depend on the speaker and microphone.
  firstRowSignModels: times(BAND_COUNT, () => createBitModel(50, 4)),
  averageLevels: times(BLOCK_COEFFICIENT_COUNT, index => {
    const rowNumber = 1 + Math.floor(index / BAND_COUNT);
    const columnNumber = 1 + (index % BAND_COUNT);
    return Math.floor((MAX_TRACKED_LEVEL * LEVEL_ONE) / (rowNumber * columnNumber));
  }),
  blockLevels: new Array(BLOCK_COEFFICIENT_COUNT).fill(0),
});

const getLevelModels = ({levelModelsByClass, averageLevels, blockLevels}, index) => {
  const column = index % BAND_COUNT;
  const average = averageLevels[index];
  const weightedSum =
    8 * average +
    3 * (column >= 1 ? blockLevels[index - 1] : average) +
    2 * (column >= 2 ? blockLevels[index - 2] : average) +
    2 * (index >= BAND_COUNT ? blockLevels[index - BAND_COUNT] : average) +
    (index >= 2 * BAND_COUNT ? blockLevels[index - 2 * BAND_COUNT] : average);
  const expectedLevel = weightedSum >> 4;
  // Class 0 is below 1/16 of a level. Squaring gives two classes for each doubling above that.
  return levelModelsByClass[getBitLength((expectedLevel * expectedLevel) >> 12)];
};

const trackLevel = ({averageLevels, blockLevels}, index, level) => {
  blockLevels[index] = Math.min(level, MAX_TRACKED_LEVEL) * LEVEL_ONE;
  const deviation = blockLevels[index] - averageLevels[index];
  averageLevels[index] += Math.floor(deviation / AVERAGED_BLOCK_COUNT);
};

/** Rounds `steps`, but down to 0 where level 1 would cost more bits than it is worth. */
const chooseLevel = (steps, aboveZeroModel) => {
  if (steps < 1 - ROUNDING_OFFSET) {
    return 0;
  }
  const bitCount = getExtraBitsForOne(aboveZeroModel) + SIGN_AND_LEVEL_BITS;
  return steps < 0.5 + CUTOFF_PER_BIT * bitCount ? 0 : Math.floor(steps + ROUNDING_OFFSET);
};

const codeSignedLevel = (coder, state, index, steps) => {
  const models = getLevelModels(state, index);
  const level = codeUnary(coder, models, chooseLevel(Math.abs(steps), models[0]), MAX_LEVEL);
  trackLevel(state, index, level);
  if (level === 0) {
    return 0;
  }
  const isNegative =
    index < BAND_COUNT
      ? coder.codeBit(state.firstRowSignModels[index], steps < 0)
      : codeUniformBit(coder, steps < 0);
  return isNegative ? -level : level;
};

/** Returns `blocks` as the decoder sees them, rounded to multiples of `step`. */
export const codeBlocks = (coder, blocks, step, yieldToEventLoop) => {
  const state = createState();
  return computeInBatches(
    {count: blocks.length, batchSize: BLOCKS_PER_BATCH, yieldToEventLoop},
    blockIndex =>
      blocks[blockIndex].map(
        (coefficient, index) => step * codeSignedLevel(coder, state, index, coefficient / step),
      ),
  );
};
