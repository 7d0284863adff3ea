import LatLon from 'geodesy/latlon-spherical.js';
import {LatLon as UtmLatLon} from 'geodesy/mgrs.js';

import {getFixUncertaintyM, isFixCurrent, isFixStale} from './fixes';
import {wrapLongitude} from './mercator';

const createLatLon = ({latitude, longitude}) => new LatLon(latitude, longitude);

/**
 * @typedef {object} Course
 * @property {number} distanceM Along the great circle.
 * @property {?number} bearingDegrees Null if the errors of the two ends could reverse it.
 * @property {?number} heightDifferenceM Positive if the target is higher. Null if `isOriginOld`.
 * @property {boolean} isOriginOld The course starts where this phone was, not where it is.
 * @property {boolean} isTargetOld
 * @property {boolean} isApproximate An end is old, or their errors exceed MAX_EXACT_ERROR_M.
 */

const MAX_EXACT_ERROR_M = 200;

// A place has no accuracy and does not age.
const isFix = point => point.accuracyM !== undefined;

const hasAltitude = point => Number.isFinite(point.altitudeM);

/**
 * The source of every distance and bearing that the app shows. `origin` and `target` are each a Fix
 * or a place, {latitude, longitude}. `now` is needed only for a Fix.
 *
 * @returns {Course}
 */
export const getCourse = (origin, target, now) => {
  const [originPoint, targetPoint] = [origin, target].map(createLatLon);
  const distanceM = originPoint.distanceTo(targetPoint);
  const isOriginOld = isFix(origin) && !isFixCurrent(origin, now);
  const isTargetOld = isFix(target) && isFixStale(target, now);
  // The age of `target` adds no error, because the course leads to its last known position.
  const originErrorM = isOriginOld ? getFixUncertaintyM(origin, now) : (origin.accuracyM ?? 0);
  const errorM = originErrorM + (target.accuracyM ?? 0);
  const hasBearing = distanceM > errorM && !(isOriginOld && isFixStale(origin, now));
  const hasHeights = !isOriginOld && hasAltitude(origin) && hasAltitude(target);
  return {
    distanceM,
    bearingDegrees: hasBearing ? originPoint.initialBearingTo(targetPoint) : null,
    heightDifferenceM: hasHeights ? target.altitudeM - origin.altitudeM : null,
    isOriginOld,
    isTargetOld,
    isApproximate: isOriginOld || isTargetOld || errorM > MAX_EXACT_ERROR_M,
  };
};

/** The international form that rescue services expect, whatever the app's language. */
export const formatDecimalDegrees = ({latitude, longitude}) => {
  const formatAngle = (degrees, positiveSuffix, negativeSuffix) =>
    `${Math.abs(degrees).toFixed(5)} ${degrees < 0 ? negativeSuffix : positiveSuffix}`;
  return `${formatAngle(latitude, 'N', 'S')}, ${formatAngle(longitude, 'E', 'W')}`;
};

/** Returns zone, latitude band, easting and northing, or null near the poles, where UTM ends. */
export const formatUtm = ({latitude, longitude}) => {
  try {
    const utm = new UtmLatLon(latitude, wrapLongitude(longitude)).toUtm();
    return `${utm.zone}${utm.toMgrs().band} ${Math.round(utm.easting)} ${Math.round(utm.northing)}`;
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
};

/** Returns the turn from `headingDegrees` to `bearingDegrees`: -180 to 180, positive to the right. */
export const getTurnDegrees = (headingDegrees, bearingDegrees) =>
  ((bearingDegrees - headingDegrees + 540) % 360) - 180;
