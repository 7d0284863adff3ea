import {Platform} from 'react-native';
import {
  PERMISSIONS,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

const {ANDROID, IOS} = PERMISSIONS;
const ANDROID_12_API_LEVEL = 31;
const STATUSES_BY_ACCESS = ['unavailable', 'blocked', 'denied', 'granted'];

const SYSTEM_PERMISSIONS = {
  android: {
    bluetooth: [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT],
    camera: [ANDROID.CAMERA],
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    microphone: [ANDROID.RECORD_AUDIO],
  },
  ios: {
    bluetooth: [IOS.BLUETOOTH],
    camera: [IOS.CAMERA],
    location: [IOS.LOCATION_WHEN_IN_USE],
    microphone: [IOS.MICROPHONE],
  },
};

const getSystemPermissions = name => {
  // Before Android 12, a Bluetooth scan needs the location permission instead.
  if (
    name === 'bluetooth' &&
    Platform.OS === 'android' &&
    Platform.Version < ANDROID_12_API_LEVEL
  ) {
    return [ANDROID.ACCESS_FINE_LOCATION];
  }
  const systemPermissions = SYSTEM_PERMISSIONS[Platform.OS][name];
  if (!systemPermissions) {
    throw new RangeError(`name must be a known permission, got "${name}"`);
  }
  return systemPermissions;
};

const normalizeStatus = status => (status === 'limited' ? 'granted' : status);

const combineStatuses = (name, statusByPermission) => {
  const statuses = Object.values(statusByPermission).map(normalizeStatus);
  const isPresent = status => statuses.includes(status);
  // Approximate location alone is usable, because each fix carries its accuracy.
  return name === 'location'
    ? STATUSES_BY_ACCESS.findLast(isPresent)
    : STATUSES_BY_ACCESS.find(isPresent);
};

/** On Android, only `requestPermission` can tell 'blocked' from 'denied'. */
const checkPermission = async name => {
  if (name === 'notifications') {
    const {status} = await checkNotifications();
    return normalizeStatus(status);
  }
  return combineStatuses(name, await checkMultiple(getSystemPermissions(name)));
};

const requestPermission = async name => {
  if (name === 'notifications') {
    const {status} = await requestNotifications(['alert', 'sound']);
    return normalizeStatus(status);
  }
  const status = combineStatuses(name, await requestMultiple(getSystemPermissions(name)));
  // On iOS a request returns 'unavailable' while Bluetooth is off; a check returns the decision.
  return status === 'unavailable' ? checkPermission(name) : status;
};

export const createPermissions = () => ({
  checkPermission,
  requestPermission,
  openAppSettings: () => openSettings(),
});
