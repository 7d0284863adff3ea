const os = require('node:os');

const ESM_PACKAGES = [
  '@exodus/bytes',
  '@gorhom',
  '@noble',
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
// These need Babel for Flow or for worklets. esbuild converts the other packages much faster.
const BABEL_PACKAGES = [
  '@react-native/',
  'expo/virtual',
  'react-native/',
  'react-native-ble-plx',
  'react-native-reanimated',
  'react-native-worklets',
];

const nodeProject = {
  testEnvironment: '<rootDir>/test/jest/environment.js',
  setupFiles: ['<rootDir>/test/jest/setupWorkerModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setupErrorCheck.js'],
  // Reading a global through the sandbox is many times slower than reading a parameter.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'Uint8Array'],
  transform: {
    [`node_modules/(?!${BABEL_PACKAGES.join('|')}).+\\.[jt]sx?$`]:
      '<rootDir>/test/jest/esbuildTransformer.js',
    // The phone's engine keeps classes and async functions as they are.
    '\\.[jt]sx?$': ['babel-jest', {caller: {engine: 'hermes'}}],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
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
    ...nodeProject.setupFilesAfterEnv,
    '<rootDir>/test/jest/setupReactNative.js',
  ],
  transform: {
    ...nodeProject.transform,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
};

module.exports = {
  // With an empty cache, lazily required modules are transformed inside the first test.
  testTimeout: 180_000,
  // Jest's default leaves one core free, which halves the speed of a two-core machine.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  projects: [
    {displayName: 'unit', roots: ['<rootDir>/test/unit'], ...nodeProject},
    {displayName: 'native', roots: ['<rootDir>/test/native'], ...reactNativeProject},
    {
      displayName: 'acceptance',
      roots: ['<rootDir>/test/acceptance'],
      ...reactNativeProject,
      // The virtual clock waits on the real setImmediate for promises to settle.
      fakeTimers: {enableGlobally: true, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask']},
    },
  ],
};
