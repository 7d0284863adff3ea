import {createSelector, createSlice} from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';

import {assertGpxSize} from '../codecs/gpx';
import {readImport, reduceDetails, splitIntoParts} from '../maps/gpxImport';
import {createYieldToEventLoop} from '../media/timeSlicing';
import {createThunk} from './createThunk';
import {keepUnchanged} from './keepUnchanged';
import {selectActivePack} from './packs';

/** Holds the SavedImport list. */
export const savedImportsSlice = createSlice({
  name: 'savedImports',
  initialState: [],
  reducers: {
    setSavedImports: (state, {payload}) => keepUnchanged(state, payload),
  },
});

export const selectSavedImports = state => state.savedImports;

/** The EncodedRoutes of the active pack and of the saved imports. */
export const selectPlannedRoutes = createSelector(
  state => selectActivePack(state)?.routes,
  selectSavedImports,
  (packRoutes = [], savedImports) =>
    uniqBy([...packRoutes, ...savedImports.flatMap(savedImport => savedImport.routes)], 'data'),
);

export const loadSavedImports = createThunk(async ({messaging, dispatch}) => {
  dispatch(savedImportsSlice.actions.setSavedImports(await messaging.listSavedImports()));
});

const createImportCommand = commandName =>
  createThunk(async ({messaging, dispatch}, argument) => {
    const result = await messaging[commandName](argument);
    await dispatch(loadSavedImports());
    return result;
  });

/** Takes {routes, places}. */
export const saveImport = createImportCommand('saveImport');

/** Takes {packId, routes, places, savedImportId}. Resolves with the `itemId` of each route. */
export const sendImport = createImportCommand('sendImport');

/** Takes the `id`. */
export const deleteSavedImport = createImportCommand('deleteSavedImport');

/** Resolves with the URI of the chosen file, or null. */
export const pickFile = createThunk(({documents}) => documents.pickFile());

/** Reports the URI of each file that another app opens, until the returned function is called. */
export const watchOpenedFiles = createThunk(({documents}, onFile) =>
  documents.watchOpenedFiles(onFile),
);

/** Resolves with {candidates: RouteCandidate[], places: Place[]}, and stores nothing. */
export const readGpxFile = createThunk(async ({documents, clock, i18n}, uri, onProgress) =>
  readImport(await documents.readFile(uri, {assertSize: assertGpxSize}), {
    getDefaultName: (itemType, number) => i18n.t(`routes.defaultNames.${itemType}`, {number}),
    onProgress,
    yieldToEventLoop: createYieldToEventLoop(clock),
  }),
);

/** Resolves with the RouteCandidates that replace `candidate`, which is too long for a message. */
export const reduceRouteDetails = createThunk(async ({clock}, candidate) => [
  await reduceDetails(candidate, createYieldToEventLoop(clock)),
]);

/** Like `reduceRouteDetails`, with several parts in full detail. */
export const splitRoute = createThunk(({clock}, candidate) =>
  splitIntoParts(candidate, createYieldToEventLoop(clock)),
);
