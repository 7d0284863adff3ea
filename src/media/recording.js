import {Mutex} from 'async-mutex';
import noop from 'lodash/noop';

import AppError from '../AppError';
import {encodeVoice, MAX_VOICE_DURATION_MS, VOICE_SAMPLE_RATE_HZ} from '../codecs/voice';
import {SECOND_MS} from '../timeUnits';
import {runWithErrorCode} from './errorCodes';
import {createYieldToEventLoop} from './timeSlicing';

// A shorter press is an accidental tap.
const MIN_HELD_MS = 500;
// A recorder's start latency is below this. More missing audio means an interruption, such as a call.
const MAX_MISSING_MS = SECOND_MS;
// About -72 dB of full scale, which is below the noise of a working microphone.
const MIN_AUDIBLE_DEVIATION = 8;
const SAMPLES_PER_MS = VOICE_SAMPLE_RATE_HZ / SECOND_MS;

const assertUninterrupted = (samples, heldMs) => {
  const recordedMs = samples.length / SAMPLES_PER_MS;
  const expectedMs = Math.min(heldMs, MAX_VOICE_DURATION_MS);
  if (recordedMs === 0 || expectedMs - recordedMs > MAX_MISSING_MS) {
    throw new RangeError(`recording must last about ${expectedMs} ms, got ${recordedMs}`);
  }
};

/** A muted or blocked microphone delivers a constant value, which need not be 0. */
const assertAudible = samples => {
  if (samples.every(sample => Math.abs(sample - samples[0]) < MIN_AUDIBLE_DEVIATION)) {
    const message = `samples must vary by at least ${MIN_AUDIBLE_DEVIATION}`;
    throw new AppError('RECORDING_SILENT', message);
  }
};

export const createRecording = ({audioRecorder, clock}) => {
  // A press and its release can both arrive before the recorder has started.
  const recorderMutex = new Mutex();
  let activeRecording = null;

  const runOnRecorder = (operationName, operation) =>
    runWithErrorCode('RECORDING_FAILED', operationName, () =>
      recorderMutex.runExclusive(operation),
    );

  const releaseRecording = () => {
    const recording = activeRecording;
    activeRecording = null;
    if (recording?.hasStarted) {
      clock.clearTimeout(recording.limitTimerId);
    }
    return recording;
  };

  const cancelRecording = () => {
    const recording = releaseRecording();
    return runOnRecorder('cancelRecording', async () => {
      if (recording?.hasStarted) {
        await audioRecorder.cancelRecording();
      }
    });
  };

  /** `onLimitReached` fires once, after MAX_VOICE_DURATION_MS; the caller then finishes. */
  const startRecording = ({onProgress = noop, onLimitReached = noop} = {}) => {
    const replacedRecording = releaseRecording();
    const recording = {hasStarted: false};
    activeRecording = recording;

    const reportProgress = ({elapsedMs, level}) => {
      if (recording === activeRecording) {
        onProgress({elapsedMs: Math.min(elapsedMs, MAX_VOICE_DURATION_MS), level});
      }
    };

    return runOnRecorder('startRecording', async () => {
      if (replacedRecording?.hasStarted) {
        await audioRecorder.cancelRecording();
      }
      await audioRecorder.startRecording({onProgress: reportProgress});
      recording.hasStarted = true;
      recording.startedAt = clock.getTime();
      if (recording === activeRecording) {
        recording.limitTimerId = clock.setTimeout(onLimitReached, MAX_VOICE_DURATION_MS);
      }
    });
  };

  /** Returns the encoded note, or null after an accidental tap or when nothing is recording. */
  const finishRecording = async () => {
    const heldMs = activeRecording?.hasStarted ? clock.getTime() - activeRecording.startedAt : 0;
    if (heldMs < MIN_HELD_MS) {
      await cancelRecording();
      return null;
    }
    releaseRecording();
    const samples = await runOnRecorder('stopRecording', async () => {
      const recordedSamples = await audioRecorder.stopRecording();
      assertUninterrupted(recordedSamples, heldMs);
      assertAudible(recordedSamples);
      return recordedSamples.subarray(0, MAX_VOICE_DURATION_MS * SAMPLES_PER_MS);
    });
    return encodeVoice(samples, {yieldToEventLoop: createYieldToEventLoop(clock)});
  };

  return {startRecording, finishRecording, cancelRecording};
};
