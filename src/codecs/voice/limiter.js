/**
 * A note is normalized to its loudest frame, so one click or knock would make the speech quiet.
 * The limiter attenuates peaks that are too short to be a syllable.
 */

import {computeInBatches} from '../batches';
import {FRAME_SAMPLES} from './frames';

// In speech, more than MAX_TRANSIENT_FRAMES frames peak within HEADROOM_FACTOR of the loudest.
const MAX_TRANSIENT_FRAMES = 6;
const HEADROOM_FACTOR = 1.75;
const FRAMES_PER_BATCH = 100;

const getFrame = (samples, frameIndex) =>
  samples.subarray(frameIndex * FRAME_SAMPLES, (frameIndex + 1) * FRAME_SAMPLES);

const getPeak = frame => Math.max(Math.max.apply(null, frame), -Math.min.apply(null, frame));

/** Scales down, in place, each frame of `samples` whose peak is far above those of the speech. */
export const limitTransients = async (samples, frameCount, yieldToEventLoop) => {
  const peaks = await computeInBatches(
    {count: frameCount, batchSize: FRAMES_PER_BATCH, yieldToEventLoop},
    frameIndex => getPeak(getFrame(samples, frameIndex)),
  );
  const descendingPeaks = [...peaks].sort((first, second) => second - first);
  const maxPeak = HEADROOM_FACTOR * (descendingPeaks[MAX_TRANSIENT_FRAMES] ?? Infinity);
  peaks.forEach((peak, frameIndex) => {
    if (peak > maxPeak) {
      const frame = getFrame(samples, frameIndex);
      frame.set(frame.map(sample => (sample * maxPeak) / peak));
    }
  });
};
