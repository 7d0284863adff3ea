import times from 'lodash/times';
import {codeExpGolomb, getBitLength} from '../integerCoding';
import {createBitModel} from '../rangeCoder';

const W_ALONG = 8;
const W_ACROSS = 5;
const W_DIAG = 3;
const W_ALONG2 = 2;
const W_ACROSS2 = 1;
const W_CHILD = 2;
const W_PARENT = 2;
const W_SIBLING = 2;
const W_COLOR = 2;
const W_COLOR2 = 4;
const W_FAR = 0;
const PASSES = [8, 6, 4, 1];
const REFINE_AT = 3;
const PRIORS = [1, 2, 3, 4, 6, 8, 12, 17, 24, 32, 40, 48, 55];
const PRIOR_N = 32;
const AGE = 1;
const SIGN_N = 16;
const SIGN_A = 10;
const SIGN_B = 15;
const MAXAGE = 3;

export const codeBitPlanes = async (coder, bands, yieldToEventLoop) => {
  const sig = times(16, () => PRIORS.map(p => createBitModel(p, PRIOR_N)));
  const signs = times(2, d =>
    times(9, i =>
      createBitModel(
        50 +
          (Math.floor(i / 3) - 1) * (d ? SIGN_A : -SIGN_A) +
          ((i % 3) - 1) * (d ? SIGN_A : SIGN_B),
        SIGN_N,
      ),
    ),
  );
  const refine = times(2, i => createBitModel(i ? 42 : 32, 32));
  const more = times(3, i => createBitModel([10, 50, 70][i], 4));
  const gaps = times(8, () => times(14, i => createBitModel(90 - 4 * i, 4)));
  for (const b of bands) {
    const n = b.width * b.height;
    Object.assign(b, {
      values: new Int32Array(n),
      activity: new Int32Array(n),
      codedPlanes: new Int32Array(n),
      candidates: [],
      significant: [],
    });
    const same = bands.filter(o => o.channel === b.channel && o !== b);
    b.child = same.find(o => o.orientation === b.orientation && o.level === b.level - 1);
    b.parent = same.find(o => o.orientation === b.orientation && o.level === b.level + 1);
    b.siblings = same.filter(o => o.level === b.level);
    b.colors = bands.filter(
      o =>
        o.channel !== b.channel &&
        o.orientation === b.orientation &&
        o.level + o.channel.isChroma === b.level + b.channel.isChroma,
    );
    b.models = sig[Math.min(3, b.level) * 2 + b.channel.isChroma];
  }
  const add = (b, x, y, w) => {
    if (!w || !b || x < 0 || y < 0 || x >= b.width || y >= b.height) return;
    const i = y * b.width + x;
    if (b.activity[i] === 0) b.candidates.push(i);
    b.activity[i] += w;
  };
  const spread = (b, i, k) => {
    const x = i % b.width,
      y = Math.floor(i / b.width);
    const v = b.orientation === 'vertical',
      h = b.orientation === 'horizontal';
    for (const s of [-1, 1]) {
      add(b, x + s, y, k * (h ? W_ALONG : W_ACROSS));
      add(b, x, y + s, k * (v ? W_ALONG : W_ACROSS));
      add(b, x + s, y + s, k * W_DIAG);
      add(b, x + s, y - s, k * W_DIAG);
      add(b, x + 2 * s, y, k * (h ? W_ALONG2 : W_ACROSS2));
      add(b, x, y + 2 * s, k * (v ? W_ALONG2 : W_ACROSS2));
      for (const t of [-1, 1]) {
        add(b, x + 2 * s, y + t, k * W_FAR);
        add(b, x + t, y + 2 * s, k * W_FAR);
      }
    }
    for (let c = 0; c < 4; c++) add(b.child, 2 * x + (c & 1), 2 * y + (c >> 1), k * W_CHILD);
    add(b.parent, x >> 1, y >> 1, k * W_PARENT);
    b.siblings.forEach(o => add(o, x, y, k * W_SIBLING));
    b.colors.forEach(o => add(o, x, y, k * (b.channel.isChroma ? W_COLOR2 : W_COLOR)));
  };
  const mark = (b, i, T) => {
    const x = i % b.width,
      {values, width} = b;
    const hs = Math.sign((x > 0 ? values[i - 1] : 0) + (x < width - 1 ? values[i + 1] : 0));
    const vs = Math.sign((values[i - width] ?? 0) + (values[i + width] ?? 0));
    const c = b.orientation === 'vertical' ? 3 * vs + hs + 4 : 3 * hs + vs + 4;
    const neg = coder.codeBit(signs[+(b.orientation === 'diagonal')][c], b.source[i] < 0);
    if (coder.isExhausted()) return;
    values[i] = neg ? -T : T;
    b.codedPlanes[i] = T;
    b.significant.push(i);
    b.activity[i] += 1;
    spread(b, i, 1);
  };
  const pass = (b, T, min, from = 0) => {
    for (let p = from; p < b.candidates.length; p++) {
      const i = b.candidates[p];
      if (b.values[i] !== 0 || b.codedPlanes[i] === T) continue;
      const c = Math.min(12, getBitLength(b.activity[i] ** 2));
      if (c < min) continue;
      b.codedPlanes[i] = T;
      if (coder.codeBit(b.models[c], Math.abs(b.source[i]) >= T)) mark(b, i, T);
    }
  };
  const refinePass = (b, T) => {
    for (const i of b.significant) {
      if (b.codedPlanes[i] === T) continue;
      const m = Math.abs(b.values[i]);
      const bit = coder.codeBit(refine[+(m > 2 * T)], (Math.abs(b.source[i]) & T) !== 0);
      if (coder.isExhausted()) return;
      b.codedPlanes[i] = T;
      if (bit) b.values[i] += Math.sign(b.values[i]) * T;
    }
  };
  const cleanup = (b, T) => {
    const n = b.source.length;
    for (let i = 0; ; i++) {
      let gap = 0,
        j = i;
      for (; j < n; j++)
        if (b.activity[j] === 0) {
          if (Math.abs(b.source[j]) >= T) break;
          gap++;
        }
      if (!coder.codeBit(more[i ? 2 : 1], j < n)) return;
      gap = codeExpGolomb(coder, gaps[Math.min(3, b.level + b.channel.isChroma)], gap);
      for (; i < n; i++) if (b.activity[i] === 0 && gap-- === 0) break;
      if (i >= n) return;
      const from = b.candidates.length;
      mark(b, i, T);
      pass(b, T, 0, from);
    }
  };
  for (let T = 2 ** 13; T >= 1 && !coder.isExhausted(); T >>= 1) {
    for (const b of bands)
      b.active ||= coder.codeBit(
        more[0],
        b.source.some(v => Math.abs(v) >= T),
      );
    const active = bands.filter(b => b.active);
    for (const b of active)
      for (const i of b.significant) if (Math.abs(b.values[i]) < T << MAXAGE) spread(b, i, AGE);
    PASSES.forEach((min, k) => {
      if (k === REFINE_AT) active.forEach(b => refinePass(b, T));
      active.forEach(b => pass(b, T, min));
    });
    if (REFINE_AT === PASSES.length) active.forEach(b => refinePass(b, T));
    active.forEach(b => {
      pass(b, T, 0);
      cleanup(b, T);
    });
    if (REFINE_AT > PASSES.length) active.forEach(b => refinePass(b, T));
    await yieldToEventLoop();
  }
  globalThis.onModels?.({sig, signs, refine, more, gaps});
};
