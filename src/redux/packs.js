import {createSelector, createSlice} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

import {keepUnchanged} from './keepUnchanged';
import {saveSetting} from './settings';

/** Holds the PackView of every pack, by its `id`. */
export const packsSlice = createSlice({
  name: 'packs',
  initialState: {},
  reducers: {
    setPack: (state, {payload: pack}) => {
      state[pack.id] = keepUnchanged(state[pack.id], pack);
    },
    removePack: (state, {payload: packId}) => {
      delete state[packId];
    },
  },
});

export const {setPack, removePack} = packsSlice.actions;

export const selectPacks = createSelector(
  state => state.packs,
  packsById => sortBy(Object.values(packsById), 'createdAt'),
);

export const selectPack = (state, packId) => state.packs[packId] ?? null;

/** The pack that the Home tabs show, or null if the phone has none. */
export const selectActivePack = state =>
  selectPack(state, state.settings.activePackId) ?? selectPacks(state).at(-1) ?? null;

export const selectActivePackId = state => selectActivePack(state)?.id ?? null;

/** Returns null for a sender whose admission has not arrived. */
export const selectMember = (state, packId, nodeId) =>
  selectPack(state, packId)?.members.find(member => member.nodeId === nodeId) ?? null;

export const selectLastHeardAt = (state, packId, nodeId) =>
  selectMember(state, packId, nodeId)?.lastHeardAt ?? null;

export const getUnreadCount = pack => sum(Object.values(pack.unreadCountByThreadId));

export const getThreadUnreadCount = (pack, threadId) => pack.unreadCountByThreadId[threadId] ?? 0;

export const activatePack = packId => saveSetting('activePackId', packId);
