// Like `codeBit` in rangeCoder.js, each function returns the coded value; decoding ignores `value`.
import {createBitModel} from './rangeCoder';

/** Returns the number of binary digits of `value`: an exact, integer-only logarithm. */
export const getBitLength = value => 32 - Math.clz32(value);

/** Codes a bit that is as likely to be 0 as 1. */
export const codeUniformBit = (coder, bit) => coder.codeBit(createBitModel(), bit);

/**
 * Codes an integer from 0 to `maxValue` as the answers to "above 0?", "above 1?" and so on.
 * Each question has its own model; the last of `models` serves all remaining questions.
 */
export const codeUnary = (coder, models, value, maxValue) => {
  let count = 0;
  let model = models[0];
  while (count < maxValue && coder.codeBit(model, value > count)) {
    count += 1;
    model = models[count] ?? model;
  }
  return count;
};

/**
 * Codes a possibly large integer of at least 0 as the bit length of `value + 1`, then its bits.
 * The result is below 2 ** (lengthModels.length + 1).
 */
export const codeExpGolomb = (coder, lengthModels, value) => {
  const bitCount = codeUnary(coder, lengthModels, getBitLength(value + 1) - 1, lengthModels.length);
  let result = 1;
  for (let shift = bitCount - 1; shift >= 0; shift--) {
    const bit = codeUniformBit(coder, (((value + 1) >> shift) & 1) === 1);
    result = 2 * result + Number(bit);
  }
  return result - 1;
};
