import {findAnswerCode, saveAnswer} from '../../database/answers';
import {findMessage} from '../../database/messages';
import {decodeAnswer, encodeAnswer, PLAIN_RECEIPT_CODE} from '../../protocol/answers';
import {MessageKind} from '../../protocol/messageKinds';
import {assertCanSend} from '../log/audience';
import {applyRollCallAnswer} from './helpRequests';
import {requestPositionReport} from './positionReports';
import {applySosAnswer} from './sos/sosConfirmations';

/** Stores this phone's `answer`, one of ANSWERS or null, to a received `message`. Delivery then sends it. */
export const saveOwnAnswer = (transaction, {nodeId}, message, answer) => {
  if (message.status !== 'received') {
    throw new RangeError(
      `status of message ${message.localId} must be received, got ${message.status}`,
    );
  }
  assertCanSend(transaction, message);
  const previousCode = findAnswerCode(transaction, message, nodeId) ?? PLAIN_RECEIPT_CODE;
  const previousAnswer = decodeAnswer(previousCode);
  // A confirmation has stopped the alarm, so it must go on to the sender.
  const isFinal = message.kind === MessageKind.SOS && previousAnswer === 'confirmed';
  if (answer !== previousAnswer && !isFinal) {
    saveAnswer(transaction, message, {
      nodeId,
      code: encodeAnswer(answer, previousCode),
      isDelivered: false,
    });
    transaction.reportChange('requestAnswered', message.localId);
    if (answer === 'needHelp') {
      requestPositionReport(transaction, message);
    }
  }
};

/**
 * Stores a `code` that is newer than the known one of `nodeId`. If it contradicts the answer that
 * this phone's owner gave, as after a restored database or a forgery, theirs is issued again.
 */
export const receiveAnswer = (transaction, {localId, nodeId, code, isOwnAnswer}) => {
  const message = findMessage(transaction, localId);
  if (!message || message.visibility === 'forOtherMember') {
    return;
  }
  const ownCode = isOwnAnswer ? findAnswerCode(transaction, message, nodeId) : null;
  saveAnswer(transaction, message, {nodeId, code, isDelivered: true});
  if (ownCode !== null) {
    saveOwnAnswer(transaction, {nodeId}, message, decodeAnswer(ownCode));
  }
  if (!isOwnAnswer) {
    applyRollCallAnswer(transaction, message, {nodeId, answer: decodeAnswer(code)});
  }
  applySosAnswer(transaction, message);
};
