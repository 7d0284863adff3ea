import {createCountrySearch, getCountryName} from '../../../src/locales/countryNames';
import {LANGUAGE_NAMES} from '../../../src/locales/i18n';
import {containsBounds} from '../../../src/maps/geometry/bounds';
import countryBounds from '../../../src/maps/geometry/countryBounds.json';

const COUNTRY_CODES = Object.keys(countryBounds);

const searchNames = (language, query) =>
  createCountrySearch(COUNTRY_CODES, language)(query).map(country => country.name);

test.each([
  ['SI', 'uk', 'Словенія'],
  ['CZ', 'de', 'Tschechien'],
  ['US', 'en', 'United States'],
  ['GB', 'en', 'United Kingdom'],
])('names %s in %s as %s', (countryCode, language, expectedName) => {
  expect(getCountryName(countryCode, language)).toBe(expectedName);
});

test.each(Object.keys(LANGUAGE_NAMES))('gives every country a name of its own in %s', language => {
  expect(new Set(searchNames(language, '')).size).toBe(COUNTRY_CODES.length);
});

test.each([
  ['letter case and outer spaces', 'en', '  sLOVEN ', 'Slovenia'],
  ['a missing accent', 'de', 'osterreich', 'Österreich'],
  ['a decomposed accent', 'fr', 'Norve\u0300ge', 'Norvège'],
  ['a missing stroke', 'pl', 'wlochy', 'Włochy'],
  ['Cyrillic letter case', 'uk', 'УКРАЇНА', 'Україна'],
  ['an English name', 'it', 'switzerland', 'Svizzera'],
])('finds a country despite %s', (title, language, query, expectedName) => {
  expect(searchNames(language, query)).toEqual([expectedName]);
});

test('lists the names that start with the query first', () => {
  expect(searchNames('en', 'ger')).toEqual(['Germany', 'Algeria', 'Niger', 'Nigeria']);
});

test.each(['Atlantis', '.*', '😀'])('finds nothing for %s', query => {
  expect(searchNames('en', query)).toEqual([]);
});

test.each([
  ['FR', 'Corsica', 42.38, 8.95, true],
  ['ES', 'Mallorca', 39.81, 2.79, true],
  ['NO', 'Svalbard', 78.22, 15.63, false],
  ['FJ', 'Taveuni', -16.84, -179.95, true],
])(
  'the map of %s includes %s as expected',
  (countryCode, name, latitude, longitude, isExpected) => {
    const point = {west: longitude, east: longitude, south: latitude, north: latitude};

    expect(containsBounds(countryBounds[countryCode], point)).toBe(isExpected);
  },
);
