// The firmware's client API messages, reduced to the fields that Ridgecall reads or writes.
import {Channel, Config, ModuleConfig, User} from './configMessages';
import {defineMessage} from './protobufCodec';

export const BROADCAST_ADDRESS = 0xffffffff;
export const PORT = {TEXT: 1, ROUTING: 5, ADMIN: 6, TELEMETRY: 67, PRIVATE: 256};
export const PRIORITY = {HIGH: 100, ALERT: 110};
export const ROUTING_ERROR = {NONE: 0, NO_RESPONSE: 8};
export const QUEUE_RESULT = {ACCEPTED: 0, DUTY_CYCLE_LIMIT: 9, QUEUE_FULL: 32};
export const HARDWARE_MODEL = {TRACKER_T1000_E: 71, WISMESH_TAG: 105};

const Data = defineMessage({
  port: [1, 'int32'],
  payload: [2, 'bytes'],
  wantResponse: [3, 'bool'],
  requestId: [6, 'fixed32'],
});

const MeshPacket = defineMessage({
  from: [1, 'fixed32'],
  to: [2, 'fixed32'],
  channelIndex: [3, 'uint32'],
  decoded: [4, Data],
  id: [6, 'fixed32'],
  rxTimeSeconds: [7, 'fixed32'],
  hopLimit: [9, 'uint32'],
  priority: [11, 'int32'],
  hopStart: [15, 'uint32'],
});

const QueueStatus = defineMessage({
  result: [1, 'int32'],
  freeCount: [2, 'uint32'],
  capacity: [3, 'uint32'],
  packetId: [4, 'uint32'],
});

const DeviceMetrics = defineMessage({
  batteryLevel: [1, 'uint32'],
  channelUtilization: [3, 'float'],
  uptimeSeconds: [5, 'uint32'],
});

const NodeInfo = defineMessage({
  nodeNumber: [1, 'uint32'],
  user: [2, User],
  deviceMetrics: [6, DeviceMetrics],
});

const DeviceMetadata = defineMessage({
  firmwareVersion: [1, 'string'],
  hardwareModel: [9, 'int32'],
});

export const Routing = defineMessage({errorReason: [3, 'int32']});

export const Telemetry = defineMessage({deviceMetrics: [2, DeviceMetrics]});

export const ToRadio = defineMessage({
  packet: [1, MeshPacket],
  wantConfigId: [3, 'uint32'],
  heartbeat: [7, defineMessage({nonce: [1, 'uint32']})],
});

export const FromRadio = defineMessage({
  packet: [2, MeshPacket],
  myInfo: [3, defineMessage({nodeNumber: [1, 'uint32'], nodeCount: [15, 'uint32']})],
  nodeInfo: [4, NodeInfo],
  config: [5, Config],
  configCompleteId: [7, 'uint32'],
  moduleConfig: [9, ModuleConfig],
  channel: [10, Channel],
  queueStatus: [11, QueueStatus],
  metadata: [13, DeviceMetadata],
});
