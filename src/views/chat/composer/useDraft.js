import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import AppError from '../../../AppError';
import {useServices} from '../../../components/ServicesContext';
import {useIsScreenVisible} from '../../../components/useIsScreenVisible';
import {getDraft, saveDraft} from '../../../redux/threads';

const SAVE_DELAY_MS = 1000;

// The text stays in the input, and sending it reports the same failure.
const ignoreAppError = error => {
  if (!(error instanceof AppError)) {
    throw error;
  }
};

/** The composer's text. It is saved after a pause in typing, and when the thread leaves view. */
export const useDraft = thread => {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const isVisible = useIsScreenVisible();
  const [text, setRenderedText] = useState('');
  const textRef = useRef('');
  const saveTimerRef = useRef(null);

  const flushDraft = useCallback(() => {
    if (saveTimerRef.current !== null) {
      clock.clearTimeout(saveTimerRef.current);
      saveTimerRef.current = null;
      dispatch(saveDraft(thread, textRef.current)).catch(ignoreAppError);
    }
  }, [clock, dispatch, thread]);

  const setText = newText => {
    textRef.current = newText;
    setRenderedText(newText);
    clock.clearTimeout(saveTimerRef.current);
    saveTimerRef.current = clock.setTimeout(flushDraft, SAVE_DELAY_MS);
  };

  useEffect(() => {
    const restoreText = storedText => {
      textRef.current ||= storedText;
      setRenderedText(textRef.current);
    };
    dispatch(getDraft(thread)).then(restoreText, ignoreAppError);
  }, [dispatch, thread]);

  // The cleanup runs on unmount, and when the screen or the app loses focus.
  useEffect(() => flushDraft, [flushDraft, isVisible]);

  return {text, setText, getLatestText: () => textRef.current, flushDraft};
};
