import assert from 'node:assert/strict';
import {hex} from '@scure/base';
import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import getValidVersion from 'semver/functions/valid';

import {
  INITIAL_DEVICE_STATE,
  reduceDeviceState,
} from '../../../../src/radio/meshtastic/deviceState';
import {AdminMessage} from '../../../../src/radio/meshtastic/configMessages';
import {FromRadio, ToRadio} from '../../../../src/radio/meshtastic/messages';
import {getReceivedFrame} from '../../../../src/radio/meshtastic/packets';
import {
  decodeMessage,
  defineMessage,
  encodeMessage,
} from '../../../../src/radio/meshtastic/protobufCodec';
import {getRadioInfo, getTelemetry} from '../../../../src/radio/meshtastic/radioInfo';
import {createPinMessage} from '../../../../src/radio/meshtastic/radioSettings';
import {MAX_HOP_LIMIT} from '../../../../src/radio/radioLink';
import {FIRMWARE_2_8} from '../../../fixtures/radio/transcripts';
import {assertProperty, createMutatedBytesArbitrary} from '../../../support/propertyTest';
import {decodeFromRadio} from './testLink';

const SCALAR_ARBITRARIES = {
  bool: fc.boolean(),
  int32: fc.integer(),
  uint32: fc.nat(2 ** 32 - 1),
  fixed32: fc.nat(2 ** 32 - 1),
  // Adding 0 turns -0, which is omitted like the default value, into 0.
  float: fc.float().map(value => value + 0),
  string: fc.string({unit: 'binary'}),
  bytes: fc.uint8Array(),
};

/** With `isOneof`, a message has one of its fields; otherwise it has all. */
const createMessageArbitrary = (messageType, {isOneof = false} = {}) => {
  const entries = messageType.fields.map(field => [
    field.name,
    field.messageType
      ? createMessageArbitrary(field.messageType)
      : SCALAR_ARBITRARIES[field.scalarType],
  ]);
  const entryGroups = isOneof ? entries.map(entry => [entry]) : [entries];
  const emptyMessage = decodeMessage(messageType, new Uint8Array(0));
  return fc
    .oneof(...entryGroups.map(group => fc.record(Object.fromEntries(group))))
    .map(values => ({...emptyMessage, ...values}));
};

const {configuredDump, pushedTelemetry, bufferedFrames, sendAboveDutyCycle} = FIRMWARE_2_8;
const RECORDED_MESSAGES = [
  ...configuredDump.responses,
  ...sendAboveDutyCycle.responses,
  pushedTelemetry,
  bufferedFrames[0],
].map(messageHex => hex.decode(messageHex));

const DEVICE = {
  ...configuredDump.responses.map(decodeFromRadio).reduce(reduceDeviceState, INITIAL_DEVICE_STATE),
  nodeNumber: decodeFromRadio(pushedTelemetry).packet.from,
};

const isWithin = (value, maximum) => value >= 0 && value <= maximum;

const assertWithinContract = message => {
  const device = reduceDeviceState(DEVICE, message);
  const info = getRadioInfo(device);
  const receivedFrame = message.packet && getReceivedFrame(message.packet);
  const pinMessageBytes = encodeMessage(AdminMessage, createPinMessage(device, 481516));

  assert.ok(getValidVersion(info.firmwareVersion));
  assert.ok(info.batteryPct === null || isWithin(info.batteryPct, 100));
  assert.ok(!device.metrics || isWithin(getTelemetry(device.metrics).channelUtilizationPct, 100));
  assert.ok(!receivedFrame || isWithin(receivedFrame.hopCount, MAX_HOP_LIMIT));
  assert.equal(decodeMessage(AdminMessage, pinMessageBytes).setConfig.bluetooth.fixedPin, 481516);
};

test.each([
  ['ToRadio', ToRadio],
  ['FromRadio', FromRadio],
  ['AdminMessage', AdminMessage],
])('%s messages survive a round trip', (name, messageType) => {
  assertProperty(
    fc.property(createMessageArbitrary(messageType, {isOneof: true}), message =>
      isEqual(decodeMessage(messageType, encodeMessage(messageType, message)), message),
    ),
  );
});

test('unknown fields survive a round trip byte for byte', () => {
  const fieldEntries = Object.keys(SCALAR_ARBITRARIES).map((type, index) => [
    type,
    [index + 1, type],
  ]);
  const NewerSection = defineMessage(Object.fromEntries(fieldEntries));
  const OlderSection = defineMessage({}, {keepsUnknownFields: true});

  assertProperty(
    fc.property(createMessageArbitrary(NewerSection), section => {
      const bytes = encodeMessage(NewerSection, section);
      return isEqual(encodeMessage(OlderSection, decodeMessage(OlderSection, bytes)), bytes);
    }),
  );
});

test.each([
  ['arbitrary', fc.uint8Array({maxLength: 512, size: 'medium'})],
  ['mutated', createMutatedBytesArbitrary(fc.constantFrom(...RECORDED_MESSAGES))],
])('%s bytes are rejected or give values within the RadioLink contract', (name, bytesArbitrary) => {
  assertProperty(
    fc.property(bytesArbitrary, bytes => {
      const message = decodeMessage(FromRadio, bytes);
      if (message) {
        assertWithinContract(message);
      }
    }),
    2000,
  );
});
