import times from 'lodash/times';

import {createRangeDecoder, createRangeEncoder} from '../rangeCoder';
import {codeBlocks} from './blockCoding';
import {BLOCK_COEFFICIENT_COUNT, getBlockCount} from './blockTransform';
import {HEADER_BYTES, readHeader, writeHeader} from './header';
import {codePitchTrack} from './pitchCoding';
import {UNVOICED} from './pitchScale';

const MIN_STEP = 0.08;
const STEP_INDICES_PER_OCTAVE = 32;

const getStep = stepIndex => MIN_STEP * 2 ** (stepIndex / STEP_INDICES_PER_OCTAVE);

/** `pitchTrack` and `peakLoudnesses` have one element per frame. */
export const writeStream = async (
  {pitchTrack, peakLoudnesses, blocks},
  stepIndex,
  yieldToEventLoop,
) => {
  const step = getStep(stepIndex);
  // A frame whose peak loudness is below `step` is inaudible, so it is coded as UNVOICED.
  const audiblePitchTrack = pitchTrack.map((pitchIndex, frameIndex) =>
    peakLoudnesses[frameIndex] < step ? UNVOICED : Math.round(pitchIndex),
  );
  const encoder = createRangeEncoder();
  codePitchTrack(encoder, audiblePitchTrack);
  await codeBlocks(encoder, blocks, step, yieldToEventLoop);
  const header = writeHeader({frameCount: pitchTrack.length, stepIndex});
  return Uint8Array.from([...header, ...encoder.finishStream()]);
};

export const readStream = async (bytes, yieldToEventLoop) => {
  const {frameCount, stepIndex} = readHeader(bytes);
  const decoder = createRangeDecoder(bytes.slice(HEADER_BYTES));
  // The decoder ignores the values of these placeholders; they only give the lengths.
  const emptyBlock = new Array(BLOCK_COEFFICIENT_COUNT).fill(0);
  const emptyBlocks = times(getBlockCount(frameCount), () => emptyBlock);
  const emptyPitchTrack = new Array(frameCount).fill(UNVOICED);

  const pitchTrack = codePitchTrack(decoder, emptyPitchTrack);
  const blocks = await codeBlocks(decoder, emptyBlocks, getStep(stepIndex), yieldToEventLoop);
  if (decoder.isExhausted()) {
    throw new RangeError(`voice stream of ${bytes.length} bytes ends before frame ${frameCount}`);
  }
  return {pitchTrack, blocks};
};
