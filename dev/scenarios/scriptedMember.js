import {PLAIN_RECEIPT_CODE} from '../../src/protocol/answers';
import {encodeEnvelope} from '../../src/protocol/envelope';
import {getFragment} from '../../src/protocol/fragments';
import {sealFrame} from '../../src/protocol/frame';
import {encodeContent} from '../../src/protocol/messageContent';
import {createMsgId, Stream} from '../../src/protocol/messageId';
import {MessageKind} from '../../src/protocol/messageKinds';
import {encodeStatus} from '../../src/protocol/status';

/** Seals a member's frames without running its core, for a pack that is too large to run whole. */
export const createScriptedMember = ({packId, packKey, nodeId, clock}) => {
  const lastSequences = {[Stream.MESSAGE]: 0, [Stream.TRANSIENT]: 0};

  const sealPayload = (stream, kind, payload) => {
    lastSequences[stream] += 1;
    const msgId = createMsgId(stream, lastSequences[stream]);
    const header = {packId, senderNodeId: nodeId, msgId, kind};
    return sealFrame({...header, ...getFragment(payload, 0)}, packKey);
  };

  const sealText = text => {
    const {kind, body} = encodeContent({type: 'text', text});
    return sealPayload(Stream.MESSAGE, kind, encodeEnvelope({sentAt: clock.getTime(), body}));
  };

  /** Returns a status with the receipts of `messages`, and with `position` unless that is null. */
  const sealStatus = ({ranking, messages, position}) => {
    const receipts = new Map([[nodeId, PLAIN_RECEIPT_CODE]]);
    const fields = {
      entries: messages.map(message => ({...message, distance: 1, receipts})),
      positions: position ? [{...position, nodeId, ageMs: 0}] : [],
    };
    return sealPayload(Stream.TRANSIENT, MessageKind.STATUS, encodeStatus(fields, {ranking}).bytes);
  };

  return {sealText, sealStatus};
};
