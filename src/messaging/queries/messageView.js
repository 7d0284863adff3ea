import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';

import {isOwnMessage} from '../../database/messages';
import {decodeEnvelope} from '../../protocol/envelope';
import {getContiguousPrefix} from '../../protocol/fragments';
import {decodeContent} from '../../protocol/messageContent';
import {MessageKind} from '../../protocol/messageKinds';
import {getContentType} from '../content/contentTypes';
import {isLateArrival} from '../log/timeline';
import {canCancelMessage} from '../outbox/outboxCommands';

/**
 * The serializable form of a message. Properties without a description are those of MessageRow.
 *
 * @typedef {object} MessageView
 * @property {number} localId
 * @property {string} packId
 * @property {number} threadId
 * @property {number} senderNodeId
 * @property {?number} msgId
 * @property {boolean} isOwn
 * @property {boolean} isSystemLine
 * @property {object} content The result of its ContentType's `buildView`.
 * @property {?{senderNodeId: number, localId: ?number, content: ?object}} quote `localId` and
 *   `content` are null while the quoted message has not arrived.
 * @property {string} status
 * @property {?string} failureCode
 * @property {?DeliveryMeter} meter Set for an own message that is sealed.
 * @property {{nodeId: number, answer: string, answeredAt: number}[]} answers Oldest first.
 * @property {?{answer: string, isDelivered: boolean}} ownAnswer `isDelivered`: the author has it.
 * @property {?number} fragmentCount
 * @property {number} transferredFragmentCount The fragments that were sent or received.
 * @property {number} sentAt
 * @property {number} storedAt
 * @property {number} sortKey
 * @property {boolean} isLate It arrived long after it was written.
 * @property {boolean} isTimeUnknown
 * @property {boolean} isUnread
 * @property {boolean} canCancel
 */

/**
 * Returns the content of a shown row. An incomplete photo has the decodable start of its stream,
 * or `data: null` if `row.isDirect`, because a direct message decrypts only when complete.
 */
export const decodeRowContent = row => {
  if (row.status !== 'pending') {
    return decodeContent(row);
  }
  if (row.kind === MessageKind.VOICE) {
    return {type: 'voice', data: null};
  }
  const envelope = row.isDirect ? null : decodeEnvelope(getContiguousPrefix(row));
  // A photo that release 1.0.0 half received has its start in `body`.
  const body = maxBy([envelope?.body, row.body], 'length');
  return {type: 'photo', data: decodeContent({kind: row.kind, body}).data ?? null};
};

const buildContentView = ({row, content = decodeRowContent(row), details}) =>
  getContentType(content).buildView(content, row, details);

const buildQuoteView = (row, quoted) => ({
  senderNodeId: row.replyNodeId,
  localId: quoted ? quoted.row.localId : null,
  content: quoted ? buildContentView(quoted) : null,
});

const countTransferredFragments = row =>
  isOwnMessage(row)
    ? Math.min(row.sentFragmentCount, row.fragmentCount)
    : row.fragmentCount - row.missingCount;

/**
 * `row` is a MessageRow, `content` its decoded content (optional) and `details` the result of its
 * ContentType's `readDetails`. `quoted` has the same three for the message that `row` replies to.
 * `answers` are the AnswerRows that are not withdrawn.
 *
 * @returns {MessageView}
 */
export const buildMessageView = ({
  row,
  content,
  details,
  meter = null,
  quoted = null,
  answers = [],
}) => {
  const ownAnswer = answers.find(answer => answer.isOwn);
  const isOwn = isOwnMessage(row);
  const contentView = buildContentView({row, content, details});
  return {
    localId: row.localId,
    packId: row.packId,
    threadId: row.threadId,
    senderNodeId: row.senderNodeId,
    msgId: row.msgId,
    isOwn,
    isSystemLine: getContentType(contentView).isSystemLine,
    content: contentView,
    quote: row.replyMsgId === null ? null : buildQuoteView(row, quoted),
    status: row.status,
    failureCode: row.failureCode,
    meter,
    answers: answers.map(answer => pick(answer, 'nodeId', 'answer', 'answeredAt')),
    ownAnswer: ownAnswer ? pick(ownAnswer, 'answer', 'isDelivered') : null,
    fragmentCount: row.fragmentCount,
    transferredFragmentCount: countTransferredFragments(row),
    sentAt: Math.min(row.sentAt, row.storedAt),
    storedAt: row.storedAt,
    sortKey: row.sortKey,
    isLate: !isOwn && (row.isTimeUnknown || isLateArrival(row.sentAt, row.storedAt)),
    isTimeUnknown: row.isTimeUnknown,
    isUnread: row.isUnread,
    canCancel: canCancelMessage(row),
  };
};
