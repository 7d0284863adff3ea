import {ackTable} from '../../database/acks';
import {memberTable} from '../../database/members';
import {DIRECT_OVERHEAD_BYTES, sealDirectPayload} from '../../protocol/directMessage';
import {encodeEnvelope} from '../../protocol/envelope';
import {getFragmentCount} from '../../protocol/fragments';
import {Stream} from '../../protocol/messageId';
import {getPayloadAirtimeMs} from '../../radio/airtimeBudget';
import {allocateLogMsgId, updateMessage} from '../messageLog';

/** Returns the airtime of all fragments of a message that has no payload yet. */
export const estimateAirtimeMs = message =>
  getPayloadAirtimeMs(
    encodeEnvelope(message).length + (message.isDirect ? DIRECT_OVERHEAD_BYTES : 0),
  );

/** Fixes the delivery meter's denominator: the members who are active now. */
export const addRecipients = (transaction, message) => {
  const {localId, packId, msgId, senderNodeId} = message;
  const nodeIds = message.isDirect
    ? [message.threadId]
    : memberTable.listRows(transaction, {packId, status: 'active'}).map(member => member.nodeId);
  for (const nodeId of nodeIds.filter(recipientNodeId => recipientNodeId !== senderNodeId)) {
    ackTable.upsertRow(transaction, {localId, nodeId, packId, msgId});
  }
};

const createPayload = (transaction, membership, message) => {
  const envelopeBytes = encodeEnvelope(message);
  if (!message.isDirect) {
    return envelopeBytes;
  }
  const {packId, threadId: recipientNodeId} = message;
  const recipient = memberTable.findRow(transaction, {packId, nodeId: recipientNodeId});
  const pairwiseKey = membership.getPairwiseKey(recipient);
  return sealDirectPayload(envelopeBytes, pairwiseKey, {...message, recipientNodeId});
};

/** Gives a queued message its msgId, payload and recipients. It can then no longer be cancelled. */
export const sealMessage = (transaction, membership, queuedMessage) => {
  const msgId = queuedMessage.msgId ?? allocateLogMsgId(transaction, membership, Stream.MESSAGE);
  const payload = createPayload(transaction, membership, {...queuedMessage, msgId});
  const message = updateMessage(transaction, queuedMessage, {
    msgId,
    payload,
    fragmentCount: getFragmentCount(payload.length),
    storedAt: transaction.now,
  });
  addRecipients(transaction, message);
  return message;
};
