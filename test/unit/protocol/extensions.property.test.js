import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import sum from 'lodash/sum';

import {decodeEnvelope} from '../../../src/protocol/envelope';
import {SIGNATURE_BYTES} from '../../../src/protocol/keys';
import {
  addHeldSequence,
  createLogState,
  getGaps,
  removeHeldSequence,
} from '../../../src/protocol/logState';
import {decodeContent, encodeContent} from '../../../src/protocol/messageContent';
import {MessageKind} from '../../../src/protocol/messageKinds';
import {includesValue} from '../../../src/protocol/ranges';
import {decodeSignedOperation, writeOperation} from '../../../src/protocol/roleOperation';
import {assertProperty} from '../../support/propertyTest';
import * as arbitraries from './arbitraries';

// These bodies have no length of their own, so their new fields go into the envelope.
const UNDELIMITED_TYPES = ['text', 'voice', 'photo', 'morse', 'route', 'placeList'];

const extraBytes = fc.uint8Array({minLength: 1, maxLength: 20});

test('bytes after the known fields of a body are ignored', () => {
  const content = arbitraries.content.filter(({type}) => !UNDELIMITED_TYPES.includes(type));

  assertProperty(
    fc.property(content, extraBytes, (value, bytes) => {
      const {kind, body} = encodeContent(value);
      return isEqual(decodeContent({kind, body: concatBytes(body, bytes)}), value);
    }),
  );
});

test('bytes between a role operation and its signature are ignored', () => {
  const operation = {type: 'promote', counter: 4, targetNodeId: 2, publicKey: null, callsign: null};

  assertProperty(
    fc.property(extraBytes, bytes => {
      const writer = writeOperation(new BinaryWriter(), operation);
      const body = writer.raw(bytes).raw(new Uint8Array(SIGNATURE_BYTES)).finish();
      return isEqual(decodeSignedOperation(body), operation);
    }),
  );
});

test('the fields of unknown envelope flags are skipped', () => {
  const unknownBits = fc.uniqueArray(fc.integer({min: 8, max: 30}));

  assertProperty(
    fc.property(unknownBits, extraBytes, extraBytes, (bits, field, body) => {
      const writer = new BinaryWriter().uint32(sum(bits.map(bit => 2 ** bit))).fixed32(0);
      bits.forEach(() => writer.bytes(field));
      return isEqual(decodeEnvelope(writer.raw(body).finish()).body, body);
    }),
  );
});

test('a position of release 1.0.0 has no altitude', () => {
  const body = hexToBytes('40420f00c0bdf0ff08ac02');

  expect(decodeContent({kind: MessageKind.POSITION, body}).position).toEqual({
    latitude: 1,
    longitude: -1,
    altitudeM: null,
    accuracyM: 8,
    fixAgeSeconds: 300,
  });
});

test('the gaps of a log are exactly the known numbers that it does not hold', () => {
  const sequence = fc.integer({min: 1, max: 20});

  assertProperty(
    fc.property(fc.array(sequence), sequence, sequence, (added, removed, probe) => {
      const log = removeHeldSequence(added.reduce(addHeldSequence, createLogState()), removed);
      const isHeld = added.includes(probe) && probe !== removed;
      return includesValue(getGaps(log), probe) === (!isHeld && probe <= Math.max(0, ...added));
    }),
  );
});
