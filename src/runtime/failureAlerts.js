import {getErrorCode} from '../AppError';
import {selectIsForeground, setDemoOpen, showFailureNotice} from '../redux/app';
import {selectAlarmingSos} from '../redux/sos';
import {
  selectIsUnstoredSosAlarming,
  startUnstoredSosAlarm,
  stopUnstoredSosAlarm,
} from '../redux/unstoredSos';
import {MINUTE_MS} from '../timeUnits';
import {observeNotificationAction} from './notificationActions';
import {observeStore} from './observeStore';

const UNSTORED_SOS_NOTIFICATION_ID = 'unstoredSos';
const SILENCE_ACTION_ID = 'silenceUnstoredSos';
// Without a stored row, a repeat cannot be told from a new SOS, so silencing only pauses the alarm.
const SILENCE_DURATION_MS = 10 * MINUTE_MS;

/** Returns the function that sounds the alarm for an SOS frame that could not be stored. */
const createUnstoredSosAlarm = ({store, notifications, clock, i18n, reportFailure}) => {
  let stoppedAt = -Infinity;
  const stopAlarm = () => store.dispatch(stopUnstoredSosAlarm());

  const showNotification = () =>
    notifications.showNotification({
      id: UNSTORED_SOS_NOTIFICATION_ID,
      channel: 'sos',
      title: i18n.t('content.sos'),
      body: i18n.t('errors.SOS_NOT_STORED'),
      data: {},
      actions: [{id: SILENCE_ACTION_ID, title: i18n.t('notifications.silenceSos')}],
    });

  observeStore(store, selectIsUnstoredSosAlarming, isAlarming => {
    if (isAlarming) {
      store.dispatch(setDemoOpen(false));
      showNotification().catch(reportFailure);
    } else {
      stoppedAt = clock.getTime();
      notifications.cancelNotification(UNSTORED_SOS_NOTIFICATION_ID).catch(reportFailure);
    }
  });
  observeStore(store, selectAlarmingSos, storedSos => storedSos && stopAlarm());
  observeNotificationAction({store, notifications, reportFailure}, SILENCE_ACTION_ID, stopAlarm);

  return () => {
    const isSilenced = Math.abs(clock.getTime() - stoppedAt) < SILENCE_DURATION_MS;
    if (!isSilenced && !selectAlarmingSos(store.getState())) {
      store.dispatch(startUnstoredSosAlarm());
    }
  };
};

/** Shows messaging failures. A locked phone gets one notification per cause until it is opened. */
export const startFailureAlerts = ({
  store,
  messaging,
  notifications,
  clock,
  i18n,
  reportFailure,
}) => {
  const notifiedCodes = new Set();
  const soundSosAlarm = createUnstoredSosAlarm({store, notifications, clock, i18n, reportFailure});

  const notifyOfFailure = code => {
    if (code === null || notifiedCodes.has(code) || selectIsForeground(store.getState())) {
      return;
    }
    notifiedCodes.add(code);
    const notification = {
      id: `failure/${code}`,
      channel: 'radio',
      title: i18n.t('notifications.failureTitle'),
      body: i18n.t(`errors.${code}`),
      data: {},
    };
    notifications.showNotification(notification).catch(reportFailure);
  };

  observeStore(store, selectIsForeground, () => notifiedCodes.clear());
  observeStore(store, state => state.app.failureCode, notifyOfFailure);
  messaging.on('failure', error => {
    const code = getErrorCode(error);
    if (code === 'SOS_NOT_STORED') {
      soundSosAlarm();
    } else {
      store.dispatch(showFailureNotice(error));
      notifyOfFailure(code);
    }
  });
};
