import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import {UNKNOWN_DISTANCE} from '../../protocol/frame';
import {SECOND_MS} from '../../timeUnits';
import {FLOOD_DURATION_MS, isSentAsBurst} from '../transmission/pacing';
import {TrafficClass} from '../transmission/trafficClasses';
import {coversReceipts, hasReceiptCode} from './receiptTable';
import {countTurnsAfter, getHoldOffMs, getRoundMs, getStatusTurnMs} from './timing';

// In a pack of this size, the receipts of a message that follows another within QUICK_REPLY_MS wait
// up to MAX_DEFERRAL_MS for a third, so that one status covers two messages.
const MIN_DEFERRING_MEMBER_COUNT = 8;
const QUICK_REPLY_MS = 24 * SECOND_MS;
const MAX_DEFERRAL_MS = 30 * SECOND_MS;
const CONVERSATION_MS = 60 * SECOND_MS;
const BRIDGED_REPEAT_COUNT = 3;
// A phone's receipts are one round apart, and one more per this many members.
const MEMBERS_PER_EXTRA_ROUND = 42;
// Each further millisecond of airtime in the hour adds THROTTLE_FACTOR to the interval of receipts.
const THROTTLE_THRESHOLD_MS = 26 * SECOND_MS;
const THROTTLE_FACTOR = 30;
const RECENT_MESSAGE_COUNT = 4;

const getMaxDeferralMs = ({ranking}) =>
  ranking.nodeIds.length >= MIN_DEFERRING_MEMBER_COUNT ? MAX_DEFERRAL_MS : 0;

/** By this time after a message, each receipt that was not lost has reached the author. */
export const getReceiptTimeoutMs = context =>
  5 * SECOND_MS + 4 * getRoundMs(context) + getMaxDeferralMs(context);

/** Returns the Entry for `record` as it is now. `record` tells `recordSent` where it came from. */
export const createEntry = record => ({...record, receipts: new Map(record.receipts), record});

const markForwarded = ({forwarded}, receipts) =>
  receipts.forEach((code, nodeId) => {
    if (!hasReceiptCode(forwarded, nodeId, code)) {
      forwarded.set(nodeId, code);
    }
  });

/** Each relay counts as a link, but only a frame without relays shows a phone that can forward. */
const learnDistance = (record, senderDistance, hopCount) => {
  record.hasUplink ||= hopCount === 0 && senderDistance < record.distance;
  record.distance = Math.min(record.distance, senderDistance + hopCount + 1);
};

/** Without an uplink, a group collects its receipts locally once, and then one phone floods them. */
const needsFlood = ({hasUplink, wasSent, recipientNodeId}) =>
  !hasUplink && (wasSent || recipientNodeId !== null);

/** The StatusReason that moves receipts and answers toward the author, from phone to phone. */
export const createReceipts = (context, {neighbors}) => {
  const {ownNodeId, getTime} = context;
  const dueTimesByRecord = new Map();
  // These were sent, but no nearer phone was heard with them. The next status repeats them.
  const repeatedRecords = new Set();
  let recentRecords = [];
  let promptMessageAt = -Infinity;
  let receivedAt = -Infinity;
  let seriesEndAt = -Infinity;
  let sentAt = -Infinity;
  let minIntervalMs = 0;

  /** Cancels the status for `record` if nothing is left to send. An earlier due time stays. */
  const updateSchedule = (record, getDelayMs) => {
    if (record.isOwn || (!record.isPoll && coversReceipts(record.forwarded, record.receipts))) {
      dueTimesByRecord.delete(record);
    } else if (!dueTimesByRecord.has(record)) {
      dueTimesByRecord.set(record, getTime() + getDelayMs());
    }
  };

  /** Notes the first transmission of a message, and returns the deferral of its receipts. */
  const addNewMessage = (record, ageMs = 0) => {
    record.firstSentAt = getTime() - ageMs;
    if (record.recipientNodeId !== null) {
      return 0;
    }
    recentRecords = [...recentRecords, record].slice(-RECENT_MESSAGE_COUNT);
    const isDeferred = !record.isUrgent && getTime() - promptMessageAt < QUICK_REPLY_MS;
    promptMessageAt = isDeferred ? -Infinity : getTime();
    return isDeferred ? getMaxDeferralMs(context) : 0;
  };

  /** Receipts wait for the end of a series of messages, with which they would collide. */
  const trackSeries = (frame, turnMs) => {
    if (getTime() - receivedAt <= getHoldOffMs(frame)) {
      seriesEndAt = getTime() + getHoldOffMs(frame) + turnMs;
    }
    receivedAt = getTime();
  };

  /** Schedules the receipt of a message that `frame` has completed. */
  const addReceivedMessage = (record, frame) => {
    const deferralMs = frame.isRepair ? 0 : addNewMessage(record, frame.bufferedMs);
    const turnMs = getStatusTurnMs(context, record.senderNodeId);
    // The author's neighbors take the second round of a flood, and so bring the first one's along.
    const roundMs = frame.isFlooded && frame.hopCount === 0 ? getRoundMs(context) : 0;
    // The receipt of a burst tells farther phones that they can request it here.
    const packDelayMs = turnMs + (isSentAsBurst(frame.fragmentCount) ? 0 : deferralMs + roundMs);

    trackSeries(frame, turnMs);
    learnDistance(record, frame.distance, frame.hopCount);
    record.forwarded.delete(ownNodeId);
    updateSchedule(
      record,
      () => getHoldOffMs(frame) + (record.recipientNodeId === null ? packDelayMs : 0),
    );
  };

  const addOwnAnswer = (record, code) => {
    record.receipts.set(ownNodeId, code);
    record.hasAnswers = true;
    record.forwarded.delete(ownNodeId);
    updateSchedule(record, () => getStatusTurnMs(context, record.senderNodeId));
  };

  const lacksNeighborReceipt = ({senderNodeId, recipientNodeId, receipts}) =>
    (recipientNodeId === null ? context.ranking.nodeIds : [recipientNodeId]).some(
      nodeId => nodeId !== senderNodeId && !receipts.has(nodeId) && neighbors.isNeighbor(nodeId),
    );

  /** A poll from the author's side shows which receipts were lost on the way. */
  const receivePoll = (record, entry, {hopCount}) => {
    record.forwarded = new Map(entry.receipts);
    record.isPoll = lacksNeighborReceipt(record);
    if (hopCount > 0 && record.receipts.has(ownNodeId) && !entry.receipts.has(ownNodeId)) {
      // The link to the uplink may be one-way, or gone.
      record.hasUplink = false;
    }
  };

  /** In a conversation, the round of the next message often saves a frame that is not yet sent. */
  const getConversationDelayMs = () => {
    const previousMessageAt = recentRecords.at(-2)?.firstSentAt ?? -Infinity;
    return getTime() - previousMessageAt < CONVERSATION_MS ? getMaxDeferralMs(context) / 2 : 0;
  };

  const getForwardingDelayMs = frame =>
    getHoldOffMs(frame) +
    getConversationDelayMs() +
    getRoundMs(context) +
    getStatusTurnMs(context, frame.senderNodeId);

  /** By this time after an own entry an uplink has had its turn. Behind a known bridge there is none. */
  const getUplinkTimeoutMs = ({senderNodeId}) =>
    (recentRecords.some(record => record.isBridged) ? 0 : 2 * getConversationDelayMs()) +
    2 * getRoundMs(context) +
    countTurnsAfter(context, senderNodeId) * FLOOD_DURATION_MS;

  /** `entry` has been merged into `record`. */
  const receiveEntry = (record, entry, frame) => {
    learnDistance(record, entry.distance, frame.hopCount);
    const isSenderNearer = entry.distance < record.distance;
    const isSenderAsNear = entry.distance === record.distance && record.hasUplink;

    if (entry.isPoll && isSenderNearer) {
      receivePoll(record, entry, frame);
    } else if (isSenderNearer || isSenderAsNear || frame.isFlooded) {
      markForwarded(record, entry.receipts);
    }
    if (record.isPoll && ((entry.isPoll && !isSenderNearer) || !lacksNeighborReceipt(record))) {
      record.isPoll = false;
    }
    if ((isSenderNearer || isSenderAsNear) && coversReceipts(entry.receipts, record.receipts)) {
      repeatedRecords.delete(record);
    } else if (entry.distance === 0 || (frame.isFlooded && record.distance === 1)) {
      repeatedRecords.add(record);
    }
    if (frame.isFlooded && !entry.isPoll && entry.distance === UNKNOWN_DISTANCE) {
      record.isBridged = true;
      // What that flood lacked gets a new delay, so that a second flood does not follow at once.
      if (needsFlood(record)) {
        dueTimesByRecord.delete(record);
      }
    }
    updateSchedule(record, () => getForwardingDelayMs(frame));
  };

  const getMinIntervalMs = () =>
    (1 + context.ranking.nodeIds.length / MEMBERS_PER_EXTRA_ROUND) *
      getRoundMs(context) *
      context.getSlowdownFactor() +
    THROTTLE_FACTOR * Math.max(0, context.budget.getUsedMs() - THROTTLE_THRESHOLD_MS);

  /** A person waits for a direct message's receipt and for answers, so these wait less. */
  const getEarliestTime = ({recipientNodeId, isUrgent, hasAnswers}) => {
    if (recipientNodeId !== null) {
      return sentAt;
    }
    return (
      sentAt +
      (isUrgent || hasAnswers ? Math.min(minIntervalMs, 1.5 * getRoundMs(context)) : minIntervalMs)
    );
  };

  const listPlans = () =>
    Array.from(dueTimesByRecord, ([record, dueAt]) => ({
      dueAt: Math.max(clamp(seriesEndAt, dueAt, dueAt + MAX_DEFERRAL_MS), getEarliestTime(record)),
      trafficClass: record.isUrgent ? TrafficClass.SOS : TrafficClass.RECEIPT,
    }));

  const isFloodDue = record =>
    dueTimesByRecord.get(record) <= getTime() &&
    needsFlood(record) &&
    !coversReceipts(record.forwarded, record.receipts);

  /** Returns the entries that every status carries, most important first. */
  const listEntries = ({isFlooded}) => {
    // An earlier flood may have been lost at the bridge.
    const bridgedRecords = isFlooded
      ? recentRecords.slice(-BRIDGED_REPEAT_COUNT).filter(needsFlood)
      : [];
    const scheduledRecords = sortBy(
      [...dueTimesByRecord.keys()],
      [
        record => dueTimesByRecord.get(record) > getTime(),
        record => record.recipientNodeId === null && !record.isUrgent,
        record => dueTimesByRecord.get(record),
      ],
    );
    return union(scheduledRecords, [...repeatedRecords].reverse(), bridgedRecords).map(record => ({
      ...createEntry(record),
      distance: isFloodDue(record) ? UNKNOWN_DISTANCE : record.distance,
    }));
  };

  const recordEntrySent = ({record, receipts}, isFlooded) => {
    const dueAt = dueTimesByRecord.get(record);
    if (dueAt === undefined) {
      repeatedRecords.delete(record);
      return;
    }
    const isRepetition = record.wasSent && dueAt > getTime();
    sentAt = getTime();
    minIntervalMs = getMinIntervalMs();
    Object.assign(record, {wasSent: true, isPoll: false});
    repeatedRecords.add(record);
    if (isFlooded || record.hasUplink) {
      markForwarded(record, receipts);
    }
    if (!isRepetition) {
      dueTimesByRecord.delete(record);
    }
    updateSchedule(record, () => Math.max(0, dueAt - getTime()) + getUplinkTimeoutMs(record));
  };

  return {
    addOwnMessage: addNewMessage,
    addReceivedMessage,
    addOwnAnswer,
    receiveEntry,
    listEntries,
    hasRecentReceipt: nodeId =>
      recentRecords.length < RECENT_MESSAGE_COUNT ||
      recentRecords.some(record => record.receipts.has(nodeId)),
    /** Returns whether a radio without a phone seems to be the only link between two groups. */
    isPackBridged: () =>
      neighbors.isBehindRelay() ||
      recentRecords.filter(record => record.isBridged).length >=
        Math.max(1, recentRecords.length / 2),
    listPlans,
    prepareStatus: () => ({isFlooded: [...dueTimesByRecord.keys()].some(isFloodDue)}),
    recordSent: ({entries, isFlooded}) =>
      entries.forEach(entry => recordEntrySent(entry, isFlooded)),
  };
};
