/**
 * Distances and climbs along a route. A gap between two segments adds to neither.
 *
 * @typedef {object} RouteVertex
 * @property {[number, number]} position Longitude and latitude.
 * @property {number | null} altitudeM
 * @property {number} distanceM From the start, like `climbM` and `descentM`.
 * @property {number} climbM
 * @property {number} descentM
 * @property {boolean} isSegmentStart
 *
 * @typedef {object} RouteLocation The point of a route that is nearest to a position.
 * @property {number} offRouteM The distance between the two.
 * @property {number | null} altitudeM
 * @property {number} distanceM From the start, like `climbM` and `descentM`.
 * @property {number} climbM
 * @property {number} descentM
 */
import CheapRuler from 'cheap-ruler';
import inRange from 'lodash/inRange';
import last from 'lodash/last';
import minBy from 'lodash/minBy';

/** GPS error in a gorge and the route's own simplification stay below this distance. */
export const ON_ROUTE_DISTANCE_M = 100;
/** Someone further from a route is not walking it. */
export const NEAR_ROUTE_DISTANCE_M = 10_000;
// Two legs whose distances from a position differ by less are equally likely to be the right one.
const PASS_TOLERANCE_M = 30;
// Nearer points than this along the route are the same pass, such as two hairpin bends.
const MIN_PASS_SEPARATION_M = 200;
const MAX_STOP_OFFSET_M = 250;
const ARRIVAL_DISTANCE_M = 40;

const getPosition = ({latitude, longitude}) => [longitude, latitude];

const createRuler = ({latitude}) => new CheapRuler(latitude, 'meters');

/** Fast, and exact to 0.1% for the short distances between the points of a line. */
export const getStepDistanceM = (start, end) =>
  createRuler(start).distance(getPosition(start), getPosition(end));

export const getLineLengthM = points =>
  points.reduce(
    (totalM, point, index) => totalM + (index > 0 ? getStepDistanceM(points[index - 1], point) : 0),
    0,
  );

/**
 * Returns the RouteVertex list of `segments`. Simplification cuts corners, so the distances are
 * stretched to `lengthM`, the length before it.
 */
export const measureRoute = (segments, lengthM) => {
  const totals = {distanceM: 0, climbM: 0, descentM: 0};
  const vertices = segments.flatMap(points => {
    let lastAltitudeM = null;
    return points.map((point, index) => {
      const {altitudeM} = point;
      const riseM = altitudeM === null || lastAltitudeM === null ? 0 : altitudeM - lastAltitudeM;
      lastAltitudeM = altitudeM ?? lastAltitudeM;
      totals.distanceM += index > 0 ? getStepDistanceM(points[index - 1], point) : 0;
      totals.climbM += Math.max(riseM, 0);
      totals.descentM += Math.max(-riseM, 0);
      return {position: getPosition(point), altitudeM, isSegmentStart: index === 0, ...totals};
    });
  });
  const stretch = lengthM && totals.distanceM ? lengthM / totals.distanceM : 1;
  return vertices.map(vertex => ({...vertex, distanceM: vertex.distanceM * stretch}));
};

const interpolateLocation = (start, end, fraction) => {
  const interpolate = key => start[key] + fraction * (end[key] - start[key]);
  return {
    altitudeM: start.altitudeM === null || end.altitudeM === null ? null : interpolate('altitudeM'),
    distanceM: interpolate('distanceM'),
    climbM: interpolate('climbM'),
    descentM: interpolate('descentM'),
  };
};

/** Lists a RouteLocation for each time that the route passes `point`, in the route's order. */
const listPasses = (vertices, point) => {
  const ruler = createRuler(point);
  const position = getPosition(point);
  const getEdgeStart = index => vertices[vertices[index].isSegmentStart ? index : index - 1];
  const edgeDistancesM = vertices.map((end, index) =>
    ruler.pointToSegmentDistance(position, getEdgeStart(index).position, end.position),
  );
  const maxOffRouteM = Math.min(...edgeDistancesM) + PASS_TOLERANCE_M;
  const passes = [];
  edgeDistancesM.forEach((offRouteM, index) => {
    if (offRouteM > maxOffRouteM) {
      return;
    }
    const [start, end] = [getEdgeStart(index), vertices[index]];
    const {t: fraction} = ruler.pointOnLine([start.position, end.position], position);
    const pass = {...interpolateLocation(start, end, fraction), offRouteM};
    const isSamePass =
      passes.length > 0 && pass.distanceM - last(passes).distanceM < MIN_PASS_SEPARATION_M;
    passes.push(isSamePass ? minBy([passes.pop(), pass], 'offRouteM') : pass);
  });
  return passes;
};

/**
 * Returns the RouteLocation of `point`. Where the route passes twice, as on the way to a summit and
 * back, it is the pass that lies the least far ahead of `earlierPoint`, or else the first.
 */
export const locateOnRoute = (vertices, point, earlierPoint = null) => {
  const passes = listPasses(vertices, point);
  if (passes.length === 1 || !earlierPoint) {
    return passes[0];
  }
  const earlierPasses = listPasses(vertices, earlierPoint);
  const getAdvanceM = pass =>
    Math.min(
      ...earlierPasses.map(({distanceM}) => pass.distanceM - distanceM).filter(stepM => stepM >= 0),
    );
  return minBy(passes, getAdvanceM);
};

/** Whether the owner of `fix` has left a route that is `offRouteM` away, which may be null. */
export const isOffRoute = (offRouteM, fix) =>
  offRouteM !== null &&
  inRange(offRouteM - fix.accuracyM, ON_ROUTE_DISTANCE_M, NEAR_ROUTE_DISTANCE_M);

/** Lists where the route passes each of `places`, as a RouteLocation with its `place`, in order. */
export const listStops = (vertices, places) =>
  places
    .flatMap(place => listPasses(vertices, place).map(pass => ({...pass, place})))
    .filter(stop => stop.offRouteM <= MAX_STOP_OFFSET_M)
    .sort((first, second) => first.distanceM - second.distanceM);

/**
 * Returns {place, distanceM, climbM, descentM} from `location` to the next of `stops`. After the
 * last one it leads to the route's end, where `place` is null unless a stop is there.
 */
export const getNextLeg = (vertices, stops, location) => {
  const end = last(vertices);
  const target =
    stops.find(stop => stop.distanceM > location.distanceM + ARRIVAL_DISTANCE_M) ??
    stops.find(stop => stop.distanceM > end.distanceM - ARRIVAL_DISTANCE_M) ??
    end;
  const detourM = target.offRouteM > ON_ROUTE_DISTANCE_M ? target.offRouteM : 0;
  const getRemainder = key => Math.max(0, target[key] - location[key]);
  return {
    place: target.place ?? null,
    distanceM: getRemainder('distanceM') + detourM,
    climbM: getRemainder('climbM'),
    descentM: getRemainder('descentM'),
  };
};
