/**
 * Converts between RGBA and three channels: brightness (luma), and the differences of blue and red
 * from it (chroma). The eye resolves color less sharply, so a chroma sample covers 2x2 pixels.
 */
import {computeInBatches} from '../batches';

const RED_SHARE = 0.299;
const GREEN_SHARE = 0.587;
const BLUE_SHARE = 0.114;
// All channels are coded to the same precision, so these gains set the share of bytes for color.
const BLUE_GAIN = 0.73;
const RED_GAIN = 0.92;
const WHITE = 255;
const MID_GRAY = 128;
const OPAQUE = 255;
const ROWS_PER_BATCH = 32;

const createChannel = (width, height, isChroma) => ({
  width,
  height,
  isChroma,
  samples: new Float64Array(width * height),
});

/** Returns the channels [luma, blue chroma, red chroma] of a mid-gray image. */
export const createChannels = ({width, height}) => {
  const createChroma = () => createChannel(Math.ceil(width / 2), Math.ceil(height / 2), true);
  return [createChannel(width, height, false), createChroma(), createChroma()];
};

const splitRow = ({width, height, data}, channels, y) => {
  const [lumas, blueChromas, redChromas] = channels.map(channel => channel.samples);
  const chromaRowStart = (y >> 1) * channels[1].width;
  // With an odd size, the last chroma row or column covers one pixel instead of two.
  const rowShare = y === height - 1 && y % 2 === 0 ? 1 : 0.5;
  for (let x = 0; x < width; x++) {
    const index = y * width + x;
    const red = data[4 * index];
    const blue = data[4 * index + 2];
    const opacity = data[4 * index + 3] / OPAQUE;
    const luma = RED_SHARE * red + GREEN_SHARE * data[4 * index + 1] + BLUE_SHARE * blue;
    lumas[index] = opacity * luma + (1 - opacity) * WHITE - MID_GRAY;

    const columnShare = x === width - 1 && x % 2 === 0 ? 1 : 0.5;
    const share = opacity * rowShare * columnShare;
    blueChromas[chromaRowStart + (x >> 1)] += share * BLUE_GAIN * (blue - luma);
    redChromas[chromaRowStart + (x >> 1)] += share * RED_GAIN * (red - luma);
  }
};

const mergeRow = ({width, data}, channels, y) => {
  const [lumas, blueChromas, redChromas] = channels.map(channel => channel.samples);
  const chromaRowStart = (y >> 1) * channels[1].width;
  for (let x = 0; x < width; x++) {
    const index = y * width + x;
    const chromaIndex = chromaRowStart + (x >> 1);
    const luma = lumas[index] + MID_GRAY;
    const red = luma + redChromas[chromaIndex] / RED_GAIN;
    const blue = luma + blueChromas[chromaIndex] / BLUE_GAIN;
    data[4 * index] = red;
    data[4 * index + 1] = (luma - RED_SHARE * red - BLUE_SHARE * blue) / GREEN_SHARE;
    data[4 * index + 2] = blue;
  }
};

/** Transparent pixels are composited on white. */
export const splitIntoChannels = async (image, yieldToEventLoop) => {
  const channels = createChannels(image);
  await computeInBatches({count: image.height, batchSize: ROWS_PER_BATCH, yieldToEventLoop}, y =>
    splitRow(image, channels, y),
  );
  return channels;
};

/** Returns an opaque RGBA image. */
export const mergeChannels = async (channels, yieldToEventLoop) => {
  const [{width, height}] = channels;
  const image = {width, height, data: new Uint8ClampedArray(4 * width * height).fill(OPAQUE)};
  await computeInBatches({count: height, batchSize: ROWS_PER_BATCH, yieldToEventLoop}, y =>
    mergeRow(image, channels, y),
  );
  return image;
};
