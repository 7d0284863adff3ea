import Fft from 'fft.js';
import times from 'lodash/times';

import {computeInBatches} from '../batches';
import {BAND_COUNT, BAND_EMPHASES, convertPowerToLoudness, getBandHz} from './bands';
import {FRAME_SAMPLES, VOICE_SAMPLE_RATE_HZ} from './frames';
import {UNVOICED, getPitchHz} from './pitchScale';
import {interpolateAt} from './vectors';

const WINDOW_SAMPLES = 256;
const BIN_COUNT = WINDOW_SAMPLES / 2;
const BIN_HZ = VOICE_SAMPLE_RATE_HZ / WINDOW_SAMPLES;
// Limits the automatic gain, so that a silent recording is not amplified to a loud hiss.
const MIN_PEAK_POWER = 1e6;
const FRAMES_PER_BATCH = 25;

const WINDOW = times(WINDOW_SAMPLES, index => Math.sin((Math.PI * (index + 0.5)) / WINDOW_SAMPLES));
const BANDS = times(BAND_COUNT, bandIndex => ({
  centerHz: getBandHz(bandIndex),
  widthHz: getBandHz(bandIndex + 0.5) - getBandHz(bandIndex - 0.5),
  emphasis: BAND_EMPHASES[bandIndex],
}));

/** Returns the samples around a frame, faded in and out. */
const extractWindow = (samples, frameIndex) => {
  const start = (frameIndex + 0.5) * FRAME_SAMPLES - WINDOW_SAMPLES / 2;
  const windowSamples = new Float64Array(WINDOW_SAMPLES);
  for (let index = 0; index < WINDOW_SAMPLES; index++) {
    windowSamples[index] = WINDOW[index] * (samples[start + index] ?? 0);
  }
  return windowSamples;
};

/** Element `bin` is the total power of the frequency bins below `bin`. */
const computeCumulativePowers = (fft, windowSamples) => {
  const spectrum = new Float64Array(2 * WINDOW_SAMPLES);
  fft.realTransform(spectrum, windowSamples);
  const powers = new Float64Array(BIN_COUNT + 1);
  let totalPower = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    totalPower += real * real + imaginary * imaginary;
    powers[bin + 1] = totalPower;
  }
  return powers;
};

const computeBandPowers = (cumulativePowers, pitchIndex) => {
  // A band that is narrower than the pitch would fall between two harmonics.
  const minWidthHz = pitchIndex === UNVOICED ? 0 : getPitchHz(pitchIndex);
  const getPowerBelow = hz => interpolateAt(cumulativePowers, hz / BIN_HZ + 0.5);
  return BANDS.map(({centerHz, widthHz, emphasis}) => {
    const spanHz = Math.max(widthHz, minWidthHz);
    const power = getPowerBelow(centerHz + spanHz / 2) - getPowerBelow(centerHz - spanHz / 2);
    return (emphasis * power) / spanHz;
  });
};

/** Returns the envelope of each frame, relative to the loudest band of the note. */
export const analyzeEnvelopes = async (samples, pitchTrack, yieldToEventLoop) => {
  const fft = new Fft(WINDOW_SAMPLES);
  const batches = {count: pitchTrack.length, batchSize: FRAMES_PER_BATCH, yieldToEventLoop};
  const powersByFrame = await computeInBatches(batches, frameIndex => {
    const cumulativePowers = computeCumulativePowers(fft, extractWindow(samples, frameIndex));
    return computeBandPowers(cumulativePowers, pitchTrack[frameIndex]);
  });
  const peakPower = Math.max(MIN_PEAK_POWER, ...powersByFrame.map(powers => Math.max(...powers)));
  return computeInBatches(batches, frameIndex =>
    powersByFrame[frameIndex].map(power => convertPowerToLoudness(power / peakPower)),
  );
};
