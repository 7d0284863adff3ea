/**
 * Each bit plane has a magnitude threshold, half that of the plane above. `stepIndex` scales them
 * all, so that the bytes run out near the end of TARGET_PLANE, where the quality per byte peaks.
 */
import {computeInBatches} from '../batches';
import {MAX_STEP_INDEX} from './header';

const TARGET_PLANE = 1;
const MIN_STEP = 4;
const STEP_INDICES_PER_OCTAVE = 16;
// Photos differ little in how many coefficients fit in MAX_PHOTO_BYTES.
const TARGET_COEFFICIENT_COUNT = 1950;

const BASE_CUTOFF = 0.7;
const CUTOFF_PER_BIT = 0.05;

/** Returns the threshold of TARGET_PLANE. */
export const getStep = stepIndex => MIN_STEP * 2 ** (stepIndex / STEP_INDICES_PER_OCTAVE);

export const getThreshold = (stepIndex, planeIndex) =>
  getStep(stepIndex) * 2 ** (planeIndex - TARGET_PLANE);

/**
 * Returns the magnitude from which the encoder sends a coefficient that costs `bitCount` bits.
 * In TARGET_PLANE it trades error for size: cheap ones are rounded up, expensive ones are dropped.
 */
export const getCutoff = ({planeIndex, threshold}, bitCount) =>
  planeIndex === TARGET_PLANE ? threshold * (BASE_CUTOFF + CUTOFF_PER_BIT * bitCount) : threshold;

const addToHistogram = (histogram, coefficients) => {
  const {length} = coefficients;
  for (let index = 0; index < length; index++) {
    const ratio = coefficients[index] / MIN_STEP;
    if (ratio >= 1 || ratio <= -1) {
      histogram[Math.floor(STEP_INDICES_PER_OCTAVE * Math.log2(Math.abs(ratio)))] += 1;
    }
  }
};

/** Returns the highest step index that TARGET_COEFFICIENT_COUNT magnitudes reach, or 0. */
export const chooseStepIndex = async (subbands, yieldToEventLoop) => {
  const histogram = new Int32Array(MAX_STEP_INDEX + 1);
  await computeInBatches({count: subbands.length, batchSize: 1, yieldToEventLoop}, index =>
    addToHistogram(histogram, subbands[index].coefficients),
  );
  let coefficientCount = 0;
  for (let stepIndex = MAX_STEP_INDEX; stepIndex > 0; stepIndex--) {
    coefficientCount += histogram[stepIndex];
    if (coefficientCount >= TARGET_COEFFICIENT_COUNT) {
      return stepIndex;
    }
  }
  return 0;
};
