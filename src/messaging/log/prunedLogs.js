// A welcome leaves out most former members. The others still hold their logs, so a joiner skips to
// the heads of those logs instead of requesting them. Pack state is never skipped.
import difference from 'lodash/difference';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import {getLog, listLogs, saveLog} from '../../database/logs';
import {findMember, listMembers} from '../../database/members';
import {listRoleOperations} from '../../database/roleOperations';
import {saveSosStart} from '../../database/sosEvents';
import {createLogState, getHeadSequence} from '../../protocol/logState';
import {getSequence, getStream, Stream} from '../../protocol/messageId';
import {getHighestValue} from '../../protocol/ranges';

const SKIPPED_STREAMS = [Stream.MESSAGE, Stream.ROLE];

/** Each pruned member accounts for at least one operation that counts as held and is not stored. */
const canBePruned = (transaction, {packId, nodeId}) => {
  const logs = listLogs(transaction, packId);
  const roleRanges = logs.filter(log => log.stream === Stream.ROLE).flatMap(log => log.heldRanges);
  const prunedOperationCount =
    sumBy(roleRanges, ([first, last]) => last - first + 1) -
    listRoleOperations(transaction, packId).length;
  const skippedNodeIds = difference(
    uniq([
      nodeId,
      ...map(
        logs.filter(log => log.historyStart > 1),
        'nodeId',
      ),
    ]),
    map(listMembers(transaction, packId), 'nodeId'),
  );
  return skippedNodeIds.length <= prunedOperationCount;
};

/**
 * Skips the log of `msgId` up to that id, if its sender is no member. Call it only for an id from a
 * phone with the same active members, for which that sender must be a former one.
 */
export const skipPrunedLog = (transaction, {packId, senderNodeId: nodeId, msgId}) => {
  const stream = getStream(msgId);
  if (!SKIPPED_STREAMS.includes(stream) || findMember(transaction, {packId, nodeId})) {
    return;
  }
  const log = getLog(transaction, {packId, nodeId, stream});
  const isBehind = log.heldRanges.length === 0 && getHeadSequence(log) < getSequence(msgId);
  if (isBehind && canBePruned(transaction, log)) {
    saveLog(transaction, {...log, ...createLogState(getSequence(msgId) + 1)});
    // A welcome prunes nobody who had an SOS, so any SOS of this sender is new.
    saveSosStart(transaction, {packId, nodeId, sequence: 1});
  }
};

/** Undoes `skipPrunedLog` for a sender whose admission has arrived after all. */
export const restoreSkippedLogs = (transaction, {packId, nodeId}) => {
  for (const stream of SKIPPED_STREAMS) {
    const log = getLog(transaction, {packId, nodeId, stream});
    if (log.historyStart > 1) {
      const {heldRanges} = log;
      const highestKnown = getHighestValue(heldRanges);
      saveLog(transaction, {...log, ...createLogState(), heldRanges, highestKnown});
    }
  }
};
