import uniq from 'lodash/uniq';

import {findPosition} from '../../database/positions';
import {getDeliveryMeter, hasReceipt} from '../../database/receipts';
import {findSos} from '../../database/sosEvents';
import {REPAIR_WINDOW_MS} from '../../protocol/limits';
import {decodeContent} from '../../protocol/messageContent';
import {getSenderKey} from '../log/senders';
import {listConfirmations} from './sos';

/**
 * @typedef {object} SosView
 * @property {number} localId
 * @property {string} packId
 * @property {number} senderNodeId
 * @property {boolean} isOwn
 * @property {'active' | 'confirmed' | 'cancelled'} state
 * @property {boolean} isAlarming
 * @property {boolean} isStale No attempt has arrived for REPAIR_WINDOW_MS.
 * @property {number} startedAt
 * @property {number} attemptCount
 * @property {?number} lastAttemptAt
 * @property {?Fix} fix
 * @property {number} reachedCount The phones that sent a receipt.
 * @property {number} recipientCount
 * @property {number[]} confirmerNodeIds The people who confirmed.
 * @property {null | 'queued' | 'sent' | 'delivered'} ownConfirmationStatus
 */

const getState = (sos, confirmerNodeIds) => {
  if (sos.isEnded) {
    return 'cancelled';
  }
  return confirmerNodeIds.length > 0 ? 'confirmed' : 'active';
};

/** Returns the fix of the last attempt, or `senderFix` if that is newer. */
const getNewestFix = (sos, senderFix) => {
  const isSenderFixNewer = (senderFix?.fixedAt ?? -Infinity) > (sos.fixedAt ?? sos.startedAt);
  const position = isSenderFixNewer ? senderFix : decodeContent(sos).position;
  if (!position) {
    return null;
  }
  const {latitude, longitude, altitudeM, accuracyM} = position;
  return {
    latitude,
    longitude,
    altitudeM,
    accuracyM,
    fixedAt: (isSenderFixNewer ? senderFix : sos).fixedAt,
  };
};

const getOwnConfirmationStatus = (transaction, sos, confirmations) => {
  const confirmation = confirmations.find(({senderNodeId}) => senderNodeId === sos.ownNodeId);
  if (!confirmation) {
    return null;
  }
  const {localId, status} = confirmation;
  return hasReceipt(transaction, {localId, nodeId: sos.senderNodeId}) ? 'delivered' : status;
};

/** Reads the argument of `buildSosView`. */
export const readSosDetails = (transaction, {localId}) => {
  const sos = findSos(transaction, localId);
  const confirmations = listConfirmations(transaction, sos);
  return {
    sos,
    meter: getDeliveryMeter(transaction, sos),
    senderFix: findPosition(transaction, getSenderKey(sos)),
    confirmerNodeIds: uniq(confirmations.map(confirmation => confirmation.senderNodeId)),
    ownConfirmationStatus: getOwnConfirmationStatus(transaction, sos, confirmations),
    now: transaction.now,
  };
};

/** @returns {SosView} */
export const buildSosView = ({
  sos,
  meter,
  senderFix,
  confirmerNodeIds,
  ownConfirmationStatus,
  now,
}) => ({
  localId: sos.localId,
  packId: sos.packId,
  senderNodeId: sos.senderNodeId,
  isOwn: sos.isOwn,
  state: getState(sos, confirmerNodeIds),
  isAlarming: !sos.isOwn && !sos.isEnded && !sos.isSilenced,
  isStale: !sos.isOwn && now - sos.storedAt > REPAIR_WINDOW_MS,
  startedAt: sos.startedAt,
  attemptCount: sos.attemptCount,
  lastAttemptAt: sos.lastAttemptAt,
  fix: getNewestFix(sos, senderFix),
  reachedCount: meter.ackCount,
  recipientCount: meter.recipientCount,
  confirmerNodeIds,
  ownConfirmationStatus,
});

export const buildSosContent = ({type}, message, details) => ({type, sos: buildSosView(details)});
