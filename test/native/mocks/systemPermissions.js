export const NOTIFICATION_PERMISSION = 'android.permission.POST_NOTIFICATIONS';
export const LOCATION_ACCURACY_PERMISSION = 'ios.permission.LOCATION_ACCURACY';

const PERMISSION_GROUPS = {
  bluetooth: [
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.BLUETOOTH_SCAN',
    'ios.permission.BLUETOOTH',
  ],
  location: [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'ios.permission.LOCATION_WHEN_IN_USE',
  ],
  // iOS has no identifier for this permission, so the mocks use Android's on both platforms.
  notifications: [NOTIFICATION_PERMISSION],
};

export const setPermissionStatus = (device, groupName, status) => {
  for (const permission of PERMISSION_GROUPS[groupName]) {
    device.permissions.statuses[permission] = status;
  }
};

export const hasPermission = (device, groupName) =>
  PERMISSION_GROUPS[groupName].some(name => device.permissions.statuses[name] === 'granted');
