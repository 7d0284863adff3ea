import {render, screen} from '@testing-library/react-native';

import {resetDevice} from './mocks';
import {mapbox} from './mocks/mapbox';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-ble-plx', () => {
  const {createBleModuleStub} = require('../fakes/bleModuleStub');
  require('react-native').NativeModules.BlePlx = createBleModuleStub();
  return jest.requireActual('react-native-ble-plx');
});
jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask']});

const renderRegisteredComponent = async () => {
  const [Root] = require('expo').registerRootComponent.mock.lastCall;
  render(<Root />);
  await screen.findByRole('button', {name: 'Pair radio'}, {timeout: 1_000_000});
};

beforeAll(async () => {
  await resetDevice({os: 'ios'});
  require('../../index');
});

test('index.js starts on the real adapters and shows the first-run screen', async () => {
  await renderRegisteredComponent();

  expect(screen.getByText('Look around without a device')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a start without a Mapbox token makes no Mapbox call', async () => {
  await renderRegisteredComponent();

  expect(mapbox.calls).toEqual([]);
});
