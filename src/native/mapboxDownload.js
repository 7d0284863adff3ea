import {offlineManager} from '@rnmapbox/maps';
import noop from 'lodash/noop';
import {NativeEventEmitter, NativeModules} from 'react-native';

import AppError from '../AppError';
import {MapErrorCode} from '../maps/mapProvider';
import {SECOND_MS} from '../timeUnits';

/** The style that is downloaded is the only one that can be displayed offline. */
export const STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';

// On iOS the style is a separate request, which reports its failure but not its completion.
const STYLE_DOWNLOAD_MS = 10 * SECOND_MS;

// The state is 'complete' also after a partial download, and for 0 of 0 resources.
const hasAllResources = status =>
  status.requiredResourceCount > 0 &&
  status.completedResourceCount === status.requiredResourceCount &&
  status.erroredResourceCount === 0;

const convertToProgress = status => ({
  fraction: status.completedResourceCount / status.requiredResourceCount,
  sizeBytes: status.completedResourceSize,
});

const createIncompleteError = ({name, completedResourceCount, requiredResourceCount}) =>
  new AppError(
    MapErrorCode.DOWNLOAD_INCOMPLETE,
    `tile region ${name} has ${completedResourceCount} of ${requiredResourceCount} resources`,
  );

/** offlineManager's own listeners miss early events, and end at the first 'complete' event. */
const subscribeToDownload = (name, callbackName, listener) => {
  const emitter = new NativeEventEmitter(NativeModules.RNMBXOfflineModule);
  const eventName = NativeModules.RNMBXModule.OfflineCallbackName[callbackName];
  return emitter.addListener(eventName, ({payload}) => {
    if (payload.name === name) {
      listener(payload);
    }
  });
};

/** `outcome` resolves with {isComplete} or {error}, or with neither when `signal` aborts. */
const watchDownload = (name, {onProgress, signal}) => {
  let resolveOutcome;
  let styleTimerId;
  const outcome = new Promise(resolve => {
    resolveOutcome = resolve;
  });

  const handleStatus = status => {
    // The SDK may still be counting. If it never finds a resource, the caller times out.
    if (!status.requiredResourceCount) {
      return;
    }
    clearTimeout(styleTimerId);
    onProgress(convertToProgress(status));
    if (hasAllResources(status)) {
      styleTimerId = setTimeout(() => resolveOutcome({isComplete: true}), STYLE_DOWNLOAD_MS);
    } else if (status.state === 'complete') {
      resolveOutcome({error: createIncompleteError(status)});
    }
  };

  const subscriptions = [
    subscribeToDownload(name, 'Progress', handleStatus),
    subscribeToDownload(name, 'Error', ({message}) => resolveOutcome({error: new Error(message)})),
  ];
  signal.addEventListener('abort', () => resolveOutcome({}));
  if (signal.aborted) {
    resolveOutcome({});
  }

  const stopWatching = () => {
    clearTimeout(styleTimerId);
    subscriptions.forEach(subscription => subscription.remove());
  };
  return {outcome, handleStatus, stopWatching};
};

const startOrResumeDownload = async ({name, bounds, maxZoom}, onStatus) => {
  const storedRegion = await offlineManager.getPack(name);
  if (storedRegion) {
    // Resuming a tileRegion whose tiles are all stored emits no event.
    onStatus(await storedRegion.status());
    await storedRegion.resume();
    return;
  }
  const corners = [
    [bounds.east, bounds.north],
    [bounds.west, bounds.south],
  ];
  await offlineManager.createPack({
    name,
    styleURL: STYLE_URL,
    minZoom: 0,
    maxZoom,
    bounds: corners,
  });
};

/** Resolves with the tile region, or with undefined if the SDK has not stored it. */
const pauseDownload = async name => {
  const tileRegion = await offlineManager.getPack(name);
  // Android rejects if the download is no longer running.
  await tileRegion?.pause().catch(noop);
  return tileRegion;
};

/** Implements MapProvider.downloadTileRegion for an SDK that is online. */
export const runTileRegionDownload = async (tileRegion, {onProgress, signal}) => {
  const {name} = tileRegion;
  const watch = watchDownload(name, {onProgress, signal});
  const {isComplete, error} = await startOrResumeDownload(tileRegion, watch.handleStatus)
    .then(() => watch.outcome)
    .finally(watch.stopWatching);
  if (isComplete) {
    return;
  }

  // `status` discards the handle that `pause` needs, so it must come second.
  const pausedRegion = await pauseDownload(name);
  if (error) {
    throw error;
  }
  const status = await pausedRegion?.status();
  if (!status || !hasAllResources(status)) {
    throw new AppError(
      MapErrorCode.DOWNLOAD_STOPPED,
      `tile region ${name} was paused before completion`,
    );
  }
  onProgress(convertToProgress(status));
};
