import {
  clearData,
  offlineManager,
  setAccessToken,
  setConnected,
  setTelemetryEnabled,
  TileStore,
} from '@rnmapbox/maps';
import findKey from 'lodash/findKey';
import once from 'lodash/once';

import AppError, {wrapError} from '../AppError';
import {MapErrorCode} from '../maps/mapProvider';
import {runTileRegionDownload} from './mapboxDownload';

// The SDK's errors have only a message.
const MESSAGE_PATTERNS_BY_CODE = {
  [MapErrorCode.LIMIT_REACHED]: /beyond the maximum allowed/i,
  [MapErrorCode.STORAGE_FULL]: /disk (is )?full|no space left|disk quota/i,
  [MapErrorCode.ACCESS_REFUSED]:
    /(HTTP|status|code):? (401|403|429)\b|unauthorized|not authorized|forbidden|invalid token/i,
};

const convertToAppError = error => {
  if (error instanceof AppError) {
    return error;
  }
  const code = findKey(MESSAGE_PATTERNS_BY_CODE, pattern => pattern.test(error.message));
  return wrapError(code ?? MapErrorCode.DOWNLOAD_FAILED, error);
};

/** A quota of 0 evicts the tiles that no region uses, and fails every download. Null removes it. */
const setDiskQuota = async quotaBytes => {
  const tileStore = await TileStore.shared();
  await tileStore.setOption('disk-quota', 'Maps', quotaBytes);
};

/** Makes no Mapbox call, because without a token some of them crash the app on Android. */
const createTokenlessProvider = () => {
  const rejectCall = async () => {
    throw new AppError(MapErrorCode.TOKEN_MISSING, 'accessToken is empty');
  };
  return {
    start: rejectCall,
    downloadTileRegion: rejectCall,
    deleteTileRegion: async () => {},
    deleteAllTileRegions: async () => {},
  };
};

const createMapboxProvider = accessToken => {
  let isDownloading = false;
  let hasUnusedTiles = false;

  const start = once(async () => {
    await setAccessToken(accessToken);
    await setConnected(false);
  });

  const evictUnusedTiles = async () => {
    if (hasUnusedTiles && !isDownloading) {
      hasUnusedTiles = false;
      await setDiskQuota(0);
    }
  };

  const downloadTileRegion = async (tileRegion, options) => {
    isDownloading = true;
    try {
      await start();
      // The SDK stores this setting, and no map is shown before a download. On Android the call
      // constructs a map, which must be offline and is billed, so it is not part of `start`.
      setTelemetryEnabled(false);
      await setDiskQuota(null);
      await setConnected(true);
      await runTileRegionDownload(tileRegion, options);
    } catch (error) {
      throw convertToAppError(error);
    } finally {
      isDownloading = false;
      await setConnected(false);
      await evictUnusedTiles();
    }
  };

  const deleteTileRegion = async name => {
    await start();
    await offlineManager.deletePack(name);
    hasUnusedTiles = true;
    await evictUnusedTiles();
  };

  const deleteAllTileRegions = async () => {
    await start();
    await offlineManager.resetDatabase();
    await setDiskQuota(0);
    await clearData();
  };

  return {start, downloadTileRegion, deleteTileRegion, deleteAllTileRegions};
};

/** Returns the MapProvider of maps/mapProvider.js. */
export const createMapProvider = ({accessToken = ''}) =>
  accessToken.trim() === '' ? createTokenlessProvider() : createMapboxProvider(accessToken.trim());
