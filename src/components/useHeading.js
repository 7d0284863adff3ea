import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsGranted} from '../redux/permissions';
import {watchHeading} from '../redux/positions';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Returns {degrees, isCalibrated}, or null until the phone reports it. One without a sensor never does. */
export const useHeading = () => {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const isGranted = useSelector(state => selectIsGranted(state, 'location'));
  const [heading, setHeading] = useState(null);
  const isWatching = isVisible && isGranted;
  useEffect(
    () => (isWatching ? dispatch(watchHeading(setHeading)) : undefined),
    [dispatch, isWatching],
  );
  return heading;
};
