import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

/** The distance from a point to the near edge of its label. */
export const LABEL_OFFSET_PX = 11;
/** The part of a label that faces its point, for each side in order of preference. */
export const LABEL_ANCHORS = {
  above: {x: 0.5, y: 1},
  below: {x: 0.5, y: 0},
  right: {x: 0, y: 0.5},
  left: {x: 1, y: 0.5},
};

const ROW_LIMIT = {min: 2, max: 4, mapHeightFraction: 1 / 3};
const LABEL_PADDING_PX = 4;
const DOT_RADIUS_PX = 8;
// A larger distance is used only if it gets more markers into a label.
const GROUP_DISTANCES_PX = [24, 40, 64];

const doRectanglesOverlap = (first, second) =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;

const listCoveredDots = ({left, top, right, bottom}, points) =>
  points.filter(
    ({x, y}) =>
      y + DOT_RADIUS_PX > top &&
      y - DOT_RADIUS_PX < bottom &&
      x + DOT_RADIUS_PX > left &&
      x - DOT_RADIUS_PX < right,
  );

const getOverflowPx = ({left, top, right, bottom}, {width, height}) =>
  Math.max(0, -left, -top, right - width, bottom - height);

const groupNearMarkers = (markers, maxDistancePx) => {
  const groups = [];
  for (const marker of markers) {
    const nearGroup = groups.find(
      group => Math.hypot(marker.x - group[0].x, marker.y - group[0].y) <= maxDistancePx,
    );
    if (nearGroup) {
      nearGroup.push(marker);
    } else {
      groups.push([marker]);
    }
  }
  return groups;
};

const createLabel = (markers, side, {rowHeight, mapSize}) => {
  const fittingRowCount = Math.floor((ROW_LIMIT.mapHeightFraction * mapSize.height) / rowHeight);
  const rows = markers.slice(0, clamp(fittingRowCount, ROW_LIMIT.min, ROW_LIMIT.max));
  const width = Math.max(...rows.map(marker => marker.labelWidth));
  const height = rows.length * rowHeight + 2 * LABEL_PADDING_PX;
  const getStart = (axis, length) =>
    markers[0][axis] + LABEL_OFFSET_PX - LABEL_ANCHORS[side][axis] * (length + 2 * LABEL_OFFSET_PX);
  const [left, top] = [getStart('x', width), getStart('y', height)];
  return {
    markers,
    side,
    rowCount: rows.length,
    left,
    top,
    right: left + width,
    bottom: top + height,
  };
};

/** Returns the label of `group` that hides the least, or null if it has room on no side. */
const findBestLabel = (group, placedLabels, {points, rowHeight, mapSize}) => {
  let best = {label: null, hiddenPx: Infinity};
  for (const side of Object.keys(LABEL_ANCHORS)) {
    const label = createLabel(group, side, {rowHeight, mapSize});
    const coveredDots = listCoveredDots(label, points);
    const hasRoom =
      (group[0].isUrgent || coveredDots.every(dot => group.includes(dot))) &&
      !placedLabels.some(placedLabel => doRectanglesOverlap(placedLabel, label));
    const hiddenPx = getOverflowPx(label, mapSize) + DOT_RADIUS_PX * coveredDots.length;
    if (hasRoom && hiddenPx < best.hiddenPx) {
      best = {label, hiddenPx};
    }
    if (best.hiddenPx === 0) {
      break;
    }
  }
  return best.label;
};

const placeLabels = (groups, options) => {
  const labels = [];
  for (const group of groups) {
    const label = findBestLabel(group, labels, options);
    if (label) {
      labels.push(label);
    }
  }
  return labels;
};

const countLabelledMarkers = labels => sumBy(labels, label => label.markers.length);

/**
 * Returns labels, {markers, side, rowCount, left, top, right, bottom}, of which no two overlap.
 * Near markers share a label, on one `side` of the first. In a crowd, a label is left out if it
 * would hide another dot, unless its first marker `isUrgent`.
 *
 * @param markers screen points with a `labelWidth`, the most important first
 * @param mapSize the {width, height} within which labels stay where they can
 * @param obstacles screen points that have a dot but no label
 */
export const layOutLabels = (markers, {rowHeight, mapSize, obstacles = []}) => {
  const points = [...markers, ...obstacles];
  const layouts = [];
  for (const distancePx of GROUP_DISTANCES_PX) {
    const labels = placeLabels(groupNearMarkers(markers, distancePx), {points, rowHeight, mapSize});
    if (countLabelledMarkers(labels) === markers.length) {
      return labels;
    }
    layouts.push(labels);
  }
  return maxBy(layouts, countLabelledMarkers);
};
