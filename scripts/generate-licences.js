// Writes the licences of the packages in the phone app to src/assets/licences.json.
// Usage: npm run bundle && node scripts/generate-licences.js
const fs = require('node:fs');
const path = require('node:path');
const partition = require('lodash/partition');
const sortBy = require('lodash/sortBy');
const uniq = require('lodash/uniq');
const uniqBy = require('lodash/uniqBy');

const {dependencies} = require('../package.json');
const {PROJECT_ROOT} = require('./commands');

const OUTPUT_FILE = 'src/assets/licences.json';
const SOURCE_MAP_FILES = ['build/android/index.bundle.map', 'build/ios/index.bundle.map'];
const PACKAGE_DIRECTORY = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENCE_FILE_NAME = /^(licen[cs]e|notice)/i;
// The Apache text has wrapped lines that start with "copyright", and a template with brackets.
const COPYRIGHT_LINE = /^\s*Copyright (?![[{])/;
const MIT_TITLE_LINE = /^[#\s(]*(The )?MIT Licen[cs]e( \(MIT\))?[):\s]*$/i;

const readText = file => fs.readFileSync(path.join(PROJECT_ROOT, file), 'utf8');

/** The lockfile cannot tell which packages ship, because Expo depends on its build tools too. */
const listBundledDirectories = sourceMapFile =>
  JSON.parse(readText(sourceMapFile)).sources.flatMap(
    source => source.replaceAll('\\', '/').match(PACKAGE_DIRECTORY) ?? [],
  );

const unwrapParagraphs = text =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

/** Separates the copyright lines from the text, so that packages can share one text. */
const readPackageLicence = directory => {
  const {name, license} = JSON.parse(readText(`${directory}/package.json`));
  if (typeof license !== 'string') {
    throw new TypeError(`license of ${name} must be an SPDX expression, got ${license}`);
  }
  const lines = fs
    .readdirSync(path.join(PROJECT_ROOT, directory))
    .filter(fileName => LICENCE_FILE_NAME.test(fileName))
    .flatMap(fileName => readText(`${directory}/${fileName}`).split(/\r?\n/))
    .filter(line => !MIT_TITLE_LINE.test(line));
  const [copyrightLines, textLines] = partition(lines, line => COPYRIGHT_LINE.test(line));
  return {
    name,
    licence: license.replace(/^\((.*)\)$/, '$1'),
    copyright: uniq(copyrightLines.map(line => line.trim())).join('\n'),
    text: unwrapParagraphs(textLines.join('\n')),
  };
};

const directories = uniq([
  // A direct dependency can ship native code without any JavaScript.
  ...Object.keys(dependencies).map(name => `node_modules/${name}`),
  ...SOURCE_MAP_FILES.flatMap(listBundledDirectories),
]);
const licences = sortBy(uniqBy(directories.map(readPackageLicence), 'name'), 'name');
const texts = uniq(licences.map(({text}) => text));
const packages = licences.map(({text, ...details}) => ({
  ...details,
  textIndex: texts.indexOf(text),
}));

fs.writeFileSync(
  path.join(PROJECT_ROOT, OUTPUT_FILE),
  `${JSON.stringify({packages, texts}, null, 2)}\n`,
);
console.log(`${packages.length} packages and ${texts.length} texts in ${OUTPUT_FILE}`);
