import {DeviceEventEmitter, NativeModules} from 'react-native';
import {BleManager} from 'react-native-ble-plx';

import {resetDevice} from './mocks';
import {createBluetoothTransport} from '../../src/native/bluetoothTransport';
import {
  createBleModuleStub,
  createNativeError,
  deferNextCall,
  RADIO_ID,
} from '../fakes/bleModuleStub';

// The library's JavaScript runs unmodified, over a stub of its native module.
jest.mock('react-native-ble-plx', () => {
  require('react-native').NativeModules.BlePlx = {};
  return jest.requireActual('react-native-ble-plx');
});

const {BlePlx: nativeModule} = NativeModules;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const createTestTransport = () => {
  const transport = createBluetoothTransport();
  const events = [];
  const connect = ({isReconnection = false} = {}) =>
    transport.connect(RADIO_ID, {
      isReconnection,
      onFirstMessage: bytes => events.push(bytes),
      onMessageAvailable: () => events.push('messageAvailable'),
      onDisconnect: () => events.push('disconnect'),
    });
  const startScan = () =>
    transport.startScan({
      onRadio: radio => events.push(radio),
      onError: error => events.push(error.code),
    });
  return {transport, events, connect, startScan};
};

jest.useFakeTimers();
beforeEach(async () => {
  await resetDevice({os: 'ios'});
  Object.assign(nativeModule, createBleModuleStub());
});

afterEach(() => new BleManager().destroy());

test('creates no Bluetooth client before its first use', async () => {
  await createBluetoothTransport().disconnect();

  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

test('opts in to iOS state restoration', () => {
  createTestTransport().startScan();

  expect(nativeModule.createClient).toHaveBeenCalledWith('ridgecall-radio');
});

test('reports the Bluetooth states after Unknown', async () => {
  const {transport, events} = createTestTransport();
  transport.watchBluetoothState(state => events.push(state));
  await flushPromises();

  for (const state of ['PoweredOn', 'Resetting', 'PoweredOff', 'Unauthorized', 'Unsupported']) {
    DeviceEventEmitter.emit('StateChangeEvent', state);
  }

  expect(events).toEqual(['on', 'off', 'off', 'unauthorized', 'unsupported']);
});

test('reports a scanned radio once its name has arrived', () => {
  const {startScan, events} = createTestTransport();
  startScan();

  for (const localName of [null, 'Meshtastic_ab12']) {
    DeviceEventEmitter.emit('ScanEvent', [null, {id: RADIO_ID, name: null, localName, rssi: -61}]);
  }

  expect(events).toEqual([{id: RADIO_ID, name: 'Meshtastic_ab12', rssi: -61}]);
});

test('a second scan replaces the first, and outlives its stop function', () => {
  const {startScan, events} = createTestTransport();
  const stopFirstScan = startScan();
  startScan();

  stopFirstScan();
  DeviceEventEmitter.emit('ScanEvent', [null, {id: RADIO_ID, name: 'Meshtastic_ab12'}]);

  expect(events).toHaveLength(1);
});

test.each([
  [101, 'BLUETOOTH_DENIED'],
  [600, 'RADIO_SCAN_FAILED'],
  [601, 'BLUETOOTH_NEEDS_LOCATION'],
])('reports scan error %i as %s', (errorCode, expectedCode) => {
  const {startScan, events} = createTestTransport();
  startScan();

  DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({errorCode}), null]);

  expect(events).toEqual([expectedCode]);
});

test.each([
  [false, {timeout: 15_000}],
  [true, {autoConnect: true}],
])('with isReconnection %s, connects with %j', async (isReconnection, expectedOptions) => {
  await createTestTransport().connect({isReconnection});

  expect(nativeModule.connectToDevice).toHaveBeenCalledWith(RADIO_ID, expectedOptions);
});

describe('a reconnection on Android', () => {
  const listAttempts = () => nativeModule.connectToDevice.mock.calls.map(([, options]) => options);

  beforeEach(() => resetDevice({os: 'android'}));

  test('connects directly to a radio in range', async () => {
    await createTestTransport().connect({isReconnection: true});

    expect(listAttempts()).toEqual([{timeout: 8000}]);
  });

  test('leaves the wait for an absent radio to the system', async () => {
    nativeModule.connectToDevice.mockRejectedValueOnce(createNativeError({errorCode: 2}));

    await createTestTransport().connect({isReconnection: true});

    expect(listAttempts()).toEqual([{timeout: 8000}, {autoConnect: true}]);
  });

  test('makes no second attempt after its cancellation', async () => {
    const {transport, connect} = createTestTransport();
    const directAttempt = deferNextCall(nativeModule.connectToDevice);
    const connection = connect({isReconnection: true});
    await flushPromises();

    await transport.disconnect();
    directAttempt.reject(createNativeError({errorCode: 2}));
    await Promise.allSettled([connection]);

    expect(listAttempts()).toHaveLength(1);
  });
});

test.each([
  [{errorCode: 3}, 'RADIO_CONNECTION_FAILED'],
  [{errorCode: 201, androidErrorCode: 133}, 'RADIO_CONNECTION_FAILED'],
  [{errorCode: 102}, 'BLUETOOTH_OFF'],
  [{errorCode: 200, iosErrorCode: 14}, 'RADIO_BOND_STALE'],
  [{errorCode: 201, attErrorCode: 6}, 'RADIO_BOND_STALE'],
  [{errorCode: 0, reason: 'java.lang.SecurityException: BLUETOOTH_CONNECT'}, 'BLUETOOTH_DENIED'],
])('reports connection error %j as %s', async (fields, code) => {
  nativeModule.connectToDevice.mockRejectedValue(createNativeError(fields));

  await expect(createTestTransport().connect()).rejects.toMatchObject({code});
});

test.each([
  ['requestMTUForDevice', {errorCode: 206}],
  ['readCharacteristicForDevice', {errorCode: 3}],
  ['readCharacteristicForDevice', {errorCode: 402, attErrorCode: 5}],
  ['readCharacteristicForDevice', {errorCode: 402, attErrorCode: 15}],
])('connects although %s fails once with %j', async (methodName, fields) => {
  nativeModule[methodName].mockRejectedValueOnce(createNativeError(fields));

  await expect(createTestTransport().connect()).resolves.toBeUndefined();
});

test.each([
  [{errorCode: 402, attErrorCode: 15}, 'RADIO_PIN_REJECTED'],
  [{errorCode: 302}, 'RADIO_CONNECTION_FAILED'],
])('reports a first read that always fails with %j as %s', async (fields, code) => {
  nativeModule.readCharacteristicForDevice.mockRejectedValue(createNativeError(fields));

  await expect(createTestTransport().connect()).rejects.toMatchObject({code});
});

test.each([
  ['Android, which disconnects with the HCI reason 5', {errorCode: 201, attErrorCode: 5}],
  ['iOS, which refuses the read', {errorCode: 402, attErrorCode: 15}],
])('reports a wrong PIN that ends the connection on %s', async (title, fields) => {
  nativeModule.readCharacteristicForDevice
    .mockRejectedValueOnce(createNativeError(fields))
    .mockRejectedValue(createNativeError({errorCode: 205}));

  await expect(createTestTransport().connect()).rejects.toMatchObject({code: 'RADIO_PIN_REJECTED'});
});

test('delivers the message of the bonding read although no other read follows', async () => {
  const {connect, events} = createTestTransport();
  nativeModule.readCharacteristicForDevice.mockResolvedValueOnce({value: 'AQID'});

  await connect();

  expect(events).toEqual([Uint8Array.of(1, 2, 3)]);
});

test('reads an empty message from a radio that has none', async () => {
  const {transport, connect} = createTestTransport();
  await connect();

  expect(await transport.readMessage()).toEqual(new Uint8Array(0));
});

test('writes a long message in one write with response', async () => {
  const {transport, connect} = createTestTransport();
  await connect();

  await transport.writeMessage(new Uint8Array(300));

  const writes = nativeModule.writeCharacteristicForDevice.mock.calls.map(call => call.slice(2, 5));
  expect(writes).toEqual([['f75c76d2-129e-4dad-a1dd-7866124401e7', 'A'.repeat(400), true]]);
});

test('reports the events of an open connection', async () => {
  const {connect, events} = createTestTransport();
  await connect();
  const transactionId = nativeModule.monitorCharacteristicForDevice.mock.lastCall[3];

  DeviceEventEmitter.emit('ReadEvent', [null, {value: 'AQAAAA=='}, transactionId]);
  DeviceEventEmitter.emit('DisconnectionEvent', [null, {id: RADIO_ID}]);

  expect(events).toEqual(['messageAvailable', 'disconnect']);
});

test('reports a failed notification subscription as a disconnection', async () => {
  const {connect, events} = createTestTransport();
  nativeModule.monitorCharacteristicForDevice.mockRejectedValue(
    createNativeError({errorCode: 403}),
  );

  await connect();
  await flushPromises();

  expect(events).toEqual(['disconnect']);
});

test('ignores the cancellation errors and the event that disconnect causes', async () => {
  const {transport, connect, events} = createTestTransport();
  const monitor = deferNextCall(nativeModule.monitorCharacteristicForDevice);
  nativeModule.cancelDeviceConnection.mockRejectedValue(createNativeError({errorCode: 2}));
  await connect();

  await transport.disconnect();
  monitor.reject(createNativeError({errorCode: 2}));
  DeviceEventEmitter.emit('DisconnectionEvent', [null, {id: RADIO_ID}]);
  await flushPromises();

  expect(events).toEqual([]);
});

test('does not connect while the previous disconnection is in progress', async () => {
  const {transport, connect} = createTestTransport();
  await connect();
  deferNextCall(nativeModule.cancelDeviceConnection);

  transport.disconnect();
  connect();
  await flushPromises();

  expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(1);
});

test('connects again after a disconnection that the system never confirms', async () => {
  const {transport, connect} = createTestTransport();
  await connect();
  deferNextCall(nativeModule.cancelDeviceConnection);

  transport.disconnect();
  connect();
  await jest.runAllTimersAsync();

  expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(2);
});

test('closes a connection that completes after its cancellation', async () => {
  const {transport, connect} = createTestTransport();
  const nativeConnection = deferNextCall(nativeModule.connectToDevice);
  const connection = connect({isReconnection: true});
  await flushPromises();
  await transport.disconnect();
  nativeModule.cancelDeviceConnection.mockClear();

  nativeConnection.resolve({id: RADIO_ID});

  await expect(connection).rejects.toMatchObject({code: 'RADIO_CONNECTION_FAILED'});
  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(RADIO_ID);
});
