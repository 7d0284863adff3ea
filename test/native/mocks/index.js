// Replaces the device libraries, except Bluetooth and Mapbox, with mocks of one simulated phone.
// Import this module before any module of src/native/.
import {device as mockDevice} from './device';

jest.mock('@bam.tech/react-native-image-resizer', () =>
  require('./images').createImageResizerMock(mockDevice),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./storage').createAsyncStorageMock(mockDevice),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('./system').createClipboardMock(mockDevice),
);
jest.mock('expo', () => ({
  registerRootComponent: jest.fn(),
  requireNativeModule: () => require('./systemModule').createSystemModuleMock(mockDevice),
}));
jest.mock('expo-file-system', () => require('./fileSystem').createFileSystemMock(mockDevice));
jest.mock('expo-keep-awake', () => require('./keepAwake').createKeepAwakeMock(mockDevice));
jest.mock('expo-linking', () => require('./system').createLinkingMock());
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{timeZone: 'Europe/Ljubljana', uses24hourClock: true}]),
}));
jest.mock('expo-location', () => require('./location').createLocationMock(mockDevice));
jest.mock('expo-sharing', () => require('./system').createSharingMock(mockDevice));
jest.mock('expo-task-manager', () => require('./location').createTaskManagerMock(mockDevice));
jest.mock('react-native-audio-api', () => require('./audio').createAudioApiMock(mockDevice));
jest.mock('react-native-device-info', () => require('./system').createDeviceInfoMock(mockDevice));
jest.mock('react-native-haptic-feedback', () =>
  require('./system').createHapticFeedbackMock(mockDevice),
);
jest.mock('react-native-image-picker', () => require('./images').createImagePickerMock(mockDevice));
jest.mock('react-native-keychain', () => require('./storage').createKeychainMock(mockDevice));
jest.mock('react-native-nitro-sound', () => require('./audio').createSoundMock(mockDevice));
jest.mock('react-native-nitro-sqlite', () =>
  require('./nitroSqlite').createNitroSqliteMock(mockDevice),
);
jest.mock('react-native-notify-kit', () => require('./notifyKit').createNotifyKitMock(mockDevice));
jest.mock('react-native-permissions', () =>
  require('./permissions').createPermissionsMock(mockDevice),
);
jest.mock('react-native-vision-camera', () =>
  require('./visionCamera').createVisionCameraMock(mockDevice),
);

export {device, resetDevice, setAppState} from './device';
export {setPermissionStatus} from './systemPermissions';
