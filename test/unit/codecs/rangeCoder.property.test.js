import fc from 'fast-check';
import times from 'lodash/times';

import {codeExpGolomb} from '../../../src/codecs/integerCoding';
import {
  createBitModel,
  createRangeDecoder,
  createRangeEncoder,
} from '../../../src/codecs/rangeCoder';
import {assertProperty} from '../../support/propertyTest';

const bitsArbitrary = fc
  .array(fc.tuple(fc.boolean(), fc.integer({min: 1, max: 30})), {maxLength: 60, size: 'max'})
  .map(runs => runs.flatMap(([bit, runLength]) => times(runLength, () => bit)));
const onePctArbitrary = fc.integer({min: 1, max: 99});

const encodeBits = (bits, onePct, maxBytes) => {
  const encoder = createRangeEncoder(maxBytes);
  const model = createBitModel(onePct);
  for (let index = 0; index < bits.length && !encoder.isExhausted(); index++) {
    encoder.codeBit(model, bits[index]);
  }
  return encoder.finishStream();
};

const decodeBits = (bytes, onePct, maxBitCount) => {
  const decoder = createRangeDecoder(bytes);
  const model = createBitModel(onePct);
  return times(maxBitCount).flatMap(() => {
    const bit = decoder.codeBit(model);
    return decoder.isExhausted() ? [] : [bit];
  });
};

test('round-trips any bits with any initial probability', () =>
  assertProperty(
    fc.property(bitsArbitrary, onePctArbitrary, (bits, onePct) => {
      const bytes = encodeBits(bits, onePct);

      expect(decodeBits(bytes, onePct, bits.length)).toEqual(bits);
    }),
  ));

test('decodes no wrong bit from a stream that was cut at maxBytes', () =>
  assertProperty(
    fc.property(bitsArbitrary, onePctArbitrary, fc.nat(60), (bits, onePct, maxBytes) => {
      const bytes = encodeBits(bits, onePct, maxBytes);

      const decodedBits = decodeBits(bytes, onePct, bits.length);

      expect(decodedBits).toEqual(bits.slice(0, decodedBits.length));
    }),
  ));

test('codes bits within 2% of their entropy', () => {
  const bits = times(8000, index => index % 10 === 0);
  const entropyBytes = (bits.length / 8) * -(0.1 * Math.log2(0.1) + 0.9 * Math.log2(0.9));

  const bytes = encodeBits(bits, 50);

  expect(bytes.length).toBeLessThan(1.02 * entropyBytes);
});

test('round-trips integers in the Exp-Golomb code', () =>
  assertProperty(
    fc.property(fc.nat(2 ** 15 - 2), value => {
      const createModels = () => times(14, () => createBitModel());
      const encoder = createRangeEncoder();
      codeExpGolomb(encoder, createModels(), value);

      const decoder = createRangeDecoder(encoder.finishStream());

      expect(codeExpGolomb(decoder, createModels(), 0)).toBe(value);
    }),
  ));
