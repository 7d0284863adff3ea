import {base64} from '@scure/base';
import noop from 'lodash/noop';
import {Platform} from 'react-native';
import {BleErrorCode} from 'react-native-ble-plx';

import AppError from '../AppError';
import {SECOND_MS} from '../timeUnits';
import {waitWithTimeout} from '../waitWithTimeout';
import {convertBleError, isBondingError, isDisconnectionError} from './bluetoothErrors';
import {createClock} from './clock';
import {systemModule} from './systemModule';

export const SERVICE_UUID = '6ba1b218-15a8-461f-9fa8-5dcae273eafd';
const TO_RADIO_UUID = 'f75c76d2-129e-4dad-a1dd-7866124401e7';
const FROM_RADIO_UUID = '2c55e69e-4993-11ed-b878-0242ac120002';
const FROM_NUM_UUID = 'ed9da18c-a800-4f66-a670-aa7547e34453';

const MTU_BYTES = 512;
const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
const DISCONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_BONDING_ATTEMPTS = 3;
// iOS runs an app this long after a Bluetooth event, while Android can sleep at once.
const EVENT_HANDLING_MS = 10 * SECOND_MS;
// Below EVENT_HANDLING_MS, because the library's timeout does not elapse while Android sleeps.
const DIRECT_RECONNECT_TIMEOUT_MS = 8 * SECOND_MS;

const delaySuspension = () => systemModule.delaySuspension(EVENT_HANDLING_MS);

/** One GATT connection to a radio's Meshtastic service. It cannot be reopened. */
export const createBluetoothConnection = (manager, radioId) => {
  let subscriptions = [];
  let isClosed = false;

  const assertNotClosed = () => {
    if (isClosed) {
      throw new AppError('RADIO_CONNECTION_FAILED', 'the Bluetooth connection was closed');
    }
  };

  const runOperation = async operation => {
    assertNotClosed();
    try {
      return await operation();
    } catch (error) {
      throw error instanceof AppError ? error : convertBleError(error, 'RADIO_CONNECTION_FAILED');
    }
  };

  const readFromRadio = async () => {
    const {value} = await manager.readCharacteristicForDevice(
      radioId,
      SERVICE_UUID,
      FROM_RADIO_UUID,
    );
    return base64.decode(value ?? '');
  };

  const requestMtu = async () => {
    try {
      await manager.requestMTUForDevice(radioId, MTU_BYTES);
    } catch (error) {
      // With the default MTU the system uses long reads and writes, which are only slower.
      if (error.errorCode !== BleErrorCode.DeviceMTUChangeFailed) {
        throw error;
      }
    }
  };

  // There is no bonding API: the first encrypted read makes the system ask for the PIN.
  const readWithBonding = async () => {
    for (let attemptCount = 0; attemptCount < MAX_BONDING_ATTEMPTS; attemptCount++) {
      assertNotClosed();
      try {
        return await readFromRadio();
      } catch (error) {
        // After a wrong PIN, the system or the radio can also end the connection.
        if (attemptCount > 0 && isDisconnectionError(error)) {
          break;
        }
        if (!isBondingError(error)) {
          throw error;
        }
      }
    }
    throw new AppError('RADIO_PIN_REJECTED', 'the encrypted read was refused');
  };

  const connectWithOptions = options =>
    runOperation(() => manager.connectToDevice(radioId, options));

  // Without a timeout, the system completes the request whenever the radio comes into range.
  const connectWhenInRange = () => connectWithOptions({autoConnect: true});

  // Android scans rarely for `autoConnect`, so a direct attempt finds a nearby radio sooner.
  const reconnect = () =>
    Platform.OS === 'android'
      ? connectWithOptions({timeout: DIRECT_RECONNECT_TIMEOUT_MS}).catch(connectWhenInRange)
      : connectWhenInRange();

  const open = async ({isReconnection, onFirstMessage, onMessageAvailable, onDisconnect}) => {
    delaySuspension();
    const attempt = isReconnection
      ? reconnect()
      : connectWithOptions({timeout: CONNECT_TIMEOUT_MS});
    await attempt.finally(delaySuspension);
    await runOperation(() => manager.discoverAllServicesAndCharacteristicsForDevice(radioId));
    await runOperation(requestMtu);
    // On a connection that iOS has restored, this read returns the packet that woke the app.
    const firstMessage = await runOperation(readWithBonding);
    if (firstMessage.length > 0) {
      onFirstMessage(firstMessage);
    }
    assertNotClosed();

    const handleNotification = error => {
      delaySuspension();
      if (!error) {
        onMessageAvailable();
      } else if (!isClosed) {
        onDisconnect();
      }
    };
    // Subscribed last, because onDeviceDisconnected also fires for a failed attempt.
    subscriptions = [
      manager.onDeviceDisconnected(radioId, () => onDisconnect()),
      manager.monitorCharacteristicForDevice(
        radioId,
        SERVICE_UUID,
        FROM_NUM_UUID,
        handleNotification,
      ),
    ];
  };

  const close = async () => {
    isClosed = true;
    // The timeout below and the caller's retry are timers.
    delaySuspension();
    subscriptions.forEach(subscription => subscription.remove());
    // This rejects if the radio is not connected, and on iOS after it cancels a pending attempt.
    const cancellation = manager.cancelDeviceConnection(radioId).catch(noop);
    // On iOS the library waits for the system's confirmation, without a timeout of its own.
    await waitWithTimeout(cancellation, DISCONNECT_TIMEOUT_MS, createClock());
  };

  const readMessage = () => runOperation(readFromRadio);

  const writeMessage = async bytes => {
    const value = base64.encode(bytes);
    await runOperation(() =>
      manager.writeCharacteristicWithResponseForDevice(radioId, SERVICE_UUID, TO_RADIO_UUID, value),
    );
  };

  return {radioId, open, close, readMessage, writeMessage};
};
