import {createSlice} from '@reduxjs/toolkit';

import {getErrorCode} from '../AppError';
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
    // {packId, threadId, localId?} of a pressed notification, until the navigator has opened it
    requestedThread: null,
    // A file from another app, until the navigator has opened its preview
    openedFileUri: null,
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
    setOpenedFileUri: (state, {payload}) => {
      state.openedFileUri = payload;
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
  setOpenedFileUri,
  setRequestedThread,
} = appSlice.actions;

export const selectIsForeground = state => state.app.isForeground;

export const showFailureNotice = error =>
  showNotice({key: `errors.${getErrorCode(error)}`, values: error.details});

/** For an `error` that its caller shows in its own way. */
export const logFailure = createThunk(({logger}, error) => logger.logError(error));

/** Logs `error` and explains it in the notice bar. */
export const showFailure = createThunk(({logger, dispatch}, error) => {
  logger.logError(error);
  dispatch(showFailureNotice(error));
});

export const restartApp = createThunk(({lifecycle, dispatch}) => dispatch(lifecycle.restart));

export const deleteAllData = createThunk(({lifecycle, dispatch}) =>
  dispatch(lifecycle.deleteAllData),
);

export const copyText = createThunk(({clipboard, dispatch}, text) => {
  clipboard.copyText(text);
  dispatch(showNotice({key: 'common.copied'}));
});

export const shareText = createThunk(({sharing}, text) => sharing.shareText(text));
