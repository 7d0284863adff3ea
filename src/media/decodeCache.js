import {Mutex} from 'async-mutex';

import {decodePhoto} from '../codecs/photo';
import {
  VOICE_SAMPLE_RATE_HZ,
  decodeVoice,
  decodeVoiceAmplitudes,
  getVoiceDurationMs,
} from '../codecs/voice';
import {createBodyCache} from './bodyCache';
import {runWithErrorCode} from './errorCodes';
import {createPngDataUri} from './pngDataUri';
import {createYieldToEventLoop} from './timeSlicing';
import {encodeWav} from './wav';
import {createWaveform} from './waveform';

// A photo takes at most 263 kB, a WAV file 128 kB and a summary about 3 kB with its key.
export const MAX_CACHED_PHOTOS = 64;
const MAX_CACHED_WAVS = 8;
const MAX_CACHED_SUMMARIES = 512;

// A tap on "play" does not wait for the bubbles that scrolling has queued.
const BUBBLE_PRIORITY = 0;
const PLAYBACK_PRIORITY = 1;

const decodePhotoImage = async (body, yieldToEventLoop) => {
  const image = await decodePhoto(body, {yieldToEventLoop});
  const uri = await createPngDataUri(image, yieldToEventLoop);
  return {uri, width: image.width, height: image.height};
};

const decodeVoiceSummary = async (body, yieldToEventLoop) => ({
  durationMs: getVoiceDurationMs(body),
  waveform: createWaveform(await decodeVoiceAmplitudes(body, {yieldToEventLoop})),
});

const decodeVoiceWav = async (body, yieldToEventLoop) =>
  encodeWav(await decodeVoice(body, {yieldToEventLoop}), VOICE_SAMPLE_RATE_HZ);

/** Decodes message bodies one at a time. A malformed body rejects with MEDIA_UNREADABLE. */
export const createDecodeCache = ({clock}) => {
  const mutex = new Mutex();

  const createCache = (decodeBody, maxEntryCount, priority) =>
    createBodyCache(maxEntryCount, body =>
      runWithErrorCode('MEDIA_UNREADABLE', `decoding a ${body.length}-byte body`, () =>
        mutex.runExclusive(() => decodeBody(body, createYieldToEventLoop(clock)), priority),
      ),
    );

  const photos = createCache(decodePhotoImage, MAX_CACHED_PHOTOS, BUBBLE_PRIORITY);
  const summaries = createCache(decodeVoiceSummary, MAX_CACHED_SUMMARIES, BUBBLE_PRIORITY);
  const wavs = createCache(decodeVoiceWav, MAX_CACHED_WAVS, PLAYBACK_PRIORITY);

  return {
    getPhotoImage: photos.getResult,
    getVoiceSummary: summaries.getResult,
    getVoiceWav: wavs.getResult,
    clearDecodeCache: () => [photos, summaries, wavs].forEach(cache => cache.clearResults()),
  };
};
