import {hasPermission} from './systemPermissions';

export const createLocationMock = device => {
  let latestHeadingListener = null;

  const assertPermission = () => {
    if (!hasPermission(device, 'location')) {
      throw new Error('Not authorized to use location services');
    }
  };

  /** A watch is paused in the background, and an error ends its stream. */
  const startWatch = (eventName, onValue, onError) => {
    const removeValueListener = device.events.on(eventName, value => {
      if (device.appState !== 'background') {
        onValue(value);
      }
    });
    const removeErrorListener = device.events.on('locationError', reason => {
      removeValueListener();
      onError?.(reason);
    });
    device.location.watchCount += 1;
    return {
      remove: () => {
        removeValueListener();
        removeErrorListener();
        device.location.watchCount -= 1;
      },
    };
  };

  return {
    Accuracy: {High: 4, Highest: 5},
    getForegroundPermissionsAsync: async () => ({granted: hasPermission(device, 'location')}),
    hasServicesEnabledAsync: async () => device.location.isEnabled,
    getLastKnownPositionAsync: async () => {
      assertPermission();
      return device.location.position;
    },
    watchPositionAsync: async (options, onPosition, onError) => {
      assertPermission();
      return startWatch('position', onPosition, onError);
    },
    watchHeadingAsync: async (onHeading, onError) => {
      latestHeadingListener = onHeading;
      const deliverHeading = heading => {
        if (device.os === 'ios' || onHeading === latestHeadingListener) {
          onHeading(heading);
        }
      };
      return startWatch('heading', deliverHeading, onError);
    },
    startLocationUpdatesAsync: async (taskName, options) => {
      assertPermission();
      if (device.os === 'android' || !device.location.isEnabled) {
        throw new Error('Background location is unavailable');
      }
      // With the when-in-use permission, iOS delivers nothing to a start in the background.
      device.location.isTaskActive ||= device.appState === 'active';
      device.location.taskOptions = options;
      device.onPowerChange();
    },
    hasStartedLocationUpdatesAsync: async () => device.location.taskOptions !== null,
    stopLocationUpdatesAsync: async taskName => {
      if (!device.location.taskOptions) {
        throw new Error(`Task '${taskName}' not found`);
      }
      Object.assign(device.location, {taskOptions: null, isTaskActive: false});
      device.onPowerChange();
    },
  };
};

export const createTaskManagerMock = device => ({
  defineTask: (taskName, executeTask) => {
    const executeIfStarted = body => device.location.isTaskActive && executeTask(body);
    device.events.on('position', position =>
      executeIfStarted({data: {locations: [position]}, error: null}),
    );
    device.events.on('locationError', message => executeIfStarted({data: null, error: {message}}));
  },
});
