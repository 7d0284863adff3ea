// The channel access timing of Meshtastic 2.8.4 on the MEDIUM_FAST preset.

// 4.5 symbols of channel activity detection and 7.6 ms of turnaround, rounded down.
export const SLOT_MS = 16;

const MIN_WINDOW_EXPONENT = 3;
const MAX_WINDOW_EXPONENT = 8;
const MIN_SNR_DB = -20;
const MAX_SNR_DB = 10;
const RELAY_OFFSET_SLOTS = 16;
const TYPICAL_RELAY_WINDOW_SLOTS = 32;
const RELAY_PROCESSING_MS = 4500;

/** Maps `fraction` 0 to a contention window of 8 slots and 1 to 256. The firmware does not clamp it. */
const getWindowSlots = fraction =>
  2 ** (MIN_WINDOW_EXPONENT + Math.trunc(fraction * (MAX_WINDOW_EXPONENT - MIN_WINDOW_EXPONENT)));

const getRelayWindowSlots = snrDb =>
  getWindowSlots((Math.trunc(snrDb) - MIN_SNR_DB) / (MAX_SNR_DB - MIN_SNR_DB));

const drawSlot = (random, windowSlots) => Math.floor(random.getFloat() * windowSlots);

export const drawOriginatorDelayMs = (random, channelUtilization) =>
  SLOT_MS * drawSlot(random, getWindowSlots(channelUtilization));

/** A weak signal gives a short window, so the most distant radios tend to relay first. */
export const drawRelayDelayMs = (random, snrDb) =>
  SLOT_MS * (RELAY_OFFSET_SLOTS + drawSlot(random, getRelayWindowSlots(snrDb)));

export const getLateRelayDelayMs = snrDb =>
  SLOT_MS * (RELAY_OFFSET_SLOTS + getRelayWindowSlots(snrDb));

export const getRetransmissionDelayMs = (airtimeMs, channelUtilization) => {
  const slotCount =
    getWindowSlots(channelUtilization) + RELAY_OFFSET_SLOTS + TYPICAL_RELAY_WINDOW_SLOTS;
  return 2 * airtimeMs + SLOT_MS * slotCount + RELAY_PROCESSING_MS;
};
