import isEqual from 'lodash/isEqual';
import min from 'lodash/min';

import {selectForegroundThread} from '../redux/messages';
import {getThreadUnreadCount, selectPack, selectPacks} from '../redux/packs';
import {markThreadRead} from '../redux/threads';
import {observeDeadline, observeStore} from './observeStore';

const selectForegroundUnread = state => {
  const thread = selectForegroundThread(state);
  const pack = thread && selectPack(state, thread.packId);
  const unreadCount = pack ? getThreadUnreadCount(pack, thread.threadId) : 0;
  // The pack is part of the value, so each reload that still has unread messages marks them.
  return {thread, unreadPack: unreadCount > 0 ? pack : null};
};

const selectLiveSharingEnd = state =>
  min(selectPacks(state).map(pack => pack.liveSharingUntil)) ?? null;

export const startReadMarking = ({store, reportFailure}) =>
  observeStore(store, selectForegroundUnread, ({thread, unreadPack}, previous) => {
    if (unreadPack) {
      const isOpening = !isEqual(thread, previous.thread);
      store.dispatch(markThreadRead(thread, {isOpening})).catch(reportFailure);
    }
  });

export const startLiveSharingExpiry = ({store, scheduler, clock, messaging, reportFailure}) =>
  observeDeadline({store, scheduler, clock}, selectLiveSharingEnd, () => {
    const state = store.getState();
    const endTime = selectLiveSharingEnd(state);
    for (const {id} of selectPacks(state).filter(pack => pack.liveSharingUntil === endTime)) {
      messaging.setLiveSharing({packId: id, durationMs: null}).catch(reportFailure);
    }
  });
