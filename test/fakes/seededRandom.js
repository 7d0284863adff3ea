import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {mersenne} from 'pure-rand/generator/mersenne';

/** The `random` service with a reproducible sequence. */
export const createSeededRandom = seed => {
  const generator = mersenne(seed);
  return {getFloat: () => uniformFloat64(generator)};
};
