import sumBy from 'lodash/sumBy';

import {
  insertTransmission,
  listTransmissions,
  trimTransmissions,
} from '../../database/transmissions';
import {BUDGET_WINDOW_MS, getCurrentTransmissions, getSendableAt} from '../../radio/airtimeBudget';

const trimStoredTransmissions = transaction =>
  trimTransmissions(transaction, transaction.now - BUDGET_WINDOW_MS);

/** Tracks the airtime of all packs. The copy in memory keeps the limit even if the disk is full. */
export const createBudgetTracker = clock => {
  let transmissions = [];

  const listCurrentTransmissions = () => {
    transmissions = getCurrentTransmissions(transmissions, clock.getTime());
    return transmissions;
  };

  const loadTransmissions = transaction => {
    trimStoredTransmissions(transaction);
    transmissions = listTransmissions(transaction);
  };

  const chargeAirtime = (transaction, airtimeMs) => {
    const transmission = {sentAt: transaction.now, airtimeMs};
    transmissions = [...listCurrentTransmissions(), transmission];
    trimStoredTransmissions(transaction);
    insertTransmission(transaction, transmission);
  };

  return {
    loadTransmissions,
    chargeAirtime,
    listTransmissions: listCurrentTransmissions,
    getUsedMs: () => sumBy(listCurrentTransmissions(), 'airtimeMs'),
    getWaitMs: (airtimeMs, {limitMs}) => {
      const now = clock.getTime();
      return getSendableAt(listCurrentTransmissions(), {airtimeMs, limitMs, now}) - now;
    },
  };
};
