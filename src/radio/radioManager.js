import {createNanoEvents} from 'nanoevents';

import AppError from '../AppError';
import {createBuzzerChannels} from './buzzerChannels';
import {createLinkArbiter} from './linkArbiter';
import {createOwnFrameCounter} from './ownFrameCounter';
import {createPairedRadio} from './pairedRadio';
import {parseLabel, suggestLabel} from './rules/label';
import {generatePin, parsePin} from './rules/pin';
import {createFirmwareError, isFirmwareSupported} from './rules/support';

/**
 * @typedef {object} RadioState
 * @property {?import('./radioStore').PairedRadio} radio
 * @property {'none' | 'connecting' | 'connected' | 'bluetoothOff' | 'bluetoothDenied' |
 *   'needsSetup' | 'firmwareTooOld' | 'changingSettings'} connectionStatus
 * @property {Object<string, import('./radioStore').KnownRadio>} knownRadios By radio id.
 * @property {number} channelUtilizationPct From the last RadioTelemetry, or 0 after a disconnection.
 */

const assertFirmwareSupported = info => {
  if (!isFirmwareSupported(info)) {
    throw createFirmwareError(info);
  }
};

/**
 * The app's interface to its radios: the paired one, which reconnects automatically, and the
 * candidate that the user has selected in the pairing flow.
 *
 * Events: 'change' (RadioState), 'connect', 'disconnect', 'telemetry', 'trigger' and 'frame'. A radio
 * delivers each frame only once, so 'frame' also fires during a handshake and for a candidate.
 */
export const createRadioManager = ({radioLink, settingsStorage, scheduler, clock}) => {
  const events = createNanoEvents();
  const pairedRadio = createPairedRadio({radioLink, settingsStorage, scheduler, clock, events});
  const arbiter = createLinkArbiter({radioLink, pairedRadio});
  const ownFrameCounter = createOwnFrameCounter();
  const buzzerChannels = createBuzzerChannels({radioLink, pairedRadio, clock});
  const {store, getState, isConnected} = pairedRadio;
  // {id, name, info}, where `info` is its last RadioInfo.
  let candidate = null;
  let unsubscribers = null;

  const start = () =>
    arbiter.runSuspended(async () => {
      await store.loadRecords();
      unsubscribers ??= ['frame', 'trigger'].map(eventName =>
        radioLink.on(eventName, event => events.emit(eventName, event)),
      );
    });

  const stop = () => {
    candidate = null;
    arbiter.cancelOperations({includesWrites: true});
    return arbiter.runSuspended(async () => {
      await radioLink.disconnect();
      unsubscribers?.forEach(unsubscribe => unsubscribe());
      unsubscribers = null;
      await store.unloadRecords();
    });
  };

  const assertConnected = () => {
    if (!isConnected()) {
      throw new AppError(
        'RADIO_NOT_CONNECTED',
        `connectionStatus is ${getState().connectionStatus}`,
      );
    }
  };

  const getConnectedLink = () => {
    assertConnected();
    return radioLink;
  };

  /** Like RadioLink's, but here and in `readQueueLength` the length excludes relayed packets. */
  const writeFrame = async (frame, options) => {
    const {queueLength} = await getConnectedLink().writeFrame(frame, options);
    return {queueLength: ownFrameCounter.recordTotal(queueLength, 1)};
  };

  const readQueueLength = async () =>
    ownFrameCounter.recordTotal(await getConnectedLink().readQueueLength(), 0);

  const getCandidate = () => {
    if (!candidate) {
      throw new AppError('RADIO_NOT_CONNECTED', 'there is no candidate radio');
    }
    return candidate;
  };

  /** Writes the SettingsChanges `getChanges(radioInfo)` to `radio`. Resolves with its new RadioInfo. */
  const changeSettings = (radio, getChanges, onProgress) =>
    arbiter.runOperation({radioId: radio.id, isWrite: true}, async info => {
      assertFirmwareSupported(info);
      if (info.settingsErrorCode) {
        throw new AppError(info.settingsErrorCode, 'the settings of this radio cannot be changed');
      }
      const changes = getChanges(info);
      // Saved before the write, so that no interruption leaves a radio with a PIN that nobody has.
      if (changes.pin) {
        await store.savePossiblePin(radio.id, changes.pin);
      }
      const newInfo = await radioLink.writeSettings(changes, onProgress);
      store.recordInfo(radio, newInfo, {isCommitted: true});
      return newInfo;
    });

  /** Makes the scanned radio the candidate, and resolves with its RadioInfo. */
  const connectCandidate = ({id, name}) => {
    candidate = null;
    arbiter.cancelOperations();
    return arbiter.runOperation({radioId: id}, info => {
      candidate = {id, name, info};
      store.recordInfo(candidate, info);
      return info;
    });
  };

  const adoptRadio = async ({id, info}) => {
    assertFirmwareSupported(info);
    if (info.role !== 'member') {
      throw new AppError('RADIO_NEEDS_SETUP', `role must be 'member', got ${info.role}`);
    }
    await arbiter.runSuspended(async () => {
      await buzzerChannels.clearReplacedRadio(id);
      await store.savePairedRadio(id, info);
    });
  };

  /**
   * Resolves with the new RadioInfo. Without `pin`, a factory PIN is replaced by a random one and
   * any other is kept. With `adoptsRadio` it becomes the paired radio, even if released meanwhile.
   */
  const setUpCandidate = async (role, {label, pin, adoptsRadio = false, onProgress} = {}) => {
    const radio = getCandidate();
    const getChanges = info => ({
      role,
      label: label ?? suggestLabel(info, role),
      pin: pin ?? (info.hasFactoryPin ? generatePin() : info.pin),
      buzzerKeys: role === 'repeater' ? buzzerChannels.getKeys() : [],
    });
    radio.info = await changeSettings(radio, getChanges, onProgress);
    store.recordSetup(radio.id);
    if (adoptsRadio) {
      await adoptRadio(radio);
    }
    return radio.info;
  };

  /** Cancels a pending connection or beep, and waits for a set-up. Idempotent. */
  const releaseCandidate = () => {
    candidate = null;
    arbiter.cancelOperations();
    return arbiter.runExclusive(async () => {
      // A paired radio has already taken the link back.
      if (!getState().radio) {
        await radioLink.disconnect();
      }
    });
  };

  const forgetRadio = () =>
    arbiter.runSuspended(async () => {
      await buzzerChannels.clearPairedRadio();
      await store.deletePairedRadio();
      await radioLink.disconnect();
    });

  /** Resolves when the paired radio has rebooted with `changes`. */
  const changePairedRadio = async changes => {
    assertConnected();
    await changeSettings(getState().radio, () => changes);
  };

  return {
    start,
    stop,
    getState,
    isConnected,
    on: (eventName, listener) => events.on(eventName, listener),
    writeFrame,
    readQueueLength,
    playBeep: async () => getConnectedLink().playBeep(),
    setBuzzerChannels: buzzerChannels.setChannels,
    writeTrigger: async trigger => getConnectedLink().writeTrigger(trigger),
    stopBuzzer: async () => getConnectedLink().stopBuzzer(),
    changePin: async pinText => changePairedRadio({pin: parsePin(pinText)}),
    changeLabel: async labelText => changePairedRadio({label: parseLabel(labelText)}),
    forgetRadio,
    /** Reads `knownRadios` from storage, so it also works after a failed start. */
    readKnownRadios: async () => (await store.readRecords()).knownRadios,
    watchBluetoothState: listener => radioLink.watchBluetoothState(listener),
    startScan: listeners => radioLink.startScan(listeners),
    connectCandidate,
    playCandidateBeep: async () =>
      arbiter.runOperation({radioId: getCandidate().id}, () => radioLink.playBeep()),
    setUpCandidate,
    /** Makes the candidate the paired radio. */
    adoptCandidate: async () => adoptRadio(getCandidate()),
    releaseCandidate,
  };
};
