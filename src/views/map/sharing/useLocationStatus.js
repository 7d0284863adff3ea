import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useNow} from '../../../components/useNow';
import {useTrackedFix} from '../../../components/useOwnFix';
import {selectIsGranted} from '../../../redux/permissions';
import {isFixCurrent, watchLocationEnabled} from '../../../redux/positions';

export const LOCATION_STATUS_ICONS = {
  denied: 'map-marker-off',
  off: 'crosshairs-off',
  waiting: 'crosshairs-question',
};

export const canLocate = status => status === 'waiting' || status === 'ready';

/**
 * Tracks this phone's location while `isNeeded`.
 * Returns 'denied', 'off', 'waiting' or, once there is a current fix, 'ready'.
 */
export const useLocationStatus = isNeeded => {
  const dispatch = useDispatch();
  const isGranted = useSelector(state => selectIsGranted(state, 'location'));
  const hasCurrentFix = isFixCurrent(useTrackedFix(isNeeded), useNow());
  const [isEnabled, setEnabled] = useState(true);
  const lacksFix = isNeeded && isGranted && !hasCurrentFix;

  useEffect(
    () => (lacksFix ? dispatch(watchLocationEnabled(setEnabled)) : undefined),
    [dispatch, lacksFix],
  );

  if (!isGranted) {
    return 'denied';
  }
  if (hasCurrentFix) {
    return 'ready';
  }
  return isEnabled ? 'waiting' : 'off';
};
