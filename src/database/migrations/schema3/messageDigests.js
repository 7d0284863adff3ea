import {computeMessageDigest} from '../../../protocol/messageDigest';

const storeDigests = transaction => {
  const messages = transaction.execute(
    "SELECT localId, kind, payload FROM messages WHERE payload IS NOT NULL AND status != 'pending'",
  );
  for (const message of messages) {
    transaction.execute('UPDATE messages SET digest = ? WHERE localId = ?', [
      computeMessageDigest(message),
      message.localId,
    ]);
  }
};

export const ADD_MESSAGE_DIGESTS = ['ALTER TABLE messages ADD COLUMN digest INTEGER', storeDigests];
