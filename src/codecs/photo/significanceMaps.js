/**
 * A significance map is what the stream has revealed so far about one subband; the encoder and the
 * decoder keep identical maps. A coefficient is significant once it has reached a threshold.
 *
 * Significant coefficients cluster along edges, so each one raises the integer activity of those
 * near it. A coefficient with activity is a candidate; one without is isolated.
 */
import {isInside} from './subbands';

// Each offset also applies negated, on the other side of the significant coefficient.
const DIRECTIONAL_NEIGHBORS = [
  {along: 1, across: 0, weight: 12},
  {along: 2, across: 0, weight: 4},
  {along: 0, across: 1, weight: 5},
  {along: 1, across: 1, weight: 3},
  {along: 1, across: -1, weight: 3},
];
const NON_DIRECTIONAL_NEIGHBORS = [
  {along: 1, across: 0, weight: 5},
  {along: 0, across: 1, weight: 5},
  {along: 1, across: 1, weight: 3},
  {along: 1, across: -1, weight: 3},
];
const CHILD_WEIGHT = 3;
const SIBLING_WEIGHT = 2;

/** A child shows the same edges at twice the resolution. */
const isChild = (subband, other) =>
  other.depth === subband.depth + 1 &&
  other.channel === subband.channel &&
  other.orientation === subband.orientation;

/** A sibling has the same resolution, and differs in either channel or orientation. */
const isSibling = (subband, other) =>
  other.depth === subband.depth &&
  (other.channel === subband.channel) !== (other.orientation === subband.orientation);

export const createSignificanceMaps = subbands => {
  const maps = subbands.map(subband => ({
    subband,
    // -1 or 1 for a significant coefficient, otherwise 0.
    signs: new Int8Array(subband.coefficients.length),
    activities: new Uint8Array(subband.coefficients.length),
    candidateIndices: [],
    // The number of `candidateIndices` that the current bit plane has coded.
    codedCandidateCount: 0,
    // {index, x, y, minMagnitude, uncertainty}: the magnitude is below minMagnitude + uncertainty.
    significants: [],
  }));
  for (const map of maps) {
    map.child = maps.find(other => isChild(map.subband, other.subband));
    map.siblings = maps.filter(other => isSibling(map.subband, other.subband));
  }
  return maps;
};

export const getSign = ({subband, signs}, x, y) =>
  isInside(subband, x, y) ? signs[y * subband.width + x] : 0;

const addActivity = ({subband, activities, candidateIndices}, x, y, weight) => {
  if (!isInside(subband, x, y)) {
    return;
  }
  const index = y * subband.width + x;
  if (activities[index] === 0) {
    candidateIndices.push(index);
  }
  activities[index] += weight;
};

const spreadActivity = (map, x, y) => {
  const {alongX, alongY, isDirectional} = map.subband.orientation;
  const neighbors = isDirectional ? DIRECTIONAL_NEIGHBORS : NON_DIRECTIONAL_NEIGHBORS;
  for (const {along, across, weight} of neighbors) {
    const offsetX = along * alongX + across * alongY;
    const offsetY = along * alongY + across * alongX;
    addActivity(map, x + offsetX, y + offsetY, weight);
    addActivity(map, x - offsetX, y - offsetY, weight);
  }
  for (const sibling of map.siblings) {
    addActivity(sibling, x, y, SIBLING_WEIGHT);
  }
  if (map.child) {
    addActivity(map.child, 2 * x, 2 * y, CHILD_WEIGHT);
    addActivity(map.child, 2 * x + 1, 2 * y, CHILD_WEIGHT);
    addActivity(map.child, 2 * x, 2 * y + 1, CHILD_WEIGHT);
    addActivity(map.child, 2 * x + 1, 2 * y + 1, CHILD_WEIGHT);
  }
};

export const addSignificant = (map, x, y, sign, threshold) => {
  const index = y * map.subband.width + x;
  map.signs[index] = sign;
  // A significant coefficient no longer counts as isolated.
  map.activities[index] += 1;
  map.significants.push({index, x, y, minMagnitude: threshold, uncertainty: threshold});
  spreadActivity(map, x, y);
};
