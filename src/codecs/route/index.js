/**
 * The route codec: segments -> simplified lines -> grid points -> range-coded deltas, and back.
 * A segment is a list of {latitude, longitude, altitudeM}. docs/media-formats.md has the format.
 */
import noop from 'lodash/noop';

import {createRangeDecoder, createRangeEncoder} from '../rangeCoder';
import {assertFormatVersion, assertIntegerInRange} from '../validation';
import {createGrid, getColumnScale} from './grid';
import {joinChunks, simplifyChunkWithProfile, splitIntoChunks} from './simplification';
import {codeSegments} from './stream';

const FORMAT_VERSION = 1;
const HEADER_BYTES = 3;
// A point of a real route takes about two bytes, so one with more points need not be encoded.
const MAX_REAL_POINTS_PER_BYTE = 1;
// Bounds the work that a crafted stream can cause.
const MAX_POINTS_PER_BYTE = 8;

/** By `detailLevel`. `maxErrorM` covers `toleranceM` and half the diagonal of a grid cell. */
export const DETAIL_LEVELS = [
  {maxErrorM: 12, toleranceM: 10, cellM: 2.5, altitudeStepM: 2},
  {maxErrorM: 25, toleranceM: 20, cellM: 6, altitudeStepM: 5},
  {maxErrorM: 50, toleranceM: 40, cellM: 12, altitudeStepM: 5},
  {maxErrorM: 100, toleranceM: 80, cellM: 25, altitudeStepM: 10},
];

const listSegmentChunks = segments =>
  segments.filter(points => points.length > 0).map(splitIntoChunks);

const assertCoordinates = ({latitude, longitude}) => {
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) {
    throw new RangeError(`point must be within ±90, ±180 degrees, got ${latitude}, ${longitude}`);
  }
};

const simplifyChunk = (points, detailLevel) => {
  points.forEach(assertCoordinates);
  return simplifyChunkWithProfile(points, DETAIL_LEVELS[detailLevel].toleranceM);
};

const encodeSimplifiedSegments = (segments, detailLevel) => {
  assertIntegerInRange('segment count', segments.length, 1, Infinity);
  const columnScale = getColumnScale(segments.flat());
  const grid = createGrid(DETAIL_LEVELS[detailLevel], columnScale);
  const gridSegments = segments.map(points => points.map(grid.quantizePoint));
  const encoder = createRangeEncoder();
  codeSegments(encoder, {grid}, gridSegments);
  return Uint8Array.from([FORMAT_VERSION, detailLevel, columnScale, ...encoder.finishStream()]);
};

/** Encodes at least one point, within the `maxErrorM` of `detailLevel`. There is no size limit. */
export const encodeRoute = (segments, {detailLevel = 0} = {}) => {
  const simplifiedSegments = listSegmentChunks(segments).map(chunks =>
    joinChunks(chunks.map(chunk => simplifyChunk(chunk, detailLevel))),
  );
  return encodeSimplifiedSegments(simplifiedSegments, detailLevel);
};

/** `encodeRoute` in time slices. Resolves with null if the stream would exceed `maxBytes`. */
export const encodeRouteWithinLimit = async (segments, options) => {
  const {maxBytes, detailLevel = 0, yieldToEventLoop = noop} = options;
  const simplifiedSegments = [];
  let pointCount = 0;
  for (const chunks of listSegmentChunks(segments)) {
    const simplifiedChunks = [];
    for (const chunk of chunks) {
      const points = simplifyChunk(chunk, detailLevel);
      simplifiedChunks.push(points);
      pointCount += points.length;
      if (pointCount > maxBytes * MAX_REAL_POINTS_PER_BYTE) {
        return null;
      }
      await yieldToEventLoop();
    }
    simplifiedSegments.push(joinChunks(simplifiedChunks));
  }
  const bytes = encodeSimplifiedSegments(simplifiedSegments, detailLevel);
  return bytes.length <= maxBytes ? bytes : null;
};

/** Returns the segments. A truncated or invalid stream throws a RangeError. */
export const decodeRoute = bytes => {
  assertFormatVersion(bytes, FORMAT_VERSION);
  const [, detailLevel, columnScale] = bytes;
  assertIntegerInRange('detail level', detailLevel, 0, DETAIL_LEVELS.length - 1);
  assertIntegerInRange('column scale', columnScale, 1, 255);
  const grid = createGrid(DETAIL_LEVELS[detailLevel], columnScale);
  const decoder = createRangeDecoder(bytes.slice(HEADER_BYTES));
  const segments = codeSegments(decoder, {grid, maxPointCount: MAX_POINTS_PER_BYTE * bytes.length});
  if (decoder.isExhausted()) {
    throw new RangeError(`route stream is truncated at ${bytes.length} bytes`);
  }
  return segments.map(points => points.map(grid.restorePoint));
};
