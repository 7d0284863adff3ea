/**
 * Chooses one pitch candidate, or none, for every frame. A Viterbi search finds the path with the
 * lowest total cost, where weak correlations, pitch jumps and voicing changes each add cost.
 */
import minBy from 'lodash/minBy';

import {PITCH_STEPS_PER_OCTAVE, UNVOICED} from './pitchScale';

const UNVOICED_COST = 0.55;
const VOICING_CHANGE_COST = 0.25;
const JUMP_COST_PER_OCTAVE = 0.7;
// A signal also repeats at twice its period, so the higher of two equal peaks is preferred.
const CORRELATION_WEIGHT = 0.77;
const CORRELATION_WEIGHT_PER_OCTAVE = 0.1;

const getCandidateCost = ({pitchIndex, correlation}) => {
  const octave = pitchIndex / PITCH_STEPS_PER_OCTAVE;
  return 1 - correlation * (CORRELATION_WEIGHT + CORRELATION_WEIGHT_PER_OCTAVE * octave);
};

const getTransitionCost = (fromPitchIndex, toPitchIndex) =>
  (fromPitchIndex === UNVOICED) === (toPitchIndex === UNVOICED)
    ? (JUMP_COST_PER_OCTAVE * Math.abs(toPitchIndex - fromPitchIndex)) / PITCH_STEPS_PER_OCTAVE
    : VOICING_CHANGE_COST;

/** Appends `pitchIndex` to whichever of `paths` reaches it most cheaply. */
const extendBestPath = (paths, pitchIndex, frameCost) => {
  const getCost = path => path.cost + getTransitionCost(path.pitchIndex, pitchIndex) + frameCost;
  const previous = minBy(paths, getCost);
  return {pitchIndex, previous, cost: getCost(previous)};
};

/** Returns the unrounded pitch index of each frame. */
export const choosePitchTrack = candidatesByFrame => {
  let paths = [{pitchIndex: UNVOICED, previous: null, cost: 0}];
  candidatesByFrame.forEach(candidates => {
    const voicedPaths = candidates.map(candidate =>
      extendBestPath(paths, candidate.pitchIndex, getCandidateCost(candidate)),
    );
    paths = [extendBestPath(paths, UNVOICED, UNVOICED_COST), ...voicedPaths];
  });

  const pitchTrack = [];
  for (let path = minBy(paths, 'cost'); path.previous; path = path.previous) {
    pitchTrack.push(path.pitchIndex);
  }
  return pitchTrack.reverse();
};
