import {listAnswers} from '../../database/answers';
import {findMessage, findRepliedMessage, isOwnMessage} from '../../database/messages';
import {getDeliveryMeter, listRecipients} from '../../database/receipts';
import {getContentType} from '../content/contentTypes';
import {buildSosView, readSosDetails} from '../content/sos/sosView';
import {listOpenSos} from '../content/sos/sosState';
import {buildMessageView, decodeRowContent} from './messageView';

const readContent = (transaction, row) => {
  const content = decodeRowContent(row);
  return {row, content, details: getContentType(content).readDetails(transaction, row)};
};

const readQuotedContent = (transaction, row) => {
  const quotedRow = row.replyMsgId === null ? null : findRepliedMessage(transaction, row);
  const isVisible = quotedRow?.visibility === 'shown' && quotedRow.threadId === row.threadId;
  return isVisible ? readContent(transaction, quotedRow) : null;
};

/** @returns {MessageView} */
export const readMessageView = (transaction, row) =>
  buildMessageView({
    ...readContent(transaction, row),
    meter: isOwnMessage(row) && row.msgId !== null ? getDeliveryMeter(transaction, row) : null,
    answers: listAnswers(transaction, row.localId),
    quoted: readQuotedContent(transaction, row),
  });

/** Returns the MessageView of each of `localIds`, or null for one that is deleted or not shown. */
export const getMessages = (transaction, localIds) =>
  localIds
    .map(localId => findMessage(transaction, localId))
    .map(row => (row?.visibility === 'shown' ? readMessageView(transaction, row) : null));

/** Returns [{nodeId, deliveredAt}] for the members that the message's meter counts. */
export const listDeliveries = (transaction, localId) => {
  const row = findMessage(transaction, localId);
  return row ? listRecipients(transaction, row) : [];
};

/** Returns the SosView of every open SOS, in all packs. */
export const listSosEvents = transaction =>
  listOpenSos(transaction).map(sos => buildSosView(readSosDetails(transaction, sos)));
