import {BinaryReader} from '@bufbuild/protobuf/wire';
import clamp from 'lodash/clamp';

import {SECOND_MS} from '../timeUnits';

const MAX_UINT32 = 2 ** 32 - 1;

export const encodeUtf8 = text => new TextEncoder().encode(text);

export const decodeUtf8 = bytes => new TextDecoder('utf-8', {fatal: true}).decode(bytes);

/** Adds fields without a length prefix to protobuf's reader of varints and fixed-size integers. */
class FieldReader extends BinaryReader {
  constructor(source) {
    super(source, decodeUtf8);
    this.source = source;
  }

  isAtEnd() {
    return this.pos >= this.len;
  }

  readRawBytes(byteCount) {
    const remainingCount = this.len - this.pos;
    assertInRange('byteCount', byteCount, 0, remainingCount);
    this.pos += byteCount;
    return this.source.slice(this.pos - byteCount, this.pos);
  }

  readRemainingBytes() {
    return this.readRawBytes(this.len - this.pos);
  }

  readByte() {
    assertInRange('byte offset', this.pos, 0, this.len - 1);
    return this.source[this.pos++];
  }

  readUint16() {
    return this.readByte() | (this.readByte() << 8);
  }

  readTime() {
    return this.fixed32() * SECOND_MS;
  }

  readList(readItem) {
    const itemCount = assertInRange('itemCount', this.uint32(), 0, this.len - this.pos);
    return Array.from({length: itemCount}, () => readItem(this));
  }
}

/** Returns `value`, or throws a RangeError that names it. */
export const assertInRange = (name, value, minimum, maximum) => {
  if (!(value >= minimum && value <= maximum)) {
    throw new RangeError(`${name} must be from ${minimum} to ${maximum}, got ${value}`);
  }
  return value;
};

export const writeUint16 = (writer, value) => writer.raw(Uint8Array.of(value & 0xff, value >> 8));

export const writeTime = (writer, timeMs) =>
  writer.fixed32(clamp(Math.floor(timeMs / SECOND_MS), 0, MAX_UINT32));

export const writeList = (writer, items, writeItem) => {
  writer.uint32(items.length);
  items.forEach(item => writeItem(writer, item));
  return writer;
};

/** Returns the result of `readValue(reader)`, or null if `bytes` is malformed or has excess bytes. */
export const decodeOrNull = (bytes, readValue) => {
  const reader = new FieldReader(bytes);
  try {
    const value = readValue(reader);
    return reader.pos === reader.len ? value : null;
  } catch {
    // Malformed input surfaces as RangeError, TypeError (UTF-8) or plain Error (varints).
    return null;
  }
};
