import {assertFormatVersion, assertIntegerInRange} from '../validation';

export const MAX_PHOTO_BYTES = 1400;
export const MAX_PHOTO_SIDE_PX = 256;
export const MAX_STEP_INDEX = 255;
export const HEADER_BYTES = 4;

const FORMAT_VERSION = 1;

export const writeHeader = ({width, height, stepIndex}) => [
  FORMAT_VERSION,
  width - 1,
  height - 1,
  stepIndex,
];

export const readHeader = bytes => {
  assertIntegerInRange('photo stream length', bytes.length, HEADER_BYTES, MAX_PHOTO_BYTES);
  assertFormatVersion(bytes, FORMAT_VERSION);
  return {width: bytes[1] + 1, height: bytes[2] + 1, stepIndex: bytes[3]};
};
