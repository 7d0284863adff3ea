import DeviceInfo from 'react-native-device-info';

export const createAppInfo = () => ({
  getVersion: () => DeviceInfo.getVersion(),
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
});
