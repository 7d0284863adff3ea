// Runs the steps of the native builds that need no SDK: autolinking and codegen.
const fs = require('node:fs');
const path = require('node:path');

const {dependencies} = require('../package.json');
const {PROJECT_ROOT, runNodeScript} = require('./commands');

const AUTOLINKING_SCRIPT = 'node_modules/expo/bin/autolinking';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const CODEGEN_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'codegen');
const EXPO_PLATFORMS = {android: 'android', ios: 'apple'};

const getPackagePath = (name, file) => path.join(PROJECT_ROOT, 'node_modules', name, file);

// Every native library of this app supports both platforms, so android/ identifies one.
const listNativeLibraries = () =>
  Object.keys(dependencies).filter(name => fs.existsSync(getPackagePath(name, 'android')));

const listLocalModules = () => fs.readdirSync(path.join(PROJECT_ROOT, 'modules'));

const queryAutolinking = (command, platform) =>
  JSON.parse(runNodeScript(AUTOLINKING_SCRIPT, [command, '--json', '--platform', platform]));

const checkAutolinking = platform => {
  const config = queryAutolinking('react-native-config', platform);
  const {modules} = queryAutolinking('resolve', EXPO_PLATFORMS[platform]);
  const linkedNames = new Set([
    ...Object.keys(config.dependencies),
    ...modules.map(expoModule => expoModule.packageName),
  ]);

  const expectedNames = [...listNativeLibraries(), ...listLocalModules()];
  const unlinkedNames = expectedNames.filter(name => !linkedNames.has(name));
  if (unlinkedNames.length > 0) {
    throw new Error(`autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: ${linkedNames.size} libraries autolinked`);
};

const checkDuplicates = () => {
  const {duplicates} = queryAutolinking('verify', 'native');
  if (duplicates.length > 0) {
    const names = duplicates.map(duplicate => duplicate.name).join(', ');
    throw new Error(`node_modules has more than one version of ${names}`);
  }
};

const readCodegenName = name =>
  JSON.parse(fs.readFileSync(getPackagePath(name, 'package.json'), 'utf8')).codegenConfig?.name;

const checkCodegen = platform => {
  const outputDirectory = path.join(CODEGEN_DIRECTORY, platform);
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  runNodeScript(CODEGEN_SCRIPT, ['-p', '.', '-t', platform, '-o', outputDirectory]);

  const outputPaths = fs.readdirSync(outputDirectory, {recursive: true});
  const specNames = listNativeLibraries().map(readCodegenName).filter(Boolean);
  const missingNames = specNames.filter(name => !outputPaths.some(file => file.includes(name)));
  if (missingNames.length > 0) {
    throw new Error(`codegen for ${platform} has no output for ${missingNames.join(', ')}`);
  }
  console.log(`${platform}: ${specNames.length} codegen specs generated`);
};

checkDuplicates();
for (const platform of Object.keys(EXPO_PLATFORMS)) {
  checkAutolinking(platform);
  checkCodegen(platform);
}
