// LoRa parameters of the MEDIUM_FAST preset: spreading factor 9, 250 kHz, coding rate 4:5.
const SYMBOL_MS = 2.048;
const PREAMBLE_AND_HEADER_SYMBOLS = 28.25;
const BITS_PER_BLOCK = 36;
const SYMBOLS_PER_BLOCK = 5;

// The firmware's packet header and protobuf wrapper. Its length varint grows at 128 bytes.
const getWrapperBytes = frameLength => (frameLength < 128 ? 23 : 24);

/** Returns the time on air of one transmission of a frame of `frameLength` bytes. */
export const getAirtimeMs = frameLength => {
  const bitCount = 8 * (frameLength + getWrapperBytes(frameLength)) + 8;
  const payloadSymbols = SYMBOLS_PER_BLOCK * Math.ceil(bitCount / BITS_PER_BLOCK);
  return SYMBOL_MS * (PREAMBLE_AND_HEADER_SYMBOLS + payloadSymbols);
};
