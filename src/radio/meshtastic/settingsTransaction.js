import AppError from '../../AppError';
import {PORT, Routing, ROUTING_ERROR} from './messages';
import {createAdminPacket, createPacketId} from './packets';
import {decodeMessage} from './protobufCodec';

/** Sends `adminMessages` in one edit transaction. Its commit reboots the radio. */
export const runSettingsTransaction = async ({connection, random, device}, adminMessages) => {
  if (device.config.security?.isManaged) {
    throw new AppError('RADIO_MANAGED', 'a managed radio ignores local admin messages');
  }
  let {nodeNumber} = device;

  const sendAdminMessage = async adminMessage => {
    const id = createPacketId(random);
    const isResponse = ({packet}) =>
      packet?.decoded?.port === PORT.ROUTING && packet.decoded.requestId === id;
    const request = {packet: {...createAdminPacket(nodeNumber, adminMessage), id}};
    const {packet: response} = await connection.sendRequest(request, {isResponse});

    // Its first region gives a 2.8 radio a new node number. That step succeeds, but is answered
    // with NO_RESPONSE from the new number, which can precede the new MyNodeInfo.
    const errorReason = decodeMessage(Routing, response.decoded.payload)?.errorReason;
    const isRenumbered = errorReason === ROUTING_ERROR.NO_RESPONSE && response.from !== nodeNumber;
    if (errorReason !== ROUTING_ERROR.NONE && !isRenumbered) {
      const [messageName] = Object.keys(adminMessage);
      throw new AppError('RADIO_SETUP_FAILED', `${messageName} got routing error ${errorReason}`);
    }
    nodeNumber = response.from;
  };

  for (const adminMessage of [{beginEditSettings: true}, ...adminMessages]) {
    await sendAdminMessage(adminMessage);
  }
  try {
    await sendAdminMessage({commitEditSettings: true});
  } catch (error) {
    // The firmware turns Bluetooth off before it acknowledges the commit.
    if (error.code !== 'RADIO_WRITE_FAILED') {
      throw error;
    }
  }
};
