import {observeStore} from './observeStore';

const selectAppStatus = state => state.app.status;

const waitUntilReady = store =>
  new Promise(resolve => {
    const handleStatus = status => {
      if (status === 'ready') {
        stopObserving();
        resolve();
      }
    };
    const stopObserving = observeStore(store, selectAppStatus, handleStatus);
    handleStatus(selectAppStatus(store.getState()));
  });

/**
 * Calls `handleAction(data)` when the notification button `actionId` is pressed. A press can start
 * a killed app, so the call waits until the app has loaded.
 */
export const observeNotificationAction = (
  {store, notifications, reportFailure},
  actionId,
  handleAction,
) =>
  notifications.onNotificationAction(action => {
    if (action.actionId === actionId) {
      waitUntilReady(store)
        .then(() => handleAction(action.data))
        .catch(reportFailure);
    }
  });
