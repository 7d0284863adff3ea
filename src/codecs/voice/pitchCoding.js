import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';

import {codeUnary} from '../integerCoding';
import {createBitModel, createBitModels} from '../rangeCoder';
import {MAX_PITCH_INDEX, UNVOICED} from './pitchScale';

const INITIAL_PITCH_INDEX = 32;
const PRIOR_BIT_COUNT = 32;

// The initial percentages of the models by the previous frame's trend, counted on sample speech.
const PRIORS_BY_TREND = {
  unvoiced: {voicedPct: 14, changePcts: [91], fallPct: 38},
  falling: {voicedPct: 92, changePcts: [65, 45, 33, 59], fallPct: 72},
  steady: {voicedPct: 93, changePcts: [51, 19, 33, 70], fallPct: 59},
  rising: {voicedPct: 93, changePcts: [71, 35, 52, 56], fallPct: 41},
};

const createModels = ({voicedPct, changePcts, fallPct}) => ({
  voiced: createBitModel(voicedPct, PRIOR_BIT_COUNT),
  change: createBitModels(changePcts, PRIOR_BIT_COUNT),
  fall: createBitModel(fallPct, PRIOR_BIT_COUNT),
});

const codeChange = (coder, models, change) => {
  const magnitude = codeUnary(coder, models.change, Math.abs(change), MAX_PITCH_INDEX);
  return magnitude > 0 && coder.codeBit(models.fall, change < 0) ? -magnitude : magnitude;
};

const getTrend = (previousTrend, change) => {
  // The pitch usually falls after the start of a syllable.
  if (previousTrend === 'unvoiced' || change < 0) {
    return 'falling';
  }
  return change > 0 ? 'rising' : 'steady';
};

/** Codes whether each frame is voiced and, if so, its change from the last voiced frame. */
export const codePitchTrack = (coder, pitchTrack) => {
  const modelsByTrend = mapValues(PRIORS_BY_TREND, createModels);
  let trend = 'unvoiced';
  let lastPitchIndex = INITIAL_PITCH_INDEX;

  return pitchTrack.map(pitchIndex => {
    const models = modelsByTrend[trend];
    if (!coder.codeBit(models.voiced, pitchIndex !== UNVOICED)) {
      trend = 'unvoiced';
      return UNVOICED;
    }
    const change = codeChange(coder, models, pitchIndex - lastPitchIndex);
    trend = getTrend(trend, change);
    lastPitchIndex = clamp(lastPitchIndex + change, 1, MAX_PITCH_INDEX);
    return lastPitchIndex;
  });
};
