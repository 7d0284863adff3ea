import {TRANSLATIONS} from '../../../src/locales/translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flattenSection = (section, prefix) =>
  Object.entries(section).flatMap(([name, value]) => {
    if (typeof value !== 'string') {
      return flattenSection(value, `${prefix}${name}.`);
    }
    const [baseName, pluralCategory] = name.split(PLURAL_SUFFIX);
    return {key: prefix + baseName, pluralCategory, text: value};
  });

/** Lists the {key, pluralCategory, text} of `language`. `key` is as `t` takes it: no plural suffix. */
export const listEntries = language => flattenSection(TRANSLATIONS[language], '');

export const listKeys = language => [...new Set(listEntries(language).map(({key}) => key))];
