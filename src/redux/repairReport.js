import {createSlice} from '@reduxjs/toolkit';

import {createThunk} from './createThunk';

/** Holds the RepairReport of database/repair/repairReports.js, or null. */
export const repairReportSlice = createSlice({
  name: 'repairReport',
  initialState: null,
  reducers: {setRepairReport: (state, {payload}) => payload},
});

export const {setRepairReport} = repairReportSlice.actions;

export const selectRepairReport = state => state.repairReport;

export const loadRepairReport = createThunk(async ({storageRepair, dispatch}) => {
  dispatch(setRepairReport(await storageRepair.getReport()));
});

/** Closes the report even if that cannot be stored, so that its dialog never blocks the app. */
export const dismissRepairReport = createThunk(async ({storageRepair, dispatch}) => {
  dispatch(setRepairReport(null));
  await storageRepair.dismissReport();
});

/** Restarts the app on what is readable of a database file that did not open. */
export const repairStorage = createThunk(({lifecycle, dispatch}) =>
  dispatch(lifecycle.repairStorage),
);
