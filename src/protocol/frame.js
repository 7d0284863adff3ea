import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {bytesToHex, concatBytes, hexToBytes} from '@noble/hashes/utils.js';

import {SECOND_MS} from '../timeUnits';
import {assertInRange, decodeOrNull} from './binary';
import {
  getFragmentCount,
  getFragmentLength,
  MAX_FRAGMENT_COUNT,
  MAX_FRAGMENT_INDEX,
  FRAGMENT_BYTES,
} from './fragments';
import {BOX_OVERHEAD_BYTES, openBox, PACK_ID_BYTES, sealBox} from './keys';
import {MAX_FRAME_BYTES} from './limits';

/**
 * The header fields `packId`, `msgId`, `senderNodeId` and `kind`, a Fragment, and:
 *
 * @typedef {object} Frame
 * @property {boolean} isRepair False only for the author's first transmission.
 * @property {boolean} isDirect
 * @property {boolean} isFlooded Radios relay it.
 * @property {number} distance The links from the transmitting phone to the author.
 * @property {?number} ageMs The time since the message was written, or null if that is unknown.
 * @property {number} burstRemainingMs For how long further fragments of the message follow.
 */

export const FRAME_VERSION = 2;
export const UNKNOWN_DISTANCE = 7;
const HEADER_BYTES = 18;
const FLAGS_BYTES = 1;
const SPLIT_HEADER_BYTES = 3;

// The low three bits of the flags byte are the distance.
const REPAIR_FLAG = 1 << 3;
const DIRECT_FLAG = 1 << 4;
const FLOODED_FLAG = 1 << 5;
const AGE_FLAG = 1 << 6;
const SPLIT_FLAG = 1 << 7;

// The highest varint of three bytes.
const UNKNOWN_AGE_SECONDS = 2 ** 21 - 1;
const BURST_UNIT_MS = 200;

/** Returns the length of each frame of a payload whose `ageMs` is 0. */
export const getFrameLength = payloadLength => {
  const splitHeaderLength = getFragmentCount(payloadLength) > 1 ? SPLIT_HEADER_BYTES : 0;
  return (
    HEADER_BYTES +
    BOX_OVERHEAD_BYTES +
    FLAGS_BYTES +
    splitHeaderLength +
    getFragmentLength(payloadLength)
  );
};

const encodeHeader = ({packId, msgId, senderNodeId, kind}) =>
  new BinaryWriter()
    .raw(Uint8Array.of(FRAME_VERSION))
    .raw(hexToBytes(packId))
    .fixed32(msgId)
    .fixed32(senderNodeId)
    .raw(Uint8Array.of(kind))
    .finish();

const readHeader = reader => ({
  version: reader.readByte(),
  packId: bytesToHex(reader.readRawBytes(PACK_ID_BYTES)),
  msgId: reader.fixed32(),
  senderNodeId: reader.fixed32(),
  kind: reader.readByte(),
});

const assertValidFragment = ({fragmentIndex, fragmentCount, paddingLength, data}) => {
  const isSplit = fragmentCount > 1;
  assertInRange('fragmentCount', fragmentCount, 1, MAX_FRAGMENT_COUNT);
  assertInRange('fragmentIndex', fragmentIndex, 0, isSplit ? MAX_FRAGMENT_INDEX : 0);
  assertInRange('paddingLength', paddingLength, 0, fragmentCount - 1);
  assertInRange('fragment length', data.length, 1, isSplit ? FRAGMENT_BYTES : MAX_FRAME_BYTES);
};

const getAgeSeconds = ageMs =>
  ageMs === null
    ? UNKNOWN_AGE_SECONDS
    : Math.min(Math.round(ageMs / SECOND_MS), UNKNOWN_AGE_SECONDS);

const encodeFragment = frame => {
  const {fragmentIndex = 0, fragmentCount = 1, paddingLength = 0, data} = frame;
  const {distance = 0, ageMs = 0, burstRemainingMs = 0} = frame;
  assertValidFragment({fragmentIndex, fragmentCount, paddingLength, data});
  const ageSeconds = getAgeSeconds(ageMs);
  const flags =
    assertInRange('distance', distance, 0, UNKNOWN_DISTANCE) |
    (frame.isRepair ? REPAIR_FLAG : 0) |
    (frame.isDirect ? DIRECT_FLAG : 0) |
    (frame.isFlooded ? FLOODED_FLAG : 0) |
    (ageSeconds > 0 ? AGE_FLAG : 0) |
    (fragmentCount > 1 ? SPLIT_FLAG : 0);

  const writer = new BinaryWriter().raw(Uint8Array.of(flags));
  if (flags & AGE_FLAG) {
    writer.uint32(ageSeconds);
  }
  if (flags & SPLIT_FLAG) {
    const burstUnitCount = Math.min(Math.ceil(burstRemainingMs / BURST_UNIT_MS), 0xff);
    writer.raw(
      Uint8Array.of((paddingLength << 4) | (fragmentCount - 1), fragmentIndex, burstUnitCount),
    );
  }
  return writer.raw(data).finish();
};

const readFragment = reader => {
  const flags = reader.readByte();
  const ageSeconds = flags & AGE_FLAG ? reader.uint32() : 0;
  const [paddingAndCount, fragmentIndex, burstUnitCount] =
    flags & SPLIT_FLAG ? reader.readRawBytes(SPLIT_HEADER_BYTES) : [0, 0, 0];
  const fragment = {
    fragmentIndex,
    fragmentCount: (paddingAndCount & 0x0f) + 1,
    paddingLength: paddingAndCount >> 4,
    isRepair: Boolean(flags & REPAIR_FLAG),
    isDirect: Boolean(flags & DIRECT_FLAG),
    isFlooded: Boolean(flags & FLOODED_FLAG),
    distance: flags & UNKNOWN_DISTANCE,
    ageMs: ageSeconds < UNKNOWN_AGE_SECONDS ? ageSeconds * SECOND_MS : null,
    burstRemainingMs: burstUnitCount * BURST_UNIT_MS,
    data: reader.readRemainingBytes(),
  };
  assertValidFragment(fragment);
  return fragment;
};

/** Returns the bytes of a Frame. Fields of the fragment that are 0, false or single may be left out. */
export const sealFrame = (frame, packKey) => {
  const header = encodeHeader(frame);
  const bytes = concatBytes(header, sealBox(packKey, encodeFragment(frame), header));
  assertInRange('frame length', bytes.length, 1, MAX_FRAME_BYTES);
  return bytes;
};

/**
 * Returns the Frame, or null if `bytes` is malformed, not authentic or for an unknown pack. For an
 * authentic frame of another version it returns {packId, senderNodeId, version, isOtherVersion}.
 */
export const openFrame = (bytes, findPackKey) => {
  const headerBytes = bytes.subarray(0, HEADER_BYTES);
  const header = decodeOrNull(headerBytes, readHeader);
  const packKey = header && findPackKey(header.packId);
  const plaintext =
    packKey &&
    bytes.length <= MAX_FRAME_BYTES &&
    openBox(packKey, bytes.subarray(HEADER_BYTES), headerBytes);
  if (!plaintext) {
    return null;
  }
  const {version, packId, msgId, senderNodeId, kind} = header;
  if (version !== FRAME_VERSION) {
    return {packId, senderNodeId, version, isOtherVersion: true};
  }
  const fragment = decodeOrNull(plaintext, readFragment);
  return fragment && {packId, msgId, senderNodeId, kind, ...fragment};
};
