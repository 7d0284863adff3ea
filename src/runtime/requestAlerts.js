import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import {formatNames} from '../locales/watchTexts';
import {selectPack} from '../redux/packs';
import {isAnsweredAutomatically} from '../watch/sharingChoices';
import {observeNotificationAction} from './notificationActions';

const SEND_POSITION_ACTION_ID = 'sendPosition';
// Each of these answers is also the id of the button that gives it.
const ACTION_ANSWERS = ['ok', 'needHelp', 'declined'];

const getRequestId = localId => `request/${localId}`;

/** Announces roll calls and locate requests with buttons that answer them, and each "Need help" answer. */
export const startRequestAlerts = ({store, messaging, notifications, i18n, reportFailure}) => {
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

  messaging.on('messageReceived', localId =>
    handleMessage(localId, message => announcersByType[message.content.type]?.(message)),
  );

  messaging.on('helpAnswered', answerKey => {
    const [localId, nodeId] = answerKey.split('/').map(Number);
    handleMessage(localId, message =>
      showNotification(message, {
        id: `help/${answerKey}`,
        nodeId,
        body: i18n.t('stickers.needHelp'),
      }),
    );
  });

  messaging.on('requestAnswered', localId =>
    notifications.cancelNotification(getRequestId(localId)).catch(reportFailure),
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
