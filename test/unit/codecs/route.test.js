import {hex} from '@scure/base';
import fc from 'fast-check';

import {
  decodeRoute,
  DETAIL_LEVELS,
  encodeRoute,
  encodeRouteWithinLimit,
} from '../../../src/codecs/route';
import {getLineLengthM} from '../../../src/maps/geometry/routeGeometry';
import {decodeOrNull} from '../../fixtures/codecs/decodeOrNull';
import {createHike, createLine, getMaxDeviationM} from '../../fakes/hikes';
import {assertProperty, createMutatedBytesArbitrary} from '../../support/propertyTest';

const HIKE = createHike({pointCount: 2000});
// Stored routes hold this format. A decoder that fails on it needs a new format version.
const VERSION_1_STREAM = '0100b1b9d938b76d231f473bb304d055fe7d79855301';

const listAltitudes = segments => segments.flat().map(point => point.altitudeM);

test('takes at most 50 bytes per km for a recorded hike with its altitudes', () => {
  expect(encodeRoute([HIKE]).length / (getLineLengthM(HIKE) / 1000)).toBeLessThan(50);
});

test('stays within the error of each detail level anywhere on Earth', () => {
  const startArbitrary = fc.record({
    latitude: fc.integer({min: -85, max: 85}),
    longitude: fc.oneof(fc.integer({min: -180, max: 180}), fc.constant(179.9999)),
  });

  assertProperty(
    fc.property(startArbitrary, fc.nat(), fc.nat(3), (start, seed, detailLevel) => {
      const hike = createHike({pointCount: 600, seed, start});

      const [points] = decodeRoute(encodeRoute([hike], {detailLevel}));

      expect(getMaxDeviationM(hike, points)).toBeLessThan(DETAIL_LEVELS[detailLevel].maxErrorM);
    }),
    40,
  );
});

test('keeps a summit on a straight line', () => {
  const line = createLine([0, 0, 1000], [250, 0, 1150], [500, 0, 1300], [1000, 0, 1000]);

  expect(listAltitudes(decodeRoute(encodeRoute([line])))).toEqual([1000, 1300, 1000]);
});

test('keeps missing altitudes missing', () => {
  const line = createLine([0, 0, -400], [500, 0], [500, 500, 8848]);

  expect(listAltitudes(decodeRoute(encodeRoute([line])))).toEqual([-400, null, 8848]);
});

test('keeps segments apart and leaves out empty ones', () => {
  const segments = [createLine([0, 0], [100, 0]), [], createLine([900, 0])];

  expect(decodeRoute(encodeRoute(segments)).map(points => points.length)).toEqual([2, 1]);
});

test('refuses a route without points', () => {
  expect(() => encodeRoute([[]])).toThrow(RangeError);
});

test.each([{latitude: NaN}, {longitude: NaN}, {longitude: 400}])(
  'refuses a point with %p',
  change => {
    expect(() => encodeRoute([[HIKE[0], {...HIKE[1], ...change}, HIKE[2]]])).toThrow(RangeError);
  },
);

test('encodes the same stream in time slices', async () => {
  expect(await encodeRouteWithinLimit([HIKE], {maxBytes: 2000})).toEqual(encodeRoute([HIKE]));
});

test('gives no stream for a route above the limit', async () => {
  const maxBytes = encodeRoute([HIKE]).length - 1;

  expect(await encodeRouteWithinLimit([HIKE], {maxBytes})).toBeNull();
});

test('decodes a version 1 stream', () => {
  expect(decodeRoute(hex.decode(VERSION_1_STREAM))).toEqual([
    [
      {latitude: 46.3, longitude: 13.799994, altitudeM: 1000},
      {latitude: 46.298209, longitude: 13.803895, altitudeM: 1120},
    ],
    [{latitude: 46.300448, longitude: 13.788321, altitudeM: null}],
  ]);
});

test('refuses a truncated stream', () => {
  expect(() => decodeRoute(encodeRoute([HIKE]).slice(0, -5))).toThrow(RangeError);
});

test('decodes a damaged stream to valid coordinates or refuses it', () =>
  assertProperty(
    fc.asyncProperty(
      createMutatedBytesArbitrary(fc.constant(encodeRoute([HIKE.slice(0, 200)]))),
      async bytes => {
        const points = (await decodeOrNull(decodeRoute, bytes))?.flat() ?? [];

        return points.every(
          ({latitude, longitude}) => Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180,
        );
      },
    ),
  ));
