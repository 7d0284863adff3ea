import {decodeUtf8, encodeUtf8} from '../protocol/binary';
import {defineTable} from './table';

const draftTable = defineTable('drafts');

// The text is stored as a BLOB, because the phone's driver truncates TEXT at the first NUL.
export const saveDraft = (transaction, {packId, threadId, text}) => {
  if (text === '') {
    draftTable.deleteRows(transaction, {packId, threadId});
  } else {
    draftTable.upsertRow(transaction, {packId, threadId, text: encodeUtf8(text)});
  }
};

export const getDraft = (transaction, {packId, threadId}) => {
  const row = draftTable.findRow(transaction, {packId, threadId});
  return row ? decodeUtf8(row.text) : '';
};
