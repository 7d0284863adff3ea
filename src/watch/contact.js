import {SILENCE_THRESHOLD_MS} from '../protocol/limits';
import {isActive} from '../protocol/roster';

/** Returns the active members of a PackView, except this phone's. */
export const listOtherMembers = pack =>
  pack.members.filter(member => isActive(member) && member.nodeId !== pack.ownNodeId);

export const isInContact = ({lastHeardAt}, now) =>
  lastHeardAt !== null && now - lastHeardAt < SILENCE_THRESHOLD_MS;

/** A member who has just joined is neither in contact nor overdue. */
export const isOverdue = ({lastHeardAt, joinedAt}, now) =>
  now - (lastHeardAt ?? joinedAt) >= SILENCE_THRESHOLD_MS;

/** Returns when this phone last heard of any other member, or 0. */
export const getNewestContactTime = pack =>
  Math.max(0, ...listOtherMembers(pack).map(member => member.lastHeardAt ?? 0));
