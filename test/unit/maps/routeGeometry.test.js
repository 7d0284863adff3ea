import {
  getNextLeg,
  listStops,
  locateOnRoute,
  measureRoute,
} from '../../../src/maps/geometry/routeGeometry';
import {getSunsetTime} from '../../../src/maps/geometry/sunset';
import {createLine} from '../../fakes/hikes';

const OVER_A_PASS = measureRoute([createLine([0, 0, 1000], [2000, 0, 1600], [3000, 0, 1400])]);
const SUMMIT_AND_BACK = measureRoute([createLine([0, 0, 1000], [2000, 0, 1600], [0, 5, 1000])]);

const createPoint = (eastM, northM = 0) => createLine([eastM, northM])[0];

const matchMeters = expectedM => expect.closeTo(expectedM, -1);

test('adds up distance, climb and descent', () => {
  expect(OVER_A_PASS.at(-1)).toMatchObject({
    distanceM: matchMeters(3000),
    climbM: 600,
    descentM: 200,
  });
});

test('counts no distance or climb across a gap', () => {
  const segments = [createLine([0, 0, 0], [100, 0, 10]), createLine([900, 0, 500], [1000, 0, 510])];

  expect(measureRoute(segments).at(-1)).toMatchObject({distanceM: matchMeters(200), climbM: 20});
});

test('stretches the distances to the length before simplification', () => {
  expect(measureRoute([createLine([0, 0], [1000, 0])], 1050).at(-1).distanceM).toBeCloseTo(1050);
});

test('locates a position beside the route', () => {
  expect(locateOnRoute(OVER_A_PASS, createPoint(1000, 300))).toMatchObject({
    distanceM: matchMeters(1000),
    offRouteM: matchMeters(300),
    altitudeM: matchMeters(1300),
  });
});

test.each([
  ['up without an earlier position', null, 500],
  ['up after a lower position', createPoint(300), 500],
  ['down after a higher position', createPoint(700), 3500],
])(
  'takes a walker on a there-and-back route to be on the way %s',
  (title, earlierPoint, expectedM) => {
    const location = locateOnRoute(SUMMIT_AND_BACK, createPoint(500), earlierPoint);

    expect(location.distanceM).toEqual(matchMeters(expectedM));
  },
);

describe('the next leg', () => {
  const getLeg = (eastM, places) =>
    getNextLeg(
      OVER_A_PASS,
      listStops(OVER_A_PASS, places),
      locateOnRoute(OVER_A_PASS, createPoint(eastM)),
    );

  test('leads to the nearest place ahead', () => {
    const hut = createPoint(2500, 80);

    expect(getLeg(1000, [createPoint(3000), createPoint(500), hut])).toEqual({
      place: hut,
      distanceM: matchMeters(1500),
      climbM: matchMeters(300),
      descentM: matchMeters(100),
    });
  });

  test('includes the detour to a place beside the route', () => {
    expect(getLeg(1000, [createPoint(1500, 200)]).distanceM).toEqual(matchMeters(700));
  });

  test('leads to the end if the only place ahead is far from the route', () => {
    expect(getLeg(1000, [createPoint(2000, 900)])).toMatchObject({
      place: null,
      distanceM: matchMeters(2000),
    });
  });

  test('still names the last place on arrival', () => {
    const hut = createPoint(3000);

    expect(getLeg(2990, [hut]).place).toBe(hut);
  });
});

test("gives today's sunset, also after it", () => {
  const sunsetAt = getSunsetTime({latitude: 46.05, longitude: 14.51}, Date.UTC(2026, 5, 21, 21));

  expect(new Date(sunsetAt).toISOString()).toMatch(/^2026-06-21T18:5[5-8]/);
});

test('gives no sunset in the polar day', () => {
  expect(getSunsetTime({latitude: 69.65, longitude: 18.96}, Date.UTC(2026, 5, 21, 12))).toBeNull();
});
