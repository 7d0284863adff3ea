import noop from 'lodash/noop';

import {MINUTE_MS, SECOND_MS} from '../timeUnits';
import {waitWithTimeout} from '../waitWithTimeout';
import {NO_BUZZER_CHANNELS} from './radioLink';

// Longer than the set-up of a new radio, during which the paired one is disconnected.
const RECENT_CONTACT_MS = 5 * MINUTE_MS;
const CLEARING_TIMEOUT_MS = 15 * SECOND_MS;

/** Gives the paired radio its BuzzerChannels, and deletes them before it stops being paired. */
export const createBuzzerChannels = ({radioLink, pairedRadio, clock}) => {
  let channels = NO_BUZZER_CHANNELS;

  /** Writes `newChannels` if the paired radio is connected. Call it again after each connection. */
  const setChannels = async newChannels => {
    channels = newChannels;
    if (pairedRadio.isConnected()) {
      await radioLink.writeBuzzerChannels(channels);
    }
  };

  const isLinkedTo = radio => radioLink.getConnectedRadioId() === radio.id;

  const clearRadio = async radio => {
    if (!isLinkedTo(radio)) {
      await radioLink.connect(radio.id);
    }
    await radioLink.writeBuzzerChannels(NO_BUZZER_CHANNELS);
  };

  /** Does nothing unless the link is open to the paired radio, which must be suspended. */
  const clearPairedRadio = async () => {
    const {radio} = pairedRadio.getState();
    if (radio && isLinkedTo(radio)) {
      await clearRadio(radio);
    }
  };

  /** Reconnects to the suspended paired radio if it may still be nearby. */
  const clearReplacedRadio = async newRadioId => {
    const {radio} = pairedRadio.getState();
    if (
      radio &&
      radio.id !== newRadioId &&
      clock.getTime() - radio.lastSeenAt < RECENT_CONTACT_MS
    ) {
      // A lost or broken radio must not block the pairing of its replacement.
      await waitWithTimeout(clearRadio(radio).catch(noop), CLEARING_TIMEOUT_MS, clock);
    }
  };

  return {getKeys: () => channels.keys, setChannels, clearPairedRadio, clearReplacedRadio};
};
