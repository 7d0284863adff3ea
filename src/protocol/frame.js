import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {bytesToHex, concatBytes, hexToBytes} from '@noble/hashes/utils.js';

import {assertInRange, decodeOrNull} from './binary';
import {FRAGMENT_BYTES, MAX_FRAGMENT_COUNT} from './fragments';
import {openBox, PACK_ID_BYTES, sealBox} from './keys';
import {MAX_FRAME_BYTES} from './limits';

const FRAME_VERSION = 1;
const HEADER_BYTES = 18;
export const FRAME_OVERHEAD_BYTES = MAX_FRAME_BYTES - FRAGMENT_BYTES;

const REPAIR_FLAG = 0b001;
const DIRECT_FLAG = 0b010;
const ACK_REQUEST_FLAG = 0b100;

const encodeHeader = ({packId, msgId, senderNodeId, kind}) =>
  new BinaryWriter()
    .raw(Uint8Array.of(FRAME_VERSION))
    .raw(hexToBytes(packId))
    .fixed32(msgId)
    .fixed32(senderNodeId)
    .raw(Uint8Array.of(kind))
    .finish();

const readHeader = reader => {
  assertInRange('version', reader.readByte(), FRAME_VERSION, FRAME_VERSION);
  return {
    packId: bytesToHex(reader.readRawBytes(PACK_ID_BYTES)),
    msgId: reader.fixed32(),
    senderNodeId: reader.fixed32(),
    kind: reader.readByte(),
  };
};

const assertValidFragment = ({fragmentIndex, fragmentCount, data}) => {
  assertInRange('fragmentCount', fragmentCount, 1, MAX_FRAGMENT_COUNT);
  assertInRange('fragmentIndex', fragmentIndex, 0, fragmentCount - 1);
  const isLast = fragmentIndex === fragmentCount - 1;
  assertInRange('fragment length', data.length, isLast ? 1 : FRAGMENT_BYTES, FRAGMENT_BYTES);
};

const encodeFragment = fragment => {
  assertValidFragment(fragment);
  const indexAndCount = (fragment.fragmentIndex << 4) | (fragment.fragmentCount - 1);
  const flags =
    (fragment.isRepair ? REPAIR_FLAG : 0) |
    (fragment.isDirect ? DIRECT_FLAG : 0) |
    (fragment.isAckRequested ? ACK_REQUEST_FLAG : 0);
  return concatBytes(Uint8Array.of(indexAndCount, flags), fragment.data);
};

const readFragment = reader => {
  const indexAndCount = reader.readByte();
  const flags = reader.readByte();
  const fragment = {
    fragmentIndex: indexAndCount >> 4,
    fragmentCount: (indexAndCount & 0x0f) + 1,
    isRepair: Boolean(flags & REPAIR_FLAG),
    isDirect: Boolean(flags & DIRECT_FLAG),
    isAckRequested: Boolean(flags & ACK_REQUEST_FLAG),
    data: reader.readRemainingBytes(),
  };
  assertValidFragment(fragment);
  return fragment;
};

/** `fields` holds the header fields and the fragment fields, as `openFrame` returns them. */
export const sealFrame = (fields, packKey) => {
  const header = encodeHeader(fields);
  return concatBytes(header, sealBox(packKey, encodeFragment(fields), header));
};

/** Returns the frame's fields, or null if it is malformed, not authentic or for an unknown pack. */
export const openFrame = (frame, findPackKey) => {
  const headerBytes = frame.subarray(0, HEADER_BYTES);
  const header = decodeOrNull(headerBytes, readHeader);
  const packKey = header && findPackKey(header.packId);
  if (!packKey || frame.length > MAX_FRAME_BYTES) {
    return null;
  }
  const plaintext = openBox(packKey, frame.subarray(HEADER_BYTES), headerBytes);
  const fragment = plaintext && decodeOrNull(plaintext, readFragment);
  return fragment && {...header, ...fragment};
};
