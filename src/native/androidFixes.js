import {convertToAltitudeM} from '../maps/geometry/geoid';
import {createSharedWatch} from './sharedWatch';
import {systemModule} from './systemModule';

/** @param {import('./systemModule').GpsFix} gpsFix */
const convertToFix = ({latitude, longitude, accuracyM, ellipsoidHeightM, ageMs}) => ({
  latitude,
  longitude,
  accuracyM: Math.ceil(accuracyM),
  altitudeM:
    ellipsoidHeightM === null ? null : convertToAltitudeM({latitude, longitude, ellipsoidHeightM}),
  fixedAt: Date.now() - Math.round(ageMs),
});

/**
 * One subscription serves the foreground and, while the service has the location type, the
 * background.
 *
 * @returns {import('./location').FixSource}
 */
export const createAndroidFixSource = () => {
  let onFix = null;
  systemModule.addListener('gpsFix', gpsFix => onFix?.(convertToFix(gpsFix)));

  const watchGps = createSharedWatch(async ({onValue, intervalMs}) => {
    onFix = onValue;
    await systemModule.startGpsUpdates(intervalMs);
    return {remove: () => systemModule.stopGpsUpdates()};
  });

  const getLastKnownFix = async () => {
    const gpsFix = await systemModule.getLastGpsFix();
    return gpsFix && convertToFix(gpsFix);
  };

  return {
    getLastKnownFix,
    watchInForeground: watchGps,
    watchInBackground: watchGps,
    stopRestoredUpdates: async () => {},
  };
};
