// Writes the imaginary landscape of DrawnTerrainView as one tile that repeats without a seam.
// Usage: npx tsx scripts/generate-terrain-tile.js
import {contours} from 'd3-contour';
import groupBy from 'lodash/groupBy';
import inRange from 'lodash/inRange';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {createSeededRandom} from '../test/fakes/seededRandom';
import {writeFormattedFile} from './writeFormattedFile';

const OUTPUT_FILE = 'src/views/map/base/terrainTile.json';
const SEED = 11;
const TILE_SIZE = 4096;
const CELL_SIZE = 16;
// Contours are traced across three by three tiles, so that those of the middle tile close.
const GRID_SIZE = (3 * TILE_SIZE) / CELL_SIZE;
const MAX_FREQUENCY = 17;
const LEVEL_COUNT = 34;
const INDEX_CONTOUR_INTERVAL = 5;
const VERTICES_PER_CURVE = 5;
const MIN_CURVE_COUNT = 6;
const VALLEY_RGB = [196, 216, 180];
const SUMMIT_RGB = [243, 238, 227];
const CONTOUR_STYLE = {stroke: '#C4C5A8', strokeWidth: 0.9};
const INDEX_CONTOUR_STYLE = {stroke: '#B3B193', strokeWidth: 1.3};

/** Returns elevations from 0 to LEVEL_COUNT. Whole frequencies make them repeat with the tile. */
const createElevationGrid = () => {
  const random = createSeededRandom(SEED);
  const waves = range(-MAX_FREQUENCY, MAX_FREQUENCY + 1)
    .flatMap(x => range(MAX_FREQUENCY + 1).map(y => ({x, y, frequency: Math.hypot(x, y)})))
    .filter(({frequency}) => inRange(frequency, 1.1, MAX_FREQUENCY))
    .map(wave => ({
      ...wave,
      amplitude: random.getFloat() / (4 + wave.frequency ** 2.4),
      phase: random.getFloat(),
    }));
  const getElevation = (x, y) =>
    sumBy(waves, wave => {
      const turns = wave.x * x + wave.y * y + wave.phase;
      return wave.amplitude * Math.sin(2 * Math.PI * turns);
    });

  const fractions = range(0, 1, CELL_SIZE / TILE_SIZE);
  const rows = fractions.map(y => fractions.map(x => getElevation(x, y)));
  const sortedElevations = sortBy(rows.flat());
  const [lowest, highest] = [sortedElevations[0], sortedElevations.at(-1)];
  return [...rows, ...rows, ...rows]
    .flatMap(row => [...row, ...row, ...row])
    .map(elevation => (LEVEL_COUNT * (elevation - lowest)) / (highest - lowest));
};

/** `x`, `y` and `radius` describe the enclosing square, relative to the middle tile. */
const describeContour = (ring, level, isHole) => {
  const vertices = ring.slice(1).map(cell => cell.map(value => value * CELL_SIZE - TILE_SIZE));
  const [[left, right], [top, bottom]] = [0, 1].map(axis => {
    const values = vertices.map(vertex => vertex[axis]);
    return [Math.min(...values), Math.max(...values)];
  });
  return {
    vertices,
    level,
    innerLevel: isHole ? level - 1 : level,
    outerLevel: isHole ? level : level - 1,
    x: Math.round((left + right) / 2),
    y: Math.round((top + bottom) / 2),
    radius: Math.ceil(Math.max(right - left, bottom - top) / 2),
  };
};

const listClosedContours = grid =>
  contours()
    .size([GRID_SIZE, GRID_SIZE])
    .thresholds(range(1, LEVEL_COUNT))(grid)
    .flatMap(({value: level, coordinates: polygons}) =>
      polygons.flatMap(rings =>
        rings.map((ring, index) => describeContour(ring, level, index > 0)),
      ),
    )
    .filter(({x, y}) => inRange(x, TILE_SIZE) && inRange(y, TILE_SIZE))
    .filter(({radius}) => inRange(radius, 2 * CELL_SIZE, TILE_SIZE));

/** The even-odd rule. */
const containsVertex = ({vertices}, [x, y]) => {
  const crossings = vertices.filter(([endX, endY], index) => {
    const [startX, startY] = vertices.at(index - 1);
    const crossingX = startX + ((endX - startX) * (y - startY)) / (endY - startY);
    return inRange(y, startY, endY) && x < crossingX;
  });
  return crossings.length % 2 === 1;
};

/** Counts the contours around `contour`, in this tile and its neighbors. */
const getNestingDepth = (contour, allContours) => {
  const [x, y] = contour.vertices[0];
  const shifts = [-TILE_SIZE, 0, TILE_SIZE];
  const copies = shifts.flatMap(shiftX => shifts.map(shiftY => [x + shiftX, y + shiftY]));
  return allContours.filter(
    other => other !== contour && copies.some(vertex => containsVertex(other, vertex)),
  ).length;
};

/** Returns a relative SVG path from `origin` that joins the midpoints of `vertices` by curves. */
const formatSmoothPath = (origin, vertices) => {
  const formatOffset = (start, end) =>
    [0, 1].map(axis => Math.round(end[axis]) - Math.round(start[axis])).join(' ');
  const midpoints = vertices
    .slice(1)
    .map((vertex, index) => [0, 1].map(axis => (vertex[axis] + vertices[index][axis]) / 2));
  const curves = midpoints.slice(1).map((end, index) => {
    const start = midpoints[index];
    return `q${formatOffset(start, vertices[index + 1])} ${formatOffset(start, end)}`;
  });
  return `m${formatOffset(origin, midpoints[0])}${curves.join('')}`;
};

const createContourShape = ({x, y, radius, vertices}) => {
  const curveCount = Math.max(MIN_CURVE_COUNT, Math.round(vertices.length / VERTICES_PER_CURVE));
  const controlPoints = range(curveCount + 2).map(
    index => vertices[Math.floor(((index % curveCount) * vertices.length) / curveCount)],
  );
  return {x, y, radius, path: `${formatSmoothPath([x, y], controlPoints)}z`};
};

const getBandColor = level => {
  const channels = VALLEY_RGB.map((valley, index) =>
    Math.round(valley + ((SUMMIT_RGB[index] - valley) * level) / LEVEL_COUNT),
  );
  return `rgb(${channels.join(', ')})`;
};

const createContourLayer = layerContours => {
  const [{level, innerLevel}] = layerContours;
  return {
    fill: getBandColor(innerLevel),
    ...(level % INDEX_CONTOUR_INTERVAL === 0 ? INDEX_CONTOUR_STYLE : CONTOUR_STYLE),
    shapes: layerContours.map(createContourShape),
  };
};

const closedContours = listClosedContours(createElevationGrid());
const outermostFirst = sortBy(
  closedContours.map(contour => ({...contour, depth: getNestingDepth(contour, closedContours)})),
  'depth',
);
const contoursByLayer = groupBy(outermostFirst, ({depth, level, innerLevel}) =>
  [depth, level, innerLevel].join('/'),
);
const tile = {
  size: TILE_SIZE,
  backgroundColor: getBandColor(maxBy(closedContours, 'radius').outerLevel),
  layers: Object.values(contoursByLayer).map(createContourLayer),
};
writeFormattedFile(OUTPUT_FILE, JSON.stringify(tile));
