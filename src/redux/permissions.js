import {createSlice} from '@reduxjs/toolkit';

import {createThunk} from './createThunk';
import {keepUnchanged} from './keepUnchanged';

const PERMISSION_NAMES = ['bluetooth', 'camera', 'microphone', 'location', 'notifications'];

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: {statuses: {}, alertProblems: []},
  reducers: {
    setPermissionStatus: (state, {payload: {name, status}}) => {
      state.statuses[name] = status;
    },
    setAlertProblems: (state, {payload}) => {
      state.alertProblems = keepUnchanged(state.alertProblems, payload);
    },
  },
});

const {setPermissionStatus, setAlertProblems} = permissionsSlice.actions;

export const selectIsGranted = (state, name) => state.permissions.statuses[name] === 'granted';

export const selectAlertProblems = state => state.permissions.alertProblems;

/** Reads the statuses without asking the user. */
export const refreshPermissions = createThunk(async ({permissions, notifications, dispatch}) => {
  for (const name of PERMISSION_NAMES) {
    dispatch(setPermissionStatus({name, status: await permissions.checkPermission(name)}));
  }
  dispatch(setAlertProblems(await notifications.getAlertProblems()));
});

/** Resolves with 'granted', 'denied', 'blocked' or 'unavailable'. */
export const requestPermission = createThunk(
  async ({permissions, notifications, dispatch}, name) => {
    const status = await permissions.requestPermission(name);
    dispatch(setPermissionStatus({name, status}));
    dispatch(setAlertProblems(await notifications.getAlertProblems()));
    return status;
  },
);

export const openAppSettings = createThunk(({permissions}) => permissions.openAppSettings());

export const openAlertSettings = createThunk(({notifications}, problem) =>
  notifications.openAlertSettings(problem),
);
