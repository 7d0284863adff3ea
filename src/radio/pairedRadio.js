import isEqual from 'lodash/isEqual';

import {createRadioStore} from './radioStore';
import {startReconnector} from './reconnector';

/**
 * The state of the paired radio and the connection to it.
 * Emits 'change', 'connect', 'disconnect' and 'telemetry' on `events`.
 */
export const createPairedRadio = ({radioLink, settingsStorage, scheduler, clock, events}) => {
  const store = createRadioStore({settingsStorage, clock, onChange: () => publishState()});
  let state = {...store.getRecords(), connectionStatus: 'none'};
  let linkStatus = 'connecting';
  let stopConnection = null;

  const isConnected = () => state.connectionStatus === 'connected';

  const publishState = () => {
    const {radio, knownRadios} = store.getRecords();
    const nextState = {radio, knownRadios, connectionStatus: radio ? linkStatus : 'none'};
    if (isEqual(nextState, state)) {
      return;
    }
    const wasConnected = isConnected();
    state = nextState;
    events.emit('change', state);
    if (isConnected() !== wasConnected) {
      events.emit(wasConnected ? 'disconnect' : 'connect');
    }
  };

  const setLinkStatus = status => {
    const isDisconnecting = isConnected() && status !== 'connected';
    linkStatus = status;
    if (isDisconnecting) {
      store.updateLastSeenAt();
    }
    publishState();
  };

  const handleInfo = info => {
    store.updatePairedRadio(info);
    store.updateKnownRadio(state.radio.id, info);
  };

  const handleTelemetry = telemetry => {
    store.updatePairedRadio(telemetry);
    events.emit('telemetry', telemetry);
  };

  /** `connectedInfo` is the RadioInfo of a connection to the paired radio that is already open. */
  const resumeConnection = (connectedInfo = null) => {
    if (!state.radio || stopConnection) {
      return;
    }
    const stopWatchingTelemetry = radioLink.on('telemetry', handleTelemetry);
    const stopReconnector = startReconnector({
      radioLink,
      scheduler,
      radioId: state.radio.id,
      connectedInfo,
      onStatus: setLinkStatus,
      onInfo: handleInfo,
    });
    stopConnection = () => {
      stopWatchingTelemetry();
      return stopReconnector();
    };
  };

  const suspendConnection = async () => {
    const disconnection = stopConnection?.();
    stopConnection = null;
    setLinkStatus('connecting');
    await disconnection;
  };

  return {store, getState: () => state, isConnected, resumeConnection, suspendConnection};
};
