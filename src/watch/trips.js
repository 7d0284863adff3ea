import {MINUTE_MS} from '../timeUnits';
import {isInContact, listOtherMembers} from './contact';

// Long enough for an extension to reach the locked phones before their tracking stops.
const END_REMINDER_LEAD_MS = 30 * MINUTE_MS;

/** A legacy pack has no commanders, so each of its members may start and end a trip. */
export const canLeadTrip = ({isLegacy, ownRole, ownStatus}) =>
  ownStatus === 'active' && (isLegacy || ownRole === 'commander');

/**
 * @typedef {object} WatchView
 * @property {?number} since From when the pack is observed: during a trip, and while the watch is on.
 * @property {?number} until Until when concerns are announced. Null if the watch is off.
 * @property {number} silenceLimitMs
 * @property {Concern[]} concerns
 * @property {Object<number, number>} snoozeEndByNodeId
 */

/** Returns the `since` and `until` of a WatchView, for a PackRow and its running Trip or null. */
export const getWatchPeriod = ({pack, ownMember, trip, now}) => {
  if (ownMember?.status !== 'active') {
    return {since: null, until: null};
  }
  if (pack.watchUntil > now) {
    return {since: pack.watchSince, until: pack.watchUntil};
  }
  if (!trip) {
    return {since: null, until: null};
  }
  const isLeader = pack.isLegacy
    ? trip.starterNodeId === ownMember.nodeId
    : ownMember.role === 'commander';
  return {since: pack.watchSince, until: isLeader && !pack.isWatchDeclined ? trip.endsAt : null};
};

/** Whether the watch of a PackView is about to end although the pack does not seem to have gone home. */
export const isEndReminderDue = (pack, now) => {
  const {until, concerns} = pack.watch;
  return (
    until > now &&
    until - now <= END_REMINDER_LEAD_MS &&
    (concerns.length > 0 || listOtherMembers(pack).some(member => isInContact(member, now)))
  );
};
