import differenceBy from 'lodash/differenceBy';
import isMatch from 'lodash/isMatch';

import {listActiveNodeIds, listMembers, saveMember} from '../../database/members';
import {findMessageByMsgId, listQueuedMessages, updateMessage} from '../../database/messages';
import {findPack} from '../../database/packs';
import {
  findRoleOperation,
  listRoleOperations,
  moveRoleOperation,
  saveRoleOperation,
  setRoleOperationApplied,
} from '../../database/roleOperations';
import {createMsgId, getSequence, Stream} from '../../protocol/messageId';
import {decodeSignedOperation, signOperation} from '../../protocol/roleOperation';
import {computeLegacyRoster, computeRoster} from '../../protocol/roster';
import {applyRosterToSos} from './sos/sosAttempts';

const saveMembers = (transaction, packId, members, storedMembers) => {
  members.forEach(({nodeId, callsign, publicKey, role, status}, joinIndex) => {
    const storedMember = storedMembers.find(member => member.nodeId === nodeId);
    const joinedAt = storedMember?.joinedAt ?? transaction.now;
    const row = {packId, nodeId, joinIndex, callsign, publicKey, role, status, joinedAt};
    if (!isMatch(storedMember, {joinIndex, callsign, role, status})) {
      saveMember(transaction, row);
    }
  });

  // An operation that arrives late can void an admission. The key stays known.
  for (const storedMember of differenceBy(storedMembers, members, 'nodeId')) {
    saveMember(transaction, {...storedMember, status: 'refused'});
  }
};

const failMessagesToFormerMembers = (transaction, packId) => {
  const activeNodeIds = listActiveNodeIds(transaction, packId);
  for (const message of listQueuedMessages(transaction)) {
    const isUnsealedDirect =
      message.packId === packId && message.isDirect && message.msgId === null;
    if (isUnsealedDirect && !activeNodeIds.includes(message.threadId)) {
      updateMessage(transaction, message, {status: 'failed', failureCode: 'recipientLeft'});
    }
  }
};

/** A role message is a system line in the chat only while its operation has an effect. */
const setOperationApplied = (transaction, {packId, signerNodeId, sequence}, isApplied) => {
  setRoleOperationApplied(transaction, {packId, signerNodeId, sequence}, isApplied);
  const msgId = createMsgId(Stream.ROLE, sequence);
  const message = findMessageByMsgId(transaction, {packId, senderNodeId: signerNodeId, msgId});
  if (message) {
    updateMessage(transaction, message, {visibility: isApplied ? 'shown' : 'hidden'});
  }
};

/** Derives the members table from the pack's role operations. */
export const refreshRoster = (transaction, packId) => {
  const storedMembers = listMembers(transaction, packId);
  const operations = listRoleOperations(transaction, packId);
  const {members, appliedOperations} = findPack(transaction, packId).isLegacy
    ? computeLegacyRoster(storedMembers, operations)
    : computeRoster(operations);

  saveMembers(transaction, packId, members, storedMembers);
  const appliedSet = new Set(appliedOperations);
  for (const operation of operations) {
    if (appliedSet.has(operation) !== operation.isApplied) {
      setOperationApplied(transaction, operation, !operation.isApplied);
    }
  }
  failMessagesToFormerMembers(transaction, packId);
  applyRosterToSos(transaction, packId);
};

/** `message` is an own role message, or one whose signature has been verified. */
export const applyRoleMessage = (transaction, message) => {
  const {packId, senderNodeId: signerNodeId} = message;
  const sequence = getSequence(message.msgId);
  const operation = decodeSignedOperation(message.body);
  // It stays hidden unless `refreshRoster` finds that it has an effect.
  updateMessage(transaction, message, {visibility: 'hidden'});

  // An operation that came with the welcome is already stored.
  if (operation && !findRoleOperation(transaction, {packId, signerNodeId, sequence})) {
    saveRoleOperation(transaction, {packId, signerNodeId, sequence, ...operation});
    refreshRoster(transaction, packId);
  }
};

export const moveRoleMessage = (transaction, {packId, senderNodeId, msgId}, newMsgId) => {
  const operationKey = {packId, signerNodeId: senderNodeId, sequence: getSequence(msgId)};
  moveRoleOperation(transaction, operationKey, getSequence(newMsgId));
};

/** The signature covers the msgId. */
export const rebindRoleBody = ({packId, senderNodeId, body}, msgId, secretKey) =>
  signOperation(decodeSignedOperation(body), secretKey, {packId, senderNodeId, msgId});
