import {setImmediate} from 'node:timers';

import {hasPermission} from './systemPermissions';

const ANDROID_14_API_LEVEL = 34;
const PERMISSION_BY_SERVICE_TYPE = {connectedDevice: 'bluetooth', location: 'location'};

/** Applies Android's restrictions on starting a foreground service. */
export const startForegroundService = (device, type) => {
  if (device.appState !== 'active') {
    throw new Error('startForegroundService() not allowed due to mAllowStartForeground false');
  }
  const needsPermission = device.apiLevel >= ANDROID_14_API_LEVEL;
  if (needsPermission && !hasPermission(device, PERMISSION_BY_SERVICE_TYPE[type])) {
    device.crashes.push(`SecurityException: Starting FGS with type ${type}`);
  }
};

export const createBackgroundActionsMock = device => ({
  start: async (task, options) => {
    options.foregroundServiceType.forEach(type => startForegroundService(device, type));
    device.services.trackingStartCount += 1;
    device.services.isTrackingStarting = true;
    // The call resolves before the system has created the service. This timer is never faked.
    setImmediate(async () => {
      device.services.isTrackingStarting = false;
      device.services.tracking = options;
      await task();
      device.services.tracking = null;
    });
  },
  updateNotification: async options => {
    if (!device.services.tracking) {
      throw new Error('A BackgroundAction must be running before updating the notification');
    }
    Object.assign(device.services.tracking, options);
  },
  stop: async () => {
    if (device.services.isTrackingStarting) {
      device.crashes.push('ForegroundServiceDidNotStartInTimeException');
    }
    device.services.tracking = null;
  },
});

export const createKeepAwakeMock = device => {
  const setScreenAwake = async isAwake => {
    // Android may destroy the activity of an app in the background.
    if (device.os === 'android' && device.appState === 'background') {
      throw new Error('The current activity is no longer available');
    }
    device.isScreenAwake = isAwake;
  };

  return {
    activateKeepAwakeAsync: () => setScreenAwake(true),
    deactivateKeepAwake: () => setScreenAwake(false),
  };
};
