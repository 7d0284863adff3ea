// Mirrors modules/ridgecall-system, and Android's rules for the service in it.
import mapValues from 'lodash/mapValues';

import {hasPermission} from './systemPermissions';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_14_API_LEVEL = 34;

const SHARED_FUNCTION_NAMES = ['delaySuspension', 'setAlarmStarted'];
export const FUNCTION_NAMES_BY_OS = {
  android: [
    ...SHARED_FUNCTION_NAMES,
    'getAlarmSettings',
    'enableService',
    'disableService',
    'startGpsUpdates',
    'stopGpsUpdates',
    'getLastGpsFix',
  ],
  ios: [...SHARED_FUNCTION_NAMES, 'releaseAudioSession'],
};

export const STOPPED_SERVICE = {isRunning: false, hasLocationType: false, holdsWakeLock: false};

/** `isExempt` stands for a cause, such as a boot, that allows a start in the background. */
export const startService = (device, {usesLocation = false, isExempt = false} = {}) => {
  const isOnScreen = device.appState === 'active';
  const isStartAllowed = isOnScreen || isExempt || device.apiLevel < ANDROID_12_API_LEVEL;
  const isTypeAllowed =
    device.apiLevel < ANDROID_14_API_LEVEL || hasPermission(device, 'bluetooth');
  const isRunning = isStartAllowed && isTypeAllowed;
  if (!device.notifications.channels.has(isRunning ? 'service' : 'radio')) {
    device.crashes.push('Bad notification for startForeground');
  }
  const hasLocationType = usesLocation && isOnScreen && hasPermission(device, 'location');
  Object.assign(device.service, {isRunning, hasLocationType, showsRefusal: !isRunning});
};

const createServiceFunctions = device => ({
  enableService: async (texts, startsLocation, needsTimers) => {
    Object.assign(device.service, {isEnabled: true, texts});
    if (!device.service.isRunning || startsLocation) {
      startService(device, {usesLocation: startsLocation, isExempt: device.service.isExempt});
    }
    device.service.holdsWakeLock = needsTimers && device.service.isRunning;
    device.onPowerChange();
  },
  disableService: async () => {
    Object.assign(device.service, STOPPED_SERVICE, {isEnabled: false, showsRefusal: false});
    device.onPowerChange();
  },
});

const createGpsFunctions = device => {
  const assertPermission = () => {
    if (device.permissions.statuses['android.permission.ACCESS_FINE_LOCATION'] !== 'granted') {
      throw new Error('java.lang.SecurityException: "gps" requires ACCESS_FINE_LOCATION');
    }
  };
  return {
    startGpsUpdates: async intervalMs => {
      assertPermission();
      device.location.gpsIntervalMs = intervalMs;
    },
    stopGpsUpdates: async () => {
      device.location.gpsIntervalMs = null;
    },
    getLastGpsFix: async () => {
      assertPermission();
      return device.location.gpsFix;
    },
  };
};

export const createSystemModuleMock = device => {
  const functions = {
    ...createServiceFunctions(device),
    ...createGpsFunctions(device),
    delaySuspension: durationMs => device.delaySuspension(durationMs),
    setAlarmStarted: async isStarted => {
      device.alarm.isStarted = isStarted;
      device.onPowerChange();
    },
    getAlarmSettings: async () => {
      const {volumePct, isBlockedByDoNotDisturb} = device.alarm;
      return {volumePct: isBlockedByDoNotDisturb ? 0 : volumePct, isBlockedByDoNotDisturb};
    },
    releaseAudioSession: async () => {
      device.audio.isSessionActive = device.alarm.isStarted;
    },
  };

  const restrictToPlatform =
    (implementation, name) =>
    (...parameters) => {
      if (!FUNCTION_NAMES_BY_OS[device.os].includes(name)) {
        throw new TypeError(`${name} is not a function on ${device.os}`);
      }
      return implementation(...parameters);
    };

  const addListener = (eventName, listener) =>
    device.events.on(eventName, gpsFix => {
      const hasAccess = device.appState === 'active' || device.service.hasLocationType;
      if (hasAccess && device.location.gpsIntervalMs !== null) {
        listener(gpsFix);
      }
    });

  return {...mapValues(functions, restrictToPlatform), addListener};
};
