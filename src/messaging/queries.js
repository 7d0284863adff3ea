import {getDraft} from '../database/drafts';
import {findWelcomeQrTexts} from '../database/joinCodes';
import {getJoinCard} from './membership/joining';
import {getLeaveStatus} from './membership/leaving';
import {getMessages, listDeliveries, listMessages, listSosEvents} from './queries/messageQueries';
import {estimateCost, getOutbox} from './queries/outboxQueries';
import {findPackView, listPackViews} from './queries/packQueries';

/** The reading half of the messaging interface. Every result is serializable. */
export const createQueries = ({runTransaction, keyring, budget, writeThrottle}) => {
  const createQuery = readValue => argument =>
    runTransaction(transaction => readValue(transaction, argument));

  return {
    listPacks: createQuery(transaction => listPackViews(transaction, keyring)),
    getPack: createQuery((transaction, packId) => findPackView(transaction, keyring, packId)),
    getLeaveStatus: createQuery(getLeaveStatus),
    getJoinCard: createQuery(getJoinCard),
    getWelcomeQrTexts: createQuery(findWelcomeQrTexts),
    listMessages: createQuery(listMessages),
    getMessages: createQuery(getMessages),
    listDeliveries: createQuery(listDeliveries),
    getDraft: createQuery(getDraft),
    listSosEvents: createQuery(listSosEvents),
    getOutbox: createQuery(transaction => getOutbox(transaction, {keyring, budget, writeThrottle})),
    estimateCost: createQuery((transaction, request) =>
      estimateCost(transaction, {keyring, budget}, request),
    ),
  };
};
