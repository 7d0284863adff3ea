import {createFallibleFunctions} from './failures';

export const createSoundMock = device => {
  const unsubscribeByEvent = {};

  /** The library keeps one listener per event. */
  const setListener = (eventName, listener) => {
    unsubscribeByEvent[eventName]?.();
    unsubscribeByEvent[eventName] = listener && device.events.on(eventName, listener);
  };

  const startRecorder = path => {
    if (!path.startsWith('/')) {
      throw new Error(`${path}: open failed: ENOENT`);
    }
    device.audio.recordingUri = `file://${path}`;
    device.files.set(device.audio.recordingUri, device.audio.microphoneSamples);
    return device.audio.recordingUri;
  };

  const stopRecorder = () => {
    const {recordingUri, microphoneSamples} = device.audio;
    device.audio.recordingUri = null;
    if (recordingUri && microphoneSamples.length === 0) {
      throw new Error('stop failed.');
    }
    return recordingUri ?? 'recorder already stopped';
  };

  const startPlayer = uri => {
    device.audio.playingBytes = device.files.get(uri);
    // The library never deactivates the iOS audio session.
    device.audio.isSessionActive = true;
    return uri;
  };

  const stopPlayer = () => {
    device.audio.playingBytes = null;
    return 'Player stopped';
  };

  return {
    ...createFallibleFunctions(device, {startRecorder, stopRecorder, startPlayer, stopPlayer}),
    addRecordBackListener: listener => setListener('recordingProgress', listener),
    removeRecordBackListener: () => setListener('recordingProgress', null),
    addPlayBackListener: listener => setListener('playbackProgress', listener),
    addPlaybackEndListener: listener => setListener('playbackEnd', listener),
  };
};

export const createAudioApiMock = device =>
  createFallibleFunctions(device, {
    decodeAudioData: uri => {
      const samples = device.files.get(uri);
      if (!samples) {
        throw new Error('Failed to decode audio data.');
      }
      return {getChannelData: () => samples};
    },
  });
