import {Platform} from 'react-native';
import {
  PERMISSIONS,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

/**
 * 'approximate' is a location that is kilometers off, and therefore does not count as granted.
 *
 * @typedef {'granted' | 'approximate' | 'denied' | 'blocked' | 'unavailable'} PermissionStatus
 */

const {ANDROID, IOS} = PERMISSIONS;
const ANDROID_12_API_LEVEL = 31;
const STATUSES_BY_ACCESS = ['unavailable', 'blocked', 'denied', 'granted'];
// iOS ignores 'criticalAlert' in a build without Apple's entitlement.
const NOTIFICATION_OPTIONS = ['alert', 'sound', 'criticalAlert'];
// An entry of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';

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

const combineStatuses = statusByPermission => {
  const statuses = Object.values(statusByPermission).map(normalizeStatus);
  const status = STATUSES_BY_ACCESS.find(candidate => statuses.includes(candidate));
  const hasCoarseLocation = statusByPermission[ANDROID.ACCESS_COARSE_LOCATION] === 'granted';
  return status !== 'granted' && hasCoarseLocation ? 'approximate' : status;
};

// On iOS, precision is a setting of a granted permission.
const hasPrecisionSetting = (name, status) =>
  name === 'location' && status === 'granted' && Platform.OS === 'ios';

/** On Android, only `requestPermission` can tell 'blocked' from 'denied'. */
const checkPermission = async name => {
  if (name === 'notifications') {
    const {status} = await checkNotifications();
    return normalizeStatus(status);
  }
  const status = combineStatuses(await checkMultiple(getSystemPermissions(name)));
  const isReduced =
    hasPrecisionSetting(name, status) && (await checkLocationAccuracy()) === 'reduced';
  return isReduced ? 'approximate' : status;
};

const requestPermission = async name => {
  if (name === 'notifications') {
    const {status} = await requestNotifications(NOTIFICATION_OPTIONS);
    return normalizeStatus(status);
  }
  const status = combineStatuses(await requestMultiple(getSystemPermissions(name)));
  if (hasPrecisionSetting(name, status)) {
    const accuracy = await requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY});
    return accuracy === 'reduced' ? 'approximate' : status;
  }
  // On iOS a request returns 'unavailable' while Bluetooth is off; a check returns the decision.
  return status === 'unavailable' ? checkPermission(name) : status;
};

export const createPermissions = () => ({
  checkPermission,
  requestPermission,
  openAppSettings: () => openSettings(),
});
