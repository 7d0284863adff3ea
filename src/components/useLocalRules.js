import {useSelector} from 'react-redux';

import {selectLocalRules} from '../redux/location';
import {MINUTE_MS} from '../timeUnits';
import {useNow} from './useNow';

/** Returns the LocalRules at this phone's position. It does not start the location service. */
export const useLocalRules = () => {
  const now = useNow(MINUTE_MS);
  return useSelector(state => selectLocalRules(state, now));
};
