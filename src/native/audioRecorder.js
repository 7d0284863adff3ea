import {File, Paths} from 'expo-file-system';
import clamp from 'lodash/clamp';
import {decodeAudioData} from 'react-native-audio-api';
import Sound from 'react-native-nitro-sound';

import {VOICE_SAMPLE_RATE_HZ} from '../codecs/voice';
import {deleteTemporaryFile} from './fileCache';

// nitro-sound cannot record PCM on Android, so it records AAC. The extension selects the decoder.
const FILE_NAME = 'recording.m4a';
const ENCODER_OPTIONS = {AudioSamplingRate: 16000, AudioChannels: 1, AudioEncodingBitRate: 32000};
const IS_METERING_ENABLED = true;
const METER_RANGE_DB = 60;
const MAX_INT16 = 32767;

const toLevel = meteringDb => clamp(1 + meteringDb / METER_RANGE_DB, 0, 1);
const toInt16 = sample => Math.round(clamp(sample, -1, 1) * MAX_INT16);
const toPath = fileUri => decodeURIComponent(fileUri.replace('file://', ''));

/** Returns false if nothing was recorded, which is when Android's stopRecorder rejects. */
const stopRecorder = () => {
  Sound.removeRecordBackListener();
  return Sound.stopRecorder().then(
    () => true,
    () => false,
  );
};

const decodeRecording = async fileUri => {
  const audioBuffer = await decodeAudioData(fileUri, VOICE_SAMPLE_RATE_HZ);
  return Int16Array.from(audioBuffer.getChannelData(0), toInt16);
};

/**
 * `stopRecording` returns no samples if the recording stopped before any audio arrived.
 * Calls must not overlap: a stop that overtakes a pending start leaves the microphone on.
 */
export const createAudioRecorder = () => {
  const file = new File(Paths.cache, FILE_NAME);

  const startRecording = async ({onProgress}) => {
    Sound.addRecordBackListener(({currentPosition, currentMetering}) =>
      onProgress({elapsedMs: currentPosition, level: toLevel(currentMetering)}),
    );
    try {
      await Sound.startRecorder(toPath(file.uri), ENCODER_OPTIONS, IS_METERING_ENABLED);
    } catch (error) {
      await cancelRecording();
      throw error;
    }
  };

  const stopRecording = async () => {
    try {
      const hasAudio = (await stopRecorder()) && file.exists;
      return hasAudio ? await decodeRecording(file.uri) : new Int16Array(0);
    } finally {
      deleteTemporaryFile(file.uri);
    }
  };

  const cancelRecording = async () => {
    await stopRecorder();
    deleteTemporaryFile(file.uri);
  };

  return {startRecording, stopRecording, cancelRecording};
};
