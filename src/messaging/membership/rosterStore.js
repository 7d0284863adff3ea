import isMatch from 'lodash/isMatch';

import {listMembers, memberTable} from '../../database/members';
import {messageTable} from '../../database/messages';
import {packTable, roleOperationTable} from '../../database/packs';
import {listOpenSos} from '../../database/sosEvents';
import {createMsgId, getSequence, Stream} from '../../protocol/messageId';
import {decodeSignedOperation} from '../../protocol/roleOperation';
import {computeLegacyRoster, computeRoster} from '../../protocol/roster';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {updateMessage} from '../messageLog';
import {failMessagesToFormerMembers} from '../outbox/outboxCommands';
import {markSosEnded} from '../sos/sosState';

const saveMembers = (transaction, packId, members, storedMembers) => {
  members.forEach(({nodeId, callsign, publicKey, role, status}, joinIndex) => {
    const storedMember = storedMembers.find(member => member.nodeId === nodeId);
    const joinedAt = storedMember?.joinedAt ?? transaction.now;
    const row = {packId, nodeId, joinIndex, callsign, publicKey, role, status, joinedAt};
    if (!isMatch(storedMember, {joinIndex, callsign, role, status})) {
      memberTable.upsertRow(transaction, row);
    }
  });

  // An operation that arrives late can void an admission. The key stays known.
  for (const {nodeId} of storedMembers) {
    if (!members.some(member => member.nodeId === nodeId)) {
      memberTable.updateRows(transaction, {packId, nodeId}, {status: 'refused'});
    }
  }
};

/** A role message is a system line in the chat only while its operation has an effect. */
const setOperationApplied = (transaction, {packId, signerNodeId, sequence}, isApplied) => {
  roleOperationTable.updateRows(transaction, {packId, signerNodeId, sequence}, {isApplied});
  const msgId = createMsgId(Stream.ROLE, sequence);
  const message = messageTable.findRow(transaction, {packId, senderNodeId: signerNodeId, msgId});
  if (message) {
    updateMessage(transaction, message, {threadId: isApplied ? PACK_THREAD_ID : null});
  }
};

/** Derives the members table from the pack's role operations. */
export const refreshRoster = (transaction, packId) => {
  const storedMembers = listMembers(transaction, packId);
  const operations = roleOperationTable.listRows(transaction, {packId});
  const {members, appliedOperations} = packTable.findRow(transaction, {id: packId}).isLegacy
    ? computeLegacyRoster(storedMembers, operations)
    : computeRoster(operations);

  saveMembers(transaction, packId, members, storedMembers);
  const appliedSet = new Set(appliedOperations);
  for (const operation of operations) {
    if (appliedSet.has(operation) !== operation.isApplied) {
      setOperationApplied(transaction, operation, !operation.isApplied);
    }
  }
  failMessagesToFormerMembers(transaction);
  transaction.emit('packChanged', packId);
  transaction.emit('rosterChanged', packId);
};

// A member can leave only after ending their SOS, but that end may never have been sent.
const endSosOfSender = (transaction, {packId, senderNodeId}) =>
  listOpenSos(transaction)
    .filter(sos => sos.packId === packId && sos.senderNodeId === senderNodeId)
    .forEach(sos => markSosEnded(transaction, sos));

/** `message` is an own role message, or one whose signature has been verified. */
export const applyRoleMessage = (transaction, message) => {
  const {packId, senderNodeId: signerNodeId} = message;
  const sequence = getSequence(message.msgId);
  const operation = decodeSignedOperation(message.body);
  // It stays hidden unless `refreshRoster` finds that it has an effect.
  updateMessage(transaction, message, {threadId: null});

  // An operation that came with the welcome is already stored.
  if (operation && !roleOperationTable.findRow(transaction, {packId, signerNodeId, sequence})) {
    roleOperationTable.insertRow(transaction, {packId, signerNodeId, sequence, ...operation});
    refreshRoster(transaction, packId);
  }
  if (operation?.type === 'leave') {
    endSosOfSender(transaction, message);
  }
};
