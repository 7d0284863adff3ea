import {recordAcks} from '../../database/acks';
import {createLog, listLogs, saveLog} from '../../database/logs';
import {countActiveMembers} from '../../database/members';
import {MAX_ROLE_OPERATIONS_PER_SIGNER} from '../../protocol/limits';
import {addKnownSequence} from '../../protocol/logState';
import {createMsgId, Stream} from '../../protocol/messageId';
import {getHighestValue} from '../../protocol/ranges';
import {decodeStateVector, getNodeTag, isSameLog} from '../../protocol/stateVector';
import {registerSender} from '../inbox/senders';
import {requestVector} from '../messageLog';
import {repeatAcks} from './overdueAcks';
import {listRequestedFragments} from './requestedFragments';

const recordReceipts = (transaction, frame, {stream, heldRanges}) => {
  for (const [first, last] of heldRanges) {
    const localIds = recordAcks(transaction, {
      packId: frame.packId,
      nodeId: frame.senderNodeId,
      firstMsgId: createMsgId(stream, first),
      lastMsgId: createMsgId(stream, last),
      ackedAt: transaction.now,
    });
    localIds.forEach(localId => transaction.emit('messageChanged', localId));
  }
};

const discoverGaps = (transaction, log, entry) => {
  const highestSequence = getHighestValue(entry.heldRanges);
  const isPossible =
    log.stream !== Stream.ROLE || highestSequence <= MAX_ROLE_OPERATIONS_PER_SIGNER;
  if (highestSequence > log.highestKnown && isPossible && registerSender(transaction, log)) {
    saveLog(transaction, addKnownSequence(log, highestSequence));
    requestVector(transaction, log.packId, 'gap');
  }
};

/** One vector is a receipt, reveals the messages that this phone lacks, and requests repairs. */
export const receiveVector = (transaction, {packId, nodeId: ownNodeId}, frame) => {
  const vector = decodeStateVector(frame.data);
  if (!vector) {
    return;
  }
  const logs = listLogs(transaction, packId);
  for (const entry of vector.entries) {
    if (entry.nodeId === ownNodeId) {
      recordReceipts(transaction, frame, entry);
    } else {
      const log = logs.find(item => isSameLog(item, entry)) ?? createLog({packId, ...entry});
      discoverGaps(transaction, log, entry);
    }
  }

  if (vector.overdueTags.includes(getNodeTag(ownNodeId))) {
    repeatAcks(transaction, frame);
  }

  const request = {packId, ownNodeId, requesterNodeId: frame.senderNodeId, vector};
  transaction.emit('repairRequested', {
    ...request,
    memberCount: countActiveMembers(transaction, packId),
    fragments: listRequestedFragments(transaction, logs, request),
  });
};
