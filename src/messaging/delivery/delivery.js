import {markLogsUnreported, saveLog} from '../../database/logs';
import {countActiveMembers} from '../../database/members';
import {updateMessage} from '../../database/messages';
import {hasGaps} from '../../protocol/logState';
import {decodeContent} from '../../protocol/messageContent';
import {getSequence} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {includesValue} from '../../protocol/ranges';
import {findConfirmation} from '../content/sos';
import {getMessageLog} from '../log/messageLog';
import {getSenderKey} from '../log/senders';
import {createRepairSource} from './repairSource';
import {receiveVector} from './vectorReceiver';
import {createVectorSource} from './vectorSource';
import {getSilenceThresholdMs} from './vectorTiming';

const isPowerOfTwo = value => (value & (value - 1)) === 0;

// A message that directly follows the newest one leaves the gaps as they were.
const hasChangedGaps = (log, sequence) => {
  const followsPrevious =
    sequence === log.requestFrom || includesValue(log.heldRanges, sequence - 1);
  return hasGaps(log) && !(followsPrevious && sequence === log.highestKnown);
};

/** Receipts and repairs. Each handler runs within the transaction of its cause. */
export const createDelivery = dependencies => {
  const vectorSource = createVectorSource(dependencies);
  const repairSource = createRepairSource(dependencies);
  const {requestVector} = vectorSource;

  const changeRepairs = (transaction, applyChange) => {
    transaction.afterCommit(applyChange);
    transaction.afterCommit(dependencies.scheduleTransmission);
  };

  const repeatReceipts = (transaction, senderKey) => {
    markLogsUnreported(transaction, senderKey);
    requestVector(transaction, senderKey.packId, 'ackRepeat');
  };

  const handleCompletedMessage = (transaction, message) => {
    const log = getMessageLog(transaction, message);
    if (hasChangedGaps(log, getSequence(message.msgId))) {
      requestVector(transaction, message.packId, 'gap');
    }
    if (message.visibility !== 'forOtherMember') {
      saveLog(transaction, {...log, isReported: false});
      const isSos = message.kind === MessageKind.SOS && decodeContent(message).type === 'sos';
      requestVector(transaction, message.packId, isSos ? 'sos' : 'message');
    }
  };

  // One repeated receipt per message, so that replaying the request cannot drain the budget.
  const handleReceiptRequest = (transaction, message) => {
    if (message.visibility === 'shown' && !message.isAckRepeated) {
      updateMessage(transaction, message, {isAckRepeated: true});
      repeatReceipts(transaction, getSenderKey(message));
    }
  };

  // Another attempt means that the confirmation or the receipt may have been lost.
  const handleSosAttempt = (transaction, membership, message) => {
    const {attempt, isEnded} = decodeContent(message);
    if (isEnded) {
      return;
    }
    const confirmation = findConfirmation(transaction, message, membership.nodeId);
    if (confirmation?.status === 'sent') {
      changeRepairs(transaction, () => repairSource.scheduleSosAckRepeat(confirmation));
    }
    if (isPowerOfTwo(attempt)) {
      repeatReceipts(transaction, getSenderKey(message));
    }
  };

  const handleLogFrame = (transaction, membership, frame, reception) => {
    const {outcome, message, unblockedMessages = []} = reception;
    transaction.afterCommit(() => repairSource.suppressRepair(frame));
    if (frame.isAckRequested && (outcome === 'duplicate' || outcome === 'updated')) {
      handleReceiptRequest(transaction, message);
    }
    if (outcome === 'completed') {
      [message, ...unblockedMessages].forEach(item => handleCompletedMessage(transaction, item));
    } else if (outcome === 'incomplete') {
      requestVector(transaction, frame.packId, 'fragment');
    } else if (outcome === 'senderUnknown') {
      requestVector(transaction, frame.packId, 'contact');
    } else if (outcome === 'updated' && !frame.isRepair) {
      handleSosAttempt(transaction, membership, message);
    }
  };

  const handleTransientFrame = (transaction, membership, frame) => {
    const result = frame.kind === MessageKind.ACK && receiveVector(transaction, membership, frame);
    if (!result) {
      return;
    }
    if (result.hasNewGaps) {
      requestVector(transaction, frame.packId, 'gap');
    }
    if (result.isReceiptOverdue) {
      repeatReceipts(transaction, getSenderKey(frame));
    }
    changeRepairs(transaction, () => repairSource.scheduleRepairs(result.repairRequest));
  };

  /** `lastHeardAt` is that of the sender's previous frame. */
  const handleSenderHeard = (transaction, {packId, lastHeardAt}) => {
    const silenceThresholdMs = getSilenceThresholdMs(countActiveMembers(transaction, packId));
    if (lastHeardAt !== null && transaction.now - lastHeardAt > silenceThresholdMs) {
      requestVector(transaction, packId, 'silentMemberHeard');
    }
  };

  const handleMessageSent = (transaction, message) => {
    const memberCount = countActiveMembers(transaction, message.packId);
    changeRepairs(transaction, () => repairSource.scheduleResend({message, memberCount}));
    requestVector(transaction, message.packId, 'ackCheck');
    requestVector(transaction, message.packId, 'periodic');
  };

  return {
    sources: [vectorSource, repairSource],
    handleLogFrame,
    handleTransientFrame,
    handleSenderHeard,
    handleMessageSent,
    /** This phone has joined the pack, or its radio has connected. */
    handleContact: (transaction, packId) => requestVector(transaction, packId, 'contact'),
    clearState: repairSource.clearRepairs,
  };
};
