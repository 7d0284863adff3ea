/**
 * A subband is the grid of wavelet coefficients that share a channel, a level and an orientation.
 * The orientation is the direction of the edges that the coefficients respond to.
 */
import {LEVEL_COUNT, getLevelSpacings} from './wavelet';

// The parities select the even (0) or odd (1) samples of a level. `alongX, alongY` points along the
// edges, and (alongY, alongX) across them.
const AVERAGE = {parityX: 0, parityY: 0, alongX: 1, alongY: 0, isDirectional: false};
const VERTICAL = {parityX: 1, parityY: 0, alongX: 0, alongY: 1, isDirectional: true};
const HORIZONTAL = {parityX: 0, parityY: 1, alongX: 1, alongY: 0, isDirectional: true};
const DIAGONAL = {parityX: 1, parityY: 1, alongX: 1, alongY: 0, isDirectional: false};

// Per axis and level, the transform leaves even samples too small and odd ones too large by this.
const LIFTING_GAIN = 1.149604398;

const createSubband = (channel, spacing, depth, orientation) => {
  const {parityX, parityY} = orientation;
  const width = Math.ceil((channel.width - parityX * spacing) / (2 * spacing));
  const height = Math.ceil((channel.height - parityY * spacing) / (2 * spacing));
  return {
    channel,
    orientation,
    spacing,
    // 0 is the coarsest level. Subbands of equal depth have the same resolution in all channels.
    depth,
    width,
    height,
    // Scales the coefficients so that equal errors in any subband cause equal errors in the image.
    gain: LIFTING_GAIN ** (2 * (Math.log2(spacing) + 1 - parityX - parityY)),

    // The encoder's input; zero in the decoder.
    coefficients: new Float64Array(width * height),
    peakMagnitude: 0,
  };
};

/** Returns the non-empty subbands of `channels`, coarsest first. */
export const createSubbands = channels => {
  const subbands = [];
  for (let depth = 0; depth < LEVEL_COUNT; depth++) {
    const orientations = [...(depth === 0 ? [AVERAGE] : []), VERTICAL, HORIZONTAL, DIAGONAL];
    for (const channel of channels) {
      const spacing = getLevelSpacings(channel)[depth];
      if (spacing !== undefined) {
        subbands.push(
          ...orientations.map(orientation => createSubband(channel, spacing, depth, orientation)),
        );
      }
    }
  }
  return subbands.filter(subband => subband.coefficients.length > 0);
};

/** Returns the index in `channel.samples` of the coefficient at `x, y`. */
export const getSampleIndex = ({channel, spacing, orientation}, x, y) =>
  spacing * ((2 * y + orientation.parityY) * channel.width + 2 * x + orientation.parityX);

export const isInside = ({width, height}, x, y) => x >= 0 && y >= 0 && x < width && y < height;

/** Fills `coefficients` and `peakMagnitude` from the transformed channel. */
export const loadCoefficients = subband => {
  const {channel, width, height, spacing, gain, coefficients} = subband;
  let peakSquare = 0;
  for (let y = 0; y < height; y++) {
    const rowStart = getSampleIndex(subband, 0, y);
    for (let x = 0; x < width; x++) {
      const coefficient = gain * channel.samples[rowStart + 2 * spacing * x];
      coefficients[y * width + x] = coefficient;
      if (coefficient * coefficient > peakSquare) {
        peakSquare = coefficient * coefficient;
      }
    }
  }
  subband.peakMagnitude = Math.sqrt(peakSquare);
};
