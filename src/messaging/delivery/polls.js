import {listUndeliveredAnswers, markAnswerDelivered} from '../../database/answers';
import {findMessage} from '../../database/messages';
import {listAwaitedNodeIds, listAwaitedLocalIds} from '../../database/receipts';
import {decodeAnswer, PLAIN_RECEIPT_CODE} from '../../protocol/answers';
import {UNKNOWN_DISTANCE} from '../../protocol/frame';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {isRepairable} from '../outbox/repairableMessages';
import {isSentAsBurst} from '../transmission/pacing';
import {TrafficClass} from '../transmission/trafficClasses';
import {createEntry} from './receipts';
import {hasReceiptCode} from './receiptTable';
import {computeBackoffMs, drawJitterFactor, getRoundMs} from './timing';

// The timeout where only one phone has to reply: for a direct message, or a call for help.
const SHORT_TIMEOUT_MS = 12 * SECOND_MS;
// Without any reply, polls go on this often before one needs a sign that a member is in reach.
const BLIND_ATTEMPT_COUNT = 6;
// A flood costs more in a larger pack, so one more local poll precedes it per this many members.
const MEMBERS_PER_LOCAL_ATTEMPT = 32;
// A burst crosses two further links in about this time.
const FORWARDING_MS_PER_FRAGMENT = 3 * SECOND_MS;
const MAX_SUMMARY_DELAY_MS = 100 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;
const MAX_LOADED_MESSAGE_COUNT = 256;

/** By this time after a message, each receipt that was not lost or deferred has reached the author. */
const getReceiptTimeoutMs = context =>
  (5 * SECOND_MS + 4.5 * getRoundMs(context)) * context.getSlowdownFactor();

const getLocalAttemptCount = ({ranking}) =>
  Math.ceil(ranking.nodeIds.length / MEMBERS_PER_LOCAL_ATTEMPT);

const isCallForHelp = code => decodeAnswer(code) === 'needHelp';

const getPollClass = ({attemptCount, ownAnswerCode}) => {
  if (attemptCount >= BLIND_ATTEMPT_COUNT) {
    return TrafficClass.IDLE;
  }
  return isCallForHelp(ownAnswerCode) ? TrafficClass.SOS : TrafficClass.RECEIPT;
};

/**
 * The StatusReason of a phone that awaits something. An author polls for missing receipts, and to
 * announce the answers that it has. A member who answered polls until the author has announced it.
 */
export const createPolls = (
  context,
  {receiptTable, receipts, presence, neighbors, recentMessages, surge},
) => {
  const {packId, ownNodeId, getTime} = context;
  // {dueAt, attemptCount, failureCount, polledAt, awaitedNodeIds, hasNewAnswers, ownAnswerCode}.
  // `failureCount` is the number of attempts since the last new receipt.
  const pollsByLocalId = new Map();
  // Polls that draw no receipt at all share one backoff, however many messages are waiting.
  let unansweredCount = 0;
  let backoffEndAt = -Infinity;

  const resetBackoff = () => {
    unansweredCount = 0;
    backoffEndAt = -Infinity;
  };

  /** Starts the attempts over. An earlier due time stays. */
  const schedulePoll = (localId, delayMs, changes) => {
    const poll = pollsByLocalId.get(localId) ?? {
      dueAt: Infinity,
      hasNewAnswers: false,
      ownAnswerCode: null,
    };
    const dueAt = Math.min(poll.dueAt, getTime() + delayMs);
    pollsByLocalId.set(localId, {
      ...poll,
      dueAt,
      attemptCount: 0,
      failureCount: 0,
      polledAt: getTime(),
      awaitedNodeIds: [],
      ...changes,
    });
  };

  const loadOwnMessages = transaction =>
    listAwaitedLocalIds(transaction, {packId, limit: MAX_LOADED_MESSAGE_COUNT})
      .filter(localId => !pollsByLocalId.has(localId))
      .forEach(localId => schedulePoll(localId, getReceiptTimeoutMs(context)));

  const addOwnMessage = ({localId, isDirect, fragmentCount}) => {
    const timeoutMs = isDirect
      ? SHORT_TIMEOUT_MS
      : getReceiptTimeoutMs(context) + recentMessages.getConversationDelayMs();
    const isForwarded = isSentAsBurst(fragmentCount) && neighbors.needsRelays();
    schedulePoll(
      localId,
      timeoutMs + (isForwarded ? fragmentCount * FORWARDING_MS_PER_FRAGMENT : 0),
    );
  };

  /** Starts to send the stored own answers that are not being sent yet. */
  const loadOwnAnswers = transaction => {
    for (const {localId, code} of listUndeliveredAnswers(transaction, packId)) {
      if (pollsByLocalId.get(localId)?.ownAnswerCode !== code) {
        receipts.addOwnAnswer(
          receiptTable.getRecord(transaction, findMessage(transaction, localId)),
          code,
        );
        resetBackoff();
        const delayMs = isCallForHelp(code) ? 0 : 3 * getReceiptTimeoutMs(context);
        schedulePoll(localId, delayMs, {ownAnswerCode: code});
      }
    }
  };

  const recordProgress = localId => {
    const poll = pollsByLocalId.get(localId);
    if (poll) {
      poll.failureCount = 0;
    }
    resetBackoff();
  };

  /** `entry` has been merged into `record`, which changed the receipts of `changedNodeIds`. */
  const receiveEntry = (transaction, record, entry, changedNodeIds) => {
    const {localId} = record;
    if (record.isOwn) {
      if (changedNodeIds.length > 0) {
        recordProgress(localId);
      }
      const isAnswerPoll = entry.isPoll && entry.distance === UNKNOWN_DISTANCE;
      const answerCodes = (isAnswerPoll ? [...entry.receipts.keys()] : changedNodeIds)
        .map(nodeId => entry.receipts.get(nodeId))
        .filter(code => code !== PLAIN_RECEIPT_CODE);
      if (answerCodes.length > 0) {
        const delayMs = answerCodes.some(isCallForHelp)
          ? SHORT_TIMEOUT_MS / 2
          : Math.min(MAX_SUMMARY_DELAY_MS, getReceiptTimeoutMs(context));
        schedulePoll(localId, delayMs, {hasNewAnswers: true});
      }
      return;
    }
    const code = pollsByLocalId.get(localId)?.ownAnswerCode;
    if (code && entry.distance === 0 && hasReceiptCode(entry.receipts, ownNodeId, code)) {
      markAnswerDelivered(transaction, {localId, nodeId: ownNodeId, code});
      pollsByLocalId.delete(localId);
    }
  };

  /** Resumes the polls that have stopped for lack of a sign of `nodeId`. */
  const handleContact = (nodeId, {wasSilent}) => {
    let dueAt = null;
    if (wasSilent) {
      resetBackoff();
    }
    pollsByLocalId.forEach(poll => {
      if (poll.dueAt === Infinity && poll.awaitedNodeIds.includes(nodeId)) {
        dueAt ??= getTime() + 2 * getReceiptTimeoutMs(context) * drawJitterFactor(context);
        poll.dueAt = dueAt;
        // The member has been away, so the attempts so far do not count.
        if (wasSilent) {
          Object.assign(poll, {attemptCount: 0, failureCount: 0});
        }
      }
    });
  };

  const seemsInReach = nodeId => !presence.isSilent(nodeId) && !recentMessages.isAbsent(nodeId);

  const canExpectReply = (poll, record) => {
    const {attemptCount, failureCount, polledAt, awaitedNodeIds, ownAnswerCode} = poll;
    if (awaitedNodeIds.some(nodeId => presence.getAgeMs(nodeId) < getTime() - polledAt)) {
      return true;
    }
    if (ownAnswerCode !== null || record.receipts.size === 0) {
      return attemptCount < BLIND_ATTEMPT_COUNT;
    }
    return failureCount <= getLocalAttemptCount(context) && awaitedNodeIds.some(seemsInReach);
  };

  /** Returns the Entry of a poll that is due, or ends or suspends the poll and returns null. */
  const prepareEntry = (transaction, localId, poll) => {
    const message = findMessage(transaction, localId);
    const record =
      message && isRepairable(transaction, message) && receiptTable.getRecord(transaction, message);
    if (record) {
      poll.awaitedNodeIds = record.isOwn
        ? listAwaitedNodeIds(transaction, localId)
        : [record.senderNodeId];
    }
    if (!record || (poll.awaitedNodeIds.length === 0 && !poll.hasNewAnswers)) {
      pollsByLocalId.delete(localId);
      return null;
    }
    if (!poll.hasNewAnswers && !canExpectReply(poll, record)) {
      poll.dueAt = Infinity;
      return null;
    }
    const entry = {...createEntry(record), isPoll: true, poll};
    const ownAnswer = new Map([[ownNodeId, poll.ownAnswerCode]]);
    return record.isOwn ? entry : {...entry, distance: UNKNOWN_DISTANCE, receipts: ownAnswer};
  };

  /** Plain receipts wait for the end of a surge, so their timeout starts there. */
  const listPlans = () => {
    const surgeTimeoutAt = surge.getEndTime() + getReceiptTimeoutMs(context);
    return Array.from(pollsByLocalId.values(), poll => {
      const ignoresSurge = poll.hasNewAnswers || poll.ownAnswerCode !== null;
      return {
        dueAt: Math.max(poll.dueAt, backoffEndAt, ignoresSurge ? -Infinity : surgeTimeoutAt),
        trafficClass: getPollClass(poll),
        ignoresSurge,
      };
    });
  };

  const prepareStatus = transaction => {
    const entries = [...pollsByLocalId]
      .filter(([, poll]) => poll.dueAt <= getTime())
      .flatMap(([localId, poll]) => prepareEntry(transaction, localId, poll) ?? []);
    // The first poll for receipts is local, because the neighbors usually have the lost ones.
    const isFlooded = entries.some(
      ({poll}) =>
        poll.attemptCount >= getLocalAttemptCount(context) ||
        isCallForHelp(poll.ownAnswerCode) ||
        ((poll.hasNewAnswers || poll.ownAnswerCode !== null) && neighbors.needsRelays()),
    );
    return entries.length > 0 ? {entries, isFlooded} : null;
  };

  const recordSent = ({entries}, {isCause}) => {
    if (!isCause) {
      return;
    }
    const jitterFactor = drawJitterFactor(context);
    const getBackoffMs = (initialMs, attemptCount) =>
      jitterFactor * computeBackoffMs({initialMs, maxMs: MAX_BACKOFF_MS, attemptCount});
    backoffEndAt = getTime() + getBackoffMs(SHORT_TIMEOUT_MS / 2, unansweredCount);
    unansweredCount += 1;
    for (const {poll, recipientNodeId} of entries.filter(entry => entry.poll)) {
      const isShort = recipientNodeId !== null || isCallForHelp(poll.ownAnswerCode);
      const initialMs = isShort ? SHORT_TIMEOUT_MS : getReceiptTimeoutMs(context);
      poll.dueAt = getTime() + getBackoffMs(initialMs, poll.attemptCount);
      poll.attemptCount += 1;
      poll.failureCount += 1;
      poll.polledAt = getTime();
      poll.hasNewAnswers = false;
    }
  };

  return {
    loadOwnMessages,
    loadOwnAnswers,
    addOwnMessage,
    receiveEntry,
    handleContact,
    listPlans,
    prepareStatus,
    recordSent,
  };
};
