/**
 * The CDF 9/7 wavelet transform, in place. One level turns the even samples of every row and column
 * into a half-size image and the odd samples into the detail that this image lacks. The next level
 * repeats that on the half-size image, whose samples are twice as far apart. Most details are near
 * zero, which is what makes a photo compressible.
 */
import {computeInBatches} from '../batches';

const LUMA_SPACINGS = [16, 8, 4, 2, 1];
const CHROMA_SPACINGS = [8, 4, 2, 1];
const LINES_PER_BATCH = 96;

export const LEVEL_COUNT = LUMA_SPACINGS.length;

// Each step adds `weight` times its two neighbors to every even (0) or odd (1) sample.
const FORWARD_STEPS = [
  {parity: 1, weight: -1.586134342},
  {parity: 0, weight: -0.052980119},
  {parity: 1, weight: 0.882911076},
  {parity: 0, weight: 0.443506852},
];
const INVERSE_STEPS = FORWARD_STEPS.map(step => ({...step, weight: -step.weight})).reverse();

/** Returns the distance between the samples of each level of `channel`, coarsest level first. */
export const getLevelSpacings = channel => (channel.isChroma ? CHROMA_SPACINGS : LUMA_SPACINGS);

/** A line is mirrored at its ends: a missing neighbor is replaced by the other one. */
const applyLiftingStep = (samples, {start, end, stride}, {parity, weight}) => {
  let index = start + parity * stride;
  let previous = samples[parity === 0 ? start + stride : start];
  for (const last = end - stride, increment = 2 * stride; index < last; index += increment) {
    const next = samples[index + stride];
    samples[index] += weight * (previous + next);
    previous = next;
  }
  if (index < end) {
    samples[index] += 2 * weight * previous;
  }
};

const transformLevel = async ({width, height, samples}, spacing, steps, yieldToEventLoop) => {
  const transformLines = (size, getLine) =>
    computeInBatches(
      {count: Math.ceil(size / spacing), batchSize: LINES_PER_BATCH, yieldToEventLoop},
      lineIndex => {
        const line = getLine(lineIndex * spacing);
        steps.forEach(step => applyLiftingStep(samples, line, step));
      },
    );

  if (width > spacing) {
    await transformLines(height, y => ({start: y * width, end: (y + 1) * width, stride: spacing}));
  }
  if (height > spacing) {
    await transformLines(width, x => ({start: x, end: samples.length, stride: spacing * width}));
  }
};

export const applyWavelet = async (channel, yieldToEventLoop) => {
  for (const spacing of [...getLevelSpacings(channel)].reverse()) {
    await transformLevel(channel, spacing, FORWARD_STEPS, yieldToEventLoop);
  }
};

export const invertWavelet = async (channel, yieldToEventLoop) => {
  for (const spacing of getLevelSpacings(channel)) {
    await transformLevel(channel, spacing, INVERSE_STEPS, yieldToEventLoop);
  }
};
