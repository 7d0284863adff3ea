// The probability models of the photo stream. Integers alone decide which one codes a bit.
import times from 'lodash/times';

import {getBitLength} from '../integerCoding';
import {createBitModel, createBitModels} from '../rangeCoder';
import {getSign} from './significanceMaps';
import {LEVEL_COUNT} from './wavelet';

export const MAX_PLANE_COUNT = 14;

// Initial percentages of 1 bits, counted on sample photos.
const LUMA_SIGNIFICANCE_PCTS = [1, 1, 2, 3, 6, 9, 13, 16, 29, 44, 53, 60, 65, 70];
const CHROMA_SIGNIFICANCE_PCTS = [1, 1, 1, 1, 2, 8, 12, 20, 27, 36, 43, 52, 60, 65];
const DIRECTIONAL_NEGATIVE_PCTS = [64, 84, 84, 31, 50, 69, 16, 16, 36];
const OTHER_NEGATIVE_PCTS = [72, 58, 56, 57, 50, 43, 44, 42, 28];
const GAP_LENGTH_PCTS = [98, 98, 98, 97, 96, 94, 88, 80, 66, 55, 45, 35, 30, 25, 25, 25, 25, 25];

export const createModels = () => ({
  planeCountByDepth: times(LEVEL_COUNT, () => times(MAX_PLANE_COUNT, () => createBitModel(70, 2))),
  lumaSignificance: createBitModels(LUMA_SIGNIFICANCE_PCTS, 64),
  chromaSignificance: createBitModels(CHROMA_SIGNIFICANCE_PCTS, 64),
  directionalSign: createBitModels(DIRECTIONAL_NEGATIVE_PCTS, 32),
  otherSign: createBitModels(OTHER_NEGATIVE_PCTS, 32),
  hasIsolated: createBitModel(50, 8),
  // Coarser subbands have shorter gaps, so their models start further into the table.
  gapLengthByDepth: times(LEVEL_COUNT, depth =>
    createBitModels(GAP_LENGTH_PCTS.slice(LEVEL_COUNT - 1 - depth), 8),
  ),
  refinement: createBitModel(33, 64),
});

export const getSignificanceModel = (models, {subband, activities}, index) => {
  const {lumaSignificance, chromaSignificance} = models;
  // Squaring gives two classes for each doubling of the activity.
  const activityClass = getBitLength(activities[index] * activities[index]);
  return (subband.channel.isChroma ? chromaSignificance : lumaSignificance)[activityClass];
};

/** Signs tend to repeat along an edge and to alternate across it. */
export const getSignModel = (models, map, x, y) => {
  const {alongX, alongY, isDirectional} = map.subband.orientation;
  const alongSum = getSign(map, x - alongX, y - alongY) + getSign(map, x + alongX, y + alongY);
  const acrossSum = getSign(map, x - alongY, y - alongX) + getSign(map, x + alongY, y + alongX);
  const signPattern = 3 * (Math.sign(alongSum) + 1) + Math.sign(acrossSum) + 1;
  return (isDirectional ? models.directionalSign : models.otherSign)[signPattern];
};
