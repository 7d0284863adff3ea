import sumBy from 'lodash/sumBy';

import {
  insertTransmission,
  listTransmissions,
  trimTransmissions,
} from '../../database/transmissions';
import {BUDGET_WINDOW_MS, getCurrentTransmissions, getSendableAt} from '../../radio/airtimeBudget';
import {SECOND_MS} from '../../timeUnits';

// Idle traffic of all packs gets this much airtime per hour, of which it can save up IDLE_BURST_MS.
const IDLE_BUDGET_MS = 6 * SECOND_MS;
const IDLE_BURST_MS = 2 * SECOND_MS;
const IDLE_WAIT_PER_AIRTIME = BUDGET_WINDOW_MS / IDLE_BUDGET_MS;

const trimStoredTransmissions = transaction =>
  trimTransmissions(transaction, transaction.now - BUDGET_WINDOW_MS);

/** Tracks the airtime of all packs. The copy in memory keeps the limit even if the disk is full. */
export const createBudgetTracker = ({clock, getMonotonicTime}) => {
  let transmissions = [];
  // The monotonic time at which the idle airtime so far has been earned back.
  let idleRepaidAt = 0;

  const listCurrentTransmissions = () => {
    transmissions = getCurrentTransmissions(transmissions, clock.getTime());
    return transmissions;
  };

  const loadTransmissions = transaction => {
    trimStoredTransmissions(transaction);
    transmissions = listTransmissions(transaction);
  };

  const chargeAirtime = (transaction, airtimeMs, {isIdle}) => {
    if (isIdle) {
      idleRepaidAt = Math.max(idleRepaidAt, getMonotonicTime()) + airtimeMs * IDLE_WAIT_PER_AIRTIME;
    }
    const transmission = {sentAt: transaction.now, airtimeMs};
    transmissions = [...listCurrentTransmissions(), {...transmission, isIdle}];
    trimStoredTransmissions(transaction);
    insertTransmission(transaction, transmission);
  };

  return {
    loadTransmissions,
    chargeAirtime,
    listTransmissions: listCurrentTransmissions,
    getUsedMs: () => sumBy(listCurrentTransmissions(), 'airtimeMs'),
    getWaitMs: (airtimeMs, {limitMs, isIdle}) => {
      const now = clock.getTime();
      const idleWaitMs = idleRepaidAt - getMonotonicTime() - IDLE_BURST_MS * IDLE_WAIT_PER_AIRTIME;
      const waitMs = getSendableAt(listCurrentTransmissions(), {airtimeMs, limitMs, now}) - now;
      return isIdle ? Math.max(waitMs, idleWaitMs) : waitMs;
    },
  };
};
