import {useEffect, useEffectEvent, useRef} from 'react';
import {useSelector} from 'react-redux';

import {selectMessage, selectThread} from '../../redux/messages';

/** Calls `listener` when the user adds a message to `thread`, from this or any other screen. */
export const useOwnMessageListener = (thread, listener) => {
  const newestId = useSelector(state => selectThread(state, thread).localIds.at(-1) ?? 0);
  const isOwn = useSelector(state => selectMessage(state, newestId)?.isOwn);
  const previousIdRef = useRef(newestId);
  const callListener = useEffectEvent(listener);

  useEffect(() => {
    // A lower localId means that the newest message was cancelled.
    if (isOwn && newestId > previousIdRef.current) {
      callListener();
    }
    previousIdRef.current = newestId;
  }, [isOwn, newestId]);
};
