import {nanoid} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import noop from 'lodash/noop';

import AppError from '../AppError';
import {getErrorCode, setAppStatus, setForeground, showFailure} from '../redux/app';
import {refreshPermissions} from '../redux/permissions';
import {loadSettings} from '../redux/settings';
import {resetState} from '../redux/store';

// Set before a deletion and cleared by its last step, so the next start finishes an interrupted one.
const DELETION_MARKER_KEY = 'isDeletionPending';

/** Starts, restarts and wipes the app. A failure becomes the app status 'failed'. */
export const createLifecycle = ({services, core, maps, media, store, loadMessagingState}) => {
  const {settingsStorage, secureStorage} = services;
  const {dispatch} = store;
  const reportFailure = error => dispatch(showFailure(error));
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
      services.fileCache.clearCache(),
      services.notifications.cancelAllNotifications(),
    ]);
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw new AppError('DELETION_INCOMPLETE', failure.reason.message);
    }
    await settingsStorage.clearItems();
  };

  const startModules = async () => {
    dispatch(setForeground(services.appState.isForeground()));
    if (await settingsStorage.getItem(DELETION_MARKER_KEY)) {
      await wipeStoredData();
    }
    await dispatch(loadSettings());
    await dispatch(refreshPermissions()).catch(reportFailure);
    await core.start({beforeRadioStart: loadMessagingState});
    await maps.start();
    // A process that was killed during a photo or a recording has left its file behind.
    await services.fileCache.clearCache().catch(reportFailure);
    // This rejects if location access was revoked, in which case no updates are running.
    await services.location.stopRestoredUpdates().catch(noop);
  };

  const stopModules = async () => {
    await maps.stop();
    await core.stop();
    await media.cancelRecording();
    await media.stopPlayback();
    media.clearDecodeCache();
    core.locationTracker.clearFix();
    dispatch(resetState());
  };

  const runSteps = (...steps) =>
    mutex.runExclusive(async () => {
      dispatch(setAppStatus({status: 'loading'}));
      try {
        for (const runStep of steps) {
          await runStep();
        }
        dispatch(setAppStatus({status: 'ready', startId: nanoid()}));
      } catch (error) {
        dispatch(setAppStatus({status: 'failed', failureCode: getErrorCode(error)}));
      }
    });

  // On a full disk the marker cannot be written, and the deletion is what frees space.
  const markDeletion = () => settingsStorage.setItem(DELETION_MARKER_KEY, 'true').catch(noop);

  return {
    start: () => runSteps(startModules),
    restart: () => runSteps(stopModules, startModules),
    deleteAllData: () => runSteps(markDeletion, stopModules, wipeStoredData, startModules),
    stop: () => mutex.runExclusive(stopModules),
  };
};
