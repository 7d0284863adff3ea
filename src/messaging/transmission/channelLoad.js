import clamp from 'lodash/clamp';

// The weight of the newest minute. A conversation of a few minutes then causes little slowdown.
const SMOOTHING_WEIGHT = 0.25;
// A minute above this has twice the weight.
const CONGESTED_UTILIZATION_PCT = 60;
// Above this utilization, the factor grows by 1 for each further UTILIZATION_STEP_PCT.
const FREE_UTILIZATION_PCT = 25;
const UTILIZATION_STEP_PCT = 10;
const MAX_SLOWDOWN_FACTOR = 4;

/** Follows the channel utilization that the radio reports, which includes other packs' traffic. */
export const createChannelLoad = () => {
  let meanUtilizationPct = 0;
  return {
    recordTelemetry: ({channelUtilizationPct}) => {
      const weight =
        channelUtilizationPct > CONGESTED_UTILIZATION_PCT ? 2 * SMOOTHING_WEIGHT : SMOOTHING_WEIGHT;
      meanUtilizationPct += weight * (channelUtilizationPct - meanUtilizationPct);
    },
    /** Returns the factor for the intervals of traffic that can wait. A bridge hears both sides. */
    getSlowdownFactor: ({isBridged}) => {
      const excessPct = (isBridged ? 2 : 1) * meanUtilizationPct - FREE_UTILIZATION_PCT;
      return clamp(1 + excessPct / UTILIZATION_STEP_PCT, 1, MAX_SLOWDOWN_FACTOR);
    },
  };
};
