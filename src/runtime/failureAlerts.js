import {getErrorCode} from '../redux/app';
import {observeStore} from './observeStore';

/** Shows messaging failures. A locked phone also gets one notification until the app is opened. */
export const startFailureAlerts = ({store, messaging, notifications, i18n, reportFailure}) => {
  let hasNotified = false;
  const selectIsForeground = state => state.app.isForeground;

  observeStore(store, selectIsForeground, () => {
    hasNotified = false;
  });

  messaging.on('failure', error => {
    reportFailure(error);
    if (hasNotified || selectIsForeground(store.getState())) {
      return;
    }
    hasNotified = true;
    const notification = {
      id: 'failure',
      channel: 'radio',
      title: i18n.t('notifications.failureTitle'),
      body: i18n.t(`errors.${getErrorCode(error)}`),
      data: {},
    };
    notifications.showNotification(notification).catch(reportFailure);
  });
};
