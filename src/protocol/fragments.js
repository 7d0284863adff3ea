import {concatBytes} from '@noble/hashes/utils.js';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';

import {interpolateFragment} from './erasureCode';

/** A 200-byte frame less its header (18), nonce (12), tag (16) and longest fragment header (7). */
export const FRAGMENT_BYTES = 147;
export const MAX_FRAGMENT_COUNT = 16;
export const MAX_FRAGMENT_INDEX = 255;
export const MAX_PAYLOAD_BYTES = MAX_FRAGMENT_COUNT * FRAGMENT_BYTES;

/**
 * A payload is split into `fragmentCount` parts of equal length. Higher indexes are parity, and any
 * `fragmentCount` distinct fragments restore the payload.
 *
 * @typedef {object} Fragment
 * @property {number} fragmentIndex
 * @property {number} fragmentCount
 * @property {number} paddingLength The zero bytes after the payload in its last part.
 * @property {Uint8Array} data
 */

/**
 * @typedef {object} Assembly
 * @property {number} fragmentCount
 * @property {number} missingCount
 * @property {?Uint8Array} payload While `missingCount` is above 0, the fragments so far instead:
 *   each as its index byte and its data.
 */

export const getFragmentCount = payloadLength => Math.ceil(payloadLength / FRAGMENT_BYTES);

export const getFragmentLength = payloadLength =>
  Math.ceil(payloadLength / getFragmentCount(payloadLength));

/** @returns {Fragment} */
export const getFragment = (payload, fragmentIndex) => {
  const fragmentCount = getFragmentCount(payload.length);
  const length = getFragmentLength(payload.length);
  const paddingLength = fragmentCount * length - payload.length;
  const paddedPayload = concatBytes(payload, new Uint8Array(paddingLength));
  const parts = range(fragmentCount).map(index => ({
    fragmentIndex: index,
    data: paddedPayload.subarray(index * length, (index + 1) * length),
  }));
  return {
    fragmentIndex,
    fragmentCount,
    paddingLength,
    data: interpolateFragment(parts, fragmentIndex),
  };
};

/** @returns {Assembly} */
export const createAssembly = fragmentCount => ({
  fragmentCount,
  missingCount: fragmentCount,
  payload: null,
});

const listStoredFragments = ({fragmentCount, missingCount, payload}) => {
  const storedCount = fragmentCount - missingCount;
  return range(storedCount).map(index => {
    const length = payload.length / storedCount;
    return {
      fragmentIndex: payload[index * length],
      data: payload.subarray(index * length + 1, (index + 1) * length),
    };
  });
};

/** Returns whether `fragment` can belong to the same payload as the incomplete `assembly`. */
export const matchesAssembly = (assembly, {fragmentCount, data}) =>
  fragmentCount === assembly.fragmentCount &&
  listStoredFragments(assembly).every(stored => stored.data.length === data.length);

export const hasFragment = (assembly, {fragmentIndex}) =>
  listStoredFragments(assembly).some(stored => stored.fragmentIndex === fragmentIndex);

/** Returns the {missingCount, payload} of the incomplete `assembly` with a new, matching `fragment`. */
export const addFragment = (assembly, fragment) => {
  const fragments = [...listStoredFragments(assembly), fragment];
  const missingCount = assembly.missingCount - 1;
  if (missingCount > 0) {
    const records = fragments.flatMap(({fragmentIndex, data}) => [
      Uint8Array.of(fragmentIndex),
      data,
    ]);
    return {missingCount, payload: concatBytes(...records)};
  }
  const paddedPayload = concatBytes(
    ...range(fragments.length).map(index => interpolateFragment(fragments, index)),
  );
  return {
    missingCount,
    payload: paddedPayload.slice(0, paddedPayload.length - fragment.paddingLength),
  };
};

/** Returns the bytes of the payload before its first missing part. */
export const getContiguousPrefix = assembly => {
  if (assembly.missingCount === 0) {
    return assembly.payload;
  }
  const fragments = sortBy(listStoredFragments(assembly), 'fragmentIndex');
  const leadingFragments = takeWhile(
    fragments,
    ({fragmentIndex}, index) => fragmentIndex === index,
  );
  return concatBytes(...leadingFragments.map(({data}) => data));
};
