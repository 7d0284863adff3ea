import clamp from 'lodash/clamp';

import {DEFAULT_HOP_LIMIT, MAX_FRAME_BYTES} from '../../protocol/limits';
import {SECOND_MS} from '../../timeUnits';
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
    // A relayed frame has priority 64 and wins a tie, and its delay would hold up own frames.
    priority: isUrgent ? PRIORITY.ALERT : PRIORITY.HIGH,
  };
};

export const createTriggerPacket = (channelIndex, payload) => ({
  to: BROADCAST_ADDRESS,
  channelIndex,
  decoded: {port: PORT.TEXT, payload},
  // Only the radios that have the channel relay it.
  hopLimit: MAX_HOP_LIMIT,
  priority: PRIORITY.ALERT,
});

// A packet to the radio's own node number is handled locally and uses no airtime.
const createLocalRequestPacket = (nodeNumber, port, payload) => ({
  to: nodeNumber,
  decoded: {port, payload, wantResponse: true},
});

export const createAdminPacket = (nodeNumber, adminMessage) =>
  createLocalRequestPacket(nodeNumber, PORT.ADMIN, encodeMessage(AdminMessage, adminMessage));

/** Sets the radio's clock, without which it records no reception times. It gets no response. */
export const createTimePacket = (nodeNumber, time) => {
  const payload = encodeMessage(AdminMessage, {setTimeOnly: Math.floor(time / SECOND_MS)});
  return {to: nodeNumber, decoded: {port: PORT.ADMIN, payload}};
};

export const createTelemetryRequestPacket = nodeNumber => {
  const payload = encodeMessage(Telemetry, {deviceMetrics: {}});
  return createLocalRequestPacket(nodeNumber, PORT.TELEMETRY, payload);
};

/** Returns `{frame, hopCount}`, or null if `packet` carries no frame. */
export const getReceivedFrame = ({decoded, hopStart, hopLimit}) =>
  decoded?.port === PORT.PRIVATE
    ? {frame: decoded.payload, hopCount: clamp(hopStart - hopLimit, 0, MAX_HOP_LIMIT)}
    : null;

/** Returns null if `packet` is not a trigger. */
export const getTriggerPayload = ({decoded, channelIndex}) =>
  decoded?.port === PORT.TEXT && channelIndex > 0 ? decoded.payload : null;

/** Returns how long the radio has held `packet`, or null if its clock was unset or ahead of `now`. */
export const getPacketAgeMs = ({rxTimeSeconds}, now) => {
  const ageMs = now - rxTimeSeconds * SECOND_MS;
  return rxTimeSeconds > 0 && ageMs >= 0 ? ageMs : null;
};
