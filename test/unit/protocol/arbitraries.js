import {ed25519} from '@noble/curves/ed25519.js';
import {base64} from '@scure/base';
import fc from 'fast-check';
import range from 'lodash/range';

import {getNodeId} from '../../../src/protocol/keys';
import {PLACE_KINDS} from '../../../src/protocol/mapItemBodies';
import {MAX_SEQUENCE} from '../../../src/protocol/messageId';
import {MAX_SOS_PEOPLE_COUNT, SOS_CAUSES} from '../../../src/protocol/sosBody';
import {STICKER_TYPES} from '../../../src/protocol/stickers';

const createRecord = model => fc.record(model, {noNullPrototype: true});
const createBytes = (minLength, maxLength) => fc.uint8Array({minLength, maxLength});
const createContent = (type, model) => createRecord({type: fc.constant(type), ...model});
const createDegrees = limit =>
  fc.integer({min: -limit * 1e6, max: limit * 1e6}).map(units => units / 1e6);

const PUBLIC_KEYS = range(4).map(seed => ed25519.getPublicKey(new Uint8Array(32).fill(seed)));

const uint32 = fc.nat(2 ** 32 - 1);
const sequence = fc.integer({min: 1, max: MAX_SEQUENCE});
const time = uint32.map(seconds => seconds * 1000);
const name = fc.constantFrom('Ana', 'Zoé', '🐐🐐', "O'Neil", '{{x}}', '\u200fנועה', 'WWWWWWWWWWWW');
const publicKey = fc.constantFrom(...PUBLIC_KEYS);
const packId = fc.constantFrom('0000000000000000', '0123456789abcdef');
const coordinates = {latitude: createDegrees(90), longitude: createDegrees(180)};
const placeFields = {itemId: uint32, kind: fc.constantFrom(...PLACE_KINDS), name, ...coordinates};
const position = createRecord({
  ...coordinates,
  altitudeM: fc.option(fc.integer({min: -999, max: 15_000})),
  accuracyM: uint32,
  fixAgeSeconds: uint32,
});
const mediaData = createBytes(1, 1400).map(bytes => base64.encode(bytes));

const sosEnding = fc.option(
  createRecord({signerNodeId: uint32, elapsedSeconds: uint32, signature: createBytes(64, 64)}),
);

const fragment = fc.oneof(
  fc.constant({fragmentIndex: 0, fragmentCount: 1, paddingLength: 0, burstRemainingMs: 0}),
  fc.integer({min: 2, max: 16}).chain(fragmentCount =>
    createRecord({
      fragmentIndex: fc.nat(255),
      fragmentCount: fc.constant(fragmentCount),
      paddingLength: fc.nat(fragmentCount - 1),
      burstRemainingMs: fc.nat(255).map(unitCount => unitCount * 200),
    }),
  ),
);

export const frameFields = fc
  .tuple(
    fragment,
    createRecord({
      packId,
      msgId: uint32,
      senderNodeId: uint32,
      kind: fc.nat(255),
      isRepair: fc.boolean(),
      isDirect: fc.boolean(),
      isFlooded: fc.boolean(),
      distance: fc.nat(7),
      ageMs: fc.option(fc.nat(2 ** 21 - 2).map(seconds => seconds * 1000)),
      data: createBytes(1, 147),
    }),
  )
  .map(([fragmentFields, otherFields]) => ({...fragmentFields, ...otherFields}));

export const envelope = fc
  .tuple(
    time,
    fc.option(fc.tuple(uint32, uint32)),
    fc.option(uint32),
    fc.option(uint32),
    createBytes(1, 200),
  )
  .map(([sentAt, reply, originalMsgId, admissionCounter, body]) => ({
    sentAt,
    replyNodeId: reply?.[0] ?? null,
    replyMsgId: reply?.[1] ?? null,
    originalMsgId,
    admissionCounter,
    body,
  }));

export const idConflict = createRecord({
  senderNodeId: uint32,
  msgId: uint32,
  headMsgId: uint32,
  digest: fc.nat(0xffff),
});

export const content = fc.oneof(
  createContent('text', {
    text: fc.string({unit: 'binary', maxLength: 12}).map(text => `<${text}>`.normalize('NFC')),
  }),
  createContent('voice', {data: mediaData}),
  createContent('photo', {data: mediaData}),
  createContent('sticker', {
    sticker: fc.constantFrom(...STICKER_TYPES),
    argument: fc.nat(2 ** 24 - 1),
  }),
  createContent('morse', {code: fc.constantFrom('.', '--- -.-', '... / ---')}),
  createContent('position', {position}),
  createContent('rallyPoint', {name, ...coordinates}),
  createContent('place', placeFields),
  createContent('placeList', {places: fc.array(createRecord(placeFields), {minLength: 1})}),
  createContent('route', {itemId: uint32, lengthM: uint32, name, data: mediaData}),
  createContent('mapItemEdit', {itemId: uint32, revision: uint32, name: fc.option(name)}),
  createContent('sos', {
    attempt: uint32,
    elapsedSeconds: uint32,
    isEnded: fc.boolean(),
    isConfirmed: fc.boolean(),
    position: fc.option(position),
    sosId: uint32,
    cause: fc.constantFrom(null, ...SOS_CAUSES),
    peopleCount: fc.option(fc.integer({min: 1, max: MAX_SOS_PEOPLE_COUNT})),
    batteryPct: fc.option(fc.nat(100)),
    ending: sosEnding,
  }),
  createContent('sosEnd', {sosId: uint32, ending: sosEnding}),
  createContent('sosAck'),
);

export const joinCard = createRecord({publicKey, expiresAt: time, callsign: name}).map(card => ({
  ...card,
  nodeId: getNodeId(card.publicKey),
}));

const operationIdentity = {signerNodeId: uint32, sequence: fc.nat(1024), counter: uint32};
const operation = fc.oneof(
  createRecord({
    ...operationIdentity,
    type: fc.constantFrom('create', 'admit'),
    publicKey,
    callsign: name,
  }).map(fields => ({...fields, targetNodeId: getNodeId(fields.publicKey)})),
  createRecord({
    ...operationIdentity,
    type: fc.constantFrom('promote', 'demote', 'leave', 'markLeft'),
    targetNodeId: uint32,
    publicKey: fc.constant(null),
    callsign: fc.constant(null),
  }),
);

export const welcome = createRecord({
  packId,
  packKey: publicKey,
  packName: name,
  operations: fc.array(operation, {maxLength: 3}),
  historyStarts: fc.array(createRecord({nodeId: uint32, sequence}), {maxLength: 3}),
  sosStarts: fc.array(createRecord({nodeId: uint32, sequence}), {maxLength: 3}),
  roleRanges: fc.array(
    createRecord({
      nodeId: uint32,
      first: fc.integer({min: 1, max: 9}),
      last: fc.integer({min: 9, max: 1024}),
    }),
    {maxLength: 3},
  ),
  stateHeads: fc.array(createRecord({nodeId: uint32, sequence}), {maxLength: 3}),
  admission: createRecord({senderNodeId: uint32, msgId: uint32, payload: createBytes(1, 200)}),
});
