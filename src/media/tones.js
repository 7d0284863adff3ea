import memoize from 'lodash/memoize';
import sum from 'lodash/sum';

import {encodeWav} from './wav';

const SAMPLE_RATE_HZ = 8000;
const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
const FULL_SCALE = 32767;
// A tone that starts or stops abruptly clicks.
const FADE_SAMPLES = 5 * SAMPLES_PER_MS;

const createBeep = (durationMs, {frequencyHz, volume}) => {
  const sampleCount = durationMs * SAMPLES_PER_MS;
  const anglePerSample = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  return new Int16Array(sampleCount).map((_, index) => {
    const fade = Math.min(1, index / FADE_SAMPLES, (sampleCount - index) / FADE_SAMPLES);
    return FULL_SCALE * volume * fade * Math.sin(anglePerSample * index);
  });
};

/** Returns a WAV file of `tone`, switched by `timings`: whole milliseconds [on, off, on, ...]. */
export const createToneWav = (timings, tone) => {
  const samples = new Int16Array(sum(timings) * SAMPLES_PER_MS);
  const getBeep = memoize(durationMs => createBeep(durationMs, tone));
  let startMs = 0;
  timings.forEach((durationMs, index) => {
    if (index % 2 === 0) {
      samples.set(getBeep(durationMs), startMs * SAMPLES_PER_MS);
    }
    startMs += durationMs;
  });
  return encodeWav(samples, SAMPLE_RATE_HZ);
};
