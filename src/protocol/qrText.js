import {equalBytes} from '@noble/ciphers/utils.js';
import {sha256} from '@noble/hashes/sha2.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {base32nopad} from '@scure/base';

import AppError from '../AppError';
import {decodeOrNull} from './binary';

// The text is RIDGECALL:<version>:<type>:<base32>, which fits QR's compact alphanumeric mode.
const PREFIX = 'RIDGECALL';
// Version 2 only adds to version 1, which is still read.
const FORMAT_VERSION = 2;
const CHECKSUM_BYTES = 4;
const MAX_TEXT_LENGTH = 1000;
const WRONG_TYPE_ERROR_CODES = new Map([
  ['CARD', 'CODE_IS_CARD'],
  ['WELCOME', 'CODE_IS_WELCOME'],
]);

const computeChecksum = bytes => sha256(bytes).subarray(0, CHECKSUM_BYTES);

const decodeCheckedBytes = base32Text => {
  let bytes;
  try {
    bytes = base32nopad.decode(base32Text);
  } catch {
    // An invalid letter or length is reported as a plain Error.
    return null;
  }
  const content = bytes.slice(0, -CHECKSUM_BYTES);
  return equalBytes(computeChecksum(content), bytes.slice(-CHECKSUM_BYTES)) ? content : null;
};

export const encodeQrText = (type, bytes) => {
  const base32Text = base32nopad.encode(concatBytes(bytes, computeChecksum(bytes)));
  return [PREFIX, FORMAT_VERSION, type, base32Text].join(':');
};

/** Returns the result of `readValue(reader)`, or throws an AppError that names what is wrong. */
export const decodeQrText = (text, expectedType, readValue) => {
  const [prefix, version, type, base32Text = ''] = text.slice(0, MAX_TEXT_LENGTH).split(':');
  if (prefix !== PREFIX) {
    throw new AppError('CODE_FOREIGN', `QR text must start with ${PREFIX}`);
  }
  if (Number(version) > FORMAT_VERSION) {
    throw new AppError(
      'CODE_NEEDS_UPDATE',
      `QR version must be at most ${FORMAT_VERSION}, got ${version}`,
    );
  }
  if (type !== expectedType && WRONG_TYPE_ERROR_CODES.has(type)) {
    const message = `QR type must be ${expectedType}, got ${type}`;
    throw new AppError(WRONG_TYPE_ERROR_CODES.get(type), message);
  }
  const bytes = type === expectedType ? decodeCheckedBytes(base32Text) : null;
  const value = bytes && decodeOrNull(bytes, readValue);
  if (!value) {
    throw new AppError('CODE_DAMAGED', `QR text is not a valid ${expectedType}`);
  }
  return value;
};
