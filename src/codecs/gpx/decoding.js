import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';

import AppError from '../../AppError';
import {computeInBatches} from '../batches';
import {GpxErrorCode} from './errors';

const CHUNK_BYTES = 65_536;
const ROOT_START_TAG = /<([\w.-]+:)?gpx[\s/>]/;
const ENCODING_DECLARATION = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]{1,40})["']/;

/**
 * Resolves with null if `encoding` is unknown or `bytes` are not valid in it. An incomplete last
 * character is dropped, so that the reader reports the truncation.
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

/** Resolves with the text of a GPX file. Another format is refused after its first chunk. */
export const decodeGpxText = async (bytes, yieldToEventLoop) => {
  const unicodeEncoding = getBOMEncoding(bytes) ?? 'utf-8';
  const head = new TextDecoder(unicodeEncoding).decode(bytes.subarray(0, CHUNK_BYTES));
  if (!ROOT_START_TAG.test(head)) {
    const message = `the first ${CHUNK_BYTES} bytes have no gpx element`;
    throw new AppError(GpxErrorCode.WRONG_FORMAT, message);
  }
  // The declaration counts second, because an editor that saves as Unicode leaves it unchanged.
  const encoding = (ENCODING_DECLARATION.exec(head)?.[1] ?? unicodeEncoding).toUpperCase();
  const text =
    (await decodeStrictly(bytes, unicodeEncoding, yieldToEventLoop)) ??
    (await decodeStrictly(bytes, encoding, yieldToEventLoop));
  if (text === null) {
    const message = `the file cannot be decoded as ${encoding}`;
    throw new AppError(GpxErrorCode.UNSUPPORTED_ENCODING, message, {encoding});
  }
  return text;
};
