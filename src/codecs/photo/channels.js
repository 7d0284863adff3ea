/**
 * Converts between RGBA and three channels: brightness (luma) and two color differences (chroma).
 * The eye resolves color less sharply, so a chroma sample covers 2x2 pixels.
 */
import {computeInBatches} from '../batches';

const ROWS_PER_BATCH = 32;
const WHITE = 255;
const MID_GRAY = 128;

const createChannel = (width, height, isChroma) => ({
  width,
  height,
  isChroma,
  samples: new Float64Array(width * height),
});

/** Returns the channels [luma, orange, green] of a mid-gray image. */
export const createChannels = ({width, height}) => {
  const createChroma = () => createChannel(Math.ceil(width / 2), Math.ceil(height / 2), true);
  return [createChannel(width, height, false), createChroma(), createChroma()];
};

const splitRow = ({width, height, data}, [luma, orange, green], y) => {
  const chromaStart = (y >> 1) * orange.width;
  // With an odd size, the last chroma row or column covers one pixel instead of two.
  const rowWeight = (y | 1) < height ? 0.5 : 1;
  for (let x = 0; x < width; x++) {
    const index = y * width + x;
    const opacity = data[4 * index + 3] / 255;
    const redValue = data[4 * index];
    const greenValue = data[4 * index + 1];
    const blueValue = data[4 * index + 2];
    const gray = (redValue + greenValue + blueValue) / 3;
    luma.samples[index] = opacity * gray + (1 - opacity) * WHITE - MID_GRAY;

    const weight = opacity * rowWeight * ((x | 1) < width ? 0.5 : 1);
    orange.samples[chromaStart + (x >> 1)] += weight * (redValue - blueValue) * 0.408248;
    green.samples[chromaStart + (x >> 1)] += weight * (greenValue - gray) * 0.707107;
  }
};

const mergeRow = ({width, data}, [luma, orange, green], y) => {
  const chromaStart = (y >> 1) * orange.width;
  for (let x = 0; x < width; x++) {
    const index = y * width + x;
    const gray = luma.samples[index] + MID_GRAY;
    const orangeValue = orange.samples[chromaStart + (x >> 1)] * 1.224745;
    const greenValue = green.samples[chromaStart + (x >> 1)] * 0.707107;
    data[4 * index] = gray + orangeValue - greenValue;
    data[4 * index + 1] = gray + 2 * greenValue;
    data[4 * index + 2] = gray - orangeValue - greenValue;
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
  const image = {width, height, data: new Uint8ClampedArray(4 * width * height).fill(255)};
  await computeInBatches({count: height, batchSize: ROWS_PER_BATCH, yieldToEventLoop}, y =>
    mergeRow(image, channels, y),
  );
  return image;
};
