import {useEffect, useReducer} from 'react';

// The clock, the radio log and the phones' stores change too often to report each change.
const POLL_INTERVAL_MS = 500;

/** Re-renders the component when a control changes, and every POLL_INTERVAL_MS. */
export const usePreviewUpdates = preview => {
  const [, requestRender] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const unsubscribe = preview.onChange(requestRender);
    const intervalId = setInterval(requestRender, POLL_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [preview]);
};
