import AppError from '../../../../src/AppError';
import {PAIRING_MODE} from '../../../../src/radio/meshtastic/configMessages';
import {DAY_MS} from '../../../../src/timeUnits';
import {FIRMWARE_2_8, TRANSCRIPTS_BY_VERSION} from '../../../fixtures/radio/transcripts';
import {createConnectedLink, createTestLink, decodeFromRadio, extendDump} from './testLink';

const {factoryDump} = FIRMWARE_2_8;
const {nodeNumber} = decodeFromRadio(factoryDump.responses[0]).myInfo;
const CONNECTION_FAILED = {code: 'RADIO_CONNECTION_FAILED'};
const NEEDS_RESET = {settingsErrorCode: 'RADIO_NEEDS_RESET'};

describe.each(TRANSCRIPTS_BY_VERSION)('firmware %s', (firmwareVersion, transcript) => {
  test('starts with the recorded config request', async () => {
    const {connect, transport} = createTestLink();

    await connect(transcript.factoryDump);

    expect(transport.takeWrittenMessages()[0]).toBe(transcript.factoryDump.request);
  });

  test('reads the info of a factory radio', async () => {
    const {connect} = createTestLink();

    const info = await connect(transcript.factoryDump);

    expect(info).toEqual({
      model: 'OTHER',
      firmwareVersion,
      batteryPct: null,
      isCharging: false,
      role: null,
      hasCurrentSettings: false,
      canSound: false,
      label: null,
      pin: 123456,
      hasFactoryPin: true,
      settingsErrorCode: null,
    });
  });
});

test.each([
  ['a T1000-E', {metadata: {hardwareModel: 71}}, {model: 'T1000_E'}],
  ['a WisMesh Tag', {metadata: {hardwareModel: 105}}, {model: 'WISMESH_TAG'}],
  ['an invalid version', {metadata: {firmwareVersion: 'custom'}}, {firmwareVersion: '0.0.0'}],
  [
    'a battery level',
    {nodeInfo: {nodeNumber, deviceMetrics: {batteryLevel: 64}}},
    {batteryPct: 64},
  ],
  [
    'a changed PIN',
    {config: {bluetooth: {mode: PAIRING_MODE.FIXED_PIN, fixedPin: 481516}}},
    {pin: 481516, hasFactoryPin: false},
  ],
  [
    'a disabled PIN',
    {config: {bluetooth: {mode: PAIRING_MODE.NO_PIN}}},
    {pin: null, hasFactoryPin: true},
  ],
  [
    'a label',
    {nodeInfo: {nodeNumber, user: {longName: 'Ridgecall RC07', shortName: 'RC07'}}},
    {label: 'RC07'},
  ],
  ['managed mode', {config: {security: {isManaged: true}}}, {settingsErrorCode: 'RADIO_MANAGED'}],
  ['packet signing', {config: {security: {packetSignaturePolicy: 1}}}, NEEDS_RESET],
  ['licensed mode', {nodeInfo: {nodeNumber, user: {isLicensed: true}}}, NEEDS_RESET],
  ['the KNOWN_ONLY mode', {config: {device: {rebroadcastMode: 3}}}, NEEDS_RESET],
])('reports %s', async (description, message, expectedInfo) => {
  const {connect} = createTestLink();

  const info = await connect(extendDump(factoryDump, message));

  expect(info).toMatchObject(expectedInfo);
});

test('fails and disconnects when the config dump does not complete', async () => {
  const {connect, clock, transport} = createTestLink();

  const connection = connect({...factoryDump, responses: factoryDump.responses.slice(0, -1)});

  await expect(clock.advanceUntilSettled(connection)).rejects.toMatchObject(CONNECTION_FAILED);
  expect(transport.isConnected()).toBe(false);
});

test('fails when the config dump has no node number', async () => {
  const {connect} = createTestLink();

  const connection = connect({...factoryDump, responses: factoryDump.responses.slice(1)});

  await expect(connection).rejects.toMatchObject(CONNECTION_FAILED);
});

test('reports a loss during the handshake as a failure, not as an event', async () => {
  const {connect, transport, events} = createTestLink();
  transport.writeMessage = async () => transport.dropConnection();

  const connection = connect();

  await expect(connection).rejects.toMatchObject(CONNECTION_FAILED);
  expect(events.disconnect).toHaveLength(0);
});

test('keeps the specific error code of the transport', async () => {
  const {connect, transport} = createTestLink();
  transport.connect = () => Promise.reject(new AppError('RADIO_BOND_STALE', 'stale bond'));

  const connection = connect();

  await expect(connection).rejects.toMatchObject({code: 'RADIO_BOND_STALE'});
});

test('keeps a reconnection pending until disconnect is called', async () => {
  const {link, transport, clock} = createTestLink();
  transport.connect = () => new Promise(() => {});
  const failure = link.connect('radio', {isReconnection: true}).catch(error => error);

  await clock.advanceTime(DAY_MS);
  await link.disconnect();

  expect(await failure).toMatchObject({
    ...CONNECTION_FAILED,
    message: expect.stringContaining('disconnect was called'),
  });
});

test('emits disconnect when the connection is lost', async () => {
  const {transport, events} = await createConnectedLink();

  transport.dropConnection();

  expect(events.disconnect).toHaveLength(1);
});

test('emits nothing when disconnect is called', async () => {
  const {link, events} = await createConnectedLink();

  await link.disconnect();

  expect(events.disconnect).toHaveLength(0);
});

test('carries no state over from the previous connection', async () => {
  const {connect} = await createConnectedLink();
  const responses = factoryDump.responses.filter(message => !decodeFromRadio(message).metadata);

  const info = await connect({...factoryDump, responses});

  expect(info.firmwareVersion).toBe('0.0.0');
});

test('reports each scanned radio at most once a second', async () => {
  const {link, transport, clock} = createTestLink();
  const reportedIds = [];
  let advertiseRadio;
  transport.startScan = ({onRadio}) => (advertiseRadio = onRadio);
  link.startScan({onRadio: radio => reportedIds.push(radio.id)});

  ['a', 'b', 'a'].forEach(id => advertiseRadio({id}));
  await clock.advanceTime(1000);
  advertiseRadio({id: 'b'});

  expect(reportedIds).toEqual(['a', 'b', 'b']);
});
