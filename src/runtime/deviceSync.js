import once from 'lodash/once';

import {resolveLanguage} from '../locales/i18n';
import {restartApp, selectIsForeground, setForeground} from '../redux/app';
import {setOwnFix} from '../redux/location';
import {
  refreshAlertSettings,
  refreshPermissions,
  requestPermission,
  selectIsGranted,
} from '../redux/permissions';
import {selectAppearance} from '../redux/settings';
import {observeStore} from './observeStore';

/** Applies the language setting, or the phone's language if the setting is null. */
export const syncLanguage = ({store, i18n, appInfo, notifications, reportFailure}) => {
  const applyLanguage = language => {
    i18n.changeLanguage(resolveLanguage(language ?? appInfo.getLocale()));
    const channelNames = i18n.t('notifications.channels', {returnObjects: true});
    notifications.nameChannels(channelNames).catch(reportFailure);
  };
  applyLanguage(null);
  observeStore(store, state => state.settings.language, applyLanguage);
};

export const syncAppearance = ({store, systemAppearance}) => {
  systemAppearance.setAppearance(selectAppearance(store.getState()));
  observeStore(store, selectAppearance, systemAppearance.setAppearance);
};

export const syncOwnFix = ({store, locationTracker, reportFailure}) => {
  locationTracker.on('fix', fix => store.dispatch(setOwnFix(fix)));
  const loadLastKnownFix = () => locationTracker.loadLastKnownFix().catch(reportFailure);
  observeStore(store, state => selectIsGranted(state, 'location'), loadLastKnownFix);
  // The phone may have traveled to another country while the app was in the background.
  observeStore(store, selectIsForeground, isForeground => isForeground && loadLastKnownFix());
};

/** Permissions change outside the app, and a start that failed on a locked phone can succeed now. */
export const syncForeground = ({store, appState, scheduler, reportFailure}) =>
  appState.onForegroundChange(isForeground => {
    store.dispatch(setForeground(isForeground));
    scheduler.runDueTasks();
    store.dispatch(refreshPermissions()).catch(reportFailure);
    if (isForeground && store.getState().app.status === 'failed') {
      store.dispatch(restartApp());
    }
  });

export const syncAlertSettings = ({store, radio, reportFailure}) => {
  // Volume and Do Not Disturb also change on a locked phone, which only the radio's events wake.
  radio.on('telemetry', () => store.dispatch(refreshAlertSettings()).catch(reportFailure));

  // A granted permission prompts again only for an option that an update has added, as iOS's
  // critical alerts are once the build has Apple's entitlement.
  const requestNewOptions = once(() =>
    store.dispatch(requestPermission('notifications')).catch(reportFailure),
  );
  const selectCanPrompt = state =>
    selectIsForeground(state) && selectIsGranted(state, 'notifications');
  observeStore(store, selectCanPrompt, canPrompt => canPrompt && requestNewOptions());
};
