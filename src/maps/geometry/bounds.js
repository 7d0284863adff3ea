// Bounds are {west, south, east, north} in degrees. Across the antimeridian, `west` exceeds `east`.
import CheapRuler from 'cheap-ruler';
import clamp from 'lodash/clamp';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import countryBounds from './countryBounds.json';
import {getCourse} from './geodesy';
import {getMetersPerPixel, getWorldSizePx, wrapLongitude} from './mercator';
import {unprojectFromScreen} from './viewport';

/** Returns one or two bounds, none of which crosses the antimeridian. */
export const splitAtAntimeridian = ({west, south, east, north}) =>
  west <= east
    ? [{west, south, east, north}]
    : [
        {west, south, east: 180, north},
        {west: -180, south, east, north},
      ];

export const doBoundsIntersect = (firstBounds, secondBounds) =>
  splitAtAntimeridian(firstBounds).some(first =>
    splitAtAntimeridian(secondBounds).some(
      second =>
        first.west < second.east &&
        second.west < first.east &&
        first.south < second.north &&
        second.south < first.north,
    ),
  );

export const containsBounds = (outerBounds, innerBounds) =>
  splitAtAntimeridian(innerBounds).every(inner =>
    splitAtAntimeridian(outerBounds).some(
      outer =>
        outer.west <= inner.west &&
        inner.east <= outer.east &&
        outer.south <= inner.south &&
        inner.north <= outer.north,
    ),
  );

/** Returns what `viewport` shows, enlarged so that each side is at least `minSideM` long. */
export const getVisibleBounds = (viewport, minSideM = 0) => {
  const minSidePx = minSideM / getMetersPerPixel(viewport);
  // Bounds that went all the way around would have the same west and east.
  const maxSidePx = getWorldSizePx(viewport.zoom) - 1;
  const width = clamp(viewport.width, minSidePx, maxSidePx);
  const height = clamp(viewport.height, minSidePx, maxSidePx);
  const enlargedViewport = {...viewport, width, height};
  const northWest = unprojectFromScreen(enlargedViewport, {x: 0, y: 0});
  const southEast = unprojectFromScreen(enlargedViewport, {x: width, y: height});
  return {
    west: northWest.longitude,
    south: southEast.latitude,
    east: southEast.longitude,
    north: northWest.latitude,
  };
};

export const listCorners = ({west, south, east, north}) => [
  {latitude: south, longitude: west},
  {latitude: north, longitude: east},
];

/** The width is measured at the middle latitude. */
export const measureBounds = ({west, south, east, north}) => {
  const middle = (south + north) / 2;
  const measureDiagonal = bounds => getCourse(...listCorners(bounds)).distanceM;
  return {
    widthM: measureDiagonal({west, east, south: middle, north: middle}),
    heightM: measureDiagonal({west, east: west, south, north}),
  };
};

/** Returns the bounds of `points`, the short way around the globe, or null if there are none. */
export const getEnclosingBounds = points => {
  if (points.length === 0) {
    return null;
  }
  const origin = points[0].longitude;
  const latitudes = points.map(point => point.latitude);
  const offsets = points.map(point => wrapLongitude(point.longitude - origin));
  return {
    west: wrapLongitude(origin + min(offsets)),
    south: min(latitudes),
    east: wrapLongitude(origin + max(offsets)),
    north: max(latitudes),
  };
};

export const expandBounds = (bounds, marginM) => {
  const ruler = new CheapRuler((bounds.south + bounds.north) / 2, 'meters');
  const box = [bounds.west, bounds.south, bounds.east, bounds.north];
  const [west, south, east, north] = ruler.bufferBBox(box, marginM);
  return {
    west: wrapLongitude(west),
    south: Math.max(south, -90),
    east: wrapLongitude(east),
    north: Math.min(north, 90),
  };
};

const getSquareDegrees = ({west, south, east, north}) =>
  ((east - west + 360) % 360) * (north - south);

/** Lists the codes of the countries whose bounds reach into `bounds`, the smallest first. */
export const listCountriesIn = bounds =>
  sortBy(
    Object.keys(countryBounds).filter(code => doBoundsIntersect(countryBounds[code], bounds)),
    code => getSquareDegrees(countryBounds[code]),
  );
