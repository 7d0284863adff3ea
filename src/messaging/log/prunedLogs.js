// A welcome leaves out most former members. The others still hold their logs, so a joiner skips to
// the heads of those logs instead of requesting them. Pack state is never skipped.
import {getLog, saveLog} from '../../database/logs';
import {findMember} from '../../database/members';
import {saveSosStart} from '../../database/sosEvents';
import {createLogState, getHeadSequence} from '../../protocol/logState';
import {getSequence, getStream, Stream} from '../../protocol/messageId';
import {getHighestValue} from '../../protocol/ranges';

const SKIPPED_STREAMS = [Stream.MESSAGE, Stream.ROLE];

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
  if (log.heldRanges.length === 0 && getHeadSequence(log) < getSequence(msgId)) {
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
