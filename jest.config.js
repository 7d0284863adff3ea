const os = require('node:os');

const ESM_PACKAGES = [
  '@exodus/bytes',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@scure',
  '@shopify/flash-list',
  'cheap-ruler',
  'expo/virtual',
  'geodesy',
  'immer',
  'nanoevents',
  'qr/',
  'react-native',
  'react-redux',
];
// Libraries without state or timers.
const WORKER_PACKAGES = [
  '@noble',
  'lodash/(?!uniqueId|_)',
  'pako',
  'pure-rand',
  'qrcode/',
  'semver',
  'sql.js',
];
const TRANSFORMED_PACKAGES = [...ESM_PACKAGES, ...WORKER_PACKAGES];

const nodeProject = {
  testEnvironment: '<rootDir>/test/jest/environment.js',
  setupFiles: ['<rootDir>/test/jest/setupCurveCache.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setupAfterEach.js'],
  // Reading a global through the sandbox is many times slower than reading a parameter.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'Uint8Array'],
  transform: {
    [`node_modules/(${WORKER_PACKAGES.join('|')})`]:
      '<rootDir>/test/jest/workerModuleTransformer.js',
    '/(node_modules|src/views)/.+\\.[jt]sx?$': '<rootDir>/test/jest/lazyImportTransformer.js',
    // The phone's engine keeps classes and async functions as they are.
    '\\.[jt]sx?$': ['babel-jest', {caller: {engine: 'hermes'}}],
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

const reactNativeProject = {
  ...nodeProject,
  preset: '@react-native/jest-preset',
  testEnvironmentOptions: {customExportConditions: ['require', 'react-native']},
  setupFiles: [
    ...nodeProject.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/jest/setupReactNative.js',
    ...nodeProject.setupFilesAfterEnv,
  ],
  transform: {
    ...nodeProject.transform,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
};

// Jest loads and optimizes the app again for each test file. Unless the command names files, they
// therefore run in a few batches, each of which loads it once.
const isWholeRun = process.argv.slice(2).every(argument => argument.startsWith('-'));

const selectFiles = projectName =>
  isWholeRun
    ? {roots: ['<rootDir>/test/jest/batches'], testMatch: [`**/${projectName}*.js`]}
    : {roots: [`<rootDir>/test/${projectName}`]};

module.exports = {
  // With an empty cache, lazily required modules are transformed inside the first test.
  testTimeout: 180_000,
  // Jest's default leaves one core free, which halves the speed of a two-core machine.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  projects: [
    {displayName: 'unit', ...selectFiles('unit'), ...nodeProject},
    {displayName: 'native', roots: ['<rootDir>/test/native'], ...reactNativeProject},
    {
      displayName: 'acceptance',
      ...selectFiles('acceptance'),
      ...reactNativeProject,
      // React Native's mocks record their arguments, which would keep every phone in memory.
      clearMocks: true,
      // The virtual clock waits on the real setImmediate for promises to settle.
      fakeTimers: {enableGlobally: true, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask']},
    },
  ],
};
