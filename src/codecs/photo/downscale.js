import {computeInBatches} from '../batches';
import {MAX_PHOTO_SIDE_PX} from './header';

const SOURCE_PIXELS_PER_BATCH = 8192;

/** Returns the mean RGBA of a rectangle. Weighting by alpha keeps invisible colors out. */
const averagePixels = ({width, data}, left, top, right, bottom) => {
  let red = 0;
  let green = 0;
  let blue = 0;
  let alphaSum = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const offset = 4 * (y * width + x);
      const alpha = data[offset + 3];
      red += data[offset] * alpha;
      green += data[offset + 1] * alpha;
      blue += data[offset + 2] * alpha;
      alphaSum += alpha;
    }
  }
  const divisor = Math.max(1, alphaSum);
  const pixelCount = (right - left) * (bottom - top);
  return [red / divisor, green / divisor, blue / divisor, alphaSum / pixelCount];
};

/** Returns `image` with its longer side reduced to at most MAX_PHOTO_SIDE_PX. */
export const downscaleToLimit = async (image, yieldToEventLoop) => {
  const scale = MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height);
  if (scale >= 1) {
    return image;
  }
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const getLeft = x => Math.round((x * image.width) / width);
  const getTop = y => Math.round((y * image.height) / height);

  const data = new Uint8ClampedArray(4 * width * height);
  const batchSize = Math.ceil(SOURCE_PIXELS_PER_BATCH * Math.min(scale, 0.5) ** 2);
  await computeInBatches({count: width * height, batchSize, yieldToEventLoop}, index => {
    const x = index % width;
    const y = Math.floor(index / width);
    data.set(averagePixels(image, getLeft(x), getTop(y), getLeft(x + 1), getTop(y + 1)), 4 * index);
  });
  return {width, height, data};
};
