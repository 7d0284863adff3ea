import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import pl from 'i18n-iso-countries/langs/pl.json';
import uk from 'i18n-iso-countries/langs/uk.json';
import castArray from 'lodash/castArray';
import deburr from 'lodash/deburr';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import reject from 'lodash/reject';

const LOCALES = {de, en, es, fr, it, pl, uk};
// Their shorter names are ambiguous (Congo) or cover only a part (Great Britain).
const FORMAL_NAME_CODES = ['CD', 'CG', 'GB'];
// Names that people search for, and that ISO 3166 does not list.
const SEARCH_ALIASES = {
  de: {GB: ['Schottland', 'Nordirland']},
  en: {GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'], NL: ['Holland']},
  es: {GB: ['Inglaterra', 'Escocia', 'Gales', 'Irlanda del Norte'], NL: ['Holanda']},
  fr: {GB: ['Angleterre', 'Écosse', 'Pays de Galles', 'Irlande du Nord'], NL: ['Hollande']},
  it: {GB: ['Inghilterra', 'Scozia', 'Galles', 'Irlanda del Nord'], NL: ['Olanda']},
  pl: {GB: ['Anglia', 'Szkocja', 'Walia', 'Irlandia Północna'], NL: ['Holandia']},
  uk: {GB: ['Англія', 'Шотландія', 'Уельс', 'Північна Ірландія'], NL: ['Голландія']},
};
const NON_LETTERS = /\P{L}/gu;

/** A country's formal name, its common names and its abbreviations. */
const listNames = (countryCode, language) => castArray(LOCALES[language].countries[countryCode]);

const listSearchNames = (countryCode, language) => [
  ...listNames(countryCode, language),
  ...(SEARCH_ALIASES[language][countryCode] ?? []),
];

const isAbbreviation = name => name === name.toUpperCase();

/** Drops letter case, accents, spaces and punctuation. */
const getSearchKey = text => deburr(text).normalize('NFD').replace(NON_LETTERS, '').toLowerCase();

/** Returns the common name of the country with the ISO 3166-1 alpha-2 `countryCode`. */
export const getCountryName = (countryCode, language) => {
  const names = listNames(countryCode, language);
  const shortestName = minBy(reject(names, isAbbreviation), 'length');
  return !shortestName || FORMAL_NAME_CODES.includes(countryCode) ? names[0] : shortestName;
};

/**
 * Returns `searchCountries(query)`, which lists the matching {countryCode, name} alphabetically,
 * those that start with `query` first. Every name in `language` and in English can match.
 */
export const createCountrySearch = (countryCodes, language) => {
  const collator = new Intl.Collator(language);
  const countries = countryCodes
    .map(countryCode => ({
      countryCode,
      name: getCountryName(countryCode, language),
      searchKeys: [language, 'en']
        .flatMap(tag => listSearchNames(countryCode, tag))
        .map(getSearchKey),
    }))
    .sort((first, second) => collator.compare(first.name, second.name));

  return query => {
    const queryKey = getSearchKey(query);
    if (queryKey === '') {
      return query.trim() === '' ? countries : [];
    }
    const matches = countries.filter(({searchKeys}) =>
      searchKeys.some(key => key.includes(queryKey)),
    );
    return partition(matches, ({searchKeys}) =>
      searchKeys.some(key => key.startsWith(queryKey)),
    ).flat();
  };
};
