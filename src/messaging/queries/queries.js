import {getDraft} from '../../database/drafts';
import {findWelcomeQrTexts} from '../../database/packs';
import {getLeaveStatus} from '../membership/leaving';
import {getMessage, listDeliveries, listMessages} from './messageQueries';
import {estimateCost, getOutbox} from './outboxQueries';
import {getPack, listPacks} from './packQueries';
import {listSosEvents} from './sosQueries';

/** The reading half of the messaging interface. Every result is serializable. */
export const createQueries = ({runTransaction, keyring, budget, radio, radioGate}) => {
  const createQuery = readValue => argument =>
    runTransaction(transaction => readValue(transaction, argument));

  return {
    listPacks: createQuery(transaction => listPacks(transaction, keyring)),
    getPack: createQuery((transaction, packId) => getPack(transaction, keyring, packId)),
    getLeaveStatus: createQuery(getLeaveStatus),
    getWelcomeQrTexts: createQuery(findWelcomeQrTexts),
    listMessages: createQuery(listMessages),
    getMessages: createQuery((transaction, localIds) =>
      localIds.map(localId => getMessage(transaction, localId)),
    ),
    listDeliveries: createQuery(listDeliveries),
    getDraft: createQuery(getDraft),
    listSosEvents: createQuery(listSosEvents),
    getOutbox: createQuery(transaction =>
      getOutbox(transaction, {keyring, budget, radio, radioGate}),
    ),
    estimateCost: createQuery((transaction, request) =>
      estimateCost(transaction, {keyring, budget}, request),
    ),
  };
};
