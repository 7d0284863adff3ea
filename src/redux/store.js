import {combineSlices, configureStore, createAction} from '@reduxjs/toolkit';

import {appSlice} from './app';
import {locationSlice} from './location';
import {mapsSlice} from './maps';
import {messagesSlice} from './messages';
import {outboxSlice} from './outbox';
import {packsSlice} from './packs';
import {permissionsSlice} from './permissions';
import {radioSlice} from './radio';
import {settingsSlice} from './settings';
import {sosSlice} from './sos';
import {threadsSlice} from './threads';

export const resetState = createAction('resetState');

const reduceSlices = combineSlices(
  appSlice,
  locationSlice,
  mapsSlice,
  messagesSlice,
  outboxSlice,
  packsSlice,
  permissionsSlice,
  radioSlice,
  settingsSlice,
  sosSlice,
  threadsSlice,
);

/** Thunks get `modules` as their extra argument. */
export const createStore = modules =>
  configureStore({
    reducer: (state, action) => reduceSlices(resetState.match(action) ? undefined : state, action),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: modules},
        // Both checks walk every loaded message on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
