import {selectBetterFix} from '../../../src/maps/geometry/fixes';
import {getCourse} from '../../../src/maps/geometry/geodesy';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';

const NOW = 100 * HOUR_MS;
const OWN_FIX = {latitude: 46, longitude: 8, accuracyM: 5, altitudeM: 2150, fixedAt: NOW};
// 1,112 m to the north.
const TARGET_FIX = {...OWN_FIX, latitude: 46.01, altitudeM: 1840};

test('two current fixes give an exact course with a height difference', () => {
  expect(getCourse(OWN_FIX, TARGET_FIX, NOW)).toMatchObject({
    bearingDegrees: 0,
    heightDifferenceM: -310,
    isApproximate: false,
  });
});

test.each([
  [
    'the own fix is 25 minutes old, at any distance',
    {fixedAt: NOW - 25 * MINUTE_MS},
    {latitude: 47},
  ],
  ['the user may have passed the target since the own fix', {fixedAt: NOW - 10 * MINUTE_MS}, {}],
  ['the own fix is within 2,500 m', {accuracyM: 2500}, {}],
  ["the target's fix is within 2,500 m", {}, {accuracyM: 2500}],
  ['the clock was set back since the own fix', {fixedAt: NOW + HOUR_MS}, {}],
])('a course has no bearing if %s', (_, ownChanges, targetChanges) => {
  const course = getCourse({...OWN_FIX, ...ownChanges}, {...TARGET_FIX, ...targetChanges}, NOW);

  expect(course).toMatchObject({bearingDegrees: null, isApproximate: true});
});

test('a course to an old fix keeps its bearing and is approximate', () => {
  const course = getCourse(OWN_FIX, {...TARGET_FIX, fixedAt: NOW - HOUR_MS}, NOW);

  expect(course).toMatchObject({bearingDegrees: 0, isTargetOld: true, isApproximate: true});
});

test('a place does not age', () => {
  const place = {latitude: 46.01, longitude: 8, fixedAt: NOW - HOUR_MS};

  expect(getCourse(OWN_FIX, place, NOW).isApproximate).toBe(false);
});

test.each([
  [10 * SECOND_MS, 5],
  [HOUR_MS, 2500],
])('a fix within 5 m of age %i ms and a new one within 2,500 m give %i m', (ageMs, expectedM) => {
  const oldFix = {...OWN_FIX, fixedAt: NOW - ageMs};

  const fix = selectBetterFix(oldFix, {...TARGET_FIX, accuracyM: 2500}, NOW);

  expect(fix.accuracyM).toBe(expectedM);
});

test('a course between equal places has no bearing', () => {
  const place = {latitude: 46, longitude: 8};

  expect(getCourse(place, place)).toMatchObject({distanceM: 0, bearingDegrees: null});
});
