import {hasPermission} from './systemPermissions';

const PERMISSION_BY_SERVICE_TYPE = {connectedDevice: 'bluetooth', location: 'location'};

/** Applies the restrictions of Android 14 on starting a foreground service. */
export const startForegroundService = (device, type) => {
  if (device.appState !== 'active') {
    throw new Error('startForegroundService() not allowed due to mAllowStartForeground false');
  }
  if (!hasPermission(device, PERMISSION_BY_SERVICE_TYPE[type])) {
    device.crashes.push(`SecurityException: Starting FGS with type ${type}`);
  }
};

export const createBackgroundActionsMock = device => ({
  start: async (task, options) => {
    options.foregroundServiceType.forEach(type => startForegroundService(device, type));
    device.services.tracking = options;
    device.services.trackingStartCount += 1;
    task().then(() => {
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
