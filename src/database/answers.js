import {decodeAnswer} from '../protocol/answers';
import {queryRow, queryRows, upsertRow} from './rows';

/**
 * One member's newest answer to one message.
 *
 * @typedef {object} AnswerRow
 * @property {number} nodeId
 * @property {boolean} isOwn
 * @property {number} code The receipt code, which has the answer and its revision.
 * @property {?string} answer One of ANSWERS, or null if it was withdrawn.
 * @property {number} answeredAt When this phone learned of it.
 * @property {boolean} isDelivered False for an own answer until the message's author has it.
 */

/** Returns the AnswerRows of a message, oldest first, withdrawn ones included. */
export const listAnswerRows = (transaction, localId) =>
  queryRows(
    transaction,
    `SELECT answers.*, nodeId = ownNodeId AS isOwn
     FROM answers CROSS JOIN messages USING (localId) CROSS JOIN packs ON packs.id = packId
     WHERE localId = ? ORDER BY answeredAt`,
    [localId],
  ).map(row => ({...row, answer: decodeAnswer(row.code)}));

export const listAnswers = (transaction, localId) =>
  listAnswerRows(transaction, localId).filter(row => row.answer !== null);

export const findAnswerCode = (transaction, {localId}, nodeId) =>
  queryRow(transaction, 'SELECT code FROM answers WHERE localId = ? AND nodeId = ?', [
    localId,
    nodeId,
  ])?.code ?? null;

/** Returns [{localId, code}]. */
export const listUndeliveredAnswers = (transaction, packId) =>
  transaction.execute(
    `SELECT localId, code FROM answers INDEXED BY undeliveredAnswers CROSS JOIN messages USING (localId)
     WHERE isDelivered = 0 AND packId = ?`,
    [packId],
  );

const reportAnswerChange = (transaction, localId) => {
  transaction.reportChange('messageChanged', localId);
  transaction.reportChange('answersChanged', localId);
};

export const saveAnswer = (transaction, {packId, localId}, {nodeId, code, isDelivered}) => {
  upsertRow(transaction, 'answers', {
    localId,
    nodeId,
    code,
    isDelivered,
    answeredAt: transaction.now,
  });
  reportAnswerChange(transaction, localId);
  if (!isDelivered) {
    transaction.reportChange('ownAnswerChanged', packId);
  }
};

export const markAnswerDelivered = (transaction, {localId, nodeId, code}) => {
  transaction.execute(
    'UPDATE answers SET isDelivered = 1 WHERE localId = ? AND nodeId = ? AND code = ?',
    [localId, nodeId, code],
  );
  reportAnswerChange(transaction, localId);
};
