import noop from 'lodash/noop';
import sum from 'lodash/sum';

import {getMorseTimings} from '../codecs/morse';
import {getVoiceDurationMs} from '../codecs/voice';
import {createSoundOutput} from './soundOutput';
import {createToneWav} from './tones';

const MORSE_TONE = {frequencyHz: 700, volume: 0.6};

const getFraction = (positionMs, durationMs) =>
  positionMs < durationMs ? positionMs / durationMs : 1;

/**
 * `playVoice` and `playMorse` resolve once the sound has started. `onProgress` gets a fraction from
 * 0 to 1, and `onEnd` fires exactly once, also when the sound fails, is stopped or is replaced.
 */
export const createPlayback = ({audioPlayer, vibration, decodeCache}) => {
  const soundOutput = createSoundOutput({audioPlayer, vibration});

  const playVoice = (body, {onProgress = noop, onEnd} = {}) =>
    soundOutput.playSound({
      getWav: () => decodeCache.getVoiceWav(body),
      onPosition: positionMs => onProgress(getFraction(positionMs, getVoiceDurationMs(body))),
      onEnd,
    });

  const playMorse = async (code, wordsPerMinute, {onProgress = noop, onEnd} = {}) => {
    const timings = getMorseTimings(code, wordsPerMinute);
    const durationMs = sum(timings);
    await soundOutput.playSound({
      getWav: () => createToneWav(timings, MORSE_TONE),
      vibrationTimings: timings,
      onPosition: positionMs => onProgress(getFraction(positionMs, durationMs)),
      onEnd,
    });
  };

  return {playVoice, playMorse, stopPlayback: soundOutput.stopSound};
};
