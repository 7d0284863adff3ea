import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {ed25519} from '@noble/curves/ed25519.js';
import {createView, hexToBytes, randomBytes} from '@noble/hashes/utils.js';

import {assertInRange, encodeUtf8} from './binary';
import {SIGNATURE_BYTES} from './keys';
import {readPosition, writePosition} from './positionBody';

/**
 * @typedef {object} SosContent
 * @property {number} sosId Random, and the same in each pack to which the SOS goes.
 * @property {number} attempt
 * @property {number} elapsedSeconds Since the start. Each new body has a higher value.
 * @property {?Position} position
 * @property {?string} cause One of SOS_CAUSES.
 * @property {?number} peopleCount MAX_SOS_PEOPLE_COUNT means that many or more.
 * @property {?number} batteryPct Of the sender's phone.
 * @property {boolean} isConfirmed The sender has an active member's confirmation.
 * @property {boolean} isEnded
 * @property {?SosEnding} ending
 */

/**
 * The sender's end of an SOS or, from another signer, its closure.
 *
 * @typedef {object} SosEnding
 * @property {number} signerNodeId
 * @property {number} elapsedSeconds A closure covers the attempts up to this value.
 * @property {Uint8Array} signature
 */

/** A cause travels as its index plus one, so new ones go at the end. */
export const SOS_CAUSES = ['injury', 'illness', 'avalanche', 'lost', 'stuck', 'other'];
export const MAX_SOS_PEOPLE_COUNT = 5;
/** The `sosId` of an SOS that release 1.0.0 started. */
export const UNKNOWN_SOS_ID = 0;

const POSITION_FLAG = 1;
const ENDED_FLAG = 2;
const END_MESSAGE_FLAG = 4;
const CONFIRMED_FLAG = 8;
const ENDING_FLAG = 16;

export const generateSosId = () => createView(randomBytes(4)).getUint32(0) || 1;

const encodeSignedData = ({packId, senderNodeId, sosId}, elapsedSeconds) =>
  new BinaryWriter()
    .raw(encodeUtf8('ridgecall/2/sos-ending'))
    .raw(hexToBytes(packId))
    .fixed32(senderNodeId)
    .fixed32(sosId)
    .uint32(elapsedSeconds)
    .finish();

/**
 * `sos` is {packId, senderNodeId, sosId}.
 *
 * @returns {SosEnding}
 */
export const signEnding = (sos, elapsedSeconds, {nodeId, secretKey}) => ({
  signerNodeId: nodeId,
  elapsedSeconds,
  signature: ed25519.sign(encodeSignedData(sos, elapsedSeconds), secretKey),
});

export const isEndingSigned = (sos, {elapsedSeconds, signature}, publicKey) =>
  ed25519.verify(signature, encodeSignedData(sos, elapsedSeconds), publicKey, {zip215: false});

const writeEnding = (writer, ending) =>
  ending
    ? writer.fixed32(ending.signerNodeId).uint32(ending.elapsedSeconds).raw(ending.signature)
    : writer;

const readEnding = (reader, flags) =>
  flags & ENDING_FLAG
    ? {
        signerNodeId: reader.fixed32(),
        elapsedSeconds: reader.uint32(),
        signature: reader.readRawBytes(SIGNATURE_BYTES),
      }
    : null;

/** @param {SosContent} content */
export const encodeSosBody = content => {
  const {position, ending, sosId = UNKNOWN_SOS_ID, batteryPct = null} = content;
  const flags =
    (position ? POSITION_FLAG : 0) |
    (content.isEnded ? ENDED_FLAG : 0) |
    (content.isConfirmed ? CONFIRMED_FLAG : 0) |
    (ending ? ENDING_FLAG : 0);
  const writer = new BinaryWriter()
    .uint32(flags)
    .uint32(content.attempt)
    .uint32(content.elapsedSeconds);
  if (position) {
    writePosition(writer, position);
  }
  writer
    .fixed32(sosId)
    .uint32(SOS_CAUSES.indexOf(content.cause) + 1)
    .uint32(content.peopleCount ?? 0)
    .uint32(batteryPct === null ? 0 : batteryPct + 1);
  return writeEnding(writer, ending).finish();
};

export const encodeSosEndBody = ({sosId = UNKNOWN_SOS_ID, ending}) => {
  const flags = END_MESSAGE_FLAG | (ending ? ENDING_FLAG : 0);
  return writeEnding(new BinaryWriter().uint32(flags).fixed32(sosId), ending).finish();
};

// A body that release 1.0.0 wrote ends before the `sosId`.
const readSosId = reader => (reader.isAtEnd() ? UNKNOWN_SOS_ID : reader.fixed32());
const readOptionalNumber = reader => (reader.isAtEnd() ? 0 : reader.uint32());

const readDetails = reader => {
  const causeCode = readOptionalNumber(reader);
  const peopleCount = readOptionalNumber(reader);
  const batteryCode = readOptionalNumber(reader);
  return {
    cause: causeCode === 0 ? null : (SOS_CAUSES[causeCode - 1] ?? 'other'),
    peopleCount: peopleCount === 0 ? null : Math.min(peopleCount, MAX_SOS_PEOPLE_COUNT),
    batteryPct: batteryCode === 0 ? null : assertInRange('batteryPct', batteryCode - 1, 0, 100),
  };
};

export const readSosBody = reader => {
  const flags = reader.readByte();
  if (flags & END_MESSAGE_FLAG) {
    return {type: 'sosEnd', sosId: readSosId(reader), ending: readEnding(reader, flags)};
  }
  return {
    type: 'sos',
    attempt: reader.uint32(),
    elapsedSeconds: reader.uint32(),
    isConfirmed: Boolean(flags & CONFIRMED_FLAG),
    isEnded: Boolean(flags & ENDED_FLAG),
    position: flags & POSITION_FLAG ? readPosition(reader) : null,
    sosId: readSosId(reader),
    ...readDetails(reader),
    ending: readEnding(reader, flags),
  };
};

// The byte is reserved. It keeps the body from being empty, which SQLite drivers bind as NULL.
export const encodeSosAckBody = () => Uint8Array.of(0);

export const readSosAckBody = reader => {
  reader.readByte();
  return {type: 'sosAck'};
};
