import {hex} from '@scure/base';
import fc from 'fast-check';

import {decodeVoice, encodeVoice, getVoiceDurationMs} from '../../../src/codecs/voice';
import {decodeOrNull} from '../../fixtures/codecs/decodeOrNull';
import {SAMPLES_PER_MS, createNoise, createVowel} from '../../fakes/signals';
import vectors from '../../fixtures/codecs/vectors.json';
import {assertProperty, createMutatedBytesArbitrary} from '../../support/propertyTest';

const RUN_COUNT = 25;

const soundMsArbitrary = fc.integer({min: 1, max: 120});
const soundArbitrary = fc.oneof(
  fc.tuple(soundMsArbitrary, fc.nat(32767)).map(parameters => createNoise(...parameters)),
  fc
    .tuple(
      soundMsArbitrary,
      fc.integer({min: 40, max: 600}),
      fc.array(fc.nat(4000), {maxLength: 3}),
    )
    .map(parameters => createVowel(...parameters)),
);
const signalArbitrary = fc
  .array(soundArbitrary)
  .map(sounds => Int16Array.from(sounds.flatMap(sound => [...sound])));

const corruptStreamArbitrary = fc.oneof(
  fc.uint8Array({maxLength: 710, size: 'max'}).map(bytes => Uint8Array.of(1, ...bytes)),
  createMutatedBytesArbitrary(fc.constant(hex.decode(vectors.voice.streamHex))),
);

test('encodes any signal to a decodable stream within the budget of its duration', () =>
  assertProperty(
    fc.asyncProperty(signalArbitrary, async samples => {
      const bytes = await encodeVoice(samples);

      const decoded = await decodeVoice(bytes);

      expect(bytes.length).toBeLessThanOrEqual(Math.max(24, (700 * decoded.length) / 64000));
    }),
    RUN_COUNT,
  ));

test('rejects a corrupt stream or decodes it to at most 8 s', () =>
  assertProperty(
    fc.asyncProperty(corruptStreamArbitrary, async bytes => {
      const samples = await decodeOrNull(decodeVoice, bytes);
      return (
        samples === null ||
        samples.length === Math.min(getVoiceDurationMs(bytes), 8000) * SAMPLES_PER_MS
      );
    }),
    RUN_COUNT,
  ));
