import {deleteMessage, listPendingMessages, updateMessage} from '../../database/messages';
import {decodeContent} from '../../protocol/messageContent';
import {computeMessageDigest} from '../../protocol/messageDigest';
import {getContentType} from '../content/contentTypes';
import {recordHeldMessage} from '../log/messageLog';
import {getIncomingSortFields} from '../log/timeline';
import {openMessage} from './openMessage';

const storeOpenedMessage = (transaction, unopenedMessage, {threadId, envelope, isRepair}) => {
  const {
    sentAt = transaction.now,
    replyNodeId = null,
    replyMsgId = null,
    body = null,
  } = envelope ?? {};
  const content = decodeContent({kind: unopenedMessage.kind, body});
  const contentType = getContentType(content);
  const isShown = contentType.isShown(content);
  const message = updateMessage(transaction, unopenedMessage, {
    ...getIncomingSortFields(transaction, {...unopenedMessage, threadId}, {sentAt, isRepair}),
    visibility: isShown ? 'shown' : 'hidden',
    threadId,
    body,
    replyNodeId,
    replyMsgId,
    isUnread: isShown && contentType.countsAsUnread,
  });

  contentType.applyContent(transaction, message, content, {isRepair});
  if (isShown && contentType.isAnnounced) {
    transaction.reportChange('messageReceived', message.localId);
  }
  return message;
};

/**
 * Opens a reassembled message and adds it to its log. A forged one is deleted, so that the genuine
 * one can still arrive.
 *
 * @returns {Reception}
 */
export const completeMessage = (transaction, membership, pendingMessage, {isRepair}) => {
  const {outcome, threadId, envelope} = openMessage(transaction, membership, pendingMessage);
  if (outcome === 'forged') {
    deleteMessage(transaction, pendingMessage);
    return {outcome: 'dropped'};
  }
  if (outcome === 'senderUnknown') {
    return {outcome: 'senderUnknown', message: pendingMessage};
  }

  const heldMessage = updateMessage(transaction, pendingMessage, {
    status: 'received',
    storedAt: transaction.now,
    digest: computeMessageDigest(pendingMessage),
  });
  recordHeldMessage(transaction, heldMessage);
  const message =
    outcome === 'forOtherMember'
      ? updateMessage(transaction, heldMessage, {visibility: 'forOtherMember'})
      : storeOpenedMessage(transaction, heldMessage, {threadId, envelope, isRepair});
  return {outcome: 'completed', message};
};

/** Completes and returns the direct and role messages whose sender's public key has arrived. */
export const completeWaitingMessages = (transaction, membership) => {
  const messages = listPendingMessages(transaction, membership.packId)
    .filter(message => message.missingCount === 0)
    .map(message => completeMessage(transaction, membership, message, {isRepair: true}))
    .filter(({outcome}) => outcome === 'completed')
    .map(({message}) => message);
  // One of `messages` may admit the sender of another waiting message.
  return messages.length === 0
    ? []
    : [...messages, ...completeWaitingMessages(transaction, membership)];
};
