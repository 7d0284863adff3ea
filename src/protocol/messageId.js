// A msgId is a 2-bit stream and a 30-bit sequence number. Sequence numbers start at 1.
export const Stream = {MESSAGE: 0, ROLE: 1, TRANSIENT: 2};

const STREAM_SIZE = 2 ** 30;
export const MAX_SEQUENCE = STREAM_SIZE - 1;

export const createMsgId = (stream, sequence) => stream * STREAM_SIZE + sequence;

export const getStream = msgId => Math.floor(msgId / STREAM_SIZE);

export const getSequence = msgId => msgId % STREAM_SIZE;
