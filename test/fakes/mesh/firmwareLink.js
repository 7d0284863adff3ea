import {AdminMessage} from '../../../src/radio/meshtastic/configMessages';
import {createMeshtasticLink} from '../../../src/radio/meshtastic/meshtasticLink';
import {PORT, ToRadio} from '../../../src/radio/meshtastic/messages';
import {decodeMessage} from '../../../src/radio/meshtastic/protobufCodec';
import {createSeededRandom} from '../seededRandom';
import {createFakeBluetooth} from './fakeBluetooth';
import {openPhoneApi} from './firmware/phoneApi';
import {addLinkControls} from './linkControls';

// Packet ids have their own generator, so that both kinds of link draw the same jitter.
const PACKET_ID_SEED = 1;

const decodeAdminMessage = bytes => {
  const decoded = decodeMessage(ToRadio, bytes).packet?.decoded;
  return decoded?.port === PORT.ADMIN ? decodeMessage(AdminMessage, decoded.payload) : null;
};

/**
 * The `radioLink` service of a phone: the real Meshtastic client, on a ByteTransport to the
 * simulated firmware of the radios in `mesh`. It has the controls of linkControls.js.
 */
export const createFirmwareLink = ({mesh, clock, nearbyRadioIds}) => {
  const bluetooth = createFakeBluetooth({mesh, clock, nearbyRadioIds});
  let interception = null;

  const connect = (radioId, {isReconnection, onMessageAvailable, onDisconnect}) => {
    // As on a phone, a notification never arrives within the call that caused it.
    const notifyPhone = () => Promise.resolve().then(onMessageAvailable);
    const openSession = (radio, onSessionLoss) =>
      openPhoneApi(radio, {onMessageAvailable: notifyPhone, onDisconnect: onSessionLoss});
    return bluetooth.connect(radioId, {isReconnection, openSession, onDisconnect});
  };

  const writeMessage = async bytes => {
    if (interception?.isTrigger(decodeAdminMessage(bytes) ?? {})) {
      const {action} = interception;
      interception = null;
      action();
    }
    bluetooth.requireSession().writeMessage(bytes);
  };

  const transport = {
    watchBluetoothState: bluetooth.watchBluetoothState,
    startScan: bluetooth.startScan,
    connect,
    disconnect: async () => bluetooth.disconnect(),
    writeMessage,
    readMessage: async () => bluetooth.requireSession().readMessage(),
  };
  const link = createMeshtasticLink({transport, clock, random: createSeededRandom(PACKET_ID_SEED)});

  return {
    ...addLinkControls(link, bluetooth),
    /** Calls `action` once, just before the radio gets an AdminMessage that satisfies `isTrigger`. */
    interceptAdminMessage: (isTrigger, action) => {
      interception = {isTrigger, action};
    },
  };
};
