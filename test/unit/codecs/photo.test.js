import sortBy from 'lodash/sortBy';

import {decodePhoto, encodePhoto} from '../../../src/codecs/photo';
import {computeMeanError, createImage, createNoiseImage, createScene} from '../../fakes/images';

const transcode = async image => decodePhoto(await encodePhoto(image));

describe('a scene of 256x192', () => {
  const scene = createScene(256, 192);
  let bytes;

  beforeAll(async () => {
    bytes = await encodePhoto(scene);
  });

  test('takes at most 1,400 bytes', () => {
    expect(bytes.length).toBeLessThanOrEqual(1400);
  });

  test('decodes close to the original', async () => {
    expect(computeMeanError(scene, await decodePhoto(bytes))).toBeLessThan(3);
  });

  test('gets closer to the original with every longer prefix', async () => {
    const prefixes = [4, 140, 280, 700, 1400].map(length => bytes.slice(0, length));

    const images = await Promise.all(prefixes.map(prefix => decodePhoto(prefix)));

    const errors = images.map(image => computeMeanError(scene, image));
    expect(errors).toEqual(sortBy([...new Set(errors)]).reverse());
  });
});

describe('unusual images', () => {
  test('encodes noise in at most 1,400 bytes', async () => {
    const bytes = await encodePhoto(createNoiseImage(256, 256));

    expect(bytes.length).toBeLessThanOrEqual(1400);
  });

  test('spends few bytes on a flat image', async () => {
    const bytes = await encodePhoto(createImage(256, 192, () => [200, 30, 90]));

    expect(bytes.length).toBeLessThan(280);
  });

  test.each([
    [1, 1],
    [3, 5],
    [256, 1],
    [1, 256],
  ])('keeps the color of a %dx%d image', async (width, height) => {
    const image = createImage(width, height, () => [200, 30, 90]);

    expect(computeMeanError(image, await transcode(image))).toBeLessThan(1);
  });

  test('keeps a panorama close to the original', async () => {
    const panorama = createScene(256, 21);

    expect(computeMeanError(panorama, await transcode(panorama))).toBeLessThan(4);
  });

  test.each([
    [0, [255, 255, 255]],
    [128, [227, 127, 127]],
  ])('composites alpha %d on white', async (alpha, expectedColor) => {
    const decoded = await transcode(createImage(8, 8, () => [200, 0, 0, alpha]));

    const expected = createImage(8, 8, () => expectedColor);
    expect(computeMeanError(expected, decoded)).toBeLessThan(1);
  });

  test('downscales an image to 256 px', async () => {
    const decoded = await transcode(createScene(640, 160));

    expect(decoded).toMatchObject({width: 256, height: 64});
    expect(computeMeanError(createScene(256, 64), decoded)).toBeLessThan(5);
  });

  test('keeps one row of an extremely wide image', async () => {
    const image = await transcode(createScene(4000, 2));

    expect(image).toMatchObject({width: 256, height: 1});
  });
});

describe('malformed input', () => {
  test.each([
    ['a width of 0', {width: 0, height: 1, data: new Uint8Array(0)}, /width .* got 0/],
    ['RGB data', {width: 2, height: 2, data: new Uint8Array(12)}, /must be 16 bytes, got 12/],
  ])('rejects an image with %s', async (_, image, expectedMessage) => {
    await expect(encodePhoto(image)).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['an unknown version', Uint8Array.of(2, 0, 0, 0), /version must be 1, got 2/],
    ['an incomplete header', Uint8Array.of(1, 0, 0), /from 4 to 1400, got 3/],
    ['more than 1,400 bytes', new Uint8Array(1401).fill(1), /from 4 to 1400, got 1401/],
  ])('rejects a stream with %s', async (_, bytes, expectedMessage) => {
    await expect(decodePhoto(bytes)).rejects.toThrow(expectedMessage);
  });
});
