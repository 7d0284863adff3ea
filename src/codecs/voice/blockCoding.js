import times from 'lodash/times';
import {codeUnary, codeUniformBit, getBitLength} from '../integerCoding';
import {createBitModel} from '../rangeCoder';
import {BAND_COUNT} from './bands';
import {BLOCK_FRAMES} from './blockTransform';

const ONE = 1024;
const INIT = 8;
const RATE = 8;
const WM = 10;
const WL = 3;
const WU = 2;
const WP = 0;
const WL2 = 0;
const WU2 = 0;
const WD = 0;
const PN = 16;
const DCP = 0;
const ADAPT = 0;
const MAX_LEVEL = 2047;
const ROUND = 0.36;
const LAMBDA = 0;
export const codeBlocks = (coder, blocks) => {
  const n = BLOCK_FRAMES * BAND_COUNT;
  const models = times(20, c => {
    const m = 2 ** ((c - 0.5) / 2) / 48;
    return times(3, k => {
      const r = k ? m / (m + 1.2) : m / (m + 0.75);
      return createBitModel(Math.max(1, Math.round(100 * r)), PN);
    });
  });
  const signs = times(BAND_COUNT, () => createBitModel(50, 4));
  const means = times(n, i =>
    Math.floor((INIT * ONE) / ((1 + Math.floor(i / BAND_COUNT)) * (1 + (i % BAND_COUNT)))),
  );
  const mags = new Array(n).fill(0);
  return blocks.map(block => {
    let sa = ADAPT * ONE,
      se = ADAPT * ONE;
    return block.map((x, i) => {
      const mean = means[i],
        col = i % BAND_COUNT;
      const g = ADAPT ? sa / se : 1;
      const mg = mean * g;
      const e =
        (WM * mg +
          WP * mags[i] +
          WL * (col > 1 ? mags[i - 1] : mg) +
          WU * (i >= BAND_COUNT && i !== BAND_COUNT ? mags[i - BAND_COUNT] : mg) +
          WL2 * (col > 2 ? mags[i - 2] : mg) +
          WU2 * (i > 2 * BAND_COUNT ? mags[i - 2 * BAND_COUNT] : mg) +
          WD * (i >= BAND_COUNT && col < BAND_COUNT - 1 ? mags[i - BAND_COUNT + 1] : mg)) /
        (WM + WP + WL + WU + WL2 + WU2 + WD + 1);
      const m = models[Math.min(19, getBitLength(Math.floor(((e * 48) / ONE) ** 2)))];
      let q = Math.floor(Math.abs(x) + ROUND);
      if (LAMBDA && q === 1) {
        const bits =
          Math.log2(m[0].zeroCount / m[0].oneCount) +
          1 -
          Math.log2(m[1].zeroCount / (m[1].zeroCount + m[1].oneCount));
        if (2 * Math.abs(x) - 1 < LAMBDA * bits) q = 0;
      }
      const magnitude = codeUnary(coder, m, q, MAX_LEVEL);
      mags[i] = magnitude * ONE;
      if (i) {
        sa += mags[i];
        se += mean;
      }
      means[i] += Math.floor((mags[i] - mean) / RATE);
      return magnitude > 0 &&
        (i < BAND_COUNT ? coder.codeBit(signs[i], x < 0) : codeUniformBit(coder, x < 0))
        ? -magnitude
        : magnitude;
    });
  });
};
