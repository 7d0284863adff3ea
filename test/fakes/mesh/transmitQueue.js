export const MAX_PACKET_COUNT = 16;

export const PRIORITY = {DEFAULT: 64, RELIABLE: 70};

export const isDeferred = packet => packet.deferredUntil !== undefined;

// Deferred relays go last. Otherwise the higher priority goes first, then relays, then the older.
const comparePackets = (first, second) =>
  Number(isDeferred(first)) - Number(isDeferred(second)) ||
  second.priority - first.priority ||
  Number(second.isRelay) - Number(first.isRelay);

export const createTransmitQueue = () => {
  let packets = [];

  const removePacket = packet => {
    packets = packets.filter(other => other !== packet);
  };

  /** A full queue evicts its last packet of a lower priority. Returns false if it has none. */
  const addPacket = packet => {
    if (packets.length === MAX_PACKET_COUNT) {
      const evictedPacket = packets.findLast(other => other.priority < packet.priority);
      if (!evictedPacket) {
        return false;
      }
      removePacket(evictedPacket);
    }
    packets.push(packet);
    packets.sort(comparePackets);
    return true;
  };

  return {
    addPacket,
    removePacket,
    findPacket: packetId => packets.find(packet => packet.id === packetId),
    getFirstPacket: () => packets[0],
    getLength: () => packets.length,
  };
};
