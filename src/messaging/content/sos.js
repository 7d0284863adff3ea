import {
  findRepliedMessage,
  isOwnMessage,
  listReplies,
  updateMessage,
} from '../../database/messages';
import {savePosition} from '../../database/positions';
import {
  findSos,
  insertSosEvent,
  listOpenSos,
  reportSosChange,
  updateSosEvent,
} from '../../database/sosEvents';
import {decodeEnvelope, encodeEnvelope} from '../../protocol/envelope';
import {decodeContent} from '../../protocol/messageContent';
import {MessageKind} from '../../protocol/messageKinds';
import {encodeSosBody} from '../../protocol/sosBody';
import {SECOND_MS} from '../../timeUnits';
import {getSenderKey} from '../log/senders';
import {getWrittenAt, resolveSentAt} from '../log/timeline';
import {convertToFix, savePositionIfNewer} from './positions';

export const findOwnOpenSos = (transaction, packId) =>
  listOpenSos(transaction).find(sos => sos.isOwn && sos.packId === packId) ?? null;

/** Returns the sosAck messages that refer to `sos`. */
export const listConfirmations = (transaction, sos) =>
  listReplies(transaction, sos).filter(reply => reply.kind === MessageKind.SOS_ACK);

export const findConfirmation = (transaction, sos, nodeId) =>
  listConfirmations(transaction, sos).find(({senderNodeId}) => senderNodeId === nodeId) ?? null;

/** Also sets `isEnded` in the stored payload, so that a repair of this SOS raises no alarm. */
export const markSosEnded = (transaction, message) => {
  const body = encodeSosBody({...decodeContent(message), isEnded: true});
  const payload = message.payload && encodeEnvelope({...decodeEnvelope(message.payload), body});
  updateMessage(transaction, message, {body, payload});
  updateSosEvent(transaction, message, {isEnded: true});
};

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
    const storePosition = isRepair ? savePositionIfNewer : savePosition;
    storePosition(transaction, getSenderKey(message), fix);
  }
};

export const isOpenSosFrame = frame => {
  const {content} = decodeFrame(frame);
  return content.type === 'sos' && !content.isEnded;
};

export const applySos = (transaction, message, content, {isRepair}) => {
  const startedAt = Math.min(message.sentAt, transaction.now) - content.elapsedSeconds * SECOND_MS;
  insertSosEvent(transaction, {localId: message.localId, startedAt});
  // An own attempt counts only once the radio has accepted it.
  if (isOwnMessage(message)) {
    return;
  }
  recordAttempt(transaction, message, content, {...message, isRepair});

  const hasEnd = listReplies(transaction, message).some(reply => isEndOf(reply, message));
  if (content.isEnded || hasEnd) {
    markSosEnded(transaction, message);
  }
};

/** Handles a frame of an SOS that is already stored, and returns whether it held anything new. */
export const receiveSosRepeat = (transaction, message, frame) => {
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
  const writtenAt = getWrittenAt(frame, transaction.now);
  const time = resolveSentAt({sentAt: envelope.sentAt, writtenAt, isRepair, now: transaction.now});
  updateMessage(transaction, sos, {
    payload: frame.data,
    body: envelope.body,
    writtenAt,
    storedAt: transaction.now,
  });
  recordAttempt(transaction, sos, content, {...time, isRepair});
  return true;
};

export const applySosEnd = (transaction, message) => {
  const sos = findRepliedSos(transaction, message);
  if (sos && isEndOf(message, sos)) {
    markSosEnded(transaction, sos);
  }
};

export const applySosConfirmation = (transaction, message) => {
  const sos = findRepliedSos(transaction, message);
  if (sos) {
    reportSosChange(transaction, sos);
  }
};
