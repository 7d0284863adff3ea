import {createInstance} from 'i18next';
import mapValues from 'lodash/mapValues';

import {TRANSLATIONS} from './translations';

const DEFAULT_LANGUAGE = 'en';

/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pl: 'Polski',
  uk: 'Українська',
};

/** Returns the app's language for a BCP 47 tag such as 'de-AT'. */
export const resolveLanguage = languageTag => {
  const [language] = languageTag.toLowerCase().split('-');
  return language in LANGUAGE_NAMES ? language : DEFAULT_LANGUAGE;
};

export const createI18n = () => {
  const i18n = createInstance();
  i18n.init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: mapValues(TRANSLATIONS, translation => ({translation})),
    initAsync: false,
    // React Native renders strings as plain text.
    interpolation: {escapeValue: false},
  });
  return i18n;
};
