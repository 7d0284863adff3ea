import intersection from 'lodash/intersection';
import map from 'lodash/map';
import partition from 'lodash/partition';
import {useEffect, useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useCommand} from '../../../components/useCommand';
import {useIsScreenVisible} from '../../../components/useIsScreenVisible';
import {compareCursors} from '../../../protocol/threads';
import {selectMessage} from '../../../redux/messages';
import {selectPack} from '../../../redux/packs';
import {listUnreadCursors, markMessagesRead} from '../../../redux/threads';
import {useOwnMessageListener} from '../useOwnMessageListener';

/**
 * Marks each message as read once it has been in view. Returns the unread ones above and below the
 * view, and `firstUnreadId`: the oldest that was unread when the screen became visible, until the
 * user sends a message.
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

  const handleVisibleIds = visibleIds => {
    const topMessage = selectMessage(store.getState(), visibleIds[0]);
    if (!isVisible || !topMessage || unreadCursors.length === 0) {
      return;
    }
    const [seen, offscreen] = partition(unreadCursors, ({localId}) => visibleIds.includes(localId));
    const [above, below] = partition(offscreen, cursor => compareCursors(cursor, topMessage) < 0);
    setOffscreenIds({above: map(above, 'localId'), below: map(below, 'localId')});
    if (seen.length > 0) {
      markRead(map(seen, 'localId'));
    }
  };

  const unreadIds = map(unreadCursors, 'localId');
  return {
    firstUnreadId,
    aboveIds: intersection(offscreenIds.above, unreadIds),
    belowIds: intersection(offscreenIds.below, unreadIds),
    markRead,
    handleVisibleIds,
  };
};
