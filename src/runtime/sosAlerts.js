import differenceBy from 'lodash/differenceBy';

import {PACK_THREAD_ID} from '../protocol/threads';
import {setDemoOpen} from '../redux/app';
import {selectMember, selectPack} from '../redux/packs';
import {selectAlertProblems} from '../redux/permissions';
import {selectAlarmingSos} from '../redux/sos';
import {observeStore} from './observeStore';

const SILENCING_PROBLEMS = ['notificationsDenied', 'sosChannelBlocked'];
// A notification can be dismissed, and iOS stops sounding one after five minutes.
const ATTEMPTS_PER_ALARM = 8;

const getNotificationId = sos => `sos/${sos.localId}`;

// In the background the notification makes the sound, unless it is switched off.
const selectPlaysAlarm = state =>
  selectAlarmingSos(state) !== null &&
  (state.app.isForeground ||
    selectAlertProblems(state).some(problem => SILENCING_PROBLEMS.includes(problem)));

const selectAlarmingEvents = state => state.sos.filter(sos => sos.isAlarming);

const getAlarmKey = sos => `${sos.localId}/${Math.floor(sos.attemptCount / ATTEMPTS_PER_ALARM)}`;

/** Sounds an incoming SOS until the user confirms or silences it, or its sender ends it. */
export const startSosAlerts = ({store, media, notifications, i18n, reportFailure}) => {
  const createNotification = sos => {
    const state = store.getState();
    const {packId, senderNodeId} = sos;
    const callsign =
      selectMember(state, packId, senderNodeId)?.callsign ?? i18n.t('common.unknownMember');
    return {
      id: getNotificationId(sos),
      channel: 'sos',
      title: i18n.t('notifications.sosTitle', {callsign}),
      body: i18n.t('notifications.sosBody', {pack: selectPack(state, packId).name}),
      data: {packId, threadId: String(PACK_THREAD_ID)},
    };
  };

  observeStore(store, selectAlarmingSos, sos => sos && store.dispatch(setDemoOpen(false)));

  observeStore(store, selectPlaysAlarm, playsAlarm =>
    (playsAlarm ? media.startAlarm() : media.stopAlarm()).catch(reportFailure),
  );

  // Also in the foreground: on Android only the notification sounds at alarm volume.
  observeStore(store, selectAlarmingEvents, (events, previousEvents) => {
    for (const sos of differenceBy(events, previousEvents, getAlarmKey)) {
      notifications.showNotification(createNotification(sos)).catch(reportFailure);
    }
    for (const sos of differenceBy(previousEvents, events, 'localId')) {
      notifications.cancelNotification(getNotificationId(sos)).catch(reportFailure);
    }
  });
};
