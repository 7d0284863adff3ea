import {Mutex} from 'async-mutex';
import noop from 'lodash/noop';
import {createNanoEvents} from 'nanoevents';

import {
  deleteMapRegion,
  insertMapRegion,
  listMapRegions,
  updateMapRegion,
} from '../database/mapRegions';
import {MapErrorCode} from './mapProvider';
import {startRegionDownload} from './regionDownload';
import {
  assertWithinTileBundleLimit,
  defineAreaRegion,
  defineCountryRegion,
  listTileRegions,
} from './regions';

export const INITIAL_MAPS_STATE = {
  // Rows of mapRegions, oldest first. `state` is 'downloading' (or queued), 'ready' or 'failed'.
  regions: [],
  // The region for which the provider is online. No MapView may be mounted meanwhile.
  activeRegionId: null,
  isProviderStarted: false,
};

/** Keeps the offline regions and downloads them one at a time. */
export const createMaps = ({connection, mapProvider, scheduler, clock}) => {
  const events = createNanoEvents();
  const mutex = new Mutex();
  let state = INITIAL_MAPS_STATE;
  let cancelDownload = null;

  const updateState = changes => {
    state = {...state, ...changes};
    events.emit('change', state);
  };

  const findRegion = id => state.regions.find(region => region.id === id);

  const updateRegion = (id, changes) => {
    const applyChanges = region => (region.id === id ? {...region, ...changes} : region);
    updateState({regions: state.regions.map(applyChanges)});
    // If the disk is full the row keeps its previous state, which a restart or a retry corrects.
    connection.runTransaction(transaction => updateMapRegion(transaction, id, changes)).catch(noop);
  };

  /** A phone without a map never starts the provider. If it cannot start, the grid is shown. */
  const startProviderIfNeeded = () => {
    if (!state.isProviderStarted && state.regions.some(region => region.state === 'ready')) {
      mapProvider.start().then(() => updateState({isProviderStarted: true}), noop);
    }
  };

  /** Every download hides the finished maps, so none runs unless the user is waiting for it. */
  const failPendingRegions = failureCode =>
    state.regions
      .filter(region => region.state === 'downloading')
      .forEach(region => updateRegion(region.id, {state: 'failed', failureCode}));

  const startNextDownload = () => {
    if (cancelDownload) {
      return;
    }
    const region = state.regions.find(candidate => candidate.state === 'downloading');
    updateState({activeRegionId: region?.id ?? null});
    if (!region) {
      startProviderIfNeeded();
      return;
    }
    const onProgress = changes => updateRegion(region.id, changes);
    const onEnd = changes => {
      cancelDownload = null;
      updateRegion(region.id, changes);
      if (changes.failureCode === MapErrorCode.DOWNLOAD_STOPPED) {
        failPendingRegions(changes.failureCode);
      }
      startNextDownload();
    };
    cancelDownload = startRegionDownload({region, mapProvider, scheduler, onProgress, onEnd});
  };

  const stopDownload = async () => {
    await cancelDownload?.();
    cancelDownload = null;
  };

  const interruptDownloads = async () => {
    await stopDownload();
    failPendingRegions(MapErrorCode.DOWNLOAD_INTERRUPTED);
    startNextDownload();
  };

  const start = async () => {
    updateState({...INITIAL_MAPS_STATE, regions: await connection.runTransaction(listMapRegions)});
    await interruptDownloads();
  };

  const retryRegion = id => {
    updateRegion(id, {state: 'downloading', failureCode: null});
    startNextDownload();
  };

  const addRegion = async definition => {
    const storedRegion = findRegion(definition.id);
    if (storedRegion?.state === 'failed') {
      retryRegion(storedRegion.id);
    }
    if (storedRegion) {
      return;
    }
    assertWithinTileBundleLimit(definition, state.regions);
    const row = {...definition, state: 'downloading', createdAt: clock.getTime()};
    const region = await connection.runTransaction(transaction =>
      insertMapRegion(transaction, row),
    );
    updateState({regions: [...state.regions, region]});
    startNextDownload();
  };

  const deleteRegion = async id => {
    const region = findRegion(id);
    if (!region) {
      return;
    }
    if (state.activeRegionId === id) {
      await stopDownload();
    }
    try {
      for (const pack of listTileRegions(region)) {
        await mapProvider.deleteTileRegion(pack.name);
      }
      await connection.runTransaction(transaction => deleteMapRegion(transaction, id));
      updateState({regions: state.regions.filter(other => other.id !== id)});
    } finally {
      startNextDownload();
    }
  };

  const createCommand = runCommand => argument => mutex.runExclusive(() => runCommand(argument));

  return {
    /** Loads the regions. An interrupted download waits for `retryRegion`. */
    start: createCommand(start),
    stop: createCommand(stopDownload),
    interruptDownloads: createCommand(interruptDownloads),
    downloadCountry: createCommand(countryCode => addRegion(defineCountryRegion(countryCode))),
    /** Takes {name, bounds}. */
    downloadArea: createCommand(area => addRegion(defineAreaRegion(area))),
    /** Fetches whatever the region lacks. */
    retryRegion: createCommand(retryRegion),
    deleteRegion: createCommand(deleteRegion),
    /** Deletes the provider's data. The rows are deleted with the database. */
    deleteAllMaps: () => mapProvider.deleteAllTileRegions(),
    /** The 'change' event has the new state. */
    on: (eventName, listener) => events.on(eventName, listener),
  };
};
