import {base64} from '@scure/base';
import {decode, encode} from 'fast-png';
import noop from 'lodash/noop';

import {decodePhoto} from '../../../src/codecs/photo';
import {decodePng} from '../../../src/media/pngDecoding';
import {createScene} from '../../fakes/images';
import {createTestMedia} from './testMedia';

const SMALL_PNG = encode(createScene(33, 20));
const UNREADABLE_FILE = new TextEncoder().encode('not an image');
// 2x1 pixels: opaque red and half-transparent blue. fast-png cannot write these two files.
const PALETTE_PNG = base64.decode(
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAMAAADD/I+4AAAABlBMVEUAAP//AADF+ovTAAAAAXRSTlOArV5bRgAAAAtJREFUeJxjYGQAAAAFAALRZjN4AAAAAElFTkSuQmCC',
);
const ONE_BIT_PNG = base64.decode(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAABAQAAAADLe9LuAAAACklEQVR4nGNYBQAArACrZgvkawAAAABJRU5ErkJggg==',
);

describe('preparation', () => {
  test('prepares a picked photo at 256 px in at most 1,400 bytes', async () => {
    const {media} = createTestMedia();

    const {body, preview} = await media.pickPhoto();

    expect(body.length).toBeLessThanOrEqual(1400);
    expect(preview).toMatchObject({width: 256, height: 192});
  });

  test('previews exactly the pixels that a receiver decodes, as a valid PNG', async () => {
    const {media} = createTestMedia();

    const {body, preview} = await media.pickPhoto();

    const png = decode(base64.decode(preview.uri.replace('data:image/png;base64,', '')), {
      checkCrc: true,
    });
    const expectedRgb = (await decodePhoto(body)).data.filter((_, index) => index % 4 < 3);
    expect(png.data.join()).toBe(expectedRgb.join());
  });

  test('returns null when the picker is cancelled', async () => {
    const {media, imagePicker} = createTestMedia();

    imagePicker.queuePick(null);

    expect(await media.pickPhoto()).toBeNull();
  });

  test.each([
    ['is not an image', UNREADABLE_FILE],
    ['is truncated', SMALL_PNG.slice(0, 100)],
    ['has 1 bit per pixel', ONE_BIT_PNG],
  ])('rejects a file that %s', async (_, bytes) => {
    const {media, fileCache} = createTestMedia();

    const preparing = media.preparePhoto(fileCache.addFile(bytes));

    await expect(preparing).rejects.toMatchObject({code: 'PHOTO_UNREADABLE'});
  });

  test.each([
    ['a readable', SMALL_PNG],
    ['an unreadable', UNREADABLE_FILE],
  ])('deletes %s source file', async (_, bytes) => {
    const {media, fileCache} = createTestMedia();

    await Promise.allSettled([media.preparePhoto(fileCache.addFile(bytes))]);

    expect(fileCache.listFiles()).toEqual([]);
  });
});

describe('PNG conversion to RGBA', () => {
  test.each([
    ['gray', 8, Uint8Array.of(70), [70, 70, 70, 255]],
    ['gray with alpha', 8, Uint8Array.of(70, 9), [70, 70, 70, 9]],
    ['RGB', 8, Uint8Array.of(1, 2, 3), [1, 2, 3, 255]],
    ['RGBA', 8, Uint8Array.of(1, 2, 3, 4), [1, 2, 3, 4]],
    ['RGB', 16, Uint16Array.of(0x1234, 0x8000, 0xffff), [0x12, 0x80, 0xff, 255]],
  ])('converts %s at %d bits', async (_, depth, data, expectedPixel) => {
    const png = encode({width: 1, height: 1, channels: data.length, depth, data});

    const image = await decodePng(png, noop);

    expect([...image.data]).toEqual(expectedPixel);
  });

  test('converts a palette with transparency', async () => {
    const image = await decodePng(PALETTE_PNG, noop);

    expect([...image.data]).toEqual([255, 0, 0, 255, 0, 0, 255, 128]);
  });
});
