// Replaces @rnmapbox/maps with a simulated SDK. Import this module before the Mapbox adapter.
import mapValues from 'lodash/mapValues';
import {DeviceEventEmitter, NativeModules} from 'react-native';

import {createFallibleFunctions} from './failures';

// iOS misspells the name of its error event.
const EVENT_NAMES = {Progress: 'MapboxOfflineRegionProgress', Error: 'MapboOfflineRegionError'};

NativeModules.RNMBXModule = {OfflineCallbackName: EVENT_NAMES};
NativeModules.RNMBXOfflineModule = {addListener: () => {}, removeListeners: () => {}};

/** The state of the simulated SDK. */
export const mapbox = {};

export const resetMapbox = () =>
  Object.assign(mapbox, {
    /** The names of the SDK functions that were called, in order. */
    calls: [],
    /** Maps the name of an SDK function to the error with which it rejects. */
    failures: {},
    accessToken: '',
    isConnected: true,
    isTelemetryEnabled: true,
    diskQuotaBytes: null,
    hasCachedData: true,
    /** Maps a pack's name to {options, counts, isRunning, canPause}. */
    packs: new Map(),
  });
resetMapbox();

/** As in the wrapper, equal counts make the state 'complete', whatever the SDK reported. */
const createStatus = (name, {completed, required, errored = 0}, state) => ({
  name,
  state: completed === required ? 'complete' : state,
  percentage: (100 * completed) / required,
  completedResourceCount: completed,
  completedResourceSize: 1000 * completed,
  erroredResourceCount: errored,
  loadedResourceCount: completed,
  loadedResourceSize: 1000 * completed,
  requiredResourceCount: required,
});

/** `counts` is {completed, required, errored}. Each resource has 1000 bytes. */
export const emitPackProgress = (name, counts, state = 'active') => {
  Object.assign(mapbox.packs.get(name), {counts, isRunning: state === 'active'});
  DeviceEventEmitter.emit(EVENT_NAMES.Progress, {payload: createStatus(name, counts, state)});
};

export const emitPackError = (name, message) =>
  DeviceEventEmitter.emit(EVENT_NAMES.Error, {payload: {name, message}});

const createSdkFunctions = functions =>
  createFallibleFunctions(
    mapbox,
    mapValues(functions, (implementation, name) => (...parameters) => {
      mapbox.calls.push(name);
      return implementation(...parameters);
    }),
  );

const createPackHandle = (name, pack) =>
  createSdkFunctions({
    resume: () => Object.assign(pack, {isRunning: true, canPause: true}),
    pause: () => {
      if (!pack.canPause) {
        throw new Error(`Offline pack: ${name} already cancelled`);
      }
      Object.assign(pack, {isRunning: false, canPause: false});
      emitPackError(name, 'Load was canceled');
    },
    // This replaces the native record, and with it the handle that cancels the download.
    status: () => {
      pack.canPause = false;
      return createStatus(name, {...pack.counts, errored: 0}, 'unkown');
    },
  });

const createOfflineManager = () =>
  createSdkFunctions({
    getPack: name => mapbox.packs.get(name) && createPackHandle(name, mapbox.packs.get(name)),
    createPack: options => {
      if (mapbox.packs.has(options.name)) {
        throw new Error(`Offline pack with name ${options.name} already exists.`);
      }
      const counts = {completed: 0, required: 0};
      mapbox.packs.set(options.name, {options, counts, isRunning: true, canPause: true});
    },
    deletePack: name => mapbox.packs.delete(name),
    resetDatabase: () => mapbox.packs.clear(),
  });

const mockCreateModule = () => ({
  ...createSdkFunctions({
    setAccessToken: accessToken => Object.assign(mapbox, {accessToken}),
    setConnected: isConnected => Object.assign(mapbox, {isConnected}),
    setTelemetryEnabled: isTelemetryEnabled => Object.assign(mapbox, {isTelemetryEnabled}),
    clearData: () => Object.assign(mapbox, {hasCachedData: false}),
  }),
  offlineManager: createOfflineManager(),
  TileStore: createSdkFunctions({
    shared: () =>
      createSdkFunctions({
        setOption: (key, domain, diskQuotaBytes) => Object.assign(mapbox, {diskQuotaBytes}),
      }),
  }),
  Camera: 'RNMBXCamera',
  BackgroundLayer: 'RNMBXBackgroundLayer',
  LineLayer: 'RNMBXLineLayer',
  CircleLayer: 'RNMBXCircleLayer',
  MapView: 'RNMBXMapView',
  MarkerView: 'RNMBXMarkerView',
  ShapeSource: 'RNMBXShapeSource',
});

jest.mock('@rnmapbox/maps', () => mockCreateModule());
