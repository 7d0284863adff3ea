import {SILENCE_THRESHOLD_MS} from '../../protocol/limits';

// One relayed frame is ordinary loss. This many in a row mean that the member has moved away.
const MAX_RELAYED_COUNT = 2;

/** Tracks the neighbors: the members whose frames have recently arrived without a relay. */
export const createNeighbors = context => {
  const {ownNodeId, getTime} = context;
  const directTimesByNodeId = new Map();
  // How many frames of each member have come through a relay since its last direct one.
  const relayedCountsByNodeId = new Map();

  const isNeighbor = nodeId =>
    (relayedCountsByNodeId.get(nodeId) ?? 0) < MAX_RELAYED_COUNT &&
    getTime() - (directTimesByNodeId.get(nodeId) ?? -Infinity) < SILENCE_THRESHOLD_MS;

  /** `frame` is new, and was transmitted by its `senderNodeId`. */
  const receiveFrame = ({senderNodeId, hopCount, bufferedMs}) => {
    if (hopCount === 0) {
      directTimesByNodeId.set(senderNodeId, getTime() - bufferedMs);
      relayedCountsByNodeId.delete(senderNodeId);
    } else {
      relayedCountsByNodeId.set(senderNodeId, (relayedCountsByNodeId.get(senderNodeId) ?? 0) + 1);
    }
  };

  return {
    receiveFrame,
    isNeighbor,
    needsFloodedReply: ({senderNodeId, hopCount}) => hopCount > 0 && !isNeighbor(senderNodeId),
    /** Returns whether a local frame may fail to reach some member. */
    needsRelays: () =>
      context.ranking.nodeIds.some(
        nodeId =>
          nodeId !== ownNodeId && (!isNeighbor(nodeId) || relayedCountsByNodeId.has(nodeId)),
      ),
    /** Returns whether this phone hears its pack only through relays, so that local frames are in vain. */
    isBehindRelay: () =>
      relayedCountsByNodeId.size > 0 && !context.ranking.nodeIds.some(isNeighbor),
  };
};
