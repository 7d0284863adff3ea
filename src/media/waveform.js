import times from 'lodash/times';

const BAR_COUNT = 40;

/** Reduces frame amplitudes to BAR_COUNT bar heights from 0 to 1. */
export const createWaveform = amplitudes => {
  const framesPerBar = amplitudes.length / BAR_COUNT;
  const barAmplitudes = times(BAR_COUNT, barIndex => {
    const start = Math.floor(barIndex * framesPerBar);
    const end = Math.ceil((barIndex + 1) * framesPerBar);
    return Math.max(0, ...amplitudes.slice(start, end));
  });
  const peakAmplitude = Math.max(Number.EPSILON, ...barAmplitudes);
  // The square root keeps quiet syllables visible beside loud ones.
  return barAmplitudes.map(amplitude => Math.sqrt(amplitude / peakAmplitude));
};
