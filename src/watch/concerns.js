import differenceWith from 'lodash/differenceWith';
import find from 'lodash/find';
import map from 'lodash/map';
import partition from 'lodash/partition';
import some from 'lodash/some';
import union from 'lodash/union';

import {isActive} from '../protocol/roster';
import {listOtherMembers} from './contact';
import {createContext, RULES} from './rules';
import {isSnoozed, PACK_SNOOZE_ID} from './snoozes';

/**
 * A reason to look after a member. It lasts until its rule clears it.
 *
 * @typedef {object} Concern
 * @property {'isolated' | 'silent' | 'still' | 'phoneBattery' | 'radioBattery'} type
 * @property {number} nodeId This phone's for 'isolated', which means that it hears nobody.
 * @property {number} since When its cause began.
 * @property {number} raisedAt
 * @property {boolean} isAnnounced
 *
 * @typedef {object} WatchNotice
 * @property {string} packId
 * @property {string} type That of its `concerns`.
 * @property {boolean} isCleared
 * @property {Concern[]} concerns
 */

const isSameMember = (first, second) => first.nodeId === second.nodeId;

const isMuted = (watch, {nodeId}) =>
  watch.until === null || isSnoozed(watch, nodeId) || isSnoozed(watch, PACK_SNOOZE_ID);

const applyRule = (rule, type, context) => {
  const {pack, membersByNodeId, now} = context;
  const {watch} = pack;
  const [clearedConcerns, lastingConcerns] = partition(
    watch.concerns.filter(
      concern => concern.type === type && isActive(membersByNodeId[concern.nodeId]),
    ),
    concern => rule.isCleared(membersByNodeId[concern.nodeId], context, concern),
  );
  const newConcerns = differenceWith(rule.listMembers(context), lastingConcerns, isSameMember).map(
    member => ({nodeId: member.nodeId, type, since: rule.getSince(member, context), raisedAt: now}),
  );
  const concerns = [...lastingConcerns, ...newConcerns];

  const pendingConcerns = concerns.filter(
    concern => !concern.isAnnounced && !isMuted(watch, concern),
  );
  const isNoticeDue = pendingConcerns.some(
    ({raisedAt}) => Math.abs(now - raisedAt) >= rule.noticeDelayMs,
  );
  const notices = [
    {isCleared: true, concerns: clearedConcerns.filter(concern => concern.isAnnounced)},
    {isCleared: false, concerns: isNoticeDue ? pendingConcerns : []},
  ];
  return {
    // A muted concern counts as not announced, so it is announced again if it outlasts the snooze.
    concerns: concerns.map(concern => ({
      ...concern,
      isAnnounced: (concern.isAnnounced || isNoticeDue) && !isMuted(watch, concern),
    })),
    notices: notices
      .filter(notice => notice.concerns.length > 0)
      .map(notice => ({...notice, packId: pack.id, type})),
  };
};

/** Returns the `concerns` that follow those of an Observation's pack, and the `notices` to show. */
export const updateConcerns = observation => {
  const context = createContext(observation);
  const results = map(RULES, (rule, type) => applyRule(rule, type, context));
  return {
    concerns: results.flatMap(result => result.concerns),
    notices: results.flatMap(result => result.notices),
  };
};

/** Returns the Concerns about another member, the most serious first. */
export const listMemberConcerns = ({watch}, nodeId) =>
  watch.concerns.filter(concern => concern.nodeId === nodeId && concern.type !== 'isolated');

/** Returns the member's HelpRequest as {type: 'help', nodeId, since}, like a Concern, or null. */
export const findHelpConcern = ({helpRequests}, nodeId) => {
  const request = find(helpRequests, {nodeId});
  return request ? {type: 'help', nodeId, since: request.requestedAt} : null;
};

export const findMainConcern = (pack, nodeId) =>
  findHelpConcern(pack, nodeId) ?? listMemberConcerns(pack, nodeId)[0] ?? null;

/** A snooze does not cover a request for help. */
export const needsLook = (pack, nodeId) =>
  findHelpConcern(pack, nodeId) !== null ||
  (listMemberConcerns(pack, nodeId).length > 0 && !isSnoozed(pack.watch, nodeId));

/**
 * Returns the nodeIds of the other members who have one of the open `sosEvents`, then of those who
 * have asked for help, then of the rest who need a look.
 */
export const listFlaggedNodeIds = (pack, sosEvents) => {
  const nodeIds = map(listOtherMembers(pack), 'nodeId');
  return union(
    nodeIds.filter(nodeId => some(sosEvents, {packId: pack.id, senderNodeId: nodeId})),
    nodeIds.filter(nodeId => findHelpConcern(pack, nodeId)),
    nodeIds.filter(nodeId => needsLook(pack, nodeId)),
  );
};

export const findIsolation = ({watch}) =>
  watch.concerns.find(concern => concern.type === 'isolated') ?? null;
