import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useServices} from '../../../components/ServicesContext';
import {clearJumpTarget, unloadTimeline} from '../../../redux/messages';
import {SECOND_MS} from '../../../timeUnits';
import {useOwnMessageListener} from '../useOwnMessageListener';
import {CHIP_BOTTOM} from './UnreadChips';

// Within this fraction of its height from the end, the list follows new messages.
const END_THRESHOLD = 0.2;
const FOLLOW_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  // An animation would fall behind a burst of messages or the opening keyboard.
  animateAutoScrollToBottom: false,
};
const KEEP_POSITION = {startRenderingFromBottom: true};
const TARGET_OFFSET = {viewOffset: -(CHIP_BOTTOM + 16)};
const HIGHLIGHT_DURATION_MS = 2 * SECOND_MS;

/** Returns the parameters of `scrollToItem` that restore the current position of `list`. */
const getAnchor = list => {
  const index = Math.max(0, list.getFirstVisibleIndex());
  const rowOffset = list.getFirstItemOffset() + list.getLayout(index).y;
  return {item: list.props.data[index], viewOffset: list.getAbsoluteLastScrollOffset() - rowOffset};
};

/**
 * Keeps the list at its end until the user scrolls up or jumps to a message, and returns there
 * when they send. `listProps` are for the FlashList of `rowIds`.
 */
export const useScrollPosition = ({listRef, thread, timeline, rowIds}) => {
  const {endCursor, targetLocalId} = timeline;
  const dispatch = useDispatch();
  const {clock} = useServices();
  const isFocused = useIsFocused();
  const [initialIndex] = useState(rowIds.indexOf(targetLocalId));
  const [isAtEnd, setAtEnd] = useState(initialIndex === -1 || initialIndex === rowIds.length - 1);
  const previousOffsetRef = useRef(Infinity);
  // Unlike `isAtEnd`, it changes with the first pixels, so that `followGrowth` never resists a drag.
  const hasScrolledUpRef = useRef(false);
  const anchorRef = useRef(null);

  const scrollToNewest = () => {
    if (endCursor) {
      dispatch(unloadTimeline(thread));
    } else {
      listRef.current?.scrollToEnd({animated: false});
    }
  };
  useOwnMessageListener(thread, scrollToNewest);

  // A covered screen cannot follow new messages, and the navigator may discard its layout.
  const restorePosition = useEffectEvent(() => {
    if (rowIds.includes(targetLocalId)) {
      listRef.current.scrollToItem({item: targetLocalId, ...TARGET_OFFSET, animated: false});
    } else if (isAtEnd) {
      scrollToNewest();
    } else if (anchorRef.current) {
      listRef.current.scrollToItem({...anchorRef.current, animated: false});
    }
  });

  useEffect(() => {
    if (isFocused) {
      restorePosition();
    }
  }, [isFocused]);

  useEffect(() => {
    if (targetLocalId === null || !isFocused) {
      return undefined;
    }
    restorePosition();
    const timerId = clock.setTimeout(
      () => dispatch(clearJumpTarget(thread)),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clock.clearTimeout(timerId);
  }, [clock, dispatch, isFocused, targetLocalId, thread]);

  const handleScroll = ({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) => {
    // The last event of a scroll can follow the unmount.
    if (!isFocused || !listRef.current) {
      return;
    }
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isScrollingUp = contentOffset.y < previousOffsetRef.current;
    hasScrolledUpRef.current = endDistance > 1 && (isScrollingUp || hasScrolledUpRef.current);
    if (endDistance <= END_THRESHOLD * layoutMeasurement.height) {
      setAtEnd(endCursor === null);
    } else if (isScrollingUp) {
      setAtEnd(false);
    }
    previousOffsetRef.current = contentOffset.y;
    anchorRef.current = getAnchor(listRef.current);
  };

  // The keyboard, a banner or the composer changes the list's height.
  const followEnd = () => {
    if (isAtEnd && isFocused && targetLocalId === null) {
      scrollToNewest();
    }
  };

  // FlashList alone can stop short of the end after a row is inserted above the last one.
  const handleRowsChange = useEffectEvent(followEnd);
  useEffect(() => handleRowsChange(), [rowIds.length]);

  // A bubble grows when answers or a position arrive, which FlashList does not follow.
  const followGrowth = () => {
    const isFollowing =
      targetLocalId === null ? !hasScrolledUpRef.current : targetLocalId === rowIds.at(-1);
    if (isAtEnd && isFollowing) {
      listRef.current?.scrollToEnd({animated: false});
    }
  };

  const listProps = {
    onContentSizeChange: followGrowth,
    maintainVisibleContentPosition: endCursor ? KEEP_POSITION : FOLLOW_END,
    ...(initialIndex >= 0 && {
      initialScrollIndex: initialIndex,
      initialScrollIndexParams: TARGET_OFFSET,
    }),
  };
  return {isAtEnd, scrollToNewest, followEnd, handleScroll, listProps};
};
