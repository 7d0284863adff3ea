import {wrapError} from '../../AppError';
import {saveOtherVersion} from '../../database/otherVersions';
import {openFrame} from '../../protocol/frame';
import {getStream, isValidLogMsgId, Stream} from '../../protocol/messageId';
import {MessageKind, SOS_KINDS} from '../../protocol/messageKinds';
import {followsKindRules} from '../content/contentTypes';
import {canVoidRemoval} from '../content/roles';
import {isOpenSosFrame} from '../content/sos/sosAttempts';
import {isRemovedFromPack} from '../log/audience';
import {getSenderKey, registerSender} from '../log/senders';
import {receiveLogFrame} from './logFrames';
import {receiveTransientFrame} from './transientFrames';

const isValidFrame = frame => {
  const {kind, msgId, isDirect, fragmentCount} = frame;
  if (getStream(msgId) === Stream.TRANSIENT) {
    return !isDirect && fragmentCount === 1;
  }
  const isSplitSos = SOS_KINDS.includes(kind) && fragmentCount > 1;
  return isValidLogMsgId(msgId) && followsKindRules(frame) && !isSplitSos;
};

/** Of the frames in this phone's own name, only repairs of its log messages are read. */
const isAcceptedFrame = (membership, frame) => {
  const isOwn = frame.senderNodeId === membership.nodeId;
  if (frame.isOtherVersion) {
    return !isOwn;
  }
  return isValidFrame(frame) && !(isOwn && getStream(frame.msgId) === Stream.TRANSIENT);
};

// An SOS also needs statuses for its receipts, and id conflicts for its reissue.
const KINDS_READ_AFTER_REMOVAL = [...SOS_KINDS, MessageKind.STATUS, MessageKind.ID_CONFLICT];

const isReadAfterRemoval = (transaction, membership, frame) =>
  !frame.isOtherVersion &&
  (KINDS_READ_AFTER_REMOVAL.includes(frame.kind) || canVoidRemoval(transaction, membership, frame));

/** Stores received frames, and tells the other parts of each within the same transaction. */
export const createInbox = ({keyring, delivery, sos, departureReceipts, runTransaction}) => {
  const findPackKey = packId => keyring.findMembership(packId)?.packKey;

  const storeFrame = (transaction, membership, sender, frame) => {
    if (frame.isOtherVersion) {
      saveOtherVersion(transaction, sender, frame.version);
    } else if (getStream(frame.msgId) !== Stream.TRANSIENT) {
      const reception = receiveLogFrame(transaction, membership, frame);
      delivery.handleLogFrame(transaction, membership, frame, reception);
      sos.handleLogFrame(transaction, frame, reception);
      departureReceipts.handleLogFrame(transaction, membership, frame, reception);
    } else if (!receiveTransientFrame(transaction, sender, frame)) {
      delivery.handleStaleFrame(transaction, membership, frame, sender.transientSequence);
    } else if (frame.kind === MessageKind.STATUS) {
      delivery.handleStatusFrame(transaction, membership, frame);
    } else if (frame.kind === MessageKind.ID_CONFLICT) {
      delivery.handleConflictFrame(transaction, membership, frame);
    } else if (frame.kind === MessageKind.DEPARTURE_RECEIPT) {
      departureReceipts.handleReceiptFrame(frame);
    }
  };

  const handleFrame = (transaction, frame) => {
    // The user may have left the pack while this transaction waited.
    const membership = keyring.findMembership(frame.packId);
    if (!membership || !isAcceptedFrame(membership, frame)) {
      return;
    }
    if (
      isRemovedFromPack(transaction, frame.packId) &&
      !isReadAfterRemoval(transaction, membership, frame)
    ) {
      return;
    }
    const sender = registerSender(transaction, getSenderKey(frame));
    if (sender) {
      storeFrame(transaction, membership, sender, frame);
      sos.handlePackHeard(transaction, membership, {sender, frame});
    }
  };

  /** The handlers get the Frame with `hopCount`, and `bufferedMs`: its time in the radio's buffer. */
  const receiveFrame = async ({frame: bytes, hopCount, ageMs = 0}) => {
    const fields = openFrame(bytes, findPackKey);
    if (!fields) {
      return;
    }
    const frame = {...fields, hopCount, bufferedMs: ageMs ?? Infinity};
    const runFrameTransaction = SOS_KINDS.includes(frame.kind)
      ? sos.runWithReserve
      : runTransaction;
    try {
      await runFrameTransaction(transaction => handleFrame(transaction, frame));
    } catch (error) {
      throw !fields.isOtherVersion && isOpenSosFrame(fields)
        ? wrapError('SOS_NOT_STORED', error)
        : error;
    }
  };

  return {receiveFrame};
};
