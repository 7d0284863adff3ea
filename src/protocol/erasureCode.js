// A systematic Reed-Solomon code over GF(256). Byte n of fragment i is the value at x = i of one
// polynomial of degree K - 1, so any K fragments with distinct indexes determine all the others.

const FIELD_POLYNOMIAL = 0x11d;
const NONZERO_ELEMENT_COUNT = 255;

// POWERS[e] is 2 to the power e in the field. It is doubled, so a sum of two logarithms indexes it.
const POWERS = new Uint8Array(2 * NONZERO_ELEMENT_COUNT);
const LOGARITHMS = new Uint8Array(NONZERO_ELEMENT_COUNT + 1);
for (let exponent = 0, value = 1; exponent < NONZERO_ELEMENT_COUNT; exponent++) {
  POWERS[exponent] = value;
  POWERS[exponent + NONZERO_ELEMENT_COUNT] = value;
  LOGARITHMS[value] = exponent;
  value = value & 0x80 ? (value << 1) ^ FIELD_POLYNOMIAL : value << 1;
}

const multiplyElements = (first, second) =>
  first === 0 || second === 0 ? 0 : POWERS[LOGARITHMS[first] + LOGARITHMS[second]];

const invertElement = value => POWERS[NONZERO_ELEMENT_COUNT - LOGARITHMS[value]];

/** Returns the Lagrange basis polynomial of `basisIndex` at `targetIndex`. XOR is subtraction. */
const computeWeight = (knownIndexes, basisIndex, targetIndex) =>
  knownIndexes
    .filter(index => index !== basisIndex)
    .map(index => multiplyElements(targetIndex ^ index, invertElement(basisIndex ^ index)))
    .reduce(multiplyElements, 1);

/**
 * Returns the data of fragment `targetIndex`, from 0 to 255. This both encodes and decodes.
 * `knownFragments` is K of {fragmentIndex, data}, with distinct indexes and equal lengths.
 */
export const interpolateFragment = (knownFragments, targetIndex) => {
  const knownIndexes = knownFragments.map(({fragmentIndex}) => fragmentIndex);
  const result = new Uint8Array(knownFragments[0].data.length);
  for (const {fragmentIndex, data} of knownFragments) {
    const weight = computeWeight(knownIndexes, fragmentIndex, targetIndex);
    for (let offset = 0; weight !== 0 && offset < result.length; offset++) {
      result[offset] ^= multiplyElements(weight, data[offset]);
    }
  }
  return result;
};
