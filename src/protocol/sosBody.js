import {BinaryWriter} from '@bufbuild/protobuf/wire';

import {readPosition, writePosition} from './positionBody';

const POSITION_FLAG = 0b001;
const ENDED_FLAG = 0b010;
const END_MESSAGE_FLAG = 0b100;

/** `elapsedSeconds` is the time from the start of the SOS to this attempt. */
export const encodeSosBody = ({attempt, elapsedSeconds, isEnded, position}) => {
  const writer = new BinaryWriter()
    .uint32((position ? POSITION_FLAG : 0) | (isEnded ? ENDED_FLAG : 0))
    .uint32(attempt)
    .uint32(elapsedSeconds);
  if (position) {
    writePosition(writer, position);
  }
  return writer.finish();
};

export const encodeSosEndBody = () => Uint8Array.of(END_MESSAGE_FLAG);

export const readSosBody = reader => {
  const flags = reader.readByte();
  if (flags & END_MESSAGE_FLAG) {
    return {type: 'sosEnd'};
  }
  return {
    type: 'sos',
    attempt: reader.uint32(),
    elapsedSeconds: reader.uint32(),
    isEnded: Boolean(flags & ENDED_FLAG),
    position: flags & POSITION_FLAG ? readPosition(reader) : null,
  };
};

// The byte is reserved. It keeps the body from being empty, which SQLite drivers bind as NULL.
export const encodeSosAckBody = () => Uint8Array.of(0);

export const readSosAckBody = reader => {
  reader.readByte();
  return {type: 'sosAck'};
};
