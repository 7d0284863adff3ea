import {createCoreServices} from '../fakes/coreServices';
import {
  createFakeAlarm,
  createFakeAppState,
  createFakeBackgroundService,
  createFakeClipboard,
  createFakeDialer,
  createFakeDocuments,
  createFakeNotifications,
  createFakeSharing,
  createFakeSystemAppearance,
} from '../fakes/deviceServices';
import {createFakeMapProvider} from '../fakes/fakeMapProvider';
import {createFakeMediaServices} from '../fakes/mediaServices';
import {createFirmwareLink} from '../fakes/mesh/firmwareLink';

/** The services that `createAppRuntime` needs, except the native views. */
export const createAppServices = options => {
  const coreServices = createCoreServices(options);
  const {clock} = coreServices;
  return {
    ...coreServices,
    radioLink: createFirmwareLink(options),
    ...createFakeMediaServices({clock}),
    mapProvider: createFakeMapProvider({clock}),
    alarm: createFakeAlarm(),
    appState: createFakeAppState(),
    notifications: createFakeNotifications(clock),
    backgroundService: createFakeBackgroundService(),
    clipboard: createFakeClipboard(),
    dialer: createFakeDialer(),
    documents: createFakeDocuments(),
    sharing: createFakeSharing(),
    systemAppearance: createFakeSystemAppearance(),
    appInfo: {
      getVersion: () => '1.0.0',
      getSystem: () => 'Android 15, Pixel 8',
      getLocale: () => options.locale ?? 'en-GB',
      getTimeSettings: () => ({uses24HourClock: true}),
    },
  };
};
