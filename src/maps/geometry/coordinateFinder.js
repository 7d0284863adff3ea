// Finds coordinates inside a sentence. It accepts less than the parser, so that times, prices and
// altitudes stay plain text.
import {
  DEGREE_SIGN,
  HEMISPHERE_WORDS,
  MINUS_SIGN,
  MINUTE_SIGN,
  parseCoordinates,
  SECOND_SIGN,
} from './coordinateParser';

const FRACTION = String.raw`[.,]\d+`;
const SEPARATOR = String.raw`\s?[,;/]?\s?`;
const SECONDS = String.raw`(?: ?${MINUTE_SIGN} ?| )\d\d?(?:${FRACTION})?(?: ?${SECOND_SIGN})?`;
const MINUTES = String.raw`\d\d?(?:${SECONDS}|(?:${FRACTION})?(?: ?${MINUTE_SIGN})?)`;
const ANGLE = String.raw`\d{1,3}(?:${FRACTION}(?: ?${DEGREE_SIGN})?|(?: ?${DEGREE_SIGN} ?| )${MINUTES})`;
const PRECISE_ANGLE = String.raw`${MINUS_SIGN}?\d{1,3}(?:[.,]\d{3,}${DEGREE_SIGN}?|${DEGREE_SIGN} ?${MINUTES})`;
// Such as the altitudes "1.250, 1.800".
const THOUSANDS_PAIR = String.raw`\d[.,]\d{3}${SEPARATOR}\d[.,]\d{3}(?!\d)`;
// A lone letter beside a pair would change its meaning. "e" and "o" are also words, and are harmless.
const LETTER = '[NSEWOnsw]';

const PATTERNS = [
  String.raw`[Gg]eo:\S*[\w)]`,
  String.raw`\d\d? ?[A-Za-z] ?0?\d{6}[ ,;/]+\d{6,8}`,
  String.raw`\d\d?[A-Za-z] ?[A-Za-z]{2} ?(?:\d{3,5} \d{3,5}|\d{6,10})`,
  `[NSEWnsew] ?${ANGLE}${SEPARATOR}[NSEWnsew] ?${ANGLE}`,
  `${ANGLE} ?[NSEWnsew]${SEPARATOR}${ANGLE} ?[NSEWnsew]`,
  String.raw`(?<!(?:^|\s)${LETTER} )(?!${THOUSANDS_PAIR})${PRECISE_ANGLE}${SEPARATOR}${PRECISE_ANGLE}(?! ${LETTER}\b)`,
];
// A match neither starts nor ends inside a word or a number.
const COORDINATES = new RegExp(
  String.raw`(?<!\w|${MINUS_SIGN}|${DEGREE_SIGN}|\d[.,])(?:${PATTERNS.join('|')})(?!\w|[.,]\d|${DEGREE_SIGN}|(?:${MINUTE_SIGN}|${SECOND_SIGN}) ?[\dNSEWO])`,
  'g',
);

// After a number, this word would reverse the longitude.
const WEST_WORD = new RegExp(String.raw`^ (?:${HEMISPHERE_WORDS.W.join('|')})\b`, 'i');

/** Splits `text` into parts {text, point}. `point` is null unless the part is a position. */
export const splitAtCoordinates = text => {
  const parts = [];
  let endIndex = 0;
  for (const match of text.matchAll(COORDINATES)) {
    const {point} = parseCoordinates(match[0]);
    const matchEndIndex = match.index + match[0].length;
    if (point && !WEST_WORD.test(text.slice(matchEndIndex))) {
      parts.push({text: text.slice(endIndex, match.index), point: null}, {text: match[0], point});
      endIndex = matchEndIndex;
    }
  }
  return [...parts, {text: text.slice(endIndex), point: null}].filter(part => part.text !== '');
};
