import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {bytesToHex, concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import {assertInRange, decodeOrNull, writeList} from './binary';
import {
  deriveSharedKey,
  generateIdentity,
  getNodeId,
  isValidPublicKey,
  KEY_BYTES,
  openBox,
  PACK_ID_BYTES,
  sealBox,
} from './keys';
import {MAX_PACK_NAME_LENGTH, MAX_ROLE_OPERATIONS_PER_SIGNER} from './limits';
import {MAX_SEQUENCE} from './messageId';
import {decodeQrText, encodeQrText} from './qrText';
import {readOperation, writeOperation} from './roleOperation';
import {readName} from './userText';

/**
 * @typedef {object} Welcome
 * @property {string} packId
 * @property {string} packName
 * @property {Uint8Array} packKey
 * @property {RoleOperation[]} operations Without those of pruned former members.
 * @property {{nodeId: number, sequence: number}[]} historyStarts Earlier chat is not requested.
 * @property {{senderNodeId: number, msgId: number, payload: Uint8Array}} admission The signed role
 *   message that admits the joiner, which the joiner can then repair.
 * @property {{nodeId: number, sequence: number}[]} sosStarts An earlier SOS has ended.
 * @property {{nodeId: number, first: number, last: number}[]} roleRanges The sequence numbers of
 *   the role logs that `operations` stands for, so that no pruned operation is requested.
 * @property {{nodeId: number, sequence: number}[]} stateHeads The pack state to request at once.
 */

const KEY_LABEL = 'ridgecall/1/welcome';
const MAX_PART_BYTES = 380;
const MAX_PART_COUNT = 255;

const writeLoggedOperation = (writer, operation) =>
  writeOperation(writer.fixed32(operation.signerNodeId).uint32(operation.sequence), operation);

const readLoggedOperation = reader => ({
  signerNodeId: reader.fixed32(),
  sequence: assertInRange('sequence', reader.uint32(), 0, MAX_ROLE_OPERATIONS_PER_SIGNER),
  ...readOperation(reader),
});

const writeLogPosition = (writer, {nodeId, sequence}) => writer.fixed32(nodeId).uint32(sequence);

const readLogPosition = reader => ({
  nodeId: reader.fixed32(),
  sequence: assertInRange('sequence', reader.uint32(), 1, MAX_SEQUENCE),
});

const writeRoleRange = (writer, {nodeId, first, last}) =>
  writer.fixed32(nodeId).uint32(first).uint32(last);

const readRoleRange = reader => {
  const nodeId = reader.fixed32();
  const first = assertInRange('first', reader.uint32(), 1, MAX_ROLE_OPERATIONS_PER_SIGNER);
  const last = assertInRange('last', reader.uint32(), first, MAX_ROLE_OPERATIONS_PER_SIGNER);
  return {nodeId, first, last};
};

export const encodeWelcome = ({
  packId,
  packName,
  packKey,
  operations,
  historyStarts,
  admission,
  sosStarts = [],
  roleRanges = [],
  stateHeads = [],
}) => {
  const writer = new BinaryWriter().raw(hexToBytes(packId)).raw(packKey).string(packName);
  writeList(writer, operations, writeLoggedOperation);
  writeList(writer, historyStarts, writeLogPosition);
  writer.fixed32(admission.senderNodeId).fixed32(admission.msgId).bytes(admission.payload);
  writeList(writer, sosStarts, writeLogPosition);
  writeList(writer, roleRanges, writeRoleRange);
  writeList(writer, stateHeads, writeLogPosition);
  return writer.finish();
};

export const decodeWelcome = bytes =>
  decodeOrNull(bytes, reader => ({
    packId: bytesToHex(reader.readRawBytes(PACK_ID_BYTES)),
    packKey: reader.readRawBytes(KEY_BYTES),
    packName: readName(reader, MAX_PACK_NAME_LENGTH),
    operations: reader.readList(readLoggedOperation),
    historyStarts: reader.readList(readLogPosition),
    admission: {senderNodeId: reader.fixed32(), msgId: reader.fixed32(), payload: reader.bytes()},
    // A version 1 welcome ends here.
    sosStarts: reader.isAtEnd() ? [] : reader.readList(readLogPosition),
    roleRanges: reader.isAtEnd() ? [] : reader.readList(readRoleRange),
    stateHeads: reader.isAtEnd() ? [] : reader.readList(readLogPosition),
  }));

/** Seals `welcome` to the joiner's key and returns the QR text of each part. */
export const sealWelcome = (welcome, joinerPublicKey) => {
  const ephemeralIdentity = generateIdentity();
  const key = deriveSharedKey(ephemeralIdentity, joinerPublicKey, KEY_LABEL);
  const sealed = concatBytes(ephemeralIdentity.publicKey, sealBox(key, encodeWelcome(welcome)));

  const partCount = Math.ceil(sealed.length / MAX_PART_BYTES);
  const partLength = Math.ceil(sealed.length / partCount);
  return range(partCount).map(partIndex => {
    const writer = new BinaryWriter()
      .fixed32(ephemeralIdentity.nodeId)
      .fixed32(getNodeId(joinerPublicKey))
      .uint32(partCount)
      .uint32(partIndex)
      .raw(sealed.subarray(partIndex * partLength, (partIndex + 1) * partLength));
    return encodeQrText('WELCOME', writer.finish());
  });
};

export const decodeWelcomePart = qrText =>
  decodeQrText(qrText, 'WELCOME', reader => {
    const welcomeId = reader.fixed32();
    const joinerNodeId = reader.fixed32();
    const partCount = assertInRange('partCount', reader.uint32(), 1, MAX_PART_COUNT);
    const partIndex = assertInRange('partIndex', reader.uint32(), 0, partCount - 1);
    return {welcomeId, joinerNodeId, partCount, partIndex, data: reader.readRemainingBytes()};
  });

/** Returns the parts collected so far. A part of another welcome starts a new collection. */
export const addWelcomePart = (parts, part) => [
  ...parts.filter(item => item.welcomeId === part.welcomeId && item.partIndex !== part.partIndex),
  part,
];

/** Returns the welcome, or null if it was not sealed to `identity`. */
export const openWelcome = (parts, identity) => {
  const sealed = concatBytes(...sortBy(parts, 'partIndex').map(part => part.data));
  const ephemeralPublicKey = sealed.slice(0, KEY_BYTES);
  if (!isValidPublicKey(ephemeralPublicKey)) {
    return null;
  }
  const key = deriveSharedKey(identity, ephemeralPublicKey, KEY_LABEL);
  const plaintext = openBox(key, sealed.subarray(KEY_BYTES));
  return plaintext && decodeWelcome(plaintext);
};
