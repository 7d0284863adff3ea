import fc from 'fast-check';

import {splitAtCoordinates} from '../../../src/maps/geometry/coordinateFinder';
import {parseCoordinates} from '../../../src/maps/geometry/coordinateParser';
import {formatDecimalDegrees, formatUtm, getCourse} from '../../../src/maps/geometry/geodesy';
import {assertProperty} from '../../support/propertyTest';

const matchPoint = (latitude, longitude) => ({
  latitude: expect.closeTo(latitude, 4),
  longitude: expect.closeTo(longitude, 4),
});

// Each is 46.558 N, 7.835 E, and distinct enough to be found in a sentence.
const DISTINCT_SPELLINGS = [
  '46.558, 7.835',
  '46.5580 7.8350',
  '46.558,7.835',
  '46,5580 7,8350',
  '46,558; 7,835',
  '46,558, 7,835',
  '46.558° N, 7.835° E',
  'N46.558 E7.835',
  'n 46,558 e 7,835',
  '7.835 E, 46.558 N',
  'E 7.835 N 46.558',
  "46°33.48'N 7°50.1'E",
  'N 46° 33.480 E 007° 50.100',
  'N 46 33,48 E 7 50,1',
  '46°33\'28.8"N 7°50\'6"E',
  '46° 33′ 28,8″ N, 7° 50′ 06″ E',
  '46º33’28.8”N 7º50’06”E',
  "46°33'28.8'' 7°50'6''",
  '32T 410703 5156707',
  '32T MS 10703 56707',
  '32tms1070356707',
  'geo:46.558,7.835',
  'geo:46.558,7.835,2970;u=10?z=14',
  'geo:0,0?q=46.558,7.835(Hut)',
];

describe('parseCoordinates', () => {
  test.each([
    ...DISTINCT_SPELLINGS,
    ' (46.558,\u00a07.835)\n',
    '46,558,7,835',
    '46.558 / 7.835',
    '46 33.48 7 50.1',
    '46:33:28.8N 7:50:6E',
    'Lon: 7.835, Lat: 46.558',
    'UTM 32 T 0410703mE 5156707mN',
    '32N 410703 5156707',
    'Zone 32T E 410703 N 5156707',
    '32T 410703,2 5156707,4',
    '46.558, 7.835.',
    '46.558 North, 7.835 East',
    '46,558° Nord 7,835° Ost',
  ])('reads %j', text => {
    expect(parseCoordinates(text).point).toEqual(matchPoint(46.558, 7.835));
  });

  test.each([
    ['46.5, 7.8', 46.5, 7.8],
    ['46, 7', 46, 7],
    ['−49.27, -73.04', -49.27, -73.04],
    ['49.27 S 73.04 W', -49.27, -73.04],
    ["-0°30' -0°15'", -0.5, -0.25],
    ['19G 500000 5017050', -45, -69],
    ['19S 500000 5017050', -45, -69],
    ['37S 500000 9668407', -3, 39],
    ['33N 500000 4205815', 38, 15],
    ['49,27 Süd 73,04 West', -49.27, -73.04],
    ['4Q FJ 12345 67890', 21.4098, -157.91608],
  ])('reads %j as %d, %d', (text, latitude, longitude) => {
    expect(parseCoordinates(text).point).toEqual(matchPoint(latitude, longitude));
  });

  test.each([
    ['', 'UNRECOGNIZED'],
    ['Planika hut', 'UNRECOGNIZED'],
    ['46.558', 'UNRECOGNIZED'],
    ['46,55', 'UNRECOGNIZED'],
    ['46° 33.48', 'UNRECOGNIZED'],
    ['46 33.48', 'UNRECOGNIZED'],
    ['46 33 7', 'UNRECOGNIZED'],
    ['46.558, 7.835, 12', 'UNRECOGNIZED'],
    ['geo:0,0', 'UNRECOGNIZED'],
    ['geo:0,0?q=Planika', 'UNRECOGNIZED'],
    ['geo:46.5,7.8;crs=moon-2011', 'UNRECOGNIZED'],
    ['46,5,7', 'AMBIGUOUS_SEPARATOR'],
    ['46,558 N 7,835 O', 'AMBIGUOUS_LETTER'],
    ['46.558 N 7.835 S', 'HEMISPHERE_CONFLICT'],
    ['46.558 S 7.835', 'HEMISPHERE_CONFLICT'],
    ['-46.558 S, 7.835 E', 'HEMISPHERE_CONFLICT'],
    ['139.7, 35.6', 'OUT_OF_RANGE'],
    ["46°61'N 7°50'E", 'OUT_OF_RANGE'],
    ['32U 410703 5156707', 'GRID_MISMATCH'],
    ['61T 410703 5156707', 'GRID_MISMATCH'],
    ['32T AS 10703 56707', 'GRID_MISMATCH'],
    ['32T MS 1070 56709', 'GRID_MISMATCH'],
  ])('refuses %j as %s', (text, expectedCause) => {
    expect(parseCoordinates(text).error?.code).toBe(`COORDINATES_${expectedCause}`);
  });

  test.each([
    ['Etna', '33S 500000 4178000', {northZone: '33N', southZone: '33F'}],
    ['Torres del Paine', '18S 640000 4350000', {northZone: '18N', southZone: '18F'}],
  ])('names both readings of the UTM letter S at %s', (title, text, details) => {
    expect(parseCoordinates(text).error).toMatchObject({
      code: 'COORDINATES_AMBIGUOUS_BAND',
      details,
    });
  });

  test.each([
    [32.001, 15],
    [39.999, 12.001],
  ])('never reads the edge of band S at %d, %d as the south', (latitude, longitude) => {
    expect(parseCoordinates(formatUtm({latitude, longitude})).point).toBeNull();
  });

  test.each([
    ['decimal degrees', formatDecimalDegrees],
    ['UTM, with N for band S', point => formatUtm(point).replace('S', 'N')],
  ])('reads what the app writes as %s', (title, formatPoint) => {
    const pointArbitrary = fc.record({
      latitude: fc.integer({min: -79_900, max: 83_900}).map(value => value / 1000),
      longitude: fc.integer({min: -179_900, max: 179_900}).map(value => value / 1000),
    });

    assertProperty(
      fc.property(pointArbitrary, point => {
        expect(getCourse(point, parseCoordinates(formatPoint(point)).point).distanceM).toBeLessThan(
          2,
        );
      }),
    );
  });

  test('gives a point or a cause for any input', () => {
    const unit = fc.constantFrom(...'0146.,; -°\'"NSEWOT', 'geo:', '32T MS ', ' 410703 ');

    assertProperty(
      fc.property(fc.string({unit, maxLength: 16}), text => {
        const {point, error} = parseCoordinates(text);

        return error ? point === null : Number.isFinite(point.latitude + point.longitude);
      }),
      2000,
    );
  });
});

describe('splitAtCoordinates', () => {
  test.each(DISTINCT_SPELLINGS)('finds %j in a sentence', spelling => {
    expect(splitAtCoordinates(`We are at ${spelling}. Come at 10.`)).toEqual([
      {text: 'We are at ', point: null},
      {text: spelling, point: matchPoint(46.558, 7.835)},
      {text: '. Come at 10.', point: null},
    ]);
  });

  test('finds two positions', () => {
    const parts = splitAtCoordinates('-49.2713, -73.0433 or 46.5580, 7.8350');

    expect(parts.map(part => part.point?.latitude)).toEqual([-49.2713, undefined, 46.558]);
  });

  test.each([
    'Trains at 10.30, 11.45',
    'From 1.250, 1.800 m on',
    'It costs 12,50 13,90',
    'Only 5° 10 km on',
    'Call 0041 79 123456 1234567',
    'At 46.5580 7.8350 W',
    'At 46.5580 7.8350 west',
    'At 18S 640000 4350000',
    'At 46,5580 N 7,8350 O',
    'At S 46.5580 7.8350',
    'At 46°33\'28" 7°50\'06"W',
    'At 1146.5580, 7.8350',
  ])('leaves %j as text', text => {
    expect(splitAtCoordinates(text)).toEqual([{text, point: null}]);
  });
});
