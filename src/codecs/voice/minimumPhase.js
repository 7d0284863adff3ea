/**
 * The stream has no phases, and harmonics that all start together sound like a buzzer. The vocal
 * tract is close to a "minimum phase" filter, whose phases follow from its log amplitudes alone:
 * they are the sine series with the same weights (the cepstrum) as the cosine series of the latter.
 * That relation is linear, so it is one matrix.
 */
import range from 'lodash/range';
import times from 'lodash/times';

import {BAND_COUNT, getBandHz, getBandPosition} from './bands';
import {VOICE_SAMPLE_RATE_HZ} from './frames';
import {computeDotProduct, interpolateAt} from './vectors';

const GRID_POINT_COUNT = 64;
const SERIES_ORDERS = range(1, 32);

const getAngle = (order, hz) => (2 * Math.PI * order * hz) / VOICE_SAMPLE_RATE_HZ;

export const createPhaseMatrix = () => {
  const gridSpacingHz = VOICE_SAMPLE_RATE_HZ / 2 / GRID_POINT_COUNT;
  const gridHz = times(GRID_POINT_COUNT, index => (index + 0.5) * gridSpacingHz);
  const cosinesByOrder = SERIES_ORDERS.map(order =>
    gridHz.map(hz => (2 * Math.cos(getAngle(order, hz))) / GRID_POINT_COUNT),
  );
  const cepstrumByBand = times(BAND_COUNT, bandIndex => {
    const unitEnvelope = times(BAND_COUNT, index => (index === bandIndex ? 1 : 0));
    const gridValues = gridHz.map(hz => interpolateAt(unitEnvelope, getBandPosition(hz)));
    return cosinesByOrder.map(cosines => computeDotProduct(gridValues, cosines));
  });
  return times(BAND_COUNT, bandIndex => {
    const sines = SERIES_ORDERS.map(order => Math.sin(getAngle(order, getBandHz(bandIndex))));
    return cepstrumByBand.map(cepstrum => -computeDotProduct(cepstrum, sines));
  });
};

/** Returns the phase in radians at each band. */
export const computeBandPhases = (phaseMatrix, logAmplitudes) =>
  phaseMatrix.map(weights => computeDotProduct(weights, logAmplitudes));
