// Stored messages and other phones hold version 1 streams. A decoder change that fails here needs a
// new format version. An encoder change that fails only the "encodes" tests does not.
import {hex} from '@scure/base';

import {decodeMorse, encodeMorse} from '../../../src/codecs/morse';
import {decodePhoto, encodePhoto} from '../../../src/codecs/photo';
import {decodeVoice, encodeVoice} from '../../../src/codecs/voice';
import {createScene} from '../../fakes/images';
import {createSpeech} from '../../fakes/signals';
import vectors from '../../fixtures/codecs/vectors.json';

const {morse, photo, voice} = vectors;

// Engines may differ in the last bit of a sine or a power, which can round a sample the other way.
const ROUNDING_TOLERANCE = 1;

/** Compares every `probeInterval`-th element of `values` with the vector's `probes`. */
const getMaxDeviation = (values, {probes, probeInterval}) =>
  Math.max(...probes.map((probe, index) => Math.abs(values[index * probeInterval] - probe)));

test('encodes the Morse vector', () => {
  expect(hex.encode(encodeMorse(morse.code))).toBe(morse.streamHex);
});

test('decodes the Morse vector', () => {
  expect(decodeMorse(hex.decode(morse.streamHex))).toBe(morse.code);
});

test('encodes the voice vector', async () => {
  const bytes = await encodeVoice(createSpeech(voice.durationMs));

  expect(hex.encode(bytes)).toBe(voice.streamHex);
});

test('decodes the voice vector', async () => {
  const samples = await decodeVoice(hex.decode(voice.streamHex));

  expect(getMaxDeviation(samples, voice)).toBeLessThanOrEqual(ROUNDING_TOLERANCE);
});

test('encodes the photo vector', async () => {
  const bytes = await encodePhoto(createScene(photo.width, photo.height));

  expect(hex.encode(bytes)).toBe(photo.streamHex);
});

test('decodes the photo vector', async () => {
  const {data} = await decodePhoto(hex.decode(photo.streamHex));

  expect(getMaxDeviation(data, photo)).toBeLessThanOrEqual(ROUNDING_TOLERANCE);
});
