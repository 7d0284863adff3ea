import {createNanoEvents} from 'nanoevents';
import AppError from '../../../src/AppError';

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

  const isNearby = radioId => !nearbyRadioIds || nearbyRadioIds.includes(radioId);

  const watchBluetoothState = listener => {
    const unsubscribe = emitter.on('state', listener);
    listener(bluetoothState);
    return unsubscribe;
  };

  const startScan = ({onRadio, onError}) => {
    let isScanning = true;
    const reportRadio = ({id, name, rssi, isPowered}) => {
      if (isScanning && bluetoothState === 'on' && isPowered && isNearby(id)) {
        onRadio({id, name, rssi});
      }
    };
    const unsubscribe = mesh.on('change', reportRadio);
    // As on a phone, no callback runs before the caller has the stop function.
    Promise.resolve().then(() => {
      if (isScanning && bluetoothState !== 'on') {
        onError(new AppError('RADIO_SCAN_FAILED', `Bluetooth state is ${bluetoothState}`));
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
    const radio = mesh.getRadio(radioId);
    if (bluetoothState !== 'on') {
      rejectAttempt(`Bluetooth state is ${bluetoothState}`);
    } else if (isNearby(radioId) && radio?.isConnectable()) {
      session = radio.openSession({...phone, onDisconnect: handleSessionLoss});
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
