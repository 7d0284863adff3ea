import {feature as convertToGeoJson} from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

import {getLocalRules} from '../../../src/maps/localRules';

describe.each([
  [
    'inside a country',
    [
      ['Triglav', 46.378, 13.837, false, '112'],
      ['Ben Nevis', 56.797, -5.004, false, '999'],
      ['Hoverla', 48.16, 24.5, false, '112'],
      ['Toubkal', 31.06, -7.915, false, '112'],
      ['Mount Whitney', 36.579, -118.292, true, '911'],
      ['Huaraz', -9.53, -77.53, true, '105'],
      ['Annapurna Base Camp', 28.53, 83.878, true, '100'],
      ['Leh', 34.16, 77.58, true, '112'],
      ['Fuji', 35.361, 138.727, true, '119'],
      ['Kosciuszko', -36.456, 148.263, true, '000'],
      ['Aoraki', -43.595, 170.142, true, '111'],
    ],
  ],
  [
    'inside the bounding box of another country',
    [
      ['Helsinki', 60.17, 24.94, false, '112'],
      ['Kyiv', 50.45, 30.52, false, '112'],
      ['Simferopol', 44.95, 34.1, false, '112'],
      ['Mulhacén', 37.053, -3.311, false, '112'],
      ['Dublin', 53.35, -6.26, false, '112'],
      ['Calais', 50.95, 1.86, false, '112'],
      ['Thimphu', 27.47, 89.64, false, '112'],
      ['Santiago', -33.45, -70.67, true, '133'],
      ['Mendoza', -32.89, -68.84, true, '911'],
    ],
  ],
  [
    'far from the mainland, or off the coast',
    [
      ['Teide', 28.272, -16.642, false, '112'],
      ['Longyearbyen', 78.22, 15.63, false, '112'],
      ['French Guiana', 4, -53, false, '112'],
      ['Mauna Kea', 19.821, -155.468, true, '911'],
      ['Denali', 63.069, -151.007, true, '911'],
      ['the sea 3 km off Sydney', -33.89, 151.32, true, '000'],
      ['Chukotka, east of the antimeridian', 67, -178, true, '112'],
    ],
  ],
  [
    'near a border, only what both countries share',
    [
      ['Narva, beside Russia', 59.377, 28.19, false, '112'],
      ['Kazbek, beside Russia', 42.697, 44.518, false, '112'],
      ['Cuilcagh, between Ireland and the United Kingdom', 54.201, -7.812, false, '112'],
      ['Lanín, between Argentina and Chile', -39.637, -71.502, true, '112'],
      ['Everest, between Nepal and China', 27.988, 86.925, true, '112'],
      ['Waterton Lake, between Canada and the United States', 49, -113.9, true, '911'],
    ],
  ],
  [
    'outside every country',
    [
      ['the Atlantic', 30, -40, false, '112'],
      ['the North Pole', 90, 180, false, '112'],
      ['the South Pole', -90, -180, false, '112'],
    ],
  ],
])('the rules %s', (_, places) => {
  test.each(places)('%s', (name, latitude, longitude, isBandProhibited, emergencyNumber) => {
    expect(getLocalRules({latitude, longitude})).toEqual({isBandProhibited, emergencyNumber});
  });
});

// The grid is generated from other, finer outlines than these.
test.each([
  'Norway',
  'Finland',
  'Estonia',
  'Latvia',
  'Lithuania',
  'Poland',
  'Belarus',
  'Ukraine',
  'Georgia',
  'Turkey',
  'Cyprus',
  'Spain',
  'Italy',
  'France',
])('no point on the outline of %s has the band notice', countryName => {
  const country = atlas.objects.countries.geometries.find(
    ({properties}) => properties.name === countryName,
  );
  const {type, coordinates} = convertToGeoJson(atlas, country).geometry;
  const positions = coordinates.flat(type === 'Polygon' ? 1 : 2);

  const prohibitedPositions = positions.filter(
    ([longitude, latitude]) => getLocalRules({latitude, longitude}).isBandProhibited,
  );

  expect(prohibitedPositions).toEqual([]);
});
