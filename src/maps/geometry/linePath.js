import {getWorldSizePx, projectToWorld} from './mercator';

// Projecting is slower than drawing, and a line is drawn again after every pan.
const worldPointsBySegment = new WeakMap();

const getWorldPoints = segment => {
  if (!worldPointsBySegment.has(segment)) {
    worldPointsBySegment.set(segment, segment.map(projectToWorld));
  }
  return worldPointsBySegment.get(segment);
};

const formatPoint = ({x, y}) => `${Math.round(2 * x) / 2} ${Math.round(2 * y) / 2}`;

/**
 * Returns the SVG path of the edges of `segments` that may reach into a rectangle. `left` and `top`
 * are in pixels from the world's north-west corner at `zoom`. A lone point is an edge of no length.
 */
export const buildLinePath = (segments, {left, top, width, height, zoom}) => {
  const worldSizePx = getWorldSizePx(zoom);
  const centerX = (left + width / 2) / worldSizePx;
  const projectPoint = ({x, y}) => ({
    x: (x - Math.round(x - centerX)) * worldSizePx - left,
    y: y * worldSizePx - top,
  });
  const isVisible = (start, end) =>
    (start.x >= 0 || end.x >= 0) &&
    (start.y >= 0 || end.y >= 0) &&
    (start.x <= width || end.x <= width) &&
    (start.y <= height || end.y <= height) &&
    Math.abs(end.x - start.x) < worldSizePx / 2;

  const commands = [];
  for (const segment of segments) {
    const points = getWorldPoints(segment).map(projectPoint);
    let penPoint = null;
    points.forEach((end, index) => {
      const start = points[Math.max(0, index - 1)];
      if (isVisible(start, end)) {
        commands.push(`${start === penPoint ? '' : `M${formatPoint(start)}`}L${formatPoint(end)}`);
        penPoint = end;
      }
    });
  }
  return commands.join('');
};
