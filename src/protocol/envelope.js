import {BinaryWriter} from '@bufbuild/protobuf/wire';

import {assertInRange, decodeOrNull, writeTime} from './binary';

const REPLY_FLAG = 0b1;

/** `replyNodeId` and `replyMsgId` identify the message that this one refers to, or are null. */
export const encodeEnvelope = ({sentAt, replyNodeId = null, replyMsgId = null, body}) => {
  const hasReply = replyMsgId !== null;
  const writer = new BinaryWriter().uint32(hasReply ? REPLY_FLAG : 0);
  writeTime(writer, sentAt);
  if (hasReply) {
    writer.fixed32(replyNodeId).uint32(replyMsgId);
  }
  return writer.raw(body).finish();
};

export const decodeEnvelope = bytes =>
  decodeOrNull(bytes, reader => {
    const hasReply = Boolean(reader.readByte() & REPLY_FLAG);
    const envelope = {
      sentAt: reader.readTime(),
      replyNodeId: hasReply ? reader.fixed32() : null,
      replyMsgId: hasReply ? reader.uint32() : null,
      body: reader.readRemainingBytes(),
    };
    assertInRange('body length', envelope.body.length, 1, bytes.length);
    return envelope;
  });
