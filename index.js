// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import {registerRootComponent} from 'expo';

import App from './App';
import {createAlarm} from './src/native/alarm';
import {createAppInfo} from './src/native/appInfo';
import {createAppState} from './src/native/appState';
import {createAudioPlayer} from './src/native/audioPlayer';
import {createAudioRecorder} from './src/native/audioRecorder';
import {createBackgroundService} from './src/native/backgroundService';
import {createBattery} from './src/native/battery';
import {createBluetoothTransport} from './src/native/bluetoothTransport';
import CameraView from './src/native/CameraView';
import {createClipboard} from './src/native/clipboard';
import {createClock} from './src/native/clock';
import {createDatabase} from './src/native/database';
import {createDialer} from './src/native/dialer';
import {createDocuments} from './src/native/documents';
import {createFileCache} from './src/native/fileCache';
import {createImagePicker} from './src/native/imagePicker';
import {createImageResizer} from './src/native/imageResizer';
import {createLocation} from './src/native/location';
import {createLogFile} from './src/native/logFile';
import MapboxMapView from './src/native/MapboxMapView';
import {createMapProvider} from './src/native/mapboxProvider';
import {createNotifications} from './src/native/notifications';
import {createPermissions} from './src/native/permissions';
import QrScannerView from './src/native/QrScannerView';
import {createRandom} from './src/native/random';
import {createSecureStorage} from './src/native/secureStorage';
import {createSettingsStorage} from './src/native/settingsStorage';
import {createSharing} from './src/native/sharing';
import {createSystemAppearance} from './src/native/systemAppearance';
import {createSpaceReserve} from './src/native/spaceReserve';
import {logUncaughtErrors} from './src/native/uncaughtErrors';
import {createVibration} from './src/native/vibration';
import {createMeshtasticLink} from './src/radio/meshtastic/meshtasticLink';
import {createAppRuntime} from './src/runtime/appRuntime';
import {createLogger} from './src/runtime/logger';

const NATIVE_VIEWS = {CameraView, MapView: MapboxMapView, QrScannerView};

const clock = createClock();
const random = createRandom();
const logger = createLogger({clock, logFile: createLogFile()});
logUncaughtErrors(logger);

const runtime = createAppRuntime({
  clock,
  random,
  logger,
  alarm: createAlarm(),
  appInfo: createAppInfo(),
  appState: createAppState(),
  audioPlayer: createAudioPlayer(),
  audioRecorder: createAudioRecorder(),
  backgroundService: createBackgroundService(),
  battery: createBattery(),
  clipboard: createClipboard(),
  database: createDatabase(),
  dialer: createDialer(),
  documents: createDocuments(),
  fileCache: createFileCache(),
  imagePicker: createImagePicker(),
  imageResizer: createImageResizer(),
  location: createLocation(),
  notifications: createNotifications(),
  permissions: createPermissions(),
  secureStorage: createSecureStorage(),
  settingsStorage: createSettingsStorage(),
  sharing: createSharing(),
  systemAppearance: createSystemAppearance(),
  spaceReserve: createSpaceReserve(),
  vibration: createVibration(),
  mapProvider: createMapProvider({accessToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN}),
  radioLink: createMeshtasticLink({transport: createBluetoothTransport(), clock, random}),
});

// It starts here and not in a component, because iOS can launch the app without a screen.
runtime.start();

const Root = () => <App runtime={runtime} nativeViews={NATIVE_VIEWS} />;

registerRootComponent(Root);
