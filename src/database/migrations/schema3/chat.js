import {decodeContent} from '../../../protocol/messageContent';
import {getSearchText} from '../../../protocol/searchText';

const storeSearchTexts = transaction => {
  const messages = transaction.execute(
    'SELECT localId, kind, body FROM messages WHERE body IS NOT NULL',
  );
  for (const message of messages) {
    transaction.execute('UPDATE messages SET searchText = ? WHERE localId = ?', [
      getSearchText(decodeContent(message)),
      message.localId,
    ]);
  }
};

export const ADD_CHAT_COLUMNS = [
  'ALTER TABLE messages ADD COLUMN searchText TEXT',
  storeSearchTexts,
  // A search scans only this index, from the newest message on.
  `CREATE INDEX messagesBySearchText ON messages (packId, sortKey, searchText)
    WHERE visibility = 'shown'`,

  'DROP INDEX unreadMessages',
  'CREATE INDEX unreadMessages ON messages (packId, threadId, sortKey, kind) WHERE isUnread = 1',

  'ALTER TABLE messages ADD COLUMN morseAlphabetId TEXT',
  `CREATE TABLE morseDrafts (
    packId TEXT NOT NULL REFERENCES packs ON DELETE CASCADE,
    threadId INTEGER NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (packId, threadId)
  )`,
];
