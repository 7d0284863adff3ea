import once from 'lodash/once';
import sum from 'lodash/sum';

import {getMorseTimings} from '../codecs/morse';
import {createToneWav} from './tones';

const WORDS_PER_MINUTE = 10;
export const SOS_TIMINGS = getMorseTimings('...---...', WORDS_PER_MINUTE);
export const ALARM_PAUSE_MS = 800;
const PERIOD_MS = sum(SOS_TIMINGS) + ALARM_PAUSE_MS;
// Phone speakers are loud, and ears sensitive, near this frequency.
export const ALARM_TONE = {frequencyHz: 2000, volume: 1};

/** Repeats SOS as tone and vibration. It pauses while the user plays a message. */
export const createAlarm = ({soundOutput, vibration, clock}) => {
  const alarmSound = {isAlarm: true, getWav: once(() => createToneWav(SOS_TIMINGS, ALARM_TONE))};
  let timerId = null;

  const soundAlarm = async () => {
    const started = soundOutput.playSound(alarmSound);
    vibration.vibratePattern(SOS_TIMINGS);
    try {
      await started;
    } catch (error) {
      // During a phone call the player refuses. The vibration goes on, and the next period retries.
      if (error.code !== 'PLAYBACK_FAILED') {
        throw error;
      }
    }
  };

  const repeatAlarm = () => {
    timerId = clock.setTimeout(repeatAlarm, PERIOD_MS);
    if (!soundOutput.isPlayingMessage()) {
      soundAlarm();
    }
  };

  const startAlarm = async () => {
    if (timerId === null) {
      timerId = clock.setTimeout(repeatAlarm, PERIOD_MS);
      await soundAlarm();
    }
  };

  const stopAlarm = async () => {
    if (timerId === null) {
      return;
    }
    clock.clearTimeout(timerId);
    timerId = null;
    if (!soundOutput.isPlayingMessage()) {
      vibration.cancelVibration();
      await soundOutput.stopSound();
    }
  };

  return {startAlarm, stopAlarm};
};
