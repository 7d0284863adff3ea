import {saveDraft} from '../database/drafts';
import {markMessagesRead} from '../database/messages';
import {packTable} from '../database/packs';
import {rallyPointTable} from '../database/positions';
import {admitMember, inspectJoinCard} from './membership/admission';
import {createPack} from './membership/createPack';
import {createJoining} from './membership/joining';
import {leavePack} from './membership/leaving';
import {changeMember} from './membership/roleCommands';
import {cancelMessage, queueContent} from './outbox/outboxCommands';
import {confirmSos, endSos, silenceSos, startSos} from './sos/sosCommands';

const sendMessage = (transaction, membership, request) =>
  queueContent(transaction, membership, request).localId;

const markThreadRead = (transaction, thread) => {
  const readMessages = markMessagesRead(transaction, thread);
  if (readMessages.length > 0) {
    transaction.emit('packChanged', thread.packId);
  }
  return readMessages;
};

/** A `durationMs` of null stops live sharing. */
const setLiveSharing = (transaction, {packId, durationMs}) => {
  const liveSharingUntil = durationMs === null ? null : transaction.now + durationMs;
  packTable.updateRows(transaction, {id: packId}, {liveSharingUntil});
  transaction.emit('packChanged', packId);
  transaction.emit('outboxChanged');
};

/** Removes the marker from this phone's map only. */
const removeRallyPoint = (transaction, {packId, localId}) => {
  rallyPointTable.deleteRows(transaction, {localId});
  transaction.emit('packChanged', packId);
};

/** The writing half of the messaging interface. Each command resolves once it is committed. */
export const createCommands = ({runTransaction, keyring, getLatestFix}) => {
  const createCommand = applyChange => argument =>
    runTransaction(transaction => applyChange(transaction, argument));

  /** The command's argument has a `packId`, whose membership is passed to `applyChange`. */
  const createPackCommand = applyChange =>
    createCommand((transaction, argument) =>
      applyChange(transaction, keyring.getMembership(argument.packId), argument),
    );

  return {
    ...createJoining({keyring, runTransaction}),
    createPack: input => createPack(keyring, input),
    leavePack: request => leavePack(keyring, request),
    inspectJoinCard: createPackCommand(inspectJoinCard),
    admitMember: createPackCommand(admitMember),
    changeMember: createPackCommand(changeMember),

    sendMessage: createPackCommand(sendMessage),
    cancelMessage: createCommand(cancelMessage),
    markThreadRead: createCommand(markThreadRead),
    saveDraft: createCommand(saveDraft),

    setLiveSharing: createCommand(setLiveSharing),
    removeRallyPoint: createCommand(removeRallyPoint),

    startSos: createPackCommand((transaction, membership) =>
      startSos(transaction, membership, getLatestFix()),
    ),
    endSos: createPackCommand(endSos),
    confirmSos: createCommand((transaction, localId) => confirmSos(transaction, keyring, localId)),
    silenceSos: createCommand(silenceSos),
  };
};
