import {useEffect, useEffectEvent, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectSentCount} from '../../redux/threads';

/** Calls `listener` when the user sends a message to `thread`, from this or any other screen. */
export const useOwnMessageListener = (thread, listener) => {
  const sentCount = useSelector(state => selectSentCount(state, thread));
  const [initialCount] = useState(sentCount);
  const callListener = useEffectEvent(listener);

  useEffect(() => {
    if (sentCount > initialCount) {
      callListener();
    }
  }, [initialCount, sentCount]);
};
