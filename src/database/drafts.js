import {decodeUtf8, encodeUtf8} from '../protocol/binary';
import {queryRow, upsertRow} from './rows';

// The text is stored as a BLOB, because the phone's driver truncates TEXT at the first NUL.
export const saveDraft = (transaction, {packId, threadId, text}) => {
  if (text === '') {
    transaction.execute('DELETE FROM drafts WHERE packId = ? AND threadId = ?', [packId, threadId]);
  } else {
    upsertRow(transaction, 'drafts', {packId, threadId, text: encodeUtf8(text)});
  }
};

export const getDraft = (transaction, {packId, threadId}) => {
  const row = queryRow(transaction, 'SELECT text FROM drafts WHERE packId = ? AND threadId = ?', [
    packId,
    threadId,
  ]);
  return row ? decodeUtf8(row.text) : '';
};

/**
 * @typedef {object} MorseDraft
 * @property {string} keyedCode
 * @property {?string} typedText Null while the draft is keyed.
 * @property {?string} alphabetId Null until the user has chosen an alphabet.
 */

/** A `draft` of null deletes the thread's MorseDraft. */
export const saveMorseDraft = (transaction, {packId, threadId, draft}) => {
  if (draft === null) {
    transaction.execute('DELETE FROM morseDrafts WHERE packId = ? AND threadId = ?', [
      packId,
      threadId,
    ]);
  } else {
    upsertRow(transaction, 'morseDrafts', {packId, threadId, json: JSON.stringify(draft)});
  }
};

/** @returns {?MorseDraft} */
export const getMorseDraft = (transaction, {packId, threadId}) => {
  const sql = 'SELECT json FROM morseDrafts WHERE packId = ? AND threadId = ?';
  const row = queryRow(transaction, sql, [packId, threadId]);
  return row && JSON.parse(row.json);
};
