import {createSlice} from '@reduxjs/toolkit';

import {keepUnchanged} from './keepUnchanged';

/** Holds the RadioState of radio/radioManager.js. */
export const radioSlice = createSlice({
  name: 'radio',
  initialState: {radio: null, connectionStatus: 'none', knownRadios: {}},
  reducers: {
    setRadioState: (state, {payload}) => keepUnchanged(state, payload),
  },
});

export const {setRadioState} = radioSlice.actions;

/** A radio whose writes fail counts as not connected. */
export const selectIsRadioConnected = state =>
  state.radio.connectionStatus === 'connected' && state.outbox.radioProblem !== 'disconnected';

const LOW_BATTERY_PCT = 20;

export const selectIsBatteryLow = state =>
  (state.radio.radio?.batteryPct ?? 100) <= LOW_BATTERY_PCT;
