import {useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';

import {selectIsForeground} from '../redux/app';
import {SECOND_MS} from '../timeUnits';
import {useServices} from './ServicesContext';

/** Returns the current time, and re-renders the component every `intervalMs` in the foreground. */
export const useNow = (intervalMs = 20 * SECOND_MS) => {
  const {clock} = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [tickCount, incrementTickCount] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const timerId = clock.setTimeout(incrementTickCount, intervalMs);
    return () => clock.clearTimeout(timerId);
  }, [clock, intervalMs, isForeground, tickCount]);

  return clock.getTime();
};
