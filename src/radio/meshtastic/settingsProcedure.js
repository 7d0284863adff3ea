import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';

import AppError from '../../AppError';
import {SECOND_MS} from '../../timeUnits';
import {waitWithTimeout} from '../../waitWithTimeout';
import {isConnectionLoss} from './client';
import {getRadioInfo} from './radioInfo';
import {
  createLabelMessage,
  createPinMessage,
  createPrimaryChannelMessage,
  createSectionMessage,
  createSetupMessages,
  getLabel,
  getReportedRole,
  isSectionDifferent,
  SETUP_MARKER,
  STANDALONE_SECTIONS,
} from './radioSettings';

const MAX_ATTEMPT_COUNT = 3;
const MAX_RECONNECTION_COUNT = 3;
// The firmware reboots 7 s after a commit, and version 2.7 accepts a connection in the meantime.
// The phone notices the reboot only after the Bluetooth supervision timeout.
const MAX_REBOOT_DELAY_MS = 15 * SECOND_MS;

/**
 * A change that ends in a reboot.
 *
 * @typedef {object} Step
 * @property {(device: object) => object[]} createMessages The last AdminMessage reboots the radio.
 * @property {(device: object) => boolean} isApplied
 */

const createTransactionStep = ({role, label, pin}) => ({
  createMessages: device => [
    {beginEditSettings: true},
    ...(label ? [createLabelMessage(label)] : []),
    ...(pin ? [createPinMessage(device, pin)] : []),
    ...(role ? createSetupMessages(device, role) : []),
    {commitEditSettings: true},
  ],
  isApplied: device =>
    (!label || getLabel(device) === label) &&
    (!pin || getRadioInfo(device).pin === pin) &&
    (!role || getReportedRole(device) === role),
});

const createSectionStep = section => ({
  createMessages: device => [createSectionMessage(device, section)],
  isApplied: device => !isSectionDifferent(device, section),
});

// A radio relays the direct messages of the nodes that it knows, and drops the packets of ignored
// ones. The result cannot be checked, because it records new nodes as soon as it has rebooted.
const NODE_RESET_STEP = {createMessages: () => [{nodedbReset: false}], isApplied: () => true};

const listSteps = (device, changes) => {
  const transactionStep = createTransactionStep(changes);
  if (!changes.role) {
    return [transactionStep];
  }
  // These follow a commit, which also closes any transaction that an interruption has left open.
  const sectionSteps = STANDALONE_SECTIONS.filter(section =>
    isSectionDifferent(device, section),
  ).map(createSectionStep);
  if (device.nodeCount <= 1) {
    return [transactionStep, ...sectionSteps];
  }
  // A repeater would keep its favorite nodes through the reset, so it gets its role afterward.
  const memberSteps = [
    createTransactionStep({...changes, role: 'member'}),
    NODE_RESET_STEP,
    ...sectionSteps,
  ];
  return changes.role === 'member' ? memberSteps : [...memberSteps, transactionStep];
};

const readSessionPasskey = async client =>
  (await client.sendAdminMessage({getOwnerRequest: true}))?.sessionPasskey;

/**
 * Whether the radio has booted since it had `earlierPasskey`, `elapsedMs` ago. Neither sign is
 * enough alone: the passkey also changes every 150 s, and on firmware 2.7 the uptime lags by 60 s.
 */
const hasRebooted = async (client, earlierPasskey, elapsedMs) => {
  // The response also follows that to the handshake's telemetry request, which has the uptime.
  const passkey = await readSessionPasskey(client);
  const {uptimeSeconds} = client.getDevice();
  return (
    !isEqual(passkey, earlierPasskey) &&
    uptimeSeconds !== null &&
    uptimeSeconds * SECOND_MS <= elapsedMs
  );
};

/** The firmware disconnects before it acknowledges a reboot, so a loss is no failure. */
const ignoreConnectionLoss = error => {
  if (!isConnectionLoss(error)) {
    throw error;
  }
};

const sendAdminMessages = async (client, adminMessages) => {
  for (const adminMessage of adminMessages) {
    await client.sendAdminMessage(adminMessage);
  }
};

/** Implements RadioLink's `writeSettings` on a connected `session` of meshtasticLink.js. */
export const runSettingsProcedure = async ({session, clock, changes, onProgress = noop}) => {
  const {getClient} = session;

  /** Resolves with whether the radio has rebooted since `startTime`, when it had `passkey`. */
  const waitForReboot = async (passkey, startTime) => {
    for (let count = 0; count < MAX_RECONNECTION_COUNT; count++) {
      if (!(await waitWithTimeout(getClient().waitUntilClosed(), MAX_REBOOT_DELAY_MS, clock))) {
        return false;
      }
      await session.reconnect();
      const elapsedMs = clock.getTime() - startTime;
      if (await hasRebooted(getClient(), passkey, elapsedMs).catch(ignoreConnectionLoss)) {
        return true;
      }
    }
    return false;
  };

  const attemptStep = async ({createMessages, isApplied}) => {
    const startTime = clock.getTime();
    const passkey = await readSessionPasskey(getClient());
    const adminMessages = createMessages(getClient().getDevice());
    await sendAdminMessages(getClient(), adminMessages).catch(ignoreConnectionLoss);
    onProgress('restarting');
    return (await waitForReboot(passkey, startTime)) && isApplied(getClient().getDevice());
  };

  const runStep = async step => {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      if (await attemptStep(step)) {
        return;
      }
    }
    throw new AppError(
      'RADIO_SETUP_FAILED',
      `no reboot with the new settings in ${MAX_ATTEMPT_COUNT} attempts`,
    );
  };

  onProgress('writing');
  for (const step of listSteps(getClient().getDevice(), changes)) {
    await runStep(step);
  }
  onProgress('verifying');
  if (changes.role) {
    // Outside a transaction, a channel is saved at once and causes no reboot.
    await getClient().writeBuzzerChannels({keys: changes.buzzerKeys ?? [], isMuted: true});
    await getClient().sendAdminMessage(createPrimaryChannelMessage(SETUP_MARKER.FINISHED));
  }
  return getRadioInfo(getClient().getDevice());
};
