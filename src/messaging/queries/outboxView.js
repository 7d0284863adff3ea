import filter from 'lodash/filter';
import map from 'lodash/map';
import reject from 'lodash/reject';
import sumBy from 'lodash/sumBy';

import {MAX_MEDIA_BYTES} from '../../protocol/limits';
import {encodeContent} from '../../protocol/messageContent';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {BUDGET_MS, BUDGET_WINDOW_MS, getSendableAt} from '../../radio/airtimeBudget';
import {getMessageClass} from '../content/contentTypes';
import {estimateAirtimeMs, getUnsentAirtimeMs} from '../outbox/messageSealing';
import {TrafficClass} from '../transmission/trafficClasses';
import {FULL_FRAME_AIRTIME_MS} from '../transmission/transmitter';

const TYPICAL_TEXT_BYTES = 40;

/**
 * @typedef {object} BudgetView
 * @property {number} totalMs
 * @property {number} remainingMs
 * @property {number} textCount How many typical texts fit now.
 * @property {number} photoCount
 * @property {boolean} canSharePosition A live position fits now.
 * @property {number} textSendableAt
 * @property {?number} repairSendableAt Set while the repair of an own message has to wait.
 * @property {?number} nextReleaseAt When `remainingMs` next rises.
 */

/**
 * @typedef {object} OutboxEntry
 * @property {MessageView} message
 * @property {'disconnected' | 'dutyCycle' | 'budget' | 'sending' | 'waiting'} reason
 * @property {?number} sendableAt The time of the next try, for 'dutyCycle' and 'budget'.
 */

/**
 * @typedef {object} OutboxView
 * @property {OutboxEntry[]} entries In sending order.
 * @property {Departure[]} departures
 * @property {null | 'disconnected' | 'dutyCycle'} radioProblem
 * @property {?number} radioRetryAt Set for 'dutyCycle'.
 * @property {BudgetView} budget
 */

const getBodyAirtimeMs = byteCount =>
  estimateAirtimeMs({sentAt: 0, body: new Uint8Array(byteCount)});

const getBudgetWaitMs = ({transmissions, now}, airtimeMs, {limitMs}) =>
  getSendableAt(transmissions, {airtimeMs, limitMs, now}) - now;

/**
 * Returns the wait for the budget of each of `rows`, which are sent in this order. Each message
 * occupies the budget for BUDGET_WINDOW_MS from its own start, so a long queue takes several hours.
 */
const forecastWaitsMs = (rows, usage) => {
  // Idle traffic goes on at the same rate, so its airtime never becomes free.
  const idleAirtimeMs = sumBy(filter(usage.transmissions, 'isIdle'), 'airtimeMs');
  const transmissions = reject(usage.transmissions, 'isIdle');
  let sentAt = usage.now;
  return rows.map(row => {
    const airtimeMs = getUnsentAirtimeMs(row);
    const limitMs = getMessageClass(row).limitMs - idleAirtimeMs;
    sentAt = getSendableAt(transmissions, {airtimeMs, limitMs, now: sentAt});
    transmissions.push({sentAt, airtimeMs});
    return sentAt - usage.now;
  });
};

const buildBudgetView = usage => {
  const usedMs = sumBy(usage.transmissions, 'airtimeMs');
  const textAirtimeMs = getBodyAirtimeMs(TYPICAL_TEXT_BYTES);
  const countWithinBudget = (airtimeMs, {limitMs}) =>
    Math.max(0, Math.floor((limitMs - usedMs) / airtimeMs));
  const repairWaitMs = getBudgetWaitMs(usage, FULL_FRAME_AIRTIME_MS, TrafficClass.OWN_MEDIA_REPAIR);
  const [oldestTransmission] = usage.transmissions;
  return {
    totalMs: BUDGET_MS,
    remainingMs: Math.max(0, BUDGET_MS - usedMs),
    textCount: countWithinBudget(textAirtimeMs, TrafficClass.TEXT),
    photoCount: countWithinBudget(getBodyAirtimeMs(MAX_MEDIA_BYTES), TrafficClass.PHOTO),
    canSharePosition: countWithinBudget(FULL_FRAME_AIRTIME_MS, TrafficClass.LIVE_POSITION) > 0,
    textSendableAt: usage.now + getBudgetWaitMs(usage, textAirtimeMs, TrafficClass.TEXT),
    repairSendableAt: repairWaitMs > 0 ? usage.now + repairWaitMs : null,
    nextReleaseAt: oldestTransmission ? oldestTransmission.sentAt + BUDGET_WINDOW_MS : null,
  };
};

/**
 * `queue` is [{row, message}] in sending order: each MessageRow with its MessageView.
 * `usage` is {transmissions, now}, with the [{sentAt, airtimeMs}] of the last BUDGET_WINDOW_MS.
 *
 * @returns {OutboxView}
 */
export const buildOutboxView = ({
  queue,
  usage,
  departures = [],
  radioProblem = null,
  radioRetryAt = null,
}) => {
  const waitsMs = forecastWaitsMs(map(queue, 'row'), usage);
  const entries = queue.map(({row, message}, index) => {
    const budgetWaitMs = waitsMs[index];
    if (radioProblem) {
      return {message, reason: radioProblem, sendableAt: radioRetryAt};
    }
    if (budgetWaitMs > 0) {
      return {message, reason: 'budget', sendableAt: usage.now + budgetWaitMs};
    }
    return {message, reason: index === 0 ? 'sending' : 'waiting', sendableAt: null};
  });
  return {entries, departures, radioProblem, radioRetryAt, budget: buildBudgetView(usage)};
};

/** Returns the `airtimeMs` of `content`, and the `waitMs` for the budget behind `queuedRows`. */
export const buildCostEstimate = ({threadId, content, queuedRows, usage}) => {
  const isDirect = threadId !== PACK_THREAD_ID;
  const message = {...encodeContent(content), isDirect, msgId: null, sentAt: 0};
  const trafficClass = getMessageClass(message);
  const airtimeMs = estimateAirtimeMs(message);
  const rowsAhead = queuedRows.filter(
    row => getMessageClass(row).priority <= trafficClass.priority,
  );
  return {airtimeMs, waitMs: forecastWaitsMs([...rowsAhead, message], usage).at(-1)};
};
