import {FIRMWARE_2_8} from '../../../fixtures/radio/transcripts';
import {decodeFromRadio} from './testLink';

test('discards the keys of the security section', () => {
  const messages = FIRMWARE_2_8.configuredDump.responses.map(decodeFromRadio);

  const {security} = messages.find(message => message.config?.security).config;

  expect(security).toEqual({
    adminKey: new Uint8Array(0),
    isManaged: false,
    serialEnabled: true,
    debugLogApiEnabled: false,
    adminChannelEnabled: false,
    packetSignaturePolicy: 0,
  });
});

test('skips a known field that has another wire type', () => {
  const packetAsVarint = '1005';

  const message = decodeFromRadio(packetAsVarint);

  expect(message.packet).toBeUndefined();
});

test.each([
  ['a length of 2^32 - 1', '12ffffffff0f'],
  ['a truncated fixed32', '12020d01'],
  ['field number 0', '0001'],
  ['500 nested groups', '0b'.repeat(500)],
])('returns null for %s', (description, messageHex) => {
  expect(decodeFromRadio(messageHex)).toBeNull();
});
