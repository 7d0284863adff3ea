// Writes each country's bounding box: its largest landmass and the islands near it.
// Usage: npx tsx scripts/generate-country-bounds.js
import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import atlas from 'world-atlas/countries-50m.json';

import {listLandmasses, unwrapLongitude} from './naturalEarth';
import {writeFormattedFile} from './writeFormattedFile';

const OUTPUT_FILE = 'src/maps/geometry/countryBounds.json';
// Keeps Corsica and the Balearics, and drops Svalbard and the Canaries.
const MAX_GAP_DEGREES = 3;
const MAX_GAP_DEGREES_BY_CODE = {MY: 6};
const DECIMAL_COUNT = 1;

/** Longitudes are unwrapped to within 180 degrees of `referenceLongitude`. */
const getBounds = (positions, referenceLongitude = positions[0][0]) => {
  const longitudes = positions.map(([longitude]) => unwrapLongitude(longitude, referenceLongitude));
  const latitudes = positions.map(([, latitude]) => latitude);
  return {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
};

const listCorners = ({west, south, east, north}) => [
  [west, south],
  [east, north],
];

const getGapDegrees = (first, second) =>
  Math.max(
    first.west - second.east,
    second.west - first.east,
    first.south - second.north,
    second.south - first.north,
  );

const addNearParts = (bounds, parts, maxGapDegrees) => {
  const isNear = part => getGapDegrees(bounds, part) <= maxGapDegrees;
  const [nearParts, farParts] = partition(parts, isNear);
  const grownBounds = getBounds([bounds, ...nearParts].flatMap(listCorners));
  return nearParts.length === 0 ? bounds : addNearParts(grownBounds, farParts, maxGapDegrees);
};

const getCountryBounds = (landmasses, maxGapDegrees = MAX_GAP_DEGREES) => {
  const rings = landmasses.flatMap(landmass => landmass.rings);
  const mainland = maxBy(
    rings.map(ring => getBounds(ring)),
    part => (part.east - part.west) * (part.north - part.south),
  );
  const parts = rings.map(ring => getBounds(ring, mainland.west));
  const {west, south, east, north} = addNearParts(mainland, parts, maxGapDegrees);
  return {
    west: floor(west < -180 ? west + 360 : west, DECIMAL_COUNT),
    south: floor(south, DECIMAL_COUNT),
    east: ceil(east > 180 ? east - 360 : east, DECIMAL_COUNT),
    north: ceil(north, DECIMAL_COUNT),
  };
};

const landmassesByCode = groupBy(
  listLandmasses(atlas).filter(({countryCode}) => countryCode),
  'countryCode',
);
const entries = Object.keys(landmassesByCode)
  .sort()
  .map(code => [code, getCountryBounds(landmassesByCode[code], MAX_GAP_DEGREES_BY_CODE[code])]);
writeFormattedFile(OUTPUT_FILE, JSON.stringify(Object.fromEntries(entries)));
