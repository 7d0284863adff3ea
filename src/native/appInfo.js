import {getCalendars} from 'expo-localization';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import memoize from 'lodash/memoize';
import DeviceInfo from 'react-native-device-info';

// A phone without a named zone reports an offset such as 'GMT+02:00', which Intl rejects.
const isKnownTimeZone = memoize(
  timeZone => !isError(attempt(() => new Intl.DateTimeFormat('en', {timeZone}))),
);

const getTimeSettings = () => {
  const [{timeZone, uses24hourClock}] = getCalendars();
  return {
    timeZone: isKnownTimeZone(timeZone) ? timeZone : undefined,
    uses24HourClock: uses24hourClock ?? true,
  };
};

export const createAppInfo = () => ({
  getVersion: () => DeviceInfo.getVersion(),
  getSystem: () =>
    `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}, ${DeviceInfo.getModel()}`,
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  getTimeSettings,
});
