import {BinaryWriter} from '@bufbuild/protobuf/wire';

import {assertInRange, decodeOrNull, writeTime} from './binary';

/**
 * @typedef {object} Envelope
 * @property {number} sentAt By the author's clock, in whole seconds.
 * @property {?number} replyNodeId With `replyMsgId`, the message that this one refers to.
 * @property {?number} replyMsgId
 * @property {?number} originalMsgId The first msgId of a message that was reissued under another.
 * @property {?number} admissionCounter The message is for the members whose own is not higher.
 *   Null if it is for all.
 * @property {Uint8Array} body
 */

const REPLY_FLAG = 0b001;
const REISSUE_FLAG = 0b010;
const ADMISSION_FLAG = 0b100;
const KNOWN_FLAG_COUNT = 3;

export const encodeEnvelope = ({
  sentAt,
  replyNodeId = null,
  replyMsgId = null,
  originalMsgId = null,
  admissionCounter = null,
  body,
}) => {
  const isReply = replyMsgId !== null;
  const isReissue = originalMsgId !== null;
  const hasAdmissionCounter = admissionCounter !== null;
  const flags =
    (isReply ? REPLY_FLAG : 0) |
    (isReissue ? REISSUE_FLAG : 0) |
    (hasAdmissionCounter ? ADMISSION_FLAG : 0);
  const writer = writeTime(new BinaryWriter().uint32(flags), sentAt);
  if (isReply) {
    writer.fixed32(replyNodeId).uint32(replyMsgId);
  }
  if (isReissue) {
    writer.uint32(originalMsgId);
  }
  if (hasAdmissionCounter) {
    writer.uint32(admissionCounter);
  }
  return writer.raw(body).finish();
};

/** Each flag of a later version announces one field that starts with its length. */
const skipUnknownFields = (reader, flags) => {
  for (let unknownFlags = flags >>> KNOWN_FLAG_COUNT; unknownFlags > 0; unknownFlags >>>= 1) {
    if (unknownFlags & 1) {
      reader.readRawBytes(reader.uint32());
    }
  }
};

/** @returns {?Envelope} */
export const decodeEnvelope = bytes =>
  decodeOrNull(bytes, reader => {
    const flags = reader.uint32();
    const fields = {
      sentAt: reader.readTime(),
      replyNodeId: flags & REPLY_FLAG ? reader.fixed32() : null,
      replyMsgId: flags & REPLY_FLAG ? reader.uint32() : null,
      originalMsgId: flags & REISSUE_FLAG ? reader.uint32() : null,
      admissionCounter: flags & ADMISSION_FLAG ? reader.uint32() : null,
    };
    skipUnknownFields(reader, flags);
    const body = reader.readRemainingBytes();
    assertInRange('body length', body.length, 1, bytes.length);
    return {...fields, body};
  });
