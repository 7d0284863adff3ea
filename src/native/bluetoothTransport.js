import noop from 'lodash/noop';
import once from 'lodash/once';
import {BleManager, ScanMode, State} from 'react-native-ble-plx';

import {createBluetoothConnection, SERVICE_UUID} from './bluetoothConnection';
import {convertBleError} from './bluetoothErrors';

// State.Unknown, which iOS reports until its Bluetooth stack is ready, is not passed on.
const BLUETOOTH_STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

// Without allowDuplicates, iOS reports each radio's signal strength only once.
const SCAN_OPTIONS = {allowDuplicates: true, scanMode: ScanMode.LowLatency};

// These options make iOS relaunch the app for Bluetooth events. The callback has nothing to do:
// the app reconnects at start-up, and connectToDevice resolves at once for a restored connection.
const MANAGER_OPTIONS = {restoreStateIdentifier: 'ridgecall-radio', restoreStateFunction: noop};

/** @returns {import('../radio/meshtastic/meshtasticLink').ByteTransport} */
export const createBluetoothTransport = () => {
  // Created on first use, because creating it shows the iOS permission prompt.
  const getManager = once(() => new BleManager(MANAGER_OPTIONS));
  let connection = null;
  let disconnection = null;
  let stopScan = noop;

  const watchBluetoothState = listener => {
    const subscription = getManager().onStateChange(state => {
      if (state in BLUETOOTH_STATES) {
        listener(BLUETOOTH_STATES[state]);
      }
    }, true);
    return () => subscription.remove();
  };

  const startScan = ({onRadio, onError}) => {
    const handleError = error => onError(convertBleError(error, 'RADIO_SCAN_FAILED'));
    const handleResult = (error, device) => {
      // The name is in the scan response, which can arrive after the first advertisement.
      const name = device?.localName ?? device?.name;
      if (error) {
        handleError(error);
      } else if (name) {
        onRadio({id: device.id, name, rssi: device.rssi});
      }
    };

    // The library has one scan, and leaks its listener if it is started twice.
    stopScan();
    getManager().startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, handleResult).catch(handleError);
    stopScan = once(() => {
      getManager().stopDeviceScan().catch(handleError);
    });
    return stopScan;
  };

  const disconnect = async () => {
    disconnection = connection?.close() ?? disconnection;
    connection = null;
    await disconnection;
  };

  const connect = async (radioId, options) => {
    const newConnection = createBluetoothConnection(getManager(), radioId);
    connection = newConnection;
    // A cancellation that is still in progress would also end the new connection.
    await disconnection;
    try {
      await newConnection.open(options);
    } catch (error) {
      // Android misses a cancellation that arrives just after connectToDevice, and connects anyway.
      if (connection?.radioId !== radioId) {
        disconnection = newConnection.close();
      }
      throw error;
    }
  };

  return {
    watchBluetoothState,
    startScan,
    connect,
    disconnect,
    readMessage: () => connection.readMessage(),
    writeMessage: bytes => connection.writeMessage(bytes),
  };
};
