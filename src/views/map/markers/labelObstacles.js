import range from 'lodash/range';

import {OVERLAY_PADDING, PANEL_OVERLAP} from '../mapTheme';
import {getControlGroupSize} from '../overlays/MapControls';

// Less than the height of the lowest label, so that none fits between two points.
const POINT_SPACING_PX = 24;
// The distance that layOutLabels keeps between a label and an obstacle.
const CLEARANCE_PX = 8;

const listColumnPoints = (x, top, bottom) =>
  [...range(top + CLEARANCE_PX, bottom, POINT_SPACING_PX), bottom - CLEARANCE_PX].map(y => ({
    x,
    y,
  }));

/** Screen points that keep labels off the sides of the map and from under its controls. */
export const listLabelObstacles = viewport => {
  const mapBottom = viewport.height - PANEL_OVERLAP;
  const groupSize = getControlGroupSize(viewport);
  const groupX = viewport.width - OVERLAY_PADDING - groupSize.width + CLEARANCE_PX;
  const groupExtent = OVERLAY_PADDING + groupSize.height;
  return [
    ...listColumnPoints(-CLEARANCE_PX, 0, mapBottom),
    ...listColumnPoints(viewport.width + CLEARANCE_PX, 0, mapBottom),
    ...listColumnPoints(groupX, 0, groupExtent),
    ...listColumnPoints(groupX, mapBottom - groupExtent, mapBottom),
  ];
};
