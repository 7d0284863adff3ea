import {hex} from '@scure/base';

import AppError from '../../../../src/AppError';
import {ToRadio} from '../../../../src/radio/meshtastic/messages';
import {encodeMessage} from '../../../../src/radio/meshtastic/protobufCodec';
import {FIRMWARE_2_8, TRANSCRIPTS_BY_VERSION} from '../../../fixtures/radio/transcripts';
import {createConnectedLink, createTestLink, decodeToRadio, getPayload} from './testLink';

const {send200Bytes, send50Bytes, sendIntoFullQueue, sendUrgentIntoFullQueue, heartbeat} =
  FIRMWARE_2_8;
const UNANSWERED_SEND = {...send200Bytes, responses: []};

/** The recorded requests for frames that are not urgent have no priority. The link writes 100. */
const getExpectedRequest = ({request}) => {
  const {packet} = decodeToRadio(request);
  return packet.priority
    ? request
    : hex.encode(encodeMessage(ToRadio, {packet: {...packet, priority: 100}}));
};

const replaySend = ({link, transport}, exchange, options) => {
  transport.queueExchanges(exchange);
  return link.writeFrame(getPayload(exchange.request), {hopLimit: 3, isUrgent: false, ...options});
};

describe.each(TRANSCRIPTS_BY_VERSION)('firmware %s', (firmwareVersion, transcript) => {
  test.each(['send200Bytes', 'send50Bytes'])('writes the recorded bytes of %s', async name => {
    const radio = await createConnectedLink(transcript.configuredDump);

    await replaySend(radio, transcript[name]);

    expect(radio.transport.takeWrittenMessages()).toEqual([getExpectedRequest(transcript[name])]);
  });

  test('returns the queue length of an accepted frame', async () => {
    const radio = await createConnectedLink(transcript.configuredDump);

    const result = await replaySend(radio, transcript.send200Bytes);

    expect(result).toEqual({queueLength: 1});
  });

  test('reads the queue length with the recorded heartbeat', async () => {
    const {link, transport} = await createConnectedLink(transcript.configuredDump);
    transport.queueExchanges(transcript.heartbeat);

    const queueLength = await link.readQueueLength();

    expect(queueLength).toBe(0);
    expect(transport.takeWrittenMessages()).toEqual([transcript.heartbeat.request]);
  });
});

test.each([
  ['a hop limit of 0', FIRMWARE_2_8.sendWithoutRelay, {hopLimit: 0}],
  ['an urgent frame', sendUrgentIntoFullQueue, {isUrgent: true}],
])('writes the recorded bytes for %s', async (description, exchange, options) => {
  const radio = await createConnectedLink();

  await replaySend(radio, exchange, options);

  expect(radio.transport.takeWrittenMessages()).toEqual([getExpectedRequest(exchange)]);
});

test('accepts the frame that fills the queue', async () => {
  const radio = await createConnectedLink();

  const result = await replaySend(radio, FIRMWARE_2_8.sendIntoLastSlot);

  expect(result).toEqual({queueLength: 16});
});

test.each([
  ['RADIO_QUEUE_FULL', sendIntoFullQueue],
  ['RADIO_DUTY_CYCLE', FIRMWARE_2_8.sendAboveDutyCycle],
])('rejects with %s and stays connected', async (code, exchange) => {
  const radio = await createConnectedLink();

  const write = replaySend(radio, exchange);

  await expect(write).rejects.toMatchObject({code});
  expect(radio.transport.isConnected()).toBe(true);
});

test('ignores the status of another packet', async () => {
  const radio = await createConnectedLink();
  const responses = [...sendIntoFullQueue.responses, ...send200Bytes.responses];

  const result = await replaySend(radio, {...send200Bytes, responses});

  expect(result).toEqual({queueLength: 1});
});

test('holds a frame back until the previous one has its status', async () => {
  const radio = await createConnectedLink();

  replaySend(radio, UNANSWERED_SEND);
  replaySend(radio, send50Bytes);
  await radio.clock.advanceTime(0);

  expect(radio.transport.takeWrittenMessages()).toEqual([getExpectedRequest(send200Bytes)]);
});

test('writes an urgent frame before the frames that are held back', async () => {
  const radio = await createConnectedLink();
  const writes = [replaySend(radio, UNANSWERED_SEND), replaySend(radio, send50Bytes)];
  await radio.clock.advanceTime(0);

  writes.push(replaySend(radio, sendUrgentIntoFullQueue, {isUrgent: true}));
  radio.transport.pushMessages(...send200Bytes.responses);
  await Promise.all(writes);

  expect(radio.transport.takeWrittenMessages().slice(1)).toEqual([
    sendUrgentIntoFullQueue.request,
    getExpectedRequest(send50Bytes),
  ]);
});

test('fails a write without a status, and drops the connection', async () => {
  const radio = await createConnectedLink();

  const write = radio.clock.advanceUntilSettled(replaySend(radio, UNANSWERED_SEND));

  await expect(write).rejects.toMatchObject({code: 'RADIO_WRITE_FAILED'});
  expect(radio.events.disconnect).toHaveLength(1);
});

test('fails a write that the transport rejects, and drops the connection', async () => {
  const radio = await createConnectedLink();
  radio.transport.writeMessage = () => Promise.reject(new AppError('BLUETOOTH_OFF', 'off'));

  const write = replaySend(radio, send200Bytes);

  await expect(write).rejects.toMatchObject({code: 'RADIO_WRITE_FAILED'});
  expect(radio.events.disconnect).toHaveLength(1);
});

test('distinguishes the frame in flight from an unwritten one after a loss', async () => {
  const radio = await createConnectedLink();
  const writes = [replaySend(radio, UNANSWERED_SEND), replaySend(radio, send50Bytes)];
  await radio.clock.advanceTime(0);

  radio.transport.dropConnection();

  const codes = (await Promise.allSettled(writes)).map(result => result.reason.code);
  expect(codes).toEqual(['RADIO_WRITE_FAILED', 'RADIO_NOT_CONNECTED']);
});

test('rejects a write before the first connection', async () => {
  const radio = createTestLink();

  const write = replaySend(radio, send50Bytes);

  await expect(write).rejects.toMatchObject({code: 'RADIO_NOT_CONNECTED'});
});

test.each([
  [0, 3, 'frame length must be 1 to 200 bytes, got 0'],
  [201, 3, 'frame length must be 1 to 200 bytes, got 201'],
  [50, 8, 'hopLimit must be an integer from 0 to 7, got 8'],
])('rejects %i bytes with hop limit %i', async (length, hopLimit, expectedMessage) => {
  const {link} = await createConnectedLink();

  const write = link.writeFrame(new Uint8Array(length), {hopLimit});

  await expect(write).rejects.toThrow(expectedMessage);
});

test('increments the heartbeat nonce from 2', async () => {
  const {link, transport} = await createConnectedLink();
  transport.queueExchanges(heartbeat, heartbeat);

  await link.readQueueLength();
  await link.readQueueLength();

  const requests = transport.takeWrittenMessages().map(decodeToRadio);
  expect(requests.map(request => request.heartbeat.nonce)).toEqual([2, 3]);
});
