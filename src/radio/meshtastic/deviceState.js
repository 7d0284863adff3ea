import {PORT, Telemetry} from './messages';
import {decodeMessage} from './protobufCodec';

/** What a radio has reported about itself. It holds channel keys: never log or persist it. */
export const INITIAL_DEVICE_STATE = {
  nodeNumber: null,
  // The number of radios in its node database, itself included.
  nodeCount: 0,
  user: null,
  metadata: null,
  metrics: null,
  // Only from telemetry packets, because the metrics in the config dump can predate a reboot.
  uptimeSeconds: null,
  channels: {},
  config: {},
  moduleConfig: {},
};

const decodeOwnMetrics = (device, packet) =>
  packet?.decoded?.port === PORT.TELEMETRY && packet.from === device.nodeNumber
    ? decodeMessage(Telemetry, packet.decoded.payload)?.deviceMetrics
    : undefined;

/** Returns the state of `device` after one FromRadio message. */
export const reduceDeviceState = (device, message) => {
  const {myInfo, nodeInfo, metadata, channel, config, moduleConfig, packet} = message;
  if (myInfo) {
    return {...device, nodeNumber: myInfo.nodeNumber, nodeCount: myInfo.nodeCount};
  }
  if (nodeInfo?.nodeNumber === device.nodeNumber) {
    return {...device, user: nodeInfo.user, metrics: nodeInfo.deviceMetrics};
  }
  if (metadata) {
    return {...device, metadata};
  }
  if (channel) {
    return {...device, channels: {...device.channels, [channel.index]: channel}};
  }
  if (config) {
    return {...device, config: {...device.config, ...config}};
  }
  if (moduleConfig) {
    return {...device, moduleConfig: {...device.moduleConfig, ...moduleConfig}};
  }
  const metrics = decodeOwnMetrics(device, packet);
  return metrics ? {...device, metrics, uptimeSeconds: metrics.uptimeSeconds} : device;
};
