// What a welcome tells a joiner of the pack's past.
import {listLogs} from '../../database/logs';
import {listMessagesSinceAdmission} from '../../database/messages';
import {listRoleOperations} from '../../database/roleOperations';
import {getSosStart, listSosOfSender} from '../../database/sosEvents';
import {getRecipientNodeId} from '../../protocol/directMessage';
import {getHeadSequence} from '../../protocol/logState';
import {getSequence, Stream} from '../../protocol/messageId';
import {getHighestValue, invertRanges} from '../../protocol/ranges';
import {pruneFormerMembers} from '../../protocol/rosterPruning';
import {SosState} from '../content/sos/sosState';

/**
 * Returns the lowest sequence number that an open SOS of `log` can have, or Infinity. A member has
 * one SOS at a time, so none is open up to the last one that has ended.
 */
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

/** A gap before another member's direct message may hold chat, if it came after the admission. */
const mayFollowAdmission = (message, joiner) =>
  !message.isDirect ||
  message.storedAt > joiner.joinedAt ||
  getRecipientNodeId(message.payload) === joiner.nodeId;

/** Returns the sequence number after the last message of `log` that is certainly not for `joiner`. */
const computeHistoryStart = (transaction, log, joiner) => {
  const firstMessage = listMessagesSinceAdmission(transaction, log, joiner.admissionCounter).find(
    message => mayFollowAdmission(message, joiner),
  );
  const firstSequence = firstMessage ? getSequence(firstMessage.msgId) : Infinity;
  const earlierRanges = log.heldRanges.filter(([first]) => first < firstSequence);
  return Math.max(log.historyStart, Math.min(getHighestValue(earlierRanges) + 1, firstSequence));
};

/** The joiner needs the name of whoever added pack state, and must recognize a replayed SOS. */
const isSenderNeeded = (transaction, {packId, nodeId, stream}) =>
  stream === Stream.STATE ||
  listSosOfSender(transaction, {packId, senderNodeId: nodeId}).length > 0;

/** Returns the `operations`, `roleRanges`, `historyStarts` and `sosStarts` of a Welcome. */
export const readWelcomeHistory = (transaction, {commander, joiner}) => {
  const {packId} = joiner;
  const allLogs = listLogs(transaction, packId);
  const operations = pruneFormerMembers(
    listRoleOperations(transaction, packId),
    allLogs.filter(log => isSenderNeeded(transaction, log)).map(log => log.nodeId),
  );
  const rosterNodeIds = new Set(operations.map(operation => operation.targetNodeId));
  const listMemberLogs = stream =>
    allLogs.filter(log => log.stream === stream && rosterNodeIds.has(log.nodeId));
  const listStarts = computeStart =>
    listMemberLogs(Stream.MESSAGE)
      .map(log => ({nodeId: log.nodeId, sequence: computeStart(transaction, log, joiner)}))
      .filter(({sequence}) => sequence < Infinity);

  // A commander who was admitted after the joiner lacks the start of the joiner's history.
  const knowsHistory = commander.admissionCounter <= joiner.admissionCounter;
  return {
    operations,
    roleRanges: listMemberLogs(Stream.ROLE).flatMap(({nodeId, heldRanges}) =>
      heldRanges.map(([first, last]) => ({nodeId, first, last})),
    ),
    historyStarts: knowsHistory ? listStarts(computeHistoryStart) : [],
    sosStarts: listStarts(computeSosStart),
    stateHeads: listMemberLogs(Stream.STATE)
      .map(log => ({nodeId: log.nodeId, sequence: getHeadSequence(log)}))
      .filter(({sequence}) => sequence > 0),
  };
};
