import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import {findPosition} from '../../../database/positions';
import {getDeliveryMeter, hasReceipt} from '../../../database/receipts';
import {findSos, listSosCopies} from '../../../database/sosEvents';
import {selectBetterFix} from '../../../maps/geometry/fixes';
import {getSenderKey} from '../../log/senders';
import {
  findOwnConfirmationAnswer,
  listConfirmationMessages,
  listConfirmations,
} from './sosConfirmations';
import {listEndMessages} from './sosEndings';
import {getNextAttemptTime} from './sosSchedule';
import {isOpenSos, SosState} from './sosState';

/**
 * What the alarm, banner, pin, bubble and screens know of one SOS in one pack. It also has the
 * ROW_FIELDS of its SosRow.
 *
 * @typedef {object} SosView
 * @property {boolean} isOpen
 * @property {boolean} isPrimary True for exactly one of the open copies.
 * @property {boolean} isAlarming
 * @property {?number} nextAttemptAt Set for an own open SOS.
 * @property {?Fix} fix The sender's best known position or, once it is not open, its last one.
 * @property {boolean} isFixFromBeforeSos
 * @property {number} reachedCount The phones that sent a receipt.
 * @property {number} recipientCount
 * @property {{packId: string, reachedCount: number, recipientCount: number}[]} copies
 * @property {Confirmation[]} confirmations Of all copies, oldest first.
 * @property {number[]} confirmerNodeIds Of this pack.
 * @property {null | 'queued' | 'sent' | 'pending' | 'delivered'} ownConfirmationStatus 'pending'
 *   is a confirmation without a message of its own, which has not reached the sender yet.
 * @property {null | 'unneeded' | 'queued' | 'sent' | 'delivered' | 'received' | 'closed'} endStatus
 */

const ROW_FIELDS = [
  'localId',
  'packId',
  'senderNodeId',
  'msgId',
  'sosId',
  'isOwn',
  'state',
  'startedAt',
  'endedAt',
  'endedByNodeId',
  'attemptCount',
  'lastAttemptAt',
  'firstFix',
  'unsentFix',
  'cause',
  'peopleCount',
  'batteryPct',
];

const isOwnReply = (sos, reply) => reply.senderNodeId === sos.ownNodeId;

const readOwnConfirmationStatus = (transaction, sos) => {
  const answer = findOwnConfirmationAnswer(transaction, sos);
  const message = listConfirmationMessages(transaction, sos).find(reply => isOwnReply(sos, reply));
  if (
    answer?.isDelivered ||
    (message && hasReceipt(transaction, {localId: message.localId, nodeId: sos.senderNodeId}))
  ) {
    return 'delivered';
  }
  return message?.status ?? (answer ? 'pending' : null);
};

/** Returns 'delivered' once every recipient in the packs of all `copies` has the end of `sos`. */
const readOwnEndStatus = (transaction, sos, copies) => {
  const findOwnEnd = copy =>
    listEndMessages(transaction, copy).find(reply => isOwnReply(copy, reply));
  const isEndDelivered = copy => {
    const message = findOwnEnd(copy);
    const meter = message?.status === 'sent' && getDeliveryMeter(transaction, message);
    return meter && meter.ackCount === meter.recipientCount;
  };
  const status = findOwnEnd(sos)?.status;
  return status === 'sent' && copies.every(isEndDelivered) ? 'delivered' : status;
};

/** Reads the argument of `buildSosView`. */
export const readSosDetails = (transaction, {localId}) => {
  const sos = findSos(transaction, localId);
  const copies = listSosCopies(transaction, sos);
  return {
    sos,
    copies: copies.map(copy => ({
      ...copy,
      meter: getDeliveryMeter(transaction, copy),
      confirmations: listConfirmations(transaction, copy),
      ownConfirmationStatus: readOwnConfirmationStatus(transaction, copy),
    })),
    senderFix: findPosition(transaction, getSenderKey(sos)),
    ownEndStatus: readOwnEndStatus(transaction, sos, copies),
    now: transaction.now,
  };
};

const getEndStatus = (sos, ownEndStatus = 'unneeded') => {
  if (isOpenSos(sos)) {
    return null;
  }
  if (sos.state === SosState.CLOSED) {
    return 'closed';
  }
  return sos.isOwn ? ownEndStatus : 'received';
};

const selectFix = (sos, senderFix, now) => {
  const fix = isOpenSos(sos) && !sos.isOwn ? selectBetterFix(senderFix, sos.fix, now) : sos.fix;
  return fix && pick(fix, 'latitude', 'longitude', 'altitudeM', 'accuracyM', 'fixedAt');
};

const buildReachView = ({packId, meter}) => ({
  packId,
  reachedCount: meter.ackCount,
  recipientCount: meter.recipientCount,
});

/** @returns {SosView} */
export const buildSosView = ({sos, copies, senderFix, ownEndStatus, now}) => {
  const thisCopy = copies.find(copy => copy.localId === sos.localId);
  const openCopies = copies.filter(isOpenSos);
  const isOpen = isOpenSos(sos);
  const isPrimary = openCopies[0] === thisCopy;
  const fix = selectFix(sos, senderFix, now);
  return {
    ...pick(sos, ROW_FIELDS),
    ...buildReachView(thisCopy),
    isOpen,
    isPrimary,
    isAlarming: isPrimary && !sos.isOwn && !sos.isSilenced,
    nextAttemptAt: isOpen && sos.isOwn ? getNextAttemptTime(sos, openCopies, now) : null,
    fix,
    isFixFromBeforeSos: fix !== null && sos.fix === null && (fix.fixedAt ?? 0) < sos.startedAt,
    copies: copies.map(buildReachView),
    confirmations: sortBy(
      copies.flatMap(copy => copy.confirmations),
      'confirmedAt',
    ),
    confirmerNodeIds: thisCopy.confirmations.map(({nodeId}) => nodeId),
    ownConfirmationStatus:
      copies.find(copy => copy.ownConfirmationStatus)?.ownConfirmationStatus ?? null,
    endStatus: getEndStatus(sos, ownEndStatus),
  };
};

export const buildSosContent = ({type}, message, details) => ({type, sos: buildSosView(details)});
