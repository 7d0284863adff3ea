import isEqual from 'lodash/isEqual';

import {computeRoster} from './roster';

/** An operation concerns its target. A 'leave' also concerns its signer. */
const listSubjects = ({type, signerNodeId, targetNodeId}) =>
  type === 'leave' ? [signerNodeId, targetNodeId] : [targetNodeId];

const listRemainingOperations = (operations, prunedNodeIds) =>
  operations.filter(operation => listSubjects(operation).some(id => !prunedNodeIds.has(id)));

/** Returns those of `candidateNodeIds` that none of the remaining operations refers to. */
const selectUnreferenced = (operations, candidateNodeIds) => {
  const nodeIds = new Set(candidateNodeIds);
  for (const operation of listRemainingOperations(operations, candidateNodeIds)) {
    nodeIds.delete(operation.signerNodeId);
    nodeIds.delete(operation.targetNodeId);
  }
  return nodeIds.size === candidateNodeIds.size ? nodeIds : selectUnreferenced(operations, nodeIds);
};

/** Whether `operations` has the 'leave' of `nodeId`, and everything that it signed before. */
const hasCompleteLog = (operations, nodeId) => {
  const signedOperations = operations.filter(
    ({type, signerNodeId}) => signerNodeId === nodeId && type !== 'create',
  );
  return signedOperations.some(
    ({type, sequence}) => type === 'leave' && sequence === signedOperations.length,
  );
};

/**
 * Leaves out the former members on whom the rest of the roster does not depend, except those in
 * `keptNodeIds`. A former commander's key is kept while an admission of theirs can still arrive.
 * Returns the remaining operations.
 */
export const pruneFormerMembers = (allOperations, keptNodeIds) => {
  const {members} = computeRoster(allOperations);
  const candidateNodeIds = members
    .filter(({nodeId, status}) => status === 'left' && !keptNodeIds.includes(nodeId))
    .filter(({nodeId, canAdmit}) => !canAdmit || hasCompleteLog(allOperations, nodeId))
    .map(({nodeId}) => nodeId);
  const prunedNodeIds = selectUnreferenced(allOperations, new Set(candidateNodeIds));
  const operations = listRemainingOperations(allOperations, prunedNodeIds);

  // A former member can also matter by having filled the pack, or by having been its only commander.
  const expectedMembers = members.filter(({nodeId}) => !prunedNodeIds.has(nodeId));
  return isEqual(computeRoster(operations).members, expectedMembers) ? operations : allOperations;
};
