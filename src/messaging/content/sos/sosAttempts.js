import pick from 'lodash/pick';

import {isOwnMessage, updateMessage} from '../../../database/messages';
import {
  findSos,
  getSosStart,
  insertSos,
  listSosCopies,
  updateSos,
} from '../../../database/sosEvents';
import {decodeEnvelope} from '../../../protocol/envelope';
import {decodeContent} from '../../../protocol/messageContent';
import {getSequence} from '../../../protocol/messageId';
import {MessageKind} from '../../../protocol/messageKinds';
import {SECOND_MS} from '../../../timeUnits';
import {getSenderKey} from '../../log/senders';
import {getWrittenAt, resolveSentAt} from '../../log/timeline';
import {convertToFix, savePositionIfNewer} from '../positions';
import {applyConfirmations} from './sosConfirmations';
import {applyEnding, applyStoredEnds, hasSenderLeft, isValidEnding} from './sosEndings';
import {applyEvent, isOpenSos, listOpenSos, SosState} from './sosState';

// Three attempts of an unconfirmed SOS, and less than the interval of a confirmed one.
const MAX_LAG_SECONDS = 100;

/** Returns the SosContent of `frame` with its `envelope`, or null for any other frame. */
export const decodeSosFrame = ({kind, data}) => {
  const envelope = kind === MessageKind.SOS ? decodeEnvelope(data) : null;
  const content = envelope && decodeContent({kind, body: envelope.body});
  return content?.type === 'sos' ? {...content, envelope} : null;
};

export const isOpenSosFrame = frame => {
  const content = decodeSosFrame(frame);
  return content !== null && !content.isEnded && content.ending === null;
};

/** Whether `frame`, from before this phone joined, is an SOS that had not ended by then. */
export const isInheritedSosFrame = (transaction, frame) =>
  isOpenSosFrame(frame) &&
  getSequence(frame.msgId) >= getSosStart(transaction, getSenderKey(frame));

/** Whether `frame` is an SOS that claims to have ended, without the proof of its sender. */
export const isUnprovenSosEnd = (transaction, frame) => {
  const content = decodeSosFrame(frame);
  if (!content?.isEnded) {
    return false;
  }
  const {sosId, ending} = content;
  const isSigned =
    ending?.signerNodeId === frame.senderNodeId &&
    isValidEnding(transaction, {...frame, sosId}, ending);
  return !isSigned && !hasSenderLeft(transaction, frame);
};

/** `time` is the {sentAt, isTimeUnknown} of the attempt, on this phone's clock. */
const recordAttempt = (transaction, sos, content, time) => {
  const fix =
    content.position && convertToFix(content.position, {...time, storedAt: transaction.now});
  if (fix) {
    savePositionIfNewer(transaction, getSenderKey(sos), fix);
  }
  return updateSos(transaction, sos, {
    ...pick(content, 'elapsedSeconds', 'cause', 'peopleCount', 'batteryPct'),
    attemptCount: content.attempt,
    lastAttemptAt: Math.min(time.sentAt, transaction.now),
    fix: fix ?? sos.fix,
    firstFix: sos.firstFix ?? fix,
  });
};

/** Applies the confirmation and the ending that `content` carries. */
export const applyCarriedEvents = (transaction, sos, {isConfirmed, ending}) => {
  const currentSos = isConfirmed && !sos.isOwn ? applyEvent(transaction, sos, 'confirmation') : sos;
  if (sos.state !== SosState.CANCELLED && isValidEnding(transaction, sos, ending)) {
    const endedAt = Math.min(sos.startedAt + ending.elapsedSeconds * SECOND_MS, transaction.now);
    applyEnding(transaction, currentSos, {ending, endedAt});
  }
};

const applyStoredReplies = (transaction, {localId}) => {
  applyConfirmations(transaction, findSos(transaction, localId));
  applyStoredEnds(transaction, findSos(transaction, localId));
};

/** A confirmation or an end may have waited for the change of the roster. */
export const applyRosterToSos = (transaction, packId) =>
  listOpenSos(transaction)
    .filter(sos => sos.packId === packId)
    .forEach(sos => applyStoredReplies(transaction, sos));

/** Stores the first frame of an SOS. `startSos` stores an own one. */
export const applySos = (transaction, message, content) => {
  if (isOwnMessage(message)) {
    return;
  }
  const startedAt = Math.min(message.sentAt, transaction.now) - content.elapsedSeconds * SECOND_MS;
  if (content.isEnded) {
    // The frame is dated by the last attempt, which would sort it after its own confirmations.
    const sortKey = message.sortKey - content.elapsedSeconds * SECOND_MS;
    updateMessage(transaction, message, {sentAt: startedAt, sortKey});
  }
  const sos = insertSos(transaction, {localId: message.localId, sosId: content.sosId, startedAt});
  if (listSosCopies(transaction, sos).some(copy => copy.isSilenced && isOpenSos(copy))) {
    updateSos(transaction, sos, {isSilenced: true});
  }
  applyCarriedEvents(transaction, recordAttempt(transaction, sos, content, message), content);
  applyStoredReplies(transaction, sos);
};

const storeNewerAttempt = (transaction, sos, frame, content) => {
  const {now} = transaction;
  const {envelope} = content;
  const writtenAt = getWrittenAt(frame, now);
  const time = resolveSentAt({sentAt: envelope.sentAt, writtenAt, isRepair: frame.isRepair, now});
  const message = updateMessage(transaction, sos, {
    payload: frame.data,
    body: envelope.body,
    writtenAt,
  });
  const updatedSos = recordAttempt(transaction, message, content, time);
  const reopening = {isSilenced: false, endedAt: null, endedByNodeId: null};
  return applyEvent(transaction, updatedSos, 'laterAttempt', reopening);
};

const getLagSeconds = (sos, attempt) =>
  attempt.elapsedSeconds - Math.max(sos.elapsedSeconds, sos.closedAtSeconds ?? 0);

/** Whether another phone's `attempt` would reopen `sos`, or is much newer than the one held. */
export const isSosOutdated = (sos, attempt) =>
  !sos.isOwn &&
  sos.state !== SosState.CANCELLED &&
  getLagSeconds(sos, attempt) > (isOpenSos(sos) ? MAX_LAG_SECONDS : 0);

/** Handles a frame of an SOS that is already stored. Returns {isNewer, isReopened}. */
export const receiveSosRepeat = (transaction, message, frame) => {
  const sos = findSos(transaction, message.localId);
  const content = decodeSosFrame(frame);
  if (!sos || content?.sosId !== sos.sosId || sos.state === SosState.CANCELLED) {
    return {isNewer: false, isReopened: false};
  }
  const isNewer = getLagSeconds(sos, content) > 0;
  applyCarriedEvents(
    transaction,
    isNewer ? storeNewerAttempt(transaction, sos, frame, content) : sos,
    content,
  );
  return {isNewer, isReopened: isNewer && sos.state === SosState.CLOSED && !content.ending};
};
