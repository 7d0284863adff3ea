import {getDraft} from '../../database/drafts';
import {findWelcomeQrTexts} from '../../database/packs';
import {encodeContent} from '../../protocol/messageContent';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {getLeaveStatus} from '../membership/leaving';
import {estimateAirtimeMs} from '../outbox/messageSealing';
import {getMessageClass} from '../outbox/trafficClasses';
import {getMessage, listDeliveries, listMessages} from './messageQueries';
import {getOutbox} from './outboxQueries';
import {getPack, listPacks} from './packQueries';
import {listSosEvents} from './sosQueries';

/** The reading half of the messaging interface. Every result is serializable. */
export const createQueries = ({runTransaction, keyring, budget, radio, radioGate}) => {
  const createQuery = readValue => argument =>
    runTransaction(transaction => readValue(transaction, argument));

  /** Resolves with the airtime of `content` and the time until the budget allows it. */
  const estimateCost = async ({threadId, content}) => {
    const isDirect = threadId !== PACK_THREAD_ID;
    const message = {...encodeContent(content), isDirect, msgId: null, sentAt: 0};
    const airtimeMs = estimateAirtimeMs(message);
    return {airtimeMs, waitMs: budget.getWaitMs(airtimeMs, getMessageClass(message))};
  };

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
    estimateCost,
  };
};
