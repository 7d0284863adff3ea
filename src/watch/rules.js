import keyBy from 'lodash/keyBy';

import {isFixStale} from '../maps/geometry/fixes';
import {getCourse} from '../maps/geometry/geodesy';
import {isNight} from '../maps/geometry/sunset';
import {HOUR_MS, MINUTE_MS} from '../timeUnits';
import {getNewestContactTime, isInContact, listOtherMembers} from './contact';
import {getReportedChoice} from './sharingChoices';

// A member who was last heard longer than this before the watch began has stayed at home.
const PARTICIPATION_LEAD_MS = HOUR_MS;
/** Longer than the interval of a heartbeat. A phone that hears nobody for this long is out of contact. */
export const CONTACT_GAP_MS = 16 * MINUTE_MS;
// The time that a phone needs to learn of every member once it is back in contact.
const RESYNC_DURATION_MS = 8 * MINUTE_MS;

const MIN_STILL_DURATION_MS = 15 * MINUTE_MS;
const MAX_STILL_FIX_AGE_MS = 6 * MINUTE_MS;
const MIN_ALONE_DISTANCE_M = 300;
export const COMPANY_DISTANCE_M = 150;
const MIN_DEPARTURE_DISTANCE_M = 5000;

const FLAT_BATTERY_PCT = 10;
const RECOVERED_BATTERY_PCT = 20;

/**
 * What the rules know.
 *
 * @typedef {object} Observation
 * @property {PackView} pack
 * @property {Movement[]} movements This phone's included.
 * @property {?Fix} ownFix
 * @property {boolean} isRadioConnected
 * @property {number} outOfContactAt When this phone last had heard nobody for CONTACT_GAP_MS.
 * @property {number} now
 */

const getDistanceM = (first, second, {now}) => getCourse(first, second, now).distanceM;

/**
 * Whether `fix` says where its owner was at `time`. A phone that has been sharing during this watch
 * but has no newer fix is indoors, so its stale fix still counts.
 */
const isLocatedAt = ({fix, isSharing}, time, {watch}) =>
  fix !== null && (!isFixStale(fix, time) || (isSharing && fix.fixedAt >= watch.since));

const isSharingForTrip = (member, {trip}) => trip !== null && getReportedChoice(member) === 'trips';

/** Returns [{nodeId, fix}] for everyone whose whereabouts are known. */
const listWhereabouts = ({pack, ownFix, now}) =>
  [
    {nodeId: pack.ownNodeId, fix: ownFix, isSharing: pack.liveSharingUntil !== null},
    ...listOtherMembers(pack).map(member => ({
      ...member,
      isSharing: isSharingForTrip(member, pack) && isInContact(member, now),
    })),
  ].filter(person => isLocatedAt(person, now, pack));

/** Returns the distances from the position of `member` to everyone else's. */
const listDistancesM = (member, context) =>
  context.whereabouts
    .filter(({nodeId}) => nodeId !== member.nodeId)
    .map(({fix}) => getDistanceM(member.fix, fix, context));

const hasCompany = (member, context) =>
  listDistancesM(member, context).some(distanceM => distanceM <= COMPANY_DISTANCE_M);

/** The phone was switched off at night or at a hut, beside someone who is still there. */
const hasTurnedIn = (member, context) => {
  const {pack} = context;
  const {fix, lastHeardAt} = member;
  const isHutAtFix = place =>
    place.kind === 'hut' && getDistanceM(place, fix, context) <= COMPANY_DISTANCE_M;
  return (
    isLocatedAt({fix, isSharing: isSharingForTrip(member, pack)}, lastHeardAt, pack) &&
    (isNight(fix, lastHeardAt) || pack.places.some(isHutAtFix)) &&
    hasCompany(member, context)
  );
};

/** The member was in a vehicle when last located, or this phone has since been driven away. */
const hasDeparted = ({nodeId, fix, lastHeardAt}, context) => {
  const {pack, ownFix, movementsByNodeId} = context;
  const movement = movementsByNodeId[nodeId];
  if (movement && movement.droveAt === movement.fixedAt) {
    return lastHeardAt - movement.fixedAt < CONTACT_GAP_MS;
  }
  const isNear = fix && ownFix && getDistanceM(ownFix, fix, context) < MIN_DEPARTURE_DISTANCE_M;
  const {droveAt, drivenM} = movementsByNodeId[pack.ownNodeId] ?? {};
  return droveAt > lastHeardAt && drivenM >= MIN_DEPARTURE_DISTANCE_M && !isNear;
};

const exceedsSilenceLimit = (lastHeardAt, {pack, now}) =>
  now - lastHeardAt >= pack.watch.silenceLimitMs;

const isMissing = (member, context) =>
  exceedsSilenceLimit(member.lastHeardAt, context) &&
  !hasTurnedIn(member, context) &&
  !hasDeparted(member, context);

/** A silence is the member's own only if this phone has heard others throughout it. */
const isSilent = (member, context) => {
  const {participants, newestContactAt, outOfContactAt, isRadioConnected, now} = context;
  const wasListening =
    newestContactAt - member.lastHeardAt >= CONTACT_GAP_MS &&
    now - outOfContactAt >= RESYNC_DURATION_MS;
  const isOnlyPeer = participants.length === 1 && isRadioConnected;
  return (wasListening || isOnlyPeer) && isMissing(member, context);
};

const isIsolated = context =>
  context.isRadioConnected &&
  context.participants.length > 1 &&
  exceedsSilenceLimit(context.newestContactAt, context) &&
  context.participants.some(
    member =>
      context.newestContactAt - member.lastHeardAt < CONTACT_GAP_MS && isMissing(member, context),
  );

const isStillAndAlone = (member, context) => {
  const movement = context.movementsByNodeId[member.nodeId];
  const isStill =
    movement &&
    movement.fixedAt - movement.stillSince >= MIN_STILL_DURATION_MS &&
    context.now - movement.fixedAt <= MAX_STILL_FIX_AGE_MS;
  if (!isStill || !member.fix) {
    return false;
  }
  const distancesM = listDistancesM(member, context);
  return distancesM.length > 0 && Math.min(...distancesM) >= MIN_ALONE_DISTANCE_M;
};

const getStillSince = ({nodeId}, context) => context.movementsByNodeId[nodeId]?.stillSince;

const createBatteryRule = field => ({
  listMembers: ({participants}) =>
    participants.filter(({memberStatus}) => (memberStatus?.[field] ?? 100) <= FLAT_BATTERY_PCT),
  getSince: ({memberStatus}) => memberStatus.reportedAt,
  // A radio that is charging reports no level.
  isCleared: ({memberStatus}) => (memberStatus?.[field] ?? 100) > RECOVERED_BATTERY_PCT,
  noticeDelayMs: 0,
});

/**
 * The rule of each type of Concern, the most serious first. `context` is a result of `createContext`.
 *
 * @typedef {object} Rule
 * @property {(context) => MemberView[]} listMembers Those for whom the concern arises now.
 * @property {(member, context) => number} getSince When its cause began.
 * @property {(member, context, concern) => boolean} isCleared
 * @property {number} noticeDelayMs A concern that clears within this time is never announced, and
 *   those that arise within it share one notice.
 */
export const RULES = {
  isolated: {
    listMembers: context =>
      isIsolated(context) ? [context.membersByNodeId[context.pack.ownNodeId]] : [],
    getSince: (member, {newestContactAt}) => newestContactAt,
    isCleared: (member, context, {since}) =>
      context.newestContactAt !== since && !exceedsSilenceLimit(context.newestContactAt, context),
    noticeDelayMs: 2 * MINUTE_MS,
  },
  silent: {
    listMembers: context => context.participants.filter(member => isSilent(member, context)),
    getSince: member => member.lastHeardAt,
    isCleared: ({lastHeardAt}, context, {since}) =>
      lastHeardAt !== since && !exceedsSilenceLimit(lastHeardAt, context),
    noticeDelayMs: 2 * MINUTE_MS,
  },
  still: {
    listMembers: context => context.participants.filter(member => isStillAndAlone(member, context)),
    getSince: getStillSince,
    isCleared: (member, context, {since}) =>
      getStillSince(member, context) !== since || hasCompany(member, context),
    noticeDelayMs: 5 * MINUTE_MS,
  },
  phoneBattery: createBatteryRule('phoneBatteryPct'),
  radioBattery: createBatteryRule('radioBatteryPct'),
};

/** Adds to an Observation what several rules derive from it. */
export const createContext = observation => {
  const {pack, movements} = observation;
  return {
    ...observation,
    membersByNodeId: keyBy(pack.members, 'nodeId'),
    movementsByNodeId: keyBy(movements, 'nodeId'),
    participants: listOtherMembers(pack).filter(
      ({lastHeardAt}) =>
        lastHeardAt !== null && lastHeardAt >= pack.watch.since - PARTICIPATION_LEAD_MS,
    ),
    newestContactAt: getNewestContactTime(pack),
    whereabouts: listWhereabouts(observation),
  };
};
