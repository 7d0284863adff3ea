/**
 * The voice codec, a vocoder: it sends the pitch and the band loudness (the envelope) of every
 * frame, and the decoder synthesizes speech from those. docs/media-formats.md describes the format.
 */
import noop from 'lodash/noop';

import {assertIntegerInRange} from '../validation';
import {getEnvelopeAmplitude} from './bands';
import {convertBlocksToEnvelopes, convertEnvelopesToBlocks} from './blockTransform';
import {analyzeEnvelopes} from './envelopeAnalysis';
import {applyHighPass} from './filters';
import {FRAME_MS, FRAME_SAMPLES, MAX_FRAME_COUNT} from './frames';
import {readHeader} from './header';
import {limitTransients} from './limiter';
import {findPitchCandidates} from './pitchCandidates';
import {choosePitchTrack} from './pitchTrack';
import {writeStreamWithinBudget} from './rateControl';
import {readStream} from './stream';
import {synthesizeSpeech} from './synthesis';

export {MAX_VOICE_DURATION_MS, VOICE_SAMPLE_RATE_HZ} from './frames';
export {MAX_VOICE_BYTES} from './header';

// Removes wind rumble and handling noise.
const HIGH_PASS_HZ = 90;

/** Encodes at most MAX_VOICE_DURATION_MS of 16-bit `samples` at VOICE_SAMPLE_RATE_HZ. */
export const encodeVoice = async (samples, {yieldToEventLoop = noop} = {}) => {
  assertIntegerInRange('samples length', samples.length, 0, MAX_FRAME_COUNT * FRAME_SAMPLES);
  const frameCount = Math.ceil(samples.length / FRAME_SAMPLES);
  const speech = applyHighPass(samples, HIGH_PASS_HZ);
  await yieldToEventLoop();
  await limitTransients(speech, frameCount, yieldToEventLoop);
  const candidatesByFrame = await findPitchCandidates(speech, frameCount, yieldToEventLoop);
  const pitchTrack = choosePitchTrack(candidatesByFrame);
  await yieldToEventLoop();
  const envelopes = await analyzeEnvelopes(speech, pitchTrack, yieldToEventLoop);
  const blocks = await convertEnvelopesToBlocks(envelopes, yieldToEventLoop);
  const peakLoudnesses = envelopes.map(envelope => Math.max(...envelope));
  return writeStreamWithinBudget({pitchTrack, peakLoudnesses, blocks}, yieldToEventLoop);
};

const decodeFrames = async (bytes, yieldToEventLoop) => {
  const {pitchTrack, blocks} = await readStream(bytes, yieldToEventLoop);
  const envelopes = await convertBlocksToEnvelopes(blocks, pitchTrack.length, yieldToEventLoop);
  return {pitchTrack, envelopes};
};

/** Returns an Int16Array at VOICE_SAMPLE_RATE_HZ, a whole number of frames long. */
export const decodeVoice = async (bytes, {yieldToEventLoop = noop} = {}) => {
  const frames = await decodeFrames(bytes, yieldToEventLoop);
  return synthesizeSpeech(frames, yieldToEventLoop);
};

/** Returns the relative amplitude of each frame. It skips synthesis, most of the decoding time. */
export const decodeVoiceAmplitudes = async (bytes, {yieldToEventLoop = noop} = {}) => {
  const {envelopes} = await decodeFrames(bytes, yieldToEventLoop);
  return envelopes.map(getEnvelopeAmplitude);
};

export const getVoiceDurationMs = bytes => readHeader(bytes).frameCount * FRAME_MS;
