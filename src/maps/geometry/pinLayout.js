/**
 * Arranges the map's pins and their labels, in screen pixels.
 *
 * @typedef {object} Cluster Markers that share one pin, at the position of the first.
 * @property {object[]} markers
 * @property {number} x
 * @property {number} y
 */
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

export const PIN_SIZE_PX = 34;
/**
 * The sides of a pin, in order of preference. The point `anchor` of a label faces the pin, and is
 * `offsetPx` from its center on each axis on which it is not centered.
 */
export const LABEL_SIDES = {
  right: {anchor: {x: 0, y: 0.5}, offsetPx: 24},
  left: {anchor: {x: 1, y: 0.5}, offsetPx: 24},
  above: {anchor: {x: 0.5, y: 1}, offsetPx: 24},
  below: {anchor: {x: 0.5, y: 0}, offsetPx: 24},
  aboveRight: {anchor: {x: 0, y: 1}, offsetPx: 18},
  aboveLeft: {anchor: {x: 1, y: 1}, offsetPx: 18},
  belowRight: {anchor: {x: 0, y: 0}, offsetPx: 18},
  belowLeft: {anchor: {x: 1, y: 0}, offsetPx: 18},
};
// A label at a corner can be mistaken for a neighbor's, so it needs `allowsCornerLabel`.
const STRAIGHT_SIDES = ['right', 'left', 'above', 'below'];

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
  const {anchor, offsetPx} = LABEL_SIDES[side];
  const left = x + offsetPx - anchor.x * (width + 2 * offsetPx);
  const top = y + offsetPx - anchor.y * (height + 2 * offsetPx);
  return {side, left, top, right: left + width, bottom: top + height};
};

const listLabelCandidates = pin => [
  ...STRAIGHT_SIDES.map(side => createLabel(pin, pin.labelSize, side)),
  ...(pin.allowsCornerLabel ? Object.keys(LABEL_SIDES) : STRAIGHT_SIDES).map(side => ({
    ...createLabel(pin, pin.shortLabelSize, side),
    isShort: true,
  })),
];

/**
 * Gives each of `pins` a `label`, {side, left, top, right, bottom}, inside `mapBox` and clear of
 * pins, other labels and the rectangles `obstacles`. It has the pin's `labelSize` or else its
 * `shortLabelSize`, and then `isShort`. Without room, or without a `labelSize`, it is null.
 */
export const layOutLabels = (pins, {mapBox, obstacles}) => {
  const boxes = [...obstacles, ...pins.map(pin => pin.box)];
  const hasRoom = label =>
    getOverlapArea(label, mapBox) === getOverlapArea(label, label) &&
    boxes.every(box => getOverlapArea(label, box) === 0);

  return pins.map(pin => {
    const needsLabel = pin.labelSize && getOverlapArea(pin.box, mapBox) > 0;
    const label = needsLabel && listLabelCandidates(pin).find(hasRoom);
    if (!label) {
      return {...pin, label: null};
    }
    boxes.push(label);
    return {...pin, label};
  });
};
