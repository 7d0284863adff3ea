import compact from 'lodash/compact';

export const Step = {
  SCAN: 'scan',
  CONNECTING: 'connecting',
  FIRMWARE: 'firmware',
  OTHER_MODEL: 'otherModel',
  SAFETY: 'safety',
  CONSENT: 'consent',
  SETTING_UP: 'settingUp',
  /** Saves the radio as the paired one. It has no view and needs no input. */
  ADOPTION: 'adoption',
  NOTIFICATIONS: 'notifications',
  LOCATION: 'location',
  REPEATER_READY: 'repeaterReady',
  FAILURE: 'failure',
};

/** Each of these steps has the name of the permission that it requests. */
export const PERMISSION_STEPS = [Step.NOTIFICATIONS, Step.LOCATION];

/** Returns the steps that give `role` to a connected radio with the RadioInfo `info`. */
export const listSteps = ({info, role, hasAcceptedSafetyNotice, permissionStatuses}) => {
  if (!info.isFirmwareSupported) {
    return [Step.FIRMWARE];
  }
  // The system shows its prompt only for the status 'denied', which includes "not asked yet".
  const permissionSteps = PERMISSION_STEPS.filter(name => permissionStatuses[name] === 'denied');
  const finalSteps =
    role === 'repeater' ? [Step.REPEATER_READY] : [Step.ADOPTION, ...permissionSteps];
  return compact([
    !info.isModelSupported && Step.OTHER_MODEL,
    !hasAcceptedSafetyNotice && Step.SAFETY,
    info.role !== role && Step.CONSENT,
    ...finalSteps,
  ]);
};
