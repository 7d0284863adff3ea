import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import {convertToAltitudeM} from '../maps/geometry/geoid';
import {SECOND_MS} from '../timeUnits';
import {createSharedWatch} from './sharedWatch';

const TASK_NAME = 'ridgecall-location';
// iOS has no fix interval. From this one on, an accuracy of 10 m lets it rest the receiver.
const POWER_SAVING_INTERVAL_MS = 30 * SECOND_MS;

// A lower accuracy than High relies on cell towers and Wi-Fi, and may never start GPS.
const FOREGROUND_OPTIONS = {accuracy: Location.Accuracy.Highest, distanceInterval: 0};

const getTaskOptions = intervalMs => ({
  accuracy:
    intervalMs < POWER_SAVING_INTERVAL_MS ? Location.Accuracy.Highest : Location.Accuracy.High,
  deferredUpdatesInterval: intervalMs,
  // The native default is true, which suspends the app while the phone is stationary.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
});

// `coords.altitude` is above sea level, except in the task, where it is above the ellipsoid.
const getAltitudeM = ({altitude}) => Math.round(altitude);
const getTaskAltitudeM = ({latitude, longitude, altitude}) =>
  convertToAltitudeM({latitude, longitude, ellipsoidHeightM: altitude});

// iOS marks invalid coordinates, and an invalid altitude, with a negative accuracy.
const isValidPosition = ({coords}) => coords.accuracy >= 0;

const convertToFix = ({coords, timestamp}, readAltitudeM) => ({
  latitude: coords.latitude,
  longitude: coords.longitude,
  accuracyM: Math.ceil(coords.accuracy),
  altitudeM: coords.altitudeAccuracy > 0 ? readAltitudeM(coords) : null,
  fixedAt: Math.round(timestamp),
});

const getLastKnownFix = async () => {
  const position = await Location.getLastKnownPositionAsync();
  return position && isValidPosition(position) ? convertToFix(position, getAltitudeM) : null;
};

/** iOS pauses this subscription in the background. */
const subscribeInForeground = ({onValue, onFailure}) => {
  const handlePosition = position => {
    if (isValidPosition(position)) {
      onValue(convertToFix(position, getAltitudeM));
    }
  };
  return Location.watchPositionAsync(FOREGROUND_OPTIONS, handlePosition, onFailure);
};

/** The background task also prevents suspension, and iOS restores it at launch. */
const defineLocationTask = () => {
  let onFix = null;

  TaskManager.defineTask(TASK_NAME, async ({data, error}) => {
    const position = error ? undefined : data.locations.findLast(isValidPosition);
    if (position) {
      onFix?.(convertToFix(position, getTaskAltitudeM));
    }
  });

  const stopIfUnused = async () => {
    const isStarted = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
    if (isStarted && !onFix) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  };

  const remove = () => {
    onFix = null;
    return stopIfUnused();
  };

  // A second start only changes the options. After a stop, iOS would refuse it in the background.
  const subscribe = async ({onValue, intervalMs}) => {
    onFix = onValue;
    try {
      await Location.startLocationUpdatesAsync(TASK_NAME, getTaskOptions(intervalMs));
    } catch (error) {
      await remove();
      throw error;
    }
    return {remove};
  };

  return {subscribe, stopIfUnused};
};

/** @returns {import('./location').FixSource} */
export const createIosFixSource = () => {
  const locationTask = defineLocationTask();
  const watchPositions = createSharedWatch(subscribeInForeground);
  return {
    getLastKnownFix,
    watchInForeground: onFix => watchPositions(onFix),
    watchInBackground: createSharedWatch(locationTask.subscribe),
    stopRestoredUpdates: locationTask.stopIfUnused,
  };
};
