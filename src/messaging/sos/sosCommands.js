import {updateMessage} from '../../database/messages';
import {findSos, updateSosEvent} from '../../database/sosEvents';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {findConfirmation, findOwnOpenSos, markSosEnded} from '../content/sos';
import {queueContent} from '../outbox/outboxCommands';

const queueReply = (transaction, membership, sos, type) =>
  queueContent(transaction, membership, {
    threadId: PACK_THREAD_ID,
    content: {type},
    replyToLocalId: sos.localId,
  });

/** Returns the localId of the new SOS, or of the one that is already open in this pack. */
export const startSos = (transaction, membership, fix) => {
  const openSos = findOwnOpenSos(transaction, membership.packId);
  if (openSos) {
    return openSos.localId;
  }
  const content = {type: 'sos', attempt: 1, elapsedSeconds: 0, isEnded: false, fix};
  const {localId} = queueContent(transaction, membership, {threadId: PACK_THREAD_ID, content});
  updateSosEvent(transaction, {localId}, {fixedAt: fix?.fixedAt ?? null});
  return localId;
};

export const endSos = (transaction, membership) => {
  const sos = findOwnOpenSos(transaction, membership.packId);
  if (!sos) {
    return;
  }
  if (sos.msgId === null) {
    markSosEnded(transaction, sos);
    updateMessage(transaction, sos, {status: 'failed', failureCode: 'sosCancelled'});
  } else {
    queueReply(transaction, membership, sos, 'sosEnd');
  }
};

export const silenceSos = (transaction, localId) =>
  updateSosEvent(transaction, {localId}, {isSilenced: true});

export const confirmSos = (transaction, keyring, localId) => {
  const sos = findSos(transaction, localId);
  const membership = keyring.getMembership(sos.packId);
  silenceSos(transaction, localId);
  if (!sos.isOwn && !findConfirmation(transaction, sos, membership.nodeId)) {
    queueReply(transaction, membership, sos, 'sosAck');
  }
};
