import clamp from 'lodash/clamp';

import {VOICE_SAMPLE_RATE_HZ} from '../../src/codecs/voice';
import {SECOND_MS} from '../../src/timeUnits';
import {SAMPLE_VOICE_URI} from '../assets';

const PROGRESS_INTERVAL_MS = 100;
const SAMPLES_PER_MS = VOICE_SAMPLE_RATE_HZ / SECOND_MS;
const MAX_INT16 = 32767;

/** Returns samples from -1 to 1, resampled to VOICE_SAMPLE_RATE_HZ. */
const decodeAudio = async file => {
  const context = new OfflineAudioContext({length: 1, sampleRate: VOICE_SAMPLE_RATE_HZ});
  return (await context.decodeAudioData(await file.arrayBuffer())).getChannelData(0);
};

const getPeakLevel = samples => Math.min(1, Math.max(...samples.map(Math.abs)));

const openSampleClip = async () => {
  const clip = await decodeAudio(await fetch(SAMPLE_VOICE_URI));
  const readClip = (startMs, durationMs) =>
    Float32Array.from(
      {length: durationMs * SAMPLES_PER_MS},
      (_, index) => clip[(startMs * SAMPLES_PER_MS + index) % clip.length],
    );
  return {
    getLevel: elapsedMs => getPeakLevel(readClip(elapsedMs, PROGRESS_INTERVAL_MS)),
    close: () => {},
    readSamples: async elapsedMs => readClip(0, elapsedMs),
  };
};

const openMicrophone = stream => {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context);
  context.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream);
  const recordedFile = new Promise(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();

  return {
    getLevel: () => {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return getPeakLevel(samples);
    },
    close: () => {
      recorder.stop();
      stream.getTracks().forEach(track => track.stop());
      context.close();
    },
    readSamples: async () => decodeAudio(await recordedFile),
  };
};

/** Records the computer's microphone or, if it is missing or refused, the sample clip in a loop. */
export const createAudioRecorder = clock => {
  let recording = null;

  const getElapsedMs = () => clock.getTime() - recording.startedAt;

  const startRecording = async ({onProgress}) => {
    const input = await navigator.mediaDevices
      .getUserMedia({audio: true})
      .then(openMicrophone, openSampleClip);
    const reportProgress = () => {
      const elapsedMs = getElapsedMs();
      recording.timerId = clock.setTimeout(reportProgress, PROGRESS_INTERVAL_MS);
      onProgress({elapsedMs, level: input.getLevel(elapsedMs)});
    };
    const timerId = clock.setTimeout(reportProgress, PROGRESS_INTERVAL_MS);
    recording = {input, timerId, startedAt: clock.getTime()};
  };

  const cancelRecording = async () => {
    clock.clearTimeout(recording?.timerId);
    recording?.input.close();
    recording = null;
  };

  const stopRecording = async () => {
    const {input} = recording;
    const elapsedMs = getElapsedMs();
    await cancelRecording();
    const samples = await input.readSamples(elapsedMs);
    return Int16Array.from(samples, sample => clamp(sample, -1, 1) * MAX_INT16);
  };

  return {startRecording, stopRecording, cancelRecording};
};
