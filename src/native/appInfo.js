import DeviceInfo from 'react-native-device-info';

export const createAppInfo = () => ({
  getVersion: () => DeviceInfo.getVersion(),
  getSystem: () =>
    `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}, ${DeviceInfo.getModel()}`,
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
});
