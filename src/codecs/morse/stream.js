import chunk from 'lodash/chunk';

import {assertFormatVersion, assertIntegerInRange} from '../validation';
import {formatCode, parseCode} from './code';

export const MAX_MORSE_BYTES = 140;

const FORMAT_VERSION = 1;
const HEADER_BYTES = 1;

// A byte holds five base-3 digits; a digit is an index into SYMBOLS.
const LETTER_GAP = ' ';
const WORD_GAP = LETTER_GAP.repeat(2);
const SYMBOLS = [LETTER_GAP, '.', '-'];
const SYMBOLS_PER_BYTE = 5;
const MAX_BYTE_VALUE = SYMBOLS.length ** SYMBOLS_PER_BYTE - 1;

const packByte = symbols => {
  const digits = symbols.map(symbol => SYMBOLS.indexOf(symbol)).join('');
  return parseInt(digits.padEnd(SYMBOLS_PER_BYTE, '0'), SYMBOLS.length);
};

const unpackByte = byte => {
  assertIntegerInRange('Morse byte', byte, 0, MAX_BYTE_VALUE);
  const digits = byte.toString(SYMBOLS.length).padStart(SYMBOLS_PER_BYTE, '0');
  return [...digits].map(digit => SYMBOLS[digit]);
};

const packCode = code => {
  const symbols = parseCode(code)
    .map(letters => letters.join(LETTER_GAP))
    .join(WORD_GAP);
  return Uint8Array.from([FORMAT_VERSION, ...chunk(symbols, SYMBOLS_PER_BYTE).map(packByte)]);
};

const assertStreamLength = bytes =>
  assertIntegerInRange('Morse stream length', bytes.length, HEADER_BYTES + 1, MAX_MORSE_BYTES);

export const isMorseWithinLimit = code => packCode(code).length <= MAX_MORSE_BYTES;

/** Throws a RangeError if `code` has no signal or exceeds MAX_MORSE_BYTES. */
export const encodeMorse = code => {
  const bytes = packCode(code);
  assertStreamLength(bytes);
  return bytes;
};

export const decodeMorse = bytes => {
  assertStreamLength(bytes);
  assertFormatVersion(bytes, FORMAT_VERSION);
  const symbols = [...bytes.slice(HEADER_BYTES)].flatMap(unpackByte).join('');
  const words = parseCode(symbols.split(WORD_GAP).join('/'));
  if (words.length === 0) {
    throw new RangeError(`Morse stream must contain a signal, got ${symbols.length} gaps`);
  }
  return formatCode(words);
};
