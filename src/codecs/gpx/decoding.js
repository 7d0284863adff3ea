import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';

import AppError from '../../AppError';
import {computeInBatches} from '../batches';
import {GpxErrorCode} from './errors';

const CHUNK_BYTES = 65_536;
const ROOT_START_TAG = /<([\w.-]+:)?gpx[\s/>]/;
const ENCODING_DECLARATION = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]{1,40})["']/;
// UTF-16 without a byte order mark and ISO-2022 can be valid UTF-8, with characters that XML forbids.
const MISDECODED_SEQUENCES = ['<\0', '\x1b'];

/**
 * Resolves with null if `bytes` are not valid in `encoding`. An incomplete last character is
 * dropped, so that the reader reports the truncation.
 */
const decodeStrictly = async (bytes, encoding, yieldToEventLoop) => {
  const count = Math.ceil(bytes.length / CHUNK_BYTES);
  try {
    const decoder = new TextDecoder(encoding, {fatal: true});
    const decodeChunk = index =>
      decoder.decode(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES), {
        stream: true,
      });
    return (await computeInBatches({count, batchSize: 1, yieldToEventLoop}, decodeChunk)).join('');
  } catch {
    return null;
  }
};

/**
 * Resolves with the text of a GPX file in UTF-8, or in UTF-16 with a byte order mark. Another format
 * is refused after its first chunk.
 */
export const decodeGpxText = async (bytes, yieldToEventLoop) => {
  const encoding = getBOMEncoding(bytes) ?? 'utf-8';
  const head = new TextDecoder(encoding)
    .decode(bytes.subarray(0, CHUNK_BYTES))
    .replaceAll('\0', '');
  if (!ROOT_START_TAG.test(head)) {
    const message = `the first ${CHUNK_BYTES} bytes have no gpx element`;
    throw new AppError(GpxErrorCode.WRONG_FORMAT, message);
  }
  const text = await decodeStrictly(bytes, encoding, yieldToEventLoop);
  if (text === null || MISDECODED_SEQUENCES.some(sequence => text.includes(sequence))) {
    // The declaration is not used to decode, because an editor that saves as UTF-8 leaves it unchanged.
    const details = {encoding: (ENCODING_DECLARATION.exec(head)?.[1] ?? encoding).toUpperCase()};
    const message = `text must be valid ${encoding}, got a file declared as ${details.encoding}`;
    throw new AppError(GpxErrorCode.UNSUPPORTED_ENCODING, message, details);
  }
  return text;
};
