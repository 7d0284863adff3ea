import isEqual from 'lodash/isEqual';

import {createRadioStore} from './radioStore';
import {startReconnector} from './reconnector';

/**
 * The RadioState and the connection to the paired radio.
 * Emits 'change', 'connect', 'disconnect' and 'telemetry' on `events`.
 */
export const createPairedRadio = ({radioLink, settingsStorage, scheduler, clock, events}) => {
  const store = createRadioStore({settingsStorage, clock, onChange: () => publishState()});
  let linkStatus = 'connecting';
  let channelUtilizationPct = 0;
  let state = {...store.getRecords(), connectionStatus: 'none', channelUtilizationPct};
  let stopConnection = null;

  const isConnected = () => state.connectionStatus === 'connected';

  const publishState = () => {
    const {radio, knownRadios} = store.getRecords();
    const connectionStatus = radio ? linkStatus : 'none';
    const nextState = {radio, knownRadios, connectionStatus, channelUtilizationPct};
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
      channelUtilizationPct = 0;
      store.updatePairedRadio({});
    }
    publishState();
  };

  const handleTelemetry = telemetry => {
    channelUtilizationPct = telemetry.channelUtilizationPct;
    store.updatePairedRadio(telemetry);
    events.emit('telemetry', telemetry);
  };

  /** Gives `radioLink` to the paired radio, if there is one. An open connection to it is kept. */
  const resumeConnection = async () => {
    if (!state.radio || stopConnection) {
      return;
    }
    const radioId = state.radio.id;
    if (radioLink.getConnectedRadioId() !== radioId) {
      await radioLink.disconnect();
    }
    const stopWatchingTelemetry = radioLink.on('telemetry', handleTelemetry);
    const stopReconnector = startReconnector({
      radioLink,
      scheduler,
      radioId,
      onStatus: setLinkStatus,
      onInfo: info => store.recordInfo(state.radio, info),
    });
    stopConnection = () => {
      stopWatchingTelemetry();
      stopReconnector();
    };
  };

  /** Frees `radioLink` for another use. It reports `status`, but does not disconnect. */
  const suspendConnection = status => {
    stopConnection?.();
    stopConnection = null;
    setLinkStatus(status);
  };

  return {store, getState: () => state, isConnected, resumeConnection, suspendConnection};
};
