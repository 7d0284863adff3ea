/** Values of the frame header's `kind` byte. */
export const MessageKind = {
  TEXT: 1,
  VOICE: 2,
  PHOTO: 3,
  STICKER: 4,
  POSITION: 5,
  MORSE: 6,
  SOS: 7,
  SOS_ACK: 8,
  STATUS: 9,
  ROLE: 10,
  PLACE: 11,
  PLACE_LIST: 12,
  ROUTE: 13,
  MAP_ITEM_EDIT: 142,
  DEPARTURE_RECEIPT: 28,
  TRIP: 16,
  ROLL_CALL: 17,
  LOCATE: 18,
  POSITION_REPORT: 147,
  ID_CONFLICT: 31,
  // Exists only in the database. No frame can have it, since it exceeds a byte.
  GAP_MARKER: 256,
};

const SILENT_KIND_FLAG = 0x80;

/** A message of a silent kind has no timeline entry, also in a version that does not know the kind. */
export const isSilentKind = kind => (kind & SILENT_KIND_FLAG) !== 0;

export const SOS_KINDS = [MessageKind.SOS, MessageKind.SOS_ACK];
