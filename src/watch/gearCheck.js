import pickBy from 'lodash/pickBy';
import sum from 'lodash/sum';
import isOlderVersion from 'semver/functions/lt';

import {isActive} from '../protocol/roster';
import {isInContact} from './contact';

/** Bit `index` of a MemberStatus's `readinessFlags` is set for the problem at `index`. */
const FLAGGED_PROBLEMS = ['alertsOff', 'locationOff', 'locationApproximate', 'noMap'];
const LOW_BATTERY_PCT = 30;

/** `conditions` has a boolean for any of FLAGGED_PROBLEMS. */
export const encodeReadinessFlags = conditions =>
  sum(FLAGGED_PROBLEMS.map((problem, index) => (conditions[problem] ? 1 << index : 0)));

const decodeReadinessFlags = flags => FLAGGED_PROBLEMS.filter((_, index) => flags & (1 << index));

export const isBatteryLow = batteryPct => (batteryPct ?? 100) <= LOW_BATTERY_PCT;

/** A phone with an older frame version is noticed, but cannot be understood. */
const usesOlderFrames = ({otherVersions}, member) =>
  otherVersions.some(
    ({nodeId, isNewer, heardAt}) =>
      nodeId === member.nodeId && !isNewer && heardAt > member.lastHeardAt,
  );

/** Returns why a member is not ready. An app is old if another member has reported a newer one. */
export const listGearProblems = (pack, member, now) => {
  const {memberStatus: status} = member;
  const isHeard = member.nodeId === pack.ownNodeId || isInContact(member, now);
  const hasNewerApp = other =>
    isActive(other) &&
    other.memberStatus !== null &&
    other.memberStatus.appVersion !== status.appVersion &&
    isOlderVersion(status.appVersion, other.memberStatus.appVersion);
  const conditions = {
    notHeard: !isHeard,
    noReport: isHeard && !status,
    phoneBattery: isBatteryLow(status?.phoneBatteryPct),
    radioBattery: isBatteryLow(status?.radioBatteryPct),
    oldApp: usesOlderFrames(pack, member) || (status && pack.members.some(hasNewerApp)),
  };
  return [...Object.keys(pickBy(conditions)), ...decodeReadinessFlags(status?.readinessFlags)];
};
