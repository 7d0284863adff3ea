import {Mutex} from 'async-mutex';

import AppError from '../../AppError';
import {createChannelMessages, findChannelIndex} from './buzzerSettings';
import {INPUT_EVENT} from './configMessages';
import {createTriggerPacket} from './packets';
import {getSettingsErrorCode} from './radioSettings';

// The firmware drops a text packet within 2 s of the last one, and still reports it as queued.
const MIN_TRIGGER_INTERVAL_MS = 2100;

/** The buzzer operations of RadioLink, on the connection of one client. */
export const createBuzzerClient = ({getDevice, sendAdminMessage, transmitPacket, clock}) => {
  const channelMutex = new Mutex();
  const triggerMutex = new Mutex();

  // A radio with locked settings does not answer, and the timeout would close the connection.
  const sendUnlessLocked = async adminMessages => {
    if (getSettingsErrorCode(getDevice())) {
      return;
    }
    for (const adminMessage of adminMessages) {
      await sendAdminMessage(adminMessage);
    }
  };

  const writeBuzzerChannels = channels =>
    channelMutex.runExclusive(() => sendUnlessLocked(createChannelMessages(getDevice(), channels)));

  const transmitTrigger = ({key, payload}) => {
    const channelIndex = findChannelIndex(getDevice(), key);
    if (channelIndex === undefined) {
      throw new AppError('RADIO_WRITE_FAILED', "the radio has no channel with the trigger's key");
    }
    return transmitPacket(createTriggerPacket(channelIndex, payload));
  };

  const writeTrigger = async trigger => {
    const releaseMutex = await triggerMutex.acquire();
    try {
      await channelMutex.runExclusive(() => transmitTrigger(trigger));
    } finally {
      clock.setTimeout(releaseMutex, MIN_TRIGGER_INTERVAL_MS);
    }
  };

  // Any input event stops the buzzer. This one has no key tone if the buzzer is already silent.
  const stopBuzzer = () => sendUnlessLocked([{sendInputEvent: {eventCode: INPUT_EVENT.ANY_KEY}}]);

  return {writeBuzzerChannels, writeTrigger, stopBuzzer};
};
