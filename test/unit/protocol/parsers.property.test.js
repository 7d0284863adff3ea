import fc from 'fast-check';
import isEqual from 'lodash/isEqual';

import AppError from '../../../src/AppError';
import {
  decodeDepartureReceipt,
  encodeDepartureReceipt,
} from '../../../src/protocol/departureReceipt';
import {decodeEnvelope, encodeEnvelope} from '../../../src/protocol/envelope';
import {openFrame, sealFrame} from '../../../src/protocol/frame';
import {decodeIdConflict, encodeIdConflict} from '../../../src/protocol/idConflict';
import {decodeJoinCard, encodeJoinCard} from '../../../src/protocol/joinCard';
import {decodeContent, encodeContent} from '../../../src/protocol/messageContent';
import {MessageKind} from '../../../src/protocol/messageKinds';
import {decodeQrText, encodeQrText} from '../../../src/protocol/qrText';
import {decodeWelcome, decodeWelcomePart, encodeWelcome} from '../../../src/protocol/welcome';
import {assertProperty, createMutatedBytesArbitrary} from '../../support/propertyTest';
import * as arbitraries from './arbitraries';

const PACK_KEY = new Uint8Array(32);
const KINDS = [0, ...Object.values(MessageKind)];

/** Returns null for the AppError that a bad QR code causes. Any other error fails the test. */
const decodeOrRefuse = (decode, text) => {
  try {
    return decode(text);
  } catch (error) {
    if (error instanceof AppError) {
      return null;
    }
    throw error;
  }
};

const FORMATS = {
  frame: {
    values: arbitraries.frameFields,
    encode: fields => sealFrame(fields, PACK_KEY),
    decode: bytes => openFrame(bytes, () => PACK_KEY),
  },
  envelope: {values: arbitraries.envelope, encode: encodeEnvelope, decode: decodeEnvelope},
  'id conflict': {
    values: arbitraries.idConflict,
    encode: encodeIdConflict,
    decode: decodeIdConflict,
  },
  'departure receipt': {
    values: arbitraries.idConflict.map(({senderNodeId, msgId}) => ({senderNodeId, msgId})),
    encode: encodeDepartureReceipt,
    decode: decodeDepartureReceipt,
  },
  'message body': {
    values: arbitraries.content,
    encode: content =>
      Uint8Array.of(KINDS.indexOf(encodeContent(content).kind), ...encodeContent(content).body),
    decode: bytes => decodeContent({kind: KINDS[bytes[0] % KINDS.length], body: bytes.subarray(1)}),
  },
  // The bytes get a valid checksum, so that mutations reach the parser behind it.
  'join card': {
    values: arbitraries.joinCard,
    encode: card =>
      decodeQrText(encodeJoinCard(card), 'CARD', reader => reader.readRemainingBytes()),
    decode: bytes => decodeOrRefuse(decodeJoinCard, encodeQrText('CARD', bytes)),
  },
  welcome: {values: arbitraries.welcome, encode: encodeWelcome, decode: decodeWelcome},
};

const arbitraryBytes = fc.uint8Array({maxLength: 220, size: 'large'});

describe.each(Object.entries(FORMATS))('%s', (_, {values, encode, decode}) => {
  const isValueOrNull = bytes => typeof decode(bytes) === 'object';

  test('survives a round trip', () => {
    assertProperty(fc.property(values, value => isEqual(decode(encode(value)), value)));
  });

  test('arbitrary bytes give a value or null', () => {
    assertProperty(fc.property(arbitraryBytes, isValueOrNull));
  });

  test('mutated bytes give a value or null', () => {
    assertProperty(fc.property(createMutatedBytesArbitrary(values.map(encode)), isValueOrNull));
  });
});

test('arbitrary QR text gives a welcome part or an AppError', () => {
  const qrText = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string().map(text => `RIDGECALL:1:WELCOME:${text}`),
    arbitraryBytes.map(bytes => encodeQrText('WELCOME', bytes)),
  );

  assertProperty(
    fc.property(qrText, text => typeof decodeOrRefuse(decodeWelcomePart, text) === 'object'),
  );
});
