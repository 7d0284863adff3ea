import {MAX_ROLE_OPERATIONS_PER_SIGNER} from './limits';

// A msgId is a 2-bit stream and a 30-bit sequence number. Sequence numbers start at 1.
export const Stream = {
  // Chat. It is repaired for a limited time, and a joiner's history starts at the admission.
  MESSAGE: 0,
  // Signed role operations.
  ROLE: 1,
  // Frames that are neither stored nor repaired.
  TRANSIENT: 2,
  // Pack state. Like ROLE, it is repaired at any age, also to joiners.
  STATE: 3,
};

const STREAM_SIZE = 2 ** 30;
export const MAX_SEQUENCE = STREAM_SIZE - 1;

export const createMsgId = (stream, sequence) => stream * STREAM_SIZE + sequence;

export const getStream = msgId => Math.floor(msgId / STREAM_SIZE);

export const getSequence = msgId => msgId % STREAM_SIZE;

/** Returns whether a message in a log can have `msgId`. */
export const isValidLogMsgId = msgId => {
  const stream = getStream(msgId);
  const maxSequence = stream === Stream.ROLE ? MAX_ROLE_OPERATIONS_PER_SIGNER : MAX_SEQUENCE;
  const sequence = getSequence(msgId);
  return stream !== Stream.TRANSIENT && sequence >= 1 && sequence <= maxSequence;
};
