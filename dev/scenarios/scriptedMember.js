import {encodeEnvelope} from '../../src/protocol/envelope';
import {getFragment} from '../../src/protocol/fragments';
import {sealFrame} from '../../src/protocol/frame';
import {encodeContent} from '../../src/protocol/messageContent';
import {createMsgId, Stream} from '../../src/protocol/messageId';
import {MessageKind} from '../../src/protocol/messageKinds';
import {createPosition} from '../../src/protocol/positionBody';
import {encodeStateVector} from '../../src/protocol/stateVector';

/**
 * Seals a member's frames without running its core, for packs that are too large to run whole.
 * Each frame goes to `deliverFrame`.
 */
export const createScriptedMember = ({packId, packKey, nodeId, clock, deliverFrame}) => {
  const lastSequences = {[Stream.MESSAGE]: 0, [Stream.TRANSIENT]: 0};

  const sendPayload = (stream, kind, payload) => {
    lastSequences[stream] += 1;
    const msgId = createMsgId(stream, lastSequences[stream]);
    const header = {packId, senderNodeId: nodeId, msgId, kind};
    deliverFrame(sealFrame({...header, ...getFragment(payload, 0)}, packKey));
  };

  const sendContent = (stream, content) => {
    const {kind, body} = encodeContent(content);
    sendPayload(stream, kind, encodeEnvelope({sentAt: clock.getTime(), body}));
  };

  const sendLivePosition = coordinates => {
    const now = clock.getTime();
    const position = createPosition({...coordinates, fixedAt: now}, now);
    sendContent(Stream.TRANSIENT, {type: 'position', position});
  };

  /** Acks the first `messageCount` messages of the member `senderNodeId`. */
  const sendAck = (senderNodeId, messageCount) => {
    const heldRanges = [[1, messageCount]];
    const entries = [{nodeId: senderNodeId, stream: Stream.MESSAGE, heldRanges, partials: []}];
    sendPayload(Stream.TRANSIENT, MessageKind.ACK, encodeStateVector({entries}));
  };

  return {
    sendText: text => sendContent(Stream.MESSAGE, {type: 'text', text}),
    sendLivePosition,
    sendAck,
  };
};
