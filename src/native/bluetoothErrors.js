import {BleAndroidErrorCode, BleATTErrorCode, BleErrorCode} from 'react-native-ble-plx';

import AppError from '../AppError';

// CBError.peerRemovedPairingInformation, which BleIOSErrorCode does not list.
const IOS_STALE_BOND_ERROR_CODE = 14;
// Android reports the HCI reason of a disconnection, which the library passes as `attErrorCode`.
const HCI_KEY_MISSING_CODE = 6;

const APP_CODES_BY_ERROR_CODE = {
  [BleErrorCode.BluetoothUnsupported]: 'BLUETOOTH_UNSUPPORTED',
  [BleErrorCode.BluetoothUnauthorized]: 'BLUETOOTH_DENIED',
  [BleErrorCode.BluetoothPoweredOff]: 'BLUETOOTH_OFF',
  [BleErrorCode.LocationServicesDisabled]: 'BLUETOOTH_NEEDS_LOCATION',
};

const isStaleBondError = ({errorCode, attErrorCode, iosErrorCode}) =>
  iosErrorCode === IOS_STALE_BOND_ERROR_CODE ||
  (errorCode === BleErrorCode.DeviceDisconnected && attErrorCode === HCI_KEY_MISSING_CODE);

const getSpecificCode = bleError => {
  if (isStaleBondError(bleError)) {
    return 'RADIO_BOND_STALE';
  }
  // On Android, a missing permission is an unknown error with the Java exception as its reason.
  if (bleError.reason?.includes('SecurityException')) {
    return 'BLUETOOTH_DENIED';
  }
  return APP_CODES_BY_ERROR_CODE[bleError.errorCode];
};

export const convertBleError = (bleError, defaultCode) =>
  new AppError(
    getSpecificCode(bleError) ?? defaultCode,
    `Bluetooth error ${bleError.errorCode}: ${bleError.message}`,
    {},
    {cause: bleError},
  );

/** True if a read failed because the system's PIN dialog is open, dismissed or answered wrongly. */
export const isBondingError = bleError =>
  bleError.errorCode === BleErrorCode.OperationTimedOut ||
  bleError.attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
  bleError.attErrorCode === BleATTErrorCode.InsufficientEncryption ||
  bleError.androidErrorCode === BleAndroidErrorCode.AuthFail;

export const isDisconnectionError = bleError =>
  [BleErrorCode.DeviceDisconnected, BleErrorCode.DeviceNotConnected].includes(bleError.errorCode);
