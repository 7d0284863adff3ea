// Each mock is the one that its library ships.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
require('react-native-reanimated').setUpTests();
// The import registers the cleanup after each test, for all the files of a batch.
require('@testing-library/react-native');

// A React warning fails the test. The stack navigator's one deprecation warning is not ours to fix.
const {warn} = console;
console.warn = (message, ...values) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    warn(message, ...values);
  }
};
console.error = (...values) => {
  throw new Error(require('node:util').format(...values));
};
