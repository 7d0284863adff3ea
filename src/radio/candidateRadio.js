import {Mutex} from 'async-mutex';
import noop from 'lodash/noop';

import AppError from '../AppError';
import {MINUTE_MS, SECOND_MS} from '../timeUnits';
import {SUPPORTED_FIRMWARE_RANGE} from './radioLink';
import {addSupportFlags} from './radioSupport';

const RESTART_TIMEOUT_MS = MINUTE_MS;
const RETRY_DELAY_MS = SECOND_MS;

/**
 * The radio that the user has selected in the pairing flow. It has exclusive use of `radioLink`
 * until `dispose` is called, which makes its pending operation reject with RADIO_PAIRING_CANCELLED.
 */
export const createCandidateRadio = ({radioLink, scheduler, id, name}) => {
  const settingsMutex = new Mutex();
  let info = null;
  let isConnected = false;
  let isDisposed = false;
  let resolveDisconnection = noop;
  let resolveDisposal;
  const disposal = new Promise(resolve => {
    resolveDisposal = resolve;
  });

  const stopWatchingConnection = radioLink.on('disconnect', () => {
    isConnected = false;
    resolveDisconnection();
  });
  const stopWatchingTelemetry = radioLink.on('telemetry', ({batteryPct, isCharging}) => {
    info = info && {...info, batteryPct, isCharging};
  });

  const dispose = () => {
    isDisposed = true;
    resolveDisposal();
    stopWatchingConnection();
    stopWatchingTelemetry();
  };

  const assertNotDisposed = () => {
    if (isDisposed) {
      throw new AppError('RADIO_PAIRING_CANCELLED', 'the candidate radio was released');
    }
  };

  const runCancellable = async operation => {
    assertNotDisposed();
    const result = await Promise.race([operation(), disposal]);
    assertNotDisposed();
    return result;
  };

  const connect = async ({isReconnection = false} = {}) => {
    info = addSupportFlags(await runCancellable(() => radioLink.connect(id, {isReconnection})));
    isConnected = true;
    return info;
  };

  const assertFirmwareSupported = () => {
    if (!info) {
      throw new AppError('RADIO_NOT_CONNECTED', 'the candidate radio has not connected yet');
    }
    if (!info.isFirmwareSupported) {
      const {firmwareVersion} = info;
      const message = `firmware must satisfy ${SUPPORTED_FIRMWARE_RANGE}, got ${firmwareVersion}`;
      throw new AppError('RADIO_FIRMWARE_TOO_OLD', message, {firmwareVersion});
    }
  };

  /** Returns the RadioInfo with `id` and `name`. Throws unless the radio is usable by a member. */
  const getMemberDetails = () => {
    assertFirmwareSupported();
    if (info.role !== 'member') {
      throw new AppError('RADIO_NEEDS_SETUP', `role must be 'member', got ${info.role}`);
    }
    return {...info, id, name};
  };

  // An attempt can fail while the radio boots. It then resolves after a delay, still disconnected.
  const attemptReconnection = async () => {
    try {
      await connect({isReconnection: true});
    } catch (error) {
      if (error.code !== 'RADIO_CONNECTION_FAILED') {
        throw error;
      }
      await new Promise(resolve => scheduler.scheduleTask(resolve, RETRY_DELAY_MS));
    }
  };

  const reconnectAfterRestart = async disconnection => {
    let cancelTimeout;
    const timeout = new Promise((resolve, reject) => {
      cancelTimeout = scheduler.scheduleTask(() => {
        reject(new AppError('RADIO_RESTART_TIMEOUT', `no restart within ${RESTART_TIMEOUT_MS} ms`));
        isConnected = false;
        radioLink.disconnect();
      }, RESTART_TIMEOUT_MS);
    });
    try {
      await Promise.race([timeout, runCancellable(() => disconnection)]);
      while (!isConnected) {
        await Promise.race([timeout, runCancellable(attemptReconnection)]);
      }
    } finally {
      cancelTimeout();
    }
  };

  const changeSettings = ({writeSettings, isApplied, onProgress = noop}) =>
    settingsMutex.runExclusive(async () => {
      assertFirmwareSupported();
      onProgress('writing');
      if (!isConnected) {
        await connect();
      }
      // Created first, because the radio can disconnect before the write resolves.
      const disconnection = new Promise(resolve => {
        resolveDisconnection = resolve;
      });
      await runCancellable(writeSettings);
      onProgress('restarting');
      await reconnectAfterRestart(disconnection);
      onProgress('verifying');
      if (!isApplied()) {
        throw new AppError('RADIO_SETUP_FAILED', 'the radio restarted without the new settings');
      }
      return info;
    });

  const setUp = (role, onProgress) =>
    changeSettings({
      writeSettings: () => radioLink.writeSetup(role),
      isApplied: () => info.role === role,
      onProgress,
    });

  const changePin = pin =>
    changeSettings({
      writeSettings: () => radioLink.writePin(pin),
      isApplied: () => !info.hasFactoryPin,
    });

  return {connect, isConnected: () => isConnected, getMemberDetails, setUp, changePin, dispose};
};
