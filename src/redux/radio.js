import {createSlice} from '@reduxjs/toolkit';

import {keepUnchanged} from './keepUnchanged';

const LOW_BATTERY_PCT = 20;

/** Holds the RadioState of radio/radioManager.js. */
export const radioSlice = createSlice({
  name: 'radio',
  initialState: {radio: null, connectionStatus: 'none', knownRadios: {}, channelUtilizationPct: 0},
  reducers: {
    setRadioState: (state, {payload}) => keepUnchanged(state, payload),
  },
});

export const {setRadioState} = radioSlice.actions;

/** Returns null if no radio is paired. */
export const selectPairedRadio = state => state.radio.radio;

export const selectHasPairedRadio = state => selectPairedRadio(state) !== null;

/** A radio whose writes fail counts as not connected. */
export const selectIsRadioConnected = state =>
  state.radio.connectionStatus === 'connected' && state.outbox.radioProblem !== 'disconnected';

/** The radio's `connectionStatus`, except that a radio whose writes fail is 'connecting'. */
export const selectConnectionStatus = state => {
  const {connectionStatus} = state.radio;
  const areWritesFailing = connectionStatus === 'connected' && !selectIsRadioConnected(state);
  return areWritesFailing ? 'connecting' : connectionStatus;
};

export const selectIsBatteryLow = state =>
  (selectPairedRadio(state)?.batteryPct ?? 100) <= LOW_BATTERY_PCT;

export const selectIsSetupOutdated = state =>
  selectIsRadioConnected(state) && !selectPairedRadio(state).hasCurrentSettings;

export const selectKnownRadios = state => state.radio.knownRadios;

export const selectKnownRadio = (state, radioId) => selectKnownRadios(state)[radioId];
