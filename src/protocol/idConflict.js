import {BinaryWriter} from '@bufbuild/protobuf/wire';

import {assertInRange, decodeOrNull} from './binary';

const MAX_DIGEST = 0xffff;

/**
 * States that the phone holds the message with `digest` under a `msgId` that another message also
 * has, and that it holds that log up to `headMsgId`.
 */
export const encodeIdConflict = ({senderNodeId, msgId, headMsgId, digest}) =>
  new BinaryWriter()
    .fixed32(senderNodeId)
    .fixed32(msgId)
    .fixed32(headMsgId)
    .uint32(digest)
    .finish();

export const decodeIdConflict = bytes =>
  decodeOrNull(bytes, reader => {
    const conflict = {
      senderNodeId: reader.fixed32(),
      msgId: reader.fixed32(),
      headMsgId: reader.fixed32(),
      digest: assertInRange('digest', reader.uint32(), 0, MAX_DIGEST),
    };
    reader.readRemainingBytes();
    return conflict;
  });
