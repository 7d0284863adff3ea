import {listLogs} from '../../database/logs';
import {getSosStart, listSosOfSender} from '../../database/sosEvents';
import {getSequence, Stream} from '../../protocol/messageId';
import {getHighestValue, invertRanges} from '../../protocol/ranges';
import {SosState} from '../content/sos/sosState';

/** A member has one SOS at a time, so none is open up to the last one that has ended. */
const computeSosStart = (transaction, log) => {
  const {packId, nodeId, heldRanges, historyStart} = log;
  const sosList = listSosOfSender(transaction, {packId, senderNodeId: nodeId}).filter(
    sos => sos.msgId !== null,
  );
  const listSequences = isEnded =>
    sosList
      .filter(sos => (sos.state === SosState.CANCELLED) === isEnded)
      .map(sos => getSequence(sos.msgId));
  const gapStarts = invertRanges(heldRanges, historyStart, getHighestValue(heldRanges)).map(
    ([first]) => first,
  );
  const lowestSequence = Math.min(
    getSosStart(transaction, log),
    ...gapStarts,
    ...listSequences(false),
  );
  return Math.max(lowestSequence, ...listSequences(true).map(sequence => sequence + 1));
};

/**
 * Returns the welcome's `sosStarts`: for each member who may have an open SOS before the joiner's
 * history, the lowest sequence number that it can have. The joiner drops any earlier SOS as a replay.
 */
export const listSosStarts = (transaction, packId) =>
  listLogs(transaction, packId)
    .filter(log => log.stream === Stream.MESSAGE)
    .map(log => ({nodeId: log.nodeId, sequence: computeSosStart(transaction, log)}))
    .filter(({sequence}) => sequence < Infinity);
