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
