import AppError from '../../../src/AppError';
import {getAirtimeMs} from '../../../src/radio/airtime';
import {getLateRelayDelayMs} from './contention';
import {createRetransmitter} from './retransmitter';
import {createTransceiver} from './transceiver';
import {PRIORITY, isDeferred} from './transmitQueue';

const MAX_HISTORY_LENGTH = 240;

// Priority is not transmitted, so the relay of an urgent packet has this one too.
const getDefaultPriority = wantAck => (wantAck ? PRIORITY.RELIABLE : PRIORITY.DEFAULT);

/**
 * The flooding layer of one radio, from boot until `shutDown`.
 * Calls `onFrame({frame, hopCount, channelKey})` once for each packet of another radio. A packet with
 * a `channelKey` is a trigger, which the radio receives and relays only if `hasChannel(channelKey)`.
 */
export const createRouter = ({clock, random, channel, state, hasChannel, onFrame}) => {
  const seenPacketIds = new Set();

  const recordPacketId = packetId => {
    seenPacketIds.add(packetId);
    if (seenPacketIds.size > MAX_HISTORY_LENGTH) {
      seenPacketIds.delete(seenPacketIds.values().next().value);
    }
  };

  const relayPacket = (packet, snrDb) => {
    if (packet.hopLimit === 0) {
      return;
    }
    transceiver.enqueuePacket({
      ...packet,
      hopLimit: packet.hopLimit - 1,
      hopCount: packet.hopCount + 1,
      priority: getDefaultPriority(packet.wantAck),
      isRelay: true,
      snrDb,
    });
  };

  const handleDuplicate = (packet, snrDb) => {
    const queuedRelay = transceiver.findQueuedPacket(packet.id);
    const isRetransmission = !packet.isRelay;
    if (!queuedRelay) {
      // The originator has received no relay yet, so it gets another one.
      if (isRetransmission) {
        relayPacket(packet, snrDb);
      }
      return;
    }
    const hasMoreHopsLeft = packet.hopLimit - 1 > queuedRelay.hopLimit;
    if (hasMoreHopsLeft) {
      transceiver.cancelPacket(queuedRelay);
      relayPacket(packet, snrDb);
    } else if (!isRetransmission) {
      suppressRelay(queuedRelay);
    }
  };

  const suppressRelay = queuedRelay => {
    if (state.role !== 'repeater') {
      transceiver.cancelPacket(queuedRelay);
    } else if (!isDeferred(queuedRelay)) {
      transceiver.deferPacket(queuedRelay, getLateRelayDelayMs(queuedRelay.snrDb));
    }
  };

  const handleImplicitAck = packetId => {
    retransmitter.stopRetransmission(packetId);
    const queuedRetransmission = transceiver.findQueuedPacket(packetId);
    if (queuedRetransmission) {
      transceiver.cancelPacket(queuedRetransmission);
    }
  };

  const routePacket = (packet, snrDb) => {
    retransmitter.extendTimeouts(packet.airtimeMs);
    if (packet.originatorId === state.id) {
      handleImplicitAck(packet.id);
    } else if (seenPacketIds.has(packet.id)) {
      handleDuplicate(packet, snrDb);
    } else if (!packet.channelKey || hasChannel(packet.channelKey)) {
      recordPacketId(packet.id);
      relayPacket(packet, snrDb);
      onFrame({frame: packet.frame, hopCount: packet.hopCount, channelKey: packet.channelKey});
    }
  };

  const transceiver = createTransceiver({clock, random, channel, state, onPacket: routePacket});
  const retransmitter = createRetransmitter({clock, transceiver});

  const sendFrame = (frame, {hopLimit, priority, channelKey, wantAck = false}) => {
    const packet = {
      id: channel.createPacketId(),
      originatorId: state.id,
      frame,
      channelKey,
      airtimeMs: getAirtimeMs(frame.length),
      wantAck,
      hopLimit,
      hopCount: 0,
      priority: priority || getDefaultPriority(wantAck),
      isRelay: false,
      snrDb: null,
    };
    // A factory radio has no region, so it refuses to transmit.
    const errorCode =
      state.role === null ? 'RADIO_WRITE_FAILED' : transceiver.enqueuePacket(packet);
    if (errorCode) {
      throw new AppError(errorCode, `radio ${state.id} refused packet ${packet.id}: ${errorCode}`);
    }
    retransmitter.extendTimeouts(packet.airtimeMs);
    if (wantAck) {
      retransmitter.startRetransmission(packet);
    }
  };

  const shutDown = () => {
    retransmitter.shutDown();
    transceiver.shutDown();
  };

  return {
    sendFrame,
    shutDown,
    getQueueLength: transceiver.getQueueLength,
    getChannelUtilization: transceiver.getChannelUtilization,
  };
};
