import {Mutex} from 'async-mutex';
import times from 'lodash/times';

import {decodePhoto} from '../codecs/photo';
import {
  decodeVoice,
  decodeVoiceAmplitudes,
  getVoiceDurationMs,
  VOICE_SAMPLE_RATE_HZ,
} from '../codecs/voice';
import {runWithErrorCode} from './errorCodes';
import {createPngDataUri} from './pngDataUri';
import {createYieldToEventLoop} from './timeSlicing';
import {encodeWav} from './wav';

const WAVEFORM_BAR_COUNT = 40;
// Speech peaks at about 1. This floor keeps a silent note from being scaled up to full height.
const MIN_PEAK_AMPLITUDE = 0.1;

// A photo takes at most 263 kB, a WAV file 128 kB and a summary about 3 kB with its key.
export const MAX_CACHED_PHOTOS = 64;
const MAX_CACHED_WAVS = 8;
const MAX_CACHED_SUMMARIES = 512;

// Decoding for playback runs before the jobs that scrolling has queued for bubbles.
const BUBBLE_PRIORITY = 0;
const PLAYBACK_PRIORITY = 1;

/**
 * Caches the promise of `decodeBody(body)` by the content of `body`, so that concurrent callers
 * share one run. Beyond `maxEntryCount`, the least recently used entry is evicted.
 */
export const createBodyCache = (maxEntryCount, decodeBody) => {
  // A Map iterates in insertion order, and every use reinserts its key.
  const promises = new Map();

  const getResult = body => {
    const key = body.join();
    const promise = promises.get(key) ?? decodeBody(body);
    promises.delete(key);
    promises.set(key, promise);
    if (promises.size > maxEntryCount) {
      const [oldestKey] = promises.keys();
      promises.delete(oldestKey);
    }
    return promise;
  };

  return {getResult, clearResults: () => promises.clear()};
};

/** Reduces frame amplitudes to WAVEFORM_BAR_COUNT bar heights from 0 to 1. */
export const createWaveform = amplitudes => {
  const framesPerBar = amplitudes.length / WAVEFORM_BAR_COUNT;
  const barAmplitudes = times(WAVEFORM_BAR_COUNT, barIndex => {
    const start = Math.floor(barIndex * framesPerBar);
    const end = Math.ceil((barIndex + 1) * framesPerBar);
    return Math.max(0, ...amplitudes.slice(start, end));
  });
  const peakAmplitude = Math.max(MIN_PEAK_AMPLITUDE, ...barAmplitudes);
  // The square root keeps quiet syllables visible beside loud ones.
  return barAmplitudes.map(amplitude => Math.sqrt(amplitude / peakAmplitude));
};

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
