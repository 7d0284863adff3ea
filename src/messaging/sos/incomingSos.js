import {findRepliedMessage, listReplies} from '../../database/messages';
import {findSos, sosEventTable} from '../../database/sosEvents';
import {decodeEnvelope} from '../../protocol/envelope';
import {decodeContent} from '../../protocol/messageContent';
import {SECOND_MS} from '../../timeUnits';
import {repeatAcks} from '../delivery/overdueAcks';
import {updateMessage} from '../messageLog';
import {convertToFix, recordPosition, replacePosition} from '../positions';
import {resolveSentAt} from '../timeline';
import {findConfirmation, markSosEnded, reportSosChange, updateSosEvent} from './sosState';

const isPowerOfTwo = value => (value & (value - 1)) === 0;

const decodeFrame = ({kind, data}) => {
  const envelope = decodeEnvelope(data);
  return {envelope, content: decodeContent({kind, body: envelope?.body})};
};

const findRepliedSos = (transaction, reply) => {
  const message = findRepliedMessage(transaction, reply);
  return message && findSos(transaction, message.localId);
};

const isEndOf = (reply, sos) =>
  reply.senderNodeId === sos.senderNodeId && decodeContent(reply).type === 'sosEnd';

const recordAttempt = (transaction, message, {attempt, position}, {isRepair, ...time}) => {
  const fix = position && convertToFix(position, {...time, storedAt: transaction.now});
  updateSosEvent(transaction, message, {
    attemptCount: attempt,
    lastAttemptAt: Math.min(time.sentAt, transaction.now),
    fixedAt: fix?.fixedAt ?? null,
  });
  if (fix) {
    // An attempt that is not a repair has the newest fix, whatever the sender's clock says.
    const storePosition = isRepair ? recordPosition : replacePosition;
    storePosition(transaction, message, fix);
  }
};

// Another attempt means that the confirmation or the ack may have been lost.
const answerRepeat = (transaction, membership, sos, attempt) => {
  const confirmation = findConfirmation(transaction, sos, membership.nodeId);
  if (confirmation?.status === 'sent') {
    transaction.emit('sosAckMissed', confirmation);
  }
  if (isPowerOfTwo(attempt)) {
    repeatAcks(transaction, sos);
  }
};

export const isOpenSosFrame = frame => {
  const {content} = decodeFrame(frame);
  return content.type === 'sos' && !content.isEnded;
};

export const receiveSos = (transaction, message, content, {isRepair}) => {
  const startedAt = Math.min(message.sentAt, transaction.now) - content.elapsedSeconds * SECOND_MS;
  sosEventTable.insertRow(transaction, {localId: message.localId, startedAt});
  recordAttempt(transaction, message, content, {...message, isRepair});

  const hasEnd = listReplies(transaction, message).some(reply => isEndOf(reply, message));
  if (content.isEnded || hasEnd) {
    markSosEnded(transaction, message);
  }
};

/** Handles a frame of an SOS that is already stored, and returns whether it held anything new. */
export const receiveSosRepeat = (transaction, membership, message, frame) => {
  const sos = findSos(transaction, message.localId);
  const {envelope, content} = decodeFrame(frame);
  if (!sos || sos.isEnded || content.type !== 'sos') {
    return false;
  }
  if (content.isEnded) {
    markSosEnded(transaction, sos);
    return true;
  }
  if (content.attempt <= sos.attemptCount) {
    return false;
  }

  const {isRepair} = frame;
  const time = resolveSentAt({sentAt: envelope.sentAt, isRepair, now: transaction.now});
  updateMessage(transaction, sos, {
    payload: frame.data,
    body: envelope.body,
    storedAt: transaction.now,
  });
  recordAttempt(transaction, sos, content, {...time, isRepair});
  if (!isRepair) {
    answerRepeat(transaction, membership, sos, content.attempt);
  }
  return true;
};

export const receiveSosEnd = (transaction, message) => {
  const sos = findRepliedSos(transaction, message);
  if (sos && isEndOf(message, sos)) {
    markSosEnded(transaction, sos);
  }
};

export const receiveSosAck = (transaction, message) => {
  const sos = findRepliedSos(transaction, message);
  if (sos) {
    reportSosChange(transaction, sos);
  }
};
