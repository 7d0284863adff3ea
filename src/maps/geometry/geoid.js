import {base64} from '@scure/base';

// Row i is latitude i - 90, and holds a signed byte of meters per degree from longitude -180 to 180.
import GEOID_ROWS from './geoidHeights.json';

/** Interpolates linearly between `getValue` at the two integers around `position`. */
const interpolateAt = (position, getValue) => {
  const lowerValue = getValue(Math.floor(position));
  return lowerValue + (position % 1) * (getValue(Math.ceil(position)) - lowerValue);
};

/** Returns the height of sea level (EGM96) above the WGS 84 ellipsoid. It is 50 m in the Alps. */
const getGeoidHeightM = (latitude, longitude) =>
  interpolateAt(latitude + 90, rowIndex => {
    const heightsM = Int8Array.from(base64.decode(GEOID_ROWS[rowIndex]));
    return interpolateAt(longitude + 180, columnIndex => heightsM[columnIndex]);
  });

/** Converts the height that GPS measures to whole meters above sea level, as maps state them. */
export const convertToAltitudeM = ({latitude, longitude, ellipsoidHeightM}) =>
  Math.round(ellipsoidHeightM - getGeoidHeightM(latitude, longitude));
