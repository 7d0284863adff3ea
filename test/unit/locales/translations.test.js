import keyBy from 'lodash/keyBy';

import {LANGUAGE_NAMES} from '../../../src/locales/i18n';
import {TRANSLATIONS} from '../../../src/locales/translations';
import {MAX_RALLY_NAME_LENGTH} from '../../../src/protocol/limits';
import {findNameError} from '../../../src/protocol/userText';
import {listEntries, listKeys} from './translationEntries';

const ENGLISH_ENTRIES = keyBy(listEntries('en'), 'key');
const PLACEHOLDER = /{{.*?}}/g;
const NUMBER = /\d+/g;

const joinMatches = (text, pattern) => (text.match(pattern) ?? []).sort().join();

/** Lists the entries of `language` whose matches of `pattern` differ from those in English. */
const listMismatches = (language, pattern) =>
  listEntries(language).filter(
    ({key, text}) => joinMatches(text, pattern) !== joinMatches(ENGLISH_ENTRIES[key].text, pattern),
  );

describe.each(Object.keys(LANGUAGE_NAMES))('%s', language => {
  const translation = TRANSLATIONS[language];

  test('has the English keys and no others, in the same order', () => {
    expect(listKeys(language)).toEqual(listKeys('en'));
  });

  test('has exactly its CLDR plural categories for each key with a count', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedForms = Object.values(ENGLISH_ENTRIES)
      .filter(({text}) => text.includes('{{count}}'))
      .flatMap(({key}) => pluralCategories.map(category => `${key}_${category}`));

    const forms = listEntries(language)
      .filter(({pluralCategory}) => pluralCategory)
      .map(({key, pluralCategory}) => `${key}_${pluralCategory}`);

    expect(forms.sort()).toEqual(expectedForms.sort());
  });

  test('has the placeholders of each English text', () => {
    expect(listMismatches(language, PLACEHOLDER)).toEqual([]);
  });

  test('has the numbers of each English text, such as 112', () => {
    expect(listMismatches(language, NUMBER)).toEqual([]);
  });

  test('has no blank text', () => {
    expect(listEntries(language).filter(({text}) => text.trim() === '')).toEqual([]);
  });

  test("quotes the joiner's button exactly in the commander's instructions", () => {
    const {admission, packs} = translation;

    expect(admission.scanMessage).toContain(packs.join);
  });

  test('has a rally point sticker label that is valid as the name of the point', () => {
    expect(findNameError(translation.stickers.rallyPoint, MAX_RALLY_NAME_LENGTH)).toBeNull();
  });
});
