import {
  hasPermission,
  LOCATION_ACCURACY_PERMISSION,
  NOTIFICATION_PERMISSION,
} from './systemPermissions';

export const createPermissionsMock = device => {
  const {PERMISSIONS} = jest.requireActual('react-native-permissions/mock');

  const check = permission => {
    if (permission.startsWith('android.permission.BLUETOOTH_') && device.apiLevel < 31) {
      return 'unavailable';
    }
    const status = device.permissions.statuses[permission] ?? 'denied';
    return device.os === 'android' && status === 'blocked' ? 'denied' : status;
  };

  const request = permission => {
    const {statuses, answers, requested, isBluetoothOn} = device.permissions;
    requested.push(permission);
    if (check(permission) === 'unavailable') {
      return 'unavailable';
    }
    if ((statuses[permission] ?? 'denied') === 'denied') {
      statuses[permission] = answers[permission] ?? 'granted';
    }
    const isHiddenByPowerState = permission === PERMISSIONS.IOS.BLUETOOTH && !isBluetoothOn;
    return isHiddenByPowerState ? 'unavailable' : statuses[permission];
  };

  const checkLocationAccuracy = async () => {
    if (device.os !== 'ios' || !hasPermission(device, 'location')) {
      throw new Error("Location permission hasn't been requested first");
    }
    return device.permissions.accuracy;
  };

  const requestLocationAccuracy = async ({purposeKey}) => {
    device.permissions.requested.push(LOCATION_ACCURACY_PERMISSION);
    device.permissions.purposeKey = purposeKey;
    if ((await checkLocationAccuracy()) === 'reduced') {
      device.permissions.accuracy = device.permissions.accuracyAnswer;
    }
    return device.permissions.accuracy;
  };

  const mapStatuses = (permissions, getStatus) =>
    Object.fromEntries(permissions.map(permission => [permission, getStatus(permission)]));

  return {
    PERMISSIONS,
    checkLocationAccuracy,
    requestLocationAccuracy,
    checkMultiple: async permissions => mapStatuses(permissions, check),
    requestMultiple: async permissions => mapStatuses(permissions, request),
    checkNotifications: async () => ({status: check(NOTIFICATION_PERMISSION), settings: {}}),
    requestNotifications: async options => {
      if (device.notifications.hasCriticalEntitlement && options.includes('criticalAlert')) {
        device.notifications.criticalAlert = 1;
      }
      return {status: request(NOTIFICATION_PERMISSION), settings: {}};
    },
    openSettings: async (page = 'appSettings') => {
      device.openedPages.push(page);
    },
  };
};
