import isEqual from 'lodash/isEqual';
import meanBy from 'lodash/meanBy';
import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import AppError from '../AppError';
import {MINUTE_MS} from '../timeUnits';
import {MapErrorCode} from './mapProvider';
import {listOfflinePacks} from './regions';

// A map view would request tiles once the provider is online, so it gets this long to unmount.
const START_DELAY_MS = 500;
// Longer than the minute that Mapbox waits after it is rate limited.
export const INACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS;
const PROGRESS_INTERVAL_MS = 500;

const waitUnlessAborted = (scheduler, delayMs, signal) =>
  new Promise(resolve => {
    const cancelTask = scheduler.scheduleTask(resolve, delayMs);
    signal.addEventListener('abort', () => {
      cancelTask();
      resolve();
    });
  });

/**
 * Downloads `region`. `onProgress` and finally `onEnd` get the changes to its row.
 * Returns `cancelDownload`, which suppresses `onEnd` and resolves when the provider has stopped.
 */
export const startRegionDownload = ({region, mapProvider, scheduler, onProgress, onEnd}) => {
  const packs = listOfflinePacks(region);
  const packProgresses = packs.map(() => ({fraction: 0, sizeBytes: 0}));
  const controller = new AbortController();
  const {signal} = controller;
  let progress = {progressPct: region.progressPct, sizeBytes: region.sizeBytes};
  let cancelTimeout = noop;
  let cancelReport = null;
  let isCancelled = false;

  const restartTimeout = () => {
    cancelTimeout();
    cancelTimeout = scheduler.scheduleTask(() => controller.abort(), INACTIVITY_TIMEOUT_MS);
  };

  const reportProgress = () => {
    cancelReport = null;
    onProgress(progress);
  };

  const recordProgress = (packIndex, packProgress) => {
    if (isEqual(packProgress, packProgresses[packIndex])) {
      return;
    }
    packProgresses[packIndex] = packProgress;
    progress = {
      progressPct: Math.round(100 * meanBy(packProgresses, 'fraction')),
      sizeBytes: sumBy(packProgresses, 'sizeBytes'),
    };
    restartTimeout();
    cancelReport ??= scheduler.scheduleTask(reportProgress, PROGRESS_INTERVAL_MS);
  };

  const downloadPacks = async () => {
    await waitUnlessAborted(scheduler, START_DELAY_MS, signal);
    for (const [packIndex, pack] of packs.entries()) {
      if (signal.aborted) {
        throw new AppError(MapErrorCode.DOWNLOAD_STOPPED, `pack ${pack.name} was not started`);
      }
      restartTimeout();
      await mapProvider.downloadPack(pack, {
        signal,
        onProgress: packProgress => recordProgress(packIndex, packProgress),
      });
    }
  };

  const endDownload = outcome => {
    cancelTimeout();
    cancelReport?.();
    if (!isCancelled) {
      onEnd({...progress, ...outcome});
    }
  };

  const completion = downloadPacks().then(
    () => endDownload({state: 'ready', progressPct: 100}),
    error => {
      const failureCode = error instanceof AppError ? error.code : MapErrorCode.DOWNLOAD_FAILED;
      endDownload({state: 'failed', failureCode});
    },
  );

  return () => {
    isCancelled = true;
    controller.abort();
    return completion;
  };
};
