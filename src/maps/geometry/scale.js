import range from 'lodash/range';
import round from 'lodash/round';

import {getMetersPerPixel} from './mercator';
import {projectToScreen} from './viewport';

const MAX_SCALE_LENGTH_PX = 120;
const ROUND_FACTORS = [5, 2, 1];
// From this zoom on, a screen spans less than about one degree.
const MIN_REGIONAL_ZOOM = 9;

/** Returns a round distance and its length on the screen. */
export const getScale = camera => {
  const metersPerPixel = getMetersPerPixel(camera);
  const maxDistanceM = MAX_SCALE_LENGTH_PX * metersPerPixel;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitudeM * ROUND_FACTORS.find(factor => factor * magnitudeM <= maxDistanceM);
  return {distanceM, lengthPx: distanceM / metersPerPixel};
};

/** Returns the screen positions of a grid whose squares are as long as the scale. */
export const listGridLines = viewport => {
  // The scale varies with latitude. It is taken at a nearby round coordinate, or the lines would
  // slide over the ground during a pan.
  const precision = viewport.zoom < MIN_REGIONAL_ZOOM ? -1 : 0;
  const origin = {
    latitude: round(viewport.latitude, precision),
    longitude: round(viewport.longitude, precision),
  };
  const spacingPx = getScale(viewport).distanceM / getMetersPerPixel({...viewport, ...origin});
  const listPositions = (originPx, lengthPx) =>
    range(originPx - spacingPx * Math.floor(originPx / spacingPx), lengthPx, spacingPx);
  const {x, y} = projectToScreen(viewport, origin);
  return {columns: listPositions(x, viewport.width), rows: listPositions(y, viewport.height)};
};
