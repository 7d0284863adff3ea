import * as Location from 'expo-location';

import {getTurnDegrees} from '../maps/geometry/geodesy';

const UNKNOWN_HEADING = -1;
// The library's accuracy is 0 to 3. Below 2, the error can exceed 35 degrees.
const MIN_CALIBRATED_ACCURACY = 2;
const STEP_INTERVAL_MS = 50;
const STEP_FRACTION = 0.2;
const SETTLED_TURN_DEGREES = 0.5;

const wrapDegrees = degrees => (degrees + 360) % 360;

// The true heading is unknown before the first fix. On Android it can be slightly negative.
const convertToHeading = ({trueHeading, magHeading, accuracy}) => ({
  degrees: trueHeading === UNKNOWN_HEADING ? magHeading : wrapDegrees(trueHeading),
  isCalibrated: accuracy >= MIN_CALIBRATED_ACCURACY,
});

/**
 * Passes low-pass filtered Headings to `onValue`. The filter steps on a timer, because the sensor
 * reports only changes, and a filter that steps on those would stop short of the last one.
 */
export const subscribeToCompass = async ({onValue, onFailure}) => {
  let measuredHeading = null;
  let degrees = null;
  let timerId = null;

  const stepFilter = () => {
    const turnDegrees = degrees === null ? 0 : getTurnDegrees(degrees, measuredHeading.degrees);
    const isSettled = Math.abs(turnDegrees) < SETTLED_TURN_DEGREES;
    degrees = isSettled
      ? measuredHeading.degrees
      : wrapDegrees(degrees + STEP_FRACTION * turnDegrees);
    timerId = isSettled ? null : setTimeout(stepFilter, STEP_INTERVAL_MS);
    onValue({degrees, isCalibrated: measuredHeading.isCalibrated});
  };

  const handleReading = reading => {
    measuredHeading = convertToHeading(reading);
    if (timerId === null) {
      stepFilter();
    }
  };

  const subscription = await Location.watchHeadingAsync(handleReading, onFailure);
  return {
    remove: () => {
      clearTimeout(timerId);
      subscription.remove();
    },
  };
};
