import {createSelector, createSlice} from '@reduxjs/toolkit';

import {isActive} from '../protocol/roster';
import {waitWithTimeout} from '../waitWithTimeout';
import {createThunk} from './createThunk';
import {keepUnchanged} from './keepUnchanged';

// The system's cached fix normally takes a few milliseconds. An SOS never waits for a new fix.
const CACHED_FIX_TIMEOUT_MS = 300;
const EMERGENCY_NUMBER = '112';

/** Holds the SOS events that have not ended, in the form of messaging/queries/sosQueries.js. */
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

/** A sender whose admission has not arrived is unknown, not a former member. */
const isFromFormerMember = (sos, packsById) =>
  packsById[sos.packId]?.members.some(
    member => member.nodeId === sos.senderNodeId && !isActive(member),
  );

/** Leaves out each stale SOS, and each silenced one of a former member. */
export const selectCurrentSosEvents = createSelector(
  [selectSosEvents, state => state.packs],
  (sosEvents, packsById) =>
    sosEvents
      .filter(sos => !sos.isStale)
      .filter(sos => sos.isOwn || sos.isAlarming || !isFromFormerMember(sos, packsById)),
);

export const selectOpenSos = (state, localId) =>
  state.sos.find(sos => sos.localId === localId) ?? null;

export const selectOwnSosLocalId = (state, packId) =>
  state.sos.find(sos => sos.isOwn && sos.packId === packId)?.localId ?? null;

export const selectAlarmingSos = state => state.sos.find(sos => sos.isAlarming) ?? null;

export const loadSosEvents = createThunk(async ({messaging, dispatch}) => {
  dispatch(sosSlice.actions.setSosEvents(await messaging.listSosEvents()));
});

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

export const endSos = createThunk(({messaging}, packId) => messaging.endSos({packId}));

export const confirmSos = createThunk(({messaging}, localId) => messaging.confirmSos(localId));

/** Stops the alarm on this phone, even if that cannot be stored, and tells the sender nothing. */
export const silenceSos = createThunk(({messaging, dispatch}, localId) =>
  messaging.silenceSos(localId).finally(() => dispatch(sosSlice.actions.stopAlarm(localId))),
);

export const dialEmergencyNumber = createThunk(({dialer}) => dialer.openDialer(EMERGENCY_NUMBER));
