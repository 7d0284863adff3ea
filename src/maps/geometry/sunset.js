import {getTimes} from 'suncalc';

/**
 * Returns the time of sunset at `point` on the solar day of `nowMs`, for a flat horizon, or null
 * during the polar day and night.
 */
export const getSunsetTime = ({latitude, longitude}, nowMs) =>
  getTimes(new Date(nowMs), latitude, longitude).sunset?.getTime() ?? null;

export const isNight = ({latitude, longitude}, nowMs) => {
  const {sunrise, sunset, alwaysDown} = getTimes(new Date(nowMs), latitude, longitude);
  return sunrise && sunset
    ? nowMs < sunrise.getTime() || nowMs > sunset.getTime()
    : Boolean(alwaysDown);
};
