import noop from 'lodash/noop';

import {listActiveNodeIds} from '../../database/members';
import {createRanking} from '../../protocol/ranks';
import {isRemovedFromPack} from '../log/audience';
import {TrafficClass} from '../transmission/trafficClasses';
import {createConflictRelay} from './conflictRelay';
import {createFrameReceiver} from './frameReceiver';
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
import {createSurgeRepair} from './surgeRepair';
import {getRoundMs} from './timing';

/**
 * What the parts of one pack's delivery share.
 *
 * @typedef {object} DeliveryContext
 * @property {Membership} membership
 * @property {string} packId
 * @property {number} ownNodeId
 * @property {Ranking} ranking Is replaced when the roster changes.
 * @property {boolean} isRemoved A commander has removed this phone from the pack.
 * @property {() => number} getTime Monotonic. Every time in this directory is one of its results.
 * @property {() => number} getSlowdownFactor From 1, on a quiet channel.
 * @property {() => ?Fix} getLatestFix
 * @property {object} budget
 * @property {object} random
 */

const createParts = context => {
  const receiptTable = createReceiptTable(context);
  const neighbors = createNeighbors(context);
  const recentMessages = createRecentMessages(context, {neighbors});
  const surge = createSurge(context);
  const requests = createRequests(context, {neighbors});
  const repairs = createRepairs(context, {receiptTable, neighbors});
  const logSync = createLogSync(context, {neighbors, requests});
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
  const polls = createPolls(context, {
    receiptTable,
    receipts,
    presence,
    neighbors,
    recentMessages,
    surge,
  });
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
    repairs,
    positionGossip: createPositionGossip(context, {neighbors, recentMessages}),
    heartbeat,
    conflictRelay: createConflictRelay(context),
    surge,
    surgeRepair: createSurgeRepair(context, {surge, neighbors, repairs}),
  };
};

/** Creates the parts of the protocol for one pack, and collects what they have to send. */
export const createPackDelivery = (initialTransaction, membership, dependencies) => {
  const {packId, nodeId: ownNodeId} = membership;
  const readRanking = transaction => createRanking(listActiveNodeIds(transaction, packId));
  const context = {
    ...dependencies,
    membership,
    packId,
    ownNodeId,
    ranking: readRanking(initialTransaction),
    isRemoved: isRemovedFromPack(initialTransaction, packId),
    getSlowdownFactor: () =>
      dependencies.channelLoad.getSlowdownFactor({isBridged: recentMessages.hasBridgedRecord()}),
  };
  const parts = createParts(context);
  const {receiptTable, polls, requests, repairs, logSync, surge, surgeRepair} = parts;
  const {neighbors, recentMessages, presence, heartbeat, positionGossip, reportGossip} = parts;
  const statusSender = createStatusSender(context, parts);
  let listedPlans = [];

  presence.loadContacts(initialTransaction);
  reportGossip.loadReports(initialTransaction);
  requests.loadGaps(initialTransaction, 4 * getRoundMs(context) * context.random.getFloat());
  polls.loadOwnMessages(initialTransaction);
  polls.loadOwnAnswers(initialTransaction);

  const handleMessageSent = (transaction, message) => {
    const record = receiptTable.getRecord(transaction, message);
    logSync.handleLogChange(transaction);
    record.writtenAt = context.getTime();
    recentMessages.addRecord(record);
    surgeRepair.addMessage(message, record.writtenAt);
    polls.addOwnMessage(message);
  };

  const isPermitted = ({trafficClass}) => !context.isRemoved || Boolean(trafficClass.isUrgent);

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
    ...createFrameReceiver(context, {...parts, statusSender}),
    handleMessageSent,
    sendHeartbeat: heartbeat.sendHeartbeat,
    handleOutage: heartbeat.advanceHeartbeat,
    reloadOwnAnswers: polls.loadOwnAnswers,
    reloadRoster: transaction => {
      context.ranking = readRanking(transaction);
      context.isRemoved = isRemovedFromPack(transaction, packId);
      // A member whose removal turns out to be void is awaited again.
      polls.loadOwnMessages(transaction);
    },
    setMemberStatus: reportGossip.setOwnStatus,
    getReach: () => ({
      needsRelays: neighbors.needsRelays(),
      isBridged: recentMessages.isPackBridged(),
      hasSurge: surge.isActive() && !neighbors.isBehindRelay(),
    }),
    listCandidates,
    hasEarlierPlan,
  };
};
