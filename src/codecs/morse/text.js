import deburr from 'lodash/deburr';

import {getAlphabet, MORSE_ALPHABET_IDS} from './alphabets';
import {formatCode, parseCode} from './code';

const UNKNOWN_LETTER = '*';
// The distress signal has no letter gaps, and is often repeated without a pause.
const DISTRESS_SIGNAL = /^(\.{3}-{3}\.{3})+$/;
const PROCEDURAL_SIGNAL_OR_CHARACTER = /<[a-z]{2}>|./gu;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f]|\ufe0f/g;

// Phone keyboards substitute typographic punctuation for the ASCII that Morse defines.
const normalizeText = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[‘’‚ʼ]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[‐–—−]/g, '-');

/** Returns the Morse letters of `character`, or null. A foreign accent is dropped: ê becomes E. */
const findLetters = (character, {signalsByCharacter}) => {
  const spelling = signalsByCharacter.has(character) ? [character] : [...deburr(character)];
  const letters = spelling.map(baseCharacter => signalsByCharacter.get(baseCharacter));
  return letters.includes(undefined) ? null : letters;
};

/** `code` omits the characters that the alphabet lacks; `unsupportedCharacters` lists each once. */
export const convertTextToCode = (text, alphabetId) => {
  const alphabet = getAlphabet(alphabetId);
  const unsupportedCharacters = new Set();

  const convertCharacter = character => {
    const letters = findLetters(character, alphabet);
    if (letters === null) {
      unsupportedCharacters.add(character);
    }
    return letters ?? [];
  };

  const words = normalizeText(text)
    .split(/\s+/)
    .map(word => (word.match(PROCEDURAL_SIGNAL_OR_CHARACTER) ?? []).flatMap(convertCharacter));
  return {code: formatCode(words), unsupportedCharacters: [...unsupportedCharacters]};
};

/** Returns `preferredId`, unless it lacks a character of `text` and another alphabet has them all. */
export const chooseAlphabetId = (text, preferredId) =>
  [preferredId, ...MORSE_ALPHABET_IDS].find(
    alphabetId => convertTextToCode(text, alphabetId).unsupportedCharacters.length === 0,
  ) ?? preferredId;

/** Returns uppercase text, with UNKNOWN_LETTER for signals that the alphabet does not define. */
export const convertCodeToText = (code, alphabetId) => {
  const {characterBySignals} = getAlphabet(alphabetId);
  const convertLetter = signals =>
    DISTRESS_SIGNAL.test(signals) ? 'SOS' : (characterBySignals.get(signals) ?? UNKNOWN_LETTER);
  return parseCode(code)
    .map(letters => letters.map(convertLetter).join(''))
    .join(' ');
};
