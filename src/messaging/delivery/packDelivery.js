import noop from 'lodash/noop';

import {listActiveNodeIds} from '../../database/members';
import {getStream, Stream} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {createRanking} from '../../protocol/ranks';
import {decodeStatus} from '../../protocol/status';
import {MINUTE_MS} from '../../timeUnits';
import {receiveIdConflict, recordClaimedMessage} from '../claims/claims';
import {getKindRules} from '../content/contentTypes';
import {isRemovedFromPack} from '../log/audience';
import {skipPrunedLog} from '../log/prunedLogs';
import {skipTransientSequence} from '../log/transientSequence';
import {TrafficClass} from '../transmission/trafficClasses';
import {createHeartbeat} from './heartbeat';
import {createLogSync} from './logSync';
import {createNeighbors} from './neighbors';
import {createPolls} from './polls';
import {createPositionGossip} from './positionGossip';
import {createPresence} from './presence';
import {createReceipts} from './receipts';
import {createReceiptTable} from './receiptTable';
import {createRecentMessages} from './recentMessages';
import {createRepairs} from './repairs';
import {createReportGossip} from './reportGossip';
import {createRequests} from './requests';
import {createStatusSender} from './statusSender';
import {createSurge} from './surge';
import {getRoundMs} from './timing';

// A request that has waited this long in the radio's buffer has been answered or repeated.
const MAX_REQUEST_AGE_MS = MINUTE_MS;

/**
 * What the parts of one pack's delivery share.
 *
 * @typedef {object} DeliveryContext
 * @property {Membership} membership
 * @property {string} packId
 * @property {number} ownNodeId
 * @property {Ranking} ranking Is replaced when the roster changes.
 * @property {() => number} getTime Monotonic. Every time in this directory is one of its results.
 * @property {() => number} getSlowdownFactor From 1, on a quiet channel.
 * @property {() => ?Fix} getLatestFix
 * @property {object} budget
 * @property {object} random
 */

const isTransient = ({msgId}) => getStream(msgId) === Stream.TRANSIENT;

const createParts = context => {
  const receiptTable = createReceiptTable(context);
  const neighbors = createNeighbors(context);
  const recentMessages = createRecentMessages(context, {neighbors});
  const surge = createSurge(context);
  const requests = createRequests(context, {neighbors});
  const logSync = createLogSync(context, {neighbors, requests, surge});
  const presence = createPresence(context, {
    neighbors,
    onContact: (nodeId, {wasSilent}) => {
      polls.handleContact(nodeId, {wasSilent});
      if (wasSilent) {
        requests.handleReturn(nodeId);
        logSync.resetBackoff();
        heartbeat.repeatSummary();
        reportGossip.repeatReports();
      }
    },
  });
  const receipts = createReceipts(context, {neighbors, recentMessages});
  const polls = createPolls(context, {receiptTable, receipts, presence, neighbors, recentMessages});
  const heartbeat = createHeartbeat(context, {receiptTable, presence, logSync, requests});
  const reportGossip = createReportGossip(context, {neighbors});
  return {
    receiptTable,
    requests,
    logSync,
    neighbors,
    recentMessages,
    presence,
    receipts,
    polls,
    reportGossip,
    repairs: createRepairs(context, {receiptTable, neighbors, surge}),
    positionGossip: createPositionGossip(context, {neighbors, recentMessages}),
    heartbeat,
    surge,
  };
};

/** Passes the frames of one pack to the parts of the protocol, and collects what they want to send. */
export const createPackDelivery = (initialTransaction, membership, dependencies) => {
  const {packId, nodeId: ownNodeId} = membership;
  const readRanking = transaction => createRanking(listActiveNodeIds(transaction, packId));
  const context = {
    ...dependencies,
    membership,
    packId,
    ownNodeId,
    ranking: readRanking(initialTransaction),
    getSlowdownFactor: () =>
      dependencies.channelLoad.getSlowdownFactor({isBridged: recentMessages.hasBridgedRecord()}),
  };
  const parts = createParts(context);
  const {receiptTable, receipts, polls, requests, repairs, logSync, surge} = parts;
  const {neighbors, recentMessages, presence, heartbeat, positionGossip, reportGossip} = parts;
  const statusSender = createStatusSender(context, parts);
  let listedPlans = [];
  let isRemoved = isRemovedFromPack(initialTransaction, packId);

  presence.loadContacts(initialTransaction);
  reportGossip.loadReports(initialTransaction);
  requests.loadGaps(initialTransaction, 4 * getRoundMs(context) * context.random.getFloat());
  polls.loadOwnMessages(initialTransaction);
  polls.loadOwnAnswers(initialTransaction);

  const recordSenderHeard = (transaction, frame) => {
    neighbors.receiveFrame(frame);
    presence.receiveFrame(transaction, frame);
  };

  const receiveLogFrame = (transaction, frame, reception) => {
    const {outcome, message, unblockedMessages = []} = reception;
    repairs.receiveFragment(frame);
    requests.receiveFragment(transaction, frame, reception);
    if (outcome !== 'dropped' && outcome !== 'duplicate' && !frame.isRepair) {
      recordSenderHeard(transaction, frame);
    }
    if (!getKindRules(frame.kind).trafficClass.isUrgent) {
      surge.recordFragment(frame);
    }
    if (surge.isActive()) {
      logSync.announceHeads();
    }
    if (outcome === 'completed' && frame.isRepair && frame.ageMs !== null) {
      correctAges([{nodeId: frame.senderNodeId, ageMs: frame.ageMs}], frame).forEach(contact =>
        presence.receiveContact(transaction, contact),
      );
    }
    if (outcome === 'completed') {
      logSync.handleLogChange(transaction);
      const record = receiptTable.getRecord(transaction, message);
      // The age in a frame of an SOS is that of its newest attempt.
      if (!frame.isRepair && !record.isUrgent) {
        record.writtenAt = context.getTime() - frame.bufferedMs - (frame.ageMs ?? Infinity);
      }
      receipts.addReceivedMessage(record, frame);
    }
    for (const unblockedMessage of unblockedMessages) {
      receipts.addReceivedMessage(receiptTable.getRecord(transaction, unblockedMessage), {
        ...frame,
        isRepair: true,
      });
    }
  };

  const receiveClaim = (transaction, claim, frame) => {
    if (recordClaimedMessage(transaction, membership, claim)) {
      requests.reloadLog(transaction, claim, frame);
    }
  };

  const receiveConflictFrame = (transaction, frame) =>
    receiveIdConflict(transaction, membership, frame).forEach(claim =>
      receiveClaim(transaction, claim, frame),
    );

  const receiveEntry = (transaction, entry, frame) => {
    const record = receiptTable.findRecord(transaction, entry);
    if (!record) {
      receiveClaim(transaction, entry, frame);
      requests.receiveMissingEntry(entry, frame);
      return;
    }
    const changedNodeIds = receiptTable.mergeReceipts(transaction, record, entry.receipts);
    receipts.receiveEntry(record, entry, frame);
    polls.receiveEntry(transaction, record, entry, changedNodeIds);
    // A member's receipt shows that its phone transmitted after the message was written.
    if (record.writtenAt > -Infinity) {
      const ageMs = context.getTime() - record.writtenAt;
      changedNodeIds
        .filter(isMember)
        .forEach(nodeId => presence.receiveContact(transaction, {nodeId, ageMs}));
    }
  };

  const receiveHead = (transaction, head, frame) => {
    if (!isTransient(head)) {
      receiveClaim(transaction, {...head, digest: null}, frame);
    } else if (head.senderNodeId === ownNodeId) {
      skipTransientSequence(transaction, membership, head.msgId);
    }
  };

  const isMember = nodeId => context.ranking.nodeIds.includes(nodeId);

  /** Keeps the items about members, and adds the time that the frame spent in the radio's buffer. */
  const correctAges = (items, {bufferedMs}) =>
    items
      .filter(({nodeId}) => !isRemoved && bufferedMs < Infinity && isMember(nodeId))
      .map(item => ({...item, ageMs: item.ageMs + bufferedMs}));

  /** The message of an entry is still requested, because it may be an SOS. */
  const skipPrunedLogs = (transaction, {heads, entries}) =>
    [...heads, ...entries.map(entry => ({...entry, msgId: entry.msgId - 1}))]
      .filter(({senderNodeId}) => !isMember(senderNodeId))
      .forEach(messageId => skipPrunedLog(transaction, {...messageId, packId}));

  const receiveStatusFrame = (transaction, frame) => {
    const decodedStatus = decodeStatus(frame.data, context.ranking);
    if (!decodedStatus) {
      return;
    }
    const status = {
      ...decodedStatus,
      entries: decodedStatus.entries.filter(entry => !isTransient(entry)),
      requests: frame.bufferedMs < MAX_REQUEST_AGE_MS ? decodedStatus.requests : [],
      contacts: correctAges(decodedStatus.contacts, frame),
      positions: correctAges(decodedStatus.positions, frame),
      reports: correctAges(decodedStatus.reports, frame),
    };
    statusSender.recordRoster(frame.senderNodeId, status.rosterDigest);
    recordSenderHeard(transaction, frame);
    presence.receiveStatus(transaction, status, frame);
    if (status.rosterDigest === context.ranking.digest) {
      skipPrunedLogs(transaction, status);
    }
    status.entries.forEach(entry => receiveEntry(transaction, entry, frame));
    status.heads.forEach(head => receiveHead(transaction, head, frame));
    logSync.receiveStatus(transaction, status, frame);
    requests.receiveStatus(status, frame);
    repairs.receiveStatus(status, frame);
    positionGossip.receiveStatus(transaction, status, frame);
    reportGossip.receiveStatus(transaction, status, frame);
    heartbeat.receiveStatus(status, frame);
  };

  /** Two phones may each take the other's statuses for replays, so the correction is read anyway. */
  const receiveStaleFrame = (transaction, frame, newestSequence) => {
    const status =
      frame.kind === MessageKind.STATUS ? decodeStatus(frame.data, context.ranking) : null;
    status?.heads.filter(isTransient).forEach(head => receiveHead(transaction, head, frame));
    logSync.reportStaleFrame(frame, newestSequence);
  };

  const handleMessageSent = (transaction, message) => {
    const record = receiptTable.getRecord(transaction, message);
    logSync.handleLogChange(transaction);
    record.writtenAt = context.getTime();
    recentMessages.addRecord(record);
    polls.addOwnMessage(record);
  };

  const isPermitted = ({trafficClass}) => !isRemoved || Boolean(trafficClass.isUrgent);

  /** A phone that is alone in its roster only replies. The last plan is the next turn for a repair. */
  const listPlans = () => {
    const isAlone = context.ranking.nodeIds.every(nodeId => nodeId === ownNodeId);
    const isUnprompted = ({trafficClass}) =>
      trafficClass === TrafficClass.IDLE || trafficClass === TrafficClass.LIVE_POSITION;
    return [
      ...statusSender
        .listPlans()
        .filter(isPermitted)
        .filter(plan => !isAlone || !isUnprompted(plan)),
      {dueAt: repairs.getNextTurnAt(), trafficClass: TrafficClass.TEXT_REPAIR, reason: null},
    ];
  };

  const listCandidates = transaction => {
    positionGossip.loadSharing(transaction);
    const repairCandidates = repairs.listCandidates(transaction).filter(isPermitted);
    listedPlans = listPlans();
    const planCandidates = listedPlans.map(({dueAt, trafficClass, reason}) => ({
      trafficClass,
      delayMs: dueAt - context.getTime(),
      prepareFrame: reason ? () => statusSender.prepareFrame(transaction, reason) : noop,
    }));
    return [...planCandidates, ...repairCandidates];
  };

  /** Returns whether something has become due earlier than `listCandidates` last reported. */
  const hasEarlierPlan = () =>
    listPlans().some(
      plan =>
        plan.dueAt <
        (listedPlans.find(({trafficClass}) => trafficClass === plan.trafficClass)?.dueAt ??
          Infinity),
    );

  return {
    receiveLogFrame,
    receiveStatusFrame,
    receiveConflictFrame,
    receiveStaleFrame,
    handleMessageSent,
    sendHeartbeat: heartbeat.sendHeartbeat,
    handleOutage: heartbeat.handleOutage,
    reloadOwnAnswers: polls.loadOwnAnswers,
    reloadRoster: transaction => {
      context.ranking = readRanking(transaction);
      isRemoved = isRemovedFromPack(transaction, packId);
      // A member whose removal turns out to be void is awaited again.
      polls.loadOwnMessages(transaction);
    },
    setMemberStatus: reportGossip.setOwnStatus,
    getReach: () => ({
      needsRelays: neighbors.needsRelays(),
      isBridged: recentMessages.isPackBridged(),
    }),
    listCandidates,
    hasEarlierPlan,
  };
};
