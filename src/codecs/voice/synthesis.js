// Repeats the period of each segment at its pitch, and cross-fades from one segment to the next.
import times from 'lodash/times';
import {computeInBatches} from '../batches';
import {FRAME_SAMPLES, VOICE_SAMPLE_RATE_HZ} from './frames';
import {createPeriodSynthesizer, readPeriod} from './periodSynthesis';
import {SEGMENTS_PER_FRAME, getSegment} from './segments';

const SEGMENT_SAMPLES = FRAME_SAMPLES / SEGMENTS_PER_FRAME;
// A fade overhangs its segment by half a segment on each side.
const FADE_SAMPLES = 2 * SEGMENT_SAMPLES;
const OVERHANG_SAMPLES = SEGMENT_SAMPLES / 2;
const PEAK_SAMPLE = 26000;
// Keeps a nearly silent note quiet.
const MAX_GAIN = 5000;
const SEGMENTS_PER_BATCH = 16;

const VOICED_FADE = times(FADE_SAMPLES, index => Math.sin((Math.PI * index) / FADE_SAMPLES) ** 2);
// Overlapping noises add up in power, not in amplitude.
const UNVOICED_FADE = VOICED_FADE.map(Math.sqrt);

const addFadedPeriods = (output, {period, fade, startCycles, cyclesPerSample}) => {
  for (let index = 0; index < FADE_SAMPLES; index++) {
    output[index] += fade[index] * readPeriod(period, startCycles + index * cyclesPerSample);
  }
};

const normalizeVolume = async (samples, yieldToEventLoop) => {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, sample, -sample), 0);
  await yieldToEventLoop();
  const gain = Math.min(MAX_GAIN, PEAK_SAMPLE / peak);
  return new Int16Array(samples.length).map((_, index) => gain * samples[index]);
};

/** `frames` is `{pitchTrack, envelopes}`. */
export const synthesizeSpeech = async (frames, yieldToEventLoop) => {
  const segmentCount = frames.envelopes.length * SEGMENTS_PER_FRAME;
  const output = new Float64Array(segmentCount * SEGMENT_SAMPLES + 2 * OVERHANG_SAMPLES);
  const synthesizePeriod = createPeriodSynthesizer();
  // Carried from segment to segment, so that their waveforms line up where they meet.
  let elapsedCycles = 0;

  const addSegment = segmentIndex => {
    const segment = getSegment(frames, segmentIndex);
    const cyclesPerSample = segment.pitchHz / VOICE_SAMPLE_RATE_HZ;
    if (segment.envelope.some(loudness => loudness > 0)) {
      addFadedPeriods(output.subarray(segmentIndex * SEGMENT_SAMPLES), {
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
  return normalizeVolume(output.subarray(OVERHANG_SAMPLES, -OVERHANG_SAMPLES), yieldToEventLoop);
};
