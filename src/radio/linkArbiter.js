import {Mutex} from 'async-mutex';

import AppError from '../AppError';
import {ERROR_CODES_BY_BLUETOOTH_STATE} from './rules/support';

/**
 * Shares `radioLink` between the paired radio and operations on any radio, such as a set-up.
 * The paired radio has the link whenever no operation is running.
 */
export const createLinkArbiter = ({radioLink, pairedRadio}) => {
  const mutex = new Mutex();
  // The running and the waiting operations: {isWrite, isRunning, abortError}.
  const operations = new Set();

  /** Runs `task` after the earlier ones, with the paired radio suspended. */
  const runSuspended = (task, connectionStatus = 'connecting') =>
    mutex.runExclusive(async () => {
      pairedRadio.suspendConnection(connectionStatus);
      try {
        return await task();
      } finally {
        await pairedRadio.resumeConnection();
      }
    });

  const abortOperation = (operation, error) => {
    operation.abortError ??= error;
    if (operation.isRunning) {
      radioLink.disconnect();
    }
  };

  const connectRadio = async radioId =>
    radioLink.getConnectedRadioId() === radioId ? radioLink.getInfo() : radioLink.connect(radioId);

  const executeOperation = async (operation, radioId, task) => {
    operation.isRunning = true;
    const stopWatchingBluetooth = radioLink.watchBluetoothState(state => {
      if (state !== 'on') {
        abortOperation(
          operation,
          new AppError(ERROR_CODES_BY_BLUETOOTH_STATE[state], `Bluetooth is ${state}`),
        );
      }
    });
    try {
      if (operation.abortError) {
        throw operation.abortError;
      }
      return await task(await connectRadio(radioId));
    } catch (error) {
      // After a failed write, only a new handshake shows the radio's settings.
      await radioLink.disconnect();
      throw operation.abortError ?? error;
    } finally {
      stopWatchingBluetooth();
      operations.delete(operation);
    }
  };

  /** Connects to `radioId` and resolves with the result of `task(radioInfo)`. */
  const runOperation = ({radioId, isWrite = false}, task) => {
    const operation = {isWrite, isRunning: false, abortError: null};
    operations.add(operation);
    return runSuspended(
      () => executeOperation(operation, radioId, task),
      isWrite ? 'changingSettings' : 'connecting',
    );
  };

  /** Makes operations reject with RADIO_PAIRING_CANCELLED; writes only with `includesWrites`. */
  const cancelOperations = ({includesWrites = false} = {}) => {
    for (const operation of operations) {
      if (includesWrites || !operation.isWrite) {
        abortOperation(
          operation,
          new AppError('RADIO_PAIRING_CANCELLED', 'the operation was cancelled'),
        );
      }
    }
  };

  return {
    runExclusive: task => mutex.runExclusive(task),
    runSuspended,
    runOperation,
    cancelOperations,
  };
};
