import {listDepartures} from '../../database/departures';
import {listOutboxMessages} from '../outbox/outboxSource';
import {readMessageView} from './messageQueries';
import {buildCostEstimate, buildOutboxView} from './outboxView';

const getUsage = (transaction, budget) => ({
  transmissions: budget.listTransmissions(),
  now: transaction.now,
});

/** @returns {OutboxView} */
export const getOutbox = (transaction, {keyring, budget, writeThrottle}) =>
  buildOutboxView({
    ...writeThrottle.getRadioStatus(),
    queue: listOutboxMessages(transaction, keyring).map(row => ({
      row,
      message: readMessageView(transaction, row),
    })),
    departures: listDepartures(transaction),
    usage: getUsage(transaction, budget),
  });

export const estimateCost = (transaction, {keyring, budget}, {threadId, content}) =>
  buildCostEstimate({
    threadId,
    content,
    queuedRows: listOutboxMessages(transaction, keyring),
    usage: getUsage(transaction, budget),
  });
