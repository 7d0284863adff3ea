import {createSlice} from '@reduxjs/toolkit';

import {keepUnchanged} from './keepUnchanged';

export const mapsSlice = createSlice({
  name: 'maps',
  initialState: {regions: []},
  reducers: {
    setMapsState: (state, {payload}) => keepUnchanged(state, payload),
  },
});

export const {setMapsState} = mapsSlice.actions;
