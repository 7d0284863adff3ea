import {decode} from 'fast-png';

import {computeInBatches} from '../codecs/batches';

const OPAQUE = 255;
const ROWS_PER_BATCH = 32;
// The source channel of red, green, blue and alpha, by channel count.
const CHANNEL_LAYOUTS = {1: [0, 0, 0], 2: [0, 0, 0, 1], 3: [0, 1, 2], 4: [0, 1, 2, 3]};

const expandPalette = ({data, palette}, rgba, startIndex, endIndex) => {
  for (let index = startIndex; index < endIndex; index++) {
    rgba.set(palette[data[index]], 4 * index);
  }
};

const expandChannels = ({data, channels, depth}, rgba, startIndex, endIndex) => {
  CHANNEL_LAYOUTS[channels].forEach((sourceChannel, targetChannel) => {
    for (let index = startIndex; index < endIndex; index++) {
      rgba[4 * index + targetChannel] = data[channels * index + sourceChannel] >> (depth - 8);
    }
  });
};

/** Decodes a grayscale, palette, RGB or RGBA PNG file to 8-bit RGBA. */
export const decodePng = async (bytes, yieldToEventLoop) => {
  const png = decode(bytes);
  const {width, height, depth} = png;
  // fast-png 6.2.0 does not unpack pixels that share a byte.
  if (depth < 8) {
    throw new RangeError(`PNG depth must be 8 or 16 bits, got ${depth}`);
  }
  await yieldToEventLoop();

  const data = new Uint8Array(4 * width * height).fill(OPAQUE);
  const expandPixels = png.palette && png.channels === 1 ? expandPalette : expandChannels;
  await computeInBatches({count: height, batchSize: ROWS_PER_BATCH, yieldToEventLoop}, y =>
    expandPixels(png, data, y * width, (y + 1) * width),
  );
  return {width, height, data};
};
