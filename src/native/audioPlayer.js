import {File, Paths} from 'expo-file-system';
import Sound from 'react-native-nitro-sound';

import {deleteTemporaryFile} from './fileCache';

const FILE_NAME = 'playback.wav';
// iOS sends the end event up to this long before the sound ends.
const END_DELAY_MS = 100;

/** Calls must not overlap: on iOS, a stop that overtakes a pending start has no effect. */
export const createAudioPlayer = () => {
  const file = new File(Paths.cache, FILE_NAME);
  let callbacks = {};
  let endTimerId;

  const releasePlayback = () => {
    callbacks = {};
    clearTimeout(endTimerId);
    deleteTemporaryFile(file.uri);
  };

  const reportEnd = () => {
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
    Sound.addPlaybackEndListener(() => {
      endTimerId = setTimeout(reportEnd, END_DELAY_MS);
    });
    try {
      await file.write(wavBytes);
      await Sound.startPlayer(file.uri);
    } catch (error) {
      releasePlayback();
      throw error;
    }
  };

  return {playWav, stopPlayback};
};
