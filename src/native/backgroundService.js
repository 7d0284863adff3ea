import {Mutex} from 'async-mutex';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import noop from 'lodash/noop';
import {Platform} from 'react-native';

import {createRadioService, createTrackingService} from './androidServices';
import {createAppState} from './appState';
import {createPermissions} from './permissions';

const KEEP_AWAKE_TAG = 'ridgecall';
// iOS has no services. Its Bluetooth and location background modes are declared in Info.plist.
const IOS_SERVICE = {start: noop, stop: noop};

/**
 * Returns a setter whose latest value is applied at once and on each return to the foreground,
 * because Android refuses some changes in the background. Calls of `applyValue` do not overlap.
 */
const createReappliedSetter = (appState, applyValue) => {
  const mutex = new Mutex();
  let latestValue = null;
  const applyLatestValue = () => mutex.runExclusive(() => applyValue(latestValue));

  appState.onForegroundChange(isForeground => {
    if (isForeground) {
      // No caller awaits this. After a failure, the next return to the foreground tries again.
      applyLatestValue().catch(noop);
    }
  });

  return value => {
    latestValue = value;
    return applyLatestValue();
  };
};

export const createBackgroundService = () => {
  const appState = createAppState();
  const permissions = createPermissions();

  const createServiceSetter = createAndroidService => {
    const service =
      Platform.OS === 'android' ? createAndroidService({appState, permissions}) : IOS_SERVICE;
    return createReappliedSetter(appState, options =>
      options ? service.start(options) : service.stop(),
    );
  };
  const setRadioService = createServiceSetter(createRadioService);
  const setTrackingService = createServiceSetter(createTrackingService);

  const setScreenAwake = createReappliedSetter(appState, async isAwake => {
    // Both calls reject on Android when there is no activity.
    if (appState.isForeground()) {
      await (isAwake
        ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
        : deactivateKeepAwake(KEEP_AWAKE_TAG));
    }
  });

  return {
    startRadioService: setRadioService,
    stopRadioService: () => setRadioService(null),
    startTrackingService: setTrackingService,
    stopTrackingService: () => setTrackingService(null),
    setScreenAwake,
  };
};
