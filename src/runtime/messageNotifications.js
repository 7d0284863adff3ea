import difference from 'lodash/difference';

import {summarizeContent} from '../locales/contentSummary';
import {URGENT_STICKER_TYPES} from '../protocol/stickers';
import {getThreadKey, PACK_THREAD_ID} from '../protocol/threads';
import {setDemoOpen, setRequestedThread} from '../redux/app';
import {selectForegroundThread} from '../redux/messages';
import {selectMember, selectPack, selectPacks} from '../redux/packs';
import {observeStore} from './observeStore';

/** The threads that may have a notification: each pack chat and each unread direct thread. */
const selectThreadKeys = state =>
  selectPacks(state).flatMap(({id: packId, unreadCountByThreadId}) =>
    [PACK_THREAD_ID, ...Object.keys(unreadCountByThreadId)].map(threadId =>
      getThreadKey({packId, threadId}),
    ),
  );

/**
 * One notification per thread, none for the thread on screen. Pressing one opens its thread.
 * An urgent sticker has its own, so that a later text does not replace it.
 */
export const startMessageNotifications = ({
  store,
  messaging,
  notifications,
  i18n,
  reportFailure,
}) => {
  const isInForeground = thread => {
    const foregroundThread = selectForegroundThread(store.getState());
    return foregroundThread !== null && getThreadKey(foregroundThread) === getThreadKey(thread);
  };

  const createNotification = ({packId, threadId, senderNodeId, content}) => {
    const state = store.getState();
    const pack = selectPack(state, packId).name;
    const callsign =
      selectMember(state, packId, senderNodeId)?.callsign ?? i18n.t('common.unknownMember');
    const titleKey = threadId === PACK_THREAD_ID ? 'packMessage' : 'directMessage';
    const channel = URGENT_STICKER_TYPES.includes(content.sticker) ? 'urgent' : 'message';
    return {
      id: `${getThreadKey({packId, threadId})}/${channel}`,
      channel,
      title: i18n.t(`notifications.${titleKey}`, {callsign, pack}),
      body: summarizeContent(i18n, content),
      data: {packId, threadId: String(threadId)},
    };
  };

  const notifyOfMessage = async localId => {
    const [message] = await messaging.getMessages([localId]);
    if (message && message.content.type !== 'sos' && !isInForeground(message)) {
      await notifications.showNotification(createNotification(message));
    }
  };

  const cancelThreadNotifications = threadKey => {
    for (const channel of ['message', 'urgent']) {
      notifications.cancelNotification(`${threadKey}/${channel}`).catch(reportFailure);
    }
  };

  messaging.on('messageReceived', localId => notifyOfMessage(localId).catch(reportFailure));

  observeStore(store, selectForegroundThread, thread => {
    if (thread) {
      cancelThreadNotifications(getThreadKey(thread));
    }
  });

  // Leaving a pack must not leave its messages on the lock screen.
  observeStore(store, selectThreadKeys, (threadKeys, previousKeys) =>
    difference(previousKeys, threadKeys).forEach(cancelThreadNotifications),
  );

  notifications.onNotificationPress(({packId, threadId}) => {
    store.dispatch(setDemoOpen(false));
    store.dispatch(setRequestedThread({packId, threadId: Number(threadId)}));
  });
};
