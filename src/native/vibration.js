import chunk from 'lodash/chunk';
import {Platform, Vibration} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

const toHapticEvents = durationsMs => {
  const events = [];
  let time = 0;
  for (const [onMs, offMs = 0] of chunk(durationsMs, 2)) {
    events.push({type: 'continuous', time, duration: onMs, intensity: 1});
    time += onMs + offMs;
  }
  return events;
};

const ANDROID_VIBRATION = {
  // An Android pattern starts with a delay.
  vibratePattern: durationsMs => Vibration.vibrate([0, ...durationsMs]),
  cancelVibration: () => Vibration.cancel(),
};

// On iOS, Vibration ignores durations, so a dot and a dash would be identical.
const IOS_VIBRATION = {
  vibratePattern: durationsMs => {
    HapticFeedback.stop();
    HapticFeedback.triggerPattern(toHapticEvents(durationsMs));
  },
  cancelVibration: () => HapticFeedback.stop(),
};

export const createVibration = () => (Platform.OS === 'ios' ? IOS_VIBRATION : ANDROID_VIBRATION);
