import range from 'lodash/range';

/** A 200-byte frame less its header (18), nonce (12), tag (16) and fragment header (2). */
export const FRAGMENT_BYTES = 152;
export const MAX_FRAGMENT_COUNT = 16;

export const getFragmentCount = payloadLength => Math.ceil(payloadLength / FRAGMENT_BYTES);

export const getFragmentLengths = payloadLength =>
  range(0, payloadLength, FRAGMENT_BYTES).map(offset =>
    Math.min(FRAGMENT_BYTES, payloadLength - offset),
  );

export const getFragment = (payload, fragmentIndex) => ({
  fragmentIndex,
  fragmentCount: getFragmentCount(payload.length),
  data: payload.subarray(fragmentIndex * FRAGMENT_BYTES, (fragmentIndex + 1) * FRAGMENT_BYTES),
});

/** Bit i of a `missingMask` is set while fragment i is missing. */
export const isFragmentMissing = (missingMask, fragmentIndex) =>
  (missingMask & (1 << fragmentIndex)) !== 0;

export const listMissingIndices = missingMask =>
  range(MAX_FRAGMENT_COUNT).filter(index => isFragmentMissing(missingMask, index));

export const createAssembly = fragmentCount => ({
  payload: null,
  missingMask: 2 ** fragmentCount - 1,
});

/** Returns the assembly with the fragment's data written at its offset in `payload`. */
export const addFragment = (assembly, {fragmentIndex, data}) => {
  const offset = fragmentIndex * FRAGMENT_BYTES;
  const previousPayload = assembly.payload ?? [];
  const payload = new Uint8Array(Math.max(previousPayload.length, offset + data.length));
  payload.set(previousPayload);
  payload.set(data, offset);
  return {payload, missingMask: assembly.missingMask & ~(1 << fragmentIndex)};
};

/** Returns the bytes before the first missing fragment. */
export const getContiguousPrefix = ({payload, missingMask}) => {
  const [firstMissingIndex = MAX_FRAGMENT_COUNT] = listMissingIndices(missingMask);
  return payload.slice(0, firstMissingIndex * FRAGMENT_BYTES);
};
