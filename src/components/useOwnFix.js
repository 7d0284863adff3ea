import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectOwnFix, trackLocation} from '../redux/location';
import {selectIsGranted} from '../redux/permissions';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Returns this phone's fix or null, and keeps it current while `isNeeded` on a visible screen. */
export const useOwnFix = (isNeeded = true) => {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const isGranted = useSelector(state => selectIsGranted(state, 'location'));
  const isTracking = isNeeded && isVisible && isGranted;

  useEffect(() => (isTracking ? dispatch(trackLocation()) : undefined), [dispatch, isTracking]);

  return useSelector(selectOwnFix);
};
