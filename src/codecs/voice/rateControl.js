// A larger rounding step gives a smaller and rougher stream. This searches for the step that fits.
import clamp from 'lodash/clamp';

import {MAX_FRAME_COUNT} from './frames';
import {MAX_STEP_INDEX, MAX_VOICE_BYTES} from './header';
import {writeStream} from './stream';

// The proportional budget of a fraction of a second would hardly hold the header.
const MIN_BUDGET_BYTES = 24;
const ACCEPTED_BUDGET_FRACTION = 0.98;
// Extrapolating with these constants reaches the budget in about 3 trials; bisection needs 7.
const TYPICAL_STEP_INDEX = 26;
const STEP_INDICES_PER_SIZE_DOUBLING = 37;
const ESTIMATED_TRIAL_COUNT = 4;

/**
 * Returns the stream of `note` within the share of MAX_VOICE_BYTES that its duration allows or, if
 * no step achieves that, the stream at MAX_STEP_INDEX.
 */
export const writeStreamWithinBudget = async (note, yieldToEventLoop) => {
  const proportionalBytes = Math.floor(
    (MAX_VOICE_BYTES * note.pitchTrack.length) / MAX_FRAME_COUNT,
  );
  const budgetBytes = Math.max(MIN_BUDGET_BYTES, proportionalBytes);
  let fittingBytes = null;
  let lowIndex = 0;
  let highIndex = MAX_STEP_INDEX;
  let stepIndex = TYPICAL_STEP_INDEX;

  for (let trialCount = 1; lowIndex <= highIndex; trialCount++) {
    const bytes = await writeStream(note, stepIndex, yieldToEventLoop);
    const budgetFraction = bytes.length / budgetBytes;
    if (budgetFraction > 1 && stepIndex < MAX_STEP_INDEX) {
      lowIndex = stepIndex + 1;
    } else if (budgetFraction < ACCEPTED_BUDGET_FRACTION) {
      fittingBytes = bytes;
      highIndex = stepIndex - 1;
    } else {
      return bytes;
    }
    const nextIndex =
      trialCount < ESTIMATED_TRIAL_COUNT
        ? stepIndex + STEP_INDICES_PER_SIZE_DOUBLING * Math.log2(budgetFraction)
        : (lowIndex + highIndex) / 2;
    stepIndex = clamp(Math.ceil(nextIndex), lowIndex, highIndex);
  }
  return fittingBytes;
};
