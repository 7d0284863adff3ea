// What delivery reads from the logs and reports to them.
import {listLogs, saveLog} from '../../database/logs';
import {listPendingMessages, listRepairableMessages} from '../../database/messages';
import {MAX_FRAGMENT_COUNT} from '../../protocol/fragments';
import {MAX_ROLE_OPERATIONS_PER_SIGNER, REPAIR_WINDOW_MS} from '../../protocol/limits';
import {addKnownSequence, expireGaps, hasGaps} from '../../protocol/logState';
import {createMsgId, getSequence, getStream, Stream} from '../../protocol/messageId';
import {addValue, getHighestValue, invertRanges} from '../../protocol/ranges';
import {getMessageLog} from './messageLog';
import {registerSender} from './senders';

/** Returns a Request for each range of unknown messages in `log`, and for each incomplete message. */
const listGaps = (transaction, log) => {
  if (!hasGaps(log)) {
    return [];
  }
  const {packId, nodeId: senderNodeId, stream, heldRanges, requestFrom, highestKnown} = log;
  const pendingMessages = listPendingMessages(transaction, packId).filter(
    message => message.senderNodeId === senderNodeId && getStream(message.msgId) === stream,
  );
  const knownRanges = pendingMessages
    .map(({msgId}) => getSequence(msgId))
    .reduce(addValue, heldRanges);
  return [
    ...pendingMessages
      .filter(({msgId, missingCount}) => missingCount > 0 && getSequence(msgId) >= requestFrom)
      .map(({msgId, missingCount}) => ({
        senderNodeId,
        firstMsgId: msgId,
        lastMsgId: msgId,
        missingCount,
      })),
    ...invertRanges(knownRanges, requestFrom, highestKnown).map(([first, last]) => ({
      senderNodeId,
      firstMsgId: createMsgId(stream, first),
      lastMsgId: createMsgId(stream, last),
      missingCount: MAX_FRAGMENT_COUNT,
    })),
  ];
};

/** Returns the Requests for the log of `messageId`: {packId, senderNodeId, msgId}. */
export const listLogGaps = (transaction, messageId) =>
  listGaps(transaction, getMessageLog(transaction, messageId));

/** Returns the Requests for all logs of the pack, and abandons the gaps that have expired. */
export const listPackGaps = (transaction, packId) =>
  listLogs(transaction, packId).flatMap(storedLog => {
    const log = expireGaps(storedLog, transaction.now);
    if (log !== storedLog) {
      saveLog(transaction, log);
    }
    return listGaps(transaction, log);
  });

/** Returns the Head of each log. What was sent before this phone joined counts as held. */
export const listLogHeads = (transaction, packId) =>
  listLogs(transaction, packId).flatMap(({nodeId, stream, heldRanges, historyStart}) => {
    const sequence = Math.max(getHighestValue(heldRanges), historyStart - 1);
    return sequence > 0 ? [{senderNodeId: nodeId, msgId: createMsgId(stream, sequence)}] : [];
  });

/** Returns up to `limit` messages in the range of a Request that this phone still repairs. */
export const listRequestedMessages = (transaction, query) => {
  const isExpiring = getStream(query.firstMsgId) === Stream.MESSAGE;
  const storedAfter = isExpiring ? transaction.now - REPAIR_WINDOW_MS : null;
  return listRepairableMessages(transaction, {...query, storedAfter});
};

export const isRepairable = (transaction, {msgId, storedAt}) =>
  getStream(msgId) !== Stream.MESSAGE || transaction.now - storedAt < REPAIR_WINDOW_MS;

/**
 * Another phone holds `claim`, {senderNodeId, msgId, digest}, which this phone may lack or hold with
 * another digest. `digest` is null for a Head. Returns whether the log has changed.
 */
export const recordClaimedMessage = (transaction, {packId, nodeId: ownNodeId}, claim) => {
  const log = getMessageLog(transaction, {...claim, packId});
  const sequence = getSequence(claim.msgId);
  const isPossible = log.stream !== Stream.ROLE || sequence <= MAX_ROLE_OPERATIONS_PER_SIGNER;
  const isNew = log.nodeId !== ownNodeId && sequence > log.highestKnown && isPossible;
  if (!isNew || !registerSender(transaction, {packId, nodeId: log.nodeId})) {
    return false;
  }
  saveLog(transaction, addKnownSequence(log, sequence));
  return true;
};
