import {createSlice} from '@reduxjs/toolkit';
import without from 'lodash/without';

/** Holds the ids of the components that keep the screen from locking. */
export const screenAwakeSlice = createSlice({
  name: 'screenAwake',
  initialState: [],
  reducers: {
    addScreenAwakeRequest: (state, {payload: id}) => [...state, id],
    removeScreenAwakeRequest: (state, {payload: id}) => without(state, id),
  },
});

export const {addScreenAwakeRequest, removeScreenAwakeRequest} = screenAwakeSlice.actions;

export const selectHasScreenAwakeRequest = state => state.screenAwake.length > 0;
