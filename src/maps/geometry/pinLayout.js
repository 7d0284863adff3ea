/**
 * Arranges the map's pins and their labels, in screen pixels.
 *
 * @typedef {object} Cluster Markers that share one pin, at the position of the first.
 * @property {object[]} markers
 * @property {number} x
 * @property {number} y
 */
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

export const PIN_SIZE_PX = 34;
/** The distance from a pin's center to the near edge of its label. */
export const LABEL_OFFSET_PX = 24;
/** The part of a label that faces its pin, for each side in order of preference. */
export const LABEL_ANCHORS = {
  right: {x: 0, y: 0.5},
  left: {x: 1, y: 0.5},
  above: {x: 0.5, y: 1},
  below: {x: 0.5, y: 0},
};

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

/** Gives each cluster the `shift` that keeps it from hiding behind an earlier one, and its `box`. */
export const separatePins = clusters => {
  const pins = [];
  for (const cluster of clusters) {
    const getClearancePx = shift =>
      Math.min(...pins.map(pin => getDistancePx(pin, addOffset(cluster, shift))));
    const shift = getClearancePx(NO_SHIFT) >= SHIFT_PX ? NO_SHIFT : maxBy(SHIFTS, getClearancePx);
    const {x, y} = addOffset(cluster, shift);
    const radius = PIN_SIZE_PX / 2;
    const box = {left: x - radius, top: y - radius, right: x + radius, bottom: y + radius};
    pins.push({...cluster, x, y, shift, box});
  }
  return pins;
};

const createLabel = ({x, y}, {width, height}, side) => {
  const anchor = LABEL_ANCHORS[side];
  const left = x + LABEL_OFFSET_PX - anchor.x * (width + 2 * LABEL_OFFSET_PX);
  const top = y + LABEL_OFFSET_PX - anchor.y * (height + 2 * LABEL_OFFSET_PX);
  return {side, left, top, right: left + width, bottom: top + height};
};

/**
 * Gives each of `pins` a `label`, {side, left, top, right, bottom}, inside `mapBox` and clear of
 * pins, other labels and the rectangles `obstacles`. Without room, or without a `labelSize`, it is
 * null. A pin that `isUrgent` then gets one of its `shortLabelSize`, which `isShort`, on the side
 * that is covered least.
 */
export const layOutLabels = (pins, {mapBox, obstacles}) => {
  const boxes = [...obstacles, ...pins.map(pin => pin.box)];
  const getHiddenArea = label =>
    getOverlapArea(label, label) -
    getOverlapArea(label, mapBox) +
    sumBy(boxes, box => getOverlapArea(label, box));

  const findBestLabel = (pin, size) => {
    const labels = Object.keys(LABEL_ANCHORS).map(side => createLabel(pin, size, side));
    return minBy(labels, getHiddenArea);
  };

  return pins.map(pin => {
    if (!pin.labelSize || getOverlapArea(pin.box, mapBox) === 0) {
      return {...pin, label: null};
    }
    const fullLabel = findBestLabel(pin, pin.labelSize);
    const hasRoom = getHiddenArea(fullLabel) === 0;
    if (!hasRoom && !pin.isUrgent) {
      return {...pin, label: null};
    }
    const label = hasRoom ? fullLabel : {...findBestLabel(pin, pin.shortLabelSize), isShort: true};
    boxes.push(label);
    return {...pin, label};
  });
};
