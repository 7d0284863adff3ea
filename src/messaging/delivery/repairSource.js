import {findMessage} from '../../database/messages';
import {getDeliveryMeter} from '../../database/receipts';
import {holdsMessageFragment} from '../../protocol/stateVector';
import {SECOND_MS} from '../../timeUnits';
import {getMessageRepairClass} from '../content/contentTypes';
import {sealMessageFragment} from '../log/messageLog';
import {createRepairBackoff} from './repairBackoff';
import {getAckTimeoutMs} from './vectorTiming';

const SENDER_DELAY_MS = 2 * SECOND_MS;
// Other holders leave this much time for each frame that the original sender may repair.
const FRAME_SLOT_MS = 6 * SECOND_MS;
const SPREAD_PER_MEMBER_MS = 3 * SECOND_MS;
// All confirmers hear an SOS attempt at once, and simultaneous answers would collide.
const SOS_ACK_SPREAD_MS = 8 * SECOND_MS;

const getFragmentKey = ({packId, senderNodeId, msgId}, fragmentIndex) =>
  `${packId}/${senderNodeId}/${msgId}/${fragmentIndex}`;

const isUnacknowledged = (transaction, message) => {
  const {ackCount, recipientCount} = getDeliveryMeter(transaction, message);
  return ackCount === 0 && recipientCount > 0;
};

/** The frame source for everything that is sent again: repairs, resends and confirmations. */
export const createRepairSource = ({keyring, random, getMonotonicTime}) => {
  const repairsByKey = new Map();
  const backoff = createRepairBackoff(getMonotonicTime);

  // The requester may have received a repair that this phone could not hear.
  const cancelSatisfiedRepairs = ({requesterNodeId, vector}) => {
    for (const [key, repair] of repairsByKey) {
      const isSatisfied =
        holdsMessageFragment(vector, repair) && repair.requesterNodeIds?.delete(requesterNodeId);
      if (isSatisfied && repair.requesterNodeIds.size === 0) {
        repairsByKey.delete(key);
      }
    }
  };

  const scheduleRepairs = request => {
    cancelSatisfiedRepairs(request);
    if (!backoff.admitRequest(request)) {
      return;
    }
    const jitterMs = random.getFloat() * SPREAD_PER_MEMBER_MS * request.memberCount;

    request.fragments.forEach(({message, fragmentIndex}, index) => {
      const key = getFragmentKey(message, fragmentIndex);
      const isOwn = message.senderNodeId === request.ownNodeId;
      const delayMs = SENDER_DELAY_MS + (isOwn ? 0 : (index + 1) * FRAME_SLOT_MS + jitterMs);
      if (!repairsByKey.has(key)) {
        const dueAt = getMonotonicTime() + delayMs;
        repairsByKey.set(key, {message, fragmentIndex, dueAt, requesterNodeIds: new Set()});
      }
      repairsByKey.get(key).requesterNodeIds.add(request.requesterNodeId);
    });
  };

  const scheduleSosAckRepeat = message => {
    const dueAt = getMonotonicTime() + random.getFloat() * SOS_ACK_SPREAD_MS;
    repairsByKey.set(`sosAck/${message.localId}`, {message, fragmentIndex: 0, dueAt});
  };

  // The first fragment is enough: a member who lacks the others then requests them.
  const scheduleResend = ({message, memberCount}) => {
    repairsByKey.set(`resend/${message.localId}`, {
      message,
      fragmentIndex: 0,
      isAckRequested: true,
      dueAt: getMonotonicTime() + getAckTimeoutMs(memberCount),
    });
  };

  const suppressRepair = frame => repairsByKey.delete(getFragmentKey(frame, frame.fragmentIndex));

  const prepareRepair = (transaction, key, {message, fragmentIndex, isAckRequested}) => {
    // The pack may have been left, or the SOS ended, since the repair was scheduled.
    const currentMessage = findMessage(transaction, message.localId);
    if (!currentMessage || (isAckRequested && !isUnacknowledged(transaction, currentMessage))) {
      repairsByKey.delete(key);
      return null;
    }
    const membership = keyring.getMembership(message.packId);
    const flags = {isRepair: true, isAckRequested};
    return {
      frame: sealMessageFragment(membership, currentMessage, fragmentIndex, flags),
      recordSent: () => repairsByKey.delete(key),
    };
  };

  const listCandidates = transaction =>
    [...repairsByKey].map(([key, repair]) => ({
      trafficClass: getMessageRepairClass(repair.message),
      delayMs: repair.dueAt - getMonotonicTime(),
      prepareFrame: () => prepareRepair(transaction, key, repair),
    }));

  const clearRepairs = () => {
    repairsByKey.clear();
    backoff.clearBackoffs();
  };

  return {
    scheduleRepairs,
    scheduleResend,
    scheduleSosAckRepeat,
    suppressRepair,
    clearRepairs,
    listCandidates,
  };
};
