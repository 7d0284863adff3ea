// A simulated radio's settings have the form of the client's INITIAL_DEVICE_STATE.
import {hex} from '@scure/base';

import {
  DEVICE_ROLE,
  MODEM_PRESET,
  REBROADCAST_MODE,
  REGION,
} from '../../../../src/radio/meshtastic/configMessages';
import {
  INITIAL_DEVICE_STATE,
  reduceDeviceState,
} from '../../../../src/radio/meshtastic/deviceState';
import {FromRadio} from '../../../../src/radio/meshtastic/messages';
import {decodeMessage, encodeMessage} from '../../../../src/radio/meshtastic/protobufCodec';

export const hasRegion = settings => Boolean(settings.config.lora.region);

export const isFirmware27 = settings => settings.metadata.firmwareVersion.startsWith('2.7.');

const listSectionMessages = (group, sections) =>
  Object.entries(sections).map(([name, section]) => ({[group]: {[name]: section}}));

/** Lists the FromRadio messages that describe `settings`, in the order of a config dump. */
export const listSettingsMessages = ({
  nodeNumber,
  nodeCount,
  user,
  metadata,
  channels,
  config,
  moduleConfig,
}) => [
  {myInfo: {nodeNumber, nodeCount}},
  {nodeInfo: {nodeNumber, user}},
  {metadata},
  ...Object.values(channels).map(channel => ({channel})),
  ...listSectionMessages('config', config),
  ...listSectionMessages('moduleConfig', moduleConfig),
];

/** Returns FromRadio messages in hex, which survive the preview's JSON snapshots. */
export const encodeSettings = settings =>
  listSettingsMessages(settings).map(message => hex.encode(encodeMessage(FromRadio, message)));

export const decodeSettings = hexMessages =>
  hexMessages
    .map(text => decodeMessage(FromRadio, hex.decode(text)))
    .reduce(reduceDeviceState, INITIAL_DEVICE_STATE);

const applyConfig = (settings, sections) => {
  const config = {...settings.config, ...sections};
  const isNewlyHidden =
    config.device.role === DEVICE_ROLE.CLIENT_HIDDEN &&
    settings.config.device.role !== DEVICE_ROLE.CLIENT_HIDDEN;
  if (isNewlyHidden) {
    config.device = {...config.device, rebroadcastMode: REBROADCAST_MODE.LOCAL_ONLY};
  }
  // With its first region, firmware 2.8 generates a key pair and derives a node number from it.
  const isRenumbered = !isFirmware27(settings) && !hasRegion(settings) && hasRegion({config});
  return {...settings, config, nodeNumber: settings.nodeNumber + Number(isRenumbered)};
};

/** Returns `settings` after one AdminMessage. */
export const applyAdminMessage = (settings, {setOwner, setChannel, setConfig, setModuleConfig}) => {
  if (setOwner) {
    return {...settings, user: setOwner};
  }
  if (setConfig) {
    return applyConfig(settings, setConfig);
  }
  return reduceDeviceState(settings, {channel: setChannel, moduleConfig: setModuleConfig});
};

/** Returns the `role` of a radio that runs on `settings`, or null if it cannot reach the mesh. */
export const getMeshRole = ({channels, config: {lora, device}}) => {
  const isOnMesh =
    channels[0].settings.name === 'Ridgecall' &&
    lora.region === REGION.EU_868 &&
    lora.modemPreset === MODEM_PRESET.MEDIUM_FAST &&
    !lora.frequencyOffset;
  if (!isOnMesh) {
    return null;
  }
  return device.role === DEVICE_ROLE.ROUTER_LATE ? 'repeater' : 'member';
};
