import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import {Platform} from 'react-native';

import {SECOND_MS} from '../timeUnits';
import {createSharedWatch} from './sharedWatch';

const TASK_NAME = 'ridgecall-location';
const FIX_INTERVAL_MS = 5 * SECOND_MS;
const UNKNOWN_HEADING = -1;

const POSITION_OPTIONS = {
  // A lower accuracy relies on cell towers and Wi-Fi, and may never start GPS.
  accuracy: Location.Accuracy.Highest,
  timeInterval: FIX_INTERVAL_MS,
  // With Android's default of 25 m, a stationary phone gets no new fix.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  deferredUpdatesInterval: FIX_INTERVAL_MS,
  // The native default is true, which suspends the app while the phone is stationary.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

// iOS marks invalid coordinates with a negative accuracy.
const isValidPosition = ({coords}) => coords.accuracy >= 0;

const toFix = ({coords, timestamp}) => ({
  latitude: coords.latitude,
  longitude: coords.longitude,
  accuracyM: Math.ceil(coords.accuracy),
  fixedAt: Math.round(timestamp),
});

// The true heading is unknown before the first fix. On Android it can be slightly negative.
const toHeadingDegrees = ({trueHeading, magHeading}) =>
  trueHeading === UNKNOWN_HEADING ? magHeading : (trueHeading + 360) % 360;

const getLastKnownFix = async () => {
  const {granted} = await Location.getForegroundPermissionsAsync();
  const position = granted ? await Location.getLastKnownPositionAsync() : null;
  return position && isValidPosition(position) ? toFix(position) : null;
};

/** Both platforms pause this subscription in the background. */
const subscribeInForeground = (onPosition, onFailure) =>
  Location.watchPositionAsync(POSITION_OPTIONS, onPosition, onFailure);

/** Android answers single requests in the background while the tracking service runs. */
const subscribeByPolling = async onPosition => {
  let isRemoved = false;
  let timerId;

  const requestPosition = async () => {
    // The request rejects whenever there is no fix, and the next one may succeed.
    const position = await Location.getCurrentPositionAsync(POSITION_OPTIONS).catch(() => null);
    if (isRemoved) {
      return;
    }
    timerId = setTimeout(requestPosition, FIX_INTERVAL_MS);
    if (position) {
      onPosition(position);
    }
  };

  const remove = () => {
    isRemoved = true;
    clearTimeout(timerId);
  };

  requestPosition();
  return {remove};
};

/** The iOS background task. It also prevents suspension, and iOS restores it at launch. */
const defineLocationTask = () => {
  let onTaskPosition = null;

  TaskManager.defineTask(TASK_NAME, async ({data, error}) => {
    if (!error) {
      onTaskPosition?.(data.locations.at(-1));
    }
  });

  const stopIfUnused = async () => {
    const isStarted = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
    if (isStarted && !onTaskPosition) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  };

  const remove = () => {
    onTaskPosition = null;
    return stopIfUnused();
  };

  const subscribe = async onPosition => {
    onTaskPosition = onPosition;
    try {
      await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
    } catch (error) {
      await remove();
      throw error;
    }
    return {remove};
  };

  return {subscribe, stopIfUnused};
};

/** A watch reports nothing while location is denied or switched off, and resumes by itself. */
export const createLocation = () => {
  const locationTask = defineLocationTask();
  const watchInForeground = createSharedWatch(subscribeInForeground);
  const watchInBackground = createSharedWatch(
    Platform.OS === 'ios' ? locationTask.subscribe : subscribeByPolling,
  );
  // Android delivers headings only to the most recent native subscription.
  const watchCompass = createSharedWatch(Location.watchHeadingAsync);

  const watchFixes = (onFix, {inBackground = false} = {}) => {
    const watchPositions = inBackground ? watchInBackground : watchInForeground;
    return watchPositions(position => {
      if (isValidPosition(position)) {
        onFix(toFix(position));
      }
    });
  };

  return {
    getLastKnownFix,
    watchFixes,
    watchHeading: onHeading => watchCompass(heading => onHeading(toHeadingDegrees(heading))),
    stopRestoredUpdates: locationTask.stopIfUnused,
    isLocationEnabled: () => Location.hasServicesEnabledAsync(),
  };
};
