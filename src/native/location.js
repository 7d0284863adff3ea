import * as Location from 'expo-location';
import {Platform} from 'react-native';

import {SECOND_MS} from '../timeUnits';
import {createAndroidFixSource} from './androidFixes';
import {subscribeToCompass} from './compass';
import {createIosFixSource} from './iosFixes';
import {createPermissions} from './permissions';
import {createSharedWatch} from './sharedWatch';

/**
 * @typedef {object} DeviceFix
 * @property {number} latitude
 * @property {number} longitude
 * @property {number} accuracyM
 * @property {?number} altitudeM Whole meters above sea level. Null if the fix has no altitude.
 * @property {number} fixedAt On the phone's clock, also if that differs from satellite time.
 *
 * @typedef {object} Heading
 * @property {number} degrees Clockwise from true north.
 * @property {boolean} isCalibrated If false, `degrees` can be far off.
 *
 * @typedef {object} FixSource One platform's fixes.
 * @property {() => Promise<?DeviceFix>} getLastKnownFix
 * @property {(onFix, intervalMs: number) => () => void} watchInForeground
 * @property {(onFix, intervalMs: number) => () => void} watchInBackground
 * @property {() => Promise<void>} stopRestoredUpdates
 *   Stops the updates that the system restored at launch, unless a watch uses them.
 */

const DEFAULT_FIX_INTERVAL_MS = 5 * SECOND_MS;

/** A watch reports nothing while location is denied or switched off, and resumes by itself. */
export const createLocation = () => {
  const permissions = createPermissions();
  const source = Platform.OS === 'ios' ? createIosFixSource() : createAndroidFixSource();

  const getLastKnownFix = async () => {
    const status = await permissions.checkPermission('location');
    return status === 'granted' ? source.getLastKnownFix() : null;
  };

  const watchFixes = (onFix, {inBackground = false, intervalMs = DEFAULT_FIX_INTERVAL_MS} = {}) =>
    inBackground
      ? source.watchInBackground(onFix, intervalMs)
      : source.watchInForeground(onFix, intervalMs);

  return {
    getLastKnownFix,
    watchFixes,
    watchHeading: createSharedWatch(subscribeToCompass),
    stopRestoredUpdates: source.stopRestoredUpdates,
    isLocationEnabled: () => Location.hasServicesEnabledAsync(),
  };
};
