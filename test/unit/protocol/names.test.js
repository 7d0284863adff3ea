import {MAX_CALLSIGN_LENGTH} from '../../../src/protocol/limits';
import {
  areNamesAlike,
  findNameError,
  getNameKey,
  getNameLength,
} from '../../../src/protocol/userText';

test.each([
  ["O'Neil", 'O’Neil'],
  ['Max', '\u041c\u0430\u0445'],
  ['Bob', 'B0b'],
  ['Ian', 'lan'],
  ['Jo-Ann', 'Jo\u2010Ann'],
])('%s and %s look alike', (firstName, secondName) => {
  expect(areNamesAlike(firstName, secondName)).toBe(true);
});

test.each([
  ['Mara', 'Maria'],
  ['Iona', 'Lona'],
  ['Zoe', 'Zoë'],
])('%s and %s do not look alike', (firstName, secondName) => {
  expect(areNamesAlike(firstName, secondName)).toBe(false);
});

test('names that only look alike keep different roster keys, so stored rosters do not change', () => {
  expect(getNameKey("O'Neil")).not.toBe(getNameKey('O’Neil'));
});

test.each(['🇸🇮', '👩‍👩‍👧', 'e\u0301'])('%s counts as one character', name => {
  expect(getNameLength(name)).toBe(1);
});

test('a letter with 200 accents is refused for its size', () => {
  expect(findNameError(`a${'\u0301'.repeat(200)}`, MAX_CALLSIGN_LENGTH).code).toBe(
    'NAME_TOO_LARGE',
  );
});
