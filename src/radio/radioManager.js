import {Mutex} from 'async-mutex';
import {createNanoEvents} from 'nanoevents';

import AppError from '../AppError';
import {createCandidateRadio} from './candidateRadio';
import {createPairedRadio} from './pairedRadio';
import {parsePin} from './pin';

/**
 * @typedef {object} RadioState
 * @property {?PairedRadio} radio
 * @property {'none' | 'connecting' | 'connected' | 'bluetoothOff' | 'bluetoothDenied' |
 *   'needsSetup' | 'firmwareTooOld'} connectionStatus
 * @property {Object<string, {model: string, firmwareVersion: string}>} knownRadios
 *   By radio id. A scan cannot show these details, because radios do not advertise them.
 */

/**
 * @typedef {{id: string, name: string, model: string, firmwareVersion: string, batteryPct: ?number,
 *   isCharging: boolean, hasFactoryPin: boolean, lastSeenAt: number}} PairedRadio
 */

/**
 * The app's interface to the radio. `radioLink` serves either the paired radio, which reconnects
 * automatically, or a candidate from `connectCandidate` until it is adopted or released.
 *
 * Events: 'change' (RadioState), 'connect', 'disconnect', 'telemetry' and 'frame'. A radio delivers
 * each frame only once, so 'frame' also fires during a handshake and for a candidate.
 */
export const createRadioManager = ({radioLink, settingsStorage, scheduler, clock}) => {
  const events = createNanoEvents();
  const pairedRadio = createPairedRadio({radioLink, settingsStorage, scheduler, clock, events});
  const {store, getState, isConnected} = pairedRadio;
  // Serializes the operations that transfer radioLink between the paired radio and a candidate.
  const linkMutex = new Mutex();
  let candidate = null;
  let stopForwardingFrames = null;

  const forwardFrames = () => {
    stopForwardingFrames ??= radioLink.on('frame', event => events.emit('frame', event));
  };

  const releaseLink = async () => {
    if (!candidate) {
      await pairedRadio.suspendConnection();
      return;
    }
    candidate.dispose();
    candidate = null;
    await radioLink.disconnect();
  };

  const start = () =>
    linkMutex.runExclusive(async () => {
      await store.loadRecords();
      if (getState().radio) {
        forwardFrames();
        pairedRadio.resumeConnection();
      }
    });

  const stop = () =>
    linkMutex.runExclusive(async () => {
      await releaseLink();
      stopForwardingFrames?.();
      stopForwardingFrames = null;
      await store.unloadRecords();
    });

  const getConnectedLink = () => {
    if (!isConnected()) {
      throw new AppError(
        'RADIO_NOT_CONNECTED',
        `connectionStatus is ${getState().connectionStatus}`,
      );
    }
    return radioLink;
  };

  const getCandidate = () => {
    if (!candidate) {
      throw new AppError('RADIO_NOT_CONNECTED', 'there is no candidate radio');
    }
    return candidate;
  };

  /** Cancels the candidate's pending operation and resumes the paired radio. Idempotent. */
  const releaseCandidate = () =>
    linkMutex.runExclusive(async () => {
      if (candidate) {
        await releaseLink();
        pairedRadio.resumeConnection();
      }
    });

  /** Resolves with the RadioInfo and its support flags. A failure resumes the paired radio. */
  const connectCandidate = async ({id, name}) => {
    const newCandidate = await linkMutex.runExclusive(async () => {
      await releaseLink();
      forwardFrames();
      candidate = createCandidateRadio({radioLink, scheduler, id, name});
      return candidate;
    });
    try {
      const info = await newCandidate.connect();
      store.updateKnownRadio(id, info);
      return info;
    } catch (error) {
      if (candidate === newCandidate) {
        await releaseCandidate();
      }
      throw error;
    }
  };

  /** Makes the candidate the paired radio, and keeps its connection open. */
  const adoptCandidate = () =>
    linkMutex.runExclusive(async () => {
      const details = getCandidate().getMemberDetails();
      await store.savePairedRadio(details);
      const connectedInfo = candidate.isConnected() ? details : null;
      candidate.dispose();
      candidate = null;
      pairedRadio.resumeConnection(connectedInfo);
    });

  const forgetRadio = () =>
    linkMutex.runExclusive(async () => {
      await releaseLink();
      try {
        await store.savePairedRadio(null);
      } catch (error) {
        pairedRadio.resumeConnection();
        throw error;
      }
    });

  /** Changes the PIN of the candidate or, without one, of the paired radio. The radio reboots. */
  const changePin = async input => {
    const pin = parsePin(input);
    await (candidate ? candidate.changePin(pin) : getConnectedLink().writePin(pin));
  };

  return {
    start,
    stop,
    getState,
    isConnected,
    on: (eventName, listener) => events.on(eventName, listener),
    writeFrame: async (frame, options) => getConnectedLink().writeFrame(frame, options),
    readQueueLength: async () => getConnectedLink().readQueueLength(),
    watchBluetoothState: listener => radioLink.watchBluetoothState(listener),
    startScan: listeners => radioLink.startScan(listeners),
    connectCandidate,
    /** Reports 'writing', 'restarting' and 'verifying', and resolves with the new RadioInfo. */
    setUpCandidate: async (role, {onProgress} = {}) => getCandidate().setUp(role, onProgress),
    adoptCandidate,
    releaseCandidate,
    forgetRadio,
    changePin,
  };
};
