import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import {layOutLabels} from '../../../src/maps/geometry/labelLayout';
import {MAX_MEMBER_COUNT} from '../../../src/protocol/limits';
import {assertProperty} from '../../support/propertyTest';

const crowdArbitrary = fc.array(fc.tuple(fc.nat(390), fc.nat(500)), {
  maxLength: MAX_MEMBER_COUNT,
  size: 'max',
});

const OPTIONS = {rowHeight: 22, mapSize: {width: 1000, height: 1000}};

/** Takes an offset from the center of the map. */
const createPoint = ([x, y]) => ({x: 500 + x, y: 500 + y});

const layOutPoints = (points, {obstacles = [], isUrgent} = {}) =>
  layOutLabels(
    points.map((point, id) => ({...createPoint(point), id, labelWidth: 100, isUrgent})),
    {...OPTIONS, obstacles: obstacles.map(createPoint)},
  );

test('puts the labels of distant markers above them', () => {
  const labels = layOutPoints([
    [0, 0],
    [200, 0],
  ]);

  expect(labels).toMatchObject([{side: 'above'}, {side: 'above'}]);
});

test('gives markers that stand together one label', () => {
  const labels = layOutPoints([
    [0, 0],
    [3, 4],
  ]);

  expect(labels).toMatchObject([{markers: [{id: 0}, {id: 1}]}]);
});

test('moves a label below its marker when the space above is taken', () => {
  const labels = layOutPoints([
    [0, 0],
    [60, 0],
  ]);

  expect(labels).toMatchObject([{side: 'above'}, {side: 'below'}]);
});

test('keeps a label inside the map', () => {
  const labels = layOutPoints([[-490, 0]]);

  expect(labels).toMatchObject([{side: 'right'}]);
});

test('keeps a label off the own position', () => {
  const labels = layOutPoints([[0, 0]], {obstacles: [[10, -25]]});

  expect(labels).toMatchObject([{side: 'below'}]);
});

test.each([
  ['leaves out a label that would hide a dot on every side', false, 0],
  ['labels an urgent marker although that hides a dot', true, 1],
])('%s', (title, isUrgent, expectedLabelCount) => {
  const obstacles = [-30, 30].flatMap(offset => [
    [offset, 0],
    [0, offset],
  ]);

  const labels = layOutPoints([[0, 0]], {obstacles, isUrgent});

  expect(labels).toHaveLength(expectedLabelCount);
});

test('labels two markers wherever they stand', () => {
  const pointsArbitrary = fc.array(fc.tuple(fc.nat(120), fc.nat(120)), {
    minLength: 2,
    maxLength: 2,
  });

  assertProperty(
    fc.property(pointsArbitrary, points => {
      const ids = layOutPoints(points).flatMap(label => label.markers.map(marker => marker.id));

      expect(sortBy(ids)).toEqual([0, 1]);
    }),
  );
});

test('never overlaps two labels', () => {
  const isBefore = (first, second) => first.right <= second.left || first.bottom <= second.top;

  assertProperty(
    fc.property(crowdArbitrary, points =>
      layOutPoints(points).every((label, index, labels) =>
        labels.slice(0, index).every(other => isBefore(label, other) || isBefore(other, label)),
      ),
    ),
  );
});
