import AppError from '../../src/AppError';
import {estimateSizeBytes} from '../../src/maps/geometry/tileBundles';
import {MapErrorCode} from '../../src/maps/mapProvider';

const STEP_COUNT = 20;
const STEP_DURATION_MS = 400;
// The scripts 'fail' and 'stall' end at 40%.
const LAST_STEP_BEFORE_PROBLEM = 8;

/** The MapProvider of src/maps/mapProvider.js. It stores nothing but each tile region's progress. */
export const createFakeMapProvider = ({clock}) => {
  const stepCountsByName = new Map();
  let script = 'complete';
  let downloadCount = 0;

  const start = async () => {
    if (script === 'noToken') {
      throw new AppError(MapErrorCode.TOKEN_MISSING, 'accessToken is empty');
    }
  };

  const waitForStep = signal =>
    new Promise((resolve, reject) => {
      const handleAbort = () => reject(new AppError(MapErrorCode.DOWNLOAD_STOPPED, 'aborted'));
      signal.addEventListener('abort', handleAbort);
      clock.setTimeout(() => {
        signal.removeEventListener('abort', handleAbort);
        resolve();
      }, STEP_DURATION_MS);
    });

  const runSteps = async ({name, bounds, maxZoom}, {onProgress, signal}) => {
    const totalBytes = estimateSizeBytes([{...bounds, maxZoom}]);
    let stepCount = stepCountsByName.get(name) ?? 0;
    while (stepCount < STEP_COUNT) {
      await waitForStep(signal);
      if (script === 'complete' || stepCount < LAST_STEP_BEFORE_PROBLEM) {
        stepCount += 1;
        stepCountsByName.set(name, stepCount);
        const fraction = stepCount / STEP_COUNT;
        onProgress({fraction, sizeBytes: Math.round(fraction * totalBytes)});
      } else if (script === 'fail') {
        throw new AppError(MapErrorCode.DOWNLOAD_FAILED, 'the network is unreachable');
      }
    }
  };

  const downloadTileRegion = async (tileRegion, options) => {
    await start();
    downloadCount += 1;
    await runSteps(tileRegion, options).finally(() => {
      downloadCount -= 1;
    });
  };

  return {
    start,
    downloadTileRegion,
    deleteTileRegion: async name => {
      stepCountsByName.delete(name);
    },
    deleteAllTileRegions: async () => stepCountsByName.clear(),

    /** 'complete', 'fail', 'stall' or 'noToken'. It also applies to a running download. */
    setScript: newScript => {
      script = newScript;
    },
    getRunningDownloadCount: () => downloadCount,
    listTileRegionNames: () => [...stepCountsByName.keys()],
  };
};
