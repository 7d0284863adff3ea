import times from 'lodash/times';
import {createRangeDecoder, createRangeEncoder} from '../rangeCoder';
import {BAND_COUNT} from './bands';
import {codeBlocks} from './blockCoding';
import {BLOCK_FRAMES, getBlockCount} from './blockTransform';
import {MAX_FRAME_COUNT} from './frames';
import {HEADER_BYTES, MAX_STEP_INDEX, MAX_VOICE_BYTES, readHeader, writeHeader} from './header';
import {codePitchTrack} from './pitchCoding';

const HYST = 0.5;
const QUIET = 0.1;
const TW = 0;
const FW = 0;
const BIAS = 0;
const getStep = stepIndex => 0.03 * 2 ** (stepIndex / 24);
const WEIGHTS = times(
  BLOCK_FRAMES * BAND_COUNT,
  i => (1 + (Math.floor(i / BAND_COUNT) * 8) / BLOCK_FRAMES) ** TW * (1 + (i % BAND_COUNT)) ** FW,
);

export const writeStream = async ({pitchTrack, blocks, envelopes}, yieldToEventLoop) => {
  const frameCount = pitchTrack.length;
  const maxBytes = Math.max(16, Math.floor((MAX_VOICE_BYTES * frameCount) / MAX_FRAME_COUNT));
  let last = -9;
  const pitches = pitchTrack.map((p, i) =>
    p === 0 || Math.max(...envelopes[i]) < QUIET
      ? 0
      : (last = Math.abs(p - last) < HYST ? last : Math.round(p)),
  );
  let best;
  for (let low = 0, high = MAX_STEP_INDEX; low <= high;) {
    const stepIndex = (low + high) >> 1;
    const encoder = createRangeEncoder();
    const step = getStep(stepIndex);
    codePitchTrack(encoder, pitches);
    codeBlocks(
      encoder,
      blocks.map(b => b.map((c, i) => c / step / WEIGHTS[i])),
    );
    const bytes = Uint8Array.from([
      ...writeHeader({frameCount, stepIndex}),
      ...encoder.finishStream(),
    ]);
    if (bytes.length <= maxBytes) {
      best = bytes;
      high = stepIndex - 1;
    } else low = stepIndex + 1;
    await yieldToEventLoop();
  }
  if (globalThis.onPitch) {
    const e = createRangeEncoder();
    codePitchTrack(e, pitches);
    globalThis.onPitch(e.finishStream().length, best[2] & 127);
  }
  return best;
};

export const readStream = bytes => {
  const {frameCount, stepIndex} = readHeader(bytes);
  const decoder = createRangeDecoder(bytes.slice(HEADER_BYTES));
  const pitchTrack = codePitchTrack(decoder, new Array(frameCount).fill(0));
  const levels = codeBlocks(
    decoder,
    times(getBlockCount(frameCount), () => new Array(BLOCK_FRAMES * BAND_COUNT).fill(0)),
  );
  const step = getStep(stepIndex);
  return {
    pitchTrack,
    blocks: levels.map(b => b.map((l, i) => (l + Math.sign(l) * BIAS) * step * WEIGHTS[i])),
  };
};
