import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import {UNKNOWN_DISTANCE} from '../../protocol/frame';
import {SECOND_MS} from '../../timeUnits';
import {FLOOD_DURATION_MS, isSentAsBurst} from '../transmission/pacing';
import {TrafficClass} from '../transmission/trafficClasses';
import {coversReceipts, hasReceiptCode} from './receiptTable';
import {countTurnsAfter, getHoldOffMs, getRoundMs, getStatusTurnMs} from './timing';

// A phone's receipts are one round apart, and one more per this many members.
const MEMBERS_PER_EXTRA_ROUND = 37;
const MAX_ANSWER_INTERVAL_ROUND_COUNT = 1.5;
// Each further millisecond of airtime in the hour adds THROTTLE_FACTOR to the interval of receipts.
const THROTTLE_THRESHOLD_MS = 26 * SECOND_MS;
const THROTTLE_FACTOR = 30;
const MAX_SERIES_WAIT_MS = 30 * SECOND_MS;
// An entry is not repeated once this many phones at the same distance have carried its receipts.
const SUFFICIENT_COPY_COUNT = 2;
// Other members' receipts may be lost nearer to the author this often before the uplink is in doubt.
const MAX_LOSS_COUNT = 2;
// A flood may be lost at a bridge, so the next one repeats this many of the newest messages.
const FLOOD_REPEAT_COUNT = 3;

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
export const createReceipts = (context, {neighbors, recentMessages}) => {
  const {ownNodeId, getTime} = context;
  const dueTimesByRecord = new Map();
  // The next status repeats these records, because no nearer phone was heard with their receipts.
  const copyCountsByRecord = new Map();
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

  /** Receipts wait for the end of a series of messages, with which they would collide. */
  const trackSeries = (frame, turnMs) => {
    if (getTime() - receivedAt <= getHoldOffMs(frame)) {
      seriesEndAt = getTime() + getHoldOffMs(frame) + turnMs;
    }
    receivedAt = getTime();
  };

  /** Schedules the receipt of a message that `frame` has completed. */
  const addReceivedMessage = (record, frame) => {
    const deferralMs = frame.isRepair ? 0 : recentMessages.addRecord(record);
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

  const lacksOwnReceipt = (entry, record) =>
    record.receipts.has(ownNodeId) && !entry.receipts.has(ownNodeId);

  /** A poll from the author's side shows which receipts were lost on the way. */
  const receivePoll = (record, entry, {hopCount}) => {
    record.forwarded = new Map(entry.receipts);
    record.isPoll = lacksNeighborReceipt(record);
    if (hopCount > 0 && !coversReceipts(entry.receipts, record.receipts)) {
      record.lossCount += 1;
      if (lacksOwnReceipt(entry, record) || record.lossCount > MAX_LOSS_COUNT) {
        // The link to the uplink may be one-way, or gone.
        record.hasUplink = false;
      }
    }
  };

  /** In a conversation, the round of the next message often takes late receipts along. */
  const getForwardingDelayMs = frame =>
    getHoldOffMs(frame) +
    recentMessages.getConversationDelayMs() / 2 +
    getRoundMs(context) +
    getStatusTurnMs(context, frame.senderNodeId);

  /** By this time after an own entry an uplink has had its turn. Behind a known bridge there is none. */
  const getUplinkTimeoutMs = ({senderNodeId}) =>
    (recentMessages.hasBridgedRecord() ? 0 : recentMessages.getConversationDelayMs()) +
    2 * getRoundMs(context) +
    countTurnsAfter(context, senderNodeId) * FLOOD_DURATION_MS;

  const updateRepetition = (record, entry, {isFlooded}) => {
    if (entry.distance <= record.distance && coversReceipts(entry.receipts, record.receipts)) {
      const copyCount = (copyCountsByRecord.get(record) ?? Infinity) + 1;
      if (entry.distance < record.distance || copyCount >= SUFFICIENT_COPY_COUNT) {
        copyCountsByRecord.delete(record);
      } else {
        copyCountsByRecord.set(record, copyCount);
      }
    } else if (entry.distance === 0 || (isFlooded && record.distance === 1)) {
      copyCountsByRecord.set(record, 0);
    }
  };

  /** `entry` has been merged into `record`. */
  const receiveEntry = (record, entry, frame) => {
    learnDistance(record, entry.distance, frame.hopCount);
    const isSenderNearer = entry.distance < record.distance;
    const isSenderAsNear = entry.distance === record.distance && record.hasUplink;
    // After this phone has moved, its distance can be lower than that of its only neighbor.
    const isPolled =
      isSenderNearer || (entry.distance < UNKNOWN_DISTANCE && lacksOwnReceipt(entry, record));

    if (entry.isPoll && isPolled) {
      receivePoll(record, entry, frame);
    } else if (isSenderNearer || isSenderAsNear || frame.isFlooded) {
      markForwarded(record, entry.receipts);
    }
    if (record.isPoll && ((entry.isPoll && !isSenderNearer) || !lacksNeighborReceipt(record))) {
      record.isPoll = false;
    }
    updateRepetition(record, entry, frame);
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
    const maxIntervalMs =
      isUrgent || hasAnswers ? MAX_ANSWER_INTERVAL_ROUND_COUNT * getRoundMs(context) : Infinity;
    return sentAt + Math.min(minIntervalMs, maxIntervalMs);
  };

  const listPlans = () =>
    Array.from(dueTimesByRecord, ([record, dueAt]) => ({
      dueAt: Math.max(
        clamp(seriesEndAt, dueAt, dueAt + MAX_SERIES_WAIT_MS),
        getEarliestTime(record),
      ),
      trafficClass: record.isUrgent ? TrafficClass.SOS : TrafficClass.RECEIPT,
      ignoresSurge: record.hasAnswers || record.recipientNodeId !== null,
    }));

  const isFloodDue = record =>
    dueTimesByRecord.get(record) <= getTime() &&
    needsFlood(record) &&
    !coversReceipts(record.forwarded, record.receipts);

  /** Returns the entries that every status carries, most important first. */
  const listEntries = ({isFlooded}) => {
    const bridgedRecords = isFlooded
      ? recentMessages.listRecords().slice(-FLOOD_REPEAT_COUNT).filter(needsFlood)
      : [];
    const scheduledRecords = sortBy(
      [...dueTimesByRecord.keys()],
      [
        record => dueTimesByRecord.get(record) > getTime(),
        record => record.recipientNodeId === null && !record.isUrgent,
        record => dueTimesByRecord.get(record),
      ],
    );
    return union(scheduledRecords, [...copyCountsByRecord.keys()].reverse(), bridgedRecords).map(
      record => ({
        ...createEntry(record),
        distance: isFloodDue(record) ? UNKNOWN_DISTANCE : record.distance,
      }),
    );
  };

  const recordEntrySent = ({record, receipts}, isFlooded) => {
    const dueAt = dueTimesByRecord.get(record);
    if (dueAt === undefined) {
      copyCountsByRecord.delete(record);
      return;
    }
    const isRepetition = record.wasSent && dueAt > getTime();
    sentAt = getTime();
    minIntervalMs = getMinIntervalMs();
    Object.assign(record, {wasSent: true, isPoll: false});
    copyCountsByRecord.set(record, 0);
    if (isFlooded || record.hasUplink) {
      markForwarded(record, receipts);
    }
    if (!isRepetition) {
      dueTimesByRecord.delete(record);
    }
    updateSchedule(record, () => Math.max(0, dueAt - getTime()) + getUplinkTimeoutMs(record));
  };

  return {
    addReceivedMessage,
    addOwnAnswer,
    receiveEntry,
    listEntries,
    listPlans,
    prepareStatus: () => ({isFlooded: [...dueTimesByRecord.keys()].some(isFloodDue)}),
    recordSent: ({entries, isFlooded}) =>
      entries.forEach(entry => recordEntrySent(entry, isFlooded)),
  };
};
