import {base64} from '@scure/base';
import noop from 'lodash/noop';
import {DeviceEventEmitter} from 'react-native';

import {SECOND_MS} from '../../../src/timeUnits';
import {createBleModuleStub, createNativeError} from '../../fakes/bleModuleStub';
import {openPhoneApi} from '../../fakes/mesh/firmware/phoneApi';

// Android only wakes the CPU to deliver an event.
const EVENT_RUN_TIME_MS = {ios: 10 * SECOND_MS, android: 0};
const ERROR_CODES = {cancelled: 2, poweredOff: 102, notConnected: 205};
const STATE_NAMES = {on: 'PoweredOn', off: 'PoweredOff'};

/**
 * The native module of react-native-ble-plx for one `phoneProcess`, on `bluetooth` of
 * test/fakes/mesh/fakeBluetooth.js. `device.bluetoothErrors` holds the errors of the next attempts.
 */
export const createBleModuleMock = ({device, bluetooth, phoneProcess}) => {
  let state;
  let monitorId = null;

  const wakeProcess = () => phoneProcess.delaySuspension(EVENT_RUN_TIME_MS[device.os]);

  const emitEvent = (eventName, payload) => {
    if (phoneProcess.isAlive()) {
      wakeProcess();
      DeviceEventEmitter.emit(eventName, payload);
    }
  };

  bluetooth.watchBluetoothState(bluetoothState => {
    state = STATE_NAMES[bluetoothState];
    emitEvent('StateChangeEvent', state);
  });

  const openSession = (radio, onDisconnect) => {
    const notifyPhone = () => emitEvent('ReadEvent', [null, {value: 'AQAAAA=='}, monitorId]);
    const onMessageAvailable = () => Promise.resolve().then(notifyPhone);
    return openPhoneApi(radio, {onMessageAvailable, onDisconnect});
  };

  const connectToDevice = async (id, {timeout}) => {
    if (device.bluetoothErrors.length > 0) {
      throw createNativeError(device.bluetoothErrors.shift());
    }
    const onDisconnect = () => emitEvent('DisconnectionEvent', [null, {id}]);
    // The library's timeout is a timer of the app's process.
    const timerId = timeout && phoneProcess.clock.setTimeout(bluetooth.disconnect, timeout);
    const attempt = bluetooth.connect(id, {isReconnection: true, openSession, onDisconnect});
    const [{status}] = await Promise.allSettled([attempt]);
    phoneProcess.clock.clearTimeout(timerId);
    if (!phoneProcess.isAlive()) {
      return new Promise(noop);
    }
    wakeProcess();
    if (status === 'rejected') {
      const errorCode = state === 'PoweredOn' ? ERROR_CODES.cancelled : ERROR_CODES.poweredOff;
      throw createNativeError({errorCode});
    }
    return {id};
  };

  const getSession = () => {
    if (!bluetooth.getSession()) {
      throw createNativeError({errorCode: ERROR_CODES.notConnected});
    }
    return bluetooth.getSession();
  };

  return {
    ...createBleModuleStub(),
    state: async () => state,
    connectToDevice,
    cancelDeviceConnection: async id => {
      bluetooth.disconnect();
      return {id};
    },
    readCharacteristicForDevice: async () => ({value: base64.encode(getSession().readMessage())}),
    writeCharacteristicForDevice: async (id, serviceUuid, characteristicUuid, value) => {
      getSession().writeMessage(base64.decode(value));
      return {};
    },
    monitorCharacteristicForDevice: (id, serviceUuid, characteristicUuid, transactionId) => {
      monitorId = transactionId;
      return new Promise(noop);
    },
  };
};
