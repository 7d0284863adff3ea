import {getDeliveryMeter, listRecipients} from '../../database/acks';
import {findRepliedMessage, listTimelinePage, messageTable} from '../../database/messages';
import {findSos} from '../../database/sosEvents';
import {decodeEnvelope} from '../../protocol/envelope';
import {getContiguousPrefix, listMissingIndices} from '../../protocol/fragments';
import {decodeContent} from '../../protocol/messageContent';
import {MessageKind} from '../../protocol/messageKinds';
import {canCancelMessage} from '../outbox/outboxCommands';
import {convertToFix} from '../positions';
import {isLateArrival} from '../timeline';
import {describeSos} from './sosQueries';

const PAGE_SIZE = 40;
const INCOMING_STATUSES = ['pending', 'received'];

/** An arriving photo has the decodable start of its stream. The box of a direct one hides it. */
const describePendingContent = row => {
  if (row.kind === MessageKind.VOICE) {
    return {type: 'voice', data: null};
  }
  const envelope = row.isDirect ? null : decodeEnvelope(getContiguousPrefix(row));
  return {type: 'photo', data: decodeContent({kind: row.kind, body: envelope?.body}).data ?? null};
};

const describeContent = (transaction, row) => {
  if (row.status === 'pending') {
    return describePendingContent(row);
  }
  const content = decodeContent(row);
  if (content.type === 'position') {
    return {type: 'position', fix: convertToFix(content.position, row)};
  }
  if (content.type === 'sos') {
    return {type: 'sos', sos: describeSos(transaction, findSos(transaction, row.localId))};
  }
  return content;
};

/** `content` is null while the quoted message has not arrived. */
const describeQuote = (transaction, row) => {
  const quotedRow = findRepliedMessage(transaction, row);
  const isVisible = quotedRow?.threadId === row.threadId;
  return {
    senderNodeId: row.replyNodeId,
    localId: isVisible ? quotedRow.localId : null,
    content: isVisible ? describeContent(transaction, quotedRow) : null,
  };
};

const countTransferredFragments = ({status, fragmentCount, missingMask, sentFragmentCount}) =>
  INCOMING_STATUSES.includes(status)
    ? fragmentCount - listMissingIndices(missingMask).length
    : sentFragmentCount;

/**
 * The serializable form of a message that the screens show. Its `content` is as in
 * protocol/messageContent.js, except that a position is {fix} and an SOS is {sos}.
 */
export const describeMessage = (transaction, row) => {
  const isOwn = !INCOMING_STATUSES.includes(row.status);
  const hasMeter = isOwn && row.msgId !== null;
  return {
    localId: row.localId,
    packId: row.packId,
    threadId: row.threadId,
    senderNodeId: row.senderNodeId,
    msgId: row.msgId,
    isOwn,
    content: describeContent(transaction, row),
    quote: row.replyMsgId === null ? null : describeQuote(transaction, row),
    status: row.status,
    failureCode: row.failureCode,
    meter: hasMeter ? getDeliveryMeter(transaction, row) : null,
    fragmentCount: row.fragmentCount,
    transferredFragmentCount: countTransferredFragments(row),
    sentAt: Math.min(row.sentAt, row.storedAt),
    storedAt: row.storedAt,
    sortKey: row.sortKey,
    isLate: !isOwn && (row.isTimeUnknown || isLateArrival(row.sentAt, row.storedAt)),
    isUnread: row.isUnread,
    canCancel: canCancelMessage(row) && row.kind !== MessageKind.SOS,
  };
};

/** Returns null if the message is deleted or appears in no timeline. */
export const getMessage = (transaction, localId) => {
  const row = messageTable.findRow(transaction, {localId});
  return row && row.threadId !== null ? describeMessage(transaction, row) : null;
};

/** Returns the page before `cursor` ({sortKey, localId}), or the newest page, oldest first. */
export const listMessages = (transaction, {packId, threadId, cursor, limit = PAGE_SIZE}) => {
  const rows = listTimelinePage(transaction, {packId, threadId, cursor, limit: limit + 1});
  const pageRows = rows.slice(0, limit).reverse();
  return {
    messages: pageRows.map(row => describeMessage(transaction, row)),
    hasOlder: rows.length > limit,
  };
};

/** Returns [{nodeId, ackedAt}] for the members that the message's meter counts. */
export const listDeliveries = (transaction, localId) => {
  const row = messageTable.findRow(transaction, {localId});
  return row ? listRecipients(transaction, row) : [];
};
