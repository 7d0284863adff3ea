import fc from 'fast-check';
import isEqual from 'lodash/isEqual';

import {
  addFragment,
  createAssembly,
  FRAGMENT_BYTES,
  getContiguousPrefix,
  getFragment,
  getFragmentCount,
  matchesAssembly,
  MAX_FRAGMENT_COUNT,
  MAX_PAYLOAD_BYTES,
} from '../../../src/protocol/fragments';
import {assertProperty} from '../../support/propertyTest';

const PAYLOAD = Uint8Array.from({length: 500}, (_, index) => index);

const assembleFragments = (payload, indexes) =>
  indexes.reduce(
    (assembly, index) => ({...assembly, ...addFragment(assembly, getFragment(payload, index))}),
    createAssembly(getFragmentCount(payload.length)),
  );

test('any fragments, as many as the payload has parts, restore it in any order', () => {
  const payloads = fc.uint8Array({
    minLength: FRAGMENT_BYTES + 1,
    maxLength: MAX_PAYLOAD_BYTES,
    size: 'max',
  });
  const indexLists = fc.uniqueArray(fc.nat(255), {minLength: MAX_FRAGMENT_COUNT});

  assertProperty(
    fc.property(payloads, indexLists, (payload, indexes) => {
      const usedIndexes = indexes.slice(0, getFragmentCount(payload.length));
      return isEqual(assembleFragments(payload, usedIndexes).payload, payload);
    }),
    50,
  );
});

test('the prefix of an incomplete payload ends before its first missing part', () => {
  const assembly = assembleFragments(PAYLOAD, [3, 1, 0]);

  expect(getContiguousPrefix(assembly)).toEqual(PAYLOAD.slice(0, 250));
});

test('a fragment of another length does not match an assembly', () => {
  const assembly = assembleFragments(PAYLOAD, [0]);

  expect(matchesAssembly(assembly, getFragment(PAYLOAD.slice(10), 1))).toBe(false);
});
