import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

/** A label of more markers than this uses its last row to count the rest. */
export const MAX_LABEL_ROW_COUNT = 4;
/** The distance from a point to the near edge of its label. */
export const LABEL_OFFSET_PX = 11;
export const LABEL_PADDING_PX = 4;

const DOT_RADIUS_PX = 8;
const MAX_GROUP_DISTANCE_PX = 20;
const SIDES = ['above', 'below'];

const doRectanglesOverlap = (first, second) =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;

const getDotRectangle = ({x, y}) => ({
  left: x - DOT_RADIUS_PX,
  right: x + DOT_RADIUS_PX,
  top: y - DOT_RADIUS_PX,
  bottom: y + DOT_RADIUS_PX,
});

const groupNearMarkers = markers => {
  const groups = [];
  for (const marker of markers) {
    const nearGroup = groups.find(
      ([{x, y}]) => Math.hypot(marker.x - x, marker.y - y) <= MAX_GROUP_DISTANCE_PX,
    );
    if (nearGroup) {
      nearGroup.push(marker);
    } else {
      groups.push([marker]);
    }
  }
  return groups;
};

const createLabel = (markers, side, rowHeight) => {
  const [{x, y}] = markers;
  const rows = markers.slice(0, MAX_LABEL_ROW_COUNT);
  const width = Math.max(...rows.map(marker => marker.labelWidth));
  const height = rows.length * rowHeight + 2 * LABEL_PADDING_PX;
  const top = side === 'above' ? y - LABEL_OFFSET_PX - height : y + LABEL_OFFSET_PX;
  return {markers, side, left: x - width / 2, right: x + width / 2, top, bottom: top + height};
};

/**
 * Returns labels, {markers, side, left, top, right, bottom}, of which no two overlap. A label
 * stands above or below its first marker. Markers share one if they are near or lack room.
 *
 * @param markers screen points with a `labelWidth`, the most important first
 * @param obstacles further screen points that labels avoid where they can
 */
export const layOutLabels = (markers, {rowHeight, obstacles = []}) => {
  const dots = [...markers, ...obstacles].map(getDotRectangle);
  const countCoveredDots = label => dots.filter(dot => doRectanglesOverlap(dot, label)).length;
  const groups = groupNearMarkers(markers);
  const labels = [];
  const findCollisionIndex = candidate =>
    labels.findIndex(label => doRectanglesOverlap(label, candidate));

  while (labels.length < groups.length) {
    const candidates = SIDES.map(side => createLabel(groups[labels.length], side, rowHeight));
    const freeCandidates = candidates.filter(candidate => findCollisionIndex(candidate) === -1);
    if (freeCandidates.length > 0) {
      labels.push(minBy(freeCandidates, countCoveredDots));
    } else {
      // The merged label is larger, so it and the labels after it are placed again.
      const index = findCollisionIndex(candidates[0]);
      const [group] = groups.splice(labels.length, 1);
      groups[index] = sortBy([...groups[index], ...group], marker => markers.indexOf(marker));
      labels.splice(index);
    }
  }
  return labels;
};
