import {
  deleteMessage,
  findMessage,
  findMessageByMsgId,
  insertMessage,
  updateMessage,
} from '../../database/messages';
import {getRecipientNodeId} from '../../protocol/directMessage';
import {decodeEnvelope} from '../../protocol/envelope';
import {
  addFragment,
  createAssembly,
  getContiguousPrefix,
  hasFragment,
  matchesAssembly,
} from '../../protocol/fragments';
import {getSequence, getStream, Stream} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {recordFrameClaim} from '../claims/claims';
import {getKindRules} from '../content/contentTypes';
import {isInheritedSosFrame, isUnprovenSosEnd, receiveSosRepeat} from '../content/sos/sosAttempts';
import {isFromBeforeAdmission} from '../log/audience';
import {updateGapMarkers} from '../log/gapMarkers';
import {getMessageLog} from '../log/messageLog';
import {getIncomingSortFields, getWrittenAt} from '../log/timeline';
import {applyStoredMessages, completeMessage, completeWaitingMessages} from './completeMessage';

/**
 * What a frame of a log stream did.
 *
 * @typedef {object} Reception
 * @property {'dropped' | 'duplicate' | 'updated' | 'incomplete' | 'senderUnknown' | 'completed'}
 *   outcome 'updated' is a newer attempt or the end of a stored SOS. 'senderUnknown' is a complete
 *   message that waits for its sender's public key.
 * @property {MessageRow} [message] Absent for 'dropped'.
 * @property {boolean} [isReopened] The attempt has reopened an SOS that a commander had closed.
 * @property {MessageRow[]} [unblockedMessages] Were completed because `message` admits their sender.
 */

/** Returns null for a message from before this phone joined. An open SOS is the exception. */
const insertPendingMessage = (transaction, frame) => {
  const {packId, senderNodeId, msgId, kind, isDirect, fragmentCount} = frame;
  const {now} = transaction;
  const sequence = getSequence(msgId);
  const log = getMessageLog(transaction, frame);
  if (sequence < log.historyStart && !isInheritedSosFrame(transaction, frame)) {
    return null;
  }

  return insertMessage(transaction, {
    ...createAssembly(fragmentCount),
    packId,
    senderNodeId,
    msgId,
    kind,
    isDirect,
    status: 'pending',
    visibility: 'unopened',
    sentAt: now,
    writtenAt: getWrittenAt(frame, now),
    storedAt: now,
    sortKey: now,
  });
};

/** An incomplete message that `frame` does not match is replaced, since either may be forged. */
const findOrInsertMessage = (transaction, frame) => {
  const message = findMessageByMsgId(transaction, frame);
  const isMismatch =
    message !== null &&
    message.missingCount > 0 &&
    !(
      message.kind === frame.kind &&
      message.isDirect === frame.isDirect &&
      matchesAssembly(message, frame)
    );
  if (isMismatch) {
    deleteMessage(transaction, message);
  }
  return message && !isMismatch ? message : insertPendingMessage(transaction, frame);
};

/** A voice note or photo appears while it arrives; a direct one, once its recipient is known. */
const showIncompleteMedia = (transaction, membership, message, {isRepair}) => {
  const prefix = getContiguousPrefix(message);
  if (message.isDirect && getRecipientNodeId(prefix) !== membership.nodeId) {
    return;
  }
  const threadId = message.isDirect ? message.senderNodeId : PACK_THREAD_ID;
  const envelope = message.isDirect ? null : decodeEnvelope(prefix);
  // Without its first fragment, only its age tells whether a pack message is for this phone.
  const admissionCounter = envelope ? envelope.admissionCounter : 0;
  if (!message.isDirect && isFromBeforeAdmission(transaction, {...message, admissionCounter})) {
    return;
  }
  const timestamp = {sentAt: envelope?.sentAt ?? transaction.now, isRepair};
  const sortFields = getIncomingSortFields(transaction, {...message, threadId}, timestamp);
  updateMessage(transaction, message, {
    ...sortFields,
    visibility: 'shown',
    threadId,
    isUnread: true,
  });
  updateGapMarkers(transaction, message);
};

const receiveDuplicate = (transaction, message, frame) => {
  const {isNewer, isReopened} =
    frame.kind === MessageKind.SOS ? receiveSosRepeat(transaction, message, frame) : {};
  return isNewer
    ? {outcome: 'updated', message: findMessage(transaction, message.localId), isReopened}
    : {outcome: 'duplicate', message};
};

/** @returns {Reception} */
export const receiveLogFrame = (transaction, membership, frame) => {
  const {isRepair} = frame;
  if (isUnprovenSosEnd(transaction, frame)) {
    return {outcome: 'dropped'};
  }
  recordFrameClaim(transaction, membership, frame);
  // Own roles and pack state that a restored database lacks are stored again. Own chat is not.
  if (frame.senderNodeId === membership.nodeId && getStream(frame.msgId) === Stream.MESSAGE) {
    return {outcome: 'dropped'};
  }
  const storedMessage = findOrInsertMessage(transaction, frame);
  if (storedMessage?.status === 'received') {
    return receiveDuplicate(transaction, storedMessage, frame);
  }
  if (!storedMessage || storedMessage.missingCount === 0 || hasFragment(storedMessage, frame)) {
    return {outcome: 'dropped'};
  }

  const message = updateMessage(transaction, storedMessage, addFragment(storedMessage, frame));
  if (message.missingCount > 0) {
    if (getKindRules(message.kind).isMedia && message.visibility === 'unopened') {
      showIncompleteMedia(transaction, membership, message, {isRepair});
    }
    return {outcome: 'incomplete', message};
  }
  const reception = completeMessage(transaction, membership, message, {isRepair});
  if (reception.outcome !== 'completed' || message.kind !== MessageKind.ROLE) {
    return reception;
  }
  const unblockedMessages = completeWaitingMessages(transaction, membership);
  applyStoredMessages(transaction);
  return {...reception, unblockedMessages};
};
