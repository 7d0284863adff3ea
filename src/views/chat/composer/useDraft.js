import isFunction from 'lodash/isFunction';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import AppError from '../../../AppError';
import {useServices} from '../../../components/ServicesContext';
import {useIsScreenVisible} from '../../../components/useIsScreenVisible';

const SAVE_DELAY_MS = 1000;

// The draft stays in the composer, and sending it reports the same failure.
const ignoreAppError = error => {
  if (!(error instanceof AppError)) {
    throw error;
  }
};

/**
 * A value of the composer, which is saved after a pause and when the thread leaves view.
 * `loadValue(thread)` and `saveValue(thread, value)` are thunks.
 */
export const useDraft = (thread, {emptyValue, loadValue, saveValue}) => {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const isVisible = useIsScreenVisible();
  const [value, setRenderedValue] = useState(emptyValue);
  const valueRef = useRef(emptyValue);
  const saveTimerRef = useRef(null);

  const flushDraft = useCallback(() => {
    if (saveTimerRef.current !== null) {
      clock.clearTimeout(saveTimerRef.current);
      saveTimerRef.current = null;
      dispatch(saveValue(thread, valueRef.current)).catch(ignoreAppError);
    }
  }, [clock, dispatch, saveValue, thread]);

  /** Like a setter of `useState`, this takes a value or a function of the latest value. */
  const setValue = useCallback(
    update => {
      valueRef.current = isFunction(update) ? update(valueRef.current) : update;
      setRenderedValue(valueRef.current);
      clock.clearTimeout(saveTimerRef.current);
      saveTimerRef.current = clock.setTimeout(flushDraft, SAVE_DELAY_MS);
    },
    [clock, flushDraft],
  );

  useEffect(() => {
    const restoreValue = storedValue => {
      valueRef.current ||= storedValue;
      setRenderedValue(valueRef.current);
    };
    dispatch(loadValue(thread)).then(restoreValue, ignoreAppError);
  }, [dispatch, loadValue, thread]);

  useEffect(() => {
    // The cleanup runs on unmount, and when `isVisible` changes.
    return () => flushDraft();
  }, [flushDraft, isVisible]);

  return {value, setValue, getLatestValue: () => valueRef.current, flushDraft};
};
