import {utf8ToBytes} from '@noble/hashes/utils.js';

import {DEVICE_ROLE, REBROADCAST_MODE} from '../../../../src/radio/meshtastic/configMessages';
import {getAdvertisedName} from '../../../../src/radio/rules/label';
import {MINUTE_MS, SECOND_MS} from '../../../../src/timeUnits';
import {createInitialSettings} from './initialSettings';
import {
  applyAdminMessage,
  decodeSettings,
  encodeSettings,
  getMeshRole,
  isFirmware27,
} from './settings';

const PASSKEY_LIFETIME_MS = 150 * SECOND_MS;
const TRANSACTION_IDLE_TIMEOUT_MS = MINUTE_MS;
const TEXT_RATE_LIMIT_MS = 2 * SECOND_MS;
// A radio that knows other nodes has one favorite among them.
const NODE_COUNT_WITH_FAVORITE = 2;

/**
 * The settings and the admin module of Meshtastic 2.7.26 or 2.8.4, from one boot to the next.
 * A write changes the settings in RAM, which the phone reads. Only saved ones apply on air.
 */
export const bootFirmware = ({clock, bootTime, hardware}) => {
  const {savedSettings} = hardware.getState();
  let settings = savedSettings
    ? decodeSettings(savedSettings)
    : createInitialSettings(hardware.getState());
  // The time of the last write of the open edit transaction, or null.
  let transactionUsedAt = null;
  let passkeyCreatedAt = bootTime;
  // The radio's clock minus the simulation's, or null until a phone has set it.
  let clockOffsetMs = null;
  let lastTextAt = -Infinity;

  const incrementCounter = name => hardware.updateState({[name]: hardware.getState()[name] + 1});

  const saveSettings = () =>
    hardware.updateState({
      savedSettings: encodeSettings(settings),
      role: getMeshRole(settings),
      name: getAdvertisedName(hardware.getState().name, settings.user.shortName),
    });

  // On firmware 2.7 the Bluetooth stack resumes advertising after the disconnection.
  const disableBluetooth = () =>
    hardware.disconnectPhone({keepsAdvertising: isFirmware27(settings)});

  const reboot = () => {
    hardware.scheduleReboot();
    disableBluetooth();
  };

  const commitTransaction = () => {
    transactionUsedAt = null;
    saveSettings();
    reboot();
  };

  // Firmware 2.8 saves an abandoned transaction without a reboot. On 2.7 it stays open.
  const expireTransaction = () => {
    const isIdle =
      transactionUsedAt !== null &&
      clock.getTime() - transactionUsedAt >= TRANSACTION_IDLE_TIMEOUT_MS;
    if (isIdle && !isFirmware27(settings)) {
      transactionUsedAt = null;
      saveSettings();
    }
  };

  const resetNodes = keepsFavorites => {
    const isRepeater = settings.config.device.role === DEVICE_ROLE.ROUTER_LATE;
    const maxNodeCount = keepsFavorites || isRepeater ? NODE_COUNT_WITH_FAVORITE : 1;
    settings = {...settings, nodeCount: Math.min(settings.nodeCount, maxNodeCount)};
    saveSettings();
    reboot();
  };

  const writeSetting = adminMessage => {
    settings = applyAdminMessage(settings, adminMessage);
    if (transactionUsedAt === null) {
      saveSettings();
      if (!adminMessage.setChannel) {
        reboot();
      }
      return;
    }
    transactionUsedAt = clock.getTime();
    const {mqtt, serial} = adminMessage.setModuleConfig ?? {};
    if ((mqtt || serial) && isFirmware27(settings)) {
      disableBluetooth();
    }
  };

  const getSessionPasskey = () => {
    if (clock.getTime() - passkeyCreatedAt > PASSKEY_LIFETIME_MS) {
      passkeyCreatedAt = clock.getTime();
    }
    return utf8ToBytes(passkeyCreatedAt.toString(36));
  };

  /** Returns the AdminMessage that answers a get request. */
  const handleAdminMessage = adminMessage => {
    expireTransaction();
    if (adminMessage.getOwnerRequest) {
      return {sessionPasskey: getSessionPasskey()};
    }
    if (adminMessage.setTimeOnly) {
      clockOffsetMs = adminMessage.setTimeOnly * SECOND_MS - clock.getTime();
    } else if (adminMessage.sendInputEvent) {
      hardware.handleInputEvent(adminMessage.sendInputEvent.eventCode);
    } else if (adminMessage.beginEditSettings) {
      transactionUsedAt = clock.getTime();
    } else if (adminMessage.commitEditSettings) {
      commitTransaction();
    } else if (adminMessage.nodedbReset !== undefined) {
      resetNodes(adminMessage.nodedbReset);
    } else if (applyAdminMessage(settings, adminMessage) !== settings) {
      writeSetting(adminMessage);
    }
    return null;
  };

  /** Returns false for a text from the phone that the firmware drops while reporting it as queued. */
  const admitTextPacket = () => {
    if (clock.getTime() - lastTextAt < TEXT_RATE_LIMIT_MS) {
      return false;
    }
    lastTextAt = clock.getTime();
    return true;
  };

  const getUptimeSeconds = () => {
    const uptimeMs = clock.getTime() - bootTime;
    // Firmware 2.7 updates its uptime only with its telemetry.
    const lagMs = isFirmware27(settings) ? uptimeMs % MINUTE_MS : 0;
    return Math.floor((uptimeMs - lagMs) / SECOND_MS);
  };

  return {
    getSettings: () => settings,
    acceptsAdminMessages: () =>
      !settings.config.security.isManaged &&
      settings.config.device.rebroadcastMode !== REBROADCAST_MODE.KNOWN_ONLY,
    handleAdminMessage,
    admitTextPacket,
    saveAdminMessages: adminMessages => {
      settings = adminMessages.reduce(applyAdminMessage, settings);
      saveSettings();
    },
    getUptimeSeconds,
    /** Returns the radio's time of `ageMs` ago, or 0 if its clock is not set. */
    getTimeSeconds: ageMs =>
      clockOffsetMs === null
        ? 0
        : Math.floor((clock.getTime() + clockOffsetMs - ageMs) / SECOND_MS),
    countOffMeshFrame: () => incrementCounter('offMeshFrameCount'),
  };
};
