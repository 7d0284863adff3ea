// Repeats the period of each segment at its pitch, and cross-fades from one segment to the next.
import times from 'lodash/times';

import {computeInBatches} from '../batches';
import {FRAME_SAMPLES, VOICE_SAMPLE_RATE_HZ} from './frames';
import {addRepeatedPeriod, createPeriodSynthesizer} from './periodSynthesis';
import {SEGMENTS_PER_FRAME, getSegment} from './segments';

const SEGMENT_SAMPLES = FRAME_SAMPLES / SEGMENTS_PER_FRAME;
// A fade overhangs its segment by half a segment on each side.
const FADE_SAMPLES = 2 * SEGMENT_SAMPLES;
const OVERHANG_SAMPLES = SEGMENT_SAMPLES / 2;
const PEAK_SAMPLE = 26000;
// Keeps a nearly silent note quiet.
const MAX_GAIN = 5000;
// About 60 dB below the loudest band of the note. A quieter segment is left silent.
const MIN_AUDIBLE_LOUDNESS = 0.025;
const SEGMENTS_PER_BATCH = 16;

const VOICED_FADE = times(FADE_SAMPLES, index => Math.sin((Math.PI * index) / FADE_SAMPLES) ** 2);
// Overlapping noises add up in power, not in amplitude.
const UNVOICED_FADE = VOICED_FADE.map(Math.sqrt);

const normalizeVolume = samples => {
  const {length} = samples;
  let peak = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index];
    if (sample > peak || sample < -peak) {
      peak = Math.abs(sample);
    }
  }
  const gain = Math.min(MAX_GAIN, PEAK_SAMPLE / peak);
  const output = new Int16Array(length);
  for (let index = 0; index < length; index++) {
    output[index] = gain * samples[index];
  }
  return output;
};

/** `frames` is `{pitchTrack, envelopes}`. */
export const synthesizeSpeech = async (frames, yieldToEventLoop) => {
  const segmentCount = frames.envelopes.length * SEGMENTS_PER_FRAME;
  const output = new Float64Array(segmentCount * SEGMENT_SAMPLES + 2 * OVERHANG_SAMPLES);
  const synthesizePeriod = createPeriodSynthesizer();
  await yieldToEventLoop();
  // Carried from segment to segment, so that their waveforms line up where they meet.
  let elapsedCycles = 0;

  const addSegment = segmentIndex => {
    const segment = getSegment(frames, segmentIndex);
    const cyclesPerSample = segment.pitchHz / VOICE_SAMPLE_RATE_HZ;
    if (segment.envelope.some(loudness => loudness > MIN_AUDIBLE_LOUDNESS)) {
      addRepeatedPeriod(output.subarray(segmentIndex * SEGMENT_SAMPLES), {
        period: synthesizePeriod(segment),
        fade: segment.isVoiced ? VOICED_FADE : UNVOICED_FADE,
        startCycles: elapsedCycles - OVERHANG_SAMPLES * cyclesPerSample,
        cyclesPerSample,
      });
    }
    elapsedCycles += SEGMENT_SAMPLES * cyclesPerSample;
  };

  await computeInBatches(
    {count: segmentCount, batchSize: SEGMENTS_PER_BATCH, yieldToEventLoop},
    addSegment,
  );
  return normalizeVolume(output.subarray(OVERHANG_SAMPLES, -OVERHANG_SAMPLES));
};
