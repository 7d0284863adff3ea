import {createNanoEvents} from 'nanoevents';

import AppError from '../../AppError';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {waitWithTimeout} from '../../waitWithTimeout';
import {createClient} from './client';
import {getRadioInfo} from './radioInfo';
import {runSettingsProcedure} from './settingsProcedure';

/**
 * Carries one protobuf per write and per read. Failures are AppErrors.
 *
 * @typedef {object} ByteTransport
 * @property {Function} watchBluetoothState As in RadioLink.
 * @property {Function} startScan As in RadioLink.
 * @property {(radioId: string, options: ConnectOptions) => Promise<void>} connect
 * @property {() => Promise<void>} disconnect
 *   Ends the connection or the pending attempt. Also required after a failure or a loss.
 * @property {(bytes: Uint8Array) => Promise<void>} writeMessage Writes one ToRadio message.
 * @property {() => Promise<Uint8Array>} readMessage
 *   Removes one FromRadio message from the radio. The result is empty if there is none.
 */

/**
 * @typedef {object} ConnectOptions
 * @property {boolean} isReconnection As in RadioLink.
 * @property {(bytes: Uint8Array) => void} onFirstMessage
 *   Gets the FromRadio message, if any, that connecting has removed from the radio.
 * @property {() => void} onMessageAvailable
 * @property {() => void} onDisconnect
 */

// A radio advertises up to 50 times a second, which is more than a list should render.
const SCAN_REPORT_INTERVAL_MS = SECOND_MS;
const REBOOT_TIMEOUT_MS = MINUTE_MS;
const RETRY_DELAY_MS = SECOND_MS;

/** The link's use of `radioId` until `close`. It has a new client after each reboot. */
const createSession = (radioId, dependencies) => {
  const {clock} = dependencies;
  let client = createClient(dependencies);
  let isClosed = false;

  const close = () => {
    isClosed = true;
    return client.disconnect();
  };

  const retryUntilConnected = async () => {
    while (!client.isConnected()) {
      if (isClosed) {
        throw new AppError('RADIO_CONNECTION_FAILED', 'disconnect was called during a reboot');
      }
      client = createClient(dependencies);
      try {
        await client.connect(radioId, {isReconnection: true});
      } catch (error) {
        // An attempt can fail while the radio boots.
        if (isClosed || error.code !== 'RADIO_CONNECTION_FAILED') {
          throw error;
        }
        await new Promise(resolve => clock.setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  };

  const reconnect = async () => {
    if (!(await waitWithTimeout(retryUntilConnected(), REBOOT_TIMEOUT_MS, clock))) {
      await close();
      throw new AppError('RADIO_RESTART_TIMEOUT', `no reconnection within ${REBOOT_TIMEOUT_MS} ms`);
    }
  };

  return {radioId, getClient: () => client, reconnect, close};
};

/**
 * The RadioLink for radios with stock Meshtastic firmware.
 *
 * @param {{transport: ByteTransport, clock: object, random: object}} dependencies
 * @returns {import('../radioLink').RadioLink}
 */
export const createMeshtasticLink = ({transport, clock, random}) => {
  const events = createNanoEvents();
  let session = null;

  const startScan = ({onRadio, onError}) => {
    const reportTimesById = new Map();
    const reportRadio = radio => {
      const elapsedMs = clock.getTime() - (reportTimesById.get(radio.id) ?? -Infinity);
      // A negative `elapsedMs` means that the clock was set back.
      if (Math.abs(elapsedMs) >= SCAN_REPORT_INTERVAL_MS) {
        reportTimesById.set(radio.id, clock.getTime());
        onRadio(radio);
      }
    };
    return transport.startScan({onRadio: reportRadio, onError});
  };

  const connect = (radioId, {isReconnection = false} = {}) => {
    session?.close();
    session = createSession(radioId, {transport, clock, random, events});
    return session.getClient().connect(radioId, {isReconnection});
  };

  const getConnectedRadioId = () => (session?.getClient().isConnected() ? session.radioId : null);

  const getConnectedSession = () => {
    if (getConnectedRadioId() === null) {
      throw new AppError('RADIO_NOT_CONNECTED', 'no radio is connected');
    }
    return session;
  };

  const getConnectedClient = () => getConnectedSession().getClient();

  return {
    watchBluetoothState: listener => transport.watchBluetoothState(listener),
    startScan,
    connect,
    disconnect: async () => session?.close(),
    getConnectedRadioId,
    getInfo: () => getRadioInfo(getConnectedClient().getDevice()),
    writeSettings: async (changes, onProgress) =>
      runSettingsProcedure({session: getConnectedSession(), clock, changes, onProgress}),
    playBeep: async () => getConnectedClient().playBeep(),
    writeBuzzerChannels: async channels => getConnectedClient().writeBuzzerChannels(channels),
    writeTrigger: async trigger => getConnectedClient().writeTrigger(trigger),
    stopBuzzer: async () => getConnectedClient().stopBuzzer(),
    writeFrame: async (frame, options = {}) => getConnectedClient().writeFrame(frame, options),
    readQueueLength: async () => getConnectedClient().readQueueLength(),
    on: (eventName, listener) => events.on(eventName, listener),
  };
};
