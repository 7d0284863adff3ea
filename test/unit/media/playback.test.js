import {hex} from '@scure/base';
import chunk from 'lodash/chunk';

import {encodeVoice} from '../../../src/codecs/voice';
import {encodeWav} from '../../../src/media/wav';
import {getWavDurationMs} from '../../fakes/mediaServices';
import {SAMPLES_PER_MS, createSpeech} from '../../fakes/signals';
import {createTestMedia, delayMethod} from './testMedia';

let voiceBody;

beforeAll(async () => {
  voiceBody = await encodeVoice(createSpeech(1000));
});

test('writes a mono 16-bit WAV header before the samples', () => {
  const riffHeader = '52494646' + '28000000' + '57415645';
  const formatChunk = '666d7420' + '10000000' + '01000100' + '401f0000' + '803e0000' + '02001000';
  const dataChunk = '64617461' + '04000000' + '0100feff';

  const wav = encodeWav(Int16Array.of(1, -2), 8000);

  expect(hex.encode(wav)).toBe(riffHeader + formatChunk + dataChunk);
});

describe('voice', () => {
  test('plays the whole note', async () => {
    const {media, audioPlayer} = createTestMedia();

    await media.playVoice(voiceBody);

    expect(audioPlayer.playedWavs.map(getWavDurationMs)).toEqual([1000]);
  });

  test('reports progress as a fraction', async () => {
    const {media, clock} = createTestMedia();
    const onProgress = jest.fn();

    await media.playVoice(voiceBody, {onProgress});
    await clock.advanceTime(400);

    expect(onProgress).toHaveBeenLastCalledWith(0.4);
  });

  test('reports its end when it finishes', async () => {
    const {media, clock} = createTestMedia();
    const onEnd = jest.fn();
    await media.playVoice(voiceBody, {onEnd});

    await clock.advanceTime(1000);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('reports no second end when it is stopped after it has finished', async () => {
    const {media, clock} = createTestMedia();
    const onEnd = jest.fn();
    await media.playVoice(voiceBody, {onEnd});
    await clock.advanceTime(1000);

    await media.stopPlayback();

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('rejects and ends a malformed note', async () => {
    const {media} = createTestMedia();
    const onEnd = jest.fn();

    const playing = media.playVoice(voiceBody.slice(0, 10), {onEnd});

    await expect(playing).rejects.toMatchObject({code: 'MEDIA_UNREADABLE'});
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('rejects and ends when the player fails', async () => {
    const {media, audioPlayer} = createTestMedia();
    const onEnd = jest.fn();
    jest.spyOn(audioPlayer, 'playWav').mockRejectedValue(new Error('audio session in use'));

    const playing = media.playVoice(voiceBody, {onEnd});

    await expect(playing).rejects.toMatchObject({code: 'PLAYBACK_FAILED'});
    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});

describe('Morse', () => {
  test('vibrates with standard timing', async () => {
    const {media, vibration} = createTestMedia();

    await media.playMorse('.-', 12);

    expect(vibration.playedPatterns).toEqual([[100, 100, 300]]);
  });

  test('sounds the tone during the signals only', async () => {
    const {media, audioPlayer} = createTestMedia();

    await media.playMorse('.-', 12);

    const samples = new Int16Array(audioPlayer.playedWavs[0].buffer, 44);
    const isAudibleByUnit = chunk(samples, 100 * SAMPLES_PER_MS).map(unit => unit.some(Boolean));
    expect(isAudibleByUnit).toEqual([true, false, true, true, true]);
  });

  test('stops the tone and the vibration, and reports the end', async () => {
    const {media, audioPlayer, vibration} = createTestMedia();
    const onEnd = jest.fn();
    await media.playMorse('---', 12, {onEnd});

    await media.stopPlayback();

    expect(audioPlayer.isPlaying()).toBe(false);
    expect(vibration.isVibrating()).toBe(false);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});

describe('one sound at a time', () => {
  test('ends only the replaced sound', async () => {
    const {media, audioPlayer} = createTestMedia();
    const endedSounds = [];
    await media.playMorse('---', 12, {onEnd: () => endedSounds.push('morse')});

    await media.playVoice(voiceBody, {onEnd: () => endedSounds.push('voice')});

    expect(endedSounds).toEqual(['morse']);
    expect(audioPlayer.isPlaying()).toBe(true);
  });

  test('never starts a note that is stopped while it is being decoded', async () => {
    const {media, audioPlayer} = createTestMedia();

    await Promise.all([media.playVoice(voiceBody), media.stopPlayback()]);

    expect(audioPlayer.playedWavs).toEqual([]);
  });

  test('stops a sound that the player is still starting', async () => {
    const {media, audioPlayer, vibration, clock} = createTestMedia();
    delayMethod(clock, audioPlayer, 'playWav', 200);
    media.playMorse('---', 12);
    await clock.advanceTime(100);

    media.stopPlayback();
    await clock.advanceTime(200);

    expect(audioPlayer.isPlaying()).toBe(false);
    expect(vibration.isVibrating()).toBe(false);
  });
});
