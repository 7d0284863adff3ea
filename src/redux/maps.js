import {createSlice} from '@reduxjs/toolkit';

import {doBoundsIntersect} from '../maps/geometry/bounds';
import {INITIAL_MAPS_STATE} from '../maps/maps';
import {createThunk} from './createThunk';
import {keepUnchanged} from './keepUnchanged';

/** Holds the state of maps/maps.js. */
export const mapsSlice = createSlice({
  name: 'maps',
  initialState: INITIAL_MAPS_STATE,
  reducers: {
    setMapsState: (state, {payload}) => keepUnchanged(state, payload),
  },
});

export const {setMapsState} = mapsSlice.actions;

const isReady = region => region.state === 'ready';

export const selectRegions = state => state.maps.regions;

/** The region that is downloading now, or null. */
export const selectActiveRegionId = state => state.maps.activeRegionId;

export const selectNewestReadyRegion = state => selectRegions(state).findLast(isReady) ?? null;

/** A downloaded region that has a part inside `bounds`, or null. */
export const selectReadyRegionIn = (state, bounds) =>
  selectRegions(state).find(region => isReady(region) && doBoundsIntersect(region, bounds)) ?? null;

export const selectIsProviderStarted = state => state.maps.isProviderStarted;

export const downloadCountry = createThunk(({maps}, countryCode) =>
  maps.downloadCountry(countryCode),
);

/** Takes {name, bounds}. */
export const downloadArea = createThunk(({maps}, area) => maps.downloadArea(area));

export const retryRegion = createThunk(({maps}, regionId) => maps.retryRegion(regionId));

export const deleteRegion = createThunk(({maps}, regionId) => maps.deleteRegion(regionId));

export const interruptDownloads = createThunk(({maps}) => maps.interruptDownloads());
