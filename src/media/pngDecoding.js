import {decode} from 'fast-png';

const OPAQUE = 255;
// The source channel of red, green, blue and alpha, by channel count.
const CHANNEL_LAYOUTS = {1: [0, 0, 0], 2: [0, 0, 0, 1], 3: [0, 1, 2], 4: [0, 1, 2, 3]};

const expandPalette = ({data, palette}, rgba) =>
  data.forEach((colorIndex, pixelIndex) => rgba.set(palette[colorIndex], 4 * pixelIndex));

const expandChannels = ({width, height, data, channels, depth}, rgba) => {
  const pixelCount = width * height;
  CHANNEL_LAYOUTS[channels].forEach((sourceChannel, targetChannel) => {
    for (let index = 0; index < pixelCount; index++) {
      rgba[4 * index + targetChannel] = data[channels * index + sourceChannel] >> (depth - 8);
    }
  });
};

/** Decodes a grayscale, palette, RGB or RGBA PNG file to 8-bit RGBA. */
export const decodePng = async (bytes, yieldToEventLoop) => {
  const png = decode(bytes);
  // fast-png 6.2.0 returns wrong pixels, without an error, when several share a byte.
  if (png.depth < 8) {
    throw new RangeError(`PNG depth must be 8 or 16 bits, got ${png.depth}`);
  }
  await yieldToEventLoop();

  const data = new Uint8Array(4 * png.width * png.height).fill(OPAQUE);
  const expandPixels = png.palette && png.channels === 1 ? expandPalette : expandChannels;
  expandPixels(png, data);
  await yieldToEventLoop();
  return {width: png.width, height: png.height, data};
};
