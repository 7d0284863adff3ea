import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useIsScreenVisible} from '../../../components/useIsScreenVisible';
import {useNow} from '../../../components/useNow';
import {useOwnFix} from '../../../components/useOwnFix';
import {isFixCurrent} from '../../../maps/geometry/fixes';
import {selectIsGranted} from '../../../redux/permissions';
import {watchLocationEnabled} from '../../../redux/positions';

export const LOCATION_STATUS_ICONS = {
  denied: 'map-marker-off',
  off: 'crosshairs-off',
  waiting: 'crosshairs-question',
};

export const canLocate = status => status === 'waiting' || status === 'ready';

/**
 * Tracks this phone's location while the screen is visible.
 * Returns 'denied', 'off', 'waiting' or, once there is a current fix, 'ready'.
 */
export const useLocationStatus = () => {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const isGranted = useSelector(state => selectIsGranted(state, 'location'));
  const hasCurrentFix = isFixCurrent(useOwnFix(), useNow());
  const [isEnabled, setEnabled] = useState(true);
  const lacksFix = isVisible && isGranted && !hasCurrentFix;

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
