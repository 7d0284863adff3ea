import {listPendingMessages, listReplies, messageTable} from '../../database/messages';
import {rallyPointTable} from '../../database/positions';
import {hasGaps} from '../../protocol/logState';
import {decodeContent, SYSTEM_CONTENT_TYPES} from '../../protocol/messageContent';
import {getSequence} from '../../protocol/messageId';
import {includesValue} from '../../protocol/ranges';
import {applyRoleMessage} from '../membership/rosterStore';
import {
  deleteMessage,
  getMessageLog,
  recordHeldMessage,
  requestVector,
  updateMessage,
} from '../messageLog';
import {convertToFix, recordPosition} from '../positions';
import {receiveSos, receiveSosAck, receiveSosEnd} from '../sos/incomingSos';
import {getIncomingSortFields} from '../timeline';
import {openMessage} from './openMessage';

const CONTENT_HANDLERS = {
  position: (transaction, message, {position}) =>
    recordPosition(transaction, message, convertToFix(position, message)),
  rallyPoint: (transaction, {localId}) => rallyPointTable.insertRow(transaction, {localId}),
  role: applyRoleMessage,
  sos: receiveSos,
  sosAck: receiveSosAck,
  sosEnd: receiveSosEnd,
};

const storeOpenedMessage = (transaction, pendingMessage, {threadId, envelope, isRepair}) => {
  const {
    sentAt = transaction.now,
    replyNodeId = null,
    replyMsgId = null,
    body = null,
  } = envelope ?? {};
  const content = decodeContent({kind: pendingMessage.kind, body});
  const isUnread = !SYSTEM_CONTENT_TYPES.includes(content.type);
  const message = updateMessage(transaction, pendingMessage, {
    ...getIncomingSortFields(transaction, {...pendingMessage, threadId}, {sentAt, isRepair}),
    threadId,
    body,
    replyNodeId,
    replyMsgId,
    isUnread,
  });

  CONTENT_HANDLERS[content.type]?.(transaction, message, content, {isRepair});
  for (const reply of listReplies(transaction, message)) {
    transaction.emit('messageChanged', reply.localId);
  }
  transaction.emit('packChanged', message.packId);
  if (isUnread || content.type === 'sosEnd') {
    transaction.emit('messageReceived', message.localId);
  }
  return content;
};

// A message that directly follows the newest one leaves the gaps as they were.
const hasChangedGaps = (log, sequence) => {
  const followsPrevious =
    sequence === log.requestFrom || includesValue(log.heldRanges, sequence - 1);
  return hasGaps(log) && !(followsPrevious && sequence === log.highestKnown);
};

/** An admission can supply the key that complete direct and role messages were waiting for. */
const completeWaitingMessages = (transaction, membership) => {
  for (const {localId} of listPendingMessages(transaction, membership.packId)) {
    // An earlier iteration may have completed this message by recursion.
    const message = messageTable.findRow(transaction, {localId, status: 'pending', missingMask: 0});
    if (message) {
      completeMessage(transaction, membership, message, {isRepair: true});
    }
  }
};

/**
 * Opens a reassembled message and adds it to its log, from where it is acked and repaired.
 * Returns false if it was forged. It is then deleted, so that the genuine one can still arrive.
 */
export const completeMessage = (transaction, membership, pendingMessage, {isRepair}) => {
  const {packId, msgId} = pendingMessage;
  const {outcome, threadId, envelope} = openMessage(transaction, membership, pendingMessage);
  if (outcome === 'forged') {
    deleteMessage(transaction, pendingMessage);
    return false;
  }
  if (outcome === 'senderUnknown') {
    requestVector(transaction, packId, 'contact');
    return true;
  }

  const changes = {status: 'received', storedAt: transaction.now};
  const message = updateMessage(transaction, pendingMessage, changes);
  recordHeldMessage(transaction, message, {needsAck: outcome === 'opened'});
  if (hasChangedGaps(getMessageLog(transaction, message), getSequence(msgId))) {
    requestVector(transaction, packId, 'gap');
  }
  if (outcome === 'forOtherMember') {
    return true;
  }

  const content = storeOpenedMessage(transaction, message, {threadId, envelope, isRepair});
  requestVector(transaction, packId, content.type === 'sos' ? 'sos' : 'message');
  if (content.type === 'role') {
    completeWaitingMessages(transaction, membership);
  }
  return true;
};
