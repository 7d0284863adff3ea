import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectOwnFix, trackLocation} from '../redux/location';
import {selectIsGranted} from '../redux/permissions';

/** Returns this phone's fix or null, and keeps it current while `isNeeded` in the foreground. */
export const useTrackedFix = isNeeded => {
  const dispatch = useDispatch();
  const canTrack = useSelector(
    state => state.app.isForeground && selectIsGranted(state, 'location'),
  );
  const isTracking = isNeeded && canTrack;

  useEffect(() => (isTracking ? dispatch(trackLocation()) : undefined), [dispatch, isTracking]);

  return useSelector(selectOwnFix);
};

/** Like `useTrackedFix`, for as long as the calling screen is focused. */
export const useOwnFix = () => useTrackedFix(useIsFocused());
