import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {useOwnMessageListener} from '../useOwnMessageListener';

/** Within this fraction of its height from the end, the list follows new messages. */
export const END_THRESHOLD = 0.2;

/**
 * Keeps the list at its end until the user scrolls up, and returns there when they send.
 * Call `restoreEndPosition` when the keyboard, a banner or the composer changes the list's height.
 */
export const useEndAnchor = ({listRef, thread}) => {
  const isFocused = useIsFocused();
  const [isAtEnd, setAtEnd] = useState(true);
  const previousOffsetRef = useRef(Infinity);

  const scrollToEnd = () => listRef.current?.scrollToEnd({animated: !isAtEnd});
  useOwnMessageListener(thread, scrollToEnd);

  const restoreEndPosition = () => {
    if (isAtEnd && isFocused) {
      scrollToEnd();
    }
  };

  // A hidden screen cannot follow the messages that arrive meanwhile.
  const handleFocusChange = useEffectEvent(restoreEndPosition);
  useEffect(() => handleFocusChange(), [isFocused]);

  const handleScroll = ({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) => {
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (endDistance <= END_THRESHOLD * layoutMeasurement.height) {
      setAtEnd(true);
    } else if (contentOffset.y < previousOffsetRef.current) {
      setAtEnd(false);
    }
    previousOffsetRef.current = contentOffset.y;
  };

  return {isAtEnd, scrollToEnd, restoreEndPosition, handleScroll};
};
