import {assertFormatVersion, assertIntegerInRange} from '../validation';
import {MAX_FRAME_COUNT} from './frames';

export const MAX_VOICE_BYTES = 700;
export const HEADER_BYTES = 3;

const FORMAT_VERSION = 1;
const STEP_INDEX_BITS = 7;

export const MAX_STEP_INDEX = 2 ** STEP_INDEX_BITS - 1;

export const writeHeader = ({frameCount, stepIndex}) => {
  const fields = (frameCount << STEP_INDEX_BITS) | stepIndex;
  return [FORMAT_VERSION, fields >> 8, fields & 0xff];
};

export const readHeader = bytes => {
  assertIntegerInRange('voice stream length', bytes.length, HEADER_BYTES, MAX_VOICE_BYTES);
  assertFormatVersion(bytes, FORMAT_VERSION);
  const fields = (bytes[1] << 8) | bytes[2];
  const frameCount = fields >> STEP_INDEX_BITS;
  assertIntegerInRange('frameCount', frameCount, 0, MAX_FRAME_COUNT);
  return {frameCount, stepIndex: fields & MAX_STEP_INDEX};
};
