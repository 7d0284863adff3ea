import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {transmissionTable, trimTransmissions} from '../../database/transmissions';
import {BUDGET_WINDOW_MS, getCurrentTransmissions, getSendableAt} from '../../radio/airtimeBudget';

const trimStoredLog = transaction => {
  const {now} = transaction;
  trimTransmissions(transaction, {windowStart: now - BUDGET_WINDOW_MS, now});
};

/** The airtime log of all packs. The copy in memory keeps the limit even if the disk is full. */
export const createBudgetTracker = clock => {
  let transmissions = [];

  const listTransmissions = () => {
    transmissions = getCurrentTransmissions(transmissions, clock.getTime());
    return transmissions;
  };

  const loadLog = transaction => {
    trimStoredLog(transaction);
    transmissions = sortBy(transmissionTable.listRows(transaction), 'sentAt');
  };

  const chargeAirtime = (transaction, airtimeMs) => {
    const transmission = {sentAt: transaction.now, airtimeMs};
    transmissions = [...listTransmissions(), transmission];
    trimStoredLog(transaction);
    transmissionTable.insertRow(transaction, transmission);
  };

  return {
    loadLog,
    chargeAirtime,
    listTransmissions,
    getUsedMs: () => sumBy(listTransmissions(), 'airtimeMs'),
    getWaitMs: (airtimeMs, {limitMs}) => {
      const now = clock.getTime();
      return getSendableAt(listTransmissions(), {airtimeMs, limitMs, now}) - now;
    },
  };
};
