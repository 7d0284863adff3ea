import {hex} from '@scure/base';
import fc from 'fast-check';

import {decodePhoto, encodePhoto} from '../../../src/codecs/photo';
import {decodeOrNull} from '../../fixtures/codecs/decodeOrNull';
import {computeMeanError, createImage} from '../../fakes/images';
import vectors from '../../fixtures/codecs/vectors.json';
import {assertProperty, createMutatedBytesArbitrary} from '../../support/propertyTest';

const RUN_COUNT = 25;

const sideArbitrary = fc.integer({min: 1, max: 24});
const smallGrayImageArbitrary = fc
  .tuple(sideArbitrary, sideArbitrary, fc.uint8Array({minLength: 1, maxLength: 64, size: 'max'}))
  .map(([width, height, grays]) =>
    createImage(width, height, (x, y) => new Array(3).fill(grays[(y * width + x) % grays.length])),
  );

const corruptStreamArbitrary = fc.oneof(
  fc.uint8Array({maxLength: 1410, size: 'max'}).map(bytes => Uint8Array.of(1, ...bytes)),
  createMutatedBytesArbitrary(fc.constant(hex.decode(vectors.photo.streamHex))),
);

test('round-trips a small gray image of any size almost exactly', () =>
  assertProperty(
    fc.asyncProperty(smallGrayImageArbitrary, async image => {
      const decoded = await decodePhoto(await encodePhoto(image));

      expect(computeMeanError(image, decoded)).toBeLessThan(2);
    }),
    RUN_COUNT,
  ));

test('rejects a corrupt stream or decodes it to at most 256x256 pixels', () =>
  assertProperty(
    fc.asyncProperty(corruptStreamArbitrary, async bytes => {
      const image = await decodeOrNull(decodePhoto, bytes);
      return (
        image === null ||
        (Math.max(image.width, image.height) <= 256 &&
          image.data.length === 4 * image.width * image.height)
      );
    }),
    RUN_COUNT,
  ));
