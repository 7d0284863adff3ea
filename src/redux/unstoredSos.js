import {createSlice} from '@reduxjs/toolkit';

/** Holds whether an SOS alarms that arrived but could not be stored, and so has no SosView. */
export const unstoredSosSlice = createSlice({
  name: 'unstoredSos',
  initialState: false,
  reducers: {startUnstoredSosAlarm: () => true, stopUnstoredSosAlarm: () => false},
});

export const {startUnstoredSosAlarm, stopUnstoredSosAlarm} = unstoredSosSlice.actions;

export const selectIsUnstoredSosAlarming = state => state.unstoredSos;
