import noop from 'lodash/noop';
import {createNanoEvents} from 'nanoevents';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import {connectReactNative} from './reactNative';
import {STOPPED_SERVICE} from './systemModule';

const IOS_CONTAINER = 'file:///var/mobile/Containers/Data/Application/0A1B';
const ANDROID_CONTAINER = 'file:///data/user/0/app.ridgecall';
const DIRECTORIES = {
  android: {
    cache: `${ANDROID_CONTAINER}/cache/`,
    document: `${ANDROID_CONTAINER}/files/`,
    temporary: `${ANDROID_CONTAINER}/cache/`,
  },
  ios: {
    cache: `${IOS_CONTAINER}/Library/Caches/`,
    document: `${IOS_CONTAINER}/Documents/`,
    temporary: `${IOS_CONTAINER}/tmp/`,
  },
};

const createInitialState = (os, apiLevel) => ({
  os,
  apiLevel,
  /** Native events: appState, position, locationError, heading, notification and so on. */
  events: createNanoEvents(),
  /** Maps the name of a library function to the error with which it rejects. */
  failures: {},
  /** The messages of native exceptions that would terminate the process. */
  crashes: [],
  appState: 'active',
  bluetoothErrors: [],
  /** A test with a process that can be suspended replaces these two. */
  delaySuspension: noop,
  onPowerChange: noop,
  keepAwakeTags: new Set(),
  powerState: {batteryLevel: 0.8, batteryState: 'unplugged'},
  alarm: {isStarted: false, volumePct: 71, isBlockedByDoNotDisturb: false},
  hasTelephony: true,
  /** The URLs and system settings pages that the app opened. */
  openedPages: [],
  clipboardText: '',
  /** The playing vibration as [startMs, durationMs] pairs. */
  vibrationPulses: [],
  directories: DIRECTORIES[os],
  files: new Map(),
  keychainItems: new Map(),
  settings: new Map(),
  sqlite: {file: null, isNativeConnectionOpen: false, isConnectionOpen: false},
  /** `statuses` and `answers` are keyed by system permission. The default answer is 'granted'. */
  permissions: {
    statuses: {},
    answers: {},
    requested: [],
    isBluetoothOn: true,
    accuracy: 'full',
    accuracyAnswer: 'full',
  },
  location: {
    isEnabled: true,
    position: null,
    watchCount: 0,
    taskOptions: null,
    isTaskActive: false,
    gpsFix: null,
    gpsIntervalMs: null,
  },
  audio: {
    recordingUri: null,
    microphoneSamples: new Float32Array(800),
    playingBytes: null,
    isSessionActive: false,
  },
  pickerResponse: {didCancel: true},
  camera: {previewPixels: null, undisposedImages: new Set()},
  notifications: {
    channels: new Map(),
    categories: [],
    displayed: new Map(),
    scheduled: new Map(),
    /** Of every scheduled notification that was shown. */
    deliveredTitles: [],
    isSoundEnabled: true,
    hasCriticalEntitlement: false,
    /** An IOSNotificationSetting: -1 until a build with the entitlement has asked, then 0 or 1. */
    criticalAlert: -1,
    canUseFullScreen: true,
    isBatteryOptimized: false,
  },
  service: {
    ...STOPPED_SERVICE,
    isEnabled: false,
    isExempt: false,
    showsRefusal: false,
    texts: null,
  },
});

/** The state of the simulated phone, which all library mocks read and write. */
export const device = {};

/** Resets `device` to a fresh install in the foreground. Await it before creating an adapter. */
export const resetDevice = async ({os = 'android', apiLevel = 36} = {}) => {
  Object.assign(device, createInitialState(os, apiLevel), {sqlJs: await initSqlJs()});
  connectReactNative(device);
};

export const setAppState = state => {
  device.appState = state;
  device.location.isTaskActive ||= state === 'active' && device.location.taskOptions !== null;
  device.onPowerChange();
  device.events.emit('appState', state);
};
