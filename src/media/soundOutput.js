import {Mutex} from 'async-mutex';

import {runWithErrorCode} from './errorCodes';

/**
 * Plays one sound at a time. A sound is
 * `{getWav(), vibrationTimings?, onPosition?(positionMs), onEnd?()}`.
 * Its `onEnd` fires exactly once: when it finishes, fails, is stopped or is replaced.
 */
export const createSoundOutput = ({audioPlayer, vibration}) => {
  // Serializes the player calls, so that `stopPlayback` never runs during a pending `playWav`.
  const playerMutex = new Mutex();
  let currentSound = null;

  const runOnPlayer = (operationName, operation) =>
    runWithErrorCode('PLAYBACK_FAILED', operationName, () => playerMutex.runExclusive(operation));

  const setCurrentSound = sound => {
    const endedSound = currentSound;
    currentSound = sound;
    if (endedSound?.vibrationTimings) {
      vibration.cancelVibration();
    }
    endedSound?.onEnd?.();
  };

  const endSound = sound => {
    if (sound === currentSound) {
      setCurrentSound(null);
    }
  };

  const replaceSound = async sound => {
    const wasPlaying = currentSound !== null;
    setCurrentSound(sound);
    if (wasPlaying) {
      await runOnPlayer('stopPlayback', () => audioPlayer.stopPlayback());
    }
  };

  const startPlayer = async (sound, wavBytes) => {
    if (sound !== currentSound) {
      return;
    }
    await audioPlayer.playWav(wavBytes, {
      onProgress: positionMs => sound === currentSound && sound.onPosition?.(positionMs),
      onEnd: () => endSound(sound),
    });
    if (sound === currentSound && sound.vibrationTimings) {
      vibration.vibratePattern(sound.vibrationTimings);
    }
  };

  /** Resolves once `sound` has started, or has been replaced before it could start. */
  const playSound = async sound => {
    try {
      await replaceSound(sound);
      const wavBytes = await sound.getWav();
      await runOnPlayer('playWav', () => startPlayer(sound, wavBytes));
    } catch (error) {
      endSound(sound);
      throw error;
    }
  };

  return {playSound, stopSound: () => replaceSound(null)};
};
