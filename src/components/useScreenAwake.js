import {useEffect, useId} from 'react';
import {useDispatch} from 'react-redux';

import {addScreenAwakeRequest, removeScreenAwakeRequest} from '../redux/screenAwake';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Prevents auto-lock while the calling screen is visible, for one that is used without a touch. */
export const useScreenAwake = () => {
  const dispatch = useDispatch();
  const id = useId();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    dispatch(addScreenAwakeRequest(id));
    return () => {
      dispatch(removeScreenAwakeRequest(id));
    };
  }, [dispatch, id, isVisible]);
};
