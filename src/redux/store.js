import {combineSlices, configureStore, createAction} from '@reduxjs/toolkit';

import {alarmTestSlice} from './alarmTest';
import {appSlice} from './app';
import {savedImportsSlice} from './imports';
import {locationSlice} from './location';
import {mapsSlice} from './maps';
import {messagesSlice} from './messages';
import {outboxSlice} from './outbox';
import {packsSlice} from './packs';
import {permissionsSlice} from './permissions';
import {radioSlice} from './radio';
import {repairReportSlice} from './repairReport';
import {screenAwakeSlice} from './screenAwake';
import {settingsSlice} from './settings';
import {sosSlice} from './sos';
import {threadsSlice} from './threads';
import {unstoredSosSlice} from './unstoredSos';

export const resetState = createAction('resetState');

const reduceSlices = combineSlices(
  alarmTestSlice,
  appSlice,
  locationSlice,
  mapsSlice,
  messagesSlice,
  outboxSlice,
  packsSlice,
  permissionsSlice,
  radioSlice,
  repairReportSlice,
  screenAwakeSlice,
  savedImportsSlice,
  settingsSlice,
  sosSlice,
  threadsSlice,
  unstoredSosSlice,
);

/** `thunkDependencies` are the modules and services that thunks may use. */
export const createStore = thunkDependencies =>
  configureStore({
    reducer: (state, action) => reduceSlices(resetState.match(action) ? undefined : state, action),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: thunkDependencies},
        // Both checks walk every loaded message on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
