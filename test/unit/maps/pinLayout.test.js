import fc from 'fast-check';

import {
  clusterMarkers,
  getOverlapArea,
  layOutLabels,
  separatePins,
} from '../../../src/maps/geometry/pinLayout';
import {MAX_MEMBER_COUNT} from '../../../src/protocol/limits';
import {assertProperty} from '../../support/propertyTest';

const MAP_BOX = {left: 0, top: 0, right: 390, bottom: 500};

const createMarker = ([x, y, clusterKey = 'member']) => ({x, y, clusterKey});

const layOutPins = (points, {obstacles = [], labelPriority = 'normal'} = {}) =>
  layOutLabels(
    separatePins(clusterMarkers(points.map(createMarker))).map(pin => ({
      ...pin,
      labelPriority,
      labelSize: {width: 100, height: 26},
      shortLabelSize: {width: 40, height: 26},
    })),
    {mapBox: MAP_BOX, obstacles},
  );

test('merges overlapping markers into one pin', () => {
  const pins = layOutPins([
    [100, 100],
    [110, 105],
    [200, 300],
  ]);

  expect(pins.map(pin => pin.markers.length)).toEqual([2, 1]);
});

test('moves a cluster aside for a marker that must not merge', () => {
  const [urgentPin, cluster] = layOutPins([
    [100, 100, null],
    [100, 100],
    [100, 100],
  ]);

  expect(urgentPin).toMatchObject({x: 100, y: 100, markers: {length: 1}});
  expect(Math.hypot(cluster.x - 100, cluster.y - 100)).toBeCloseTo(24);
});

test.each([
  [100, 'right'],
  [350, 'left'],
])('puts the label of a pin at x = %d on the %s', (x, expectedSide) => {
  expect(layOutPins([[x, 100]])[0].label.side).toBe(expectedSide);
});

test('leaves out a label that has no room', () => {
  expect(layOutPins([[100, 100]], {obstacles: [MAP_BOX]})[0].label).toBeNull();
});

test('gives a pin a short label if only that has room', () => {
  const walls = [
    {...MAP_BOX, right: 70},
    {...MAP_BOX, left: 170},
  ];

  const [{label}] = layOutPins([[100, 100]], {obstacles: walls});

  expect(label).toMatchObject({isShort: true, right: label.left + 40});
});

test('gives an urgent pin a label with a leader if its sides are taken', () => {
  const cross = [
    {...MAP_BOX, left: 90, right: 110},
    {...MAP_BOX, top: 90, bottom: 110},
  ];

  const [{label}] = layOutPins([[100, 100]], {obstacles: cross, labelPriority: 'urgent'});

  expect(label).toMatchObject({side: 'aboveRight', hasLeader: true});
});

describe('a pin that others surround', () => {
  const COORDINATES = [200, 175, 225];
  const GRID = COORDINATES.flatMap(x => COORDINATES.map(y => [x, y, null]));

  test('keeps its label if its member needs help', () => {
    expect(layOutPins(GRID, {labelPriority: 'help'})[0].label).toMatchObject({hasLeader: true});
  });

  test('otherwise gets no leader across a neighbor', () => {
    expect(layOutPins(GRID, {labelPriority: 'urgent'})[0].label).toBeNull();
  });
});

test('moves no pin aside to under a button', () => {
  const button = {left: 0, top: 0, right: 390, bottom: 80};

  const [, shiftedPin] = separatePins(
    [
      {x: 100, y: 100},
      {x: 100, y: 100},
    ],
    [button],
  );

  expect(shiftedPin.shift).not.toEqual({x: 0, y: 0});
  expect(getOverlapArea(shiftedPin.box, button)).toBe(0);
});

test('lets no label of a crowd cover a pin or another label', () => {
  const crowd = fc.array(fc.tuple(fc.nat(390), fc.nat(500)), {
    maxLength: MAX_MEMBER_COUNT,
    size: 'max',
  });

  assertProperty(
    fc.property(crowd, fc.constantFrom('help', 'urgent', 'normal'), (points, labelPriority) => {
      const pins = layOutPins(points, {labelPriority});
      const labels = pins.flatMap(pin => pin.label ?? []);
      const boxes = [...labels, ...pins.map(pin => pin.box)];
      return labels.every(label =>
        boxes.every(box => box === label || getOverlapArea(label, box) === 0),
      );
    }),
    50,
  );
});
