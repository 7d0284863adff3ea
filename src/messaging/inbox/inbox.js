import AppError from '../../AppError';
import {openFrame} from '../../protocol/frame';
import {MAX_ROLE_OPERATIONS_PER_SIGNER} from '../../protocol/limits';
import {isKnownKind} from '../../protocol/messageContent';
import {getSequence, getStream, Stream} from '../../protocol/messageId';
import {MessageKind, SOS_KINDS} from '../../protocol/messageKinds';
import {getKindRules} from '../content/contentTypes';
import {isOpenSosFrame} from '../content/sos';
import {getSenderKey, registerSender} from '../log/senders';
import {receiveLogFrame} from './logFrames';
import {receiveTransientFrame} from './transientFrames';

const isValidFrame = ({kind, msgId, isDirect, fragmentCount}) => {
  const stream = getStream(msgId);
  const sequence = getSequence(msgId);
  if (sequence === 0 || (stream === Stream.ROLE && sequence > MAX_ROLE_OPERATIONS_PER_SIGNER)) {
    return false;
  }
  if (stream === Stream.TRANSIENT) {
    return !isDirect && fragmentCount === 1;
  }
  if (!isKnownKind(kind)) {
    return stream !== Stream.ROLE;
  }
  if (SOS_KINDS.includes(kind) && fragmentCount > 1) {
    return false;
  }
  const rules = getKindRules(kind);
  return stream === rules.stream && (rules.canBeDirect || !isDirect);
};

/** Stores received frames, and tells `delivery` of each within the same transaction. */
export const createInbox = ({keyring, delivery, runTransaction}) => {
  const findPackKey = packId => keyring.findMembership(packId)?.packKey;

  const storeFrame = (transaction, membership, sender, frame) => {
    if (getStream(frame.msgId) !== Stream.TRANSIENT) {
      const reception = receiveLogFrame(transaction, membership, frame);
      delivery.handleLogFrame(transaction, membership, frame, reception);
    } else if (!receiveTransientFrame(transaction, sender, frame)) {
      delivery.handleStaleFrame(transaction, membership, frame, sender.transientSequence);
    } else if (frame.kind === MessageKind.STATUS) {
      delivery.handleStatusFrame(transaction, membership, frame);
    }
  };

  const handleFrame = (transaction, frame) => {
    // The user may have left the pack while this transaction waited.
    const membership = keyring.findMembership(frame.packId);
    if (!membership || !isValidFrame(frame)) {
      return;
    }
    if (frame.senderNodeId === membership.nodeId) {
      delivery.handleLogFrame(transaction, membership, frame, {outcome: 'dropped'});
      return;
    }
    const sender = registerSender(transaction, getSenderKey(frame));
    if (sender) {
      storeFrame(transaction, membership, sender, frame);
    }
  };

  /** The handlers get the Frame with `hopCount`, and `bufferedMs`: its time in the radio's buffer. */
  const receiveFrame = async ({frame: bytes, hopCount, ageMs = 0}) => {
    const fields = openFrame(bytes, findPackKey);
    if (!fields || fields.isOtherVersion) {
      return;
    }
    const frame = {...fields, hopCount, bufferedMs: ageMs ?? Infinity};
    try {
      await runTransaction(transaction => handleFrame(transaction, frame));
    } catch (error) {
      throw isOpenSosFrame(fields)
        ? new AppError('SOS_NOT_STORED', error.message, {}, {cause: error})
        : error;
    }
  };

  return {receiveFrame};
};
