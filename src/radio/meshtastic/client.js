import AppError from '../../AppError';
import {SECOND_MS} from '../../timeUnits';
import {createConnection} from './connection';
import {INITIAL_DEVICE_STATE, reduceDeviceState} from './deviceState';
import {PRIORITY, QUEUE_RESULT} from './messages';
import {
  createFramePacket,
  createPacketId,
  createTelemetryRequestPacket,
  getReceivedFrame,
} from './packets';
import {getRadioInfo, getTelemetry} from './radioInfo';
import {createPinMessage, createSetupMessages} from './radioSettings';
import {runSettingsTransaction} from './settingsTransaction';

// This id makes the firmware omit the records of other nodes from the config dump.
const CONFIG_ONLY_REQUEST_ID = 69420;
const CONFIG_DUMP_TIMEOUT_MS = 30 * SECOND_MS;
// Nonce 1 makes the radio broadcast its node info.
const FIRST_HEARTBEAT_NONCE = 2;
const ERROR_CODES_BY_QUEUE_RESULT = {
  [QUEUE_RESULT.DUTY_CYCLE_LIMIT]: 'RADIO_DUTY_CYCLE',
  [QUEUE_RESULT.QUEUE_FULL]: 'RADIO_QUEUE_FULL',
};

const getQueueLength = ({capacity, freeCount}) => Math.max(0, capacity - freeCount);

/** The Meshtastic client API for one connection. It emits the RadioLink events on `events`. */
export const createClient = ({transport, clock, random, events}) => {
  let device = INITIAL_DEVICE_STATE;
  let isHandshakeComplete = false;
  let heartbeatNonce = FIRST_HEARTBEAT_NONCE;

  const handleMessage = message => {
    const previousMetrics = device.metrics;
    device = reduceDeviceState(device, message);
    if (!message.packet) {
      return;
    }
    const receivedFrame = getReceivedFrame(message.packet);
    if (receivedFrame) {
      events.emit('frame', receivedFrame);
    } else if (device.metrics !== previousMetrics) {
      events.emit('telemetry', getTelemetry(device.metrics));
    }
  };

  const handleLoss = () => {
    if (isHandshakeComplete) {
      events.emit('disconnect');
    }
  };

  const connection = createConnection({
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
    // The battery level in the config dump can be absent or hours old.
    await enqueuePacket(createTelemetryRequestPacket(device.nodeNumber));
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
      const isConnectionLost = ['RADIO_WRITE_FAILED', 'RADIO_NOT_CONNECTED'].includes(error.code);
      throw isConnectionLost ? new AppError('RADIO_CONNECTION_FAILED', error.message) : error;
    }
  };

  const writeFrame = async (frame, options) => {
    const queueStatus = await enqueuePacket(createFramePacket(frame, options));
    if (queueStatus.result !== QUEUE_RESULT.ACCEPTED) {
      const code = ERROR_CODES_BY_QUEUE_RESULT[queueStatus.result] ?? 'RADIO_WRITE_FAILED';
      throw new AppError(code, `the radio refused the frame with result ${queueStatus.result}`);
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

  const writeSettings = adminMessages =>
    runSettingsTransaction({connection, random, device}, adminMessages);

  return {
    connect,
    disconnect: () => connection.close('disconnect was called'),
    isConnected: () => isHandshakeComplete && !connection.isClosed(),
    getInfo: () => getRadioInfo(device),
    writeFrame,
    readQueueLength,
    writeSetup: role => writeSettings(createSetupMessages(device, role)),
    writePin: pin => writeSettings([createPinMessage(device, pin)]),
  };
};
