import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';

import {logFailure, showFailure} from '../redux/app';

/**
 * `runCommand(thunk, {onSuccess, onError})` dispatches a thunk and never rejects.
 * A failure goes to `onError` if given, and otherwise to the notice bar, as the demo's refusal
 * always does.
 */
export const useCommand = () => {
  const dispatch = useDispatch();
  const [pendingCount, setPendingCount] = useState(0);

  const runCommand = useCallback(
    async (thunk, {onSuccess, onError} = {}) => {
      setPendingCount(count => count + 1);
      try {
        const result = await dispatch(thunk);
        onSuccess?.(result);
      } catch (error) {
        if (onError && error.code !== 'DEMO_READ_ONLY') {
          dispatch(logFailure(error));
          onError(error);
        } else {
          dispatch(showFailure(error));
        }
      } finally {
        setPendingCount(count => count - 1);
      }
    },
    [dispatch],
  );

  return {runCommand, isPending: pendingCount > 0};
};
