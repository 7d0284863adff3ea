import fs from 'fs';
import path from 'path';

import difference from 'lodash/difference';
import escapeRegExp from 'lodash/escapeRegExp';
import has from 'lodash/has';

import {ERROR_CODES} from '../../../src/errorCodes';
import {TRANSLATIONS} from '../../../src/locales/translations';
import {listKeys} from './translationEntries';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const SOURCE_TEXT = fs
  .readdirSync(SOURCE_DIRECTORY, {recursive: true})
  .filter(fileName => fileName.endsWith('.js'))
  .map(fileName => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .join('\n');

const ENGLISH_KEYS = listKeys('en');
const SECTION_NAMES = Object.keys(TRANSLATIONS.en).join('|');

const TRANSLATE_ARGUMENT = /\bt\(\s*'([^']+)'/g;
// Keys also stand in lookup tables and props, where only their section name identifies them.
const KEY_LITERAL = new RegExp(`['"]((?:${SECTION_NAMES})\\.[\\w.]+)['"]`, 'g');
const KEY_TEMPLATE = new RegExp(`\`((?:${SECTION_NAMES})\\.[\\w.]*\\$\\{[^\`]+)\``, 'g');
// The `context` option of `t` selects a key with this suffix.
const CONTEXT_SUFFIX = /_[a-z]\w*$/;
const TEMPLATE_EXPRESSION = /\$\{.*?\}/;

const listCaptures = pattern => Array.from(SOURCE_TEXT.matchAll(pattern), match => match[1]);

const listLiteralKeys = () => [TRANSLATE_ARGUMENT, KEY_LITERAL].flatMap(listCaptures);

/** Lists the English keys that `template`, the text of a template literal, can produce. */
const listTemplateKeys = template => {
  const fixedParts = template.split(TEMPLATE_EXPRESSION).map(escapeRegExp);
  const pattern = new RegExp(`^${fixedParts.join('\\w+')}$`);
  return ENGLISH_KEYS.filter(key => pattern.test(key));
};

test('every literal key in src exists', () => {
  const literalKeys = listLiteralKeys();

  const missingKeys = difference(literalKeys, ENGLISH_KEYS).filter(
    key => !has(TRANSLATIONS.en, key),
  );

  expect(literalKeys).toContain('tabs.chat');
  expect(missingKeys).toEqual([]);
});

test('every key template in src matches a key', () => {
  const templates = listCaptures(KEY_TEMPLATE);

  const unmatchedTemplates = templates.filter(template => listTemplateKeys(template).length === 0);

  expect(templates).not.toEqual([]);
  expect(unmatchedTemplates).toEqual([]);
});

test('every key is used in src, by itself, by a template or with its section', () => {
  const usedKeys = [...listLiteralKeys(), ...listCaptures(KEY_TEMPLATE).flatMap(listTemplateKeys)];

  const baseKeys = ENGLISH_KEYS.map(key => key.replace(CONTEXT_SUFFIX, ''));
  const unusedKeys = difference(baseKeys, usedKeys).filter(
    key => !usedKeys.some(sectionKey => key.startsWith(`${sectionKey}.`)),
  );

  expect(unusedKeys).toEqual([]);
});

test('the translated error codes are those of ERROR_CODES', () => {
  // A key may end in a context or a plural form, such as DEMO_READ_ONLY_sos.
  const translatedCodes = Object.keys(TRANSLATIONS.en.errors).map(key =>
    key.replace(/_[a-z].*/, ''),
  );

  expect(new Set(translatedCodes)).toEqual(new Set([...ERROR_CODES, 'UNEXPECTED']));
});
