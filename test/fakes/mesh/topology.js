const SNR_DB_BY_CLUSTER_DISTANCE = [5, -10];
const MAX_SNR_OFFSET_DB = 4;

/** The links between radios. Clusters lie on a line and reach only their neighbors. */
export const createTopology = random => {
  const snrOffsetsByRadioId = new Map();

  const drawSnrOffsetDb = () =>
    Math.floor(random.getFloat() * (2 * MAX_SNR_OFFSET_DB + 1)) - MAX_SNR_OFFSET_DB;

  // The offsets are drawn here, so that one seed gives the same links under any traffic.
  const addRadio = radioId => {
    const snrOffsets = new Map();
    snrOffsetsByRadioId.forEach((peerSnrOffsets, peerId) => {
      const offsetDb = drawSnrOffsetDb();
      snrOffsets.set(peerId, offsetDb);
      peerSnrOffsets.set(radioId, offsetDb);
    });
    snrOffsetsByRadioId.set(radioId, snrOffsets);
  };

  const getClusterDistance = (first, second) => Math.abs(first.cluster - second.cluster);

  const isOnMesh = state => state.isInRange && state.role !== null;

  /** `sender` and `receiver` are radio states. */
  const hasLink = (sender, receiver) =>
    sender !== receiver &&
    isOnMesh(sender) &&
    isOnMesh(receiver) &&
    getClusterDistance(sender, receiver) < SNR_DB_BY_CLUSTER_DISTANCE.length;

  const getSnrDb = (sender, receiver) =>
    SNR_DB_BY_CLUSTER_DISTANCE[getClusterDistance(sender, receiver)] +
    snrOffsetsByRadioId.get(sender.id).get(receiver.id);

  return {addRadio, hasLink, getSnrDb};
};
