import {findMember} from '../../database/members';
import {hasSignedLeave} from '../../database/roleOperations';
import {decodeDepartureReceipt, encodeDepartureReceipt} from '../../protocol/departureReceipt';
import {MessageKind} from '../../protocol/messageKinds';
import {isActive} from '../../protocol/roster';
import {SECOND_MS} from '../../timeUnits';
import {sealTransientFrame} from '../log/messageLog';
import {getSenderKey} from '../log/senders';
import {TrafficClass} from '../transmission/trafficClasses';

// Every member in reach hears a departure at once. The first receipt cancels the others.
const MIN_DELAY_MS = 2 * SECOND_MS;
const DELAY_SPREAD_MS = 10 * SECOND_MS;

const getReceiptKey = ({packId, senderNodeId, msgId}) => `${packId}/${senderNodeId}/${msgId}`;

/**
 * Tells a phone that has left that a member holds its message. That phone has deleted the
 * roster, without which it cannot read the receipts of a status.
 */
export const createDepartureReceipts = ({
  keyring,
  random,
  getMonotonicTime,
  scheduleTransmission,
}) => {
  // {packId, senderNodeId, msgId, dueAt}
  const receiptsByKey = new Map();

  /** A phone that is no active member sends no receipt, because it would not pass the message on. */
  const handleLogFrame = (transaction, membership, frame, {message}) => {
    const {packId, senderNodeId, msgId, isRepair} = frame;
    const needsReceipt =
      !isRepair &&
      message?.status === 'received' &&
      hasSignedLeave(transaction, getSenderKey(frame)) &&
      isActive(findMember(transaction, membership));
    if (!needsReceipt) {
      return;
    }
    const dueAt = getMonotonicTime() + MIN_DELAY_MS + random.getFloat() * DELAY_SPREAD_MS;
    transaction.afterCommit(() => {
      receiptsByKey.set(getReceiptKey(frame), {packId, senderNodeId, msgId, dueAt});
      scheduleTransmission();
    });
  };

  const handleReceiptFrame = ({packId, data}) =>
    receiptsByKey.delete(getReceiptKey({packId, ...decodeDepartureReceipt(data)}));

  const prepareFrame = (transaction, receipt) => ({
    frame: sealTransientFrame(transaction, keyring.getMembership(receipt.packId), {
      kind: MessageKind.DEPARTURE_RECEIPT,
      payload: encodeDepartureReceipt(receipt),
    }),
    recordSent: () => receiptsByKey.delete(getReceiptKey(receipt)),
  });

  const listCandidates = transaction =>
    [...receiptsByKey.values()]
      .filter(({packId}) => keyring.findMembership(packId))
      .map(receipt => ({
        trafficClass: TrafficClass.RECEIPT,
        delayMs: receipt.dueAt - getMonotonicTime(),
        prepareFrame: () => prepareFrame(transaction, receipt),
      }));

  return {source: {listCandidates}, handleLogFrame, handleReceiptFrame};
};
