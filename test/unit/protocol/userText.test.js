import {encodeText, getNameKey, getTextByteCount, parseName} from '../../../src/protocol/userText';

const hasCode = code => expect.objectContaining({code});

test.each([
  ['80 Cyrillic letters', 'я'.repeat(80)],
  ['40 emoji', '😀'.repeat(40)],
  ['80 decomposed accented letters', 'e\u0301'.repeat(80)],
])('accepts a text of %s as 160 bytes', (_, text) => {
  expect(encodeText(text)).toHaveLength(160);
});

test.each([
  ['81 Cyrillic letters', 'я'.repeat(81)],
  ['157 letters and an emoji', `${'a'.repeat(157)}😀`],
])('refuses a text of %s', (_, text) => {
  expect(() => encodeText(text)).toThrow(hasCode('TEXT_TOO_LONG'));
});

test.each([
  ['outer spaces', '  Zoé '],
  ['a decomposed accent', 'Zoe\u0301'],
  ['a NUL and a line break', 'Zoé\0\n'],
])('normalizes a name with %s', (_, input) => {
  expect(parseName(input, 12)).toBe('Zoé');
});

test.each([' zoé ', 'ZOÉ', 'Zoe\u0301', 'Zo\u200bé', '\u200fZoé'])(
  'treats %j as the name Zoé',
  name => {
    expect(getNameKey(name)).toBe(getNameKey('Zoé'));
  },
);

test.each(['', '   ', '\u200b\u200f'])('refuses the invisible name %j', input => {
  expect(() => parseName(input, 12)).toThrow(hasCode('NAME_EMPTY'));
});

test('counts an emoji in a name as one character', () => {
  expect(parseName('🐐'.repeat(12), 12)).toBe('🐐'.repeat(12));
});

test('refuses a name that is one character too long', () => {
  expect(() => parseName('W'.repeat(13), 12)).toThrow(hasCode('NAME_TOO_LONG'));
});

test.each(['\u200b', ' \u2060\n', '\u3164', '\u0000'])('refuses the invisible text %j', text => {
  expect(() => encodeText(text)).toThrow(RangeError);
});

test('keeps the joiners inside an emoji', () => {
  expect(getTextByteCount('🧗\u200d♀\ufe0f')).toBe(13);
});
