import {
  ALARM_TEST_DELAY_MS,
  ALARM_TEST_DURATION_MS,
  selectAlarmTestStatus,
  setAlarmTestStatus,
  stopAlarmTest,
} from '../redux/alarmTest';
import {selectIsForeground} from '../redux/app';
import {selectAlarmingSos} from '../redux/sos';
import {selectIsUnstoredSosAlarming} from '../redux/unstoredSos';
import {observeNotificationAction} from './notificationActions';
import {observeStore} from './observeStore';

const TEST_NOTIFICATION_ID = 'alarmTest';
const STOP_TEST_ACTION_ID = 'stopAlarmTest';

// The screen of a failed start has no button that could end the alarm.
const selectShowsStartFailure = state => state.app.status === 'failed' && selectIsForeground(state);

const selectIsSosAlarming = state =>
  selectAlarmingSos(state) !== null || selectIsUnstoredSosAlarming(state);

const selectIsAlarmDue = state =>
  (selectIsSosAlarming(state) && !selectShowsStartFailure(state)) ||
  selectAlarmTestStatus(state) === 'sounding';

/** Sounds the alarm, in the foreground and in the background, while an SOS or the test is alarming. */
export const startAlarmPolicy = ({store, alarm, media, reportFailure}) =>
  observeStore(store, selectIsAlarmDue, isAlarmDue => {
    if (isAlarmDue) {
      media.stopPlayback().catch(reportFailure);
      alarm.startAlarm().catch(reportFailure);
    } else {
      alarm.stopAlarm().catch(reportFailure);
    }
  });

/** Takes the alarm test through its steps, with a notification like that of a real SOS. */
export const startAlarmTestSteps = ({store, scheduler, notifications, i18n, reportFailure}) => {
  const showNotification = () =>
    notifications.showNotification({
      id: TEST_NOTIFICATION_ID,
      channel: 'sos',
      title: i18n.t('notifications.alarmTestTitle'),
      body: i18n.t('notifications.alarmTestBody'),
      data: {},
      actions: [{id: STOP_TEST_ACTION_ID, title: i18n.t('settings.alerts.test.stop')}],
    });

  const scheduleStatus = (status, delayMs) =>
    scheduler.scheduleTask(() => store.dispatch(setAlarmTestStatus(status)), delayMs);

  let cancelNextStep = null;
  observeStore(store, selectAlarmTestStatus, status => {
    cancelNextStep?.();
    if (status === 'waiting') {
      cancelNextStep = scheduleStatus('sounding', ALARM_TEST_DELAY_MS);
    } else if (status === 'sounding') {
      cancelNextStep = scheduleStatus('idle', ALARM_TEST_DURATION_MS);
      showNotification().catch(reportFailure);
    } else {
      notifications.cancelNotification(TEST_NOTIFICATION_ID).catch(reportFailure);
    }
  });

  observeNotificationAction({store, notifications, reportFailure}, STOP_TEST_ACTION_ID, () =>
    store.dispatch(stopAlarmTest()),
  );
};
