import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import {listLogs, saveLog} from '../../database/logs';
import {listPendingMessages} from '../../database/messages';
import {findSender} from '../../database/senders';
import {FRAGMENT_BYTES} from '../../protocol/fragments';
import {DEFAULT_HOP_LIMIT} from '../../protocol/limits';
import {expireGaps, hasGaps, limitRanges} from '../../protocol/logState';
import {getSequence, getStream} from '../../protocol/messageId';
import {
  encodeStateVector,
  getEntryByteCount,
  MAX_ENTRY_PARTIAL_COUNT,
  MAX_ENTRY_RANGE_COUNT,
} from '../../protocol/stateVector';
import {listOverdueTags} from './overdueAcks';

const RECENT_ENTRY_COUNT = 4;
const ROTATING_ENTRY_COUNT = 6;

const listCurrentLogs = (transaction, packId) =>
  listLogs(transaction, packId).map(storedLog => {
    const log = expireGaps(storedLog, transaction.now);
    if (log !== storedLog) {
      saveLog(transaction, log);
    }
    return log;
  });

const createEntry = (log, pendingMessages) => {
  const {nodeId, stream, heldRanges, requestFrom} = limitRanges(log, MAX_ENTRY_RANGE_COUNT);
  const partials = pendingMessages
    .filter(message => message.senderNodeId === nodeId && getStream(message.msgId) === stream)
    .map(({msgId, missingMask}) => ({sequence: getSequence(msgId), missingMask}))
    .filter(partial => partial.sequence >= requestFrom)
    .slice(0, MAX_ENTRY_PARTIAL_COUNT);
  return {nodeId, stream, heldRanges, requestFrom, partials};
};

/** Returns the logs in the order in which they compete for space in the frame. */
const prioritizeLogs = (logs, {ownNodeId, isFull, random}) => {
  const recentLogs = orderBy(logs, 'changedAt', 'desc');
  const shuffledLogs = sortBy(logs, () => random.getFloat());
  const optionalLogs = [...shuffledLogs.slice(0, ROTATING_ENTRY_COUNT), ...recentLogs];
  return uniq([
    ...logs.filter(log => log.nodeId === ownNodeId),
    ...recentLogs.filter(log => !log.isReported),
    ...shuffledLogs.filter(hasGaps),
    ...recentLogs.slice(0, RECENT_ENTRY_COUNT),
    ...(isFull ? optionalLogs : []),
  ]);
};

const fillFrame = (logs, pendingMessages, overdueTags) => {
  const entries = [];
  const includedLogs = [];
  let freeByteCount = FRAGMENT_BYTES - encodeStateVector({overdueTags, entries: []}).length;
  for (const log of logs) {
    const entry = createEntry(log, pendingMessages);
    const byteCount = getEntryByteCount(entry);
    if (byteCount <= freeByteCount) {
      freeByteCount -= byteCount;
      entries.push(entry);
      includedLogs.push(log);
    }
  }
  return {entries, includedLogs};
};

/** A vector that only acks needs to travel no further than the senders that it acks. */
const getAckHopLimit = (transaction, ackedLogs) => {
  const hopCounts = ackedLogs.map(
    ({packId, nodeId}) => findSender(transaction, {packId, nodeId})?.hopCount ?? Infinity,
  );
  return Math.min(DEFAULT_HOP_LIMIT, max(hopCounts) ?? Infinity);
};

/** A full vector fills the frame. Otherwise it has the own, changed, incomplete and recent logs. */
export const buildVector = (transaction, membership, options) => {
  const {isFull, checksAcks, repeatsAcks, random} = options;
  const overdueTags = checksAcks ? listOverdueTags(transaction, membership) : [];
  const logs = listCurrentLogs(transaction, membership.packId);
  const {entries, includedLogs} = fillFrame(
    prioritizeLogs(logs, {ownNodeId: membership.nodeId, isFull, random}),
    listPendingMessages(transaction, membership.packId),
    overdueTags,
  );
  const ackedLogs = includedLogs.filter(log => !log.isReported);
  const requestsRepair = logs.some(hasGaps);
  const isPlainAck = !(isFull || checksAcks || repeatsAcks || requestsRepair);
  return {
    vector: {isExhaustive: entries.length === logs.length, overdueTags, entries},
    hopLimit: isPlainAck ? getAckHopLimit(transaction, ackedLogs) : DEFAULT_HOP_LIMIT,
    ackedLogs,
    requestsRepair,
    requestsAcks: overdueTags.length > 0,
  };
};
