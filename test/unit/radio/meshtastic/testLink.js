import {hex} from '@scure/base';

import {createMeshtasticLink} from '../../../../src/radio/meshtastic/meshtasticLink';
import {FromRadio, ToRadio} from '../../../../src/radio/meshtastic/messages';
import {decodeMessage, encodeMessage} from '../../../../src/radio/meshtastic/protobufCodec';
import {createTranscriptTransport} from '../../../fakes/transcriptTransport';
import {createVirtualClock} from '../../../fakes/virtualClock';
import {FIRMWARE_2_8} from '../../../fixtures/radio/transcripts';
import {recordEvents} from '../recordEvents';

const encodeFromRadio = message => hex.encode(encodeMessage(FromRadio, message));
export const decodeFromRadio = messageHex => decodeMessage(FromRadio, hex.decode(messageHex));
export const decodeToRadio = messageHex => decodeMessage(ToRadio, hex.decode(messageHex));
export const getPayload = requestHex => decodeToRadio(requestHex).packet.decoded.payload;

/** Inserts FromRadio `messages` at the end of a config dump, where they replace recorded values. */
export const extendDump = ({request, responses}, ...messages) => ({
  request,
  responses: responses.toSpliced(-1, 0, ...messages.map(encodeFromRadio)),
});

export const createTestLink = () => {
  const transport = createTranscriptTransport();
  const clock = createVirtualClock();
  const link = createMeshtasticLink({transport, clock, random: transport.random});
  const events = recordEvents(link, ['frame', 'telemetry', 'disconnect']);

  const connect = (dump = FIRMWARE_2_8.factoryDump) => {
    transport.queueExchanges(dump, FIRMWARE_2_8.telemetryRequest);
    return link.connect('radio', {isReconnection: false});
  };

  return {link, transport, clock, events, connect};
};

export const createConnectedLink = async dump => {
  const testLink = createTestLink();
  const info = await testLink.connect(dump);
  testLink.transport.takeWrittenMessages();
  return {...testLink, info};
};
