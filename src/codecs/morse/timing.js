import {MINUTE_MS} from '../../timeUnits';
import {parseCode} from './code';

// The standard word PARIS, with its word gap, is 50 units long.
const UNITS_PER_WORD = 50;
const SIGNAL_UNITS = {'.': 1, '-': 3};
const SIGNAL_GAP_UNITS = 1;
const LETTER_GAP_UNITS = 3;
const WORD_GAP_UNITS = 7;

// A beginner with gloves presses and pauses longer than the standard, at any selected speed.
const KEY_DASH_THRESHOLD = {units: 2, minMs: 250};
const KEY_LETTER_TIMEOUT = {units: 6, minMs: 700};
const KEY_WORD_TIMEOUT = {units: 16, minMs: 2000};

const getUnitMs = wordsPerMinute => {
  if (!Number.isFinite(wordsPerMinute) || wordsPerMinute <= 0) {
    throw new RangeError(`wordsPerMinute must be a positive number, got ${wordsPerMinute}`);
  }
  return Math.round(MINUTE_MS / (UNITS_PER_WORD * wordsPerMinute));
};

const joinWithGap = (patterns, gapUnits) =>
  patterns.flatMap((pattern, index) => (index === 0 ? pattern : [gapUnits, ...pattern]));

const getLetterUnits = letter =>
  joinWithGap(
    [...letter].map(signal => [SIGNAL_UNITS[signal]]),
    SIGNAL_GAP_UNITS,
  );

const getWordUnits = letters => joinWithGap(letters.map(getLetterUnits), LETTER_GAP_UNITS);

/** Returns [onMs, offMs, ..., onMs] with standard timing. */
export const getMorseTimings = (code, wordsPerMinute) => {
  const unitMs = getUnitMs(wordsPerMinute);
  const pattern = joinWithGap(parseCode(code).map(getWordUnits), WORD_GAP_UNITS);
  return pattern.map(units => units * unitMs);
};

const getKeyDurationMs = ({units, minMs}, wordsPerMinute) =>
  Math.max(minMs, units * getUnitMs(wordsPerMinute));

/** Returns '.' or '-' for a key that was held for `pressMs`. */
export const classifyKeyPress = (pressMs, wordsPerMinute) =>
  pressMs < getKeyDurationMs(KEY_DASH_THRESHOLD, wordsPerMinute) ? '.' : '-';

/** Returns the times after a key release at which the letter and the word are complete. */
export const getKeyTimeouts = wordsPerMinute => ({
  letterTimeoutMs: getKeyDurationMs(KEY_LETTER_TIMEOUT, wordsPerMinute),
  wordTimeoutMs: getKeyDurationMs(KEY_WORD_TIMEOUT, wordsPerMinute),
});
