import fc from 'fast-check';
import isEqual from 'lodash/isEqual';

import {interpolateFragment} from '../../../src/protocol/erasureCode';
import {assertProperty} from '../../support/propertyTest';

const indexFragments = dataList => dataList.map((data, fragmentIndex) => ({fragmentIndex, data}));

test('any K fragments with distinct indexes restore the K data fragments', () => {
  const cases = fc
    .tuple(fc.integer({min: 1, max: 16}), fc.integer({min: 1, max: 20}))
    .chain(([count, length]) => {
      const size = {minLength: count, maxLength: count};
      return fc.tuple(
        fc.array(fc.uint8Array({minLength: length, maxLength: length}), size),
        fc.uniqueArray(fc.nat(255), size),
      );
    });

  assertProperty(
    fc.property(cases, ([dataList, receivedIndexes]) => {
      const receivedFragments = receivedIndexes.map(fragmentIndex => ({
        fragmentIndex,
        data: interpolateFragment(indexFragments(dataList), fragmentIndex),
      }));
      return dataList.every((data, index) =>
        isEqual(interpolateFragment(receivedFragments, index), data),
      );
    }),
  );
});

test('multiplies in the field of the polynomial 0x11d', () => {
  // The line through (0, 0) and (1, y) has the value 2y at index 2.
  const fragments = indexFragments([Uint8Array.of(0, 0), Uint8Array.of(0x03, 0x80)]);

  expect(interpolateFragment(fragments, 2)).toEqual(Uint8Array.of(0x06, 0x1d));
});
