// A camera is {latitude, longitude, zoom}. A viewport is a camera with a `width` and a `height`.
import clamp from 'lodash/clamp';
import difference from 'lodash/difference';

import {getWorldSizePx, projectToWorld, unprojectFromWorld} from './mercator';
import {isPinCovered} from './pinLayout';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 17;
const MAX_FIT_ZOOM = 14.5;
// The scale is at the top, the buttons are on the right, and the panel overlaps the bottom.
const FIT_PADDING_PX = {left: 48, right: 88, top: 60, bottom: 60};
// A low map has no height to spare, so its points stay beside the scale instead of below it.
const LOW_FIT_PADDING_PX = {left: 120, right: 88, top: 26, bottom: 50};
const MAX_LOW_HEIGHT_PX = 220;
// A fitted camera moves in steps, so that GPS noise does not shake the map.
const FIT_ZOOM_STEP = 0.125;
const FIT_CENTER_STEP_PX = 16;
// The fitted points keep at least half of their distance on the screen.
const MAX_ZOOM_LOSS = 1;

/** In world units, the short way around the globe. */
const getWorldOffset = (origin, point) => {
  const [start, end] = [origin, point].map(projectToWorld);
  const x = end.x - start.x;
  return {x: x - Math.round(x), y: end.y - start.y};
};

export const projectToScreen = (viewport, point) => {
  const {x, y} = getWorldOffset(viewport, point);
  const worldSizePx = getWorldSizePx(viewport.zoom);
  return {x: viewport.width / 2 + x * worldSizePx, y: viewport.height / 2 + y * worldSizePx};
};

export const unprojectFromScreen = (viewport, {x, y}) => {
  const center = projectToWorld(viewport);
  const worldSizePx = getWorldSizePx(viewport.zoom);
  return unprojectFromWorld({
    x: center.x + (x - viewport.width / 2) / worldSizePx,
    y: center.y + (y - viewport.height / 2) / worldSizePx,
  });
};

/** Returns the camera after the map is dragged by `x` and `y` pixels. */
export const panCamera = (viewport, {x, y}) => ({
  ...unprojectFromScreen(viewport, {x: viewport.width / 2 - x, y: viewport.height / 2 - y}),
  zoom: viewport.zoom,
});

/** Returns the camera after zooming by `zoomChange` levels. The screen point `focus` is fixed. */
export const zoomCamera = (viewport, zoomChange, focus) => {
  const {width, height} = viewport;
  const {x, y} = focus ?? {x: width / 2, y: height / 2};
  const zoom = clamp(viewport.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const focusedViewport = {...unprojectFromScreen(viewport, {x, y}), zoom, width, height};
  return panCamera(focusedViewport, {x: x - width / 2, y: y - height / 2});
};

const getExtent = values => {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {middle: (min + max) / 2, length: max - min};
};

/** Returns the camera that shows all `points`, of which there is at least one. */
export const fitCamera = (points, {width, height}, options = {}) => {
  const {
    padding = height > MAX_LOW_HEIGHT_PX ? FIT_PADDING_PX : LOW_FIT_PADDING_PX,
    maxZoom = MAX_FIT_ZOOM,
    centerStepPx = FIT_CENTER_STEP_PX,
  } = options;
  const {left, right, top, bottom} = padding;
  const offsets = points.map(point => getWorldOffset(points[0], point));
  const extentX = getExtent(offsets.map(({x}) => x));
  const extentY = getExtent(offsets.map(({y}) => y));

  const fittingWorldSizePx = Math.min(
    Math.max(width - left - right, width / 3) / extentX.length,
    Math.max(height - top - bottom, height / 3) / extentY.length,
  );
  const exactZoom = Math.log2(fittingWorldSizePx / getWorldSizePx(0));
  const zoom = clamp(Math.floor(exactZoom / FIT_ZOOM_STEP) * FIT_ZOOM_STEP, MIN_ZOOM, maxZoom);

  const worldSizePx = getWorldSizePx(zoom);
  const centerStep = centerStepPx / worldSizePx;
  const roundToStep = value => Math.round(value / centerStep) * centerStep;
  const origin = projectToWorld(points[0]);
  const center = unprojectFromWorld({
    x: roundToStep(origin.x + extentX.middle + (right - left) / 2 / worldSizePx),
    y: roundToStep(origin.y + extentY.middle + (bottom - top) / 2 / worldSizePx),
  });
  return {...center, zoom};
};

/**
 * Like `fitCamera`, but also fits those of `pinPoints` that the rectangles `obstacles` would cover,
 * unless that costs more than MAX_ZOOM_LOSS.
 */
export const fitCameraAroundObstacles = (points, size, {pinPoints, obstacles, maxZoom}) => {
  const closestCamera = fitCamera(points, size, {maxZoom});
  const fittedPoints = [...points];
  let camera = closestCamera;
  while (camera.zoom >= closestCamera.zoom - MAX_ZOOM_LOSS) {
    const viewport = {...camera, ...size};
    const coveredPoints = difference(pinPoints, fittedPoints).filter(point =>
      isPinCovered(projectToScreen(viewport, point), obstacles),
    );
    if (coveredPoints.length === 0) {
      return camera;
    }
    fittedPoints.push(...coveredPoints);
    camera = fitCamera(fittedPoints, size, {maxZoom});
  }
  return closestCamera;
};
