import {useEffect, useEffectEvent, useState} from 'react';

import {stopPlayback} from '../redux/media';
import {useCommand} from './useCommand';
import {useScreenBlur} from './useScreenBlur';

/**
 * Plays `sound` with the thunk `playSound(sound, callbacks)`, until the sound changes or the
 * user leaves. `progress` is a fraction from 0 to 1, or null when nothing is playing.
 */
export const usePlayback = (playSound, sound) => {
  const {runCommand} = useCommand();
  const [progress, setProgress] = useState(null);
  const isPlaying = progress !== null;

  const stopOwnPlayback = () => {
    if (isPlaying) {
      runCommand(stopPlayback());
    }
  };
  useScreenBlur(stopOwnPlayback);
  const handleSoundChange = useEffectEvent(stopOwnPlayback);
  useEffect(() => () => handleSoundChange(), [sound]);

  const togglePlayback = () => {
    if (isPlaying) {
      runCommand(stopPlayback());
      return;
    }
    setProgress(0);
    runCommand(playSound(sound, {onProgress: setProgress, onEnd: () => setProgress(null)}));
  };

  return {isPlaying, progress, togglePlayback};
};
