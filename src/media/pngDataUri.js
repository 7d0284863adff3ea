// fast-png's `encode` is one call that blocks for several display frames, so this writes in steps.
import {concatBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import {buf as computeCrc32} from 'crc-32';
import {deflate} from 'pako';

import {computeInBatches} from '../codecs/batches';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
// Bit depth 8, color type RGB, deflate compression, standard filters, no interlacing.
const PIXEL_FORMAT = Uint8Array.of(8, 2, 0, 0, 0);
const ROWS_PER_BATCH = 64;
// A multiple of 3, so that only the last part has base64 padding.
const BASE64_PART_BYTES = 3 * 8192;

const encodeUint32 = value => Uint8Array.of(value >> 24, value >> 16, value >> 8, value);

const createChunk = (type, data) => {
  const content = concatBytes(utf8ToBytes(type), data);
  return concatBytes(encodeUint32(data.length), content, encodeUint32(computeCrc32(content)));
};

/** Returns a filter type of 0 (none), followed by the RGB values of row `y`. */
const createScanline = ({width, data}, y) => {
  const scanline = new Uint8Array(1 + 3 * width);
  for (let x = 0; x < width; x++) {
    const offset = 4 * (y * width + x);
    scanline[3 * x + 1] = data[offset];
    scanline[3 * x + 2] = data[offset + 1];
    scanline[3 * x + 3] = data[offset + 2];
  }
  return scanline;
};

const encodePng = async (image, yieldToEventLoop) => {
  const scanlines = await computeInBatches(
    {count: image.height, batchSize: ROWS_PER_BATCH, yieldToEventLoop},
    y => createScanline(image, y),
  );
  // The file never leaves the phone, so compressing it would only cost time.
  const pixelData = deflate(concatBytes(...scanlines), {level: 0});
  await yieldToEventLoop();

  const header = concatBytes(encodeUint32(image.width), encodeUint32(image.height), PIXEL_FORMAT);
  return concatBytes(
    SIGNATURE,
    createChunk('IHDR', header),
    createChunk('IDAT', pixelData),
    createChunk('IEND', new Uint8Array()),
  );
};

/** Returns a `data:` URI of an opaque RGBA image. */
export const createPngDataUri = async (image, yieldToEventLoop) => {
  const png = await encodePng(image, yieldToEventLoop);
  await yieldToEventLoop();
  const parts = await computeInBatches(
    {count: Math.ceil(png.length / BASE64_PART_BYTES), batchSize: 1, yieldToEventLoop},
    index =>
      base64.encode(png.subarray(index * BASE64_PART_BYTES, (index + 1) * BASE64_PART_BYTES)),
  );
  return `data:image/png;base64,${parts.join('')}`;
};
