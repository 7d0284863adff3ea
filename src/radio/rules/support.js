import satisfiesRange from 'semver/functions/satisfies';

import AppError from '../../AppError';

const SUPPORTED_MODELS = ['T1000_E', 'WISMESH_TAG'];
const MIN_FIRMWARE_VERSION = '2.7.26';
// These add a 66-byte signature to broadcasts, which the airtime budget does not count.
const EXCLUDED_FIRMWARE_VERSIONS = ['2.8.0', '2.8.1'];

/** The error code for each BluetoothState in which the phone cannot reach a radio. */
export const ERROR_CODES_BY_BLUETOOTH_STATE = {
  off: 'BLUETOOTH_OFF',
  unauthorized: 'BLUETOOTH_DENIED',
  unsupported: 'BLUETOOTH_UNSUPPORTED',
};

export const isModelSupported = ({model}) => SUPPORTED_MODELS.includes(model);

export const isFirmwareSupported = ({firmwareVersion}) =>
  satisfiesRange(firmwareVersion, `>=${MIN_FIRMWARE_VERSION}`) &&
  !EXCLUDED_FIRMWARE_VERSIONS.includes(firmwareVersion);

/** Returns the error whose text names `firmwareVersion` and the accepted versions. */
export const createFirmwareError = ({firmwareVersion}) =>
  new AppError('RADIO_FIRMWARE_TOO_OLD', `firmware ${firmwareVersion} is not supported`, {
    firmwareVersion,
    minVersion: MIN_FIRMWARE_VERSION,
    excludedVersions: EXCLUDED_FIRMWARE_VERSIONS.join(' / '),
  });
