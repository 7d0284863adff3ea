import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import map from 'lodash/map';
import {useEffect, useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useCommand} from '../../../components/useCommand';
import {useIsScreenVisible} from '../../../components/useIsScreenVisible';
import {compareCursors} from '../../../protocol/threads';
import {selectMessage} from '../../../redux/messages';
import {selectPack} from '../../../redux/packs';
import {listUnreadCursors, markMessagesRead} from '../../../redux/threads';
import {useOwnMessageListener} from '../useOwnMessageListener';
import {CHIP_BOTTOM} from './UnreadChips';

// Of a row's height, or of the view's if the row is taller, by the edge that cuts the row off.
// A bubble starts with its message, and ends with its buttons and its time.
const MIN_VISIBLE_FRACTIONS = {above: 0.8, below: 0.6};

/** Returns 'above', 'visible' or 'below' for a row of `list`, whose top `coveredHeight` is hidden. */
const getRowVisibility = (list, localId, coveredHeight) => {
  const {y, height} = list.getLayout(list.props.data.indexOf(localId));
  const viewHeight = list.getWindowSize().height;
  const offset = clamp(
    list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset(),
    0,
    Math.max(0, list.getChildContainerDimensions().height - viewHeight),
  );
  // The first row cannot scroll out from under a chip.
  const top = offset === 0 ? 0 : offset + coveredHeight;
  const bottom = offset + viewHeight;
  const visibleHeight = Math.min(y + height, bottom) - Math.max(y, top);
  const side = y < top ? 'above' : 'below';
  const minVisibleHeight = MIN_VISIBLE_FRACTIONS[side] * Math.min(height, bottom - top);
  return visibleHeight >= minVisibleHeight ? 'visible' : side;
};

/**
 * Marks each message as read once it has been in view, clear of the chip. Returns the unread ones
 * above and below the view, and `firstUnreadId`: the oldest that was unread when the screen became
 * visible, until the user sends a message.
 */
export const useUnreadMessages = ({listRef, thread, rowIds}) => {
  const {packId, threadId} = thread;
  const store = useStore();
  const {runCommand} = useCommand();
  const isVisible = useIsScreenVisible();
  const unreadCount = useSelector(
    state => selectPack(state, packId)?.unreadCountByThreadId[threadId],
  );
  const [unreadCursors, setUnreadCursors] = useState([]);
  const [firstUnreadId, setFirstUnreadId] = useState(null);
  const [offscreenIds, setOffscreenIds] = useState({above: [], below: []});
  useOwnMessageListener(thread, () => setFirstUnreadId(null));

  useEffect(() => {
    if (isVisible) {
      const onSuccess = ([cursor]) => setFirstUnreadId(cursor?.localId);
      runCommand(listUnreadCursors(thread), {onSuccess});
    }
  }, [isVisible, runCommand, thread]);

  // If one message is read while another arrives, `unreadCount` stays the same but `rowIds` changes.
  useEffect(() => {
    if (isVisible) {
      runCommand(listUnreadCursors(thread), {onSuccess: setUnreadCursors});
    }
  }, [isVisible, rowIds, runCommand, thread, unreadCount]);

  // FlashList reports changes of the visible indices, but not of the messages at those indices.
  useEffect(() => {
    if (unreadCursors.length > 0) {
      listRef.current.recomputeViewableItems();
    }
  }, [listRef, unreadCursors]);

  const markRead = localIds => runCommand(markMessagesRead({packId, localIds}));

  const markVisibleRows = visibleIds => {
    const topMessage = selectMessage(store.getState(), visibleIds[0]);
    if (!isVisible || !topMessage || unreadCursors.length === 0) {
      return;
    }
    const getVisibility = (cursor, coveredHeight) => {
      if (visibleIds.includes(cursor.localId)) {
        return getRowVisibility(listRef.current, cursor.localId, coveredHeight);
      }
      return compareCursors(cursor, topMessage) < 0 ? 'above' : 'below';
    };
    const needsChip = unreadCursors.some(cursor => getVisibility(cursor, 0) !== 'visible');
    const {above, visible, below} = groupBy(unreadCursors, cursor =>
      getVisibility(cursor, needsChip ? CHIP_BOTTOM : 0),
    );
    setOffscreenIds({above: map(above, 'localId'), below: map(below, 'localId')});
    if (visible) {
      markRead(map(visible, 'localId'));
    }
  };

  // FlashList reports from a timer, which can precede the scroll event that updates its offset.
  const handleVisibleIds = visibleIds =>
    requestAnimationFrame(() =>
      markVisibleRows(intersection(visibleIds, listRef.current?.props.data)),
    );

  const unreadIds = map(unreadCursors, 'localId');
  const aboveIds = intersection(offscreenIds.above, unreadIds);
  const belowIds = intersection(offscreenIds.below, unreadIds);

  // FlashList reports a row when its edge enters the view, and not again when the rest has.
  const handleScroll = () => {
    const isRowVisible = localId =>
      rowIds.includes(localId) &&
      getRowVisibility(listRef.current, localId, CHIP_BOTTOM) === 'visible';
    if (listRef.current && [aboveIds.at(-1), belowIds[0]].some(isRowVisible)) {
      listRef.current.recomputeViewableItems();
    }
  };

  return {firstUnreadId, aboveIds, belowIds, markRead, handleVisibleIds, handleScroll};
};
