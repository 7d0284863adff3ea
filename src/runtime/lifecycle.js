import {nanoid} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import noop from 'lodash/noop';

import {getErrorCode, wrapError} from '../AppError';
import {setAppStatus, setForeground, showFailure} from '../redux/app';
import {refreshPermissions} from '../redux/permissions';
import {loadRepairReport} from '../redux/repairReport';
import {loadSettings} from '../redux/settings';
import {resetState} from '../redux/store';
import {loadMessagingState} from './storeSync';

// Set before a deletion and cleared by its last step, so the next start finishes an interrupted one.
const DELETION_MARKER_KEY = 'isDeletionPending';

/**
 * Returns the thunks `start`, `restart`, `repairStorage`, `deleteAllData` and `stop`, which run one
 * at a time. A failure of the first four becomes the app status 'failed'.
 */
export const createLifecycle = ({
  core,
  maps,
  media,
  appState,
  fileCache,
  location,
  logger,
  notifications,
  secureStorage,
  settingsStorage,
}) => {
  const mutex = new Mutex();

  const deleteSecrets = async () => {
    for (const name of await secureStorage.listSecretNames()) {
      await secureStorage.deleteSecret(name);
    }
  };

  const wipeStoredData = async () => {
    const results = await Promise.allSettled([
      core.connection.deleteFile(),
      deleteSecrets(),
      maps.deleteAllMaps(),
      fileCache.clearCache(),
      notifications.cancelAllNotifications(),
    ]);
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw wrapError('DELETION_INCOMPLETE', failure.reason);
    }
    logger.clearEntries();
    await settingsStorage.clearItems();
  };

  const readDeletionMarker = () =>
    settingsStorage.getItem(DELETION_MARKER_KEY).catch(error => {
      throw wrapError('STORAGE_FAILED', error);
    });

  const startModules = async dispatch => {
    const reportFailure = error => dispatch(showFailure(error));
    dispatch(setForeground(appState.isForeground()));
    if (await readDeletionMarker()) {
      await wipeStoredData();
    }
    await dispatch(loadSettings());
    await dispatch(refreshPermissions()).catch(reportFailure);
    await core.start({beforeRadioStart: () => dispatch(loadMessagingState())});
    await maps.start();
    await dispatch(loadRepairReport());
    // A process that was killed during a photo or a recording has left its file behind.
    await fileCache.clearCache().catch(reportFailure);
    // This rejects if location access was revoked, in which case no updates are running.
    await location.stopRestoredUpdates().catch(noop);
  };

  const stopModules = async dispatch => {
    await maps.stop();
    await core.stop();
    await media.cancelRecording();
    await media.stopPlayback();
    media.clearDecodeCache();
    core.locationTracker.clearFix();
    dispatch(resetState());
  };

  const runSteps = (dispatch, steps) =>
    mutex.runExclusive(async () => {
      dispatch(setAppStatus({status: 'loading'}));
      try {
        for (const runStep of steps) {
          await runStep(dispatch);
        }
        dispatch(setAppStatus({status: 'ready', startId: nanoid()}));
      } catch (error) {
        logger.logError(error);
        dispatch(setAppStatus({status: 'failed', failureCode: getErrorCode(error)}));
      }
    });

  // On a full disk the marker cannot be written, and the deletion is what frees space.
  const markDeletion = () => settingsStorage.setItem(DELETION_MARKER_KEY, 'true').catch(noop);

  return {
    start: dispatch => runSteps(dispatch, [startModules]),
    restart: dispatch => runSteps(dispatch, [stopModules, startModules]),
    repairStorage: dispatch =>
      runSteps(dispatch, [stopModules, core.connection.repair, startModules]),
    deleteAllData: dispatch =>
      runSteps(dispatch, [
        markDeletion,
        core.buzzer.clearRadio,
        stopModules,
        wipeStoredData,
        startModules,
      ]),
    stop: dispatch => mutex.runExclusive(() => stopModules(dispatch)),
  };
};
