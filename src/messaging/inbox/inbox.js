import AppError from '../../AppError';
import {openFrame} from '../../protocol/frame';
import {MAX_ROLE_OPERATIONS_PER_SIGNER} from '../../protocol/limits';
import {getSequence, getStream, Stream} from '../../protocol/messageId';
import {MessageKind, SOS_KINDS} from '../../protocol/messageKinds';
import {isOpenSosFrame} from '../sos/incomingSos';
import {receiveLogFrame} from './logFrames';
import {recordSenderHeard, registerSender} from './senders';
import {receiveTransientFrame} from './transientFrames';

const isMessageFrame = ({kind, isDirect, fragmentCount}) =>
  SOS_KINDS.includes(kind) ? !isDirect && fragmentCount === 1 : kind !== MessageKind.ROLE;

const isRoleFrame = ({kind, isDirect, msgId}) =>
  kind === MessageKind.ROLE && !isDirect && getSequence(msgId) <= MAX_ROLE_OPERATIONS_PER_SIGNER;

const isTransientFrame = ({isDirect, fragmentCount}) => !isDirect && fragmentCount === 1;

/** `receiveFrame` returns whether the frame held anything new. */
const STREAM_HANDLERS = {
  [Stream.MESSAGE]: {acceptsFrame: isMessageFrame, receiveFrame: receiveLogFrame},
  [Stream.ROLE]: {acceptsFrame: isRoleFrame, receiveFrame: receiveLogFrame},
  [Stream.TRANSIENT]: {acceptsFrame: isTransientFrame, receiveFrame: receiveTransientFrame},
};

const storeFrame = (transaction, membership, frame) => {
  const handler = STREAM_HANDLERS[getStream(frame.msgId)];
  const isOwn = frame.senderNodeId === membership.nodeId;
  if (isOwn || getSequence(frame.msgId) === 0 || !handler?.acceptsFrame(frame)) {
    return;
  }
  const sender = registerSender(transaction, {packId: frame.packId, nodeId: frame.senderNodeId});
  if (!sender) {
    return;
  }
  const isNew = handler.receiveFrame(transaction, {membership, sender, frame});
  if (isNew && !frame.isRepair) {
    recordSenderHeard(transaction, sender, frame.hopCount);
  }
};

export const createInbox = ({keyring, runTransaction}) => {
  const findPackKey = packId => keyring.findMembership(packId)?.packKey;

  const receiveFrame = async ({frame: bytes, hopCount}) => {
    const fields = openFrame(bytes, findPackKey);
    if (!fields) {
      return;
    }
    await runTransaction(transaction => {
      // The user may have left the pack while this transaction waited.
      const membership = keyring.findMembership(fields.packId);
      if (membership) {
        transaction.emit('fragmentReceived', fields);
        storeFrame(transaction, membership, {...fields, hopCount});
      }
    }).catch(error => {
      throw isOpenSosFrame(fields) ? new AppError('SOS_NOT_STORED', error.message) : error;
    });
  };

  return {receiveFrame};
};
