import LatLon from 'geodesy/latlon-spherical.js';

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
  const formatAngle = (degrees, [positiveSuffix, negativeSuffix]) =>
    `${Math.abs(degrees).toFixed(5)} ${degrees < 0 ? negativeSuffix : positiveSuffix}`;
  return `${formatAngle(latitude, 'NS')}, ${formatAngle(longitude, 'EW')}`;
};
