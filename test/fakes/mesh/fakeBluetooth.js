import {createNanoEvents} from 'nanoevents';

import AppError from '../../../src/AppError';

const ERROR_CODES_BY_BLUETOOTH_STATE = {
  off: 'BLUETOOTH_OFF',
  unauthorized: 'BLUETOOTH_DENIED',
  unsupported: 'BLUETOOTH_UNSUPPORTED',
};

/**
 * A phone's Bluetooth adapter: its state, scanning, and the connection to one radio.
 * `phone` is {onFrame, onTelemetry, onDisconnect}.
 */
export const createFakeBluetooth = ({mesh, clock, nearbyRadioIds, phone}) => {
  const emitter = createNanoEvents();
  let bluetoothState = 'on';
  let connectDelayMs = 0;
  let attempt = null;
  let session = null;

  const isReachable = radioId => {
    const isNearby = !nearbyRadioIds || nearbyRadioIds.includes(radioId);
    return isNearby && mesh.getRadio(radioId)?.isConnectable();
  };

  const createStateError = () =>
    new AppError(ERROR_CODES_BY_BLUETOOTH_STATE[bluetoothState], `Bluetooth is ${bluetoothState}`);

  const watchBluetoothState = listener => {
    const unsubscribe = emitter.on('state', listener);
    listener(bluetoothState);
    return unsubscribe;
  };

  const startScan = ({onRadio, onError}) => {
    let isScanning = true;
    const reportRadio = ({id, name, rssi}) => {
      if (isScanning && bluetoothState === 'on' && isReachable(id)) {
        onRadio({id, name, rssi});
      }
    };
    const unsubscribe = mesh.on('change', reportRadio);
    // As on a phone, no callback runs before the caller has the stop function.
    Promise.resolve().then(() => {
      if (isScanning && bluetoothState !== 'on') {
        onError(createStateError());
      }
      mesh.getRadios().forEach(radio => reportRadio(radio.getState()));
    });
    return () => {
      isScanning = false;
      unsubscribe();
    };
  };

  const takeAttempt = () => {
    const finishedAttempt = attempt;
    attempt = null;
    clock.clearTimeout(finishedAttempt.delayTimer);
    finishedAttempt.unsubscribe?.();
    return finishedAttempt;
  };

  const rejectAttempt = reason => {
    const {radioId, reject} = takeAttempt();
    reject(new AppError('RADIO_CONNECTION_FAILED', `cannot connect to ${radioId}: ${reason}`));
  };

  const handleSessionLoss = () => {
    session = null;
    phone.onDisconnect();
  };

  const settleAttempt = () => {
    const {radioId, isReconnection} = attempt;
    if (bluetoothState !== 'on') {
      takeAttempt().reject(createStateError());
    } else if (isReachable(radioId)) {
      session = mesh.getRadio(radioId).openSession({...phone, onDisconnect: handleSessionLoss});
      takeAttempt().resolve(session);
    } else if (isReconnection) {
      attempt.unsubscribe ??= mesh.on('change', () => attempt && settleAttempt());
    } else {
      rejectAttempt('the radio is off, not nearby or connected to another phone');
    }
  };

  const disconnect = () => {
    if (attempt) {
      rejectAttempt('the attempt was cancelled');
    }
    const closedSession = session;
    session = null;
    closedSession?.closeSession();
  };

  /** Replaces the current connection or attempt, and resolves with the radio's session. */
  const connect = (radioId, {isReconnection = false} = {}) =>
    new Promise((resolve, reject) => {
      disconnect();
      attempt = {radioId, isReconnection, resolve, reject};
      if (connectDelayMs > 0) {
        attempt.delayTimer = clock.setTimeout(settleAttempt, connectDelayMs);
      } else {
        settleAttempt();
      }
    });

  const dropConnection = () => {
    if (session) {
      disconnect();
      phone.onDisconnect();
    }
  };

  const setBluetoothState = newState => {
    bluetoothState = newState;
    if (newState !== 'on') {
      if (attempt) {
        settleAttempt();
      }
      dropConnection();
    }
    emitter.emit('state', newState);
  };

  return {
    watchBluetoothState,
    startScan,
    connect,
    disconnect,
    dropConnection,
    setBluetoothState,
    setConnectDelay: delayMs => {
      connectDelayMs = delayMs;
    },
    getSession: () => session,
  };
};
