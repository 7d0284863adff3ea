import {createNanoEvents} from 'nanoevents';

import AppError from '../../../src/AppError';
import {ERROR_CODES_BY_BLUETOOTH_STATE} from '../../../src/radio/rules/support';
import {SECOND_MS} from '../../../src/timeUnits';

const ADVERTISING_INTERVAL_MS = SECOND_MS;

/**
 * A phone's Bluetooth adapter: its state, scanning, and the connection to one radio.
 * `nearbyRadioIds` lists the radios in its range; without it, all are.
 */
export const createFakeBluetooth = ({mesh, clock, nearbyRadioIds}) => {
  const emitter = createNanoEvents();
  let bluetoothState = 'on';
  let connectDelayMs = 0;
  let attempt = null;
  let session = null;
  let reportLoss = null;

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
    let timer = null;
    const reportRadio = ({id, name, rssi}) => {
      if (isScanning && bluetoothState === 'on' && isReachable(id)) {
        onRadio({id, name, rssi});
      }
    };
    const reportRadios = () => {
      timer = clock.setTimeout(reportRadios, ADVERTISING_INTERVAL_MS);
      mesh.getRadios().forEach(radio => reportRadio(radio.getState()));
    };
    const unsubscribe = mesh.on('change', reportRadio);
    // As on a phone, no callback runs before the caller has the stop function.
    Promise.resolve().then(() => {
      if (isScanning && bluetoothState !== 'on') {
        onError(createStateError());
      } else if (isScanning) {
        reportRadios();
      }
    });
    return () => {
      isScanning = false;
      clock.clearTimeout(timer);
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
    reportLoss();
  };

  const settleAttempt = () => {
    const {radioId, isReconnection, openSession} = attempt;
    if (bluetoothState !== 'on') {
      takeAttempt().reject(createStateError());
    } else if (isReachable(radioId)) {
      session = openSession(mesh.getRadio(radioId), handleSessionLoss);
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

  /**
   * Replaces the current connection or attempt. Resolves with the result of
   * `openSession(radio, onSessionLoss)`, which must have `closeSession`.
   */
  const connect = (radioId, {isReconnection, openSession, onDisconnect}) =>
    new Promise((resolve, reject) => {
      disconnect();
      reportLoss = onDisconnect;
      attempt = {radioId, isReconnection, openSession, resolve, reject};
      if (connectDelayMs > 0) {
        attempt.delayTimer = clock.setTimeout(settleAttempt, connectDelayMs);
      } else {
        settleAttempt();
      }
    });

  const dropConnection = () => {
    if (session) {
      disconnect();
      reportLoss();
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

  const requireSession = () => {
    if (!session) {
      throw new AppError('RADIO_NOT_CONNECTED', 'no radio is connected');
    }
    return session;
  };

  return {
    requireSession,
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
