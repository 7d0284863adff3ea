import {createSlice} from '@reduxjs/toolkit';

import {keepUnchanged} from './keepUnchanged';

/** Holds the queued messages and the budget, in the form of messaging/queries/outboxQueries.js. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {entries: [], radioProblem: null, radioRetryAt: null, budget: null},
  reducers: {
    setOutbox: (state, {payload}) => keepUnchanged(state, payload),
  },
});

export const {setOutbox} = outboxSlice.actions;
