import {BUDGET_MS, DEFERRABLE_BUDGET_MS} from '../../radio/airtimeBudget';

// Repairs of own texts may exceed DEFERRABLE_BUDGET_MS, but leave this much for new texts.
const NEW_TEXT_RESERVE_MS = 4000;

const URGENT = {queueName: 'urgent', limitMs: Infinity, isUrgent: true};
const STANDARD = {queueName: 'standard', limitMs: BUDGET_MS};
const OWN_REPAIR = {queueName: 'ownRepair', limitMs: BUDGET_MS - NEW_TEXT_RESERVE_MS};
const DEFERRABLE = {queueName: 'deferrable', limitMs: DEFERRABLE_BUDGET_MS};

/**
 * @typedef {object} TrafficClass
 * @property {number} priority Lower values are sent first.
 * @property {string} queueName Within one queue, no frame overtakes one that waits for the budget.
 * @property {number} limitMs The class waits while it would raise the hour's airtime above this.
 * @property {boolean} [isUrgent] Never waits, goes to the front of the radio's queue and is not
 *   charged to the budget.
 * @property {boolean} [isPaced] Waits for the relays of the previous frame, to avoid a collision.
 */
export const TrafficClass = {
  SOS: {...URGENT, priority: 0},
  ROLE: {...STANDARD, priority: 1},
  TEXT: {...STANDARD, priority: 2},
  ACK: {...STANDARD, priority: 3},
  ROLE_REPAIR: {...STANDARD, priority: 4, isPaced: true},
  OWN_TEXT_REPAIR: {...OWN_REPAIR, priority: 5, isPaced: true},
  TEXT_REPAIR: {...DEFERRABLE, priority: 5, isPaced: true},
  LIVE_POSITION: {...DEFERRABLE, priority: 6, isPaced: true},
  MEDIA_REPAIR: {...DEFERRABLE, priority: 7, isPaced: true},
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
  if (trafficClass === TrafficClass.ROLE) {
    return TrafficClass.ROLE_REPAIR;
  }
  if (isDeferrable(trafficClass)) {
    return TrafficClass.MEDIA_REPAIR;
  }
  return isOwn ? TrafficClass.OWN_TEXT_REPAIR : TrafficClass.TEXT_REPAIR;
};
