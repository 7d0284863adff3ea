import LatLon from 'geodesy/latlon-spherical.js';
import {LatLon as UtmLatLon} from 'geodesy/mgrs.js';

import {wrapLongitude} from './mercator';

const createLatLon = ({latitude, longitude}) => new LatLon(latitude, longitude);

/** Returns the great-circle distance and the initial bearing from `origin` to `target`. */
export const getCourse = (origin, target) => {
  const [originPoint, targetPoint] = [origin, target].map(createLatLon);
  return {
    distanceM: originPoint.distanceTo(targetPoint),
    // The bearing between equal points is NaN.
    bearingDegrees: originPoint.initialBearingTo(targetPoint) || 0,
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
