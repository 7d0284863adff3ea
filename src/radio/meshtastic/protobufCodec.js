// The message tables are written by hand, because Meshtastic's .proto files and packages are GPL.
import {BinaryReader, BinaryWriter, WireType} from '@bufbuild/protobuf/wire';

// Each key is also the name of the BinaryReader and BinaryWriter method for that type.
const SCALAR_TYPES = {
  bool: {wireType: WireType.Varint, defaultValue: false},
  int32: {wireType: WireType.Varint, defaultValue: 0},
  uint32: {wireType: WireType.Varint, defaultValue: 0},
  fixed32: {wireType: WireType.Bit32, defaultValue: 0},
  float: {wireType: WireType.Bit32, defaultValue: 0},
  string: {wireType: WireType.LengthDelimited, defaultValue: ''},
  bytes: {wireType: WireType.LengthDelimited, defaultValue: new Uint8Array(0)},
};

/** The options of a scalar in a oneof, whose false or 0 must be encoded to select it. */
export const WITHOUT_DEFAULT = {defaultValue: undefined};

const defineField = ([name, [number, type, options]]) =>
  typeof type === 'string'
    ? {name, number, scalarType: type, ...SCALAR_TYPES[type], ...options}
    : {name, number, messageType: type, wireType: WireType.LengthDelimited};

/**
 * Defines a message type from `{fieldName: [fieldNumber, type, options]}`, where `type` is a key of
 * SCALAR_TYPES or another message type.
 * With `keepsUnknownFields`, other fields survive decoding and encoding in `unknownFields`.
 */
export const defineMessage = (fieldTable, {keepsUnknownFields = false} = {}) => {
  const fields = Object.entries(fieldTable).map(defineField);
  const scalarFields = fields.filter(field => field.scalarType);
  const defaults = Object.fromEntries(scalarFields.map(field => [field.name, field.defaultValue]));
  return {fields, defaults, keepsUnknownFields};
};

/** Omits the fields that are absent or have their default value. An empty sub-message is kept. */
export const encodeMessage = (messageType, message) => {
  const writer = new BinaryWriter();
  for (const field of messageType.fields) {
    const value = message[field.name];
    if (value === undefined || value === field.defaultValue || value.length === 0) {
      continue;
    }
    writer.tag(field.number, field.wireType);
    if (field.messageType) {
      writer.bytes(encodeMessage(field.messageType, value));
    } else {
      writer[field.scalarType](value);
    }
  }
  for (const {number, wireType, bytes} of message.unknownFields ?? []) {
    writer.tag(number, wireType).raw(bytes);
  }
  return writer.finish();
};

const readMessage = (messageType, bytes) => {
  const reader = new BinaryReader(bytes);
  const message = {...messageType.defaults};
  const unknownFields = [];
  while (reader.pos < reader.len) {
    const [number, wireType] = reader.tag();
    const field = messageType.fields.find(candidate => candidate.number === number);
    if (field?.wireType !== wireType) {
      unknownFields.push({number, wireType, bytes: reader.skip(wireType, number)});
    } else if (field.messageType) {
      message[field.name] = readMessage(field.messageType, reader.bytes());
    } else {
      message[field.name] = reader[field.scalarType]();
    }
  }
  return messageType.keepsUnknownFields ? {...message, unknownFields} : message;
};

/**
 * Returns null if `bytes` is malformed. An absent scalar gets its default value, and an absent
 * sub-message stays undefined.
 */
export const decodeMessage = (messageType, bytes) => {
  try {
    return readMessage(messageType, bytes);
  } catch (error) {
    // BinaryReader throws a RangeError for truncated input and a plain Error for an invalid tag.
    if (error.name === 'RangeError' || error.name === 'Error') {
      return null;
    }
    throw error;
  }
};
