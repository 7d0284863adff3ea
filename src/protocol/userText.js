import unhomoglyph from 'unhomoglyph';
import {countGraphemes} from 'unicode-segmenter/grapheme';

import AppError from '../AppError';
import {assertInRange, encodeUtf8} from './binary';
import {MAX_TEXT_BYTES} from './limits';

const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;
// In a name, these would reverse the rest of any sentence that contains it.
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

// One grapheme can have any number of code points, so a name also has a limit in bytes.
const MAX_BYTES_PER_CHARACTER = 4;

const isBlank = text => text.replace(INVISIBLE_CHARACTERS, '').trim() === '';

export const normalizeName = input =>
  input.replace(DIRECTION_OVERRIDES, '').replace(SPACES_AND_CONTROLS, ' ').trim().normalize('NFC');

/** Counts graphemes, so a flag or an accented letter counts as one. */
export const getNameLength = input => countGraphemes(normalizeName(input));

const getVisibleName = name =>
  normalizeName(name.replace(INVISIBLE_CHARACTERS, '')).normalize('NFKC');

/** The roster's callsign suffixes depend on this key, so it must not change between versions. */
export const getNameKey = name => getVisibleName(name).toUpperCase();

/** Compares without case, which finds "Bob" and "B0b", and with it, which finds "Ian" and "lan". */
export const areNamesAlike = (firstName, secondName) =>
  [getNameKey, getVisibleName].some(
    getForm => unhomoglyph(getForm(firstName)) === unhomoglyph(getForm(secondName)),
  );

/** Returns the AppError that `parseName` would throw, or null. */
export const findNameError = (input, maxLength) => {
  const length = getNameLength(input);
  if (isBlank(normalizeName(input))) {
    return new AppError('NAME_EMPTY', 'name must have a visible character');
  }
  if (length > maxLength) {
    const message = `name length must be at most ${maxLength}, got ${length}`;
    return new AppError('NAME_TOO_LONG', message, {maxLength});
  }
  const byteCount = encodeUtf8(normalizeName(input)).length;
  const maxByteCount = maxLength * MAX_BYTES_PER_CHARACTER;
  if (byteCount > maxByteCount) {
    const message = `name must be at most ${maxByteCount} bytes, got ${byteCount}`;
    return new AppError('NAME_TOO_LARGE', message);
  }
  return null;
};

export const parseName = (input, maxLength) => {
  const error = findNameError(input, maxLength);
  if (error) {
    throw error;
  }
  return normalizeName(input);
};

export const readName = (reader, maxLength) => parseName(reader.string(), maxLength);

const normalizeText = input => (isBlank(normalizeName(input)) ? '' : input.trim().normalize('NFC'));

export const getTextByteCount = input => encodeUtf8(normalizeText(input)).length;

export const encodeText = input => {
  const bytes = encodeUtf8(normalizeText(input));
  if (bytes.length > MAX_TEXT_BYTES) {
    const message = `text must be at most ${MAX_TEXT_BYTES} bytes, got ${bytes.length}`;
    throw new AppError('TEXT_TOO_LONG', message);
  }
  assertInRange('text byte count', bytes.length, 1, MAX_TEXT_BYTES);
  return bytes;
};
