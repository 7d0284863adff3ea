import memoize from 'lodash/memoize';

import {CHANNEL_ROLE, REGION} from '../../../../src/radio/meshtastic/configMessages';
import {HARDWARE_MODEL} from '../../../../src/radio/meshtastic/messages';
import {
  createLabelMessage,
  createPinMessage,
  createPrimaryChannelMessage,
  createSetupMessages,
  SETUP_MARKER,
} from '../../../../src/radio/meshtastic/radioSettings';
import {splitRadioName} from '../../../../src/radio/rules/label';
import {FIRMWARE_2_7, FIRMWARE_2_8} from '../../../fixtures/radio/transcripts';
import {applyAdminMessage, decodeSettings} from './settings';

/** The PIN of a radio that is added to the mesh with a `role` and no `history`. */
export const INITIAL_PIN = 705318;

const HARDWARE_MODELS = {
  T1000_E: HARDWARE_MODEL.TRACKER_T1000_E,
  WISMESH_TAG: HARDWARE_MODEL.WISMESH_TAG,
};
const ROUTER_ROLE = 2;
const FACTORY_BUZZER_SETTINGS = {
  usePwm: true,
  outputBuzzer: 25,
  alertMessageBuzzer: true,
  nagTimeout: 15,
};

// The recordings are from Linux. The defaults for both radio models also enable the buzzer.
const getFactorySettings = memoize(transcript =>
  applyAdminMessage(decodeSettings(transcript.factoryDump.responses), {
    setModuleConfig: {externalNotification: {...FACTORY_BUZZER_SETTINGS, enabled: true}},
  }),
);

const listSetupMessages = (settings, role) => [
  ...createSetupMessages(settings, role),
  createPrimaryChannelMessage(SETUP_MARKER.FINISHED),
];

const listFormerOwnerMessages = ({config}) => [
  {setOwner: {longName: 'Jane Doe 555-0100', shortName: 'JD'}},
  {setChannel: {index: 2, role: CHANNEL_ROLE.SECONDARY, settings: {name: 'Club'}}},
  {setConfig: {device: {role: ROUTER_ROLE, buzzerMode: 1}}},
  {setConfig: {position: {...config.position, fixedPosition: true}}},
  {setConfig: {power: {...config.power, onBatteryShutdownAfterSecs: 3600}}},
  {setConfig: {security: {...config.security, adminKey: new Uint8Array(32).fill(1)}}},
  {setModuleConfig: {mqtt: {enabled: true}}},
  {setModuleConfig: {serial: {enabled: true}}},
  {setModuleConfig: {rangeTest: {enabled: true}}},
  {setModuleConfig: {neighborInfo: {enabled: true}}},
  {setModuleConfig: {statusMessage: {nodeStatus: 'Jane, 12 Main Street'}}},
  {setModuleConfig: {trafficManagement: {rateLimitMaxPackets: 10}}},
  {setModuleConfig: {meshBeacon: {flags: 3}}},
  {
    setConfig: {
      lora: {
        ...config.lora,
        region: REGION.EU_868,
        codingRate: 8,
        txPower: 2,
        frequencyOffset: 0.2,
        ignoreIncoming: Uint8Array.of(42),
      },
    },
  },
];

/** What has happened to a radio before it is added to the mesh. Each maps its factory settings. */
const RADIO_HISTORIES = {
  /** With `role: null`. It has been on the public mesh and has many changed settings. */
  formerOwner: settings => ({
    ...listFormerOwnerMessages(settings).reduce(applyAdminMessage, settings),
    nodeCount: 40,
  }),
  /** Release 1.0.0 set it up for `role`, which left its factory name and PIN, and no buzzer. */
  firstRelease: (settings, {role}) =>
    [
      ...listSetupMessages(settings, role),
      {setModuleConfig: {externalNotification: {...FACTORY_BUZZER_SETTINGS, enabled: false}}},
    ].reduce(applyAdminMessage, settings),
};

const applyCurrentSetup = (settings, {role}) => {
  const messages = [
    createLabelMessage(settings.user.shortName),
    createPinMessage(settings, INITIAL_PIN),
    ...listSetupMessages(settings, role),
  ];
  return messages.reduce(applyAdminMessage, settings);
};

const getFactoryOwner = name => {
  const {title, addressSuffix} = splitRadioName(name);
  const shortName = title === 'Meshtastic' ? addressSuffix.slice(1) : title;
  return {longName: `Meshtastic ${shortName}`, shortName};
};

/** Returns the settings of a radio whose `state` has no `savedSettings`. */
export const createInitialSettings = state => {
  const {firmwareVersion, model, name, role, history} = state;
  const factorySettings = {
    ...getFactorySettings(firmwareVersion.startsWith('2.7.') ? FIRMWARE_2_7 : FIRMWARE_2_8),
    user: getFactoryOwner(name),
    metadata: {
      firmwareVersion: `${firmwareVersion}.0000000`,
      hardwareModel: HARDWARE_MODELS[model],
    },
  };
  if (history) {
    return RADIO_HISTORIES[history](factorySettings, state);
  }
  return role ? applyCurrentSetup(factorySettings, state) : factorySettings;
};
