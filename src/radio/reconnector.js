import {MINUTE_MS, SECOND_MS} from '../timeUnits';
import {isFirmwareSupported} from './rules/support';

const MIN_RETRY_DELAY_MS = SECOND_MS;
// iOS suspends a background app about 10 s after a Bluetooth event. With a longer delay, no
// connection request would be pending, and nothing would wake the app.
const MAX_RETRY_DELAY_MS = 8 * SECOND_MS;
// Each attempt without a valid bond can open the system's PIN dialog, so only one retry is prompt.
const BONDING_RETRY_DELAY_MS = MINUTE_MS;

const STATUS_BY_ERROR_CODE = {
  BLUETOOTH_OFF: 'bluetoothOff',
  BLUETOOTH_DENIED: 'bluetoothDenied',
  RADIO_BOND_STALE: 'needsSetup',
  RADIO_PIN_REJECTED: 'needsSetup',
};

const getConnectedStatus = info => {
  if (!isFirmwareSupported(info)) {
    return 'firmwareTooOld';
  }
  return info.role === 'member' ? 'connected' : 'needsSetup';
};

const getRetryDelayMs = (status, failureCount) =>
  status === 'needsSetup' && failureCount > 1
    ? BONDING_RETRY_DELAY_MS
    : Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);

/**
 * Keeps `radioLink` connected to `radioId` until the returned function is called, which leaves an
 * open connection as it is. Calls `onStatus(connectionStatus)`, and `onInfo(radioInfo)` after each
 * handshake.
 */
export const startReconnector = ({radioLink, scheduler, radioId, onStatus, onInfo}) => {
  let isConnected = radioLink.getConnectedRadioId() === radioId;
  let pendingAttempt = null;
  let failureCount = 0;
  let cancelTask = null;

  const replaceTask = (callback, delayMs) => {
    cancelTask?.();
    cancelTask = scheduler.scheduleTask(callback, delayMs);
  };

  const handleSuccess = info => {
    cancelTask?.();
    isConnected = true;
    onInfo(info);
    onStatus(getConnectedStatus(info));
  };

  const handleFailure = error => {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'connecting';
    failureCount += 1;
    replaceTask(retryConnection, getRetryDelayMs(status, failureCount));
    onStatus(status);
  };

  const attemptConnection = async () => {
    const attempt = radioLink.connect(radioId, {isReconnection: true});
    pendingAttempt = attempt;
    const [result] = await Promise.allSettled([attempt]);
    if (pendingAttempt !== attempt) {
      return;
    }
    pendingAttempt = null;
    if (result.status === 'fulfilled') {
      handleSuccess(result.value);
    } else {
      handleFailure(result.reason);
    }
  };

  const retryConnection = () => {
    // An attempt that stays pending shows that the cause of the last failure no longer applies.
    replaceTask(() => onStatus('connecting'), MAX_RETRY_DELAY_MS);
    attemptConnection();
  };

  const connectImmediately = () => {
    cancelTask?.();
    isConnected = false;
    failureCount = 0;
    onStatus('connecting');
    attemptConnection();
  };

  const stopAttempts = () => {
    cancelTask?.();
    pendingAttempt = null;
  };

  const handleBluetoothState = bluetoothState => {
    if (bluetoothState !== 'on') {
      stopAttempts();
      isConnected = false;
      radioLink.disconnect();
      onStatus(bluetoothState === 'unauthorized' ? 'bluetoothDenied' : 'bluetoothOff');
    } else if (!isConnected && !pendingAttempt) {
      connectImmediately();
    }
  };

  onStatus(isConnected ? getConnectedStatus(radioLink.getInfo()) : 'connecting');
  const stopWatchingConnection = radioLink.on('disconnect', connectImmediately);
  const stopWatchingBluetooth = radioLink.watchBluetoothState(handleBluetoothState);

  return () => {
    stopWatchingConnection();
    stopWatchingBluetooth();
    stopAttempts();
  };
};
