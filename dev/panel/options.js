import clamp from 'lodash/clamp';

import {DEFAULT_SCENARIO_NAME} from '../scenarios';
import {MAX_PHONE_COUNT} from '../simulation/radios';

const MIN_TWO_PHONE_WINDOW_WIDTH = 1100;

/** Reads `?scenario=trip&phones=2&size=320x568`. `phoneSize` is null unless it is given. */
export const readOptions = () => {
  const parameters = new URLSearchParams(window.location.search);
  const defaultPhoneCount = window.innerWidth >= MIN_TWO_PHONE_WINDOW_WIDTH ? 2 : 1;
  const sizeMatch = parameters.get('size')?.match(/^(\d+)x(\d+)$/);
  return {
    scenarioName: parameters.get('scenario')?.trim().toLowerCase() || DEFAULT_SCENARIO_NAME,
    phoneCount: clamp(Number(parameters.get('phones')) || defaultPhoneCount, 1, MAX_PHONE_COUNT),
    phoneSize: sizeMatch ? {width: Number(sizeMatch[1]), height: Number(sizeMatch[2])} : null,
  };
};

export const reloadWithParameter = (name, value) => {
  const url = new URL(window.location.href);
  url.searchParams.set(name, value);
  window.location.assign(url);
};
