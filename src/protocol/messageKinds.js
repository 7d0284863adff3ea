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
};

export const SOS_KINDS = [MessageKind.SOS, MessageKind.SOS_ACK];
