import {hex} from '@scure/base';

import {ToRadio} from '../../src/radio/meshtastic/messages';
import {decodeMessage} from '../../src/radio/meshtastic/protobufCodec';

const getPacketId = requestHex => decodeMessage(ToRadio, hex.decode(requestHex)).packet?.id;

/**
 * A ByteTransport that replays recorded exchanges, {request, responses} in hex. Its `random`
 * service yields the recorded packet ids in order, so the responses are replayed unmodified.
 * A write without a queued exchange gets no response.
 */
export const createTranscriptTransport = () => {
  const exchanges = [];
  const packetIds = [];
  const unreadMessages = [];
  const writtenMessages = [];
  let listeners = null;

  const writeMessage = async bytes => {
    const messageHex = hex.encode(bytes);
    writtenMessages.push(messageHex);
    const index = exchanges.findIndex(
      ({request}) => getPacketId(request) === getPacketId(messageHex),
    );
    if (index >= 0) {
      const [{responses}] = exchanges.splice(index, 1);
      unreadMessages.push(...responses);
    }
  };

  return {
    connect: async (radioId, options) => {
      listeners = options;
      if (unreadMessages.length > 0) {
        listeners.onFirstMessage(hex.decode(unreadMessages.shift()));
      }
    },
    disconnect: async () => {
      listeners = null;
    },
    writeMessage,
    readMessage: async () => hex.decode(unreadMessages.shift() ?? ''),

    random: {getFloat: () => (packetIds.shift() ?? 0) / 2 ** 32},
    queueExchanges: (...newExchanges) => {
      exchanges.push(...newExchanges);
      packetIds.push(...newExchanges.flatMap(({request}) => getPacketId(request) ?? []));
    },
    /** Buffers FromRadio messages, and notifies the client if it is connected. */
    pushMessages: (...messages) => {
      unreadMessages.push(...messages);
      return listeners?.onMessageAvailable();
    },
    dropConnection: () => listeners.onDisconnect(),
    isConnected: () => listeners !== null,
    /** Returns the ToRadio messages written since the last call. */
    takeWrittenMessages: () => writtenMessages.splice(0),
  };
};
