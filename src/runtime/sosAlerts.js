import differenceBy from 'lodash/differenceBy';

import {PACK_THREAD_ID} from '../protocol/threads';
import {setDemoOpen} from '../redux/app';
import {selectMember, selectPack} from '../redux/packs';
import {selectAlarmingSos, selectAlarms, silenceSos} from '../redux/sos';
import {MINUTE_MS} from '../timeUnits';
import {observeNotificationAction} from './notificationActions';
import {observeStore} from './observeStore';

const SILENCE_ACTION_ID = 'silenceSos';
// A notification can be dismissed, and iOS stops sounding one after five minutes.
const RENEWAL_INTERVAL_MS = 4 * MINUTE_MS;

const getNotificationId = sos => `sos/${sos.localId}`;

const getAlarmKey = sos =>
  `${sos.localId}/${Math.floor(Math.abs(sos.lastAttemptAt - sos.startedAt) / RENEWAL_INTERVAL_MS)}`;

/** Announces an incoming SOS until the user confirms or silences it, or its sender ends it. */
export const startSosAlerts = ({store, notifications, i18n, reportFailure}) => {
  const createNotification = sos => {
    const state = store.getState();
    const {packId, senderNodeId} = sos;
    const callsign =
      selectMember(state, packId, senderNodeId)?.callsign ?? i18n.t('common.unknownMember');
    return {
      id: getNotificationId(sos),
      channel: 'sos',
      title: i18n.t('notifications.sosTitle', {callsign}),
      body: i18n.t('notifications.sosBody', {callsign, pack: selectPack(state, packId).name}),
      data: {packId, threadId: String(PACK_THREAD_ID), localId: String(sos.localId)},
      actions: [{id: SILENCE_ACTION_ID, title: i18n.t('notifications.silenceSos')}],
    };
  };

  observeStore(store, selectAlarmingSos, sos => sos && store.dispatch(setDemoOpen(false)));

  observeNotificationAction({store, notifications, reportFailure}, SILENCE_ACTION_ID, ({localId}) =>
    store.dispatch(silenceSos(Number(localId))),
  );

  observeStore(store, selectAlarms, (events, previousEvents) => {
    for (const sos of differenceBy(events, previousEvents, getAlarmKey)) {
      notifications.showNotification(createNotification(sos)).catch(reportFailure);
    }
    for (const sos of differenceBy(previousEvents, events, 'localId')) {
      notifications.cancelNotification(getNotificationId(sos)).catch(reportFailure);
    }
  });
};
