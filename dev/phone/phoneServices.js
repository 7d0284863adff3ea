import {version} from '../../package.json';
import {createFakeSystemAppearance} from '../../test/fakes/deviceServices';
import {createFakeMapProvider} from '../../test/fakes/fakeMapProvider';
import FakeMapView from '../../test/fakes/FakeMapView';
import {createDeviceServices, followControl} from '../simulation/deviceServices';
import {createAudioPlayer} from './audioPlayer';
import {createAudioRecorder} from './audioRecorder';
import CameraView from './CameraView';
import {createImageServices} from './imageServices';
import QrScannerView from './QrScannerView';
import {createSystemServices} from './systemServices';

export const NATIVE_VIEWS = {MapView: FakeMapView, QrScannerView, CameraView};

const selectBluetoothState = ({permissions, bluetoothState}) =>
  permissions.bluetooth === 'blocked' ? 'unauthorized' : bluetoothState;

/** An iframe has its own constructors, so values from the host fail `instanceof` until copied. */
const copyHostResults = ({database, secureStorage}) => ({
  database: {
    ...database,
    execute: (sql, parameters) => window.structuredClone(database.execute(sql, parameters)),
  },
  secureStorage: {
    ...secureStorage,
    getSecret: async name => window.structuredClone(await secureStorage.getSecret(name)),
  },
});

/** The services that `createAppRuntime` needs, with stand-ins for all hardware. */
export const createPhoneServices = (preview, phone) => {
  const {device} = phone;
  const deviceServices = createDeviceServices(preview, device);
  const {clock, radioLink} = deviceServices;
  const mapProvider = createFakeMapProvider({clock});
  followControl(device, selectBluetoothState, radioLink.setBluetoothState);
  followControl(device, controls => controls.mapScript, mapProvider.setScript);

  return {
    ...deviceServices,
    ...copyHostResults(deviceServices),
    ...createSystemServices({phone, clock}),
    ...createImageServices(phone),
    audioRecorder: createAudioRecorder(clock),
    audioPlayer: createAudioPlayer(clock),
    mapProvider,
    systemAppearance: createFakeSystemAppearance(),
    appInfo: {
      getVersion: () => version,
      getSystem: () => 'Preview',
      getLocale: () => navigator.language,
      getTimeSettings: () => {
        const format = new Intl.DateTimeFormat(navigator.language, {hour: 'numeric'});
        const {timeZone, hour12} = format.resolvedOptions();
        return {timeZone, uses24HourClock: !hour12};
      },
    },
  };
};
