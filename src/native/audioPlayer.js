import {Mutex} from 'async-mutex';
import {File, Paths} from 'expo-file-system';
import Sound from 'react-native-nitro-sound';

import AppError from '../AppError';
import {deleteTemporaryFile} from './fileCache';

const FILE_NAME = 'playback.wav';

export const createAudioPlayer = () => {
  const file = new File(Paths.cache, FILE_NAME);
  // On iOS, a stop that overtakes a pending start has no effect.
  const mutex = new Mutex();
  let callbacks = {};

  const releasePlayback = () => {
    callbacks = {};
    deleteTemporaryFile(file.uri);
  };

  // iOS reports the end up to 100 ms early, so calling stopPlayer here would truncate the sound.
  const handleEnd = () => {
    const {onEnd} = callbacks;
    releasePlayback();
    onEnd?.();
  };

  const stopPlayback = async () => {
    releasePlayback();
    await Sound.stopPlayer();
  };

  const playWav = async (wavBytes, {onProgress, onEnd} = {}) => {
    await stopPlayback();
    callbacks = {onProgress, onEnd};
    // The library keeps one listener of each kind, so these calls replace the previous ones.
    Sound.addPlayBackListener(({currentPosition}) => callbacks.onProgress?.(currentPosition));
    Sound.addPlaybackEndListener(handleEnd);
    try {
      await file.write(wavBytes);
      await Sound.startPlayer(file.uri);
    } catch (error) {
      releasePlayback();
      throw new AppError('PLAYBACK_FAILED', `playback of ${FILE_NAME} failed: ${error.message}`);
    }
  };

  return {
    playWav: (wavBytes, options) => mutex.runExclusive(() => playWav(wavBytes, options)),
    stopPlayback: () => mutex.runExclusive(stopPlayback),
  };
};
