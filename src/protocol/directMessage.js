import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {hexToBytes} from '@noble/hashes/utils.js';

import {decodeOrNull} from './binary';
import {BOX_OVERHEAD_BYTES, deriveSharedKey, openBox, sealBox} from './keys';

const NODE_ID_BYTES = 4;
export const DIRECT_OVERHEAD_BYTES = NODE_ID_BYTES + BOX_OVERHEAD_BYTES;

const encodeBinding = ({packId, senderNodeId, recipientNodeId, msgId, kind}) =>
  new BinaryWriter()
    .raw(hexToBytes(packId))
    .fixed32(senderNodeId)
    .fixed32(recipientNodeId)
    .fixed32(msgId)
    .raw(Uint8Array.of(kind))
    .finish();

export const derivePairwiseKey = (identity, peerPublicKey) =>
  deriveSharedKey(identity, peerPublicKey, 'ridgecall/1/direct');

/** The box opens only for the same `binding`: pack, sender, recipient, msgId and kind. */
export const sealDirectPayload = (envelopeBytes, pairwiseKey, binding) =>
  new BinaryWriter()
    .fixed32(binding.recipientNodeId)
    .raw(sealBox(pairwiseKey, envelopeBytes, encodeBinding(binding)))
    .finish();

export const openDirectPayload = (payload, pairwiseKey, binding) =>
  openBox(pairwiseKey, payload.subarray(NODE_ID_BYTES), encodeBinding(binding));

/** Returns null if `payload` is too short to name a recipient. */
export const getRecipientNodeId = payload =>
  decodeOrNull(payload.subarray(0, NODE_ID_BYTES), reader => reader.fixed32());
