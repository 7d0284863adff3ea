import {selectIsGranted} from '../redux/permissions';
import {observeStore} from './observeStore';

const selectRadioService = state =>
  state.radio.radio && {
    isConnected: state.radio.connectionStatus === 'connected',
    language: state.settings.language,
  };

const getTrackingPurpose = state => {
  if (state.sos.some(sos => sos.isOwn)) {
    return 'sos';
  }
  const isSharing = Object.values(state.packs).some(pack => pack.liveSharingUntil !== null);
  return isSharing ? 'liveSharing' : null;
};

const selectTracking = state => {
  const purpose = getTrackingPurpose(state);
  return (
    purpose && {
      purpose,
      hasLocationPermission: selectIsGranted(state, 'location'),
      language: state.settings.language,
    }
  );
};

// Without location, iOS suspends a locked app between radio events, which slows the repeats.
const selectKeepsScreenAwake = state => state.sos.some(sos => sos.isOwn && sos.state === 'active');

/** Keeps the process alive while a radio is paired, and the location on while it is needed. */
export const startBackgroundPolicy = dependencies => {
  const {store, backgroundService, locationTracker, i18n, reportFailure} = dependencies;

  const applyRadioService = service =>
    service
      ? backgroundService.startRadioService({
          title: i18n.t(service.isConnected ? 'common.radioConnected' : 'common.radioNotConnected'),
          body: i18n.t(`notifications.${service.isConnected ? 'listening' : 'reconnecting'}`),
        })
      : backgroundService.stopRadioService();

  const applyTrackingService = tracking =>
    tracking
      ? backgroundService.startTrackingService({
          title: i18n.t(`notifications.${tracking.purpose}ServiceTitle`),
          body: i18n.t('notifications.trackingServiceBody'),
          hasLocationPermission: tracking.hasLocationPermission,
        })
      : backgroundService.stopTrackingService();

  observeStore(store, selectRadioService, service =>
    applyRadioService(service).catch(reportFailure),
  );

  let stopTracking = null;
  observeStore(store, selectTracking, tracking => {
    applyTrackingService(tracking).catch(reportFailure);
    stopTracking?.();
    stopTracking = tracking?.hasLocationPermission
      ? locationTracker.startTracking({inBackground: true})
      : null;
  });

  observeStore(store, selectKeepsScreenAwake, isAwake =>
    backgroundService.setScreenAwake(isAwake).catch(reportFailure),
  );
};
