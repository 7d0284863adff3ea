// A pitch is an index on a musical scale. A frame without pitch, such as "s", is unvoiced.
import clamp from 'lodash/clamp';

export const UNVOICED = 0;
export const PITCH_STEPS_PER_OCTAVE = 24;
export const MAX_PITCH_INDEX = 3 * PITCH_STEPS_PER_OCTAVE;

const MIN_PITCH_HZ = 60;

export const getPitchHz = pitchIndex =>
  MIN_PITCH_HZ * 2 ** ((pitchIndex - 1) / PITCH_STEPS_PER_OCTAVE);

/** The result is not rounded. */
export const getPitchIndex = pitchHz =>
  clamp(1 + PITCH_STEPS_PER_OCTAVE * Math.log2(pitchHz / MIN_PITCH_HZ), 1, MAX_PITCH_INDEX);
