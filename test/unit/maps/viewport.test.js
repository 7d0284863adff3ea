import fc from 'fast-check';
import inRange from 'lodash/inRange';

import {
  containsBounds,
  doBoundsIntersect,
  getVisibleBounds,
  measureBounds,
} from '../../../src/maps/geometry/bounds';
import countryBounds from '../../../src/maps/geometry/countryBounds.json';
import {getCourse} from '../../../src/maps/geometry/geodesy';
import {wrapLongitude} from '../../../src/maps/geometry/mercator';
import {isPinCovered} from '../../../src/maps/geometry/pinLayout';
import {getScale, listGridLines} from '../../../src/maps/geometry/scale';
import {
  fitCamera,
  fitCameraAroundObstacles,
  MAX_ZOOM,
  panCamera,
  projectToScreen,
  unprojectFromScreen,
  zoomCamera,
} from '../../../src/maps/geometry/viewport';
import {assertProperty} from '../../support/propertyTest';

const SIZE = {width: 390, height: 500};
const ALPS = {latitude: 46.378, longitude: 13.837, zoom: 13, ...SIZE};
const FIJI = {latitude: -16.8, longitude: 179.999, zoom: 13, ...SIZE};

describe('camera', () => {
  test('draws a point beyond the antimeridian just east of the center', () => {
    const {x} = projectToScreen(FIJI, {latitude: -16.8, longitude: -179.999});

    expect(x - SIZE.width / 2).toBeCloseTo(23.3, 1);
  });

  test('fits a pack anywhere on Earth into the screen', () => {
    const createDegrees = limit => fc.double({min: -limit, max: limit, noNaN: true});
    const offsets = fc.array(fc.tuple(createDegrees(0.5), createDegrees(0.5)), {minLength: 1});
    const isOnScreen = ({x, y}) => inRange(x, SIZE.width) && inRange(y, SIZE.height);

    assertProperty(
      fc.property(createDegrees(89), createDegrees(180), offsets, (latitude, longitude, pairs) => {
        const points = pairs.map(([north, east]) => ({
          latitude: latitude + north,
          longitude: wrapLongitude(longitude + east),
        }));
        const viewport = {...fitCamera(points, SIZE), ...SIZE};
        return points.every(point => isOnScreen(projectToScreen(viewport, point)));
      }),
    );
  });

  test('fits a pack across the antimeridian as closely as elsewhere', () => {
    const fitLongitudes = longitudes =>
      fitCamera(
        longitudes.map(longitude => ({latitude: -16.8, longitude})),
        SIZE,
      );

    expect(fitLongitudes([179.99, -179.99]).zoom).toBe(fitLongitudes([-0.01, 0.01]).zoom);
  });

  describe('with a pin that a button would cover', () => {
    const BUTTON_BOX = {left: 330, top: 0, right: 390, bottom: 500};
    const fitBesideButton = size => {
      const closestCamera = fitCamera([ALPS], size);
      const pinPoints = [0, 500].map(y =>
        unprojectFromScreen({...closestCamera, ...size}, {x: 350, y}),
      );
      const camera = fitCameraAroundObstacles([ALPS], size, {pinPoints, obstacles: [BUTTON_BOX]});
      const pins = pinPoints.map(point => projectToScreen({...camera, ...size}, point));
      return {closestCamera, camera, pins};
    };

    test('fits that pin too', () => {
      const {pins} = fitBesideButton(SIZE);

      expect(pins.filter(pin => isPinCovered(pin, [BUTTON_BOX]))).toEqual([]);
    });

    test('stays close if that pin would cost more than one zoom level', () => {
      const {camera, closestCamera} = fitBesideButton({...SIZE, height: 240});

      expect(camera).toEqual(closestCamera);
    });
  });

  test('moves the ground with a drag', () => {
    const camera = panCamera(ALPS, {x: 40, y: -25});

    const screenPoint = projectToScreen({...camera, ...SIZE}, ALPS);

    expect(screenPoint).toEqual({x: expect.closeTo(235), y: expect.closeTo(225)});
  });

  test('keeps the ground under a pinch in place', () => {
    const focus = {x: 60, y: 410};
    const ground = unprojectFromScreen(ALPS, focus);

    const viewport = {...zoomCamera(ALPS, 1.5, focus), ...SIZE};

    expect(projectToScreen(viewport, ground)).toEqual({
      x: expect.closeTo(60),
      y: expect.closeTo(410),
    });
  });

  test('limits the zoom', () => {
    expect(zoomCamera(ALPS, 10).zoom).toBe(MAX_ZOOM);
  });
});

describe('scale', () => {
  test.each([ALPS, FIJI])('is as long as its distance at latitude $latitude', viewport => {
    const {distanceM, lengthPx} = getScale(viewport);

    const end = panCamera(viewport, {x: -lengthPx, y: 0});

    expect(getCourse(viewport, end).distanceM / distanceM).toBeCloseTo(1, 2);
  });

  test('has grid squares of its length', () => {
    const {columns} = listGridLines(ALPS);

    expect((columns[1] - columns[0]) / getScale(ALPS).lengthPx).toBeCloseTo(1, 1);
  });

  test('moves the grid with the ground', () => {
    const {columns, rows} = listGridLines(ALPS);

    const moved = listGridLines({...panCamera(ALPS, {x: 30, y: 120}), ...SIZE});

    expect(moved.columns).toContainEqual(expect.closeTo(columns[0] + 30));
    expect(moved.rows).toContainEqual(expect.closeTo(rows[0] + 120));
  });
});

describe('bounds', () => {
  test('enlarges a close view to the minimum side', () => {
    const {widthM, heightM} = measureBounds(getVisibleBounds(FIJI, 10_000));

    expect([widthM, heightM]).toEqual([expect.closeTo(10_000, -2), expect.closeTo(10_000, -2)]);
  });

  test.each([
    ['SI', ALPS, true],
    ['CH', ALPS, false],
    ['FJ', FIJI, true],
    ['BO', FIJI, false],
  ])('finds whether %s is in view', (countryCode, viewport, isExpected) => {
    expect(doBoundsIntersect(countryBounds[countryCode], getVisibleBounds(viewport))).toBe(
      isExpected,
    );
  });

  test.each([
    [13, true],
    [5, false],
  ])('finds whether Fiji contains the whole view at zoom %d', (zoom, isExpected) => {
    expect(containsBounds(countryBounds.FJ, getVisibleBounds({...FIJI, zoom}))).toBe(isExpected);
  });
});
