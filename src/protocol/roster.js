import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import {MAX_MEMBER_COUNT} from './limits';
import {getNameKey} from './userText';

// An honest counter exceeds the number of known operations only by those not yet received.
const MAX_COUNTER_LEAD = 4096;

export const isActive = member => member?.status === 'active';

export const isCommander = member => isActive(member) && member.role === 'commander';

export const isLastCommander = (members, member) =>
  isCommander(member) && members.filter(isCommander).length === 1;

/** A member who has never been heard may not have scanned the welcome. */
export const isReachable = member => isActive(member) && member.lastHeardAt !== null;

/** Whether nobody is known to be able to manage the pack once `member` is no commander. */
export const isOnlyReachableCommander = (members, member) =>
  isCommander(member) &&
  !members.some(
    other => other.nodeId !== member.nodeId && isCommander(other) && isReachable(other),
  );

const makeCommander = member => {
  member.role = 'commander';
  member.canAdmit = true;
};

/** Returns the earliest active member if there is no commander, and otherwise undefined. */
const findDefaultCommander = members =>
  members.some(isCommander) ? undefined : members.find(isActive);

const addMember = (members, {targetNodeId, publicKey, callsign, counter}) => {
  const hasCapacity = members.filter(isActive).length < MAX_MEMBER_COUNT;
  members.push({
    nodeId: targetNodeId,
    publicKey,
    callsign,
    role: 'member',
    status: hasCapacity ? 'active' : 'refused',
    canAdmit: false,
    admissionCounter: counter,
    successorNodeId: null,
  });
  return hasCapacity;
};

/** Each rule changes `members` and returns whether the operation took effect. */
const RULES = {
  create: ({members, operation}) => members.length === 0 && addMember(members, operation),

  // `canAdmit` outlasts a demotion: the joiner has the pack key by then, so must be in the roster.
  admit: ({members, operation, signer, target}) =>
    Boolean(signer?.canAdmit) && !target && addMember(members, operation),

  promote: ({signer, target}) => {
    if (!isCommander(signer) || !isActive(target) || isCommander(target)) {
      return false;
    }
    makeCommander(target);
    return true;
  },

  demote: ({members, signer, target}) => {
    if (!isCommander(signer) || !isCommander(target) || isLastCommander(members, target)) {
      return false;
    }
    target.role = 'member';
    return true;
  },

  leave: ({members, signer, target}) => {
    if (!isActive(signer)) {
      return false;
    }
    const wasCommander = isCommander(signer);
    signer.status = 'left';
    const successor = isActive(target) ? target : findDefaultCommander(members);
    if (wasCommander && successor) {
      makeCommander(successor);
      signer.successorNodeId = successor.nodeId;
    }
    return true;
  },

  markLeft: ({signer, target}) => {
    if (!isCommander(signer) || !isActive(target) || target === signer) {
      return false;
    }
    target.status = 'left';
    return true;
  },
};

const applyOperation = (members, operation) => {
  const signer = members.find(member => member.nodeId === operation.signerNodeId);
  const target = members.find(member => member.nodeId === operation.targetNodeId);
  // Also if a concurrent demotion voids the promotion: `target` may admit before it learns of that.
  if (operation.type === 'promote' && signer?.canAdmit && target) {
    target.canAdmit = true;
  }
  const isApplied = RULES[operation.type]({members, operation, signer, target});

  const defaultCommander = findDefaultCommander(members);
  if (defaultCommander) {
    makeCommander(defaultCommander);
  }
  return isApplied;
};

const addCallsignSuffixes = members => {
  const countByNameKey = new Map();
  for (const member of members.filter(isActive)) {
    const nameKey = getNameKey(member.callsign);
    const count = (countByNameKey.get(nameKey) ?? 0) + 1;
    countByNameKey.set(nameKey, count);
    if (count > 1) {
      member.callsign += ` (${count})`;
    }
  }
};

/**
 * The roster depends only on the set of operations, not on their order of arrival.
 * Returns the members in order of admission, and the operations that took effect.
 * A member's `status` is 'active', 'left', or 'refused' if the pack was full.
 */
export const computeRoster = operations => {
  const members = [];
  const appliedOperations = [];
  for (const operation of sortBy(operations, ['counter', 'signerNodeId', 'sequence'])) {
    if (applyOperation(members, operation)) {
      appliedOperations.push(operation);
    }
  }
  addCallsignSuffixes(members);
  return {members, appliedOperations};
};

/** A legacy pack has fixed members without roles, who can only leave. */
export const computeLegacyRoster = (storedMembers, operations) => {
  const appliedOperations = operations.filter(operation => operation.type === 'leave');
  const leftNodeIds = appliedOperations.map(operation => operation.signerNodeId);
  const members = storedMembers.map(member =>
    leftNodeIds.includes(member.nodeId) ? {...member, status: 'left'} : member,
  );
  return {members, appliedOperations};
};

/** Returns the Lamport counter of a new operation. Forged huge counters cannot overflow it. */
export const getNextCounter = operations => {
  const plausibleCounters = operations
    .map(operation => operation.counter)
    .filter(counter => counter <= operations.length + MAX_COUNTER_LEAD);
  return (max(plausibleCounters) ?? 0) + 1;
};
