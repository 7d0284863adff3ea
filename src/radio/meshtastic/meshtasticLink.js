import {createNanoEvents} from 'nanoevents';

import AppError from '../../AppError';
import {SECOND_MS} from '../../timeUnits';
import {createClient} from './client';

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

/**
 * The RadioLink for radios with stock Meshtastic firmware.
 *
 * @param {{transport: ByteTransport, clock: object, random: object}} dependencies
 * @returns {import('../radioLink').RadioLink}
 */
export const createMeshtasticLink = ({transport, clock, random}) => {
  const events = createNanoEvents();
  let client = null;

  const startScan = ({onRadio, onError}) => {
    const reportTimesById = new Map();
    const reportRadio = radio => {
      const elapsedMs = clock.getTime() - (reportTimesById.get(radio.id) ?? -Infinity);
      if (elapsedMs >= SCAN_REPORT_INTERVAL_MS) {
        reportTimesById.set(radio.id, clock.getTime());
        onRadio(radio);
      }
    };
    return transport.startScan({onRadio: reportRadio, onError});
  };

  const connect = (radioId, {isReconnection = false} = {}) => {
    client?.disconnect();
    client = createClient({transport, clock, random, events});
    return client.connect(radioId, {isReconnection});
  };

  const getConnectedClient = () => {
    if (!client?.isConnected()) {
      throw new AppError('RADIO_NOT_CONNECTED', 'no radio is connected');
    }
    return client;
  };

  return {
    watchBluetoothState: listener => transport.watchBluetoothState(listener),
    startScan,
    connect,
    disconnect: async () => client?.disconnect(),
    readInfo: async () => getConnectedClient().getInfo(),
    writeSetup: async role => getConnectedClient().writeSetup(role),
    writePin: async pin => getConnectedClient().writePin(pin),
    writeFrame: async (frame, options = {}) => getConnectedClient().writeFrame(frame, options),
    readQueueLength: async () => getConnectedClient().readQueueLength(),
    on: (eventName, listener) => events.on(eventName, listener),
  };
};
