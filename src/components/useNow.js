import {useEffect, useReducer} from 'react';

import {SECOND_MS} from '../timeUnits';
import {useServices} from './ServicesContext';

/** Returns the current time, and re-renders the component every `intervalMs`. */
export const useNow = (intervalMs = 20 * SECOND_MS) => {
  const {clock} = useServices();
  const [tickCount, countTick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timerId = clock.setTimeout(countTick, intervalMs);
    return () => clock.clearTimeout(timerId);
  }, [clock, intervalMs, tickCount]);

  return clock.getTime();
};
