import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';

import {SILENCE_THRESHOLD_MS} from '../../protocol/limits';
import {MessageKind} from '../../protocol/messageKinds';
import {encodeStatus} from '../../protocol/status';
import {sealTransientFrame} from '../log/messageLog';
import {getHopLimit} from '../transmission/pacing';
import {getStatusTurnMs} from './timing';

const MAX_EXPLICIT_RANK_COUNT = 12;
const MAX_EXTRA_ENTRY_COUNT = 3;
const RESUME_ROUND_COUNT = 4;

/**
 * One reason for sending a status.
 *
 * @typedef {object} StatusReason
 * @property {() => {dueAt: number, trafficClass: TrafficClass, ignoresSurge?: boolean}[]} listPlans
 * @property {(transaction: Transaction) => ?object} prepareStatus Runs when a plan is due. Returns
 *   fields of a Status and `isFlooded`, or postpones the due plans and returns null.
 * @property {(status: Status, options: {isCause: boolean}) => void} recordSent Runs after every
 *   status of this phone, which also has `isFlooded`.
 */

/** Builds the statuses of one pack. Each takes along what other reasons have waiting. */
export const createStatusSender = (context, parts) => {
  const {membership, ownNodeId, getTime} = context;
  const {requests, receipts, polls, logSync, surge, surgeRepair} = parts;
  const {positionGossip, reportGossip, presence, heartbeat, conflictRelay} = parts;
  const reasons = [
    requests,
    surgeRepair,
    receipts,
    polls,
    logSync,
    conflictRelay,
    positionGossip,
    reportGossip,
    heartbeat,
    presence,
  ];
  // {rosterDigest, heardAt}, for each phone whose last status had another roster than this one.
  const otherRostersByNodeId = new Map();

  const recordRoster = (nodeId, rosterDigest) => {
    if (rosterDigest === context.ranking.digest) {
      otherRostersByNodeId.delete(nodeId);
    } else {
      otherRostersByNodeId.set(nodeId, {rosterDigest, heardAt: getTime()});
    }
  };

  /** Returns null if the roster's ranks will do: this phone has one, and all in reach share them. */
  const selectExplicitNodeIds = entries => {
    const hasOtherRoster = [...otherRostersByNodeId.values()].some(
      ({rosterDigest, heardAt}) =>
        rosterDigest !== context.ranking.digest && getTime() - heardAt < SILENCE_THRESHOLD_MS,
    );
    if (!hasOtherRoster && context.ranking.nodeIds.includes(ownNodeId)) {
      return null;
    }
    const unforwardedNodeIds = entries.flatMap(({receipts: codes, forwarded}) =>
      [...codes.keys()].filter(nodeId => codes.get(nodeId) !== forwarded.get(nodeId)),
    );
    const holderNodeIds = entries.flatMap(entry => [...entry.receipts.keys()]);
    return uniq([ownNodeId, ...unforwardedNodeIds, ...holderNodeIds]).slice(
      0,
      MAX_EXPLICIT_RANK_COUNT,
    );
  };

  /** An inventory stays short, because the channel is full. */
  const addWaitingFields = (transaction, cause, causeFields) => {
    if (cause === surgeRepair) {
      return {entries: [], ...causeFields};
    }
    const summary = heartbeat.readSummary(transaction, {isHeartbeat: cause === heartbeat});
    const entries = unionBy(
      causeFields.entries,
      receipts
        .listEntries(causeFields)
        .slice(0, cause === receipts ? Infinity : MAX_EXTRA_ENTRY_COUNT),
      summary.entries,
      'record',
    );
    return {
      ...summary,
      positions: positionGossip.listDuePositions(transaction),
      reports: reportGossip.listReports(),
      ...causeFields,
      entries,
    };
  };

  const prepareFrame = (transaction, cause) => {
    const causeFields = cause.prepareStatus(transaction);
    if (!causeFields) {
      return null;
    }
    const fields = addWaitingFields(transaction, cause, causeFields);
    const {bytes, status} = encodeStatus(fields, {
      ranking: context.ranking,
      explicitNodeIds: fields.inventory ? null : selectExplicitNodeIds(fields.entries),
    });
    const {isFlooded} = status;
    return {
      frame: sealTransientFrame(transaction, membership, {
        kind: MessageKind.STATUS,
        payload: bytes,
        isFlooded,
      }),
      hopLimit: getHopLimit(isFlooded),
      recordSent: () =>
        reasons.forEach(reason => reason.recordSent(status, {isCause: reason === cause})),
    };
  };

  /** After a surge the phones resume in the order of their ranks. */
  const getResumeTime = () => surge.getEndTime() + RESUME_ROUND_COUNT * getStatusTurnMs(context, 0);

  /** Returns the earliest plan of each traffic class, with its `reason`. */
  const listPlans = () => {
    const plansByClass = new Map();
    const resumeAt = getResumeTime();
    for (const reason of reasons) {
      for (const plan of reason.listPlans()) {
        const {trafficClass} = plan;
        const waitsForSurge = !trafficClass.isUrgent && !plan.ignoresSurge;
        const dueAt = waitsForSurge ? Math.max(plan.dueAt, resumeAt) : plan.dueAt;
        if (dueAt < (plansByClass.get(trafficClass)?.dueAt ?? Infinity)) {
          plansByClass.set(trafficClass, {dueAt, trafficClass, reason});
        }
      }
    }
    return [...plansByClass.values()];
  };

  return {recordRoster, listPlans, prepareFrame};
};
