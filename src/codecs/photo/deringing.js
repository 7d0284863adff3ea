/**
 * Missing coefficients leave faint ripples (ringing) beside edges, and soften them. This filter
 * pulls adjacent samples together where they differ little, and pushes them apart at an edge.
 */
import {computeInBatches} from '../batches';

const STRENGTH = 0.3;
// A difference of more than this many steps is an edge, not a coding error.
const EDGE_STEPS = 0.55;
const ROWS_PER_BATCH = 32;

const getCorrection = (difference, edgeDifference) => {
  const edgeRatio = (difference * difference) / (edgeDifference * edgeDifference);
  return (STRENGTH * difference * (1 - edgeRatio)) / ((1 + edgeRatio) * (1 + edgeRatio));
};

/** Filters each sample from `start` to before `end`, paired with the one `distance` after it. */
const filterPairs = ({source, samples, edgeDifference}, start, end, distance) => {
  for (let index = start; index < end; index++) {
    const correction = getCorrection(source[index + distance] - source[index], edgeDifference);
    samples[index] += correction;
    samples[index + distance] -= correction;
  }
};

export const reduceRinging = async ({width, height, samples}, step, yieldToEventLoop) => {
  const filter = {source: samples.slice(), samples, edgeDifference: EDGE_STEPS * step};
  await computeInBatches({count: height, batchSize: ROWS_PER_BATCH, yieldToEventLoop}, y => {
    const rowEnd = (y + 1) * width;
    filterPairs(filter, y * width, rowEnd - 1, 1);
    if (y < height - 1) {
      filterPairs(filter, y * width, rowEnd, width);
    }
  });
};
