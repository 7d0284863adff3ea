/**
 * The two-dimensional discrete cosine transform (DCT) of a block of envelopes, as in JPEG for
 * pixels. Envelopes change smoothly over time and frequency, so few coefficients are far from zero.
 */
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import unzip from 'lodash/unzip';

import {computeInBatches} from '../batches';
import {BAND_COUNT} from './bands';
import {computeDotProduct} from './vectors';

const BLOCK_FRAMES = 8;
const BLOCKS_PER_BATCH = 10;
const SILENT_ENVELOPE = new Array(BAND_COUNT).fill(0);

export const BLOCK_COEFFICIENT_COUNT = BLOCK_FRAMES * BAND_COUNT;

const createDctMatrix = size =>
  times(size, frequency => {
    const scale = Math.sqrt((frequency === 0 ? 1 : 2) / size);
    return times(size, index => scale * Math.cos((Math.PI * frequency * (index + 0.5)) / size));
  });

const FORWARD_MATRICES = [createDctMatrix(BAND_COUNT), createDctMatrix(BLOCK_FRAMES)];
// The matrices are orthonormal, so the inverse is the transpose.
const INVERSE_MATRICES = FORWARD_MATRICES.map(unzip);

/** Multiplies every row by `matrix`, and returns the results as columns. */
const transformRows = (rows, matrix) =>
  matrix.map(weights => rows.map(row => computeDotProduct(row, weights)));

const transformBlock = (rows, [bandMatrix, timeMatrix]) =>
  transformRows(transformRows(rows, bandMatrix), timeMatrix);

export const getBlockCount = frameCount => Math.ceil(frameCount / BLOCK_FRAMES);

/** Returns for each block its coefficients: BLOCK_FRAMES rows of BAND_COUNT, in one array. */
export const convertEnvelopesToBlocks = (envelopes, yieldToEventLoop) =>
  computeInBatches(
    {count: getBlockCount(envelopes.length), batchSize: BLOCKS_PER_BATCH, yieldToEventLoop},
    blockIndex => {
      const getRow = rowIndex => envelopes[blockIndex * BLOCK_FRAMES + rowIndex] ?? SILENT_ENVELOPE;
      return transformBlock(times(BLOCK_FRAMES, getRow), FORWARD_MATRICES).flat();
    },
  );

export const convertBlocksToEnvelopes = async (blocks, frameCount, yieldToEventLoop) => {
  const envelopesByBlock = await computeInBatches(
    {count: blocks.length, batchSize: BLOCKS_PER_BATCH, yieldToEventLoop},
    blockIndex => transformBlock(chunk(blocks[blockIndex], BAND_COUNT), INVERSE_MATRICES),
  );
  return envelopesByBlock.flat().slice(0, frameCount);
};
