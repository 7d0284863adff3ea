// These vectors pin the formats of docs/protocol.md. Released phones depend on every byte.
import {createCipheriv} from 'node:crypto';

import {ed25519} from '@noble/curves/ed25519.js';
import {bytesToHex, concatBytes, hexToBytes} from '@noble/hashes/utils.js';

import {derivePairwiseKey, openDirectPayload} from '../../../src/protocol/directMessage';
import {encodeEnvelope} from '../../../src/protocol/envelope';
import {openFrame} from '../../../src/protocol/frame';
import {encodeJoinCard} from '../../../src/protocol/joinCard';
import {getNodeId} from '../../../src/protocol/keys';
import {encodeContent} from '../../../src/protocol/messageContent';
import {signOperation} from '../../../src/protocol/roleOperation';
import {encodeStatus} from '../../../src/protocol/status';
import {decodeWelcomePart, openWelcome} from '../../../src/protocol/welcome';

const PACK_ID = '0102030405060708';
const POSITION = {latitude: 1, longitude: -1, altitudeM: 2864, accuracyM: 8, fixAgeSeconds: 300};
const POSITION_HEX = '40420f00 c0bdf0ff 08 ac02';
const ALTITUDE_HEX = '981e';
const PLACE = {...POSITION, itemId: 7, kind: 'hut', name: 'Hut'};
const PLACE_HEX = '07000000 01 40420f00 c0bdf0ff 03 487574';

const parseHex = spacedHex => hexToBytes(spacedHex.replaceAll(' ', ''));

const createIdentity = seedByte => ed25519.keygen(new Uint8Array(32).fill(seedByte));

/** Encrypts with Node's own ChaCha20-Poly1305, independently of the code under test. */
const sealWithNode = (key, plaintext, associatedData) => {
  const nonce = new Uint8Array(12).fill(9);
  const cipher = createCipheriv('chacha20-poly1305', key, nonce, {authTagLength: 16});
  cipher.setAAD(associatedData);
  return concatBytes(nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
};

test('frame', () => {
  const packKey = new Uint8Array(32).fill(7);
  const header = parseHex(`02 ${PACK_ID} 05000040 d4c3b2a1 0a`);
  const frame = concatBytes(
    header,
    sealWithNode(packKey, parseHex('ca ac02 12 20 05 aabb'), header),
  );

  expect(openFrame(frame, () => packKey)).toEqual({
    packId: PACK_ID,
    msgId: 2 ** 30 + 5,
    senderNodeId: 0xa1b2c3d4,
    kind: 10,
    fragmentIndex: 32,
    fragmentCount: 3,
    paddingLength: 1,
    isRepair: true,
    isDirect: false,
    isFlooded: false,
    distance: 2,
    ageMs: 300_000,
    burstRemainingMs: 1000,
    data: parseHex('aabb'),
  });
});

test('envelope of a reply', () => {
  const envelope = {
    sentAt: 0x6b000000 * 1000,
    replyNodeId: 2,
    replyMsgId: 300,
    body: parseHex('aa'),
  };

  expect(encodeEnvelope(envelope)).toEqual(parseHex('01 0000006b 02000000 ac02 aa'));
});

test.each([
  [{type: 'text', text: 'Hé'}, 1, '48 c3a9'],
  [{type: 'voice', data: 'AQI='}, 2, '0102'],
  [{type: 'photo', data: 'AQI='}, 3, '0102'],
  [{type: 'sticker', sticker: 'wait', argument: 15}, 4, '06 0f0000'],
  [{type: 'position', position: POSITION}, 5, `${POSITION_HEX} 00 ${ALTITUDE_HEX}`],
  [{type: 'rallyPoint', name: 'Hut', ...POSITION}, 5, '40420f00 c0bdf0ff 00 00 03 487574'],
  [{type: 'place', ...PLACE}, 11, PLACE_HEX],
  [{type: 'placeList', places: [PLACE, PLACE]}, 12, `${PLACE_HEX} ${PLACE_HEX}`],
  [
    {type: 'route', itemId: 7, lengthM: 300, name: 'Up', data: 'AQI='},
    13,
    '07000000 ac02 02 5570 0102',
  ],
  [{type: 'mapItemEdit', itemId: 7, revision: 2, name: 'Up'}, 142, '07000000 02 02 5570'],
  [{type: 'mapItemEdit', itemId: 7, revision: 2, name: null}, 142, '07000000 02 00'],
  [
    {
      type: 'sos',
      attempt: 3,
      elapsedSeconds: 60,
      position: POSITION,
      sosId: 9,
      cause: 'illness',
      peopleCount: 3,
      batteryPct: 41,
    },
    7,
    `01 03 3c ${POSITION_HEX} ${ALTITUDE_HEX} 09000000 02 03 2a`,
  ],
  [
    {type: 'sos', attempt: 1, elapsedSeconds: 0, isConfirmed: true, sosId: 9},
    7,
    '08 01 00 09000000 00 00 00',
  ],
  [
    {
      type: 'sosEnd',
      sosId: 9,
      ending: {signerNodeId: 2, elapsedSeconds: 60, signature: new Uint8Array(64)},
    },
    7,
    `14 09000000 02000000 3c ${'00'.repeat(64)}`,
  ],
  [{type: 'sosAck'}, 8, '00'],
])('body of %j', (content, kind, bodyHex) => {
  expect(encodeContent(content)).toEqual({kind, body: parseHex(bodyHex)});
});

test('an authentic frame of version 1 is recognized', () => {
  const packKey = new Uint8Array(32).fill(7);
  const header = parseHex(`01 ${PACK_ID} 05000000 d4c3b2a1 01`);
  const frame = concatBytes(header, sealWithNode(packKey, parseHex('00 00 aabb'), header));

  expect(openFrame(frame, () => packKey)).toEqual({
    packId: PACK_ID,
    senderNodeId: 0xa1b2c3d4,
    version: 1,
    isOtherVersion: true,
  });
});

test('status', () => {
  const ranking = {nodeIds: [10, 20, 30], digest: 0x04030201};
  const fields = {
    logDigest: 0xbbaa,
    requests: [{senderNodeId: 20, firstMsgId: 3, lastMsgId: 5, missingCount: 16}],
    staleContacts: [{nodeId: 30, ageMs: 900_000}],
    heads: [{senderNodeId: 99, msgId: 2 ** 30 + 2}],
    entries: [
      {
        senderNodeId: 10,
        msgId: 5,
        digest: 0xbeef,
        distance: 1,
        isPoll: true,
        receipts: new Map([
          [20, 0],
          [30, 19],
        ]),
      },
    ],
    reports: [{nodeId: 20, ageMs: 0, bytes: parseHex('cc')}],
    positions: [{nodeId: 20, ageMs: 0, latitude: 1, longitude: -1, altitudeM: 0, accuracyM: 8}],
    contacts: [{nodeId: 10, ageMs: 1000}],
  };

  expect(encodeStatus(fields, {ranking}).bytes).toEqual(
    parseHex(
      'ff02 01020304 aabb  01 010c0210  01 024c  01 ff6300000009  01 0014efbe31061304' +
        '  01 010001cc  01 0100c09a0cbf9a0c720a  01 0001',
    ),
  );
});

test('status with the entry of an SOS and an inventory', () => {
  const ranking = {nodeIds: [10, 20, 30], digest: 0x04030201};
  const entry = {senderNodeId: 10, msgId: 5, digest: 0xbeef, distance: 1, receipts: new Map()};
  const fields = {
    entries: [{...entry, isUrgent: true, elapsedSeconds: 300}],
    inventory: [[], [10, 30], [20], []],
  };

  expect(encodeStatus(fields, {ranking}).bytes).toEqual(
    parseHex('8804 01020304  01 0014efbe09ac0200  04 00050200'),
  );
});

test('nodeId', () => {
  expect(getNodeId(createIdentity(1).publicKey)).toBe(0x980f7534);
});

test('direct payload', () => {
  const key = parseHex('d9579ebbfa8305d5e13b995978e89c1fb382ddcac623976b77ea4421786a5331');
  const box = sealWithNode(
    key,
    parseHex('aabb'),
    parseHex(`${PACK_ID} 01000000 02000000 05000000 01`),
  );
  const binding = {packId: PACK_ID, senderNodeId: 1, recipientNodeId: 2, msgId: 5, kind: 1};

  const pairwiseKey = derivePairwiseKey(createIdentity(2), createIdentity(1).publicKey);

  expect(openDirectPayload(concatBytes(parseHex('02000000'), box), pairwiseKey, binding)).toEqual(
    parseHex('aabb'),
  );
});

test('role message', () => {
  const operation = {type: 'promote', counter: 4, targetNodeId: 2};
  const binding = {packId: PACK_ID, senderNodeId: 1, msgId: 2 ** 30 + 3};

  const body = signOperation(operation, createIdentity(1).secretKey, binding);

  expect(bytesToHex(body)).toBe(
    '020402000000a2d402f574b4c2631d4882ed9068cf0fe39cb73b81dd566024bb7fdfc2d3b34cb3b40358' +
      '915a521709a29044474ebc43e6205888ce786f9a2a7de010521cf201',
  );
});

test('join card', () => {
  const card = {
    publicKey: createIdentity(2).publicKey,
    expiresAt: 0x6b000000 * 1000,
    callsign: 'Noor',
  };

  expect(encodeJoinCard(card)).toBe(
    'RIDGECALL:2:CARD:QE4XODVIPULV6VVDKRTMGTD6ZTFY3CURWTXDPIS56YHVXD6JWOKAAAAANMCE433POLV5VAPI',
  );
});

test('welcome of version 1', () => {
  const qrText =
    'RIDGECALL:1:WELCOME:B4WO5FDKHAB5KAIA6X5S6FZBTJAF3QAV6QJCGKHJPMDOU3CMYKIPO5A5IBEWPJ7M' +
    'LDLK5IJUTF5PK4NHR7KU2VFGXKBVCYYGO5UMHOOZLTXOJFIKGSQKSQTK32F47LNY7ALQP5JBA6T23YVNAFWR' +
    'NSKFA2RCUBXMRCS5Q42K3ESBOME6JTJT2VJHATUL5CCXHBQ7IPCR3BNMPHUQWGB6647EVLLIGJDMEEPGLZRG' +
    'WZ65CR2INLUW7DZVKBWE5FCCALOAL4HEGUEB4UEKOHSIO7OPVHVEEPYLZA';

  expect(openWelcome([decodeWelcomePart(qrText)], createIdentity(2))).toMatchObject({
    packId: PACK_ID,
    packName: 'Ridge',
    packKey: new Uint8Array(32).fill(7),
    operations: [{type: 'create', callsign: 'Lena', publicKey: createIdentity(1).publicKey}],
    historyStarts: [{nodeId: 1, sequence: 9}],
    admission: {senderNodeId: 1, msgId: 2 ** 30 + 1, payload: parseHex('aa')},
  });
});
