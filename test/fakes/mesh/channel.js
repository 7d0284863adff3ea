/**
 * The shared frequency. A station is a powered radio:
 * {state, startReception() -> reception, endReception(reception, {packet, snrDb, isLost})}.
 */
export const createChannel = ({clock, random, topology, onTransmission}) => {
  let stations = [];
  let lossRate = 0;
  let lastPacketId = 0;

  const setLossRate = rate => {
    if (!(rate >= 0 && rate <= 1)) {
      throw new RangeError(`lossRate must be between 0 and 1, got ${rate}`);
    }
    lossRate = rate;
  };

  /** Returns the function that removes the station. */
  const addStation = station => {
    stations.push(station);
    return () => {
      stations = stations.filter(other => other !== station);
    };
  };

  /** `sender` is a radio state. Returns the function that ends the transmission. */
  const startTransmission = (sender, packet) => {
    const receivers = stations.flatMap(station => {
      const link = topology.findLink(sender, station.state);
      return link ? [{station, link, reception: station.startReception()}] : [];
    });
    return ({isAborted}) =>
      receivers.forEach(({station, link, reception}) => {
        const isLost =
          isAborted ||
          !topology.findLink(sender, station.state) ||
          random.getFloat() < (link.lossRate ?? lossRate);
        station.endReception(reception, {packet, snrDb: link.snrDb, isLost});
      });
  };

  const reportTransmission = (sender, packet) =>
    onTransmission({
      time: clock.getTime(),
      radioId: sender.id,
      frame: Uint8Array.from(packet.frame),
      airtimeMs: packet.airtimeMs,
      isRelay: packet.isRelay,
      isTrigger: Boolean(packet.channelKey),
      hopLimit: packet.hopLimit,
    });

  return {
    addStation,
    startTransmission,
    reportTransmission,
    setLossRate,
    getLossRate: () => lossRate,
    createPacketId: () => ++lastPacketId,
  };
};
