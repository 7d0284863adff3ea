import times from 'lodash/times';

import {encodePhoto} from '../../../src/codecs/photo';
import {encodeVoice} from '../../../src/codecs/voice';
import {MAX_CACHED_PHOTOS, createDecodeCache} from '../../../src/media/decodeCache';
import {createVirtualClock} from '../../fakes/virtualClock';
import {createScene} from '../../fakes/images';
import {createSignal, createSpeech} from '../../fakes/signals';

let photoBody;
let voiceBody;

beforeAll(async () => {
  photoBody = await encodePhoto(createScene(48, 32));
  voiceBody = await encodeVoice(createSpeech(2000));
});

const createTestCache = () => createDecodeCache({clock: createVirtualClock()});

/** Returns a virtual clock on which computing takes time: 1 ms for each reading. */
const createBusyClock = () => {
  let time = 0;
  return {...createVirtualClock(), getTime: () => time++};
};

const decodeOtherPhotos = (cache, count, heightPx = 1) =>
  Promise.all(times(count, index => cache.getPhotoImage(Uint8Array.of(1, index, heightPx - 1, 0))));

describe('voice summary', () => {
  test('gives the duration', async () => {
    const {durationMs} = await createTestCache().getVoiceSummary(voiceBody);

    expect(durationMs).toBe(2000);
  });

  test('gives 40 bars that peak at 1', async () => {
    const {waveform} = await createTestCache().getVoiceSummary(voiceBody);

    expect(waveform).toHaveLength(40);
    expect(Math.max(...waveform)).toBe(1);
  });

  test('shows the pause at 1.1 s and the syllable at 1.35 s', async () => {
    const {waveform} = await createTestCache().getVoiceSummary(voiceBody);

    expect(waveform[22]).toBeLessThan(0.1);
    expect(waveform[27]).toBeGreaterThan(0.7);
  });

  test('shows silence as a flat line', async () => {
    const body = await encodeVoice(createSignal(600, () => 0));

    const {waveform} = await createTestCache().getVoiceSummary(body);

    expect(Math.max(...waveform)).toBeLessThan(0.1);
  });
});

describe('caching', () => {
  test('shares one decode between concurrent requests with equal bytes', async () => {
    const cache = createTestCache();

    const [first, second] = await Promise.all([
      cache.getPhotoImage(photoBody),
      cache.getPhotoImage(photoBody.slice()),
    ]);

    expect(second).toBe(first);
  });

  test('decodes a prefix to a different image of the same size', async () => {
    const cache = createTestCache();

    const partial = await cache.getPhotoImage(photoBody.slice(0, 140));
    const complete = await cache.getPhotoImage(photoBody);

    expect(partial).toMatchObject({width: 48, height: 32});
    expect(partial.uri).not.toBe(complete.uri);
  });

  test('evicts a photo after MAX_CACHED_PHOTOS others', async () => {
    const cache = createTestCache();
    const image = await cache.getPhotoImage(photoBody);

    await decodeOtherPhotos(cache, MAX_CACHED_PHOTOS);

    expect(await cache.getPhotoImage(photoBody)).not.toBe(image);
  });

  test('keeps a photo that is used in between', async () => {
    const cache = createTestCache();
    const image = await cache.getPhotoImage(photoBody);

    await decodeOtherPhotos(cache, MAX_CACHED_PHOTOS - 1, 1);
    await cache.getPhotoImage(photoBody);
    await decodeOtherPhotos(cache, MAX_CACHED_PHOTOS - 1, 2);

    expect(await cache.getPhotoImage(photoBody)).toBe(image);
  });

  test('keeps no result after clearDecodeCache', async () => {
    const cache = createTestCache();
    const summary = await cache.getVoiceSummary(voiceBody);

    cache.clearDecodeCache();

    expect(await cache.getVoiceSummary(voiceBody)).not.toBe(summary);
  });
});

describe('scheduling', () => {
  test.each([
    ['a photo', cache => cache.getPhotoImage(photoBody)],
    ['a voice note', cache => cache.getVoiceWav(voiceBody)],
  ])('lets a timer fire while it decodes %s', async (_, decodeBody) => {
    const clock = createBusyClock();
    const events = [];
    clock.setTimeout(() => events.push('timer'), 0);

    const decoding = decodeBody(createDecodeCache({clock})).then(() => events.push('decoded'));
    await clock.advanceUntilSettled(decoding);

    expect(events).toEqual(['timer', 'decoded']);
  });

  test('decodes one body at a time, and a note to play before the queued photos', async () => {
    const cache = createTestCache();
    const completedJobs = [];

    await Promise.all([
      cache.getPhotoImage(photoBody).then(() => completedJobs.push('running photo')),
      decodeOtherPhotos(cache, 1).then(() => completedJobs.push('queued photo')),
      cache.getVoiceWav(voiceBody).then(() => completedJobs.push('note')),
    ]);

    expect(completedJobs).toEqual(['running photo', 'note', 'queued photo']);
  });
});

test.each(['getPhotoImage', 'getVoiceSummary'])('%s rejects a malformed body', async methodName => {
  const decoding = createTestCache()[methodName](Uint8Array.of(9, 9, 9, 9, 9));

  await expect(decoding).rejects.toMatchObject({code: 'MEDIA_UNREADABLE'});
});
