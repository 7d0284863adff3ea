import {useCallback, useEffect, useState} from 'react';

import {useServices} from '../../../components/ServicesContext';
import {useCommand} from '../../../components/useCommand';
import {loadPagesUntilMessage} from '../../../redux/threads';

// After a page is prepended, FlashList corrects its offset and ignores scroll events for 100 ms.
const SCROLL_DELAY_MS = 120;
const HIGHLIGHT_DURATION_MS = 2000;

/** `jumpToMessage(localId)` loads the message's page, scrolls to it and highlights it. */
export const useMessageJump = ({listRef, thread}) => {
  const {clock} = useServices();
  const {runCommand} = useCommand();
  // An object, so that a second jump to the same message is a change too.
  const [target, setTarget] = useState(null);

  const jumpToMessage = useCallback(
    localId =>
      runCommand(loadPagesUntilMessage(thread, localId), {onSuccess: () => setTarget({localId})}),
    [runCommand, thread],
  );

  useEffect(() => {
    if (!target) {
      return undefined;
    }
    const scrollToTarget = () =>
      listRef.current.scrollToItem({item: target.localId, viewPosition: 0.3, animated: false});
    const timerIds = [
      clock.setTimeout(scrollToTarget, SCROLL_DELAY_MS),
      clock.setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS),
    ];
    return () => timerIds.forEach(timerId => clock.clearTimeout(timerId));
  }, [clock, listRef, target]);

  return {jumpToMessage, highlightedId: target?.localId};
};
