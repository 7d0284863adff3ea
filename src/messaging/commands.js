import mapValues from 'lodash/mapValues';

import {saveDraft, saveMorseDraft} from '../database/drafts';
import {deleteHelpRequest} from '../database/helpRequests';
import {findMessage} from '../database/messages';
import {markMessagesRead, markThreadRead} from '../database/unreadMessages';
import {deleteSavedImport, saveImport} from '../database/savedImports';
import {saveSnooze} from '../database/watchStates';
import {saveOwnAnswer} from './content/answers';
import {addPlace, removeMapItem, renameMapItem, sendImport} from './mapItems/mapItemCommands';
import {admitMember, inspectJoinCard} from './membership/admission';
import {createPack} from './membership/createPack';
import {discardDeparture} from './membership/departures';
import {createJoinCard, scanWelcome} from './membership/joining';
import {leavePack} from './membership/leaving';
import {changeMember} from './membership/roleCommands';
import {cancelMessage, queueContent} from './outbox/outboxCommands';
import {setLiveSharing} from './positions/liveSharing';
import {reportPosition} from './positions/positionReporter';
import {SOS_COMMAND_NAMES} from './sos/sos';
import {
  endTrip,
  setSharingChoice,
  setSilenceLimit,
  setWatchOn,
  startTrip,
} from './watch/watchCommands';

/** Called with (transaction, argument). */
const TRANSACTION_COMMANDS = {
  cancelMessage,
  markThreadRead,
  markMessagesRead,
  saveDraft,
  saveMorseDraft,
  saveImport,
  deleteSavedImport,
  setLiveSharing,
  setSharingChoice,
  setWatchOn,
  setSilenceLimit,
  saveSnooze,
  deleteHelpRequest,
};

/** Called with (transaction, membership, argument), for the Membership of `argument.packId`. */
const PACK_COMMANDS = {
  sendMessage: (transaction, membership, request) =>
    queueContent(transaction, membership, request).localId,
  addPlace,
  sendImport,
  renameMapItem,
  removeMapItem,
  startTrip,
  endTrip,
  inspectJoinCard,
  admitMember,
  changeMember,
};

/** Called with (dependencies, argument). These run their own transactions. */
const ASYNC_COMMANDS = {
  createPack,
  leavePack,
  discardDeparture,
  createJoinCard,
  scanWelcome,
  reportPosition,
  setMemberStatus: ({runTransaction, keyring, delivery}, {packId, status}) =>
    runTransaction(transaction =>
      delivery.setMemberStatus(transaction, keyring.getMembership(packId), status),
    ),
  answerMessage: ({runTransaction, keyring}, {localId, answer}) =>
    runTransaction(transaction => {
      const message = findMessage(transaction, localId);
      saveOwnAnswer(transaction, keyring.getMembership(message.packId), message, answer);
    }),
};

export const COMMAND_NAMES = [
  ...Object.keys({
    ...TRANSACTION_COMMANDS,
    ...PACK_COMMANDS,
    ...ASYNC_COMMANDS,
  }),
  ...SOS_COMMAND_NAMES,
];

/** The writing half of the messaging interface. Each command resolves once it is committed. */
export const createCommands = dependencies => {
  const {runTransaction, keyring} = dependencies;

  const bindTransactionCommand = command => argument =>
    runTransaction(transaction => command(transaction, argument));

  const bindPackCommand = command => argument =>
    runTransaction(transaction =>
      command(transaction, keyring.getMembership(argument.packId), argument),
    );

  const bindAsyncCommand = command => argument => command(dependencies, argument);

  return {
    ...mapValues(TRANSACTION_COMMANDS, bindTransactionCommand),
    ...mapValues(PACK_COMMANDS, bindPackCommand),
    ...mapValues(ASYNC_COMMANDS, bindAsyncCommand),
  };
};
