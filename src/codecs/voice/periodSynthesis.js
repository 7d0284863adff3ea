/**
 * Builds one pitch period of a segment's waveform: a sum of harmonics (sine waves at multiples of
 * the pitch) whose amplitudes follow the envelope. One FFT computes the whole sum.
 */
import Fft from 'fft.js';

import {convertEnvelopeToLogAmplitudes, getBandPosition} from './bands';
import {computeBandPhases, createPhaseMatrix} from './minimumPhase';
import {interpolateAt} from './vectors';

const PERIOD_POINTS = 256;
const MAX_HARMONIC_HZ = 3850;
// Real voices are breathy at high frequencies, so the phases there become increasingly random.
const BREATHY_FROM_HZ = 1500;
const BREATHY_HZ_PER_RADIAN = 800;

/** A Lehmer generator from -0.5 to 0.5. Its fixed seed makes a note sound the same everywhere. */
const createNoiseGenerator = () => {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 16807) % modulus;
    return state / modulus - 0.5;
  };
};

/** Returns a function from a segment to its period, which is valid until the next call. */
export const createPeriodSynthesizer = () => {
  const fft = new Fft(PERIOD_POINTS);
  const phaseMatrix = createPhaseMatrix();
  const getNoise = createNoiseGenerator();
  // Both hold complex numbers, as pairs of a real and an imaginary part.
  const harmonics = new Float64Array(2 * PERIOD_POINTS);
  const period = new Float64Array(2 * PERIOD_POINTS);

  const getVoicedPhase = (minimumPhase, hz) =>
    hz > BREATHY_FROM_HZ
      ? minimumPhase + (getNoise() * (hz - BREATHY_FROM_HZ)) / BREATHY_HZ_PER_RADIAN
      : minimumPhase;

  return ({isVoiced, pitchHz, envelope}) => {
    const logAmplitudes = convertEnvelopeToLogAmplitudes(envelope);
    const bandPhases = isVoiced ? computeBandPhases(phaseMatrix, logAmplitudes) : null;
    // A higher pitch has fewer harmonics to share the power of a band.
    const gain = Math.sqrt(pitchHz);
    harmonics.fill(0);
    for (let harmonic = 1; harmonic * pitchHz < MAX_HARMONIC_HZ; harmonic++) {
      const hz = harmonic * pitchHz;
      const bandPosition = getBandPosition(hz);
      const amplitude = gain * Math.exp(interpolateAt(logAmplitudes, bandPosition));
      const phase = isVoiced
        ? getVoicedPhase(interpolateAt(bandPhases, bandPosition), hz)
        : 2 * Math.PI * getNoise();
      harmonics[2 * harmonic] = amplitude * Math.cos(phase);
      harmonics[2 * harmonic + 1] = -amplitude * Math.sin(phase);
    }
    fft.transform(period, harmonics);
    return period;
  };
};

/** Adds repetitions of `period`, multiplied by `fade`, to the start of `output`. */
export const addRepeatedPeriod = (output, {period, fade, startCycles, cyclesPerSample}) => {
  const {length} = fade;
  const pointsPerSample = cyclesPerSample * PERIOD_POINTS;
  const wrapMask = PERIOD_POINTS - 1;
  let position = (startCycles - Math.floor(startCycles)) * PERIOD_POINTS;
  for (let index = 0; index < length; index++) {
    const pointIndex = position | 0;
    const before = period[2 * (pointIndex & wrapMask)];
    const after = period[2 * ((pointIndex + 1) & wrapMask)];
    output[index] += fade[index] * (before + (position - pointIndex) * (after - before));
    position += pointsPerSample;
  }
};
