import compact from 'lodash/compact';

import {isFirmwareSupported, isModelSupported} from '../../../radio/rules/support';

/**
 * 'member' pairs the phone's own radio, 'repeater' sets up a repeater, and 'batch' sets up one
 * member's radio after another without pairing them.
 *
 * @typedef {'member' | 'repeater' | 'batch'} PairingPurpose
 */

export const Step = {
  BATCH: 'batch',
  SCAN: 'scan',
  CONNECTING: 'connecting',
  FIRMWARE: 'firmware',
  OTHER_MODEL: 'otherModel',
  IN_USE: 'inUse',
  CONSENT: 'consent',
  SETTING_UP: 'settingUp',
  /** Pairs a radio that needs no set-up. It has no view and needs no input. */
  ADOPTION: 'adoption',
  READY: 'ready',
  NOTIFICATIONS: 'notifications',
  LOCATION: 'location',
  FAILURE: 'failure',
};

/** Each of these steps has the name of the permission that it requests. */
export const PERMISSION_STEPS = [Step.NOTIFICATIONS, Step.LOCATION];

export const getRadioRole = purpose => (purpose === 'repeater' ? 'repeater' : 'member');

const needsSetup = (info, purpose) => {
  if (purpose === 'batch' || info.role !== getRadioRole(purpose)) {
    return true;
  }
  // A repeater gets this phone's buzzer keys only in a set-up.
  const isOutdated = purpose === 'repeater' || !info.hasCurrentSettings || info.hasFactoryPin;
  // A working radio whose settings are locked is used as it is.
  return isOutdated && !info.settingsErrorCode;
};

/** Whether using the radio for `purpose` can take it away from a person or a pack. */
const mayBeInUse = ({role}, purpose, isPairedRadio) =>
  role === 'repeater' ? purpose !== 'repeater' : role === 'member' && !isPairedRadio;

/** Returns the steps that follow the connection to a radio with the RadioInfo `info`. */
export const listSteps = ({info, purpose, isPairedRadio, permissionStatuses}) => {
  if (!isFirmwareSupported(info)) {
    return [Step.FIRMWARE];
  }
  const isOwnRadio = purpose === 'member';
  const stepWithoutSetup = isOwnRadio ? Step.ADOPTION : Step.READY;
  // The system shows its prompt only for the status 'denied', which includes "not asked yet".
  const permissionSteps = PERMISSION_STEPS.filter(
    name => isOwnRadio && permissionStatuses[name] === 'denied',
  );
  return compact([
    !isModelSupported(info) && Step.OTHER_MODEL,
    mayBeInUse(info, purpose, isPairedRadio) && Step.IN_USE,
    ...(needsSetup(info, purpose) ? [Step.CONSENT, Step.READY] : [stepWithoutSetup]),
    ...permissionSteps,
  ]);
};
