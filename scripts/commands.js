const {execFileSync} = require('node:child_process');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '..');

/** Runs `executable` in the project root without a shell. Returns its standard output or throws. */
const runCommand = (executable, commandArguments) =>
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const runNodeScript = (scriptPath, scriptArguments) =>
  runCommand(process.execPath, [scriptPath, ...scriptArguments]);

module.exports = {PROJECT_ROOT, runCommand, runNodeScript};
