import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {mersenne} from 'pure-rand/generator/mersenne';

/** The `random` service with a reproducible sequence. */
export const createSeededRandom = seed => {
  const generator = mersenne(seed);
  return {getFloat: () => uniformFloat64(generator)};
};

/** Makes keys and nonces reproducible in this process, so that a simulation repeats exactly. */
export const seedSecureRandom = seed => {
  const random = createSeededRandom(seed);
  globalThis.crypto.getRandomValues = bytes => {
    bytes.set(bytes.map(() => random.getFloat() * 256));
    return bytes;
  };
};

/** Returns the result of `compute`, which takes nothing from the sequence of `seedSecureRandom`. */
export const runUnseeded = compute => {
  const {getRandomValues} = globalThis.crypto;
  globalThis.crypto.getRandomValues = bytes => bytes.fill(1);
  try {
    return compute();
  } finally {
    globalThis.crypto.getRandomValues = getRandomValues;
  }
};
