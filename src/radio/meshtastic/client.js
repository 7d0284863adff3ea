import AppError, {wrapError} from '../../AppError';
import {SECOND_MS} from '../../timeUnits';
import {createBuzzerClient} from './buzzerClient';
import {AdminMessage, INPUT_EVENT} from './configMessages';
import {createApiConnection} from './connection';
import {INITIAL_DEVICE_STATE, reduceDeviceState} from './deviceState';
import {PORT, PRIORITY, QUEUE_RESULT, Routing, ROUTING_ERROR} from './messages';
import {
  createAdminPacket,
  createFramePacket,
  createPacketId,
  createTelemetryRequestPacket,
  createTimePacket,
  getPacketAgeMs,
  getReceivedFrame,
  getTriggerPayload,
} from './packets';
import {decodeMessage} from './protobufCodec';
import {getRadioInfo, getTelemetry} from './radioInfo';

// This id makes the firmware omit the records of other nodes from the config dump.
const CONFIG_ONLY_REQUEST_ID = 69420;
const CONFIG_DUMP_TIMEOUT_MS = 30 * SECOND_MS;
// Nonce 1 makes the radio broadcast its node info.
const FIRST_HEARTBEAT_NONCE = 2;
// The firmware's only sound on request is its 62 ms key tone, which is easy to miss once.
const BEEP_COUNT = 5;
const ERROR_CODES_BY_QUEUE_RESULT = {
  [QUEUE_RESULT.DUTY_CYCLE_LIMIT]: 'RADIO_DUTY_CYCLE',
  [QUEUE_RESULT.QUEUE_FULL]: 'RADIO_QUEUE_FULL',
};

/** Whether `error` is what a request rejects with when its connection closes. */
export const isConnectionLoss = error =>
  ['RADIO_WRITE_FAILED', 'RADIO_NOT_CONNECTED'].includes(error.code);

const getQueueLength = ({capacity, freeCount}) => Math.max(0, capacity - freeCount);

/** The Meshtastic client API for one connection. It emits the RadioLink events on `events`. */
export const createClient = ({transport, clock, random, events}) => {
  let device = INITIAL_DEVICE_STATE;
  let isHandshakeComplete = false;
  let hasReadBufferedPackets = false;
  let heartbeatNonce = FIRST_HEARTBEAT_NONCE;

  const handleMessage = message => {
    const previousMetrics = device.metrics;
    device = reduceDeviceState(device, message);
    if (!message.packet) {
      return;
    }
    const receivedFrame = getReceivedFrame(message.packet);
    const triggerPayload = getTriggerPayload(message.packet);
    if (receivedFrame) {
      const ageMs = hasReadBufferedPackets ? 0 : getPacketAgeMs(message.packet, clock.getTime());
      events.emit('frame', {...receivedFrame, ageMs});
    } else if (triggerPayload) {
      events.emit('trigger', triggerPayload);
    } else if (device.metrics !== previousMetrics) {
      events.emit('telemetry', getTelemetry(device.metrics));
    }
  };

  const handleLoss = () => {
    if (isHandshakeComplete) {
      events.emit('disconnect');
    }
  };

  const connection = createApiConnection({
    transport,
    clock,
    onMessage: handleMessage,
    onLoss: handleLoss,
  });

  const enqueuePacket = async packet => {
    const id = createPacketId(random);
    const {queueStatus} = await connection.sendRequest(
      {packet: {...packet, id}},
      {
        isResponse: message => message.queueStatus?.packetId === id,
        isUrgent: packet.priority === PRIORITY.ALERT,
      },
    );
    return queueStatus;
  };

  const runHandshake = async () => {
    await connection.sendRequest(
      {wantConfigId: CONFIG_ONLY_REQUEST_ID},
      {
        isResponse: message => message.configCompleteId === CONFIG_ONLY_REQUEST_ID,
        timeoutMs: CONFIG_DUMP_TIMEOUT_MS,
      },
    );
    if (device.nodeNumber === null) {
      throw new AppError('RADIO_CONNECTION_FAILED', 'the config dump has no node number');
    }
    await connection.sendRequest({packet: createTimePacket(device.nodeNumber, clock.getTime())});
    // The battery level in the config dump can be absent or hours old.
    await enqueuePacket(createTelemetryRequestPacket(device.nodeNumber));
    // A full buffer drops the responses to later requests, and a slow link would time them out.
    await connection.readUntilEmpty();
    hasReadBufferedPackets = true;
    if (connection.isClosed()) {
      throw new AppError('RADIO_CONNECTION_FAILED', 'the connection closed during the handshake');
    }
    isHandshakeComplete = true;
  };

  const connect = async (radioId, options) => {
    try {
      await connection.open(radioId, options);
      await runHandshake();
      return getRadioInfo(device);
    } catch (error) {
      await connection.close(error.message);
      throw isConnectionLoss(error) ? wrapError('RADIO_CONNECTION_FAILED', error) : error;
    }
  };

  const transmitPacket = async packet => {
    const queueStatus = await enqueuePacket(packet);
    if (queueStatus.result !== QUEUE_RESULT.ACCEPTED) {
      const code = ERROR_CODES_BY_QUEUE_RESULT[queueStatus.result] ?? 'RADIO_WRITE_FAILED';
      throw new AppError(code, `the radio refused the packet with result ${queueStatus.result}`);
    }
    return {queueLength: getQueueLength(queueStatus)};
  };

  const readQueueLength = async () => {
    // The nonce changes because the firmware drops a write that equals the previous one.
    const {queueStatus} = await connection.sendRequest(
      {heartbeat: {nonce: heartbeatNonce++}},
      {isResponse: message => message.queueStatus?.packetId === 0},
    );
    return getQueueLength(queueStatus);
  };

  /** Resolves with the AdminMessage that answers a get request, and otherwise with null. */
  const sendAdminMessage = async adminMessage => {
    const packet = {
      ...createAdminPacket(device.nodeNumber, adminMessage),
      id: createPacketId(random),
    };
    const {packet: response} = await connection.sendRequest(
      {packet},
      {isResponse: message => message.packet?.decoded?.requestId === packet.id},
    );
    if (response.decoded.port === PORT.ADMIN) {
      return decodeMessage(AdminMessage, response.decoded.payload);
    }

    // Its first region gives a 2.8 radio a new node number. That step succeeds, but is answered
    // with NO_RESPONSE from the new number, which can precede the new MyNodeInfo.
    const errorReason = decodeMessage(Routing, response.decoded.payload)?.errorReason;
    const isRenumbered = errorReason === ROUTING_ERROR.NO_RESPONSE && response.from !== packet.to;
    if (errorReason !== ROUTING_ERROR.NONE && !isRenumbered) {
      const [messageName] = Object.keys(adminMessage);
      throw new AppError('RADIO_SETUP_FAILED', `${messageName} got routing error ${errorReason}`);
    }
    // A channel applies without a reboot, so no new config dump reports it.
    const {setChannel: channel} = decodeMessage(AdminMessage, packet.decoded.payload);
    device = reduceDeviceState({...device, nodeNumber: response.from}, {channel});
    return null;
  };

  const playBeep = async () => {
    for (let count = 0; count < BEEP_COUNT; count++) {
      await sendAdminMessage({sendInputEvent: {eventCode: INPUT_EVENT.USER_PRESS}});
    }
  };

  const getDevice = () => device;

  return {
    connect,
    disconnect: () => connection.close('disconnect was called'),
    isConnected: () => isHandshakeComplete && !connection.isClosed(),
    waitUntilClosed: connection.waitUntilClosed,
    getDevice,
    writeFrame: (frame, options) => transmitPacket(createFramePacket(frame, options)),
    readQueueLength,
    sendAdminMessage,
    playBeep,
    ...createBuzzerClient({getDevice, sendAdminMessage, transmitPacket, clock}),
  };
};
