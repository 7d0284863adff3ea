import {createDemoRuntime} from '../demo/demoRuntime';
import {createI18n, resolveLanguage} from '../locales/i18n';
import {createMaps} from '../maps/maps';
import {createMedia} from '../media/media';
import {restartApp, setForeground, showFailure} from '../redux/app';
import {setOwnFix} from '../redux/location';
import {setMapsState} from '../redux/maps';
import {refreshPermissions, selectIsGranted} from '../redux/permissions';
import {setRadioState} from '../redux/radio';
import {createStore} from '../redux/store';
import {startBackgroundPolicy} from './backgroundPolicy';
import {createCore} from './core';
import {startFailureAlerts} from './failureAlerts';
import {createLifecycle} from './lifecycle';
import {startMessageNotifications} from './messageNotifications';
import {observeStore} from './observeStore';
import {startRadioAlerts} from './radioAlerts';
import {startSosAlerts} from './sosAlerts';
import {startLiveSharingExpiry, startReadMarking} from './storeReactions';
import {syncStoreWithMessaging} from './storeSync';

const syncLanguage = ({store, i18n, appInfo, notifications, reportFailure}) => {
  const applyLanguage = language => {
    i18n.changeLanguage(resolveLanguage(language ?? appInfo.getLocale()));
    const channelNames = i18n.t('notifications.channels', {returnObjects: true});
    notifications.nameChannels(channelNames).catch(reportFailure);
  };
  applyLanguage(null);
  observeStore(store, state => state.settings.language, applyLanguage);
};

const syncDeviceState = context => {
  const {store, radio, maps, locationTracker, appState, scheduler, reportFailure} = context;
  const {dispatch} = store;
  radio.on('change', state => dispatch(setRadioState(state)));
  maps.on('change', state => dispatch(setMapsState(state)));
  locationTracker.on('fix', fix => dispatch(setOwnFix(fix)));

  const selectCanLocate = state => selectIsGranted(state, 'location');
  observeStore(store, selectCanLocate, () =>
    locationTracker.loadLastKnownFix().catch(reportFailure),
  );

  appState.onForegroundChange(isForeground => {
    dispatch(setForeground(isForeground));
    scheduler.runDueTasks();
    dispatch(refreshPermissions()).catch(reportFailure);
    if (isForeground && store.getState().app.status === 'failed') {
      dispatch(restartApp());
    }
  });
};

/** The composition root. Once `start` is called, the app works with no screen mounted. */
export const createAppRuntime = services => {
  const core = createCore(services);
  const {messaging, radio, locationTracker, scheduler, connection} = core;
  const media = createMedia(services);
  const maps = createMaps({...services, connection, scheduler});
  const i18n = createI18n();

  const modules = {...services, messaging, radio, locationTracker, scheduler, media, maps, i18n};
  const store = createStore(modules);
  const reportFailure = error => store.dispatch(showFailure(error));
  const context = {...modules, store, reportFailure};

  const loadMessagingState = syncStoreWithMessaging(context);
  syncLanguage(context);
  syncDeviceState(context);
  startMessageNotifications(context);
  startSosAlerts(context);
  startRadioAlerts(context);
  startFailureAlerts(context);
  startBackgroundPolicy(context);
  startReadMarking(context);
  startLiveSharingExpiry(context);
  // The lifecycle needs the store and thunks need the lifecycle, so it joins `modules` last.
  modules.lifecycle = createLifecycle({services, core, maps, media, store, loadMessagingState});

  return {
    store,
    i18n,
    services,
    core,
    start: modules.lifecycle.start,
    stop: modules.lifecycle.stop,
    createDemo: () => createDemoRuntime({services, i18n, settings: store.getState().settings}),
  };
};
