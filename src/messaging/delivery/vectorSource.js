import isEqual from 'lodash/isEqual';

import {getLog, listLogs, saveLog} from '../../database/logs';
import {countActiveMembers} from '../../database/members';
import {findPack} from '../../database/packs';
import {listUnackedLocalIds} from '../../database/receipts';
import {REPAIR_WINDOW_MS} from '../../protocol/limits';
import {MessageKind} from '../../protocol/messageKinds';
import {encodeStateVector} from '../../protocol/stateVector';
import {DEFERRABLE_BUDGET_MS} from '../../radio/airtimeBudget';
import {DAY_MS, MINUTE_MS} from '../../timeUnits';
import {sealTransientFrame} from '../log/messageLog';
import {TrafficClass} from '../transmission/trafficClasses';
import {buildVector} from './vectorBuilder';
import {createVectorSchedule} from './vectorSchedule';

const CHANGED_GAP_REASONS = ['gap', 'fragment'];
const GAP_REASONS = [...CHANGED_GAP_REASONS, 'gapRetry'];
const ACK_CHECK_REASONS = ['ackCheck', 'ackCheckRetry'];
// Retries are bounded, or two phones with unfillable gaps would never fall silent.
const MAX_RETRY_COUNT = 2;
// In the reserve, acks slow down so that they leave the rest of the budget to the user's texts.
const RESERVE_EXTRA_INTERVAL_MS = 5 * MINUTE_MS;
// Periodic vectors go on for this long while an own message has reached nobody.
const UNACKED_ACTIVITY_WINDOW_MS = 14 * DAY_MS;

const isPackInactive = (transaction, packId) => {
  const idleMs = transaction.now - findPack(transaction, packId).lastActivityAt;
  if (idleMs <= REPAIR_WINDOW_MS) {
    return false;
  }
  return (
    idleMs > UNACKED_ACTIVITY_WINDOW_MS || listUnackedLocalIds(transaction, packId).length === 0
  );
};

const hasNoPeers = (transaction, {packId, nodeId}) =>
  countActiveMembers(transaction, packId) <= 1 &&
  listLogs(transaction, packId).every(log => log.nodeId === nodeId || log.isReported);

/** The periodic request is always waiting, so it shapes a vector only when it is the due one. */
const getVectorOptions = (requests, dueRequest) => {
  const isPeriodic = dueRequest.reason === 'periodic';
  const hasReason = reason => requests.some(request => request.reason === reason);
  return {
    isFull: isPeriodic || hasReason('contact') || hasReason('silentMemberHeard'),
    checksAcks: isPeriodic || ACK_CHECK_REASONS.some(hasReason),
    repeatsAcks: hasReason('ackRepeat'),
  };
};

const markLogsReported = (transaction, ackedLogs) => {
  for (const ackedLog of ackedLogs) {
    // A message may have arrived during the write.
    const log = getLog(transaction, ackedLog);
    if (isEqual(log.heldRanges, ackedLog.heldRanges)) {
      saveLog(transaction, {...log, isReported: true});
    }
  }
};

/** The frame source for state vectors. */
export const createVectorSource = ({
  keyring,
  budget,
  random,
  getMonotonicTime,
  scheduleTransmission,
}) => {
  const statesByMembership = new WeakMap();

  const getState = membership => {
    if (!statesByMembership.has(membership)) {
      const schedule = createVectorSchedule({random, getMonotonicTime});
      statesByMembership.set(membership, {schedule, retryCounts: {gapRetry: 0, ackCheckRetry: 0}});
    }
    return statesByMembership.get(membership);
  };

  const addRequest = ({packId, reason, memberCount}) => {
    const membership = keyring.findMembership(packId);
    if (!membership) {
      return;
    }
    const state = getState(membership);
    state.schedule.addRequest(reason, memberCount);
    if (CHANGED_GAP_REASONS.includes(reason)) {
      state.retryCounts.gapRetry = 0;
    } else if (reason === 'ackCheck') {
      state.retryCounts.ackCheckRetry = 0;
    }
  };

  /** `reason` is a key of VECTOR_REASONS. */
  const requestVector = (transaction, packId, reason) => {
    const memberCount = countActiveMembers(transaction, packId);
    transaction.afterCommit(() => addRequest({packId, reason, memberCount}));
    transaction.afterCommit(scheduleTransmission);
  };

  const requestRetry = (transaction, membership, reason) => {
    const {retryCounts} = getState(membership);
    if (retryCounts[reason] < MAX_RETRY_COUNT) {
      retryCounts[reason] += 1;
      requestVector(transaction, membership.packId, reason);
    }
  };

  const prepareVector = (transaction, membership, dueRequest) => {
    const {packId} = membership;
    const state = getState(membership);
    const requests = state.schedule.listAnswerableRequests();
    const builtVector = buildVector(transaction, membership, {
      ...getVectorOptions(requests, dueRequest),
      random,
    });

    const isObsolete =
      hasNoPeers(transaction, membership) ||
      (GAP_REASONS.includes(dueRequest.reason) && !builtVector.requestsRepair) ||
      (ACK_CHECK_REASONS.includes(dueRequest.reason) && !builtVector.requestsAcks) ||
      (dueRequest.reason === 'periodic' && isPackInactive(transaction, packId));
    if (isObsolete) {
      state.schedule.removeRequests([dueRequest]);
      return null;
    }

    const recordSent = sentTransaction => {
      state.schedule.recordVectorSent(requests);
      markLogsReported(sentTransaction, builtVector.ackedLogs);
      if (listLogs(sentTransaction, packId).some(log => !log.isReported)) {
        requestVector(sentTransaction, packId, 'message');
      }
      requestVector(sentTransaction, packId, 'periodic');
      if (builtVector.requestsRepair) {
        requestRetry(sentTransaction, membership, 'gapRetry');
      }
      if (builtVector.requestsAcks) {
        requestRetry(sentTransaction, membership, 'ackCheckRetry');
      }
    };
    const payload = encodeStateVector(builtVector.vector);
    const frame = sealTransientFrame(transaction, membership, {kind: MessageKind.ACK, payload});
    return {frame, hopLimit: builtVector.hopLimit, recordSent};
  };

  const createCandidate = (transaction, membership, request) => {
    const isUrgent = request.reason === 'sos';
    const isSlowed = !isUrgent && budget.getUsedMs() > DEFERRABLE_BUDGET_MS;
    const {schedule} = getState(membership);
    return {
      trafficClass: isUrgent ? TrafficClass.SOS : TrafficClass.ACK,
      delayMs: schedule.getDelayMs(request, isSlowed ? RESERVE_EXTRA_INTERVAL_MS : 0),
      prepareFrame: () => prepareVector(transaction, membership, request),
    };
  };

  const listCandidates = transaction =>
    keyring.listMemberships().flatMap(membership => {
      const requests = getState(membership).schedule.listRequests();
      return requests.map(request => createCandidate(transaction, membership, request));
    });

  return {requestVector, listCandidates};
};
