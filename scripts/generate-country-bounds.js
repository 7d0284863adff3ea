// Writes each country's bounding box: its largest landmass and the islands near it.
// The outlines are Natural Earth's, which are in the public domain.
// Usage: npx tsx scripts/generate-country-bounds.js
import countries from 'i18n-iso-countries';
import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import {feature as convertToGeoJson} from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

import {writeFormattedFile} from './writeFormattedFile';

const OUTPUT_FILE = 'src/maps/geometry/countryBounds.json';
// Keeps Corsica and the Balearics, and drops Svalbard and the Canaries.
const MAX_GAP_DEGREES = 3;
const MAX_GAP_DEGREES_BY_CODE = {MY: 6};
// Kosovo has no numeric ISO code.
const CODE_BY_NAME = {Kosovo: 'XK'};
const DECIMAL_COUNT = 1;

const findCountryCode = ({id, properties}) =>
  CODE_BY_NAME[properties.name] ?? countries.numericToAlpha2(id);

/** Longitudes are unwrapped to within 180 degrees of `referenceLongitude`. */
const getBounds = (positions, referenceLongitude = positions[0][0]) => {
  const longitudes = positions.map(
    ([longitude]) => longitude + 360 * Math.round((referenceLongitude - longitude) / 360),
  );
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

const getCountryBounds = (features, maxGapDegrees = MAX_GAP_DEGREES) => {
  const rings = features.flatMap(({geometry: {type, coordinates}}) =>
    type === 'Polygon' ? coordinates : coordinates.flat(),
  );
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

const {features} = convertToGeoJson(atlas, atlas.objects.countries);
// Antarctica surrounds a pole, so it has no bounding box in the map's projection.
const hasBounds = feature => ![undefined, 'AQ'].includes(findCountryCode(feature));
const featuresByCode = groupBy(features.filter(hasBounds), findCountryCode);
const entries = Object.keys(featuresByCode)
  .sort()
  .map(code => [code, getCountryBounds(featuresByCode[code], MAX_GAP_DEGREES_BY_CODE[code])]);
writeFormattedFile(OUTPUT_FILE, JSON.stringify(Object.fromEntries(entries)));
