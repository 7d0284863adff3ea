import {
  AdminMessage,
  MODEM_PRESET,
  PAIRING_MODE,
} from '../../../../src/radio/meshtastic/configMessages';
import {createClient} from '../../../../src/radio/meshtastic/client';
import {decodeMessage, encodeMessage} from '../../../../src/radio/meshtastic/protobufCodec';
import {
  createPinMessage,
  createPrimaryChannelMessage,
  createSetupMessages,
  SETUP_MARKER,
} from '../../../../src/radio/meshtastic/radioSettings';
import {decodeSettings} from '../../../fakes/mesh/firmware/settings';
import {FIRMWARE_2_8, TRANSCRIPTS_BY_VERSION} from '../../../fixtures/radio/transcripts';
import {
  createConnectedLink,
  createTestLink,
  decodeFromRadio,
  decodeToRadio,
  extendDump,
  getPayload,
} from './testLink';

const {setup} = FIRMWARE_2_8;

const decodeAdminMessage = ({request}) => decodeMessage(AdminMessage, getPayload(request));

/** Sends the AdminMessage of each recorded exchange, and returns the requests that were written. */
const replayAdminMessages = async (exchanges, transcript = FIRMWARE_2_8) => {
  const {transport, clock} = createTestLink();
  const client = createClient({transport, clock, random: transport.random, events: {}});
  transport.queueExchanges(transcript.factoryDump, FIRMWARE_2_8.telemetryRequest, ...exchanges);
  await client.connect('radio', {});
  transport.takeWrittenMessages();
  for (const exchange of exchanges) {
    await client.sendAdminMessage(decodeAdminMessage(exchange));
  }
  return transport.takeWrittenMessages();
};

/** The recorded dump after set-up, with the channel and the preset that release 1.0.0 wrote. */
const createFirstReleaseDump = ({transcript = FIRMWARE_2_8, loraChanges} = {}) => {
  const {lora} = decodeSettings(transcript.configuredDump.responses).config;
  const {setChannel: channel} = createPrimaryChannelMessage(SETUP_MARKER.FINISHED);
  const {name, psk} = channel.settings;
  return extendDump(
    transcript.configuredDump,
    {channel: {...channel, settings: {name, psk, moduleSettings: {}}}},
    {config: {lora: {...lora, modemPreset: MODEM_PRESET.MEDIUM_FAST, ...loraChanges}}},
  );
};

describe.each(TRANSCRIPTS_BY_VERSION)('firmware %s', (firmwareVersion, transcript) => {
  const factorySettings = decodeSettings(transcript.factoryDump.responses);

  test('writes the recorded bytes of a transaction, and accepts its responses', async () => {
    const {begin, channel, device, position, telemetry, lora, commit} = transcript.setup;
    const exchanges = [begin, channel, device, position, telemetry, lora, commit];

    const requests = await replayAdminMessages(exchanges, transcript);

    // The LoRa section has the same fields in another order.
    expect(requests.toSpliced(5, 1)).toEqual(exchanges.toSpliced(5, 1).map(({request}) => request));
  });

  test.each(['device', 'position'])('sets up the recorded %s section', sectionName => {
    const {setConfig} = decodeAdminMessage(transcript.setup[sectionName]);

    expect(createSetupMessages(factorySettings, 'member')).toContainEqual({setConfig});
  });

  test('sets up the recorded LoRa section last, with the preset, its coding rate and the power', () => {
    const {lora} = decodeAdminMessage(transcript.setup.lora).setConfig;

    const messages = createSetupMessages(factorySettings, 'member');

    expect(messages.at(-1).setConfig).toEqual({
      lora: {...lora, modemPreset: MODEM_PRESET.MEDIUM_FAST, codingRate: 5, txPower: 27},
    });
  });

  test.each([{}, {codingRate: 8, txPower: 2}])(
    'keeps the role of a radio that release 1.0.0 left with %j',
    async loraChanges => {
      const {info} = await createConnectedLink(createFirstReleaseDump({transcript, loraChanges}));

      expect(info).toMatchObject({role: 'member', hasCurrentSettings: false});
    },
  );
});

test('commits to the node number that the first region gave the radio', async () => {
  const {nodeNumber} = decodeFromRadio(setup.lora.responses.at(-1)).myInfo;
  const loraBeforeMyInfo = {...setup.lora, responses: setup.lora.responses.slice(0, -1)};

  const requests = await replayAdminMessages([loraBeforeMyInfo, setup.commit]);

  const [loraAddress, commitAddress] = requests.map(request => decodeToRadio(request).packet.to);
  expect(loraAddress).not.toBe(nodeNumber);
  expect(commitAddress).toBe(nodeNumber);
});

test('fails when the radio refuses an admin message', async () => {
  const result = replayAdminMessages([FIRMWARE_2_8.refusedCommit]);

  await expect(result).rejects.toMatchObject({code: 'RADIO_SETUP_FAILED'});
});

test('encodes the false of a node reset that deletes favorites', () => {
  expect(encodeMessage(AdminMessage, {nodedbReset: false})).toEqual(Uint8Array.of(0xa0, 0x06, 0));
});

test.each([
  ['another key', {channel: {role: 1, settings: {name: 'Ridgecall', moduleSettings: {}}}}],
  [
    'an unfinished set-up',
    {channel: createPrimaryChannelMessage(SETUP_MARKER.UNFINISHED).setChannel},
  ],
  ['the factory role', {config: {device: {}}}],
  ['packet signing', {config: {security: {packetSignaturePolicy: 1}}}],
])('reports no role for a radio with %s', async (description, message) => {
  const {info} = await createConnectedLink(extendDump(createFirstReleaseDump(), message));

  expect(info.role).toBeNull();
});

test.each([
  {region: 1},
  {modemPreset: 0},
  {txEnabled: false},
  {overrideDutyCycle: true},
  {overrideFrequency: 868.1},
  {transparentMode: true},
])('reports no role for a radio with the LoRa setting %j', async loraChanges => {
  const {info} = await createConnectedLink(createFirstReleaseDump({loraChanges}));

  expect(info.role).toBeNull();
});

test.each([
  ['its GPS on', {config: {position: {gpsMode: 1}}}],
  ['a second channel', {channel: {index: 3, role: 2, settings: {name: 'club'}}}],
])('keeps the role of a radio with %s', async (description, message) => {
  const {info} = await createConnectedLink(extendDump(createFirstReleaseDump(), message));

  expect(info.role).toBe('member');
});

test('keeps Bluetooth enabled with a new PIN', () => {
  const enabledField = {number: 1, bytes: Uint8Array.of(1)};

  const {setConfig} = createPinMessage(decodeSettings(FIRMWARE_2_8.factoryDump.responses), 481516);

  expect(setConfig.bluetooth).toMatchObject({
    mode: PAIRING_MODE.FIXED_PIN,
    fixedPin: 481516,
    unknownFields: [enabledField],
  });
});
