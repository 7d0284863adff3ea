import {sha256} from '@noble/hashes/sha2.js';
import {createView} from '@noble/hashes/utils.js';
import reject from 'lodash/reject';
import sortBy from 'lodash/sortBy';

import {encodeUtf8} from '../../protocol/binary';
import {createMsgId, getStream, Stream} from '../../protocol/messageId';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {listLogHeads} from '../log/gaps';
import {TrafficClass} from '../transmission/trafficClasses';
import {getMessageKey} from './receiptTable';
import {drawBackoffMs, getReplyDelayMs, getRoundMs} from './timing';

// Digests differ for this long after each message, while it spreads.
const SETTLING_MS = 8 * SECOND_MS;
// While messages keep arriving, heads would be outdated at once.
const MAX_POSTPONEMENT_MS = 5 * MINUTE_MS;
const BACKOFF = {initialMs: 10 * SECOND_MS, maxMs: 30 * MINUTE_MS};
const PROMPT_ATTEMPT_COUNT = 3;
// For this many rounds, a head that was sent or heard is not sent in reply to other heads.
const ANNOUNCEMENT_ROUND_COUNT = 10;
const MAX_ANNOUNCEMENT_MS = 96 * SECOND_MS;
// Most phones hear a flood through a relay, although its sender has neighbors that can reply.
const MIN_FLOOD_INTERVAL_MS = 10 * MINUTE_MS;
// A local status can overtake a flooded one by this much.
const REORDERING_MS = 30 * SECOND_MS;

const getLogKey = ({senderNodeId, msgId}) => `${senderNodeId}/${getStream(msgId)}`;

const computeLogDigest = heads =>
  createView(sha256(encodeUtf8(heads.map(getMessageKey).sort().join(' ')))).getUint16(0, true);

/**
 * The StatusReason that finds the messages of which a phone has not even heard. When two phones'
 * digests differ, each sends the heads of its logs, from which the other sees its gaps.
 */
export const createLogSync = (context, {neighbors, requests}) => {
  const {packId, getTime} = context;
  // {msgId, time} of the head that was last sent or heard, by log.
  const announcementsByLog = new Map();
  const transientHeadsBySender = new Map();
  const statusTimesBySender = new Map();
  let logDigest = null;
  let previousLogDigest = null;
  let changedAt = -Infinity;
  let reply = null;
  let attemptCount = 0;
  let backoffEndAt = -Infinity;
  let floodedAt = -Infinity;

  const readLogDigest = transaction => {
    logDigest = computeLogDigest(listLogHeads(transaction, packId));
    return logDigest;
  };

  const hasSameDigests = (transaction, digests) =>
    digests.rosterDigest === context.ranking.digest &&
    (digests.logDigest === null ||
      digests.logDigest === logDigest ||
      digests.logDigest === readLogDigest(transaction));

  const recordAnnouncements = heads => {
    for (const head of heads) {
      announcementsByLog.set(getLogKey(head), {msgId: head.msgId, time: getTime()});
    }
  };

  const getAnnouncementTime = head => {
    const announcement = announcementsByLog.get(getLogKey(head));
    return announcement && announcement.msgId >= head.msgId ? announcement.time : -Infinity;
  };

  const isAnnounced = head =>
    getTime() - getAnnouncementTime(head) <
    Math.min(ANNOUNCEMENT_ROUND_COUNT * getRoundMs(context), MAX_ANNOUNCEMENT_MS);

  const resetBackoff = () => {
    attemptCount = 0;
    backoffEndAt = -Infinity;
  };

  const handleLogChange = transaction => {
    previousLogDigest = logDigest;
    changedAt = getTime();
    readLogDigest(transaction);
    resetBackoff();
  };

  const createReply = dueAt => ({
    dueAt,
    scheduledAt: getTime(),
    isFlooded: false,
    differingStatus: null,
  });

  const scheduleReply = (frame, differingStatus) => {
    const needsFlood = neighbors.needsFloodedReply(frame);
    if (needsFlood && differingStatus && getTime() - floodedAt < MIN_FLOOD_INTERVAL_MS) {
      return;
    }
    const earliestAt = Math.max(getTime() + SECOND_MS, backoffEndAt, changedAt + SETTLING_MS);
    reply ??= createReply(earliestAt + getReplyDelayMs(context, frame, needsFlood));
    reply.isFlooded ||= needsFlood;
    reply.differingStatus = differingStatus ?? reply.differingStatus;
  };

  const recordAttempt = () => {
    backoffEndAt = getTime() + drawBackoffMs(context, {...BACKOFF, attemptCount});
    attemptCount += 1;
    reply = null;
  };

  /** A phone that is in the same state has sent what this one would. */
  const receiveEqualHeads = (heads, {isFlooded}) => {
    heads
      .filter(({msgId}) => getStream(msgId) === Stream.TRANSIENT)
      .forEach(({senderNodeId}) => transientHeadsBySender.delete(senderNodeId));
    floodedAt = isFlooded ? getTime() : floodedAt;
    if (transientHeadsBySender.size === 0 && (isFlooded || !reply?.isFlooded)) {
      recordAttempt();
    }
  };

  const receiveStatus = (transaction, status, frame) => {
    statusTimesBySender.set(frame.senderNodeId, getTime());
    transientHeadsBySender.delete(frame.senderNodeId);
    recordAnnouncements(status.heads);
    const isBehindByOne = status.logDigest === null || status.logDigest === previousLogDigest;
    if (status.requests.length > 0 || (isBehindByOne && getTime() - changedAt < SETTLING_MS)) {
      return;
    }
    if (!hasSameDigests(transaction, status)) {
      scheduleReply(frame, status);
    } else if (status.heads.length > 0) {
      receiveEqualHeads(status.heads, frame);
    }
  };

  /** Tells the sender of `frame` the sequence number that its statuses must exceed to count as new. */
  const reportStaleFrame = (frame, newestSequence) => {
    const {senderNodeId, isFlooded} = frame;
    if (
      isFlooded &&
      getTime() - (statusTimesBySender.get(senderNodeId) ?? -Infinity) < REORDERING_MS
    ) {
      return;
    }
    transientHeadsBySender.set(senderNodeId, {
      senderNodeId,
      msgId: createMsgId(Stream.TRANSIENT, newestSequence),
    });
    scheduleReply(frame, null);
  };

  const listPlans = () => {
    const trafficClass =
      attemptCount < PROMPT_ATTEMPT_COUNT ? TrafficClass.REQUEST : TrafficClass.IDLE;
    return reply ? [{dueAt: reply.dueAt, trafficClass}] : [];
  };

  /** Heads need no reply if this phone has nothing to add to those that were announced. */
  const hasNews = (transaction, logHeads) => {
    const {differingStatus, isFlooded} = reply;
    if (differingStatus && hasSameDigests(transaction, differingStatus)) {
      return false;
    }
    return isFirstOfExchange() || isFlooded || !logHeads.every(isAnnounced);
  };

  const isFirstOfExchange = () => reply.differingStatus?.heads.length === 0;

  const shouldPostpone = () =>
    isFirstOfExchange() &&
    (requests.isCatchingUp() || getTime() - changedAt < getRoundMs(context) / 2) &&
    getTime() - reply.scheduledAt < MAX_POSTPONEMENT_MS;

  const prepareStatus = transaction => {
    const hasStaleSenders = transientHeadsBySender.size > 0;
    if (!hasStaleSenders && shouldPostpone()) {
      reply.dueAt = getTime() + Math.max(SETTLING_MS, getRoundMs(context));
      return null;
    }
    // Heads that do not fit go first in the next attempt.
    const logHeads = sortBy(listLogHeads(transaction, packId), [
      getAnnouncementTime,
      head => getStream(head.msgId) !== Stream.ROLE,
    ]);
    if (!hasStaleSenders && !hasNews(transaction, logHeads)) {
      reply = null;
      return null;
    }
    const newHeads =
      isFirstOfExchange() || reply.isFlooded ? logHeads : reject(logHeads, isAnnounced);
    return {
      heads: [...transientHeadsBySender.values(), ...newHeads],
      headCount: newHeads.length,
      logDigest: readLogDigest(transaction),
      isFlooded: reply.isFlooded,
    };
  };

  const recordSent = ({heads, headCount, isFlooded}, {isCause}) => {
    if (isCause) {
      const sentReply = reply;
      floodedAt = isFlooded ? getTime() : floodedAt;
      recordAnnouncements(heads);
      transientHeadsBySender.clear();
      recordAttempt();
      if (sentReply && attemptCount * heads.length < headCount) {
        reply = {...sentReply, dueAt: backoffEndAt};
      }
    }
  };

  return {
    readLogDigest,
    resetBackoff,
    handleLogChange,
    receiveStatus,
    reportStaleFrame,
    listPlans,
    prepareStatus,
    recordSent,
  };
};
