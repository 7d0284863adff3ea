import {
  AdminMessage,
  CHANNEL_ROLE,
  MODEM_PRESET,
  PAIRING_MODE,
} from '../../../../src/radio/meshtastic/configMessages';
import {decodeMessage} from '../../../../src/radio/meshtastic/protobufCodec';
import {createRadioManager} from '../../../../src/radio/radioManager';
import {createScheduler} from '../../../../src/runtime/scheduler';
import {createMemorySettingsStorage} from '../../../fakes/memoryStorage';
import {FIRMWARE_2_8, TRANSCRIPTS_BY_VERSION} from '../../../fixtures/radio/transcripts';
import {
  createConnectedLink,
  createTestLink,
  decodeFromRadio,
  decodeToRadio,
  extendDump,
  getPayload,
} from './testLink';

const {factoryDump, setup, telemetryRequest} = FIRMWARE_2_8;
const SECONDARY_CHANNEL = {index: 3, role: 2, settings: {name: 'club'}};

const decodeAdminMessage = requestHex => decodeMessage(AdminMessage, getPayload(requestHex));

// The recording has no buzzer step, so the response to the MQTT step answers that one too.
const listSetupExchanges = steps => {
  const {begin, channel, device, position, telemetry, mqtt, lora, commit} = steps;
  return [begin, channel, device, position, telemetry, mqtt, mqtt, lora, commit];
};

const replaySetup = async ({
  transcript = FIRMWARE_2_8,
  role = 'member',
  dump = transcript.factoryDump,
  exchanges = listSetupExchanges(transcript.setup),
} = {}) => {
  const {link, transport} = await createConnectedLink(dump);
  transport.queueExchanges(...exchanges);
  await link.writeSetup(role);
  const requests = transport.takeWrittenMessages();
  return {requests, adminMessages: requests.map(decodeAdminMessage)};
};

/** The recorded dump after set-up, with the channel, role and preset that the link wrote. */
const createDumpAfterSetup = async ({transcript = FIRMWARE_2_8, role, loraChanges} = {}) => {
  const {adminMessages} = await replaySetup({transcript, role});
  const [, {setChannel}, {setConfig}] = adminMessages;
  const {modemPreset} = adminMessages.at(-2).setConfig.lora;
  const recordedMessages = transcript.configuredDump.responses.map(decodeFromRadio);
  const {lora} = recordedMessages.find(message => message.config?.lora).config;
  return extendDump(
    transcript.configuredDump,
    {channel: setChannel},
    {config: setConfig},
    {config: {lora: {...lora, modemPreset, ...loraChanges}}},
  );
};

describe.each(TRANSCRIPTS_BY_VERSION)('firmware %s', (firmwareVersion, transcript) => {
  test.each(['begin', 'device', 'position', 'telemetry', 'mqtt', 'commit'])(
    'writes the recorded bytes of the %s step',
    async stepName => {
      const {requests} = await replaySetup({transcript});

      expect(requests).toContain(transcript.setup[stepName].request);
    },
  );

  test('writes the recorded LoRa section with MEDIUM_FAST just before the commit', async () => {
    const {lora} = decodeAdminMessage(transcript.setup.lora.request).setConfig;

    const {adminMessages} = await replaySetup({transcript});

    expect(adminMessages.at(-2).setConfig).toEqual({
      lora: {...lora, modemPreset: MODEM_PRESET.MEDIUM_FAST},
    });
  });

  test.each(['member', 'repeater'])('recognizes a radio that it set up as a %s', async role => {
    const dump = await createDumpAfterSetup({transcript, role});

    const {info} = await createConnectedLink(dump);

    expect(info.role).toBe(role);
  });
});

test('commits to the node number that the first region gave the radio', async () => {
  const {nodeNumber} = decodeFromRadio(setup.lora.responses.at(-1)).myInfo;
  const loraBeforeMyInfo = {...setup.lora, responses: setup.lora.responses.slice(0, -1)};
  const exchanges = listSetupExchanges({...setup, lora: loraBeforeMyInfo});

  const {requests} = await replaySetup({exchanges});

  const [loraAddress, commitAddress] = requests.slice(-2).map(hex => decodeToRadio(hex).packet.to);
  expect(loraAddress).not.toBe(nodeNumber);
  expect(commitAddress).toBe(nodeNumber);
});

test('disables the other channels of a used radio', async () => {
  const dump = extendDump(factoryDump, {channel: SECONDARY_CHANNEL});
  const exchanges = [setup.channel, ...listSetupExchanges(setup)];

  const {adminMessages} = await replaySetup({dump, exchanges});

  expect(adminMessages.flatMap(message => message.setChannel ?? [])).toMatchObject([
    {index: 0, role: CHANNEL_ROLE.PRIMARY, settings: {name: 'Ridgecall'}},
    {index: 3, role: CHANNEL_ROLE.DISABLED},
  ]);
});

test('disables the buzzer and keeps its other settings', async () => {
  const unknownFields = [{number: 9, wireType: 0, bytes: Uint8Array.of(25)}];
  const moduleConfig = {externalNotification: {enabled: true, unknownFields}};

  const {adminMessages} = await replaySetup({dump: extendDump(factoryDump, {moduleConfig})});

  expect(adminMessages.map(message => message.setModuleConfig)).toContainEqual({
    externalNotification: {enabled: false, unknownFields},
  });
});

test.each([
  ['the commit', 1, {status: 'fulfilled'}],
  ['an earlier step', 2, {status: 'rejected', reason: {code: 'RADIO_WRITE_FAILED'}}],
])('settles when a disconnection answers %s', async (step, unansweredCount, expectedResult) => {
  const {link, transport, clock} = await createConnectedLink();
  transport.queueExchanges(...listSetupExchanges(setup).slice(0, -unansweredCount));
  const write = link.writeSetup('member');

  await clock.advanceTime(0);
  transport.dropConnection();

  expect(await Promise.allSettled([write])).toMatchObject([expectedResult]);
});

test('fails when the radio refuses a step', async () => {
  const exchanges = listSetupExchanges({...setup, commit: FIRMWARE_2_8.refusedCommit});

  const result = replaySetup({exchanges});

  await expect(result).rejects.toMatchObject({code: 'RADIO_SETUP_FAILED'});
});

test.each([
  ['managed', {config: {security: {isManaged: true}}}, 'RADIO_MANAGED'],
  ['signing', {config: {security: {packetSignaturePolicy: 1}}}, 'RADIO_NEEDS_RESET'],
  ['licensed', {nodeInfo: {nodeNumber: 0xaa0011, user: {isLicensed: true}}}, 'RADIO_NEEDS_RESET'],
])('refuses a %s radio before the first write', async (description, message, code) => {
  const {link, transport} = await createConnectedLink(extendDump(factoryDump, message));

  const write = link.writeSetup('member');

  await expect(write).rejects.toMatchObject({code});
  expect(transport.takeWrittenMessages()).toEqual([]);
});

test.each([
  ['another key', {channel: {role: 1, settings: {name: 'Ridgecall', moduleSettings: {}}}}],
  ['a second channel', {channel: SECONDARY_CHANNEL}],
  ['the factory role', {config: {device: {}}}],
  ['packet signing', {config: {security: {packetSignaturePolicy: 1}}}],
])('reports no role for a radio with %s', async (description, message) => {
  const dump = extendDump(await createDumpAfterSetup(), message);

  const {info} = await createConnectedLink(dump);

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
  const dump = await createDumpAfterSetup({loraChanges});

  const {info} = await createConnectedLink(dump);

  expect(info.role).toBeNull();
});

test('keeps the role of a radio whose GPS was switched on', async () => {
  const dump = extendDump(await createDumpAfterSetup(), {config: {position: {gpsMode: 1}}});

  const {info} = await createConnectedLink(dump);

  expect(info.role).toBe('member');
});

test('commits a new PIN and keeps Bluetooth enabled', async () => {
  const {link, transport} = await createConnectedLink();
  transport.queueExchanges(setup.begin, setup.device, setup.commit);
  const enabledField = {number: 1, bytes: Uint8Array.of(1)};

  await link.writePin(481516);

  const bluetooth = {mode: PAIRING_MODE.FIXED_PIN, fixedPin: 481516, unknownFields: [enabledField]};
  expect(transport.takeWrittenMessages().map(decodeAdminMessage)).toMatchObject([
    {beginEditSettings: true},
    {setConfig: {bluetooth}},
    {commitEditSettings: true},
  ]);
});

test('the manager verifies a radio that disconnects instead of acknowledging the commit', async () => {
  const {link: radioLink, transport, clock} = createTestLink();
  const services = {settingsStorage: createMemorySettingsStorage(), radioLink, clock};
  const manager = createRadioManager({...services, scheduler: createScheduler(clock)});
  transport.queueExchanges(
    factoryDump,
    telemetryRequest,
    ...listSetupExchanges(setup).slice(0, -1),
  );
  await manager.connectCandidate({id: 'radio', name: 'Meshtastic_0011'});

  const result = manager.setUpCandidate('member');
  await clock.advanceTime(0);
  transport.queueExchanges(await createDumpAfterSetup(), telemetryRequest);
  transport.dropConnection();

  expect(await result).toMatchObject({role: 'member', firmwareVersion: '2.8.4'});
});
