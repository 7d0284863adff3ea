import {createSlice} from '@reduxjs/toolkit';

import {showFailure} from './app';
import {createThunk} from './createThunk';

export const locationSlice = createSlice({
  name: 'location',
  initialState: {fix: null},
  reducers: {
    setOwnFix: (state, {payload}) => {
      state.fix = payload;
    },
  },
});

export const {setOwnFix} = locationSlice.actions;

/** This phone's newest fix, {latitude, longitude, accuracyM, fixedAt}, or null. It may be old. */
export const selectOwnFix = state => state.location.fix;

/** Keeps the own fix current until the returned function is called. */
export const trackLocation = createThunk(({locationTracker, dispatch}) => {
  locationTracker.loadLastKnownFix().catch(error => dispatch(showFailure(error)));
  return locationTracker.startTracking();
});
