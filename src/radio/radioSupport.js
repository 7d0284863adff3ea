import satisfiesRange from 'semver/functions/satisfies';

import {SUPPORTED_FIRMWARE_RANGE, SUPPORTED_MODELS} from './radioLink';

/** Returns the RadioInfo `info` with `isFirmwareSupported` and `isModelSupported`. */
export const addSupportFlags = info => ({
  ...info,
  isFirmwareSupported: satisfiesRange(info.firmwareVersion, SUPPORTED_FIRMWARE_RANGE),
  isModelSupported: SUPPORTED_MODELS.includes(info.model),
});
