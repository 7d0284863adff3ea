import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import {
  deleteMessage,
  listMessagesByOriginalId,
  listPendingMessages,
  listUnappliedMessages,
  updateMessage,
} from '../../database/messages';
import {decodeContent, isDecodedContent} from '../../protocol/messageContent';
import {computeMessageDigest} from '../../protocol/messageDigest';
import {getStream, Stream} from '../../protocol/messageId';
import {getSearchText} from '../../protocol/searchText';
import {followsKindRules, getContentType, getKindRules} from '../content/contentTypes';
import {isFromBeforeAdmission} from '../log/audience';
import {updateGapMarkers} from '../log/gapMarkers';
import {moveMessage, recordHeldMessage, releaseMsgId} from '../log/messageLog';
import {getIncomingSortFields} from '../log/timeline';
import {openMessage} from './openMessage';

/** Shows or hides a message and stores its effect. Pack state from before the admission has no bubble. */
const applyMessage = (transaction, openedMessage, {isRepair}) => {
  const isEarlier = isFromBeforeAdmission(transaction, openedMessage);
  if (isEarlier && getStream(openedMessage.msgId) === Stream.MESSAGE) {
    const changes = {visibility: 'hidden', isUnread: false, isApplied: false};
    return updateMessage(transaction, openedMessage, changes);
  }
  const content = decodeContent(openedMessage);
  const contentType = getContentType(content);
  const isShown = contentType.isShown(content) && (!isEarlier || contentType.isSystemLine);
  const message = updateMessage(transaction, openedMessage, {
    visibility: isShown ? 'shown' : 'hidden',
    searchText: getSearchText(content),
    isUnread: isShown && contentType.countsAsUnread,
    isApplied: isDecodedContent(content),
  });

  contentType.applyContent(transaction, message, content, {isRepair});
  if (isShown && contentType.isAnnounced) {
    transaction.reportChange('messageReceived', message.localId);
  }
  return message;
};

// The body of an SOS changes with each attempt.
const isSameContent = (first, second) =>
  first.type === 'sos' && second.type === 'sos'
    ? first.sosId === second.sosId
    : isEqual(first, second);

/** Returns the stored copy, under another msgId, of a `message` that its author has reissued. */
const findStoredCopy = (transaction, message, envelope) => {
  // The first copy has no `originalMsgId`. Outside chat, storing it beside a later one is harmless.
  const isChat = getStream(message.msgId) === Stream.MESSAGE;
  if (!envelope || !(envelope.originalMsgId || isChat)) {
    return null;
  }
  const hasSameContent = copy => {
    const content = decodeContent({kind: message.kind, body: envelope.body});
    return isDecodedContent(content) && isSameContent(decodeContent(copy), content);
  };
  return listMessagesByOriginalId(transaction, message, envelope.originalMsgId ?? message.msgId)
    .filter(copy => copy.localId !== message.localId && copy.status === 'received')
    .find(copy => copy.isDirect === message.isDirect && hasSameContent(copy));
};

/** Keeps one row, under the higher msgId: the copies of a message can arrive in any order. */
const mergeCopies = (transaction, storedCopy, heldMessage, {body}) => {
  deleteMessage(transaction, heldMessage);
  if (heldMessage.msgId < storedCopy.msgId) {
    releaseMsgId(transaction, heldMessage);
    return storedCopy;
  }
  getKindRules(heldMessage.kind).moveContent(transaction, storedCopy, heldMessage.msgId);
  const wireColumns = pick(heldMessage, 'msgId', 'payload', 'digest', 'fragmentCount');
  return moveMessage(transaction, storedCopy, {...wireColumns, body});
};

const storeOpenedMessage = (transaction, heldMessage, {threadId, envelope, isRepair}) => {
  const {sentAt = transaction.now, ...envelopeColumns} = envelope ?? {};
  const storedCopy = findStoredCopy(transaction, heldMessage, envelope);
  if (storedCopy) {
    return mergeCopies(transaction, storedCopy, heldMessage, envelope);
  }

  const openedMessage = updateMessage(transaction, heldMessage, {
    ...getIncomingSortFields(transaction, {...heldMessage, threadId}, {sentAt, isRepair}),
    ...envelopeColumns,
    threadId,
  });
  return applyMessage(transaction, openedMessage, {isRepair});
};

/**
 * Applies the stored messages that an earlier version of the app could not decode, and those that
 * turn out to be for this phone, because another commander had admitted it earlier.
 */
export const applyStoredMessages = transaction => {
  for (const message of listUnappliedMessages(transaction)) {
    if (isDecodedContent(decodeContent(message))) {
      if (followsKindRules(message)) {
        applyMessage(transaction, message, {isRepair: true});
      } else {
        updateMessage(transaction, message, {visibility: 'hidden', isUnread: false});
      }
    }
  }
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
  updateGapMarkers(transaction, message);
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
