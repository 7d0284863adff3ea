import {concatBytes} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

import {
  decodeAnswer,
  encodeAnswer,
  limitRevision,
  PLAIN_RECEIPT_CODE,
} from '../../../src/protocol/answers';
import {decodeMemberStatus, encodeMemberStatus} from '../../../src/protocol/memberStatus';
import {createMsgId, MAX_SEQUENCE} from '../../../src/protocol/messageId';
import {createRanking} from '../../../src/protocol/ranks';
import {decodeStatus, encodeStatus, MAX_STATUS_BYTES} from '../../../src/protocol/status';
import {MAX_ITEM_AGE_MS} from '../../../src/protocol/statusItems';
import {assertProperty, createMutatedBytesArbitrary} from '../../support/propertyTest';

const ranking = createRanking(range(1001, 1013));
const OTHER_RANKING = createRanking(range(1000, 1013));
const ENTRY = {
  senderNodeId: 1003,
  msgId: 5,
  digest: 0xbeef,
  distance: 1,
  isUrgent: false,
  elapsedSeconds: 0,
  isPoll: false,
  receipts: new Map([
    [1001, PLAIN_RECEIPT_CODE],
    [1012, PLAIN_RECEIPT_CODE],
  ]),
};
const MEMBER_STATUS = {
  phoneBatteryPct: 0,
  radioBatteryPct: null,
  readinessFlags: 5,
  sharingChoice: 2,
  appVersion: '2.10.1',
};

const createRecord = model => fc.record(model, {noNullPrototype: true});
const createList = item => fc.array(item, {maxLength: 6});

const rankedNodeId = fc.constantFrom(...ranking.nodeIds);
const nodeId = fc.oneof(rankedNodeId, fc.integer({min: 0, max: 2 ** 32 - 1}));
const msgId = fc
  .tuple(fc.nat(3), fc.integer({min: 1, max: MAX_SEQUENCE - 1000}))
  .map(([stream, sequence]) => createMsgId(stream, sequence));
const request = fc
  .tuple(nodeId, msgId, fc.nat(1000), fc.integer({min: 1, max: 16}))
  .map(([senderNodeId, firstMsgId, offset, missingCount]) => ({
    senderNodeId,
    firstMsgId,
    lastMsgId: firstMsgId + offset,
    missingCount,
  }));
const entry = createRecord({
  senderNodeId: nodeId,
  msgId,
  digest: fc.nat(0xffff),
  distance: fc.nat(7),
  isUrgent: fc.boolean(),
  elapsedSeconds: fc.integer({min: 0, max: 2 ** 32 - 1}),
  isPoll: fc.boolean(),
  receipts: fc
    .array(fc.tuple(rankedNodeId, fc.constantFrom(0, 17, 36, 5000)))
    .map(pairs => new Map(pairs)),
}).map(fields => (fields.isUrgent ? fields : {...fields, elapsedSeconds: 0}));
const createDegrees = maxDegrees => fc.double({min: -maxDegrees, max: maxDegrees, noNaN: true});
const position = createRecord({
  nodeId,
  ageMs: fc.constant(0),
  latitude: createDegrees(90),
  longitude: createDegrees(180),
  altitudeM: fc.option(fc.integer({min: -430, max: 9000})),
  accuracyM: fc.nat(100_000),
});
// The fields that are encoded without rounding.
const exactFields = createRecord({
  logDigest: fc.option(fc.nat(0xffff)),
  requests: createList(request),
  staleContacts: createList(createRecord({nodeId, ageMs: fc.constant(0)})),
  heads: createList(createRecord({senderNodeId: nodeId, msgId})),
  entries: createList(entry),
  reports: createList(
    createRecord({
      nodeId,
      ageMs: fc.constant(0),
      bytes: fc.uint8Array({minLength: 1, maxLength: 32}),
    }),
  ),
  inventory: createList(fc.subarray(ranking.nodeIds)),
});

const roundTrip = fields => decodeStatus(encodeStatus(fields, {ranking}).bytes, ranking);

describe('a status', () => {
  const isValueOrNull = bytes => typeof decodeStatus(bytes, ranking) === 'object';

  test('decodes to exactly what the encoder reports as included', () => {
    assertProperty(
      fc.property(exactFields, fields =>
        isEqual(roundTrip(fields), encodeStatus(fields, {ranking}).status),
      ),
    );
  });

  test('never exceeds one frame', () => {
    assertProperty(
      fc.property(
        exactFields,
        createList(position),
        (fields, positions) =>
          encodeStatus({...fields, positions}, {ranking}).bytes.length <= MAX_STATUS_BYTES,
      ),
    );
  });

  test('gives a value or null for arbitrary bytes', () => {
    assertProperty(fc.property(fc.uint8Array({maxLength: 160, size: 'large'}), isValueOrNull));
  });

  test('gives a value or null for mutated bytes', () => {
    const validBytes = fc
      .tuple(exactFields, createList(position))
      .map(([fields, positions]) => encodeStatus({...fields, positions}, {ranking}).bytes);

    assertProperty(fc.property(createMutatedBytesArbitrary(validBytes), isValueOrNull));
  });

  test('yields no item under another roster', () => {
    const {bytes} = encodeStatus({entries: [ENTRY]}, {ranking});

    expect(decodeStatus(bytes, OTHER_RANKING)).toMatchObject({
      rosterDigest: ranking.digest,
      entries: [],
    });
  });

  test('with explicit ranks is readable under another roster', () => {
    const {bytes} = encodeStatus({entries: [ENTRY]}, {ranking, explicitNodeIds: [1012, 1001]});

    expect(decodeStatus(bytes, OTHER_RANKING).entries).toEqual([ENTRY]);
  });

  test('ignores the trailing section of a later version', () => {
    const {bytes} = encodeStatus({entries: [ENTRY]}, {ranking});
    const flagsWithBit10 = Uint8Array.of(bytes[0] | 0x80, 0x08);

    const status = decodeStatus(
      concatBytes(flagsWithBit10, bytes.subarray(1), Uint8Array.of(1, 2)),
      ranking,
    );

    expect(status.entries).toEqual([ENTRY]);
  });

  test('has room for an entry in which 64 members gave different answers', () => {
    const fullRanking = createRanking(range(64));
    const receipts = new Map(range(64).map(index => [index, 2 ** 20 + index]));

    const {status} = encodeStatus({entries: [{...ENTRY, receipts}]}, {ranking: fullRanking});

    expect(status.entries).toHaveLength(1);
  });

  test('rounds an age up, by at most 4% and 2 s', () => {
    assertProperty(
      fc.property(fc.nat(MAX_ITEM_AGE_MS), ageMs => {
        const [contact] = roundTrip({contacts: [{nodeId: 1001, ageMs}]}).contacts;
        return contact.ageMs >= ageMs && contact.ageMs <= 1.04 * ageMs + 2000;
      }),
    );
  });

  test('keeps positions within a metre and altitudes within 2 m, and overstates no accuracy', () => {
    const isClose = (actual, expected) =>
      Math.abs(actual.latitude - expected.latitude) < 6e-6 &&
      Math.abs(actual.longitude - expected.longitude) < 6e-6 &&
      (expected.altitudeM === null
        ? actual.altitudeM === null
        : Math.abs(actual.altitudeM - expected.altitudeM) < 2) &&
      actual.accuracyM >= expected.accuracyM;

    assertProperty(
      fc.property(createList(position), positions => {
        const decodedPositions = roundTrip({positions}).positions;
        return positions.every((expected, index) => isClose(decodedPositions[index], expected));
      }),
    );
  });
});

test('a ranking does not depend on the order of admission', () => {
  expect(createRanking([7, 300, 20])).toEqual(createRanking([300, 20, 7]));
});

describe('an answer', () => {
  test('has a higher code than the one that it replaces', () => {
    const firstCode = encodeAnswer('needHelp', PLAIN_RECEIPT_CODE);

    expect(encodeAnswer('ok', firstCode)).toBeGreaterThan(firstCode);
  });

  test('keeps its meaning when its revision is limited', () => {
    const code = limitRevision(encodeAnswer('ok', 2 ** 31), PLAIN_RECEIPT_CODE);

    expect(decodeAnswer(code)).toBe('ok');
    expect(code).toBeLessThan(2 ** 11);
  });

  test('is refused if it is unknown', () => {
    expect(() => encodeAnswer('maybe', PLAIN_RECEIPT_CODE)).toThrow('value of answer maybe');
  });
});

describe('a member status', () => {
  test('survives a round trip', () => {
    expect(decodeMemberStatus(encodeMemberStatus(MEMBER_STATUS))).toEqual(MEMBER_STATUS);
  });

  test('is readable with the trailing fields of a later version', () => {
    const bytes = concatBytes(encodeMemberStatus(MEMBER_STATUS), Uint8Array.of(9, 9));

    expect(decodeMemberStatus(bytes)).toEqual(MEMBER_STATUS);
  });

  test('gives a value or null for arbitrary bytes', () => {
    assertProperty(
      fc.property(fc.uint8Array(), bytes => typeof decodeMemberStatus(bytes) === 'object'),
    );
  });
});
