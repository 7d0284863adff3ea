import {sha256} from '@noble/hashes/sha2.js';
import {createView} from '@noble/hashes/utils.js';
import sortBy from 'lodash/sortBy';

import {encodeUtf8} from '../../protocol/binary';
import {createMsgId, getStream, Stream} from '../../protocol/messageId';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {listLogHeads} from '../log/gaps';
import {TrafficClass} from '../transmission/trafficClasses';
import {getMessageKey} from './receiptTable';
import {drawBackoffMs, getReplyDelayMs} from './timing';

// Digests differ for this long after each message, while it spreads.
const SETTLING_MS = 8 * SECOND_MS;
const BACKOFF = {initialMs: 10 * SECOND_MS, maxMs: 30 * MINUTE_MS};
const PROMPT_ATTEMPT_COUNT = 3;

const getLogKey = ({senderNodeId, msgId}) => `${senderNodeId}/${getStream(msgId)}`;

const computeLogDigest = heads =>
  createView(sha256(encodeUtf8(heads.map(getMessageKey).sort().join(' ')))).getUint16(0, true);

/**
 * The StatusReason that finds the messages of which a phone has not even heard. When two phones'
 * digests differ, each sends the heads of its logs, from which the other sees its gaps.
 */
export const createLogSync = context => {
  const {packId, getTime} = context;
  const headSentTimes = new Map();
  const transientHeadsBySender = new Map();
  let logDigest = null;
  let previousLogDigest = null;
  let changedAt = -Infinity;
  // {dueAt, isFlooded, digests}, where `digests` are those of the phones that differ.
  let reply = null;
  let attemptCount = 0;
  let backoffEndAt = -Infinity;

  const readLogDigest = transaction => {
    logDigest = computeLogDigest(listLogHeads(transaction, packId));
    return logDigest;
  };

  const hasSameDigests = (transaction, digests) =>
    digests.rosterDigest === context.ranking.digest &&
    (digests.logDigest === null ||
      digests.logDigest === logDigest ||
      digests.logDigest === readLogDigest(transaction));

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

  const scheduleReply = (frame, newDigests) => {
    reply = {
      dueAt:
        reply?.dueAt ??
        Math.max(getTime() + SECOND_MS, backoffEndAt, changedAt + SETTLING_MS) +
          getReplyDelayMs(context, frame),
      isFlooded: reply?.isFlooded || frame.hopCount > 0,
      digests: newDigests ?? reply?.digests ?? null,
    };
  };

  const recordAttempt = () => {
    backoffEndAt = getTime() + drawBackoffMs(context, {...BACKOFF, attemptCount});
    attemptCount += 1;
    reply = null;
  };

  const receiveStatus = (transaction, status, frame) => {
    const hasHeads = status.heads.length > 0;
    const isBehindByOne = status.logDigest === null || status.logDigest === previousLogDigest;
    if (isBehindByOne && getTime() - changedAt < SETTLING_MS) {
      return;
    }
    if (!hasSameDigests(transaction, status)) {
      scheduleReply(frame, status);
    } else if (
      hasHeads &&
      transientHeadsBySender.size === 0 &&
      (frame.isFlooded || !reply?.isFlooded)
    ) {
      recordAttempt();
    }
  };

  /** Tells the sender of `frame` the sequence number that its statuses must exceed to count as new. */
  const reportStaleFrame = (frame, newestSequence) => {
    const {senderNodeId} = frame;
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

  const prepareStatus = transaction => {
    if (
      transientHeadsBySender.size === 0 &&
      (!reply.digests || hasSameDigests(transaction, reply.digests))
    ) {
      reply = null;
      return null;
    }
    // Heads that do not fit go first in the next attempt.
    const logHeads = sortBy(listLogHeads(transaction, packId), [
      head => headSentTimes.get(getLogKey(head)) ?? -Infinity,
      head => getStream(head.msgId) !== Stream.ROLE,
    ]);
    return {
      heads: [...transientHeadsBySender.values(), ...logHeads],
      logDigest: readLogDigest(transaction),
      isFlooded: reply.isFlooded,
    };
  };

  const recordSent = ({heads}, {isCause}) => {
    if (isCause) {
      heads.forEach(head => headSentTimes.set(getLogKey(head), getTime()));
      transientHeadsBySender.clear();
      recordAttempt();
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
