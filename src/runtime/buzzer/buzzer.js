import {Mutex} from 'async-mutex';

import {NO_BUZZER_CHANNELS} from '../../radio/radioLink';
import {createTriggerSender} from './triggerSender';

/**
 * Stops the own radio's buzzer once no SOS is alarming. The buzzer goes on after a trigger for an
 * SOS that this phone has not received, and whenever the phone is off.
 */
const createSilencer = ({messaging, radio}) => {
  let maySound = false;
  let lastTriggerPayload = null;

  const recordTrigger = payload => {
    maySound = true;
    lastTriggerPayload = payload;
  };

  const stopIfAnswered = async sosEvents => {
    const isAlarming = sosEvents.some(sos => sos.isAlarming);
    maySound ||= isAlarming;
    if (!maySound || isAlarming || !radio.isConnected()) {
      return;
    }
    if (lastTriggerPayload === null || (await messaging.hasTriggeredSos(lastTriggerPayload))) {
      await radio.stopBuzzer();
      maySound = false;
      lastTriggerPayload = null;
    }
  };

  return {recordTrigger, stopIfAnswered};
};

/** Makes the radios of a pack sound for its SOS. `messaging` must run from `start` until `stop`. */
export const createBuzzer = ({messaging, radio, scheduler, random, logger}) => {
  const triggerSender = createTriggerSender({messaging, radio, scheduler, random, logger});
  const silencer = createSilencer({messaging, radio});
  const mutex = new Mutex();
  let isEnabled = true;
  let isUpdateQueued = false;
  let unsubscribers = [];

  const updateRadio = async () => {
    isUpdateQueued = false;
    const sosEvents = await messaging.listSosEvents();
    triggerSender.setSosEvents(sosEvents);
    await silencer.stopIfAnswered(sosEvents);
    await radio.setBuzzerChannels({keys: await messaging.listBuzzerKeys(), isMuted: !isEnabled});
  };

  const requestUpdate = () => {
    if (!isUpdateQueued) {
      isUpdateQueued = true;
      mutex.runExclusive(updateRadio).catch(logger.logError);
    }
  };

  const handleTrigger = payload => {
    silencer.recordTrigger(payload);
    requestUpdate();
  };

  const start = () => {
    unsubscribers = [
      messaging.on('rosterChanged', requestUpdate),
      messaging.on('sosChanged', requestUpdate),
      radio.on('connect', requestUpdate),
      // Repeats a failed write, and follows the activity of packs that compete for a channel.
      radio.on('telemetry', requestUpdate),
      radio.on('trigger', handleTrigger),
    ];
    requestUpdate();
  };

  const stop = async () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    unsubscribers = [];
    await mutex.waitForUnlock();
    triggerSender.stop();
  };

  /** While disabled, the own radio is silent but still sends and relays triggers. */
  const setEnabled = value => {
    isEnabled = value;
    if (unsubscribers.length > 0) {
      requestUpdate();
    }
  };

  /** Stops, and deletes the keys from the own radio if it is connected. It never rejects. */
  const clearRadio = async () => {
    await stop();
    await radio.setBuzzerChannels(NO_BUZZER_CHANNELS).catch(logger.logError);
  };

  return {start, stop, setEnabled, clearRadio};
};
