import AppError from '../../AppError';
import {findMember, listMembers} from '../../database/members';
import {listRoleOperations} from '../../database/roleOperations';
import {MAX_ROLE_OPERATIONS_PER_SIGNER} from '../../protocol/limits';
import {getSequence, Stream} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {signOperation} from '../../protocol/roleOperation';
import {
  getNextCounter,
  isActive,
  isCommander,
  isOnlyReachableCommander,
} from '../../protocol/roster';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {allocateLogMsgId} from '../log/messageLog';
import {sealMessage} from '../outbox/messageSealing';
import {applyOwnMessage, insertOwnMessage} from '../outbox/outboxCommands';

export const assertCommander = (transaction, {packId, nodeId}) => {
  if (!isCommander(findMember(transaction, {packId, nodeId}))) {
    throw new AppError('NOT_COMMANDER', `member ${nodeId} is not a commander of pack ${packId}`);
  }
};

/** Signs an operation, applies it locally and queues it. Returns its message. */
export const issueOperation = (transaction, membership, operation) => {
  const {packId, nodeId: senderNodeId, secretKey} = membership;
  const msgId = allocateLogMsgId(transaction, membership, Stream.ROLE);
  // The last sequence number is reserved, so that a member can always leave.
  if (operation.type !== 'leave' && getSequence(msgId) >= MAX_ROLE_OPERATIONS_PER_SIGNER) {
    const errorMessage = `a member can sign at most ${MAX_ROLE_OPERATIONS_PER_SIGNER} operations`;
    throw new AppError('ROLE_LIMIT_REACHED', errorMessage);
  }

  const counter = getNextCounter(listRoleOperations(transaction, packId));
  const body = signOperation({...operation, counter}, secretKey, {packId, senderNodeId, msgId});
  const getColumns = () => ({kind: MessageKind.ROLE, msgId, body});
  const queuedMessage = insertOwnMessage(transaction, membership, PACK_THREAD_ID, getColumns);
  const message = sealMessage(transaction, membership, queuedMessage);
  applyOwnMessage(transaction, message);
  return message;
};

/** `type` is 'promote', 'demote' or 'markLeft'. */
export const changeMember = (transaction, membership, {type, nodeId}) => {
  assertCommander(transaction, membership);
  const members = listMembers(transaction, membership.packId);
  const target = members.find(member => member.nodeId === nodeId);
  if (!isActive(target)) {
    throw new AppError('MEMBER_HAS_LEFT', `member ${nodeId} is not active`);
  }
  const isOwnDemotion = nodeId === membership.nodeId && type !== 'promote';
  if (isOwnDemotion && isOnlyReachableCommander(members, target)) {
    throw new AppError('LAST_COMMANDER', `no commander but member ${nodeId} has been heard`);
  }
  issueOperation(transaction, membership, {type, targetNodeId: nodeId});
};
