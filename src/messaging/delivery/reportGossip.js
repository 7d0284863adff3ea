import isEqual from 'lodash/isEqual';

import {findMemberReport, listMemberReports, saveMemberReport} from '../../database/memberReports';
import {decodeMemberStatus, encodeMemberStatus} from '../../protocol/memberStatus';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {TrafficClass} from '../transmission/trafficClasses';
import {createGossipTable} from './gossipTable';
import {getRoundMs} from './timing';

const MIN_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const REFRESH_INTERVAL_PER_MEMBER_MS = MINUTE_MS;
// Changes that follow each other within this time share a frame.
const CHANGE_DELAY_MS = 5 * SECOND_MS;
const LOW_BATTERY_LEVELS_PCT = [20, 15, 10, 5];

const getRefreshIntervalMs = ({ranking}) =>
  Math.max(MIN_REFRESH_INTERVAL_MS, ranking.nodeIds.length * REFRESH_INTERVAL_PER_MEMBER_MS);

const getBatteryClass = batteryPct =>
  batteryPct === null
    ? 0
    : LOW_BATTERY_LEVELS_PCT.filter(levelPct => batteryPct <= levelPct).length;

/** Returns the parts of an encoded MemberStatus whose change the pack should learn at once. */
const getSignificantFields = bytes => {
  const status = decodeMemberStatus(bytes);
  return {
    ...status,
    phoneBatteryPct: getBatteryClass(status.phoneBatteryPct),
    radioBatteryPct: getBatteryClass(status.radioBatteryPct),
  };
};

/**
 * Spreads the members' MemberStatus. Reports ride on other statuses. As a StatusReason, it floods a
 * significant change of the own one.
 */
export const createReportGossip = (context, {neighbors}) => {
  const {packId, ownNodeId, random, getTime} = context;
  const reports = createGossipTable(context);
  let dueAt = Infinity;

  const loadReports = transaction => {
    for (const {nodeId, bytes, reportedAt} of listMemberReports(transaction, packId)) {
      reports.restoreItem({nodeId, bytes, ageMs: transaction.now - reportedAt});
    }
    // The last process may have ended before it sent its report.
    reports.repeatItem(ownNodeId);
  };

  const setOwnStatus = (transaction, status) => {
    const key = {packId, nodeId: ownNodeId};
    const bytes = encodeMemberStatus(status);
    const storedBytes = findMemberReport(transaction, key)?.bytes;
    const isSignificant =
      !storedBytes || !isEqual(getSignificantFields(bytes), getSignificantFields(storedBytes));
    const isPublished =
      isSignificant || reports.getAgeMs(ownNodeId) >= getRefreshIntervalMs(context);
    if (isPublished || !isEqual(bytes, storedBytes)) {
      saveMemberReport(transaction, {...key, bytes, reportedAt: transaction.now});
    }
    if (isPublished) {
      reports.addItem({nodeId: ownNodeId, ageMs: 0, bytes});
    }
    if (isSignificant) {
      dueAt = Math.min(
        dueAt,
        getTime() + CHANGE_DELAY_MS + 4 * getRoundMs(context) * random.getFloat(),
      );
    }
  };

  const receiveStatus = (transaction, status, {senderNodeId}) => {
    for (const report of status.reports) {
      const {nodeId, ageMs, bytes} = report;
      if (
        nodeId !== ownNodeId &&
        decodeMemberStatus(bytes) &&
        reports.mergeItem(report, {isFirstHand: nodeId === senderNodeId})
      ) {
        saveMemberReport(transaction, {packId, nodeId, bytes, reportedAt: transaction.now - ageMs});
      }
    }
  };

  const prepareStatus = () => {
    reports.repeatItem(ownNodeId);
    return {reports: reports.listItems(), isFlooded: neighbors.needsRelays()};
  };

  const recordSent = (status, {isCause}) => {
    reports.recordSent(status.reports);
    dueAt = isCause ? Infinity : dueAt;
  };

  return {
    loadReports,
    setOwnStatus,
    receiveStatus,
    listReports: reports.listItems,
    /** A member who has joined or returned lacks every report. */
    repeatReports: () => context.ranking.nodeIds.forEach(reports.repeatItem),
    listPlans: () => [{dueAt, trafficClass: TrafficClass.IDLE}],
    prepareStatus,
    recordSent,
  };
};
