// A test phone that runs the app on the real adapters, under an operating system that suspends and
// kills it. Import this module before any module of src/native/.
import {createNanoEvents} from 'nanoevents';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {BleManager} from 'react-native-ble-plx';
import {EventType} from 'react-native-notify-kit';

import {device, resetDevice, setAppState, setPermissionStatus} from './mocks';
import {createBleModuleMock} from './mocks/bluetooth';
import {deliverDueNotifications} from './mocks/notifyKit';
import {startService, STOPPED_SERVICE} from './mocks/systemModule';
import {createAlarm} from '../../src/native/alarm';
import {createAppState} from '../../src/native/appState';
import {createBackgroundService} from '../../src/native/backgroundService';
import {createBluetoothTransport} from '../../src/native/bluetoothTransport';
import {createClock} from '../../src/native/clock';
import {createDatabase} from '../../src/native/database';
import {createLocation} from '../../src/native/location';
import {createNotifications} from '../../src/native/notifications';
import {createPermissions} from '../../src/native/permissions';
import {createSecureStorage} from '../../src/native/secureStorage';
import {createSettingsStorage} from '../../src/native/settingsStorage';
import {createMeshtasticLink} from '../../src/radio/meshtastic/meshtasticLink';
import {createAppRuntime} from '../../src/runtime/appRuntime';
import {SECOND_MS} from '../../src/timeUnits';
import {createFakeBluetooth} from '../fakes/mesh/fakeBluetooth';
import {createPhoneProcess} from '../fakes/phoneProcess';
import {createAppServices} from '../support/appServices';
import {createTestWorld} from '../support/testWorld';

jest.mock('react-native-ble-plx', () => {
  require('react-native').NativeModules.BlePlx = {};
  return jest.requireActual('react-native-ble-plx');
});

const REAL_GLOBALS = {setTimeout, clearTimeout};
const REAL_DATE_FUNCTIONS = {now: Date.now};
const LAUNCH_RUN_TIME_MS = 10 * SECOND_MS;
// RidgecallSystemModule.kt holds a wake lock this long for each fix.
const FIX_RUN_TIME_MS = 2 * SECOND_MS;
const IDLE_GPS_CHECK_MS = 5 * SECOND_MS;

afterEach(async () => {
  // Work that is still pending would otherwise reach the next test's device.
  await new Promise(setImmediate);
  Object.assign(global, REAL_GLOBALS);
  Object.assign(Date, REAL_DATE_FUNCTIONS);
});

const isKeptAwake = () =>
  device.appState === 'active' ||
  device.alarm.isStarted ||
  device.service.holdsWakeLock ||
  device.location.isTaskActive;

/** Makes the global timers those of a new process, which the state of `device` keeps awake. */
const startProcess = clock => {
  const phoneProcess = createPhoneProcess({clock, os: device.os});
  let releaseHold = null;
  device.delaySuspension = phoneProcess.delaySuspension;
  device.onPowerChange = () => {
    releaseHold?.();
    releaseHold = isKeptAwake() ? phoneProcess.preventSuspension() : null;
  };
  device.onPowerChange();
  phoneProcess.delaySuspension(LAUNCH_RUN_TIME_MS);
  global.setTimeout = phoneProcess.clock.setTimeout;
  global.clearTimeout = phoneProcess.clock.clearTimeout;
  return phoneProcess;
};

/** Measures `getPoint()` at the interval that the app has requested, and caches the last fix. */
const startGpsReceiver = (clock, getPoint) => {
  const measureFix = () => {
    const measuredAt = clock.getTime();
    const coords = {...getPoint(), accuracy: 5, altitude: 2050, altitudeAccuracy: 8};
    device.location.position = {coords, timestamp: measuredAt};
    device.location.gpsFix = {
      ...getPoint(),
      accuracyM: 5,
      ellipsoidHeightM: 2050,
      get ageMs() {
        return clock.getTime() - measuredAt;
      },
    };
    device.delaySuspension(FIX_RUN_TIME_MS);
    device.events.emit('position', device.location.position);
    device.events.emit('gpsFix', device.location.gpsFix);
  };

  const runReceiver = () => {
    const {gpsIntervalMs, taskOptions, isTaskActive} = device.location;
    const intervalMs = gpsIntervalMs ?? taskOptions?.deferredUpdatesInterval;
    const hasAccess = device.service.hasLocationType || isTaskActive;
    clock.setTimeout(runReceiver, intervalMs ?? IDLE_GPS_CHECK_MS);
    if (intervalMs && hasAccess) {
      measureFix();
    }
  };
  runReceiver();
};

/** A pack of Ana, whose phone has the adapters of `os` and is unlocked, and Ben, who has a core. */
export const createAdapterPack = async (os, {locationStatus = 'granted'} = {}) => {
  await resetDevice({os});
  setPermissionStatus(device, 'bluetooth', 'granted');
  setPermissionStatus(device, 'notifications', 'granted');
  setPermissionStatus(device, 'location', locationStatus);
  const simulation = createTestWorld();
  const bluetooth = createFakeBluetooth(simulation);
  let phoneProcess;
  let point = {latitude: 46.5, longitude: 7.8};
  Date.now = simulation.clock.getTime;
  startGpsReceiver(simulation.clock, () => point);

  const createInstance = fakeServices => {
    phoneProcess = startProcess(simulation.clock);
    DeviceEventEmitter.removeAllListeners();
    BleManager.sharedInstance = null;
    Object.assign(NativeModules.BlePlx, createBleModuleMock({device, bluetooth, phoneProcess}));
    const clock = createClock();
    const transport = createBluetoothTransport();
    return createAppRuntime({
      ...fakeServices,
      clock,
      alarm: createAlarm(),
      appState: createAppState(),
      backgroundService: createBackgroundService(),
      database: createDatabase(),
      location: createLocation(),
      notifications: createNotifications(),
      permissions: createPermissions(),
      secureStorage: createSecureStorage(),
      settingsStorage: createSettingsStorage(),
      radioLink: createMeshtasticLink({transport, clock, random: simulation.random}),
    });
  };

  const ana = await simulation.addPhone({
    type: {createServices: createAppServices, createInstance},
  });
  const ben = await simulation.addPhone();
  await simulation.formPack(simulation.phones);

  const killProcess = () => {
    phoneProcess.kill();
    bluetooth.disconnect();
    device.events = createNanoEvents();
    device.appState = 'background';
    device.alarm.isStarted = false;
    Object.assign(device.service, STOPPED_SERVICE);
    Object.assign(device.location, {gpsIntervalMs: null, isTaskActive: false});
    Object.assign(device.sqlite, {isConnectionOpen: false, isNativeConnectionOpen: false});
  };

  /** Android restarts the service, which starts the app. iOS relaunches it for Bluetooth. */
  const restartWithoutScreen = async ({isAllowed = true} = {}) => {
    killProcess();
    if (device.service.isEnabled) {
      startService(device, {isExempt: isAllowed});
    }
    if (os === 'ios' ? isAllowed : device.service.isRunning) {
      await ana.start();
    }
  };

  const pressNotificationButton = async (notification, id) => {
    // Android allows a service start shortly after the user has pressed a notification.
    device.service.isExempt = true;
    const launch = phoneProcess.isAlive() ? null : ana.start();
    const detail = {notification, pressAction: {id}};
    device.events.emit('notification', {type: EventType.ACTION_PRESS, detail});
    await launch;
  };

  const listNotifications = () => {
    deliverDueNotifications(device);
    return [...device.notifications.displayed.values()];
  };

  return {
    ana,
    ben,
    bluetooth,
    advanceTime: simulation.advanceTime,
    lockScreen: () => setAppState('background'),
    openApp: () => setAppState('active'),
    moveTo: newPoint => {
      point = newPoint;
    },
    isSuspended: () => phoneProcess.isSuspended(),
    killProcess,
    restartWithoutScreen,
    pressNotificationButton,
    listNotifications,
    listTitles: () => listNotifications().map(notification => notification.title),
  };
};
