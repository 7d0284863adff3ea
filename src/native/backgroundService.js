import {Mutex} from 'async-mutex';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import noop from 'lodash/noop';
import {AppRegistry, Platform} from 'react-native';

import {createAppState} from './appState';
import {systemModule} from './systemModule';

/**
 * @typedef {object} ServiceOptions
 * @property {import('./systemModule').ServiceTexts} texts Of Android's permanent notification.
 * @property {boolean} needsLocation Fixes must also arrive while the phone is locked.
 * @property {boolean} needsTimers Timers must also run between Bluetooth events.
 */

// HeadlessTask.kt starts and finishes the task with this name.
const HEADLESS_TASK_NAME = 'RidgecallListening';

/**
 * Returns a setter whose latest value is applied at once and on each return to the foreground,
 * because Android refuses some changes in the background. Calls of `applyValue` do not overlap.
 */
const createReappliedSetter = (appState, applyValue) => {
  const mutex = new Mutex();
  let latestValue;
  const applyLatestValue = () => mutex.runExclusive(() => applyValue(latestValue));

  appState.onForegroundChange(isForeground => {
    if (isForeground && latestValue !== undefined) {
      // No caller awaits this. After a failure, the next return to the foreground tries again.
      applyLatestValue().catch(noop);
    }
  });

  return value => {
    latestValue = value;
    return applyLatestValue();
  };
};

/** The screen stays on while any `tag` is set to true. */
const createScreenAwakeSetter = (appState, tag) =>
  createReappliedSetter(appState, async isAwake => {
    // Both calls reject on Android when there is no activity.
    if (appState.isForeground()) {
      await (isAwake ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag));
    }
  });

const createAndroidServiceSetter = appState => {
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => () => new Promise(noop));
  return createReappliedSetter(appState, options => {
    if (!options) {
      return systemModule.disableService();
    }
    const startsLocation = options.needsLocation && appState.isForeground();
    return systemModule.enableService(options.texts, startsLocation, options.needsTimers);
  });
};

/** iOS has no service. Only background location, or else a lit screen, keeps its timers running. */
const createIosServiceSetter = appState => {
  const setScreenAwake = createScreenAwakeSetter(appState, 'timers');
  return options =>
    setScreenAwake(options !== null && options.needsTimers && !options.needsLocation);
};

export const createBackgroundService = () => {
  const appState = createAppState();
  const createServiceSetter =
    Platform.OS === 'android' ? createAndroidServiceSetter : createIosServiceSetter;

  return {
    /** Takes ServiceOptions, or null if the app has nothing to do in the background. */
    setService: createServiceSetter(appState),
    setScreenAwake: createScreenAwakeSetter(appState, 'screen'),
    delaySuspension: durationMs => systemModule.delaySuspension(durationMs),
  };
};
