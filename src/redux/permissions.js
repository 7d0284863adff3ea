import {createSlice} from '@reduxjs/toolkit';

import {SECOND_MS} from '../timeUnits';
import {showFailure} from './app';
import {createThunk} from './createThunk';
import {keepUnchanged} from './keepUnchanged';
import {selectPacksWithoutKeys} from './membership';
import {startPolling} from './startPolling';

const PERMISSION_NAMES = ['bluetooth', 'camera', 'microphone', 'location', 'notifications'];
const BLOCKING_PROBLEMS = ['doNotDisturb', 'alarmMuted', 'notificationsDenied'];
// 'batteryOptimized' is absent, because it is Android's default and so applies to most phones.
const SILENCING_PROBLEMS = [...BLOCKING_PROBLEMS, 'sosChannelBlocked'];
const ALERT_SETTINGS_POLL_MS = SECOND_MS;

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: {
    statuses: {},
    alertSettings: {problems: [], alarmVolumePct: null, hasCriticalAlerts: false},
  },
  reducers: {
    setPermissionStatus: (state, {payload: {name, status}}) => {
      state.statuses[name] = status;
    },
    setAlertSettings: (state, {payload}) => {
      state.alertSettings = keepUnchanged(state.alertSettings, payload);
    },
  },
});

const {setPermissionStatus, setAlertSettings} = permissionsSlice.actions;

export const selectIsGranted = (state, name) => state.permissions.statuses[name] === 'granted';

/** Returns 'precise', 'approximate' or 'off'. The app locates the phone only with 'precise'. */
export const selectLocationAccess = state => {
  if (selectIsGranted(state, 'location')) {
    return 'precise';
  }
  return state.permissions.statuses.location === 'approximate' ? 'approximate' : 'off';
};

/** @returns {import('../native/alertSettings').AlertSettings} */
export const selectAlertSettings = state => state.permissions.alertSettings;

export const selectAlertProblems = state => selectAlertSettings(state).problems;

/** Returns false while a system setting silences or hides an SOS. */
export const selectCanAlertsSound = state =>
  !selectAlertProblems(state).some(problem => SILENCING_PROBLEMS.includes(problem));

/** Returns 'on', 'limited', 'off', or 'notReceiving' if a pack's keys are unreadable. */
export const selectAlertLevel = state => {
  const problems = selectAlertProblems(state);
  if (problems.some(problem => BLOCKING_PROBLEMS.includes(problem))) {
    return 'off';
  }
  if (selectPacksWithoutKeys(state).length > 0) {
    return 'notReceiving';
  }
  return problems.length > 0 ? 'limited' : 'on';
};

export const refreshAlertSettings = createThunk(async ({notifications, dispatch}) => {
  dispatch(setAlertSettings(await notifications.getAlertSettings()));
});

/** Follows the volume keys and the quick settings, until the returned function is called. */
export const watchAlertSettings = createThunk(({clock, dispatch}) =>
  startPolling(clock, ALERT_SETTINGS_POLL_MS, () =>
    dispatch(refreshAlertSettings()).catch(error => dispatch(showFailure(error))),
  ),
);

/** Reads the statuses without asking the user. */
export const refreshPermissions = createThunk(async ({permissions, dispatch}) => {
  for (const name of PERMISSION_NAMES) {
    dispatch(setPermissionStatus({name, status: await permissions.checkPermission(name)}));
  }
  await dispatch(refreshAlertSettings());
});

/** @returns {Promise<import('../native/permissions').PermissionStatus>} */
export const requestPermission = createThunk(async ({permissions, dispatch}, name) => {
  const status = await permissions.requestPermission(name);
  dispatch(setPermissionStatus({name, status}));
  await dispatch(refreshAlertSettings());
  return status;
});

export const openAppSettings = createThunk(({permissions}) => permissions.openAppSettings());

export const openAlertSettings = createThunk(({notifications}, problem) =>
  notifications.openAlertSettings(problem),
);
