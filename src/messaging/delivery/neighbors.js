import {SILENCE_THRESHOLD_MS} from '../../protocol/limits';

/** Tracks the neighbors: the members whose frames have recently arrived without a relay. */
export const createNeighbors = context => {
  const {ownNodeId, getTime} = context;
  const directTimesByNodeId = new Map();
  // The members whose newest frame came through a relay.
  const relayedNodeIds = new Set();

  const isNeighbor = nodeId =>
    getTime() - (directTimesByNodeId.get(nodeId) ?? -Infinity) < SILENCE_THRESHOLD_MS;

  /** `frame` is new, and was transmitted by its `senderNodeId`. */
  const receiveFrame = ({senderNodeId, hopCount, bufferedMs}) => {
    if (hopCount === 0) {
      directTimesByNodeId.set(senderNodeId, getTime() - bufferedMs);
      relayedNodeIds.delete(senderNodeId);
    } else {
      relayedNodeIds.add(senderNodeId);
    }
  };

  return {
    receiveFrame,
    isNeighbor,
    /** Returns whether a local frame may fail to reach some member. */
    needsRelays: () =>
      context.ranking.nodeIds.some(
        nodeId => nodeId !== ownNodeId && (!isNeighbor(nodeId) || relayedNodeIds.has(nodeId)),
      ),
    /** Returns whether this phone hears its pack only through relays, so that local frames are in vain. */
    isBehindRelay: () => relayedNodeIds.size > 0 && !context.ranking.nodeIds.some(isNeighbor),
  };
};
