import fc from 'fast-check';

import {
  formatDecimalDegrees,
  formatUtm,
  getCourse,
  getTurnDegrees,
} from '../../../src/maps/geometry/geodesy';
import {assertProperty} from '../../support/propertyTest';

const createPoint = ([latitude, longitude]) => ({latitude, longitude});

test.each([
  ['northward', [46, 8], [46.01, 8], 1112, 0],
  ['in the south-western hemisphere', [-50, -73], [-50.01, -73], 1112, 180],
  ['eastward across the antimeridian', [0, 179.995], [0, -179.995], 1112, 90],
  ['westward across the antimeridian', [0, -179.995], [0, 179.995], 1112, 270],
])('measures a course %s', (title, origin, target, expectedDistanceM, expectedBearing) => {
  const {distanceM, bearingDegrees} = getCourse(createPoint(origin), createPoint(target));

  expect([distanceM, bearingDegrees].map(Math.round)).toEqual([expectedDistanceM, expectedBearing]);
});

test.each([
  [[46.37821, 13.83664], '46.37821 N, 13.83664 E'],
  [[-49.2713, -73.0433], '49.27130 S, 73.04330 W'],
])('formats %j in decimal degrees', (coordinates, expectedText) => {
  expect(formatDecimalDegrees(createPoint(coordinates))).toBe(expectedText);
});

// On a zone's central meridian the easting is 500 km, and 45 degrees of latitude are 4,982,950 m.
test.each([
  [[48.8582, 2.2945], '31U 448252 5411933'],
  [[45, 9], '32T 500000 4982950'],
  [[-45, -69], '19G 500000 5017050'],
  [[0, 180], '1N 166021 0'],
  [[85, 10], null],
  [[-81, 10], null],
])('formats %j in UTM', (coordinates, expectedText) => {
  expect(formatUtm(createPoint(coordinates))).toBe(expectedText);
});

test('formats any coordinate that a frame can carry in UTM, or returns null', () => {
  const createDegrees = limit =>
    fc.integer({min: -limit * 1e6, max: limit * 1e6}).map(units => units / 1e6);

  assertProperty(
    fc.property(fc.tuple(createDegrees(90), createDegrees(180)), coordinates => {
      expect(String(formatUtm(createPoint(coordinates)))).toMatch(/^(\d+[C-X] \d+ \d+|null)$/);
    }),
  );
});

test.each([
  [314, 0, 46],
  [10, 350, -20],
  [90, 90, 0],
])('turns from heading %d to bearing %d by %d degrees', (heading, bearing, expectedTurn) => {
  expect(getTurnDegrees(heading, bearing)).toBe(expectedTurn);
});
