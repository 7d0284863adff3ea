import {BUDGET_MS} from '../../radio/airtimeBudget';
import {SECOND_MS} from '../../timeUnits';

// Each limit reserves the airtime above it for the queues before it. The user's own texts and role
// messages have the last 3.3 s, enough for ten texts, to themselves.
const URGENT = {queueName: 'urgent', limitMs: Infinity, isUrgent: true};
const STANDARD = {queueName: 'standard', limitMs: BUDGET_MS};
// Room for three heartbeats, so that a phone that has spent its budget does not look dead.
const IDLE = {queueName: 'idle', limitMs: BUDGET_MS - 3.3 * SECOND_MS, isIdle: true};
const CONTROL = {queueName: 'control', limitMs: BUDGET_MS - 4.5 * SECOND_MS};
const DEFERRABLE = {queueName: 'deferrable', limitMs: BUDGET_MS - 6 * SECOND_MS};
const BACKGROUND = {queueName: 'background', limitMs: BUDGET_MS - 9 * SECOND_MS};

/**
 * @typedef {object} TrafficClass
 * @property {number} priority Lower values are sent first.
 * @property {string} queueName Within one queue, no frame overtakes one that waits for the budget.
 * @property {number} limitMs The class waits while it would raise the hour's airtime above this.
 * @property {boolean} [isUrgent] Never waits, goes to the front of the radio's queue and is not
 *   charged to the budget.
 * @property {boolean} [isPaced] Waits until the previous frame and its relays have ended.
 * @property {boolean} [isIdle] Also has to fit the small share of the budget for idle traffic.
 */
export const TrafficClass = {
  SOS: {...URGENT, priority: 0},
  ROLE: {...STANDARD, priority: 1},
  TEXT: {...STANDARD, priority: 2},
  REQUEST: {...CONTROL, priority: 3},
  RECEIPT: {...CONTROL, priority: 4},
  TEXT_REPAIR: {...CONTROL, priority: 5, isPaced: true},
  IDLE: {...IDLE, priority: 6},
  LIVE_POSITION: {...BACKGROUND, priority: 6, isPaced: true},
  MEDIA_REPAIR: {...BACKGROUND, priority: 7, isPaced: true},
  OWN_MEDIA_REPAIR: {...DEFERRABLE, priority: 7, isPaced: true},
  VOICE: {...DEFERRABLE, priority: 8, isPaced: true},
  PHOTO: {...DEFERRABLE, priority: 9, isPaced: true},
};

const isDeferrable = trafficClass => trafficClass.queueName === DEFERRABLE.queueName;

/** A deferrable message that has started may use BUDGET_MS, because a part of it is of no use. */
export const getStartedClass = trafficClass =>
  isDeferrable(trafficClass) ? {...trafficClass, ...STANDARD} : trafficClass;

/** Returns the class for repairs of a message that was first sent in `trafficClass`. */
export const getRepairClass = (trafficClass, {isOwn}) => {
  if (trafficClass.isUrgent) {
    return trafficClass;
  }
  if (!isDeferrable(trafficClass)) {
    return TrafficClass.TEXT_REPAIR;
  }
  return isOwn ? TrafficClass.OWN_MEDIA_REPAIR : TrafficClass.MEDIA_REPAIR;
};
