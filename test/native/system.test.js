import {Appearance, Linking} from 'react-native';

import {device, resetDevice, setAppState} from './mocks';
import {createAppInfo} from '../../src/native/appInfo';
import {createAppState} from '../../src/native/appState';
import {createBattery} from '../../src/native/battery';
import {createClipboard} from '../../src/native/clipboard';
import {createClock} from '../../src/native/clock';
import {createDialer} from '../../src/native/dialer';
import {createSystemAppearance} from '../../src/native/systemAppearance';
import {createVibration} from '../../src/native/vibration';

jest.useFakeTimers();
beforeEach(() => resetDevice({os: 'ios'}));

test('the clock runs only the timers that were not cleared', () => {
  const clock = createClock();
  const startedAt = clock.getTime();
  const delaysMs = [];
  const recordDelay = () => delaysMs.push(clock.getTime() - startedAt);

  clock.setTimeout(recordDelay, 200);
  clock.clearTimeout(clock.setTimeout(recordDelay, 100));
  jest.runAllTimers();

  expect(delaysMs).toEqual([200]);
});

test('the app state reports each iOS transition once', () => {
  const changes = [];
  createAppState().onForegroundChange(isForeground => changes.push(isForeground));

  ['inactive', 'background', 'active'].forEach(setAppState);

  expect(changes).toEqual([false, true]);
});

test('the app info has the version of the native build', () => {
  expect(createAppInfo().getVersion()).toBe('1.0.0');
});

test('the clipboard receives copied text', () => {
  createClipboard().copyText('46.01, 8.00');

  expect(device.clipboardText).toBe('46.01, 8.00');
});

describe('the dialer', () => {
  const {openDialer} = createDialer();

  test('opens with the number', async () => {
    await openDialer('112');

    expect(device.openedPages).toEqual(['tel:112']);
  });

  test('rejects with DIALER_UNAVAILABLE on a device without telephony', async () => {
    device.hasTelephony = false;

    await expect(openDialer('112')).rejects.toMatchObject({code: 'DIALER_UNAVAILABLE'});
  });

  test('resolves when the user cancels the iOS call confirmation', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:112'));

    await expect(openDialer('112')).resolves.toBeUndefined();
  });
});

describe.each(['android', 'ios'])('vibration on %s', os => {
  let vibration;

  beforeEach(async () => {
    await resetDevice({os});
    vibration = createVibration();
    vibration.vibratePattern([100, 50, 300, 700]);
  });

  test('plays pulses of different durations', () => {
    expect(device.vibrationPulses).toEqual([
      [0, 100],
      [150, 300],
    ]);
  });

  test('replaces the playing pattern', () => {
    vibration.vibratePattern([80]);

    expect(device.vibrationPulses).toEqual([[0, 80]]);
  });

  test('stops when it is cancelled', () => {
    vibration.cancelVibration();

    expect(device.vibrationPulses).toEqual([]);
  });
});

test.each([
  [
    {batteryLevel: 0.29, batteryState: 'unplugged'},
    {batteryPct: 29, isCharging: false},
  ],
  [
    {batteryLevel: 1, batteryState: 'full'},
    {batteryPct: 100, isCharging: true},
  ],
  [
    {batteryLevel: -1, batteryState: 'unknown'},
    {batteryPct: null, isCharging: false},
  ],
])('the battery reports %j as %j', (powerState, expectedState) => {
  device.powerState = powerState;

  expect(createBattery().getBatteryState()).toEqual(expectedState);
});

test('an appearance that was set during a background launch reaches the first window', () => {
  let windowColorScheme = null;
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(colorScheme => {
    windowColorScheme = device.appState === 'active' ? colorScheme : null;
  });
  setAppState('background');
  createSystemAppearance().setAppearance('daylight');

  setAppState('active');

  expect(windowColorScheme).toBe('light');
});
