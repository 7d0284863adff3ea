import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {sha256} from '@noble/hashes/sha2.js';
import {concatBytes, createView} from '@noble/hashes/utils.js';

import {decodeEnvelope} from './envelope';
import {decodeContent} from './messageContent';
import {MessageKind} from './messageKinds';

/** Returns the part of `payload` that never changes. An SOS changes with each attempt. */
const getConstantBytes = ({kind, payload}) => {
  const content =
    kind === MessageKind.SOS ? decodeContent({kind, body: decodeEnvelope(payload)?.body}) : null;
  return content?.type === 'sos' ? new BinaryWriter().fixed32(content.sosId).finish() : payload;
};

/** Returns 16 bits that tell apart two messages with the same sender and msgId. */
export const computeMessageDigest = ({kind, payload}) => {
  const hash = sha256(concatBytes(Uint8Array.of(kind), getConstantBytes({kind, payload})));
  return createView(hash).getUint16(0, true);
};
