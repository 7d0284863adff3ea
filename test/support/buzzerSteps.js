import {hex} from '@scure/base';

import {CHANNEL_ROLE} from '../../src/radio/meshtastic/configMessages';
import {SECOND_MS} from '../../src/timeUnits';

/** The time from the start of an SOS until the radios in direct range are audible. */
export const SOUND_DELAY_MS = 10 * SECOND_MS;

export const isBuzzing = ({radio}) => radio.getState().isBuzzing;

export const getBuzzCount = ({radio}) => radio.getState().buzzCount;

/** Lists the keys of the secondary channels of a simulated `radio`, in hexadecimal. */
export const listChannelKeys = radio =>
  Object.values(radio.getSettings().channels)
    .filter(channel => channel.role === CHANNEL_ROLE.SECONDARY)
    .map(channel => hex.encode(channel.settings.psk));

export const raiseSos = async (phone, advanceTime) => {
  await phone.startSos();
  await advanceTime(SOUND_DELAY_MS);
};
