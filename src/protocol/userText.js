import AppError from '../AppError';
import {assertInRange, encodeUtf8} from './binary';
import {MAX_TEXT_BYTES} from './limits';

const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;
// In a name, these would reverse the rest of any sentence that contains it.
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

const isBlank = text => text.replace(INVISIBLE_CHARACTERS, '').trim() === '';

export const normalizeName = input =>
  input.replace(DIRECTION_OVERRIDES, '').replace(SPACES_AND_CONTROLS, ' ').trim().normalize('NFC');

/** Counts code points, which bounds the encoded size at four bytes each. */
export const getNameLength = input => [...normalizeName(input)].length;

/** Names that a reader cannot tell apart have the same key. */
export const getNameKey = name =>
  normalizeName(name.replace(INVISIBLE_CHARACTERS, '')).normalize('NFKC').toUpperCase();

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
