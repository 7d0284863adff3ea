import times from 'lodash/times';

const BAR_COUNT = 40;
// Speech peaks at about 1. This floor keeps a silent note from being scaled up to full height.
const MIN_PEAK_AMPLITUDE = 0.1;

/** Reduces frame amplitudes to BAR_COUNT bar heights from 0 to 1. */
export const createWaveform = amplitudes => {
  const framesPerBar = amplitudes.length / BAR_COUNT;
  const barAmplitudes = times(BAR_COUNT, barIndex => {
    const start = Math.floor(barIndex * framesPerBar);
    const end = Math.ceil((barIndex + 1) * framesPerBar);
    return Math.max(0, ...amplitudes.slice(start, end));
  });
  const peakAmplitude = Math.max(MIN_PEAK_AMPLITUDE, ...barAmplitudes);
  // The square root keeps quiet syllables visible beside loud ones.
  return barAmplitudes.map(amplitude => Math.sqrt(amplitude / peakAmplitude));
};
