import {createLog, listLogs, saveLog} from '../../database/logs';
import {countActiveMembers} from '../../database/members';
import {recordReceipts} from '../../database/receipts';
import {MAX_ROLE_OPERATIONS_PER_SIGNER} from '../../protocol/limits';
import {addKnownSequence} from '../../protocol/logState';
import {createMsgId, Stream} from '../../protocol/messageId';
import {getHighestValue} from '../../protocol/ranges';
import {decodeStateVector, getNodeTag, isSameLog} from '../../protocol/stateVector';
import {registerSender} from '../log/senders';
import {listRequestedFragments} from './requestedFragments';

const recordEntryReceipts = (transaction, frame, {stream, heldRanges}) => {
  for (const [first, last] of heldRanges) {
    recordReceipts(transaction, {
      packId: frame.packId,
      nodeId: frame.senderNodeId,
      firstMsgId: createMsgId(stream, first),
      lastMsgId: createMsgId(stream, last),
    });
  }
};

const discoverGaps = (transaction, log, entry) => {
  const highestSequence = getHighestValue(entry.heldRanges);
  const isPossible =
    log.stream !== Stream.ROLE || highestSequence <= MAX_ROLE_OPERATIONS_PER_SIGNER;
  if (highestSequence > log.highestKnown && isPossible && registerSender(transaction, log)) {
    saveLog(transaction, addKnownSequence(log, highestSequence));
    return true;
  }
  return false;
};

/** One vector is a receipt, reveals the messages that this phone lacks, and requests repairs. */
export const receiveVector = (transaction, {packId, nodeId: ownNodeId}, frame) => {
  const vector = decodeStateVector(frame.data);
  if (!vector) {
    return null;
  }
  const logs = listLogs(transaction, packId);
  let hasNewGaps = false;
  for (const entry of vector.entries) {
    if (entry.nodeId === ownNodeId) {
      recordEntryReceipts(transaction, frame, entry);
    } else {
      const log = logs.find(item => isSameLog(item, entry)) ?? createLog({packId, ...entry});
      hasNewGaps = discoverGaps(transaction, log, entry) || hasNewGaps;
    }
  }

  const request = {packId, ownNodeId, requesterNodeId: frame.senderNodeId, vector};
  const repairRequest = {
    ...request,
    memberCount: countActiveMembers(transaction, packId),
    fragments: listRequestedFragments(transaction, logs, request),
  };
  return {
    hasNewGaps,
    isReceiptOverdue: vector.overdueTags.includes(getNodeTag(ownNodeId)),
    repairRequest,
  };
};
