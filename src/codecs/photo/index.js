/**
 * The photo codec: RGBA -> channels -> wavelet -> subbands -> bit planes, and back.
 * The stream is ordered by importance, so the encoder stops at the byte limit and any prefix
 * decodes to a blurrier photo. docs/media-formats.md describes the format.
 */
import noop from 'lodash/noop';

import {createRangeDecoder, createRangeEncoder} from '../rangeCoder';
import {assertIntegerInRange} from '../validation';
import {codeBitPlanes} from './bitPlanes';
import {createChannels, mergeChannels, splitIntoChannels} from './channels';
import {reduceRinging} from './deringing';
import {downscaleToLimit} from './downscale';
import {HEADER_BYTES, MAX_PHOTO_BYTES, readHeader, writeHeader} from './header';
import {restoreCoefficients} from './reconstruction';
import {createSubbands, loadCoefficients} from './subbands';
import {chooseStepIndex, getStep} from './thresholds';
import {applyWavelet, invertWavelet} from './wavelet';

export {MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PX} from './header';

const MAX_SOURCE_SIDE_PX = 32768;

const assertImage = ({width, height, data}) => {
  assertIntegerInRange('width', width, 1, MAX_SOURCE_SIDE_PX);
  assertIntegerInRange('height', height, 1, MAX_SOURCE_SIDE_PX);
  if (data.length !== 4 * width * height) {
    throw new RangeError(`data length must be ${4 * width * height} bytes, got ${data.length}`);
  }
};

/**
 * Encodes an 8-bit RGBA image `{width, height, data}` in at most MAX_PHOTO_BYTES.
 * An image larger than MAX_PHOTO_SIDE_PX is downscaled.
 */
export const encodePhoto = async (sourceImage, {yieldToEventLoop = noop} = {}) => {
  assertImage(sourceImage);
  const image = await downscaleToLimit(sourceImage, yieldToEventLoop);
  const channels = await splitIntoChannels(image, yieldToEventLoop);
  for (const channel of channels) {
    await applyWavelet(channel, yieldToEventLoop);
  }
  const subbands = createSubbands(channels);
  for (const subband of subbands) {
    loadCoefficients(subband);
    await yieldToEventLoop();
  }
  const stepIndex = await chooseStepIndex(subbands, yieldToEventLoop);

  const encoder = createRangeEncoder(MAX_PHOTO_BYTES - HEADER_BYTES);
  await codeBitPlanes(encoder, subbands, stepIndex, yieldToEventLoop);
  return Uint8Array.from([...writeHeader({...image, stepIndex}), ...encoder.finishStream()]);
};

/** Decodes a stream, or any prefix that includes its header, to an opaque RGBA image. */
export const decodePhoto = async (bytes, {yieldToEventLoop = noop} = {}) => {
  const {width, height, stepIndex} = readHeader(bytes);
  const channels = createChannels({width, height});
  const decoder = createRangeDecoder(bytes.slice(HEADER_BYTES));
  const maps = await codeBitPlanes(decoder, createSubbands(channels), stepIndex, yieldToEventLoop);

  maps.forEach(restoreCoefficients);
  await yieldToEventLoop();
  for (const channel of channels) {
    await invertWavelet(channel, yieldToEventLoop);
  }
  const [luma] = channels;
  await reduceRinging(luma, getStep(stepIndex), yieldToEventLoop);
  return mergeChannels(channels, yieldToEventLoop);
};
