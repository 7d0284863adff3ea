import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import {useOwnMessageListener} from '../useOwnMessageListener';

/** Within this fraction of its height from the end, the list follows new messages. */
export const END_THRESHOLD = 0.2;

/** Tracks whether the user has scrolled away from the end, and returns there when they send. */
export const useEndAnchor = ({listRef, thread}) => {
  const isFocused = useIsFocused();
  const [isAtEnd, setAtEnd] = useState(true);

  const scrollToEnd = () => listRef.current.scrollToEnd({animated: !isAtEnd});
  useOwnMessageListener(thread, scrollToEnd);

  // A hidden screen has no layout, so it cannot follow the messages that arrive meanwhile.
  const restoreEndPosition = useEffectEvent(() => isAtEnd && scrollToEnd());
  useEffect(() => {
    if (isFocused) {
      restoreEndPosition();
    }
  }, [isFocused]);

  const handleScroll = ({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) => {
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setAtEnd(endDistance <= END_THRESHOLD * layoutMeasurement.height);
  };

  return {isAtEnd, scrollToEnd, handleScroll};
};
