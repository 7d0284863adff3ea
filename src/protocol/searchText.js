import compact from 'lodash/compact';
import deburr from 'lodash/deburr';
import uniq from 'lodash/uniq';

import {convertCodeToText} from '../codecs/morse';

const MARKS_AND_INVISIBLE_CHARACTERS = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;
const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const APOSTROPHES = /[‘’ʼ`]/g;
// Morse has no alphabet of its own. Without accents, every other alphabet equals one of these.
const SEARCHED_MORSE_ALPHABET_IDS = ['en', 'uk'];

/** Returns `text` in lowercase, without accents and with single spaces. */
export const foldText = text =>
  deburr(text.normalize('NFKD').toLowerCase())
    .replace(MARKS_AND_INVISIBLE_CHARACTERS, '')
    .replace(APOSTROPHES, "'")
    .replace(SPACES_AND_CONTROLS, ' ')
    .trim();

export const getSearchTerms = query => uniq(compact(foldText(query).split(' ')));

export const hasAllTerms = (text, terms) => terms.every(term => foldText(text).includes(term));

/**
 * Returns the folded words of `content`. A content without words, such as a photo or a sticker,
 * gets its type in uppercase instead, which no search term can match.
 */
export const getSearchText = content => {
  const text =
    content.type === 'morse'
      ? SEARCHED_MORSE_ALPHABET_IDS.map(id => convertCodeToText(content.code, id)).join(' ')
      : (content.text ?? content.name);
  return text ? foldText(text) : (content.sticker ?? content.type).toUpperCase();
};
