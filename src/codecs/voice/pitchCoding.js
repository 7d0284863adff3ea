import clamp from 'lodash/clamp';
import {codeUnary, codeUniformBit} from '../integerCoding';
import {createBitModel} from '../rangeCoder';
import {MAX_PITCH_INDEX, UNVOICED} from './pitchScale';

const INITIAL_PITCH_INDEX = 20;
const PRIOR_BIT_COUNT = 16;

const createModels = (voicedPct, changePcts) => ({
  voicing: createBitModel(voicedPct, PRIOR_BIT_COUNT),
  change: changePcts.map(pct => createBitModel(pct, PRIOR_BIT_COUNT)),
});

const codeChange = (coder, models, change) => {
  const magnitude = codeUnary(coder, models, Math.abs(change), MAX_PITCH_INDEX);
  return magnitude > 0 && codeUniformBit(coder, change < 0) ? -magnitude : magnitude;
};

/** Codes whether each frame is voiced and, if so, its change from the last voiced frame. */
export const codePitchTrack = (coder, pitchTrack) => {
  const modelsAfterVoiced = createModels(92, [45, 30, 50]);
  const modelsAfterUnvoiced = createModels(10, [85, 75]);
  let models = modelsAfterUnvoiced;
  let lastPitchIndex = INITIAL_PITCH_INDEX;

  return pitchTrack.map(pitchIndex => {
    if (!coder.codeBit(models.voicing, pitchIndex !== UNVOICED)) {
      models = modelsAfterUnvoiced;
      return UNVOICED;
    }
    const change = codeChange(coder, models.change, pitchIndex - lastPitchIndex);
    lastPitchIndex = clamp(lastPitchIndex + change, 1, MAX_PITCH_INDEX);
    models = modelsAfterVoiced;
    return lastPitchIndex;
  });
};
