import sumBy from 'lodash/sumBy';

import {MAX_MEDIA_BYTES} from '../../protocol/limits';
import {encodeContent} from '../../protocol/messageContent';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {BUDGET_MS, BUDGET_WINDOW_MS} from '../../radio/airtimeBudget';
import {estimateAirtimeMs} from '../outbox/messageSealing';
import {getUnsentAirtimeMs, listOutboxMessages} from '../outbox/outboxSource';
import {getMessageClass, TrafficClass} from '../outbox/trafficClasses';
import {describeMessage} from './messageQueries';

const TYPICAL_TEXT_BYTES = 40;

const getBodyAirtimeMs = byteCount =>
  estimateAirtimeMs({sentAt: 0, body: new Uint8Array(byteCount)});

/** Returns null, 'disconnected' (also when writes fail) or 'dutyCycle'. */
const getRadioProblem = ({radio, radioGate}) => {
  const refusalCode = radioGate.getRefusal()?.code;
  if (!radio.isConnected() || refusalCode === 'RADIO_WRITE_FAILED') {
    return 'disconnected';
  }
  return refusalCode === 'RADIO_DUTY_CYCLE' ? 'dutyCycle' : null;
};

const describeBudget = (budget, now) => {
  const usedMs = budget.getUsedMs();
  const textAirtimeMs = getBodyAirtimeMs(TYPICAL_TEXT_BYTES);
  const countWithinBudget = (airtimeMs, {limitMs}) =>
    Math.max(0, Math.floor((limitMs - usedMs) / airtimeMs));
  const [oldestTransmission] = budget.listTransmissions();
  return {
    totalMs: BUDGET_MS,
    remainingMs: Math.max(0, BUDGET_MS - usedMs),
    textCount: countWithinBudget(textAirtimeMs, TrafficClass.TEXT),
    photoCount: countWithinBudget(getBodyAirtimeMs(MAX_MEDIA_BYTES), TrafficClass.PHOTO),
    textSendableAt: now + budget.getWaitMs(textAirtimeMs, TrafficClass.TEXT),
    nextReleaseAt: oldestTransmission ? oldestTransmission.sentAt + BUDGET_WINDOW_MS : null,
  };
};

/**
 * Returns the budget and the queued messages in sending order. An entry's `reason` is
 * 'disconnected', 'dutyCycle', 'budget', 'sending' or 'waiting'. For 'dutyCycle' and 'budget',
 * `sendableAt` is the time of the next try.
 */
export const getOutbox = (transaction, {keyring, budget, radio, radioGate}) => {
  const {now} = transaction;
  const radioProblem = getRadioProblem({radio, radioGate});
  const radioRetryAt = radioProblem === 'dutyCycle' ? radioGate.getRefusal().retryAt : null;

  let queuedAirtimeMs = 0;
  const entries = listOutboxMessages(transaction, keyring).map((row, index) => {
    queuedAirtimeMs += getUnsentAirtimeMs(row);
    const budgetWaitMs = budget.getWaitMs(queuedAirtimeMs, getMessageClass(row));
    const message = describeMessage(transaction, row);
    if (radioProblem) {
      return {message, reason: radioProblem, sendableAt: radioRetryAt};
    }
    if (budgetWaitMs > 0) {
      return {message, reason: 'budget', sendableAt: now + budgetWaitMs};
    }
    return {message, reason: index === 0 ? 'sending' : 'waiting', sendableAt: null};
  });

  return {entries, radioProblem, radioRetryAt, budget: describeBudget(budget, now)};
};

/** Returns the airtime of `content`, and the time until the budget allows it behind the outbox. */
export const estimateCost = (transaction, {keyring, budget}, {threadId, content}) => {
  const isDirect = threadId !== PACK_THREAD_ID;
  const message = {...encodeContent(content), isDirect, msgId: null, sentAt: 0};
  const trafficClass = getMessageClass(message);
  const airtimeMs = estimateAirtimeMs(message);
  const messagesAhead = listOutboxMessages(transaction, keyring).filter(
    row => getMessageClass(row).priority <= trafficClass.priority,
  );
  const totalAirtimeMs = sumBy(messagesAhead, getUnsentAirtimeMs) + airtimeMs;
  return {airtimeMs, waitMs: budget.getWaitMs(totalAirtimeMs, trafficClass)};
};
