import min from 'lodash/min';

import {selectIsForeground} from '../redux/app';
import {selectOwnFix} from '../redux/location';
import {selectActiveRegionId} from '../redux/maps';
import {selectPacksWithoutKeys} from '../redux/membership';
import {selectPacks} from '../redux/packs';
import {selectIsGranted} from '../redux/permissions';
import {selectHasPairedRadio} from '../redux/radio';
import {selectHasScreenAwakeRequest} from '../redux/screenAwake';
import {selectOwnSos} from '../redux/sos';
import {MINUTE_MS, SECOND_MS} from '../timeUnits';
import {observeStore} from './observeStore';

// A position is then at most a quarter of its sending interval old when it is sent.
const FIXES_PER_SENDING_INTERVAL = 4;
const REPEATING_SOS_FIX_INTERVAL_MS = 5 * SECOND_MS;
// Below the age at which the screens no longer take a fix for current.
const CURRENT_FIX_INTERVAL_MS = 30 * SECOND_MS;
const LOCATION_ALERT_ID = 'locationPaused';
const LOCATION_ALERT_DELAY_MS = MINUTE_MS;

const selectHasOwnSos = state => selectOwnSos(state) !== null;
const selectIsSosRepeating = state => selectOwnSos(state)?.state === 'active';
const selectSharingPacks = state =>
  selectPacks(state).filter(pack => pack.liveSharingUntil !== null);

/** Returns null if no position is being sent. */
const selectFixIntervalMs = state => {
  const sharingPacks = selectSharingPacks(state);
  const isSending = selectHasOwnSos(state) || sharingPacks.length > 0;
  if (!isSending || !selectIsGranted(state, 'location')) {
    return null;
  }
  if (selectIsSosRepeating(state)) {
    return REPEATING_SOS_FIX_INTERVAL_MS;
  }
  if (selectHasOwnSos(state) || selectIsForeground(state)) {
    return CURRENT_FIX_INTERVAL_MS;
  }
  const sendingIntervalMs = min(sharingPacks.map(pack => pack.liveSharingIntervalMs));
  return Math.round(sendingIntervalMs / FIXES_PER_SENDING_INTERVAL);
};

const selectIsConnected = state => state.radio.connectionStatus === 'connected';

const selectTitleKey = state => {
  if (!selectIsConnected(state)) {
    return 'common.radioNotConnected';
  }
  if (selectHasOwnSos(state)) {
    return 'notifications.sosServiceTitle';
  }
  const isSharing = selectSharingPacks(state).length > 0;
  return isSharing ? 'notifications.liveSharingServiceTitle' : 'common.radioConnected';
};

const selectBody = state => {
  if (!selectIsConnected(state)) {
    const {connectionStatus} = state.radio;
    const isRetrying = connectionStatus === 'connecting';
    return {key: isRetrying ? 'notifications.reconnecting' : `radio.statuses.${connectionStatus}`};
  }
  const packNames = selectPacksWithoutKeys(state).map(pack => pack.name);
  return packNames.length > 0
    ? {key: 'notifications.notListeningForPack', values: {pack: packNames.join(', ')}}
    : {key: 'notifications.listening'};
};

/** Returns null without a radio, and undefined until the app has loaded and so can tell. */
const selectService = state => {
  if (state.app.status === 'loading') {
    return undefined;
  }
  if (!selectHasPairedRadio(state)) {
    return null;
  }
  return {
    titleKey: selectTitleKey(state),
    body: selectBody(state),
    needsLocation: selectFixIntervalMs(state) !== null,
    needsTimers: selectIsSosRepeating(state),
    language: state.settings.language,
  };
};

// Auto-lock would suspend the app, and with it a map download.
const selectKeepsScreenAwake = state =>
  selectHasScreenAwakeRequest(state) || selectActiveRegionId(state) !== null;

/** Keeps the process alive while a radio is paired, and the screen on while that is needed. */
export const startBackgroundPolicy = ({store, backgroundService, i18n, reportFailure}) => {
  const buildServiceOptions = ({titleKey, body, needsLocation, needsTimers}) => ({
    texts: {
      title: i18n.t(titleKey),
      body: i18n.t(body.key, body.values),
      refusedTitle: i18n.t('notifications.notListeningTitle'),
      refusedBody: i18n.t('notifications.notListeningBody'),
    },
    needsLocation,
    needsTimers,
  });

  observeStore(store, selectService, service => {
    if (service !== undefined) {
      backgroundService.setService(service && buildServiceOptions(service)).catch(reportFailure);
    }
  });

  observeStore(store, selectKeepsScreenAwake, isAwake =>
    backgroundService.setScreenAwake(isAwake).catch(reportFailure),
  );
};

/**
 * Tracks the location, also on a locked phone, while positions are sent. Both systems withhold
 * fixes from tracking that starts in the background, so the user is then asked to open the app.
 */
export const startBackgroundTracking = ({
  store,
  locationTracker,
  notifications,
  clock,
  i18n,
  reportFailure,
}) => {
  let stopTracking = null;
  observeStore(store, selectFixIntervalMs, intervalMs => {
    const stopPreviousTracking = stopTracking;
    // The previous tracking ends second, so that the system's updates never stop in between.
    stopTracking =
      intervalMs === null ? null : locationTracker.startTracking({inBackground: true, intervalMs});
    stopPreviousTracking?.();
  });

  const cancelAlert = () =>
    notifications.cancelNotification(LOCATION_ALERT_ID).catch(reportFailure);

  const scheduleAlert = () => {
    const notification = {
      id: LOCATION_ALERT_ID,
      channel: 'radio',
      title: i18n.t('notifications.locationPausedTitle'),
      body: i18n.t('notifications.locationPausedBody'),
      data: {},
    };
    notifications.scheduleNotification(notification, LOCATION_ALERT_DELAY_MS).catch(reportFailure);
  };

  const selectTrackingStatus = state => ({
    isTracking: selectFixIntervalMs(state) !== null,
    isForeground: selectIsForeground(state),
    fixedAt: selectOwnFix(state)?.fixedAt ?? 0,
  });

  let backgroundStartedAt = null;
  observeStore(store, selectTrackingStatus, ({isTracking, isForeground, fixedAt}, previous) => {
    if (isTracking && !previous.isTracking && !isForeground) {
      backgroundStartedAt = clock.getTime();
      scheduleAlert();
    } else if (
      backgroundStartedAt !== null &&
      (!isTracking || isForeground || fixedAt > backgroundStartedAt)
    ) {
      backgroundStartedAt = null;
      cancelAlert();
    }
  });
};
