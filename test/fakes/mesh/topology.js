const SNR_DB_BY_CLUSTER_DISTANCE = [5, -10];
const MAX_SNR_OFFSET_DB = 4;

/**
 * What one radio receives of another. The two directions of a pair may differ.
 *
 * @typedef {object} Link
 * @property {number} snrDb Decides the order of relays: the weakest reception relays first.
 * @property {number} [lossRate] Replaces the loss rate of the mesh.
 */

/** The links between radios. By default, clusters lie on a line and reach only their neighbors. */
export const createTopology = random => {
  const snrOffsetsByRadioId = new Map();
  let findCustomLink = null;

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

  const findClusterLink = (sender, receiver) => {
    const snrDb = SNR_DB_BY_CLUSTER_DISTANCE[Math.abs(sender.cluster - receiver.cluster)];
    if (snrDb === undefined) {
      return null;
    }
    return {snrDb: snrDb + snrOffsetsByRadioId.get(sender.id).get(receiver.id)};
  };

  const isOnMesh = state => state.isInRange && state.role !== null;

  /** `sender` and `receiver` are radio states. Returns their Link, or null. */
  const findLink = (sender, receiver) => {
    if (sender === receiver || !isOnMesh(sender) || !isOnMesh(receiver)) {
      return null;
    }
    return findCustomLink
      ? findCustomLink(sender.id, receiver.id)
      : findClusterLink(sender, receiver);
  };

  /** `newFindLink(senderId, receiverId)` returns a Link or null. Null restores the clusters. */
  const setLinks = newFindLink => {
    findCustomLink = newFindLink;
  };

  return {addRadio, findLink, setLinks};
};

/**
 * Returns the argument of `mesh.setLinks` for a list of [firstId, secondId, snrDb]. Each pair has
 * that link in both directions, and no other pair has one.
 */
export const createLinkMatrix = pairs => (senderId, receiverId) => {
  const pair = pairs.find(
    ([firstId, secondId]) =>
      (firstId === senderId && secondId === receiverId) ||
      (firstId === receiverId && secondId === senderId),
  );
  return pair ? {snrDb: pair[2]} : null;
};
