import CheapRuler from 'cheap-ruler';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import simplify from 'simplify-js';

// Bounds the time of one Douglas-Peucker run, which is quadratic at worst, and its recursion.
const MAX_CHUNK_POINT_COUNT = 500;

/**
 * Returns {x, y, index} in metres. The ruler is exact at the point nearest to the equator and
 * overstates every other distance, so a tolerance holds everywhere.
 */
const projectToPlane = points => {
  const origin = minBy(points, point => Math.abs(point.latitude));
  const {kx, ky} = new CheapRuler(origin.latitude, 'meters');
  return points.map(({latitude, longitude}, index) => ({
    x: (((longitude - origin.longitude + 540) % 360) - 180) * kx,
    y: (latitude - origin.latitude) * ky,
    index,
  }));
};

/** Splits `points` into parts that share their end points. */
export const splitIntoChunks = points =>
  range(0, Math.max(1, points.length - 1), MAX_CHUNK_POINT_COUNT).map(startIndex =>
    points.slice(startIndex, startIndex + MAX_CHUNK_POINT_COUNT + 1),
  );

export const joinChunks = chunks =>
  chunks.flatMap((chunk, index) => chunk.slice(index > 0 ? 1 : 0));

/** Returns the `points` that keep a line within `toleranceM` of all the others, seen from above. */
export const simplifyLine = (points, toleranceM) =>
  joinChunks(
    splitIntoChunks(points).map(chunk =>
      simplify(projectToPlane(chunk), toleranceM, true).map(({index}) => chunk[index]),
    ),
  );

/** Like `simplifyLine` for one chunk, but also keeps the summits and dips of a straight stretch. */
export const simplifyChunkWithProfile = (points, toleranceM) => {
  const planePoints = projectToPlane(points);
  const corners = simplify(planePoints, toleranceM, true);
  const keptIndexes = new Set(corners.map(corner => corner.index));
  corners.slice(1).forEach((end, cornerIndex) => {
    const start = corners[cornerIndex];
    const profile = planePoints
      .slice(start.index, end.index + 1)
      .filter(({index}) => Number.isFinite(points[index].altitudeM))
      .map(({x, y, index}) => ({
        x: Math.hypot(x - start.x, y - start.y),
        y: points[index].altitudeM,
        index,
      }));
    simplify(profile, toleranceM, true).forEach(({index}) => keptIndexes.add(index));
  });
  return points.filter((point, index) => keptIndexes.has(index));
};
