import clamp from 'lodash/clamp';

import {DEFAULT_HOP_LIMIT, MAX_FRAME_BYTES} from '../../protocol/limits';
import {MAX_HOP_LIMIT} from '../radioLink';
import {AdminMessage} from './configMessages';
import {BROADCAST_ADDRESS, PORT, PRIORITY, Telemetry} from './messages';
import {encodeMessage} from './protobufCodec';

/** The firmware ignores a packet that repeats a recent id, so every attempt needs a new one. */
export const createPacketId = random => Math.max(1, Math.floor(random.getFloat() * 2 ** 32));

export const createFramePacket = (frame, {hopLimit = DEFAULT_HOP_LIMIT, isUrgent}) => {
  if (frame.length === 0 || frame.length > MAX_FRAME_BYTES) {
    throw new RangeError(`frame length must be 1 to ${MAX_FRAME_BYTES} bytes, got ${frame.length}`);
  }
  if (!Number.isInteger(hopLimit) || hopLimit < 0 || hopLimit > MAX_HOP_LIMIT) {
    throw new RangeError(`hopLimit must be an integer from 0 to ${MAX_HOP_LIMIT}, got ${hopLimit}`);
  }
  return {
    to: BROADCAST_ADDRESS,
    decoded: {port: PORT.PRIVATE, payload: frame},
    hopLimit,
    priority: isUrgent ? PRIORITY.ALERT : PRIORITY.UNSET,
  };
};

// A packet to the radio's own node number is handled locally and uses no airtime.
const createLocalRequestPacket = (nodeNumber, port, payload) => ({
  to: nodeNumber,
  decoded: {port, payload, wantResponse: true},
});

export const createAdminPacket = (nodeNumber, adminMessage) =>
  createLocalRequestPacket(nodeNumber, PORT.ADMIN, encodeMessage(AdminMessage, adminMessage));

export const createTelemetryRequestPacket = nodeNumber => {
  const payload = encodeMessage(Telemetry, {deviceMetrics: {}});
  return createLocalRequestPacket(nodeNumber, PORT.TELEMETRY, payload);
};

/** Returns `{frame, hopCount}`, or null if `packet` carries no frame. */
export const getReceivedFrame = ({decoded, hopStart, hopLimit}) =>
  decoded?.port === PORT.PRIVATE
    ? {frame: decoded.payload, hopCount: clamp(hopStart - hopLimit, 0, MAX_HOP_LIMIT)}
    : null;
