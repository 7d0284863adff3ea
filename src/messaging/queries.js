import {getDraft, getMorseDraft} from '../database/drafts';
import {findWelcomeQrTexts} from '../database/joinCodes';
import {listUnreadCursors} from '../database/unreadMessages';
import {listSavedImports} from '../database/savedImports';
import {listEarlierPoints, listTrackPoints} from '../database/trackPoints';
import {getJoinCard} from './membership/joining';
import {getLeaveStatus} from './membership/leaving';
import {findTrigger, hasTriggeredSos, listBuzzerKeys} from './queries/buzzerQueries';
import {getMessages, listDeliveries, listSosEvents} from './queries/messageQueries';
import {estimateCost, getOutbox} from './queries/outboxQueries';
import {findPackView, listPackViews} from './queries/packQueries';
import {
  listDirectThreads,
  listMessages,
  listMessagesAround,
  listNewerMessages,
  searchMessages,
} from './queries/threadQueries';
import {listSosPackIds} from './sos/sosCommands';

/** The reading half of the messaging interface. Every result but a buzzer key is serializable. */
export const createQueries = ({runTransaction, keyring, budget, writeThrottle}) => {
  const createQuery = readValue => argument =>
    runTransaction(transaction => readValue(transaction, argument));

  return {
    listPacks: createQuery(transaction => listPackViews(transaction, keyring)),
    getPack: createQuery((transaction, packId) => findPackView(transaction, keyring, packId)),
    listSavedImports: createQuery(listSavedImports),
    listTrackPoints: createQuery(listTrackPoints),
    listEarlierPoints: createQuery(listEarlierPoints),
    getLeaveStatus: createQuery(getLeaveStatus),
    getJoinCard: createQuery(getJoinCard),
    getWelcomeQrTexts: createQuery(findWelcomeQrTexts),
    listMessages: createQuery(listMessages),
    listNewerMessages: createQuery(listNewerMessages),
    listMessagesAround: createQuery(listMessagesAround),
    listUnreadCursors: createQuery(listUnreadCursors),
    listDirectThreads: createQuery(listDirectThreads),
    searchMessages: createQuery(searchMessages),
    getMessages: createQuery(getMessages),
    listDeliveries: createQuery(listDeliveries),
    getDraft: createQuery(getDraft),
    getMorseDraft: createQuery(getMorseDraft),
    listSosEvents: createQuery(listSosEvents),
    listSosPackIds: createQuery((transaction, packId) =>
      listSosPackIds(transaction, keyring, packId),
    ),
    listBuzzerKeys: createQuery(transaction => listBuzzerKeys(transaction, keyring)),
    findTrigger: createQuery((transaction, localId) => findTrigger(transaction, keyring, localId)),
    hasTriggeredSos: createQuery(hasTriggeredSos),
    getOutbox: createQuery(transaction => getOutbox(transaction, {keyring, budget, writeThrottle})),
    estimateCost: createQuery((transaction, request) =>
      estimateCost(transaction, {keyring, budget}, request),
    ),
  };
};
