import clamp from 'lodash/clamp';

const MAX_LATITUDE = 85.051;
const RADIANS_PER_DEGREE = Math.PI / 180;
const EQUATOR_LENGTH_M = 40_075_017;
// Mapbox's definition of zoom 0.
const WORLD_SIZE_PX = 512;

const getLatitudeRadians = latitude =>
  clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;

/** Returns the equivalent longitude from -180 up to, but not including, 180. */
export const wrapLongitude = longitude => longitude - 360 * Math.floor((longitude + 180) / 360);

/** The Web Mercator projection. `x` and `y` run from 0 in the north-west to 1 in the south-east. */
export const projectToWorld = ({latitude, longitude}) => ({
  x: (longitude + 180) / 360,
  y: 0.5 - Math.asinh(Math.tan(getLatitudeRadians(latitude))) / (2 * Math.PI),
});

export const unprojectFromWorld = ({x, y}) => ({
  latitude: Math.atan(Math.sinh(2 * Math.PI * (0.5 - clamp(y, 0, 1)))) / RADIANS_PER_DEGREE,
  longitude: wrapLongitude(360 * x - 180),
});

export const getWorldSizePx = zoom => WORLD_SIZE_PX * 2 ** zoom;

export const getMetersPerPixel = ({latitude, zoom}) =>
  (EQUATOR_LENGTH_M * Math.cos(getLatitudeRadians(latitude))) / getWorldSizePx(zoom);
