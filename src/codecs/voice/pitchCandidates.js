/**
 * Voiced speech repeats once per pitch period, so it correlates with a copy of itself that lags by
 * that period. Every peak of the correlation is a candidate; pitchTrack.js chooses among them.
 */
import clamp from 'lodash/clamp';

import {computeInBatches} from '../batches';
import {applyLowPass} from './filters';
import {FRAME_SAMPLES, VOICE_SAMPLE_RATE_HZ} from './frames';
import {getPitchIndex} from './pitchScale';

// The lowest harmonics are enough, so the signal is decimated. Lags are in decimated samples.
const LOW_PASS_HZ = 600;
const DECIMATION = 4;
const MIN_LAG = 4;
const MAX_LAG = 34;
const CORRELATION_SAMPLES = 48;
const PADDING_SAMPLES = 64;
const MIN_CORRELATION = 0.2;
// A narrower peak than this comes from frequencies too high to interpolate.
const MIN_PEAK_COSINE = -0.8;
const FRAMES_PER_BATCH = 40;

const decimate = (samples, frameCount) => {
  const output = new Float64Array((frameCount * FRAME_SAMPLES) / DECIMATION + 2 * PADDING_SAMPLES);
  for (let index = 0; index * DECIMATION < samples.length; index++) {
    output[PADDING_SAMPLES + index] = samples[index * DECIMATION];
  }
  return output;
};

const getFrameCenter = frameIndex =>
  PADDING_SAMPLES + ((frameIndex + 0.5) * FRAME_SAMPLES) / DECIMATION;

/** Element `index` is the sum of the squares of the samples before `index`. */
const accumulateEnergy = samples => {
  const energies = new Float64Array(samples.length + 1);
  samples.forEach((sample, index) => {
    energies[index + 1] = energies[index] + sample * sample;
  });
  return energies;
};

/** Returns the similarity, from -1 to 1, of two windows around `center` that are `lag` apart. */
const correlate = (samples, energies, center, lag) => {
  const start = center - ((CORRELATION_SAMPLES + lag) >> 1);
  const end = start + CORRELATION_SAMPLES;
  let productSum = 0;
  for (let index = start; index < end; index++) {
    productSum += samples[index] * samples[index + lag];
  }
  const energy = energies[end] - energies[start];
  const laggedEnergy = energies[end + lag] - energies[start + lag];
  return productSum / Math.sqrt(energy * laggedEnergy + 1);
};

/**
 * Locates a peak between whole lags, at the top of the cosine through three correlations.
 * A parabola would underestimate the narrow peaks of open vowels, and cause octave errors.
 */
const refinePeak = (lag, before, peak, after) => {
  const anglePerLag = Math.acos(Math.max(MIN_PEAK_COSINE, (before + after) / (2 * peak)));
  const offsetAngle = Math.atan2(after - before, 2 * peak * Math.sin(anglePerLag));
  const exactLag = lag + clamp(offsetAngle / (anglePerLag + Number.EPSILON), -0.5, 0.5);
  return {
    pitchIndex: getPitchIndex(VOICE_SAMPLE_RATE_HZ / (DECIMATION * exactLag)),
    correlation: Math.min(1, peak / Math.cos(offsetAngle)),
  };
};

const findPeaks = (samples, energies, center) => {
  const peaks = [];
  let before = correlate(samples, energies, center, MIN_LAG - 1);
  let current = correlate(samples, energies, center, MIN_LAG);
  for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
    const after = correlate(samples, energies, center, lag + 1);
    if (current >= MIN_CORRELATION && current > before && current >= after) {
      peaks.push(refinePeak(lag, before, current, after));
    }
    before = current;
    current = after;
  }
  return peaks;
};

/** Returns an array of `{pitchIndex, correlation}` for each frame. */
export const findPitchCandidates = async (samples, frameCount, yieldToEventLoop) => {
  const lowPassed = applyLowPass(applyLowPass(samples, LOW_PASS_HZ), LOW_PASS_HZ);
  await yieldToEventLoop();
  const decimated = decimate(lowPassed, frameCount);
  const energies = accumulateEnergy(decimated);
  await yieldToEventLoop();
  return computeInBatches(
    {count: frameCount, batchSize: FRAMES_PER_BATCH, yieldToEventLoop},
    frameIndex => findPeaks(decimated, energies, getFrameCenter(frameIndex)),
  );
};
