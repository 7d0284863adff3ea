import {getSign} from './significanceMaps';
import {getSampleIndex, isInside} from './subbands';

// Small magnitudes are more common, so the best estimate is below the middle of the interval.
const ESTIMATE_FRACTION = 0.35;
const NEIGHBOR_FRACTION = 0.08;

const addToInsignificant = (map, x, y, value) => {
  const {subband} = map;
  if (isInside(subband, x, y) && getSign(map, x, y) === 0) {
    subband.channel.samples[getSampleIndex(subband, x, y)] += value;
  }
};

/** Unsent neighbors probably have the same sign along an edge, and the opposite one across it. */
const estimateNeighbors = (map, x, y, value) => {
  const {alongX, alongY} = map.subband.orientation;
  addToInsignificant(map, x - alongX, y - alongY, value);
  addToInsignificant(map, x + alongX, y + alongY, value);
  addToInsignificant(map, x - alongY, y - alongX, -value);
  addToInsignificant(map, x + alongY, y + alongX, -value);
};

/** Writes the best estimate of each coefficient of `map` into the samples of its channel. */
export const restoreCoefficients = map => {
  const {subband} = map;
  for (const {index, x, y, minMagnitude, uncertainty} of map.significants) {
    const scale = map.signs[index] / subband.gain;
    const magnitude = minMagnitude + ESTIMATE_FRACTION * uncertainty;
    subband.channel.samples[getSampleIndex(subband, x, y)] = scale * magnitude;
    if (subband.orientation.isDirectional) {
      estimateNeighbors(map, x, y, scale * NEIGHBOR_FRACTION * uncertainty);
    }
  }
};
