import {createSelector, createSlice} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import {waitWithTimeout} from '../waitWithTimeout';
import {showFailure} from './app';
import {createThunk} from './createThunk';
import {keepUnchanged} from './keepUnchanged';

// The system's cached fix normally takes a few milliseconds. An SOS never waits for a new fix.
const CACHED_FIX_TIMEOUT_MS = 300;

/** Holds the SosView of every open SOS, once for each pack that it is in. */
export const sosSlice = createSlice({
  name: 'sos',
  initialState: [],
  reducers: {
    setSosEvents: (state, {payload}) => keepUnchanged(state, payload),
    stopAlarm: (state, {payload: localId}) =>
      state.map(sos => (sos.localId === localId ? {...sos, isAlarming: false} : sos)),
  },
});

export const selectSosEvents = state => state.sos;

/** Each open SOS once, however many packs it is in: the own one first, then the newest. */
export const selectDistinctSosEvents = createSelector(selectSosEvents, sosEvents =>
  orderBy(
    sosEvents.filter(sos => sos.isPrimary),
    ['isOwn', 'localId'],
    ['desc', 'desc'],
  ),
);

export const selectOpenSos = (state, localId) =>
  state.sos.find(sos => sos.localId === localId) ?? null;

export const selectOpenSosOfSender = (state, {packId, senderNodeId}) =>
  state.sos.findLast(sos => sos.packId === packId && sos.senderNodeId === senderNodeId) ?? null;

export const selectOwnSos = state => state.sos.find(sos => sos.isOwn) ?? null;

export const selectAlarms = state => state.sos.filter(sos => sos.isAlarming);

export const selectAlarmingSos = state => selectAlarms(state)[0] ?? null;

export const loadSosEvents = createThunk(async ({messaging, dispatch}) => {
  dispatch(sosSlice.actions.setSosEvents(await messaging.listSosEvents()));
});

/** Reports the SosView of `localId`, open or not, or null, until the returned function is called. */
export const watchSos = createThunk(({messaging, dispatch}, localId, onSos) => {
  let sos = null;
  const reportSos = () =>
    messaging.getMessages([localId]).then(
      ([message]) => {
        sos = message?.content.sos ?? null;
        onSos(sos);
      },
      error => dispatch(showFailure(error)),
    );
  reportSos();
  const unsubscribers = [
    messaging.on('sosChanged', reportSos),
    // A receipt for the end of the SOS reports only a change of that message.
    messaging.on('messageChanged', () => sos?.endStatus === 'sent' && reportSos()),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
});

/** Resolves with the packs to which an SOS that starts in the pack `packId` goes. */
export const listSosPackIds = createThunk(({messaging}, packId) =>
  messaging.listSosPackIds(packId),
);

/** Resolves with the localId of the SOS, which is then in the store. */
export const startSos = createThunk(
  async ({messaging, locationTracker, clock, dispatch}, packId) => {
    const cachedFix = Promise.allSettled([locationTracker.loadLastKnownFix()]);
    await waitWithTimeout(cachedFix, CACHED_FIX_TIMEOUT_MS, clock);
    const localId = await messaging.startSos({packId});
    await dispatch(loadSosEvents());
    return localId;
  },
);

/** Takes {cause} or {peopleCount}. */
export const setSosDetails = createThunk(({messaging}, details) =>
  messaging.setSosDetails(details),
);

export const endSos = createThunk(({messaging}) => messaging.endSos());

export const closeSos = createThunk(({messaging}, localId) => messaging.closeSos(localId));

export const confirmSos = createThunk(({messaging}, localId) => messaging.confirmSos(localId));

/** Stops the alarm on this phone, even if that cannot be stored, and tells the sender nothing. */
export const silenceSos = createThunk(({messaging, dispatch}, localId) =>
  messaging.silenceSos(localId).finally(() => dispatch(sosSlice.actions.stopAlarm(localId))),
);

export const dialEmergencyNumber = createThunk(({dialer}, emergencyNumber) =>
  dialer.openDialer(emergencyNumber),
);
