import isEqual from 'lodash/isEqual';
import min from 'lodash/min';

import {removePackMessages, selectWatchedThread, updateMessages} from '../redux/messages';
import {setOutbox} from '../redux/outbox';
import {getThreadUnreadCount, removePack, selectPack, setPack} from '../redux/packs';
import {loadSosEvents} from '../redux/sos';
import {markThreadRead} from '../redux/threads';
import {observeDeadline, observeStore} from './observeStore';

/** Returns `requestReload(key)`. Keys that are requested together reach `reload(keys)` together. */
const createBatchedReload = (reload, reportFailure) => {
  const pendingKeys = new Set();
  const flushKeys = () => {
    const keys = [...pendingKeys];
    pendingKeys.clear();
    return reload(keys);
  };
  return key => {
    if (pendingKeys.size === 0) {
      Promise.resolve().then(flushKeys).catch(reportFailure);
    }
    pendingKeys.add(key);
  };
};

const selectWatchedUnread = state => {
  const thread = selectWatchedThread(state);
  const pack = thread && selectPack(state, thread.packId);
  const unreadCount = pack ? getThreadUnreadCount(pack, thread.threadId) : 0;
  // The pack is part of the value, so each reload that still has unread messages marks them.
  return {thread, unreadPack: unreadCount > 0 ? pack : null};
};

const selectLiveSharingEnd = state =>
  min(Object.values(state.packs).map(pack => pack.liveSharingUntil)) ?? null;

/** Turns messaging events into Redux actions. Returns a function that loads the initial state. */
export const syncStoreWithMessaging = ({store, messaging, scheduler, clock, reportFailure}) => {
  const {dispatch, getState} = store;

  const loadOutbox = async () => dispatch(setOutbox(await messaging.getOutbox()));

  const loadMessages = async localIds =>
    dispatch(updateMessages({localIds, messages: await messaging.getMessages(localIds)}));

  const loadPacks = async packIds => {
    for (const packId of packIds) {
      const pack = await messaging.getPack(packId);
      const actions = pack ? [setPack(pack)] : [removePack(packId), removePackMessages(packId)];
      actions.forEach(dispatch);
    }
  };

  const reloadOutbox = createBatchedReload(loadOutbox, reportFailure);
  const reloadMessage = createBatchedReload(loadMessages, reportFailure);
  const reloadSosEvents = createBatchedReload(() => dispatch(loadSosEvents()), reportFailure);

  const reloadMeters = packId => {
    Object.values(getState().messages.byId)
      .filter(message => message.packId === packId && message.isOwn)
      .forEach(message => reloadMessage(message.localId));
  };

  const handleMessageChange = localId => {
    reloadMessage(localId);
    // An ack of an SOS or of a confirmation changes the SOS screens.
    if (getState().sos.length > 0) {
      reloadSosEvents();
    }
  };

  const endExpiredLiveSharing = () => {
    const endTime = selectLiveSharingEnd(getState());
    Object.values(getState().packs)
      .filter(pack => pack.liveSharingUntil === endTime)
      .forEach(({id}) =>
        messaging.setLiveSharing({packId: id, durationMs: null}).catch(reportFailure),
      );
  };

  messaging.on('packChanged', createBatchedReload(loadPacks, reportFailure));
  messaging.on('rosterChanged', reloadMeters);
  messaging.on('messageChanged', handleMessageChange);
  messaging.on('outboxChanged', reloadOutbox);
  messaging.on('sosChanged', reloadSosEvents);

  const timing = {store, scheduler, clock};
  observeDeadline(timing, state => state.outbox.budget?.nextReleaseAt ?? null, reloadOutbox);
  observeDeadline(timing, selectLiveSharingEnd, endExpiredLiveSharing);
  observeStore(store, selectWatchedUnread, ({thread, unreadPack}, previous) => {
    if (unreadPack) {
      const isOpening = !isEqual(thread, previous.thread);
      dispatch(markThreadRead(thread, {isOpening})).catch(reportFailure);
    }
  });

  return async () => {
    (await messaging.listPacks()).forEach(pack => dispatch(setPack(pack)));
    await loadOutbox();
    await dispatch(loadSosEvents());
  };
};
