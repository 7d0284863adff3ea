import {getRetransmissionDelayMs} from './contention';

const MAX_TRANSMISSION_COUNT = 3;

/** Repeats a radio's own `want_ack` packets until `stopRetransmission` reports a relay. */
export const createRetransmitter = ({clock, transceiver}) => {
  const entriesByPacketId = new Map();

  const startTimer = (entry, delayMs) => {
    clock.clearTimeout(entry.timer);
    entry.timer = clock.setTimeout(() => retransmitPacket(entry), delayMs);
  };

  const getTimeoutMs = packet =>
    getRetransmissionDelayMs(packet.airtimeMs, transceiver.getChannelUtilization());

  const retransmitPacket = entry => {
    const {packet} = entry;
    if (!transceiver.findQueuedPacket(packet.id)) {
      transceiver.enqueuePacket(packet);
      entry.transmissionCount++;
    }
    if (entry.transmissionCount < MAX_TRANSMISSION_COUNT) {
      startTimer(entry, getTimeoutMs(packet));
    } else {
      entriesByPacketId.delete(packet.id);
    }
  };

  const startRetransmission = packet => {
    const entry = {packet, transmissionCount: 1, timer: null};
    entriesByPacketId.set(packet.id, entry);
    startTimer(entry, getTimeoutMs(packet));
  };

  const stopRetransmission = packetId => {
    clock.clearTimeout(entriesByPacketId.get(packetId)?.timer);
    entriesByPacketId.delete(packetId);
  };

  /** No relay can be received while another packet is on air, so that time does not count. */
  const extendTimeouts = airtimeMs =>
    entriesByPacketId.forEach(entry =>
      startTimer(entry, clock.getRemainingMs(entry.timer) + airtimeMs),
    );

  const shutDown = () => entriesByPacketId.forEach(entry => stopRetransmission(entry.packet.id));

  return {startRetransmission, stopRetransmission, extendTimeouts, shutDown};
};
