// Each function defines a part of the format in both directions, as rangeCoder.js describes.
import times from 'lodash/times';

import {codeExpGolomb, codeUniformBit, getBitLength} from '../integerCoding';
import {createBitModel, createBitModels} from '../rangeCoder';
import {assertIntegerInRange} from '../validation';

// Enough for a step halfway around the globe on the finest grid.
const MAX_DELTA_BIT_COUNT = 24;
const PRIOR_BIT_COUNT = 8;
// How often, in percent, a delta that has at least 1, 2, 3, ... bits has one more.
const HORIZONTAL_LENGTH_PCTS = [96, 90, 82, 68, 50, 40];
const VERTICAL_LENGTH_PCTS = [80, 60, 45];
const DEFAULT_LENGTH_PCT = 30;

const createLengthModels = pcts =>
  createBitModels(
    times(MAX_DELTA_BIT_COUNT, index => pcts[index] ?? DEFAULT_LENGTH_PCT),
    PRIOR_BIT_COUNT,
  );

const codeAbsoluteValue = (coder, value, maxValue) => {
  let result = 0;
  for (let shift = getBitLength(maxValue) - 1; shift >= 0; shift--) {
    result = 2 * result + Number(codeUniformBit(coder, ((value >> shift) & 1) === 1));
  }
  return result;
};

/** Returns a function that codes the deltas of one axis. A path tends to keep its direction. */
const createDeltaCoder = (coder, lengthModels) => {
  const reversalModel = createBitModel(30, PRIOR_BIT_COUNT);
  let sign = 1;
  return delta => {
    const magnitude = codeExpGolomb(coder, lengthModels, Math.abs(delta));
    if (magnitude > 0 && coder.codeBit(reversalModel, Math.sign(delta) !== sign)) {
      sign = -sign;
    }
    return sign * magnitude;
  };
};

/** Returns a function that codes each grid point relative to the previous one. */
const createPointCoder = (coder, {maxRow, maxLevel, columnCount}) => {
  const horizontalModels = createLengthModels(HORIZONTAL_LENGTH_PCTS);
  const codeRowDelta = createDeltaCoder(coder, horizontalModels);
  const codeColumnDelta = createDeltaCoder(coder, horizontalModels);
  const codeLevelDelta = createDeltaCoder(coder, createLengthModels(VERTICAL_LENGTH_PCTS));
  const hasLevelModel = createBitModel(50, 1);
  const wrapColumn = value => ((value % columnCount) + columnCount) % columnCount;
  let row = null;
  let column = null;
  let level = null;

  return (point = {}) => {
    if (row === null) {
      row = codeAbsoluteValue(coder, point.row, maxRow);
      column = wrapColumn(codeAbsoluteValue(coder, point.column, columnCount - 1));
    } else {
      const shortestDelta = wrapColumn(point.column - column + columnCount / 2) - columnCount / 2;
      row += codeRowDelta(point.row - row);
      column = wrapColumn(column + codeColumnDelta(shortestDelta));
    }
    assertIntegerInRange('row', row, 0, maxRow);
    if (!coder.codeBit(hasLevelModel, point.level !== null)) {
      return {row, column, level: null};
    }
    level =
      level === null
        ? codeAbsoluteValue(coder, point.level, maxLevel)
        : level + codeLevelDelta(point.level - level);
    assertIntegerInRange('level', level, 0, maxLevel);
    return {row, column, level};
  };
};

/**
 * Codes non-empty `segments` of grid points. A bit after each point says whether its segment ends,
 * and a bit after each segment whether another follows.
 */
export const codeSegments = (coder, {grid, maxPointCount = Infinity}, segments = []) => {
  const codePoint = createPointCoder(coder, grid);
  const segmentEndModel = createBitModel(2, 4 * PRIOR_BIT_COUNT);
  const codedSegments = [];
  let pointCount = 0;
  do {
    const points = segments[codedSegments.length] ?? [];
    const codedPoints = [];
    do {
      pointCount += 1;
      assertIntegerInRange('point count', pointCount, 1, maxPointCount);
      codedPoints.push(codePoint(points[codedPoints.length]));
    } while (
      !coder.codeBit(segmentEndModel, codedPoints.length === points.length) &&
      !coder.isExhausted()
    );
    codedSegments.push(codedPoints);
  } while (codeUniformBit(coder, codedSegments.length < segments.length));
  return codedSegments;
};
