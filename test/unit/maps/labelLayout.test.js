import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import {layOutLabels} from '../../../src/maps/geometry/labelLayout';
import {MAX_MEMBER_COUNT} from '../../../src/protocol/limits';
import {assertProperty} from '../../support/propertyTest';

const crowdArbitrary = fc.array(fc.tuple(fc.nat(390), fc.nat(500)), {
  maxLength: MAX_MEMBER_COUNT,
  size: 'max',
});

const layOutPoints = (points, obstacles) =>
  layOutLabels(
    points.map(([x, y], id) => ({id, x, y, labelWidth: 100})),
    {rowHeight: 22, obstacles},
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

test('keeps a label off the own position', () => {
  const labels = layOutPoints([[0, 0]], [{x: 10, y: -25}]);

  expect(labels).toMatchObject([{side: 'below'}]);
});

test('labels every marker of a crowd exactly once', () => {
  assertProperty(
    fc.property(crowdArbitrary, points => {
      const ids = layOutPoints(points).flatMap(label => label.markers.map(marker => marker.id));

      expect(sortBy(ids)).toEqual([...points.keys()]);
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
