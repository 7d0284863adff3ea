import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {ed25519} from '@noble/curves/ed25519.js';
import {hexToBytes} from '@noble/hashes/utils.js';

import {assertInRange, decodeOrNull, encodeUtf8} from './binary';
import {getNodeId, isValidPublicKey, KEY_BYTES, SIGNATURE_BYTES} from './keys';
import {MAX_CALLSIGN_LENGTH} from './limits';
import {readName} from './userText';

/**
 * An operation is {type, counter, targetNodeId, publicKey, callsign}, and is identified by its
 * `signerNodeId` and `sequence` in the role log. Unused fields are null. The target of 'leave' is
 * the successor, or the signer if there is none. 'create' travels only in a welcome.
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

const encodeSignedData = (packId, operation) => {
  const writer = new BinaryWriter()
    .raw(encodeUtf8('ridgecall/1/role'))
    .raw(hexToBytes(packId))
    .fixed32(operation.signerNodeId)
    .fixed32(operation.sequence);
  return writeOperation(writer, operation).finish();
};

/** Returns the body of a role message: the operation, followed by its signature. */
export const signOperation = (operation, {packId, secretKey}) =>
  writeOperation(new BinaryWriter(), operation)
    .raw(ed25519.sign(encodeSignedData(packId, operation), secretKey))
    .finish();

export const readSignedOperation = reader => ({
  operation: readOperation(reader),
  signature: reader.readRawBytes(SIGNATURE_BYTES),
});

/** Returns the operation of a role message's `body`, or null if it is malformed or not authentic. */
export const verifyOperation = (body, {packId, signerNodeId, signerPublicKey, sequence}) => {
  const decoded = decodeOrNull(body, readSignedOperation);
  if (!decoded || decoded.operation.type === 'create') {
    return null;
  }
  const operation = {...decoded.operation, signerNodeId, sequence};
  if (operation.publicKey && !isValidPublicKey(operation.publicKey)) {
    return null;
  }
  const signedData = encodeSignedData(packId, operation);
  const isAuthentic = ed25519.verify(decoded.signature, signedData, signerPublicKey, {
    zip215: false,
  });
  return isAuthentic ? operation : null;
};
