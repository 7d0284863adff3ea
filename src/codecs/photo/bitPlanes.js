/**
 * Codes the coefficients from the largest to the smallest, one bit plane at a time. A plane reveals
 * the coefficients that reach its threshold, and adds one bit of precision to the earlier ones.
 * The same functions encode and decode; see rangeCoder.js.
 *
 * A `plane` is `{coder, models, planeIndex, threshold}`.
 */
import {codeExpGolomb, codeUnary, getBitLength} from '../integerCoding';
import {getExtraBitsForOne} from '../rangeCoder';
import {MAX_PLANE_COUNT, createModels, getSignModel, getSignificanceModel} from './models';
import {addSignificant, createSignificanceMaps} from './significanceMaps';
import {getCutoff, getThreshold} from './thresholds';

const ISOLATED_COST_BITS = 8;

const codeSign = ({coder, models, threshold}, map, index) => {
  const {width, coefficients} = map.subband;
  const x = index % width;
  const y = Math.floor(index / width);
  const isNegative = coder.codeBit(getSignModel(models, map, x, y), coefficients[index] < 0);
  if (!coder.isExhausted()) {
    addSignificant(map, x, y, isNegative ? -1 : 1, threshold);
  }
};

/** Codes one bit per pending candidate. A significant one appends its neighbors to the list. */
const codeCandidates = (plane, map) => {
  const {coder, models} = plane;
  const {subband, signs, candidateIndices} = map;
  for (; map.codedCandidateCount < candidateIndices.length; map.codedCandidateCount++) {
    const index = candidateIndices[map.codedCandidateCount];
    if (signs[index] === 0 && !coder.isExhausted()) {
      const model = getSignificanceModel(models, map, index);
      const coefficient = subband.coefficients[index];
      const isSignificant =
        coefficient !== 0 && Math.abs(coefficient) >= getCutoff(plane, getExtraBitsForOne(model));
      if (coder.codeBit(model, isSignificant)) {
        codeSign(plane, map, index);
      }
    }
  }
};

/** Counts the isolated coefficients before the next that reaches `cutoff`; null if none does. */
const measureGap = ({subband, activities}, startIndex, cutoff) => {
  const {coefficients, peakMagnitude} = subband;
  const endIndex = peakMagnitude < cutoff ? 0 : coefficients.length;
  let gap = 0;
  for (let index = startIndex; index < endIndex; index++) {
    if (activities[index] === 0) {
      if (Math.abs(coefficients[index]) >= cutoff) {
        return gap;
      }
      gap += 1;
    }
  }
  return null;
};

/** Returns the index of the isolated coefficient after `gap` others; null in a corrupt stream. */
const skipGap = ({activities}, startIndex, gap) => {
  const {length} = activities;
  let skippedCount = 0;
  for (let index = startIndex; index < length; index++) {
    if (activities[index] === 0) {
      if (skippedCount === gap) {
        return index;
      }
      skippedCount += 1;
    }
  }
  return null;
};

const codeNextIsolatedIndex = (plane, map, startIndex) => {
  const {coder, models} = plane;
  const gap = measureGap(map, startIndex, getCutoff(plane, ISOLATED_COST_BITS));
  if (!coder.codeBit(models.hasIsolated, gap !== null)) {
    return null;
  }
  const lengthModels = models.gapLengthByDepth[map.subband.depth];
  return skipGap(map, startIndex, codeExpGolomb(coder, lengthModels, gap));
};

/** Few isolated coefficients are significant, so the gaps between those are coded. */
const codeIsolated = (plane, map) => {
  // Other subbands may have added candidates since the first pass.
  codeCandidates(plane, map);
  let index = codeNextIsolatedIndex(plane, map, 0);
  while (index !== null) {
    codeSign(plane, map, index);
    codeCandidates(plane, map);
    index = codeNextIsolatedIndex(plane, map, index + 1);
  }
};

/** Halves the uncertainty of each coefficient that became significant in an earlier plane. */
const codeRefinements = ({coder, models, threshold}, {subband, significants}) => {
  for (const significant of significants.filter(({uncertainty}) => uncertainty > threshold)) {
    const midpoint = significant.minMagnitude + threshold;
    const magnitude = Math.abs(subband.coefficients[significant.index]);
    const isInUpperHalf = coder.codeBit(models.refinement, magnitude >= midpoint);
    if (coder.isExhausted()) {
      return;
    }
    significant.minMagnitude = isInUpperHalf ? midpoint : significant.minMagnitude;
    significant.uncertainty = threshold;
  }
};

// In order of the image quality gained per bit.
const PASSES = [codeCandidates, codeIsolated, codeRefinements];

const codePlane = async (plane, maps, yieldToEventLoop) => {
  for (const map of maps) {
    map.codedCandidateCount = 0;
  }
  for (const codePass of PASSES) {
    for (const map of maps) {
      if (plane.coder.isExhausted()) {
        return;
      }
      codePass(plane, map);
      await yieldToEventLoop();
    }
  }
};

/** Codes `subbands` until `coder` is exhausted, and returns their significance maps. */
export const codeBitPlanes = async (coder, subbands, stepIndex, yieldToEventLoop) => {
  const models = createModels();
  const maps = createSignificanceMaps(subbands);
  const planeCounts = subbands.map(({depth, peakMagnitude}) => {
    const planeCount = getBitLength(Math.floor(peakMagnitude / getThreshold(stepIndex, 0)));
    return codeUnary(coder, models.planeCountByDepth[depth], planeCount, MAX_PLANE_COUNT);
  });

  for (let planeIndex = Math.max(...planeCounts) - 1; planeIndex >= 0; planeIndex--) {
    const plane = {coder, models, planeIndex, threshold: getThreshold(stepIndex, planeIndex)};
    const activeMaps = maps.filter((_, subbandIndex) => planeIndex < planeCounts[subbandIndex]);
    await codePlane(plane, activeMaps, yieldToEventLoop);
  }
  return maps;
};
