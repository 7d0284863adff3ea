import {selectIsBatteryLow} from '../redux/radio';
import {MINUTE_MS} from '../timeUnits';
import {observeStore} from './observeStore';

const DISCONNECTION_ALERT_DELAY_MS = 2 * MINUTE_MS;
// The reported level wavers, so the warning is armed again only well above its threshold.
const RECHARGED_BATTERY_PCT = 30;

const selectIsPairedButDisconnected = ({radio}) =>
  radio.radio !== null && radio.connectionStatus !== 'connected';

const selectIsRecharged = ({radio: {radio}}) =>
  !radio || radio.isCharging || radio.batteryPct >= RECHARGED_BATTERY_PCT;

/** Notifies of a low radio battery and of a radio that stays disconnected. */
export const startRadioAlerts = ({store, scheduler, notifications, i18n, reportFailure}) => {
  const showAlert = id =>
    notifications
      .showNotification({
        id,
        channel: 'radio',
        title: i18n.t(`notifications.${id}Title`),
        body: i18n.t(`notifications.${id}Body`),
        data: {},
      })
      .catch(reportFailure);
  const cancelAlert = id => notifications.cancelNotification(id).catch(reportFailure);

  let cancelDisconnectionTask = null;
  observeStore(store, selectIsPairedButDisconnected, isDisconnected => {
    if (isDisconnected) {
      const showDisconnection = () => showAlert('radioDisconnected');
      cancelDisconnectionTask = scheduler.scheduleTask(
        showDisconnection,
        DISCONNECTION_ALERT_DELAY_MS,
      );
    } else {
      cancelDisconnectionTask();
      cancelAlert('radioDisconnected');
    }
  });

  let isBatteryAlertArmed = true;
  observeStore(store, selectIsBatteryLow, isLow => {
    if (isLow && isBatteryAlertArmed) {
      isBatteryAlertArmed = false;
      showAlert('radioBattery');
    }
  });
  observeStore(store, selectIsRecharged, isRecharged => {
    if (isRecharged) {
      isBatteryAlertArmed = true;
      cancelAlert('radioBattery');
    }
  });
};
