import fc from 'fast-check';

import {computeRoster, isActive} from '../../../src/protocol/roster';
import {pruneFormerMembers} from '../../../src/protocol/rosterPruning';
import {assertProperty} from '../../support/propertyTest';

/** Each step is [type, signerNodeId, targetNodeId]. Member 1 creates the pack. */
const createOperations = steps =>
  [['create', 1, 1], ...steps].map(([type, signerNodeId, targetNodeId], counter) => ({
    type,
    signerNodeId,
    targetNodeId,
    counter,
    sequence: steps.slice(0, counter).filter(step => step[1] === signerNodeId).length,
    callsign: `Member ${targetNodeId}`,
  }));

const listNodeIds = operations => computeRoster(operations).members.map(({nodeId}) => nodeId);

test('leaves out a former member, and the former commander who admitted only them', () => {
  const operations = createOperations([
    ['admit', 1, 2],
    ['promote', 1, 2],
    ['admit', 2, 3],
    ['leave', 3, 3],
    ['leave', 2, 2],
  ]);

  expect(listNodeIds(pruneFormerMembers(operations, []))).toEqual([1]);
});

test('keeps a removed commander, who may have admitted someone out of reach', () => {
  const operations = createOperations([
    ['admit', 1, 2],
    ['promote', 1, 2],
    ['markLeft', 1, 2],
  ]);

  expect(listNodeIds(pruneFormerMembers(operations, []))).toEqual([1, 2]);
});

test('keeps a former commander who admitted an active member', () => {
  const operations = createOperations([
    ['admit', 1, 2],
    ['promote', 1, 2],
    ['admit', 2, 3],
    ['leave', 2, 2],
  ]);

  expect(listNodeIds(pruneFormerMembers(operations, []))).toEqual([1, 2, 3]);
});

test('keeps a former member who is in keptNodeIds', () => {
  const operations = createOperations([
    ['admit', 1, 2],
    ['leave', 2, 2],
  ]);

  expect(listNodeIds(pruneFormerMembers(operations, [2]))).toEqual([1, 2]);
});

test('never changes the active members or their roles', () => {
  const nodeId = fc.integer({min: 1, max: 4});
  const type = fc.constantFrom('admit', 'promote', 'demote', 'leave', 'markLeft');
  const listActiveMembers = operations => computeRoster(operations).members.filter(isActive);

  assertProperty(
    fc.property(fc.array(fc.tuple(type, nodeId, nodeId), {minLength: 40}), steps => {
      const operations = createOperations(steps);

      expect(listActiveMembers(pruneFormerMembers(operations, []))).toEqual(
        listActiveMembers(operations),
      );
    }),
  );
});
