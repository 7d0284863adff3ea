import {encode} from 'fast-png';

import {createScene} from './images';
import {SAMPLES_PER_MS, createSpeech, getSpeechVolume} from './signals';

const PROGRESS_INTERVAL_MS = 100;
const WAV_HEADER_BYTES = 44;
const WAV_BYTE_RATE_OFFSET = 28;

export const getWavDurationMs = wavBytes => {
  const view = new DataView(wavBytes.buffer, wavBytes.byteOffset);
  return (1000 * (wavBytes.length - WAV_HEADER_BYTES)) / view.getUint32(WAV_BYTE_RATE_OFFSET, true);
};

/** Calls `onTick(elapsedMs)` every PROGRESS_INTERVAL_MS. `stopTicker` returns the elapsed time. */
const startTicker = (clock, onTick) => {
  const startedAt = clock.getTime();
  const tick = () => {
    timerId = clock.setTimeout(tick, PROGRESS_INTERVAL_MS);
    onTick(clock.getTime() - startedAt);
  };
  let timerId = clock.setTimeout(tick, PROGRESS_INTERVAL_MS);
  return {
    stopTicker: () => {
      clock.clearTimeout(timerId);
      return clock.getTime() - startedAt;
    },
  };
};

const createAudioRecorder = clock => {
  let ticker = null;

  const releaseMicrophone = () => {
    const elapsedMs = ticker?.stopTicker() ?? 0;
    ticker = null;
    return elapsedMs;
  };

  return {
    startRecording: async ({onProgress}) => {
      if (ticker) {
        throw new Error('startRecording was called during a recording');
      }
      ticker = startTicker(clock, elapsedMs =>
        onProgress({elapsedMs, level: getSpeechVolume(elapsedMs * SAMPLES_PER_MS)}),
      );
    },
    stopRecording: async () => {
      if (!ticker) {
        throw new Error('stopRecording was called without a recording');
      }
      return createSpeech(releaseMicrophone());
    },
    cancelRecording: async () => {
      releaseMicrophone();
    },
    /** Takes the microphone away, as a phone call does; `stopRecording` then rejects. */
    interruptRecording: releaseMicrophone,
    isRecording: () => ticker !== null,
  };
};

const createAudioPlayer = clock => {
  const playedWavs = [];
  let playback = null;

  const releaseSpeaker = () => {
    if (playback) {
      playback.ticker.stopTicker();
      clock.clearTimeout(playback.endTimerId);
      playback = null;
    }
  };

  return {
    playWav: async (wavBytes, {onProgress, onEnd}) => {
      releaseSpeaker();
      playedWavs.push(wavBytes);
      const endTimerId = clock.setTimeout(() => {
        releaseSpeaker();
        onEnd();
      }, getWavDurationMs(wavBytes));
      playback = {endTimerId, ticker: startTicker(clock, onProgress)};
    },
    stopPlayback: async () => releaseSpeaker(),
    playedWavs,
    isPlaying: () => playback !== null,
  };
};

const createVibration = clock => {
  const playedPatterns = [];
  let endsAt = -Infinity;
  return {
    vibratePattern: timings => {
      playedPatterns.push(timings);
      endsAt = timings.reduce((time, durationMs) => time + durationMs, clock.getTime());
    },
    cancelVibration: () => {
      endsAt = -Infinity;
    },
    playedPatterns,
    isVibrating: () => clock.getTime() < endsAt,
  };
};

const createImageServices = () => {
  const files = new Map();
  const queuedPicks = [];
  let createdFileCount = 0;

  /** Returns the uri of a new file. The resizer returns `bytes` for it, by default a scene. */
  const addFile = (bytes = null) => {
    createdFileCount += 1;
    const uri = `file:///cache/photo-${createdFileCount}.jpg`;
    files.set(uri, bytes);
    return uri;
  };

  return {
    imagePicker: {
      pickImage: async () => (queuedPicks.length > 0 ? queuedPicks.shift() : addFile()),
      /** Sets the result of the next `pickImage`: a uri, or null for a cancelled picker. */
      queuePick: uri => queuedPicks.push(uri),
    },
    imageResizer: {
      resizeToPng: async (uri, maxSidePx) =>
        files.get(uri) ?? encode(createScene(maxSidePx, Math.round(0.75 * maxSidePx))),
    },
    fileCache: {
      deleteFile: async uri => {
        files.delete(uri);
      },
      clearCache: async () => files.clear(),
      addFile,
      listFiles: () => [...files.keys()],
    },
  };
};

/** In-memory media services. Each has a few members beyond its contract, for tests to use. */
export const createFakeMediaServices = ({clock}) => ({
  audioRecorder: createAudioRecorder(clock),
  audioPlayer: createAudioPlayer(clock),
  vibration: createVibration(clock),
  ...createImageServices(),
});
