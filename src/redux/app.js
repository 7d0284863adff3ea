import {createSlice} from '@reduxjs/toolkit';

import AppError from '../AppError';
import {createThunk} from './createThunk';

export const appSlice = createSlice({
  name: 'app',
  initialState: {
    // 'loading', 'ready' or 'failed'
    status: 'loading',
    failureCode: null,
    // Identifies the current start, so that a restart also resets the navigation.
    startId: null,
    isForeground: true,
    isDemoOpen: false,
    // {key, values}: a translation that the notice bar shows
    notice: null,
    // {packId, threadId} of a pressed notification, until the navigator has opened it
    requestedThread: null,
  },
  reducers: {
    setAppStatus: (state, {payload: {status, failureCode = null, startId = null}}) => {
      state.status = status;
      state.failureCode = failureCode;
      state.startId = startId;
    },
    setForeground: (state, {payload}) => {
      state.isForeground = payload;
    },
    setDemoOpen: (state, {payload}) => {
      state.isDemoOpen = payload;
    },
    showNotice: (state, {payload}) => {
      state.notice = payload;
    },
    hideNotice: state => {
      state.notice = null;
    },
    setRequestedThread: (state, {payload}) => {
      state.requestedThread = payload;
    },
  },
});

export const {
  setAppStatus,
  setForeground,
  setDemoOpen,
  showNotice,
  hideNotice,
  setRequestedThread,
} = appSlice.actions;

export const selectIsForeground = state => state.app.isForeground;

export const getErrorCode = error => (error instanceof AppError ? error.code : 'UNEXPECTED');

export const showFailure = error =>
  showNotice({key: `errors.${getErrorCode(error)}`, values: error.details});

export const restartApp = createThunk(({lifecycle}) => lifecycle.restart());

export const deleteAllData = createThunk(({lifecycle}) => lifecycle.deleteAllData());

export const copyText = createThunk(({clipboard, dispatch}, text) => {
  clipboard.copyText(text);
  dispatch(showNotice({key: 'common.copied'}));
});
