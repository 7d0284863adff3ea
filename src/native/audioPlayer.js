import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import Sound from 'react-native-nitro-sound';

import {SECOND_MS} from '../timeUnits';
import {deleteTemporaryFile} from './fileCache';
import {systemModule} from './systemModule';

const FILE_NAME = 'playback.wav';
// iOS sends the end event up to this long before the sound ends.
const END_DELAY_MS = 100;
// A sound or a recording that follows a stop has taken over the audio session by then.
const SESSION_RELEASE_DELAY_MS = SECOND_MS;

/** Calls must not overlap: on iOS, a stop that overtakes a pending start has no effect. */
export const createAudioPlayer = () => {
  const file = new File(Paths.cache, FILE_NAME);
  let callbacks = {};
  let endTimerId;
  let sessionTimerId;

  // The library never releases the iOS audio session, so the user's music would stay paused.
  const scheduleSessionRelease = () => {
    clearTimeout(sessionTimerId);
    if (Platform.OS === 'ios') {
      sessionTimerId = setTimeout(
        () => systemModule.releaseAudioSession(),
        SESSION_RELEASE_DELAY_MS,
      );
    }
  };

  const releasePlayback = () => {
    callbacks = {};
    clearTimeout(endTimerId);
    scheduleSessionRelease();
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
    clearTimeout(sessionTimerId);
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
