import {countActiveMembers} from '../../database/members';
import {listAwaitedNodeIds} from '../../database/receipts';
import {REPAIR_WINDOW_MS} from '../../protocol/limits';
import {getNodeTag} from '../../protocol/stateVector';
import {getAckTimeoutMs} from './vectorTiming';

/** Returns the tags of the members whose ack of an own message should have arrived by now. */
export const listOverdueTags = (transaction, {packId, nodeId}) =>
  listAwaitedNodeIds(transaction, {
    packId,
    senderNodeId: nodeId,
    storedAfter: transaction.now - REPAIR_WINDOW_MS,
    storedBefore: transaction.now - getAckTimeoutMs(countActiveMembers(transaction, packId)),
  }).map(getNodeTag);
