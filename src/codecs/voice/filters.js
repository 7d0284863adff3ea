// Second-order Butterworth filters, with the coefficient names of the biquad literature.
import {VOICE_SAMPLE_RATE_HZ} from './frames';

const applyBiquad = (samples, {b0, b1, b2, a1, a2}) => {
  const {length} = samples;
  const output = new Float64Array(length);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < length; index++) {
    const input = samples[index];
    const filtered = b0 * input + state1;
    state1 = b1 * input - a1 * filtered + state2;
    state2 = b2 * input - a2 * filtered;
    output[index] = filtered;
  }
  return output;
};

const getFeedbackCoefficients = cutoffHz => {
  const angle = (2 * Math.PI * cutoffHz) / VOICE_SAMPLE_RATE_HZ;
  const damping = Math.sin(angle) / Math.SQRT2;
  return {a1: (-2 * Math.cos(angle)) / (1 + damping), a2: (1 - damping) / (1 + damping)};
};

/** Attenuates the frequencies above `cutoffHz`. */
export const applyLowPass = (samples, cutoffHz) => {
  const {a1, a2} = getFeedbackCoefficients(cutoffHz);
  const gain = (1 + a1 + a2) / 4;
  return applyBiquad(samples, {b0: gain, b1: 2 * gain, b2: gain, a1, a2});
};

/** Attenuates the frequencies below `cutoffHz`. */
export const applyHighPass = (samples, cutoffHz) => {
  const {a1, a2} = getFeedbackCoefficients(cutoffHz);
  const gain = (1 - a1 + a2) / 4;
  return applyBiquad(samples, {b0: gain, b1: -2 * gain, b2: gain, a1, a2});
};
