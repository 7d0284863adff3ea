import {createCoreServices} from '../fakes/coreServices';
import {
  createFakeAppState,
  createFakeBackgroundService,
  createFakeClipboard,
  createFakeDialer,
  createFakeNotifications,
  createFakeSharing,
} from '../fakes/deviceServices';
import {createFakeMediaServices} from '../fakes/mediaServices';
import {createFakeMapProvider} from '../fakes/fakeMapProvider';

/** The services that `createAppRuntime` needs, except the native views. */
export const createAppServices = options => {
  const coreServices = createCoreServices(options);
  const {clock} = coreServices;
  return {
    ...coreServices,
    ...createFakeMediaServices({clock}),
    mapProvider: createFakeMapProvider({clock}),
    appState: createFakeAppState(),
    notifications: createFakeNotifications(),
    backgroundService: createFakeBackgroundService(),
    clipboard: createFakeClipboard(),
    dialer: createFakeDialer(),
    sharing: createFakeSharing(),
    appInfo: {
      getVersion: () => '1.0.0',
      getSystem: () => 'Android 15, Pixel 8',
      getLocale: () => options.locale ?? 'en-GB',
    },
  };
};
