/**
 * Arranges the map's pins and their labels, in screen pixels.
 *
 * @typedef {object} Cluster Markers that share one pin, at the position of the first.
 * @property {object[]} markers
 * @property {number} x
 * @property {number} y
 *
 * @typedef {object} Label A rectangle {left, top, right, bottom} near its pin.
 * @property {string} side A key of LABEL_ANCHORS.
 * @property {{x, y}} offset From the pin's center to the label's anchor.
 * @property {boolean} isShort It has the pin's `shortLabelSize`, not its `labelSize`.
 * @property {boolean} hasLeader A line joins it to the pin.
 */
import clamp from 'lodash/clamp';
import filter from 'lodash/filter';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

export const PIN_SIZE_PX = 34;
/** By the side of its pin, in order of preference, the point of a label that faces the pin. */
export const LABEL_ANCHORS = {
  right: {x: 0, y: 0.5},
  left: {x: 1, y: 0.5},
  above: {x: 0.5, y: 1},
  below: {x: 0.5, y: 0},
  aboveRight: {x: 0, y: 1},
  aboveLeft: {x: 1, y: 1},
  belowRight: {x: 0, y: 0},
  belowLeft: {x: 1, y: 0},
};

/** Returns a {side, offset} for each of `gapsPx` on each axis on which `side` is not centered. */
const listPlacements = (side, gapsPx) => {
  const listOffsets = anchor => (anchor === 0.5 ? [0] : gapsPx.map(gap => gap * (1 - 2 * anchor)));
  const anchor = LABEL_ANCHORS[side];
  return listOffsets(anchor.x).flatMap(x =>
    listOffsets(anchor.y).map(y => ({side, offset: {x, y}})),
  );
};

const ADJACENT_PLACEMENTS = ['right', 'left', 'above', 'below'].flatMap(side =>
  listPlacements(side, [24]),
);
// Anywhere else, a label without a leader would be mistaken for a neighbor's.
const LEADER_PLACEMENTS = sortBy(
  Object.keys(LABEL_ANCHORS).flatMap(side => listPlacements(side, range(24, 121, 16))),
  ({offset}) => Math.hypot(offset.x, offset.y),
);

// A shifted pin must still contain its position, so this is half of a touch target.
const SHIFT_PX = 24;
const NO_SHIFT = {x: 0, y: 0};
const SHIFTS = range(8).map(step => ({
  x: SHIFT_PX * Math.sin((step * Math.PI) / 4),
  y: -SHIFT_PX * Math.cos((step * Math.PI) / 4),
}));

const getDistancePx = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

const addOffset = (point, offset) => ({x: point.x + offset.x, y: point.y + offset.y});

export const getOverlapArea = (first, second) =>
  Math.max(0, Math.min(first.right, second.right) - Math.max(first.left, second.left)) *
  Math.max(0, Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top));

const createPinBox = ({x, y}) => {
  const radius = PIN_SIZE_PX / 2;
  return {left: x - radius, top: y - radius, right: x + radius, bottom: y + radius};
};

/** Returns whether one of the rectangles `obstacles` overlaps a pin at `center`. */
export const isPinCovered = (center, obstacles) =>
  obstacles.some(obstacle => getOverlapArea(createPinBox(center), obstacle) > 0);

/**
 * Merges `markers` ({x, y, clusterKey}) that are nearer than `sizePx` and have the same `clusterKey`.
 * A marker whose `clusterKey` is null keeps its own pin.
 */
export const clusterMarkers = (markers, sizePx = PIN_SIZE_PX) => {
  const clusters = [];
  for (const marker of markers) {
    const canJoin = cluster =>
      cluster.markers[0].clusterKey === marker.clusterKey &&
      getDistancePx(cluster, marker) < sizePx;
    const cluster = marker.clusterKey === null ? null : clusters.find(canJoin);
    if (cluster) {
      cluster.markers.push(marker);
    } else {
      clusters.push({markers: [marker], x: marker.x, y: marker.y});
    }
  }
  return clusters;
};

/**
 * Gives each cluster its `box`, and the `shift` that keeps it from hiding behind an earlier one
 * without moving it under one of the rectangles `obstacles`.
 */
export const separatePins = (clusters, obstacles = []) => {
  const pins = [];
  for (const cluster of clusters) {
    const getClearancePx = shift =>
      Math.min(...pins.map(pin => getDistancePx(pin, addOffset(cluster, shift))));
    const isUncovered = shift => !isPinCovered(addOffset(cluster, shift), obstacles);
    const shift =
      getClearancePx(NO_SHIFT) >= SHIFT_PX
        ? NO_SHIFT
        : maxBy([NO_SHIFT, ...SHIFTS.filter(isUncovered)], getClearancePx);
    const center = addOffset(cluster, shift);
    pins.push({...cluster, ...center, shift, box: createPinBox(center)});
  }
  return pins;
};

const createLabel = (pin, {side, offset}, {isShort = false, hasLeader = false} = {}) => {
  const {width, height} = isShort ? pin.shortLabelSize : pin.labelSize;
  const left = pin.x + offset.x - LABEL_ANCHORS[side].x * width;
  const top = pin.y + offset.y - LABEL_ANCHORS[side].y * height;
  return {side, offset, isShort, hasLeader, left, top, right: left + width, bottom: top + height};
};

const findAdjacentLabel = (pin, hasRoom) =>
  [
    ...ADJACENT_PLACEMENTS.map(placement => createLabel(pin, placement)),
    ...ADJACENT_PLACEMENTS.map(placement => createLabel(pin, placement, {isShort: true})),
  ].find(hasRoom);

const doesLeaderCrossPin = (pin, {offset: {x, y}}, otherPin) => {
  const projection = ((otherPin.x - pin.x) * x + (otherPin.y - pin.y) * y) / (x * x + y * y);
  const fraction = clamp(projection, 0, 1);
  const nearestPoint = addOffset(pin, {x: fraction * x, y: fraction * y});
  return getDistancePx(nearestPoint, otherPin) < PIN_SIZE_PX / 2;
};

/** Returns the nearest label whose leader crosses none of the other `pins`. */
const findLeaderLabel = (pin, pins, hasRoom) => {
  const labels = LEADER_PLACEMENTS.map(placement =>
    createLabel(pin, placement, {isShort: true, hasLeader: true}),
  ).filter(hasRoom);
  const clearLabel = labels.find(label =>
    pins.every(other => other === pin || !doesLeaderCrossPin(pin, label, other)),
  );
  // The label of an SOS or a call for help has its own color, so its leader may cross a pin.
  return pin.labelPriority === 'help' ? (clearLabel ?? labels[0]) : clearLabel;
};

/**
 * Gives each of `pins` a `label` inside `mapBox` and clear of pins, other labels and the rectangles
 * `obstacles`. Without room, or without a `labelSize`, it is null. Pins whose `labelPriority` is
 * 'help' and then 'urgent' choose first, and get a leader if there is no room beside them.
 */
export const layOutLabels = (pins, {mapBox, obstacles}) => {
  const labelsByPin = new Map();
  const boxes = [...obstacles, ...pins.map(pin => pin.box)];
  const hasRoom = label =>
    getOverlapArea(label, mapBox) === getOverlapArea(label, label) &&
    boxes.every(box => getOverlapArea(label, box) === 0);
  const needsLabel = pin =>
    pin.labelSize && !labelsByPin.has(pin) && getOverlapArea(pin.box, mapBox) > 0;

  const addLabels = (labelPriority, findLabel) => {
    for (const pin of filter(pins, {labelPriority}).filter(needsLabel)) {
      const label = findLabel(pin);
      if (label) {
        labelsByPin.set(pin, label);
        boxes.push(label);
      }
    }
  };

  for (const labelPriority of ['help', 'urgent']) {
    addLabels(labelPriority, pin => findAdjacentLabel(pin, hasRoom));
    addLabels(labelPriority, pin => findLeaderLabel(pin, pins, hasRoom));
  }
  addLabels('normal', pin => findAdjacentLabel(pin, hasRoom));
  return pins.map(pin => ({...pin, label: labelsByPin.get(pin) ?? null}));
};
