import isEqual from 'lodash/isEqual';
import meanBy from 'lodash/meanBy';
import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import AppError from '../AppError';
import {MINUTE_MS} from '../timeUnits';
import {MapErrorCode} from './mapProvider';
import {listTileRegions} from './regions';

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
  const tileRegions = listTileRegions(region);
  const partProgresses = tileRegions.map(() => ({fraction: 0, sizeBytes: 0}));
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

  const recordProgress = (index, partProgress) => {
    if (isEqual(partProgress, partProgresses[index])) {
      return;
    }
    partProgresses[index] = partProgress;
    progress = {
      progressPct: Math.round(100 * meanBy(partProgresses, 'fraction')),
      sizeBytes: sumBy(partProgresses, 'sizeBytes'),
    };
    restartTimeout();
    cancelReport ??= scheduler.scheduleTask(reportProgress, PROGRESS_INTERVAL_MS);
  };

  const downloadTileRegions = async () => {
    await waitUnlessAborted(scheduler, START_DELAY_MS, signal);
    for (const [index, tileRegion] of tileRegions.entries()) {
      if (signal.aborted) {
        throw new AppError(
          MapErrorCode.DOWNLOAD_STOPPED,
          `tile region ${tileRegion.name} was not started`,
        );
      }
      restartTimeout();
      await mapProvider.downloadTileRegion(tileRegion, {
        signal,
        onProgress: partProgress => recordProgress(index, partProgress),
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

  const completion = downloadTileRegions().then(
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
