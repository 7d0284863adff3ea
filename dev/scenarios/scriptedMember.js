import {encodeEnvelope} from '../../src/protocol/envelope';
import {getFragment} from '../../src/protocol/fragments';
import {sealFrame} from '../../src/protocol/frame';
import {encodeContent} from '../../src/protocol/messageContent';
import {createMsgId, Stream} from '../../src/protocol/messageId';
import {MessageKind} from '../../src/protocol/messageKinds';
import {createPosition} from '../../src/protocol/positionBody';
import {encodeStateVector} from '../../src/protocol/stateVector';

/** Seals a member's frames without running its core, for a pack that is too large to run whole. */
export const createScriptedMember = ({packId, packKey, nodeId, clock}) => {
  const lastSequences = {[Stream.MESSAGE]: 0, [Stream.TRANSIENT]: 0};

  const sealPayload = (stream, kind, payload) => {
    lastSequences[stream] += 1;
    const msgId = createMsgId(stream, lastSequences[stream]);
    const header = {packId, senderNodeId: nodeId, msgId, kind};
    return sealFrame({...header, ...getFragment(payload, 0)}, packKey);
  };

  const sealContent = (stream, content) => {
    const {kind, body} = encodeContent(content);
    return sealPayload(stream, kind, encodeEnvelope({sentAt: clock.getTime(), body}));
  };

  const sealLivePosition = coordinates => {
    const now = clock.getTime();
    const position = createPosition({...coordinates, fixedAt: now}, now);
    return sealContent(Stream.TRANSIENT, {type: 'position', position});
  };

  /** Acks the first `messageCount` messages of the member `senderNodeId`. */
  const sealAck = (senderNodeId, messageCount) => {
    const heldRanges = [[1, messageCount]];
    const entries = [{nodeId: senderNodeId, stream: Stream.MESSAGE, heldRanges, partials: []}];
    return sealPayload(Stream.TRANSIENT, MessageKind.ACK, encodeStateVector({entries}));
  };

  return {
    sealText: text => sealContent(Stream.MESSAGE, {type: 'text', text}),
    sealLivePosition,
    sealAck,
  };
};
