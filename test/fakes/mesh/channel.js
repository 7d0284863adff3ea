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
    const links = stations
      .filter(station => topology.hasLink(sender, station.state))
      .map(station => ({
        station,
        snrDb: topology.getSnrDb(sender, station.state),
        reception: station.startReception(),
      }));
    return ({isAborted}) =>
      links.forEach(({station, snrDb, reception}) => {
        const isLost =
          isAborted || !topology.hasLink(sender, station.state) || random.getFloat() < lossRate;
        station.endReception(reception, {packet, snrDb, isLost});
      });
  };

  const reportTransmission = (sender, packet) =>
    onTransmission({
      time: clock.getTime(),
      radioId: sender.id,
      frame: Uint8Array.from(packet.frame),
      airtimeMs: packet.airtimeMs,
      isRelay: packet.isRelay,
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
