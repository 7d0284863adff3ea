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
