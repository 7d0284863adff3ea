import {findMember} from '../../database/members';
import {getRecipientNodeId, openDirectPayload} from '../../protocol/directMessage';
import {decodeEnvelope} from '../../protocol/envelope';
import {MessageKind} from '../../protocol/messageKinds';
import {hasValidSignature} from '../../protocol/roleOperation';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {getSenderKey} from '../log/senders';

const openDirectMessage = (transaction, membership, message) => {
  const recipientNodeId = getRecipientNodeId(message.payload);
  if (recipientNodeId !== membership.nodeId) {
    return {outcome: 'forOtherMember'};
  }
  const sender = findMember(transaction, getSenderKey(message));
  if (!sender) {
    return {outcome: 'senderUnknown'};
  }
  const pairwiseKey = membership.getPairwiseKey(sender);
  const plaintext = openDirectPayload(message.payload, pairwiseKey, {...message, recipientNodeId});
  return plaintext
    ? {outcome: 'opened', threadId: sender.nodeId, envelope: decodeEnvelope(plaintext)}
    : {outcome: 'forged'};
};

const openRoleMessage = (transaction, message) => {
  const sender = findMember(transaction, getSenderKey(message));
  if (!sender) {
    return {outcome: 'senderUnknown'};
  }
  const envelope = decodeEnvelope(message.payload);
  return envelope && hasValidSignature(envelope.body, sender.publicKey, message)
    ? {outcome: 'opened', threadId: PACK_THREAD_ID, envelope}
    : {outcome: 'forged'};
};

/**
 * Decrypts or verifies a reassembled message. The `outcome` is 'senderUnknown', 'forged',
 * 'forOtherMember' or 'opened', which has a `threadId` and an `envelope` (null if malformed).
 */
export const openMessage = (transaction, membership, message) => {
  if (message.isDirect) {
    return openDirectMessage(transaction, membership, message);
  }
  if (message.kind === MessageKind.ROLE) {
    return openRoleMessage(transaction, message);
  }
  return {outcome: 'opened', threadId: PACK_THREAD_ID, envelope: decodeEnvelope(message.payload)};
};
