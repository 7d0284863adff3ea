import {Platform} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import notifee, {AndroidForegroundServiceType} from 'react-native-notify-kit';

import {SECOND_MS} from '../timeUnits';
import {waitWithTimeout} from '../waitWithTimeout';
import {createClock} from './clock';
import {
  ANDROID_ICON_COLOR,
  ANDROID_ICON_NAME,
  buildAndroidNotification,
  buildChannel,
} from './notificationContent';

// From Android 14, starting a foreground service without the runtime permission of its type
// throws a SecurityException that neither library catches, so both services check it first.
const ANDROID_14_API_LEVEL = 34;

const TASK_START_TIMEOUT_MS = 10 * SECOND_MS;
const CHANNEL_ID = 'service';
const RADIO_SERVICE_OPTIONS = {
  asForegroundService: true,
  autoCancel: false,
  foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE],
};

// Android runs JavaScript timers in the background only while a headless task is pending.
const runUntilStopped = () => new Promise(() => {});

const isGranted = async (permissions, name) =>
  (await permissions.checkPermission(name)) === 'granted';

const canUseConnectedDeviceType = async permissions =>
  Platform.Version < ANDROID_14_API_LEVEL || isGranted(permissions, 'bluetooth');

/** Keeps the process and its timers running, without a wake lock. */
export const createRadioService = ({appState, permissions}) => {
  let isRunning = false;
  notifee.registerForegroundService(runUntilStopped);

  const start = async ({title, body}) => {
    if (!(await canUseConnectedDeviceType(permissions))) {
      return;
    }
    // Android terminates a process whose service notification has no channel.
    if (!(await notifee.isChannelCreated(CHANNEL_ID))) {
      await notifee.createChannel(buildChannel(CHANNEL_ID, title));
    }
    const content = {id: 'radioService', channel: CHANNEL_ID, title, body};
    try {
      await notifee.displayNotification(buildAndroidNotification(content, RADIO_SERVICE_OPTIONS));
      isRunning = true;
    } catch (error) {
      // From Android 12, a start in the background can be refused.
      if (appState.isForeground()) {
        throw error;
      }
    }
  };

  const stop = async () => {
    // To stop a service that is not running, the library would first start it.
    if (isRunning) {
      isRunning = false;
      await notifee.stopForegroundService();
    }
  };

  return {start, stop};
};

/**
 * Resolves with true once the service runs, or with false if the system has refused it. The library
 * resolves earlier, and Android terminates a process that stops a service during its start.
 */
const startBackgroundTask = async options => {
  let resolveTaskStart;
  const taskStart = new Promise(resolve => {
    resolveTaskStart = resolve;
  });
  const runTask = () => {
    resolveTaskStart();
    return runUntilStopped();
  };
  await BackgroundActions.start(runTask, options);
  return waitWithTimeout(taskStart, TASK_START_TIMEOUT_MS, createClock());
};

/** Holds a wake lock and, with the type 'location', keeps location access in the background. */
export const createTrackingService = ({appState, permissions}) => {
  let runningType = null;

  const selectType = async hasLocationPermission => {
    if (hasLocationPermission && (await isGranted(permissions, 'location'))) {
      return 'location';
    }
    return (await canUseConnectedDeviceType(permissions)) ? 'connectedDevice' : null;
  };

  const stop = async () => {
    runningType = null;
    await BackgroundActions.stop();
  };

  const start = async ({title, body, hasLocationPermission}) => {
    const type = await selectType(hasLocationPermission);
    // A 'location' service that starts in the background throws the same SecurityException.
    const needsStart = type !== null && type !== runningType && appState.isForeground();
    if (needsStart) {
      await stop();
      const hasStarted = await startBackgroundTask({
        taskName: 'tracking',
        taskTitle: title,
        taskDesc: body,
        taskIcon: {name: ANDROID_ICON_NAME, type: 'drawable'},
        color: ANDROID_ICON_COLOR,
        foregroundServiceType: [type],
      });
      runningType = hasStarted ? type : null;
    } else if (runningType) {
      await BackgroundActions.updateNotification({taskTitle: title, taskDesc: body});
    }
  };

  return {start, stop};
};
