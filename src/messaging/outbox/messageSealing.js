import {findMember, listMembers} from '../../database/members';
import {updateMessage} from '../../database/messages';
import {saveRecipient} from '../../database/receipts';
import {DIRECT_OVERHEAD_BYTES, sealDirectPayload} from '../../protocol/directMessage';
import {encodeEnvelope} from '../../protocol/envelope';
import {getFragmentCount} from '../../protocol/fragments';
import {computeMessageDigest} from '../../protocol/messageDigest';
import {isActive} from '../../protocol/roster';
import {getKindRules} from '../content/contentTypes';
import {isForMember} from '../log/audience';
import {allocateLogMsgId} from '../log/messageLog';
import {getPayloadAirtimeMs} from '../transmission/pacing';

/** Returns the airtime of all fragments of a message that has no payload yet. */
export const estimateAirtimeMs = message =>
  getPayloadAirtimeMs(
    encodeEnvelope(message).length + (message.isDirect ? DIRECT_OVERHEAD_BYTES : 0),
  );

export const getUnsentAirtimeMs = message =>
  message.payload
    ? getPayloadAirtimeMs(message.payload.length, message.sentFragmentCount)
    : estimateAirtimeMs(message);

const listPackRecipients = (transaction, message) =>
  listMembers(transaction, message.packId)
    .filter(member => isActive(member) && isForMember(message, member))
    .map(member => member.nodeId)
    .filter(nodeId => nodeId !== message.senderNodeId);

/** Fixes the delivery meter's denominator. */
export const addRecipients = (transaction, message) => {
  const nodeIds = message.isDirect ? [message.threadId] : listPackRecipients(transaction, message);
  nodeIds.forEach(nodeId => saveRecipient(transaction, message, nodeId));
};

const createPayload = (transaction, membership, message) => {
  const envelopeBytes = encodeEnvelope(message);
  if (!message.isDirect) {
    return envelopeBytes;
  }
  const {packId, threadId: recipientNodeId} = message;
  const recipient = findMember(transaction, {packId, nodeId: recipientNodeId});
  const pairwiseKey = membership.getPairwiseKey(recipient);
  return sealDirectPayload(envelopeBytes, pairwiseKey, {...message, recipientNodeId});
};

/** Gives a queued message its msgId, payload and recipients. It can then no longer be cancelled. */
export const sealMessage = (transaction, membership, queuedMessage) => {
  const {stream} = getKindRules(queuedMessage.kind);
  const msgId = queuedMessage.msgId ?? allocateLogMsgId(transaction, membership, stream);
  const payload = createPayload(transaction, membership, {...queuedMessage, msgId});
  const message = updateMessage(transaction, queuedMessage, {
    msgId,
    payload,
    digest: computeMessageDigest({kind: queuedMessage.kind, payload}),
    fragmentCount: getFragmentCount(payload.length),
    storedAt: transaction.now,
  });
  addRecipients(transaction, message);
  return message;
};
