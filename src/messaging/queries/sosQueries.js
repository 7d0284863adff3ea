import uniq from 'lodash/uniq';

import {ackTable, getDeliveryMeter} from '../../database/acks';
import {positionTable} from '../../database/positions';
import {listOpenSos} from '../../database/sosEvents';
import {REPAIR_WINDOW_MS} from '../../protocol/limits';
import {decodeContent} from '../../protocol/messageContent';
import {listConfirmations} from '../sos/sosState';

const getState = (sos, confirmations) => {
  if (sos.isEnded) {
    return 'cancelled';
  }
  return confirmations.length > 0 ? 'confirmed' : 'active';
};

/** The fix of the last attempt, or a position that the sender has shared since. */
const getNewestFix = (transaction, sos) => {
  const {packId, senderNodeId: nodeId} = sos;
  const memberFix = positionTable.findRow(transaction, {packId, nodeId});
  const isMemberFixNewer = memberFix?.fixedAt > (sos.fixedAt ?? sos.startedAt);
  const position = isMemberFixNewer ? memberFix : decodeContent(sos).position;
  if (!position) {
    return null;
  }
  const {latitude, longitude, accuracyM} = position;
  return {latitude, longitude, accuracyM, fixedAt: (isMemberFixNewer ? memberFix : sos).fixedAt};
};

/** Returns null, 'queued', 'sent', or 'delivered' once the SOS sender's phone has acked it. */
const getOwnConfirmationStatus = (transaction, sos, confirmations) => {
  const confirmation = confirmations.find(({senderNodeId}) => senderNodeId === sos.ownNodeId);
  if (!confirmation) {
    return null;
  }
  const {localId, status} = confirmation;
  const ack = ackTable.findRow(transaction, {localId, nodeId: sos.senderNodeId});
  return ack?.ackedAt ? 'delivered' : status;
};

/** The serializable form of an SOS. `reachedCount` counts phones; confirmers are people. */
export const describeSos = (transaction, sos) => {
  const confirmations = listConfirmations(transaction, sos);
  const confirmerNodeIds = uniq(confirmations.map(confirmation => confirmation.senderNodeId));
  const {ackCount, recipientCount} = getDeliveryMeter(transaction, sos);
  return {
    localId: sos.localId,
    packId: sos.packId,
    senderNodeId: sos.senderNodeId,
    isOwn: sos.isOwn,
    state: getState(sos, confirmations),
    isAlarming: !sos.isOwn && !sos.isEnded && !sos.isSilenced,
    isStale: !sos.isOwn && transaction.now - sos.storedAt > REPAIR_WINDOW_MS,
    startedAt: sos.startedAt,
    attemptCount: sos.attemptCount,
    lastAttemptAt: sos.lastAttemptAt,
    fix: getNewestFix(transaction, sos),
    reachedCount: ackCount,
    recipientCount,
    confirmerNodeIds,
    ownConfirmationStatus: getOwnConfirmationStatus(transaction, sos, confirmations),
  };
};

/** Returns the SOS events of all packs that have not ended. */
export const listSosEvents = transaction =>
  listOpenSos(transaction).map(sos => describeSos(transaction, sos));
