import {createSelector} from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import {summarizeContent} from '../locales/contentSummary';
import {getFormatters} from '../locales/formatters';
import {isUrgentSticker} from '../protocol/stickers';
import {compareCursors, getThreadKey, isSameThread, PACK_THREAD_ID} from '../protocol/threads';
import {setDemoOpen, setRequestedThread} from '../redux/app';
import {selectMember, selectPack, selectPacks} from '../redux/packs';
import {selectForegroundThread} from '../redux/threads';
import {observeStore} from './observeStore';

const getThreadNotificationId = thread => `${getThreadKey(thread)}/message`;

const getUrgentNotificationId = ({localId}) => `urgent/${localId}`;

/** The ids of the notifications that may be shown. Reading or leaving a pack removes some. */
const selectNotificationIds = createSelector(selectPacks, packs =>
  packs.flatMap(({id: packId, unreadCountByThreadId, urgentMessages}) => [
    ...[PACK_THREAD_ID, ...Object.keys(unreadCountByThreadId)].map(threadId =>
      getThreadNotificationId({packId, threadId}),
    ),
    ...urgentMessages.map(getUrgentNotificationId),
  ]),
);

// sosAlerts.js and requestAlerts.js announce these.
const ALERT_TYPES = ['sos', 'rollCall', 'locate'];

const hasOwnNotification = ({content}) =>
  ALERT_TYPES.includes(content.type) || isUrgentSticker(content);

/**
 * A thread that is not on screen has one notification, for its newest unread message. Each urgent
 * sticker has its own until it has been seen. Pressing a notification shows its message.
 */
export const startMessageNotifications = ({
  store,
  messaging,
  notifications,
  i18n,
  appInfo,
  clock,
  reportFailure,
}) => {
  const getTitle = ({packId, threadId, senderNodeId}) => {
    const state = store.getState();
    return i18n.t(
      threadId === PACK_THREAD_ID ? 'notifications.packMessage' : 'notifications.directMessage',
      {
        callsign:
          selectMember(state, packId, senderNodeId)?.callsign ?? i18n.t('common.unknownMember'),
        pack: selectPack(state, packId).name,
      },
    );
  };

  // The age comes first, because a collapsed notification shows only one line.
  const getBody = message => {
    const summary = summarizeContent(i18n, message.content);
    if (!message.isLate) {
      return summary;
    }
    const {formatAge, formatTimestamp} = getFormatters({i18n, appInfo});
    const now = clock.getTime();
    return i18n.t(
      message.isTimeUnknown ? 'notifications.undatedMessage' : 'notifications.lateMessage',
      {
        age: formatAge(now - message.sentAt),
        time: formatTimestamp(message.sentAt, now),
        summary,
      },
    );
  };

  const showNotification = (message, {id, channel}) =>
    notifications.showNotification({
      id,
      channel,
      title: getTitle(message),
      body: getBody(message),
      data: mapValues(pick(message, 'packId', 'threadId', 'localId'), String),
    });

  /** A repaired `message` arrives after those that were written later, and must not hide them. */
  const findNewestUnread = async message => {
    const page = await messaging.listMessages(pick(message, 'packId', 'threadId'));
    const newerMessage = page.messages.findLast(
      other => other.isUnread && !hasOwnNotification(other) && compareCursors(other, message) > 0,
    );
    return newerMessage ?? message;
  };

  const notifyOfMessage = async localId => {
    const [message] = await messaging.getMessages([localId]);
    if (!message) {
      return;
    }
    const isOnScreen = isSameThread(selectForegroundThread(store.getState()), message);
    if (isUrgentSticker(message.content)) {
      await showNotification(message, {id: getUrgentNotificationId(message), channel: 'urgent'});
    } else if (!hasOwnNotification(message) && !isOnScreen) {
      const id = getThreadNotificationId(message);
      await showNotification(await findNewestUnread(message), {id, channel: 'message'});
    }
  };

  const cancelNotification = id => notifications.cancelNotification(id).catch(reportFailure);

  messaging.on('messageReceived', localId => notifyOfMessage(localId).catch(reportFailure));

  observeStore(store, selectForegroundThread, thread => {
    if (thread) {
      cancelNotification(getThreadNotificationId(thread));
    }
  });

  observeStore(store, selectNotificationIds, (ids, previousIds) =>
    difference(previousIds, ids).forEach(cancelNotification),
  );

  notifications.onNotificationPress(({packId, ...idTexts}) => {
    const ids = mapValues(pick(idTexts, 'threadId', 'localId'), Number);
    store.dispatch(setDemoOpen(false));
    store.dispatch(setRequestedThread({packId, ...ids}));
  });
};
