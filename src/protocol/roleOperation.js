import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {ed25519} from '@noble/curves/ed25519.js';
import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';

import {assertInRange, decodeOrNull, encodeUtf8} from './binary';
import {getNodeId, isValidPublicKey, KEY_BYTES, SIGNATURE_BYTES} from './keys';
import {MAX_CALLSIGN_LENGTH} from './limits';
import {readName} from './userText';

/**
 * Identified by its `signerNodeId` and `sequence` in the role log.
 *
 * @typedef {object} RoleOperation
 * @property {string} type One of OPERATION_TYPES. 'create' travels only in a welcome.
 * @property {number} counter A Lamport counter.
 * @property {number} targetNodeId For 'leave', the successor, or the signer if there is none.
 * @property {?Uint8Array} publicKey With `callsign`, set for 'create' and 'admit'.
 * @property {?string} callsign
 */

const OPERATION_TYPES = ['create', 'admit', 'promote', 'demote', 'leave', 'markLeft'];

const addsMember = type => type === 'create' || type === 'admit';

export const writeOperation = (writer, {type, counter, targetNodeId, publicKey, callsign}) => {
  writer.uint32(OPERATION_TYPES.indexOf(type)).uint32(counter);
  return addsMember(type) ? writer.raw(publicKey).string(callsign) : writer.fixed32(targetNodeId);
};

export const readOperation = reader => {
  const typeIndex = assertInRange('type', reader.readByte(), 0, OPERATION_TYPES.length - 1);
  const type = OPERATION_TYPES[typeIndex];
  const counter = reader.uint32();
  if (!addsMember(type)) {
    return {type, counter, targetNodeId: reader.fixed32(), publicKey: null, callsign: null};
  }
  const publicKey = reader.readRawBytes(KEY_BYTES);
  const callsign = readName(reader, MAX_CALLSIGN_LENGTH);
  return {type, counter, targetNodeId: getNodeId(publicKey), publicKey, callsign};
};

const encodeSignedData = (operationBytes, {packId, senderNodeId, msgId}) =>
  new BinaryWriter()
    .raw(encodeUtf8('ridgecall/1/role'))
    .raw(hexToBytes(packId))
    .fixed32(senderNodeId)
    .fixed32(msgId)
    .raw(operationBytes)
    .finish();

/**
 * Returns the body of a role message: the operation, followed by a signature that also covers
 * the pack, sender and msgId of `binding`.
 */
export const signOperation = (operation, secretKey, binding) => {
  const operationBytes = writeOperation(new BinaryWriter(), operation).finish();
  const signature = ed25519.sign(encodeSignedData(operationBytes, binding), secretKey);
  return concatBytes(operationBytes, signature);
};

export const hasValidSignature = (body, publicKey, binding) => {
  if (body.length <= SIGNATURE_BYTES) {
    return false;
  }
  const signedData = encodeSignedData(body.subarray(0, -SIGNATURE_BYTES), binding);
  return ed25519.verify(body.subarray(-SIGNATURE_BYTES), signedData, publicKey, {zip215: false});
};

/** The fields of a later version stand between the known ones and the signature. */
export const readSignedOperation = reader => {
  const operation = readOperation(reader);
  assertInRange('remaining length', reader.readRemainingBytes().length, SIGNATURE_BYTES, Infinity);
  return operation;
};

/** Returns null if `body` does not hold an operation that may arrive by radio. */
export const decodeSignedOperation = body => {
  const operation = decodeOrNull(body, readSignedOperation);
  if (!operation || operation.type === 'create') {
    return null;
  }
  const hasInvalidKey = operation.publicKey && !isValidPublicKey(operation.publicKey);
  return hasInvalidKey ? null : operation;
};
