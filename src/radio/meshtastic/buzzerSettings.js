// The firmware sounds the buzzer for a text packet on any channel that is not muted. The primary
// channel is muted, and each pack has a secondary channel whose key is its buzzer key.
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

import {MAX_BUZZER_KEY_COUNT} from '../../protocol/buzzer';
import {CHANNEL_ROLE} from './configMessages';
import {HARDWARE_MODEL} from './messages';

const BUZZER_PINS_BY_HARDWARE_MODEL = {
  [HARDWARE_MODEL.TRACKER_T1000_E]: 25,
  [HARDWARE_MODEL.WISMESH_TAG]: 21,
};
const SOUND_DURATION_SECONDS = 60;
// Radios decrypt each other's packets only if the names of their channels are equal.
const CHANNEL_NAME = 'SOS';
const CHANNEL_INDEXES = range(1, MAX_BUZZER_KEY_COUNT + 1);

/**
 * SOS in Morse, as RTTTL. Its first note, `1p`, is a rest of 2 s, within which a phone can stop the
 * buzzer for an answered SOS. Muting the channel instead would outlast a phone whose battery ends.
 */
export const RINGTONE = 'SOS:d=16,o=7,b=120:1p,f,p,f,p,f,8p.,8f.,p,8f.,p,8f.,8p.,f,p,f,p,f';

/** Returns the values of the `externalNotification` section for `device` in `role`. */
export const getNotificationSettings = (device, role) => {
  const buzzerPin = BUZZER_PINS_BY_HARDWARE_MODEL[device.metadata?.hardwareModel];
  if (role !== 'member' || !buzzerPin) {
    return {enabled: false};
  }
  return {
    enabled: true,
    usePwm: true,
    outputBuzzer: buzzerPin,
    alertMessageBuzzer: true,
    // A bell character would sound the buzzer on a muted channel too.
    alertBellBuzzer: false,
    nagTimeout: SOUND_DURATION_SECONDS,
  };
};

/** Returns undefined unless the channel `index` is a secondary one. */
export const getChannelKey = ({channels}, index) =>
  channels[index]?.role === CHANNEL_ROLE.SECONDARY ? channels[index].settings?.psk : undefined;

/** Returns undefined if `device` has no channel with `key`. */
export const findChannelIndex = (device, key) =>
  CHANNEL_INDEXES.find(index => isEqual(getChannelKey(device, index), key));

const createChannel = (index, key, isMuted) => ({
  index,
  role: CHANNEL_ROLE.SECONDARY,
  settings: {name: CHANNEL_NAME, psk: key, moduleSettings: {positionPrecision: 0, isMuted}},
});

/**
 * Returns the AdminMessages after which `device` has exactly these secondary channels. A key that
 * it already has keeps its index, because each message writes the flash memory.
 *
 * @param {import('../radioLink').BuzzerChannels} buzzerChannels
 */
export const createChannelMessages = (device, {keys, isMuted}) => {
  const missingKeys = keys.filter(key => findChannelIndex(device, key) === undefined);
  return CHANNEL_INDEXES.flatMap(index => {
    const currentKey = getChannelKey(device, index);
    const isKept = keys.some(key => isEqual(key, currentKey));
    if (isKept && device.channels[index].settings.moduleSettings?.isMuted === isMuted) {
      return [];
    }
    const key = isKept ? currentKey : missingKeys.shift();
    if (key) {
      return [{setChannel: createChannel(index, key, isMuted)}];
    }
    return currentKey ? [{setChannel: {index, role: CHANNEL_ROLE.DISABLED, settings: {}}}] : [];
  });
};
