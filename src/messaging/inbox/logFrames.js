import {saveLog} from '../../database/logs';
import {messageTable} from '../../database/messages';
import {getRecipientNodeId} from '../../protocol/directMessage';
import {decodeEnvelope} from '../../protocol/envelope';
import {
  addFragment,
  createAssembly,
  getContiguousPrefix,
  isFragmentMissing,
} from '../../protocol/fragments';
import {addKnownSequence} from '../../protocol/logState';
import {getSequence} from '../../protocol/messageId';
import {isMediaKind, MessageKind} from '../../protocol/messageKinds';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {repeatAcks} from '../delivery/overdueAcks';
import {getMessageLog, requestVector, updateMessage} from '../messageLog';
import {isOpenSosFrame, receiveSosRepeat} from '../sos/incomingSos';
import {getIncomingSortFields} from '../timeline';
import {completeMessage} from './completeMessage';

/** Returns null for a message from before this phone joined. An open SOS extends the history. */
const insertPendingMessage = (transaction, frame) => {
  const {packId, senderNodeId, msgId, kind, isDirect, fragmentCount} = frame;
  const {now} = transaction;
  const sequence = getSequence(msgId);
  const log = addKnownSequence(getMessageLog(transaction, frame), sequence);

  if (sequence >= log.historyStart) {
    saveLog(transaction, log);
  } else if (isOpenSosFrame(frame)) {
    saveLog(transaction, {...log, historyStart: sequence, requestFrom: sequence});
  } else {
    return null;
  }

  return messageTable.insertRow(transaction, {
    ...createAssembly(fragmentCount),
    packId,
    senderNodeId,
    msgId,
    kind,
    isDirect,
    fragmentCount,
    status: 'pending',
    sentAt: now,
    storedAt: now,
    sortKey: now,
  });
};

const needsFragment = (message, frame) =>
  message.kind === frame.kind &&
  message.isDirect === frame.isDirect &&
  message.fragmentCount === frame.fragmentCount &&
  isFragmentMissing(message.missingMask, frame.fragmentIndex);

/** A voice note or photo appears while it arrives; a direct one, once its recipient is known. */
const showIncompleteMedia = (transaction, membership, message, {isRepair}) => {
  const prefix = getContiguousPrefix(message);
  if (message.isDirect && getRecipientNodeId(prefix) !== membership.nodeId) {
    return;
  }
  const threadId = message.isDirect ? message.senderNodeId : PACK_THREAD_ID;
  const envelope = message.isDirect ? null : decodeEnvelope(prefix);
  const timestamp = {sentAt: envelope?.sentAt ?? transaction.now, isRepair};
  const sortFields = getIncomingSortFields(transaction, {...message, threadId}, timestamp);
  updateMessage(transaction, message, {...sortFields, threadId, isUnread: true});
  transaction.emit('packChanged', message.packId);
};

// One repeated ack per message, so that replaying the request cannot drain the budget.
const answerAckRequest = (transaction, message) => {
  if (!message.isAckRepeated) {
    messageTable.updateRows(transaction, {localId: message.localId}, {isAckRepeated: true});
    repeatAcks(transaction, message);
  }
};

const receiveDuplicate = (transaction, membership, message, frame) => {
  if (frame.isAckRequested && message.threadId !== null) {
    answerAckRequest(transaction, message);
  }
  return (
    frame.kind === MessageKind.SOS && receiveSosRepeat(transaction, membership, message, frame)
  );
};

export const receiveLogFrame = (transaction, {membership, frame}) => {
  const {packId, senderNodeId, msgId} = frame;
  const storedMessage =
    messageTable.findRow(transaction, {packId, senderNodeId, msgId}) ??
    insertPendingMessage(transaction, frame);
  if (storedMessage?.status === 'received') {
    return receiveDuplicate(transaction, membership, storedMessage, frame);
  }
  if (!storedMessage || !needsFragment(storedMessage, frame)) {
    return false;
  }

  const message = updateMessage(transaction, storedMessage, addFragment(storedMessage, frame));
  if (message.missingMask === 0) {
    return completeMessage(transaction, membership, message, frame);
  }
  if (isMediaKind(message.kind) && message.threadId === null) {
    showIncompleteMedia(transaction, membership, message, frame);
  }
  requestVector(transaction, packId, 'fragment');
  return true;
};
