import {createSlice} from '@reduxjs/toolkit';

import {SECOND_MS} from '../timeUnits';
import {createThunk} from './createThunk';

/** The delay lets the user lock the phone, which is how a real SOS finds it. */
export const ALARM_TEST_DELAY_MS = 5 * SECOND_MS;
export const ALARM_TEST_DURATION_MS = 10 * SECOND_MS;

/** Holds 'idle', 'waiting' or 'sounding'. runtime/alarmPolicy.js advances it. */
export const alarmTestSlice = createSlice({
  name: 'alarmTest',
  initialState: 'idle',
  reducers: {setAlarmTestStatus: (state, {payload}) => payload},
});

export const {setAlarmTestStatus} = alarmTestSlice.actions;

export const selectAlarmTestStatus = state => state.alarmTest;

export const startAlarmTest = createThunk(async ({backgroundService, dispatch}) => {
  await backgroundService.delaySuspension(ALARM_TEST_DELAY_MS + ALARM_TEST_DURATION_MS);
  dispatch(setAlarmTestStatus('waiting'));
});

export const stopAlarmTest = () => setAlarmTestStatus('idle');
