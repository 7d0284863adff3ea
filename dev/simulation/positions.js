import LatLon from 'geodesy/latlon-spherical.js';

/** Triglav, in Slovenia. */
export const BASE_POSITION = {
  latitude: 46.37821,
  longitude: 13.83664,
  accuracyM: 6,
  altitudeM: 2140,
};

const GOLDEN_ANGLE_DEGREES = 137.5;
const SPIRAL_SCALE_M = 350;
// The ground rises to the north by about 15%.
const CLIMB_PER_DEGREE_M = 17_000;

export const offsetPosition = (position, distanceM, bearingDegrees) => {
  const origin = new LatLon(position.latitude, position.longitude);
  const {latitude, longitude} = origin.destinationPoint(distanceM, bearingDegrees);
  const climbM = Math.round(CLIMB_PER_DEGREE_M * (latitude - BASE_POSITION.latitude));
  return {...position, latitude, longitude, altitudeM: BASE_POSITION.altitudeM + climbM};
};

/** Places devices on a spiral around BASE_POSITION, so that their pins do not overlap. */
export const getInitialPosition = deviceIndex =>
  offsetPosition(
    BASE_POSITION,
    SPIRAL_SCALE_M * Math.sqrt(deviceIndex),
    GOLDEN_ANGLE_DEGREES * deviceIndex,
  );
