import {findChannelIndex, getChannelKey} from '../../../../src/radio/meshtastic/buzzerSettings';
import {AdminMessage} from '../../../../src/radio/meshtastic/configMessages';
import {
  BROADCAST_ADDRESS,
  FromRadio,
  PORT,
  QUEUE_RESULT,
  Routing,
  ROUTING_ERROR,
  Telemetry,
  ToRadio,
} from '../../../../src/radio/meshtastic/messages';
import {decodeMessage, encodeMessage} from '../../../../src/radio/meshtastic/protobufCodec';
import {MAX_PACKET_COUNT} from '../transmitQueue';
import {hasRegion, isFirmware27, listSettingsMessages} from './settings';

const TRANSMITTER_DISABLED_RESULT = 34;
const UNKNOWN_DESTINATION_ERROR = 39;
const CHARGING_BATTERY_LEVEL = 101;
const QUEUE_RESULTS_BY_ERROR_CODE = {
  RADIO_DUTY_CYCLE: QUEUE_RESULT.DUTY_CYCLE_LIMIT,
  RADIO_QUEUE_FULL: QUEUE_RESULT.QUEUE_FULL,
  RADIO_WRITE_FAILED: TRANSMITTER_DISABLED_RESULT,
};
const MODULES_OMITTED_BY_2_7 = ['statusMessage', 'trafficManagement', 'meshBeacon'];

const listDumpMessages = settings => {
  const omittedNames = isFirmware27(settings) ? MODULES_OMITTED_BY_2_7 : [];
  return listSettingsMessages(settings).filter(
    ({moduleConfig = {}}) => !omittedNames.some(name => name in moduleConfig),
  );
};

/** The firmware's end of one Bluetooth connection to `radio`: ToRadio bytes in, FromRadio bytes out. */
export const openPhoneApi = (radio, {onMessageAvailable, onDisconnect}) => {
  // The config dump and the queue statuses are read before any packet.
  const responses = [];
  const packets = [];

  const pushPacket = packet => {
    packets.push({packet});
    onMessageAvailable();
  };

  const pushLocalPacket = (port, payload, requestId) =>
    pushPacket({from: firmware.getSettings().nodeNumber, decoded: {port, payload, requestId}});

  const pushFrame = ({frame, hopCount, ageMs}) =>
    pushPacket({
      to: BROADCAST_ADDRESS,
      decoded: {port: PORT.PRIVATE, payload: frame},
      rxTimeSeconds: firmware.getTimeSeconds(ageMs),
      hopStart: hopCount,
    });

  const pushTrigger = ({key, payload}) =>
    pushPacket({
      to: BROADCAST_ADDRESS,
      channelIndex: findChannelIndex(firmware.getSettings(), key),
      decoded: {port: PORT.TEXT, payload},
    });

  const pushTelemetry = ({batteryPct, isCharging, channelUtilizationPct}, requestId) => {
    const deviceMetrics = {
      batteryLevel: isCharging ? CHARGING_BATTERY_LEVEL : batteryPct,
      channelUtilization: channelUtilizationPct,
      uptimeSeconds: firmware.getUptimeSeconds(),
    };
    pushLocalPacket(PORT.TELEMETRY, encodeMessage(Telemetry, {deviceMetrics}), requestId);
  };

  const session = radio.openSession({
    onFrame: pushFrame,
    onTrigger: pushTrigger,
    onTelemetry: pushTelemetry,
    onDisconnect,
  });
  const {firmware} = session;

  const pushQueueStatus = (packetId, result = QUEUE_RESULT.ACCEPTED) => {
    const freeCount = MAX_PACKET_COUNT - session.getQueueLength();
    responses.push({queueStatus: {packetId, result, freeCount, capacity: MAX_PACKET_COUNT}});
  };

  /** Returns the result for the packet's QueueStatus. */
  const transmitFrame = ({decoded, channelIndex, hopLimit, priority}) => {
    // A region in RAM enables the transmitter, which stays on the frequency of the saved settings.
    if (session.getState().role === null && hasRegion(firmware.getSettings())) {
      firmware.countOffMeshFrame();
      return QUEUE_RESULT.ACCEPTED;
    }
    try {
      const channelKey = getChannelKey(firmware.getSettings(), channelIndex);
      session.sendFrame(decoded.payload, {hopLimit, priority, channelKey});
      return QUEUE_RESULT.ACCEPTED;
    } catch (error) {
      if (!(error.code in QUEUE_RESULTS_BY_ERROR_CODE)) {
        throw error;
      }
      return QUEUE_RESULTS_BY_ERROR_CODE[error.code];
    }
  };

  const handleAdminPacket = ({id, to, decoded}) => {
    const pushRouting = errorReason =>
      pushLocalPacket(PORT.ROUTING, encodeMessage(Routing, {errorReason}), id);
    if (to !== firmware.getSettings().nodeNumber) {
      pushRouting(UNKNOWN_DESTINATION_ERROR);
      return;
    }
    const response = firmware.handleAdminMessage(decodeMessage(AdminMessage, decoded.payload));
    const {nodeNumber, nodeCount} = firmware.getSettings();
    if (response) {
      pushLocalPacket(PORT.ADMIN, encodeMessage(AdminMessage, response), id);
    } else if (nodeNumber !== to) {
      pushRouting(ROUTING_ERROR.NO_RESPONSE);
      packets.push({myInfo: {nodeNumber, nodeCount}});
    } else if (decoded.wantResponse) {
      pushRouting(ROUTING_ERROR.NONE);
    }
  };

  const handlePacket = packet => {
    const {port} = packet.decoded;
    if (port === PORT.PRIVATE || (port === PORT.TEXT && firmware.admitTextPacket())) {
      pushQueueStatus(packet.id, transmitFrame(packet));
      return;
    }
    // The firmware gives an id to a packet that has none.
    pushQueueStatus(packet.id || 1);
    if (port === PORT.TELEMETRY) {
      pushTelemetry(session.getTelemetry(), packet.id);
    } else if (port === PORT.ADMIN && firmware.acceptsAdminMessages()) {
      handleAdminPacket(packet);
    }
  };

  const writeMessage = bytes => {
    const {wantConfigId, heartbeat, packet} = decodeMessage(ToRadio, bytes);
    if (wantConfigId) {
      responses.push(...listDumpMessages(firmware.getSettings()), {configCompleteId: wantConfigId});
      session.drainBuffer();
    } else if (heartbeat) {
      pushQueueStatus(0);
    } else {
      handlePacket(packet);
    }
  };

  const readMessage = () => encodeMessage(FromRadio, responses.shift() ?? packets.shift() ?? {});

  return {writeMessage, readMessage, closeSession: session.closeSession};
};
