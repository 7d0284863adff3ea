// Runs the JavaScript steps of both release builds, Metro and hermesc, and writes to build/.
// Usage: node scripts/bundle-native.js [entry file]
const fs = require('node:fs');
const path = require('node:path');

const {PROJECT_ROOT, runCommand, runNodeScript} = require('./commands');
const {findDevelopmentSources} = require('../test/support/developmentSources');

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const createBundle = (platform, entryFile, bundlePath) =>
  runNodeScript('scripts/run-expo.js', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', entryFile],
    ...['--dev', 'false'],
    // Release builds leave minification to hermesc.
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', path.join(path.dirname(bundlePath), 'assets')],
  ]);

const compileBytecode = (bundlePath, bytecodePath) => {
  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermescPath = path.join(packageDirectory, 'hermesc', HERMESC_BY_HOST[process.platform]);
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
};

const buildPlatform = (platform, entryFile) => {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});

  console.log(`${platform}: bundling ${entryFile}`);
  createBundle(platform, entryFile, bundlePath);

  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, PROJECT_ROOT);
  if (developmentSources.length > 0) {
    const fileList = developmentSources.join('\n');
    throw new Error(`the ${platform} bundle contains development code:\n${fileList}`);
  }

  compileBytecode(bundlePath, bytecodePath);
  const sizeMb = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeMb} MB in ${bytecodePath}`);
};

for (const platform of ['android', 'ios']) {
  buildPlatform(platform, process.argv[2] ?? 'index.js');
}
