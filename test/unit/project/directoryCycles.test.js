import {spawnSync} from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const ESLINT_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/eslint/bin/eslint.js');

/** Returns ESLint's report on a file at `filePath` that only imports `specifier`. */
const lintImport = (filePath, specifier) =>
  spawnSync(process.execPath, [ESLINT_PATH, '--stdin', '--stdin-filename', filePath], {
    cwd: PROJECT_DIRECTORY,
    input: `import ${JSON.stringify(specifier)};\n`,
    encoding: 'utf8',
  }).stdout;

test.each([
  ['src/runtime/added.js', '../demo/readOnly'],
  ['src/messaging/log/added.js', '../outbox/outboxCommands'],
])('ESLint refuses the cycle of %s with %s', (filePath, specifier) => {
  expect(lintImport(filePath, specifier)).toContain('Directory cycle');
});
