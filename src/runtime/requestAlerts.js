import {createSelector} from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import {formatNames} from '../locales/watchTexts';
import {isSameThread} from '../protocol/threads';
import {selectPack, selectPacks} from '../redux/packs';
import {selectForegroundThread} from '../redux/threads';
import {SECOND_MS} from '../timeUnits';
import {isAnsweredAutomatically} from '../watch/sharingChoices';
import {observeNotificationAction} from './notificationActions';
import {observeStore} from './observeStore';

const SEND_POSITION_ACTION_ID = 'sendPosition';
// Each of these answers is also the id of the button that gives it.
const ACTION_ANSWERS = ['ok', 'needHelp', 'declined'];
// An open thread marks a message that is in view as read well within this time.
const READ_TIMEOUT_MS = 2 * SECOND_MS;

const getRequestId = localId => `request/${localId}`;

const getHelpId = (packId, nodeId) => `help/${packId}/${nodeId}`;

const selectHelpIds = createSelector(selectPacks, packs =>
  packs.flatMap(pack => pack.helpRequests.map(({nodeId}) => getHelpId(pack.id, nodeId))),
);

/** Announces roll calls and locate requests with buttons that answer them, and each "Need help" answer. */
export const startRequestAlerts = ({
  store,
  messaging,
  notifications,
  scheduler,
  i18n,
  reportFailure,
}) => {
  const showNotification = (message, {nodeId = message.senderNodeId, ...fields}) => {
    const pack = selectPack(store.getState(), message.packId);
    return notifications.showNotification({
      id: getRequestId(message.localId),
      channel: 'urgent',
      title: i18n.t('notifications.packMessage', {
        callsign: formatNames(i18n.t, pack, [nodeId]),
        pack: pack.name,
      }),
      data: mapValues(pick(message, 'packId', 'threadId', 'localId'), String),
      ...fields,
    });
  };

  const announceRollCall = message =>
    showNotification(message, {
      body: i18n.t('rollCall.question'),
      actions: [
        {id: 'ok', title: i18n.t('stickers.ok')},
        {id: 'needHelp', title: i18n.t('stickers.needHelp')},
      ],
    });

  const announceLocateRequest = message => {
    const {sharingChoice} = selectPack(store.getState(), message.packId);
    if (isAnsweredAutomatically(message, sharingChoice)) {
      const body = i18n.t('locate.answersItself');
      return showNotification(message, {
        id: `located/${message.localId}`,
        channel: 'message',
        body,
      });
    }
    return showNotification(message, {
      body: i18n.t('locate.question'),
      actions: [
        {id: SEND_POSITION_ACTION_ID, title: i18n.t('locate.send')},
        {id: 'declined', title: i18n.t('common.notNow')},
      ],
    });
  };

  const announcersByType = {rollCall: announceRollCall, locate: announceLocateRequest};

  const handleMessage = (localId, handler) =>
    messaging
      .getMessages([localId])
      .then(([message]) => message && handler(message))
      .catch(reportFailure);

  /** In the open thread, a request is announced only if its card has stayed out of view. */
  const announceRequest = async request => {
    const announce = announcersByType[request.content.type];
    if (!announce) {
      return;
    }
    if (isSameThread(selectForegroundThread(store.getState()), request)) {
      const announceIfUnread = message => message.isUnread && announce(message);
      scheduler.scheduleTask(
        () => handleMessage(request.localId, announceIfUnread),
        READ_TIMEOUT_MS,
      );
    } else {
      await announce(request);
    }
  };

  const cancelNotification = id => notifications.cancelNotification(id).catch(reportFailure);

  messaging.on('messageReceived', localId => handleMessage(localId, announceRequest));

  messaging.on('helpAnswered', answerKey => {
    const [localId, nodeId] = answerKey.split('/').map(Number);
    handleMessage(localId, message =>
      showNotification(message, {
        id: getHelpId(message.packId, nodeId),
        nodeId,
        body: i18n.t('stickers.needHelp'),
      }),
    );
  });

  messaging.on('requestAnswered', localId => cancelNotification(getRequestId(localId)));

  observeStore(store, selectHelpIds, (ids, previousIds) =>
    difference(previousIds, ids).forEach(cancelNotification),
  );

  const actionContext = {store, notifications, reportFailure};
  for (const answer of ACTION_ANSWERS) {
    observeNotificationAction(actionContext, answer, ({localId}) =>
      handleMessage(Number(localId), message =>
        messaging.answerMessage({localId: message.localId, answer}),
      ),
    );
  }
  observeNotificationAction(actionContext, SEND_POSITION_ACTION_ID, ({localId}) =>
    messaging.reportPosition(Number(localId)),
  );
};
