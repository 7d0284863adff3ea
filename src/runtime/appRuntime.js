import {createI18n} from '../locales/i18n';
import {createMaps} from '../maps/maps';
import {createMedia} from '../media/media';
import {showFailure} from '../redux/app';
import {selectAppEvent, selectRadioEvent} from '../redux/diagnostics';
import {setMapsState} from '../redux/maps';
import {setRadioState} from '../redux/radio';
import {selectIsBuzzerEnabled} from '../redux/settings';
import {createStore} from '../redux/store';
import {startAlarmPolicy, startAlarmTestSteps} from './alarmPolicy';
import {startBackgroundPolicy, startBackgroundTracking} from './backgroundPolicy';
import {createCore} from './core';
import {
  syncAlertSettings,
  syncAppearance,
  syncForeground,
  syncLanguage,
  syncOwnFix,
} from './deviceSync';
import {startFailureAlerts} from './failureAlerts';
import {createLifecycle} from './lifecycle';
import {startMessageNotifications} from './messageNotifications';
import {observeStore} from './observeStore';
import {startConnectionAlerts, startRadioBatteryAlerts} from './radioAlerts';
import {startRequestAlerts} from './requestAlerts';
import {startSosAlerts} from './sosAlerts';
import {startStatusReports} from './statusReports';
import {startStorageAlerts} from './storageAlerts';
import {syncStoreWithMessaging} from './storeSync';
import {startWatchAlerts} from './watchAlerts';

/**
 * The composition root. Once `start` is called, the app works with no screen mounted.
 *
 * @param {import('./services').CoreServices & import('./services').AppServices} services
 */
export const createAppRuntime = services => {
  const {clock, logger, alarm, appInfo, appState, backgroundService, notifications} = services;
  const {fileCache, location, secureStorage, settingsStorage} = services;

  const core = createCore(services);
  const {messaging, radio, locationTracker, scheduler, connection, storageRepair} = core;
  const i18n = createI18n();
  const maps = createMaps({connection, mapProvider: services.mapProvider, scheduler, clock});
  const media = createMedia({
    audioPlayer: services.audioPlayer,
    audioRecorder: services.audioRecorder,
    imagePicker: services.imagePicker,
    imageResizer: services.imageResizer,
    vibration: services.vibration,
    fileCache,
    clock,
  });
  const lifecycle = createLifecycle({
    core,
    maps,
    media,
    appState,
    fileCache,
    location,
    logger,
    notifications,
    secureStorage,
    settingsStorage,
  });

  const store = createStore({
    lifecycle,
    locationTracker,
    maps,
    media,
    messaging,
    radio,
    storageRepair,
    i18n,
    appInfo,
    backgroundService,
    clock,
    location,
    logger,
    notifications,
    settingsStorage,
    clipboard: services.clipboard,
    dialer: services.dialer,
    documents: services.documents,
    permissions: services.permissions,
    sharing: services.sharing,
  });
  const reportFailure = error => store.dispatch(showFailure(error));

  radio.on('change', state => store.dispatch(setRadioState(state)));
  maps.on('change', state => store.dispatch(setMapsState(state)));
  observeStore(store, selectAppEvent, fields => logger.logEvent('app', fields));
  observeStore(store, selectRadioEvent, fields => logger.logEvent('radio', fields));
  observeStore(store, selectIsBuzzerEnabled, core.buzzer.setEnabled);
  syncStoreWithMessaging({store, messaging, scheduler, clock, reportFailure});
  syncLanguage({store, i18n, appInfo, notifications, reportFailure});
  syncAppearance({store, systemAppearance: services.systemAppearance});
  syncOwnFix({store, locationTracker, reportFailure});
  syncForeground({store, appState, scheduler, reportFailure});
  syncAlertSettings({store, radio, reportFailure});

  startAlarmPolicy({store, alarm, media, reportFailure});
  startAlarmTestSteps({store, scheduler, notifications, i18n, reportFailure});
  startMessageNotifications({store, messaging, notifications, i18n, appInfo, clock, reportFailure});
  startSosAlerts({store, notifications, i18n, reportFailure});
  startRequestAlerts({store, messaging, notifications, scheduler, i18n, reportFailure});
  startWatchAlerts({store, messaging, radio, notifications, i18n, appInfo, clock, reportFailure});
  startStatusReports({store, core, battery: services.battery, location, appInfo, logger});
  startConnectionAlerts({store, radio, notifications, clock, i18n, reportFailure});
  startRadioBatteryAlerts({store, notifications, i18n, reportFailure});
  startFailureAlerts({store, messaging, notifications, clock, i18n, reportFailure});
  startStorageAlerts({store, storageRepair, notifications, i18n, reportFailure});
  startBackgroundPolicy({store, backgroundService, i18n, reportFailure});
  startBackgroundTracking({store, locationTracker, notifications, clock, i18n, reportFailure});

  return {
    store,
    i18n,
    viewServices: {clock, appInfo},
    core,
    start: () => store.dispatch(lifecycle.start),
    stop: () => store.dispatch(lifecycle.stop),
  };
};
