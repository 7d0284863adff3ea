const os = require('node:os');

const ESM_PACKAGES = [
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
const transformIgnorePatterns = [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`];

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.js'],
  transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns,
};

module.exports = {
  // With an empty cache, lazily required modules are transformed inside the first test.
  testTimeout: 180_000,
  // Jest's default leaves one core free, which halves the speed of a two-core machine.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  projects: [
    {displayName: 'unit', roots: ['<rootDir>/test/unit'], transformIgnorePatterns},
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
