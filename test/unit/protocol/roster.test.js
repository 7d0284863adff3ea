import fc from 'fast-check';
import range from 'lodash/range';

import {computeRoster, getNextCounter, isActive, isCommander} from '../../../src/protocol/roster';
import {assertProperty} from '../../support/propertyTest';

/** Each step is [counter, signerNodeId, type, targetNodeId, callsign]. */
const createOperations = steps =>
  steps.map(([counter, signerNodeId, type, targetNodeId, callsign], sequence) => ({
    counter,
    signerNodeId,
    sequence,
    type,
    targetNodeId,
    callsign: callsign ?? `Member ${targetNodeId}`,
  }));

/** Member 1 creates the pack and admits the members 2 to `memberCount`. */
const listFoundingSteps = memberCount => [
  [0, 1, 'create', 1],
  ...range(2, memberCount + 1).map(nodeId => [1, 1, 'admit', nodeId]),
];

const getMembers = (memberCount, steps) =>
  computeRoster(createOperations([...listFoundingSteps(memberCount), ...steps])).members;

const listCommanders = members => members.filter(isCommander).map(member => member.nodeId);

test('makes the creator the first commander', () => {
  expect(listCommanders(getMembers(3, []))).toEqual([1]);
});

test('keeps one commander after a mutual demotion', () => {
  const members = getMembers(3, [
    [2, 1, 'promote', 2],
    [3, 1, 'demote', 2],
    [3, 2, 'demote', 1],
  ]);

  expect(listCommanders(members)).toEqual([1]);
});

test('ignores the last commander demoting themselves', () => {
  const members = getMembers(3, [
    [2, 1, 'promote', 3],
    [3, 3, 'demote', 1],
    [4, 3, 'demote', 3],
  ]);

  expect(listCommanders(members)).toEqual([3]);
});

test('refuses the second of two concurrent admissions at 63 members', () => {
  const members = getMembers(63, [
    [2, 1, 'promote', 2],
    [3, 2, 'admit', 65],
    [3, 1, 'admit', 64],
  ]);

  expect(members.slice(-2)).toMatchObject([
    {nodeId: 64, status: 'active'},
    {nodeId: 65, status: 'refused'},
  ]);
});

test.each([
  ['admit', 4],
  ['promote', 2],
  ['demote', 1],
  ['markLeft', 3],
  ['create', 4],
])('ignores %s signed by a plain member', (type, targetNodeId) => {
  expect(getMembers(3, [[2, 2, type, targetNodeId]])).toEqual(getMembers(3, []));
});

test('accepts an admission by a commander who was demoted while out of range', () => {
  const members = getMembers(2, [
    [2, 1, 'promote', 2],
    [3, 1, 'demote', 2],
    [3, 2, 'admit', 3],
  ]);

  expect(members.at(-1)).toMatchObject({nodeId: 3, status: 'active'});
});

test('accepts an admission by a member whose promotion a concurrent demotion voided', () => {
  const members = getMembers(3, [
    [2, 1, 'promote', 2],
    [3, 1, 'demote', 2],
    [3, 2, 'promote', 3],
    [4, 3, 'admit', 4],
  ]);

  expect(members.at(-1)).toMatchObject({nodeId: 4, status: 'active'});
});

test('does not readmit the key of a member who has left', () => {
  const members = getMembers(2, [
    [2, 2, 'leave', 2],
    [3, 1, 'admit', 2],
  ]);

  expect(members.filter(isActive)).toHaveLength(1);
});

test('makes the chosen successor commander when the last one leaves', () => {
  expect(listCommanders(getMembers(3, [[2, 1, 'leave', 3]]))).toEqual([3]);
});

test('makes the earliest member commander when all commanders leave concurrently', () => {
  const members = getMembers(4, [
    [2, 1, 'promote', 2],
    [3, 1, 'leave', 1],
    [3, 2, 'leave', 2],
  ]);

  expect(listCommanders(members)).toEqual([3]);
});

test('adds a suffix to a callsign that was admitted twice concurrently', () => {
  const members = getMembers(2, [
    [2, 1, 'promote', 2],
    [3, 1, 'admit', 3, 'Noor'],
    [3, 2, 'admit', 4, 'noor'],
  ]);

  expect(members.slice(-2).map(member => member.callsign)).toEqual(['Noor', 'noor (2)']);
});

test('does not follow a forged huge counter', () => {
  const operations = createOperations([...listFoundingSteps(2), [2 ** 32 - 1, 2, 'leave', 2]]);

  expect(getNextCounter(operations)).toBe(2);
});

describe('for any operations on a nearly full pack', () => {
  const step = fc.tuple(
    fc.integer({min: 2, max: 6}),
    fc.integer({min: 1, max: 4}),
    fc.constantFrom('admit', 'promote', 'demote', 'leave', 'markLeft'),
    fc.constantFrom(1, 2, 3, 4, 63, 64, 65, 66, 67),
  );
  const operationSet = fc
    .array(step, {maxLength: 30, size: 'max'})
    .map(steps => createOperations([...listFoundingSteps(62), ...steps]));

  test('every delivery order gives the same roster', () => {
    const twoOrders = operationSet.chain(operations =>
      fc.tuple(
        fc.constant(operations),
        fc.shuffledSubarray(operations, {minLength: operations.length}),
      ),
    );

    assertProperty(
      fc.property(twoOrders, ([operations, shuffled]) => {
        expect(computeRoster(shuffled)).toEqual(computeRoster(operations));
      }),
    );
  });

  test('the roster has a commander', () => {
    assertProperty(
      fc.property(operationSet, operations => {
        expect(listCommanders(computeRoster(operations).members)).not.toEqual([]);
      }),
    );
  });

  test('the roster has at most 64 active members', () => {
    assertProperty(
      fc.property(operationSet, operations => {
        expect(computeRoster(operations).members.filter(isActive).length).toBeLessThanOrEqual(64);
      }),
    );
  });
});
