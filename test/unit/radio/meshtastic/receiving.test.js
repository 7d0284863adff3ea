import {hex} from '@scure/base';

import AppError from '../../../../src/AppError';
import {FIRMWARE_2_8, TRANSCRIPTS_BY_VERSION} from '../../../fixtures/radio/transcripts';
import {
  createConnectedLink,
  createTestLink,
  decodeFromRadio,
  decodeToRadio,
  extendDump,
  getPayload,
} from './testLink';

const {configuredDump, bufferedFrames, directFrame, pushedTelemetry, pushedLocalStats} =
  FIRMWARE_2_8;

const createDumpOfNode = nodeNumber => extendDump(configuredDump, {myInfo: {nodeNumber}});
const connectToSenderOf = messageHex =>
  createConnectedLink(createDumpOfNode(decodeFromRadio(messageHex).packet.from));

/** Starts a read that stays pending, and returns the function that completes it. */
const startPendingRead = transport => {
  let completeRead;
  const read = new Promise(resolve => (completeRead = resolve));
  jest.spyOn(transport, 'readMessage').mockReturnValueOnce(read);
  transport.pushMessages();
  return completeRead;
};

describe.each(TRANSCRIPTS_BY_VERSION)('firmware %s', (firmwareVersion, transcript) => {
  test.each([
    ['directFrame', 0],
    ['relayedFrame', 1],
  ])('emits %s with hop count %i, without a timer', async (name, hopCount) => {
    const {transport, events} = await createConnectedLink(transcript.configuredDump);

    await transport.pushMessages(transcript[name]);

    expect(events.frame).toEqual([{frame: getPayload(transcript.remoteSend), hopCount, ageMs: 0}]);
  });

  test('ignores a packet on another port', async () => {
    const {transport, events} = await createConnectedLink(transcript.configuredDump);

    await transport.pushMessages(transcript.remoteNodeInfo);

    expect(events.frame).toEqual([]);
  });
});

test('emits every buffered frame that follows the config dump, in order', async () => {
  const {connect, events} = createTestLink();

  await connect({...configuredDump, responses: [...configuredDump.responses, ...bufferedFrames]});

  const expectedFrames = bufferedFrames.map(
    message => decodeFromRadio(message).packet.decoded.payload,
  );
  expect(events.frame.map(event => event.frame)).toEqual(expectedFrames);
});

test('emits a frame that precedes the config dump on a restored connection', async () => {
  const {connect, transport, events} = createTestLink();
  transport.pushMessages(directFrame);

  await connect(configuredDump);

  expect(events.frame).toHaveLength(1);
});

test('emits the frame of the first read although the handshake then fails', async () => {
  const {connect, transport, events} = createTestLink();
  transport.pushMessages(directFrame);
  transport.writeMessage = async () => transport.dropConnection();

  await Promise.allSettled([connect(configuredDump)]);

  expect(events.frame).toHaveLength(1);
});

test('reads again when a notification arrives during an empty read', async () => {
  const {transport, clock, events} = await createConnectedLink();
  await clock.advanceTime(0);
  const completeRead = startPendingRead(transport);

  transport.pushMessages(directFrame);
  completeRead(new Uint8Array(0));
  await clock.advanceTime(0);

  expect(events.frame).toHaveLength(1);
});

test('emits a frame whose read completes after disconnect', async () => {
  const {link, transport, clock, events} = await createConnectedLink();
  await clock.advanceTime(0);
  const completeRead = startPendingRead(transport);

  await link.disconnect();
  completeRead(hex.decode(directFrame));
  await clock.advanceTime(0);

  expect(events.frame).toHaveLength(1);
});

test('skips a truncated message and reads on', async () => {
  const {transport, events} = await createConnectedLink();

  await transport.pushMessages(directFrame.slice(0, 40), directFrame);

  expect(events.frame).toHaveLength(1);
});

test('drops the connection when a read fails', async () => {
  const {transport, events} = await createConnectedLink();
  transport.readMessage = () => Promise.reject(new AppError('RADIO_CONNECTION_FAILED', 'no read'));

  await transport.pushMessages(directFrame);

  expect(events.disconnect).toHaveLength(1);
});

test('requests telemetry in the handshake with the recorded bytes', async () => {
  const {connect, transport} = createTestLink();
  const {request} = FIRMWARE_2_8.telemetryRequest;

  await connect(createDumpOfNode(decodeToRadio(request).packet.to));

  expect(transport.takeWrittenMessages().at(-1)).toBe(request);
});

test('emits the telemetry that the radio pushes', async () => {
  const {transport, events} = await connectToSenderOf(pushedTelemetry);

  await transport.pushMessages(pushedTelemetry);

  expect(events.telemetry).toEqual([
    {batteryPct: null, isCharging: true, channelUtilizationPct: expect.closeTo(29.298)},
  ]);
});

test('includes the latest telemetry in the info', async () => {
  const {link, transport} = await connectToSenderOf(pushedTelemetry);

  await transport.pushMessages(pushedTelemetry);

  expect(link.getInfo()).toMatchObject({isCharging: true});
});

test('ignores the telemetry of another radio', async () => {
  const {transport, events} = await createConnectedLink();

  await transport.pushMessages(pushedTelemetry);

  expect(events.telemetry).toEqual([]);
});

test('ignores telemetry without device metrics', async () => {
  const {transport, events} = await connectToSenderOf(pushedLocalStats);

  await transport.pushMessages(pushedLocalStats);

  expect(events.telemetry).toEqual([]);
});
