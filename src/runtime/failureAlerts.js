import {getErrorCode} from '../AppError';
import {selectIsForeground, showFailureNotice} from '../redux/app';
import {observeStore} from './observeStore';

/** Shows messaging failures. A locked phone gets one notification per cause until it is opened. */
export const startFailureAlerts = ({store, messaging, notifications, i18n, reportFailure}) => {
  const notifiedCodes = new Set();

  const notifyOfFailure = code => {
    if (code === null || notifiedCodes.has(code) || selectIsForeground(store.getState())) {
      return;
    }
    notifiedCodes.add(code);
    const isSos = code === 'SOS_NOT_STORED';
    const notification = {
      id: `failure/${code}`,
      channel: isSos ? 'sos' : 'radio',
      title: i18n.t(isSos ? 'content.sos' : 'notifications.failureTitle'),
      body: i18n.t(`errors.${code}`),
      data: {},
    };
    notifications.showNotification(notification).catch(reportFailure);
  };

  observeStore(store, selectIsForeground, () => notifiedCodes.clear());
  observeStore(store, state => state.app.failureCode, notifyOfFailure);
  messaging.on('failure', error => {
    store.dispatch(showFailureNotice(error));
    notifyOfFailure(getErrorCode(error));
  });
};
