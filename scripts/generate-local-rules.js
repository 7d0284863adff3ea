// Writes the grid that src/maps/localRules.js reads. A cell has a rule of countryRules.js only if
// all the land in it and within about 10 km of it has that rule.
// Usage: npx tsx scripts/generate-local-rules.js
import chunk from 'lodash/chunk';
import inRange from 'lodash/inRange';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import atlas from 'world-atlas/countries-10m.json';

import {DEFAULT_RULES, getCountryRules} from './countryRules';
import {listLandmasses, unwrapLongitude} from './naturalEarth';
import {writeFormattedFile} from './writeFormattedFile';

const OUTPUT_FILE = 'src/maps/localRulesGrid.json';
const CELLS_PER_DEGREE = 10;
const ROW_COUNT = 180 * CELLS_PER_DEGREE + 1;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const OPEN_SEA = -1;

const ruleSets = [];
const getRulesIndex = memoize(rules => ruleSets.push(rules) - 1, JSON.stringify);
const defaultRulesIndex = getRulesIndex(DEFAULT_RULES);
const grid = range(ROW_COUNT).map(() => new Int8Array(COLUMN_COUNT).fill(OPEN_SEA));

/** Returns the index of the rules on which a cell and a country near it agree. */
const mergeRules = (cellIndex, countryIndex) => {
  if (cellIndex === OPEN_SEA || cellIndex === countryIndex) {
    return countryIndex;
  }
  const keepIfShared = (value, name) =>
    value === ruleSets[countryIndex][name] ? value : DEFAULT_RULES[name];
  return getRulesIndex(mapValues(ruleSets[cellIndex], keepIfShared));
};

/** Merges `rulesIndex` into the cells from `startX` to `endX` at `y`, and into a margin around them. */
const markSpan = ({y, startX, endX}, rulesIndex) => {
  const rowIndex = Math.floor(y);
  const marginX = Math.round(1 / Math.sin((Math.PI * y) / ROW_COUNT));
  for (const row of grid.slice(rowIndex - 1, rowIndex + 2)) {
    for (let x = Math.floor(startX) - marginX; x <= endX + marginX; x++) {
      const columnIndex = (x + COLUMN_COUNT) % COLUMN_COUNT;
      row[columnIndex] = mergeRules(row[columnIndex], rulesIndex);
    }
  }
};

/** Returns the vertices of `ring` in cells. `x` is continuous across the antimeridian. */
const projectRing = ring => {
  let [[previousLongitude]] = ring;
  return ring.map(([longitude, latitude]) => {
    previousLongitude = unwrapLongitude(longitude, previousLongitude);
    return {x: (previousLongitude + 180) * CELLS_PER_DEGREE, y: (latitude + 90) * CELLS_PER_DEGREE};
  });
};

/** Lists the parts of each row's center line that are inside the polygon `vertices`. */
const listInteriorSpans = vertices => {
  const crossingsByY = new Map();
  vertices.slice(1).forEach((end, index) => {
    const start = vertices[index];
    const [lowY, highY] = [Math.min(start.y, end.y), Math.max(start.y, end.y)];
    for (let y = Math.round(lowY) + 0.5; y < Math.round(highY); y++) {
      const x = start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
      crossingsByY.set(y, [...(crossingsByY.get(y) ?? []), x]);
    }
  });
  return [...crossingsByY].flatMap(([y, crossings]) =>
    chunk(sortBy(crossings), 2).map(([startX, endX]) => ({y, startX, endX})),
  );
};

// Natural Earth lists Crimea under Russia, and ISO 3166 under Ukraine.
const isInCrimea = ([longitude, latitude]) =>
  inRange(longitude, 32, 36.7) && inRange(latitude, 44, 46.5);

/** Returns "columnIndex:rulesIndex" for the first cell of each run of equal cells. */
const encodeRow = row => {
  const cells = row.map(cell => (cell === OPEN_SEA ? defaultRulesIndex : cell));
  return range(COLUMN_COUNT)
    .filter(columnIndex => cells[columnIndex] !== cells[columnIndex - 1])
    .map(columnIndex => `${columnIndex}:${cells[columnIndex]}`)
    .join(' ');
};

for (const {
  countryCode,
  rings: [outline],
} of listLandmasses(atlas)) {
  const rulesIndex = getRulesIndex(getCountryRules(outline.every(isInCrimea) ? 'UA' : countryCode));
  const vertices = projectRing(outline);
  // An islet can lie between the center lines of two rows.
  const vertexSpans = vertices.map(({x, y}) => ({y, startX: x, endX: x}));
  [...vertexSpans, ...listInteriorSpans(vertices)].forEach(span => markSpan(span, rulesIndex));
}
writeFormattedFile(
  OUTPUT_FILE,
  JSON.stringify({cellsPerDegree: CELLS_PER_DEGREE, ruleSets, rows: grid.map(encodeRow)}),
);
