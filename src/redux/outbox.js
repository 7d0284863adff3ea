import {createSlice} from '@reduxjs/toolkit';

import {createThunk} from './createThunk';
import {keepUnchanged} from './keepUnchanged';

/** Holds the OutboxView. Its `budget` is null until it is loaded. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {entries: [], departures: [], radioProblem: null, radioRetryAt: null, budget: null},
  reducers: {
    setOutbox: (state, {payload}) => keepUnchanged(state, payload),
  },
});

export const {setOutbox} = outboxSlice.actions;

export const loadOutbox = createThunk(async ({messaging, dispatch}) => {
  dispatch(setOutbox(await messaging.getOutbox()));
});

export const selectDepartures = state => state.outbox.departures;

export const selectWaitingCount = state =>
  state.outbox.entries.length + selectDepartures(state).length;

export const selectBudget = state => state.outbox.budget;

/**
 * Returns {cause, endsAt} while an airtime limit delays sending, and otherwise null. `cause` is
 * 'dutyCycle' (the firmware refuses), 'budget' (no text fits) or 'largeMessage' (a text still fits).
 */
export const selectAirtimeDelay = ({outbox: {entries, radioProblem, radioRetryAt, budget}}) => {
  if (radioProblem === 'dutyCycle') {
    return {cause: 'dutyCycle', endsAt: radioRetryAt};
  }
  const delayedEntry = entries.find(entry => entry.reason === 'budget');
  if (budget?.textCount === 0) {
    return {cause: 'budget', endsAt: delayedEntry?.sendableAt ?? budget.textSendableAt};
  }
  return delayedEntry ? {cause: 'largeMessage', endsAt: delayedEntry.sendableAt} : null;
};
