import {getDeliveryMeter} from '../../database/acks';
import {messageTable} from '../../database/messages';
import {SECOND_MS} from '../../timeUnits';
import {sealMessageFragment} from '../messageLog';
import {getRepairClass} from '../outbox/trafficClasses';
import {createRepairBackoff} from './repairBackoff';
import {getAckTimeoutMs} from './vectorTiming';

const SENDER_DELAY_MS = 2 * SECOND_MS;
// Other holders leave this much time for each frame that the original sender may repair.
const FRAME_SLOT_MS = 6 * SECOND_MS;
const SPREAD_PER_MEMBER_MS = 3 * SECOND_MS;

const getFragmentKey = ({packId, senderNodeId, msgId}, fragmentIndex) =>
  `${packId}/${senderNodeId}/${msgId}/${fragmentIndex}`;

const isUnacknowledged = (transaction, message) => {
  const {ackCount, recipientCount} = getDeliveryMeter(transaction, message);
  return ackCount === 0 && recipientCount > 0;
};

/** The frame source for repairs, and for the one resend of a message that nobody has acked. */
export const createRepairSource = ({keyring, random, getUptimeMs}) => {
  const repairsByKey = new Map();
  const backoff = createRepairBackoff(getUptimeMs);

  const scheduleRepairs = request => {
    if (!backoff.admitRequest(request)) {
      return;
    }
    const ownNodeId = keyring.getMembership(request.packId).nodeId;
    const jitterMs = random.getFloat() * SPREAD_PER_MEMBER_MS * request.memberCount;

    request.fragments.forEach(({message, fragmentIndex}, index) => {
      const key = getFragmentKey(message, fragmentIndex);
      const isOwn = message.senderNodeId === ownNodeId;
      const delayMs = SENDER_DELAY_MS + (isOwn ? 0 : (index + 1) * FRAME_SLOT_MS + jitterMs);
      if (!repairsByKey.has(key)) {
        repairsByKey.set(key, {message, fragmentIndex, dueAt: getUptimeMs() + delayMs});
      }
    });
  };

  // The first fragment is enough: a member who lacks the others then requests them.
  const scheduleResend = ({message, memberCount}) => {
    repairsByKey.set(`resend/${message.localId}`, {
      message,
      fragmentIndex: 0,
      isAckRequested: true,
      dueAt: getUptimeMs() + getAckTimeoutMs(memberCount),
    });
  };

  const suppressRepair = frame => repairsByKey.delete(getFragmentKey(frame, frame.fragmentIndex));

  const prepareRepair = (transaction, key, {message, fragmentIndex, isAckRequested}) => {
    // The pack may have been left, or the SOS ended, since the repair was scheduled.
    const currentMessage = messageTable.findRow(transaction, {localId: message.localId});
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
      trafficClass: getRepairClass(repair.message),
      delayMs: repair.dueAt - getUptimeMs(),
      prepareFrame: () => prepareRepair(transaction, key, repair),
    }));

  const clearRepairs = () => {
    repairsByKey.clear();
    backoff.clearOffers();
  };

  return {scheduleRepairs, scheduleResend, suppressRepair, clearRepairs, listCandidates};
};
