/**
 * The envelope of a frame is its loudness in BAND_COUNT frequency bands; it tells one speech
 * sound from another. Bands follow the mel scale: narrow at low frequencies, as in the ear.
 */
import sum from 'lodash/sum';
import times from 'lodash/times';

export const BAND_COUNT = 24;

const LOWEST_BAND_HZ = 120;
const HIGHEST_BAND_HZ = 3700;
const MEL_CORNER_HZ = 500;
const EMPHASIS_CORNER_HZ = 600;
const LOUDNESS_EXPONENT = 0.1;
const SILENCE_DB = -62;

const convertHzToMel = hz => Math.log(1 + hz / MEL_CORNER_HZ);

const LOWEST_BAND_MEL = convertHzToMel(LOWEST_BAND_HZ);
const BAND_SPACING_MEL = (convertHzToMel(HIGHEST_BAND_HZ) - LOWEST_BAND_MEL) / (BAND_COUNT - 1);
const SILENCE_POWER = 10 ** (SILENCE_DB / 10);
const MIN_POWER = SILENCE_POWER / 1000;
const SILENCE_LOUDNESS = SILENCE_POWER ** LOUDNESS_EXPONENT;

/** A band position is a band index that may be fractional. */
export const getBandHz = bandPosition =>
  MEL_CORNER_HZ * (Math.exp(LOWEST_BAND_MEL + bandPosition * BAND_SPACING_MEL) - 1);

export const getBandPosition = hz => (convertHzToMel(hz) - LOWEST_BAND_MEL) / BAND_SPACING_MEL;

/** Power gains that keep the weak high bands of speech from being rounded to silence. */
export const BAND_EMPHASES = times(
  BAND_COUNT,
  bandIndex => 1 + (getBandHz(bandIndex) / EMPHASIS_CORNER_HZ) ** 2,
);

/** Maps a power from 0 to 1 to a scale on which equal errors are about equally audible. */
export const convertPowerToLoudness = power =>
  (power + SILENCE_POWER) ** LOUDNESS_EXPONENT - SILENCE_LOUDNESS;

/** The inverse of convertPowerToLoudness and of the emphasis. The result is above 0. */
const getBandPower = (loudness, bandIndex) => {
  const power = (Math.max(0, loudness) + SILENCE_LOUDNESS) ** (1 / LOUDNESS_EXPONENT);
  return (power - SILENCE_POWER + MIN_POWER) / BAND_EMPHASES[bandIndex];
};

export const convertEnvelopeToLogAmplitudes = envelope =>
  envelope.map((loudness, bandIndex) => Math.log(getBandPower(loudness, bandIndex)) / 2);

export const getEnvelopeAmplitude = envelope => Math.sqrt(sum(envelope.map(getBandPower)));
