import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';

export const RADIO_ID = 'C4:7F:51:00:AB:12';
const EVENT_NAMES = [
  'ScanEvent',
  'ReadEvent',
  'StateChangeEvent',
  'RestoreStateEvent',
  'DisconnectionEvent',
];
const NATIVE_RESULTS = {
  addListener: null,
  removeListeners: null,
  createClient: null,
  destroyClient: null,
  state: 'Unknown',
  startDeviceScan: null,
  stopDeviceScan: null,
  isDeviceConnected: false,
  connectToDevice: {id: RADIO_ID},
  cancelDeviceConnection: {id: RADIO_ID},
  discoverAllServicesAndCharacteristicsForDevice: {id: RADIO_ID},
  servicesForDevice: [],
  requestMTUForDevice: {id: RADIO_ID},
  readCharacteristicForDevice: {value: null},
  writeCharacteristicForDevice: {},
  monitorCharacteristicForDevice: new Promise(() => {}),
  cancelTransaction: null,
};

/** A stub of react-native-ble-plx's native module, on which every call succeeds. */
export const createBleModuleStub = () => ({
  ...keyBy(EVENT_NAMES),
  ...mapValues(NATIVE_RESULTS, result => jest.fn().mockResolvedValue(result)),
});

/** The native module rejects with the fields of a BleError as JSON in the message. */
export const createNativeError = fields => new Error(JSON.stringify(fields));

/** Keeps the next call of `nativeMethod` pending, and returns its `resolve` and `reject`. */
export const deferNextCall = nativeMethod => {
  let deferred;
  nativeMethod.mockReturnValueOnce(
    new Promise((resolve, reject) => (deferred = {resolve, reject})),
  );
  return deferred;
};
