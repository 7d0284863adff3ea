import {findChannelIndex} from '../../../../src/radio/meshtastic/buzzerSettings';
import {INPUT_EVENT} from '../../../../src/radio/meshtastic/configMessages';
import {SECOND_MS} from '../../../../src/timeUnits';

// The rest with which the ringtone of set-up begins.
const RINGTONE_REST_MS = 2 * SECOND_MS;

/**
 * The firmware's notification module and key tone. In the radio's state, `isBuzzing` is true while
 * the ringtone is audible, `buzzCount` counts its starts, and `beepCount` counts the key tones.
 */
export const createBuzzer = ({clock, getSettings, getState, updateState}) => {
  let alertTimers = [];

  const cancelAlert = () => {
    alertTimers.forEach(timerId => clock.clearTimeout(timerId));
    alertTimers = [];
  };

  const startSound = () => {
    const {isBuzzing, buzzCount} = getState();
    updateState({isBuzzing: true, buzzCount: buzzCount + Number(!isBuzzing)});
  };

  const stopAlert = () => {
    cancelAlert();
    updateState({isBuzzing: false});
  };

  const findChannel = key => getSettings().channels[findChannelIndex(getSettings(), key)];

  const handleTrigger = key => {
    const {enabled, alertMessageBuzzer, nagTimeout} =
      getSettings().moduleConfig.externalNotification;
    if (enabled && alertMessageBuzzer && !findChannel(key).settings.moduleSettings.isMuted) {
      cancelAlert();
      alertTimers = [
        clock.setTimeout(startSound, RINGTONE_REST_MS),
        clock.setTimeout(stopAlert, nagTimeout * SECOND_MS),
      ];
    }
  };

  const handleInputEvent = eventCode => {
    if (alertTimers.length > 0) {
      stopAlert();
    } else if (eventCode === INPUT_EVENT.USER_PRESS) {
      updateState({beepCount: getState().beepCount + 1});
    }
  };

  return {
    hasChannel: key => findChannel(key) !== undefined,
    handleTrigger,
    handleInputEvent,
    pressButton: () => handleInputEvent(INPUT_EVENT.USER_PRESS),
    cancelAlert,
  };
};
