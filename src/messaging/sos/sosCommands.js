import pick from 'lodash/pick';

import {listMembers} from '../../database/members';
import {updateMessage} from '../../database/messages';
import {
  findSos,
  insertSos,
  listSosCopies,
  listSosOfSender,
  updateSos,
} from '../../database/sosEvents';
import {SOS_PACK_WINDOW_MS} from '../../protocol/limits';
import {decodeContent} from '../../protocol/messageContent';
import {generateSosId, signEnding} from '../../protocol/sosBody';
import {saveOwnAnswer} from '../content/answers';
import {applyConfirmations} from '../content/sos/sosConfirmations';
import {applyEnd} from '../content/sos/sosEndings';
import {EARLY_FRAME_COUNT, getElapsedSeconds} from '../content/sos/sosSchedule';
import {findOwnOpenSos, isOpenSos, listOwnOpenSos} from '../content/sos/sosState';
import {assertCommander} from '../membership/roleCommands';
import {queueContent} from '../outbox/outboxCommands';

const wasPackHeard = (transaction, packId) =>
  listMembers(transaction, packId).some(
    ({lastHeardAt}) => lastHeardAt !== null && transaction.now - lastHeardAt < SOS_PACK_WINDOW_MS,
  );

/** Returns `openPackId` and each pack heard within SOS_PACK_WINDOW_MS, without those that lack keys. */
export const listSosPackIds = (transaction, keyring, openPackId) => {
  const packIds = keyring.listMemberships().map(({packId}) => packId);
  return [
    ...packIds.filter(packId => packId === openPackId),
    ...packIds.filter(packId => packId !== openPackId && wasPackHeard(transaction, packId)),
  ];
};

/** Queues the own SOS `original` in the pack of `membership`, unless it is open there. */
export const addSosCopy = (transaction, membership, original) => {
  const openCopy = findOwnOpenSos(transaction, membership.packId);
  if (openCopy) {
    return openCopy;
  }
  const columns = pick(
    original,
    'sosId',
    'state',
    'startedAt',
    'fix',
    'firstFix',
    'cause',
    'peopleCount',
  );
  const content = {type: 'sos', sosId: original.sosId, attempt: 1, elapsedSeconds: 0};
  const {localId} = queueContent(transaction, membership, {content});
  return insertSos(transaction, {...columns, localId});
};

/** Returns the localId of the SOS in the pack `packId`. An SOS that is already open continues. */
export const startSos = (transaction, keyring, {packId, fix}) => {
  const packIds = listSosPackIds(transaction, keyring, packId);
  const original = listOwnOpenSos(transaction)[0] ?? {
    sosId: generateSosId(),
    startedAt: transaction.now,
    fix,
    firstFix: fix,
  };
  // Without any pack that has keys, `getMembership` throws the error that explains it.
  const memberships = (packIds.length > 0 ? packIds : [packId]).map(keyring.getMembership);
  const [firstCopy] = memberships.map(membership => addSosCopy(transaction, membership, original));
  return firstCopy.localId;
};

/** `details` has `cause`, `peopleCount` or both. */
export const setSosDetails = (transaction, details) => {
  for (const sos of listOwnOpenSos(transaction)) {
    updateSos(transaction, sos, {
      ...pick(details, 'cause', 'peopleCount'),
      earlyFrameCount: EARLY_FRAME_COUNT,
    });
  }
};

const queueEndMessage = (transaction, membership, sos) => {
  const ending = signEnding(sos, getElapsedSeconds(sos, transaction.now), membership);
  const content = {type: 'sosEnd', sosId: sos.sosId, ending};
  queueContent(transaction, membership, {content, replyToLocalId: sos.localId});
};

/** Ends the own SOS in every pack. */
export const endSos = (transaction, keyring) => {
  for (const sos of listOwnOpenSos(transaction)) {
    const membership = keyring.findMembership(sos.packId);
    if (membership && sos.msgId !== null) {
      queueEndMessage(transaction, membership, sos);
    } else {
      applyEnd(transaction, sos, {ending: null, endedAt: transaction.now});
    }
    if (sos.msgId === null) {
      updateMessage(transaction, sos, {status: 'failed', failureCode: 'sosCancelled'});
    }
  }
};

/** Signs the end that release 1.0.0 stored for the last own SOS, for members who have missed it. */
export const signUnsignedEnd = (transaction, membership) => {
  const sos = listSosOfSender(transaction, {
    packId: membership.packId,
    senderNodeId: membership.nodeId,
  }).at(-1);
  if (sos?.payload && !isOpenSos(sos) && !decodeContent(sos).ending) {
    applyEnd(transaction, sos, {
      ending: signEnding(sos, getElapsedSeconds(sos, sos.endedAt), membership),
    });
  }
};

export const closeSos = (transaction, keyring, localId) => {
  const sos = findSos(transaction, localId);
  const membership = keyring.getMembership(sos.packId);
  assertCommander(transaction, membership);
  if (isOpenSos(sos) && !sos.isOwn) {
    queueEndMessage(transaction, membership, sos);
  }
};

export const silenceSos = (transaction, localId) => {
  const sos = findSos(transaction, localId);
  for (const copy of sos ? listSosCopies(transaction, sos) : []) {
    updateSos(transaction, copy, {isSilenced: true});
  }
};

/** Stores the answer. confirmationSource.js decides whether it is also sent as a message. */
export const confirmSos = (transaction, keyring, localId) => {
  const sos = findSos(transaction, localId);
  silenceSos(transaction, localId);
  if (!sos.isOwn) {
    saveOwnAnswer(transaction, keyring.getMembership(sos.packId), sos, 'confirmed');
    applyConfirmations(transaction, sos);
  }
};
