import {selectHasPairedRadio, selectIsBatteryLow} from '../redux/radio';
import {MINUTE_MS, SECOND_MS} from '../timeUnits';
import {observeStore} from './observeStore';

const CONNECTION_ALERT_ID = 'radioDisconnected';
const BATTERY_ALERT_ID = 'radioBattery';
const DISCONNECTION_ALERT_DELAY_MS = 2 * MINUTE_MS;
// A connected radio sends telemetry every minute, which postpones this alert.
const WATCHDOG_ALERT_DELAY_MS = 10 * MINUTE_MS;
// The system refuses a time that has passed when the call reaches it.
const MIN_ALERT_DELAY_MS = 5 * SECOND_MS;
// Hysteresis: the reported level fluctuates, so the alert is armed again only at this level.
const RECHARGED_BATTERY_PCT = 30;

/** Returns the paired radio's status, null without a radio, and undefined while the app loads. */
const selectPairedStatus = state => {
  if (state.app.status === 'loading') {
    return undefined;
  }
  return selectHasPairedRadio(state) ? state.radio.connectionStatus : null;
};

const selectIsRecharged = ({radio: {radio}}) =>
  !radio || radio.isCharging || radio.batteryPct >= RECHARGED_BATTERY_PCT;

/** `context` selects a variant of the body, if the catalog has one. */
const buildAlert = (i18n, {id, name, context}) => ({
  id,
  channel: 'radio',
  title: i18n.t(`notifications.${name}Title`),
  body: i18n.t(`notifications.${name}Body`, {context}),
  data: {},
});

/**
 * Notifies when nothing can reach this phone: its radio stays disconnected, or the app has died and
 * was not restarted. No timer of the app runs in either case, so the system holds both delays.
 */
export const startConnectionAlerts = ({
  store,
  radio,
  notifications,
  clock,
  i18n,
  reportFailure,
}) => {
  let disconnectedAt = null;

  const scheduleAlert = (texts, delayMs) => {
    const alert = buildAlert(i18n, {id: CONNECTION_ALERT_ID, ...texts});
    notifications.scheduleNotification(alert, delayMs).catch(reportFailure);
  };

  const restartWatchdog = () => scheduleAlert({name: 'notListening'}, WATCHDOG_ALERT_DELAY_MS);

  // A change of the cause keeps the deadline, so that a changing `status` cannot postpone the alert.
  const scheduleDisconnectionAlert = status => {
    disconnectedAt ??= clock.getTime();
    const elapsedMs = Math.max(0, clock.getTime() - disconnectedAt);
    const delayMs = DISCONNECTION_ALERT_DELAY_MS - elapsedMs;
    if (delayMs >= MIN_ALERT_DELAY_MS) {
      scheduleAlert({name: 'radioDisconnected', context: status}, delayMs);
    }
  };

  observeStore(store, selectPairedStatus, status => {
    if (status === 'connected') {
      disconnectedAt = null;
      restartWatchdog();
    } else if (status === null) {
      disconnectedAt = null;
      notifications.cancelNotification(CONNECTION_ALERT_ID).catch(reportFailure);
    } else if (status !== undefined) {
      scheduleDisconnectionAlert(status);
    }
  });

  radio.on('telemetry', () => {
    if (selectPairedStatus(store.getState()) === 'connected') {
      restartWatchdog();
    }
  });
};

export const startRadioBatteryAlerts = ({store, notifications, i18n, reportFailure}) => {
  let isAlertArmed = true;
  observeStore(store, selectIsBatteryLow, isLow => {
    if (isLow && isAlertArmed) {
      isAlertArmed = false;
      const alert = buildAlert(i18n, {id: BATTERY_ALERT_ID, name: 'radioBattery'});
      notifications.showNotification(alert).catch(reportFailure);
    }
  });
  observeStore(store, selectIsRecharged, isRecharged => {
    if (isRecharged) {
      isAlertArmed = true;
      notifications.cancelNotification(BATTERY_ALERT_ID).catch(reportFailure);
    }
  });
};
