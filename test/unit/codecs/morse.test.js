import {
  chooseAlphabetId,
  classifyKeyPress,
  convertCodeToText,
  convertTextToCode,
  decodeMorse,
  encodeMorse,
  getKeyTimeouts,
  getMorseTimings,
  isMorseWithinLimit,
  MAX_MORSE_BYTES,
  MORSE_ALPHABET_IDS,
} from '../../../src/codecs/morse';

const LATIN = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LETTERS_BY_ALPHABET = {
  en: LATIN,
  de: `${LATIN}ÄÖÜẞ`,
  fr: `${LATIN}ÀÇÉÈÙ`,
  es: `${LATIN}ÁÉÑÓÜ`,
  it: `${LATIN}ÀÉÈÌÒÙ`,
  pl: `${LATIN}ĄĆĘŁŃÓŚŹŻ`,
  uk: 'АБВГҐДЕЄЖЗИІЇЙКЛМНОПРСТУФХЦЧШЩЬЮЯ',
};

describe('text', () => {
  test('separates letters with a space and words with a slash', () => {
    expect(convertTextToCode('SOS 2', 'en')).toEqual({
      code: '... --- ... / ..---',
      unsupportedCharacters: [],
    });
  });

  test.each(MORSE_ALPHABET_IDS)('round-trips every character of the alphabet %s', alphabetId => {
    const text = `${LETTERS_BY_ALPHABET[alphabetId]} 0123456789 .,:;?!'"-/()=+@&_`;

    const {code} = convertTextToCode(text, alphabetId);

    expect(convertCodeToText(code, alphabetId)).toBe(text);
  });

  test.each([
    ['lowercase letters', 'hütte straße', 'HÜTTE STRAẞE', 'de'],
    ['outer and repeated spaces', ' \tAT \u00a0\n CAMP ', 'AT CAMP', 'en'],
    ['decomposed accents', 'ŁÓDŹ'.normalize('NFD'), 'ŁÓDŹ', 'pl'],
    ['decomposed Cyrillic', 'їй'.normalize('NFD'), 'ЇЙ', 'uk'],
    ['typographic punctuation', '“I’M OK” – …', '"I\'M OK" - ...', 'en'],
    ['accents without a signal', 'forêt cœur', 'FORET COEUR', 'fr'],
    ['a right-to-left mark', 'O\u200fK', 'OK', 'en'],
  ])('treats %s like clean input', (_, typedText, cleanText, alphabetId) => {
    expect(convertTextToCode(typedText, alphabetId)).toEqual(
      convertTextToCode(cleanText, alphabetId),
    );
  });

  test('omits unsupported characters and lists each once', () => {
    expect(convertTextToCode('A 😀😀 Я B', 'en')).toEqual({
      code: '.- / -...',
      unsupportedCharacters: ['😀', 'я'],
    });
  });

  test.each([
    ['de', 'Ä'],
    ['pl', 'Ą'],
    ['uk', 'Я'],
    ['en', '*'],
  ])('reads .-.- in the alphabet %s as %s', (alphabetId, expectedText) => {
    expect(convertCodeToText('.-.-', alphabetId)).toBe(expectedText);
  });

  test('reads a draft that ends in a gap', () => {
    expect(convertCodeToText('--- -.- / ', 'en')).toBe('OK');
  });

  test('rejects an unknown alphabet', () => {
    expect(() => convertTextToCode('A', 'xx')).toThrow(/alphabetId must be one of .*, got xx/);
  });
});

describe('stream', () => {
  const longestCode = '.'.repeat(695);

  test('fills MAX_MORSE_BYTES with 695 symbols', () => {
    expect(isMorseWithinLimit(longestCode)).toBe(true);
    expect(encodeMorse(longestCode)).toHaveLength(MAX_MORSE_BYTES);
  });

  test('refuses one more symbol', () => {
    expect(isMorseWithinLimit(`${longestCode}.`)).toBe(false);
    expect(() => encodeMorse(`${longestCode}.`)).toThrow(RangeError);
  });

  test.each(['', ' / ', 'SOS'])('refuses to encode "%s"', code => {
    expect(() => encodeMorse(code)).toThrow(RangeError);
  });

  test.each([
    ['an unknown version', [2, 81]],
    ['a byte above 242', [1, 243]],
    ['only gaps', [1, 0]],
    ['no bytes', []],
  ])('rejects a stream with %s', (_, bytes) => {
    expect(() => decodeMorse(Uint8Array.from(bytes))).toThrow(RangeError);
  });
});

describe('timing', () => {
  test('uses 1 and 3 units for signals, and 1, 3 and 7 units for gaps', () => {
    expect(getMorseTimings('.- . / -', 12)).toEqual([100, 100, 300, 300, 100, 700, 300]);
  });

  test('rejects a speed of 0', () => {
    expect(() => getMorseTimings('.', 0)).toThrow(RangeError);
  });

  test.each([
    [400, 5, '.'],
    [720, 5, '-'],
    [200, 25, '.'],
    [300, 25, '-'],
  ])('classifies a press of %d ms at %d words per minute as "%s"', (pressMs, speed, signal) => {
    expect(classifyKeyPress(pressMs, speed)).toBe(signal);
  });

  test.each([
    [5, {letterTimeoutMs: 1440, wordTimeoutMs: 3840}],
    [25, {letterTimeoutMs: 700, wordTimeoutMs: 2000}],
  ])('leaves a beginner time between presses at %d words per minute', (speed, timeouts) => {
    expect(getKeyTimeouts(speed)).toEqual(timeouts);
  });
});

describe('signals without letter gaps', () => {
  test.each([
    ['...---...', 'en', 'SOS'],
    ['...---...', 'uk', 'SOS'],
    ['...---......---...', 'en', 'SOS'],
    ['...-.', 'en', '<SN>'],
    ['........', 'de', '<HH>'],
    ['-.-.-', 'en', '<KA>'],
    ['...-.-', 'uk', '<SK>'],
  ])('%s reads in %s as %s', (code, alphabetId, expectedText) => {
    expect(convertCodeToText(code, alphabetId)).toBe(expectedText);
  });

  test('can be typed as they are shown', () => {
    expect(convertTextToCode('E <SK>', 'en')).toEqual({
      code: '. / ...-.-',
      unsupportedCharacters: [],
    });
  });
});

test.each([
  ['привіт', 'en', 'uk'],
  ['hut', 'uk', 'en'],
  ['hut', 'de', 'de'],
  ['#', 'de', 'de'],
])('types "%s" with the preference %s in the alphabet %s', (text, preferredId, expectedId) => {
  expect(chooseAlphabetId(text, preferredId)).toBe(expectedId);
});
