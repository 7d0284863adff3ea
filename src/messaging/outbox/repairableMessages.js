import orderBy from 'lodash/orderBy';

import {findMessage, listHeldMessages} from '../../database/messages';
import {getActivityMs} from '../../database/packs';
import {getDeliveryMeter} from '../../database/receipts';
import {getStream, Stream} from '../../protocol/messageId';
import {getKindRules, isUrgentMessage} from '../content/contentTypes';

const hasReachedNobody = (transaction, message) => {
  const {ackCount, recipientCount} = getDeliveryMeter(transaction, message);
  return ackCount === 0 && recipientCount > 0;
};

const isRepairableAt = (transaction, message, activityMs) =>
  getStream(message.msgId) !== Stream.MESSAGE ||
  activityMs - message.activityMs <= getKindRules(message.kind).repairWindowMs ||
  (message.status === 'sent' && hasReachedNobody(transaction, message));

export const isRepairable = (transaction, message) =>
  isRepairableAt(transaction, message, getActivityMs(transaction, message.packId));

/**
 * Returns up to `limit` MessageRows of one sender from `firstMsgId` to `lastMsgId`: urgent ones
 * first, media last, and otherwise the newest first.
 */
export const listRepairableMessages = (transaction, {limit, ...range}) => {
  const activityMs = getActivityMs(transaction, range.packId);
  const messages = listHeldMessages(transaction, range).filter(message =>
    isRepairableAt(transaction, message, activityMs),
  );
  const isMedia = ({kind}) => getKindRules(kind).isMedia;
  return orderBy(messages, [isUrgentMessage, isMedia, 'msgId'], ['desc', 'asc', 'desc'])
    .slice(0, limit)
    .map(({localId}) => findMessage(transaction, localId));
};
