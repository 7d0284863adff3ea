/**
 * An adaptive binary range coder. It narrows an interval by the probability of each bit, so a
 * well-predicted bit costs a small fraction of a bit. All state is integer, so every JavaScript
 * engine decodes the same bits.
 *
 * The encoder and the decoder share one interface, which lets a single function define a format in
 * both directions: `codeBit(model, bit)` returns the coded bit, and the decoder ignores `bit`.
 */

const STATE_BYTES = 4;
const FULL_RANGE = 2 ** 32;
const MIN_RANGE = 2 ** 24;
const COUNT_PER_BIT = 100;
const MAX_TOTAL_COUNT = 512 * COUNT_PER_BIT;

/**
 * Tracks how often the bits of one context are 1.
 * It starts as if it had seen `priorBitCount` bits, of which `onePct` percent were 1.
 */
export const createBitModel = (onePct = 50, priorBitCount = 2) => ({
  zeroCount: (100 - onePct) * priorBitCount,
  oneCount: onePct * priorBitCount,
});

export const createBitModels = (onePcts, priorBitCount) =>
  onePcts.map(onePct => createBitModel(onePct, priorBitCount));

/** Returns how many more bits a 1 costs than a 0. It is inexact, so only encoders may act on it. */
export const getExtraBitsForOne = ({zeroCount, oneCount}) => Math.log2(zeroCount / oneCount);

const updateModel = (model, bit) => {
  if (bit) {
    model.oneCount += COUNT_PER_BIT;
  } else {
    model.zeroCount += COUNT_PER_BIT;
  }
  if (model.zeroCount + model.oneCount > MAX_TOTAL_COUNT) {
    model.zeroCount = (model.zeroCount + 1) >> 1;
    model.oneCount = (model.oneCount + 1) >> 1;
  }
};

/** Returns the size of the lower part of `range`, which stands for a 0 bit. */
const getZeroRange = (range, {zeroCount, oneCount}) =>
  Math.floor((range * zeroCount) / (zeroCount + oneCount));

/** `isExhausted()` turns true once the output fills `maxBytes`; the stream is truncated there. */
export const createRangeEncoder = (maxBytes = Infinity) => {
  const bytes = [];
  let low = 0;
  let range = FULL_RANGE;

  const propagateCarry = () => {
    let index = bytes.length - 1;
    for (; bytes[index] === 0xff; index--) {
      bytes[index] = 0;
    }
    bytes[index] += 1;
    low -= FULL_RANGE;
  };

  const writeTopByte = () => {
    if (low >= FULL_RANGE) {
      propagateCarry();
    }
    bytes.push(Math.floor(low / MIN_RANGE));
    low = (low % MIN_RANGE) * 256;
    range *= 256;
  };

  const codeBit = (model, bit) => {
    const zeroRange = getZeroRange(range, model);
    low += bit ? zeroRange : 0;
    range = bit ? range - zeroRange : zeroRange;
    updateModel(model, bit);
    while (range < MIN_RANGE) {
      writeTopByte();
    }
    return bit;
  };

  /** Ends the stream. Two bytes of the interval's midpoint identify it, whatever follows them. */
  const finishStream = () => {
    low += Math.floor(range / 2);
    writeTopByte();
    writeTopByte();
    return bytes.slice(0, maxBytes);
  };

  return {codeBit, finishStream, isExhausted: () => bytes.length >= maxBytes};
};

/**
 * `bytes` may be any prefix of a stream. At the first bit that depends on a missing byte,
 * `isExhausted()` turns true; that bit and all later ones read as false.
 */
export const createRangeDecoder = bytes => {
  let byteIndex = 0;
  let range = FULL_RANGE;
  // The coded value's distance from the interval's start, if all missing bytes are 0x00 or 0xff.
  let minOffset = 0;
  let maxOffset = 0;
  let isExhausted = false;

  const readByte = () => {
    minOffset = minOffset * 256 + (bytes[byteIndex] ?? 0x00);
    maxOffset = maxOffset * 256 + (bytes[byteIndex] ?? 0xff);
    byteIndex += 1;
  };

  const codeBit = model => {
    const zeroRange = getZeroRange(range, model);
    const bit = minOffset >= zeroRange;
    isExhausted ||= !bit && maxOffset >= zeroRange;
    if (isExhausted) {
      return false;
    }
    if (bit) {
      minOffset -= zeroRange;
      maxOffset -= zeroRange;
    }
    range = bit ? range - zeroRange : zeroRange;
    updateModel(model, bit);
    for (; range < MIN_RANGE; range *= 256) {
      readByte();
    }
    return bit;
  };

  while (byteIndex < STATE_BYTES) {
    readByte();
  }
  return {codeBit, isExhausted: () => isExhausted};
};
