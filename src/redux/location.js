import {createSelector, createSlice} from '@reduxjs/toolkit';

import {getFixAgeMs} from '../maps/geometry/fixes';
import {DEFAULT_LOCAL_RULES, getLocalRules} from '../maps/localRules';
import {HOUR_MS} from '../timeUnits';
import {showFailure} from './app';
import {createThunk} from './createThunk';

// After a flight, an older fix can be in another country.
const MAX_LOCAL_RULES_AGE_MS = HOUR_MS;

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

const selectRulesAtOwnFix = createSelector(selectOwnFix, getLocalRules);

export const selectLocalRules = (state, now) => {
  const fix = selectOwnFix(state);
  const isRecent = fix !== null && getFixAgeMs(fix, now) < MAX_LOCAL_RULES_AGE_MS;
  return isRecent ? selectRulesAtOwnFix(state) : DEFAULT_LOCAL_RULES;
};

/** Keeps the own fix current until the returned function is called. */
export const trackLocation = createThunk(({locationTracker, dispatch}) => {
  locationTracker.loadLastKnownFix().catch(error => dispatch(showFailure(error)));
  return locationTracker.startTracking();
});
