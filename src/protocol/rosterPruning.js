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

/**
 * Leaves out the former members on whom the rest of the roster does not depend, except those in
 * `keptNodeIds`. Returns the remaining operations.
 */
export const pruneFormerMembers = (allOperations, keptNodeIds) => {
  const {members} = computeRoster(allOperations);
  const candidateNodeIds = members
    .filter(({nodeId, status}) => status === 'left' && !keptNodeIds.includes(nodeId))
    .map(({nodeId}) => nodeId);
  const prunedNodeIds = selectUnreferenced(allOperations, new Set(candidateNodeIds));
  const operations = listRemainingOperations(allOperations, prunedNodeIds);

  // A former member can also matter by having filled the pack, or by having been its only commander.
  const expectedMembers = members.filter(({nodeId}) => !prunedNodeIds.has(nodeId));
  return isEqual(computeRoster(operations).members, expectedMembers) ? operations : allOperations;
};
