import once from 'lodash/once';

import {createFakeMediaServices} from '../../test/fakes/mediaServices';

/**
 * Web Audio makes the sound. Progress follows `clock`, so playback also ends when time is advanced
 * or when the browser blocks sound before the first click.
 */
export const createAudioPlayer = clock => {
  const {audioPlayer: silentPlayer} = createFakeMediaServices({clock});
  const getAudioContext = once(() => new AudioContext());
  let source = null;

  const stopPlayback = async () => {
    source?.stop();
    await silentPlayer.stopPlayback();
  };

  const playWav = async (wavBytes, listeners) => {
    const context = getAudioContext();
    // Decoding detaches the buffer, which the app may have cached.
    const buffer = await context.decodeAudioData(wavBytes.slice().buffer);
    source?.stop();
    source = new AudioBufferSourceNode(context, {buffer});
    source.connect(context.destination);
    source.start();
    await silentPlayer.playWav(wavBytes, listeners);
  };

  return {...silentPlayer, playWav, stopPlayback};
};
