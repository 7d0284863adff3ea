import isEqual from 'lodash/isEqual';

import {selectForegroundThread} from '../redux/messages';
import {getThreadUnreadCount, selectPack} from '../redux/packs';
import {markThreadRead} from '../redux/threads';
import {observeStore} from './observeStore';

const selectForegroundUnread = state => {
  const thread = selectForegroundThread(state);
  const pack = thread && selectPack(state, thread.packId);
  const unreadCount = pack ? getThreadUnreadCount(pack, thread.threadId) : 0;
  // The pack is part of the value, so each reload that still has unread messages marks them.
  return {thread, unreadPack: unreadCount > 0 ? pack : null};
};

/** Marks the messages of the thread on screen as read. */
export const startReadMarking = ({store, reportFailure}) =>
  observeStore(store, selectForegroundUnread, ({thread, unreadPack}, previous) => {
    if (unreadPack) {
      const isOpening = !isEqual(thread, previous.thread);
      store.dispatch(markThreadRead(thread, {isOpening})).catch(reportFailure);
    }
  });
