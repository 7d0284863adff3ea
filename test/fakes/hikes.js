import CheapRuler from 'cheap-ruler';
import round from 'lodash/round';
import times from 'lodash/times';

import {createSeededRandom} from './seededRandom';

const ALPINE_START = {latitude: 46.3, longitude: 13.8};

/** Returns the point `eastM` and `northM` away from `origin`. */
export const offsetPoint = (origin, eastM, northM, altitudeM = null) => {
  const ruler = new CheapRuler(origin.latitude, 'meters');
  const [longitude, latitude] = ruler.offset([origin.longitude, origin.latitude], eastM, northM);
  return {latitude, longitude: ((longitude + 540) % 360) - 180, altitudeM};
};

/** Returns a segment in the Alps through `offsets`, each [eastM, northM, altitudeM]. */
export const createLine = (...offsets) =>
  offsets.map(offset => offsetPoint(ALPINE_START, ...offset));

/** Returns a winding walk with hairpin bends, hills and GPS noise, as a phone records it. */
export const createHike = ({pointCount, stepM = 5, seed = 1, start = ALPINE_START}) => {
  const {getFloat} = createSeededRandom(seed);
  const getNoise = amplitude => amplitude * (2 * getFloat() - 1);
  let point = {...start, altitudeM: 1200};
  let heading = getNoise(Math.PI);
  let slope = 0;
  return times(pointCount, () => {
    heading += getNoise(getFloat() < stepM / 150 ? 2.6 : 0.3);
    slope = 0.98 * slope + getNoise(0.06) + (1800 - point.altitudeM) / 400_000;
    const [eastM, northM] = [stepM * Math.sin(heading), stepM * Math.cos(heading)];
    point = offsetPoint(point, eastM, northM, point.altitudeM + slope * stepM);
    const fix = offsetPoint(point, getNoise(1.5), getNoise(1.5), point.altitudeM + getNoise(3));
    return {
      latitude: round(fix.latitude, 7),
      longitude: round(fix.longitude, 7),
      altitudeM: round(fix.altitudeM, 1),
    };
  });
};

/** Returns the largest distance from one of `points` to the line through `linePoints`. */
export const getMaxDeviationM = (points, linePoints) => {
  const line = [linePoints[0], ...linePoints].map(point => [point.longitude, point.latitude]);
  return points.reduce((maxM, {latitude, longitude}) => {
    const ruler = new CheapRuler(latitude, 'meters');
    const position = [longitude, latitude];
    return Math.max(maxM, ruler.distance(position, ruler.pointOnLine(line, position).point));
  }, 0);
};
