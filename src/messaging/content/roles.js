import differenceBy from 'lodash/differenceBy';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';

import {deleteWelcome} from '../../database/joinCodes';
import {findMember, listActiveNodeIds, listMembers, saveMember} from '../../database/members';
import {findMessageByMsgId, listQueuedMessages, updateMessage} from '../../database/messages';
import {findPack, setLiveSharingEnd} from '../../database/packs';
import {
  findRoleOperation,
  listRoleOperations,
  moveRoleOperation,
  saveRoleOperation,
  setRoleOperationApplied,
} from '../../database/roleOperations';
import {decodeEnvelope} from '../../protocol/envelope';
import {createMsgId, getSequence, Stream} from '../../protocol/messageId';
import {MessageKind, SOS_KINDS} from '../../protocol/messageKinds';
import {decodeSignedOperation, signOperation} from '../../protocol/roleOperation';
import {computeLegacyRoster, computeRoster} from '../../protocol/roster';
import {isRemovedFromPack} from '../log/audience';
import {restoreSkippedLogs} from '../log/prunedLogs';
import {getSenderKey} from '../log/senders';
import {applyRosterToSos} from './sos/sosAttempts';

const ROSTER_FIELDS = ['callsign', 'role', 'status', 'admissionCounter', 'successorNodeId'];

const saveMembers = (transaction, packId, members, storedMembers) => {
  members.forEach((member, joinIndex) => {
    const storedMember = storedMembers.find(({nodeId}) => nodeId === member.nodeId);
    if (isMatch(storedMember, {...pick(member, ROSTER_FIELDS), joinIndex})) {
      return;
    }
    const row = {...member, packId, joinIndex, joinedAt: storedMember?.joinedAt ?? transaction.now};
    saveMember(transaction, row);
    if (!storedMember) {
      restoreSkippedLogs(transaction, row);
    }
    if (member.status === 'left') {
      deleteWelcome(transaction, row);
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

const stopSending = (transaction, packId) => {
  setLiveSharingEnd(transaction, packId, null);
  listQueuedMessages(transaction)
    .filter(message => message.packId === packId && !SOS_KINDS.includes(message.kind))
    .forEach(message =>
      updateMessage(transaction, message, {status: 'failed', failureCode: 'senderRemoved'}),
    );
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
    const isApplied = appliedSet.has(operation);
    // The line of a 'leave' names the successor, whom any other operation can change.
    if (isApplied !== operation.isApplied || operation.type === 'leave') {
      setOperationApplied(transaction, operation, isApplied);
    }
  }
  failMessagesToFormerMembers(transaction, packId);
  if (isRemovedFromPack(transaction, packId)) {
    stopSending(transaction, packId);
  }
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

/** Whether `frame` is a role operation that sorts before the removal of this phone, and so can void it. */
export const canVoidRemoval = (transaction, {packId, nodeId}, frame) => {
  const envelope = frame.kind === MessageKind.ROLE ? decodeEnvelope(frame.data) : null;
  const operation = envelope && decodeSignedOperation(envelope.body);
  const removal = listRoleOperations(transaction, packId).find(
    ({type, targetNodeId, isApplied}) =>
      type === 'markLeft' && targetNodeId === nodeId && isApplied,
  );
  return Boolean(operation && removal) && operation.counter <= removal.counter;
};

export const readRoleDetails = (transaction, message) => ({
  successorNodeId: findMember(transaction, getSenderKey(message))?.successorNodeId ?? null,
});

/** The target of a 'leave' is who really took over, which the chosen successor may not be. */
export const buildRoleContent = (content, message, details) =>
  content.operationType === 'leave'
    ? {...content, targetNodeId: details.successorNodeId ?? message.senderNodeId}
    : content;

export const moveRoleMessage = (transaction, {packId, senderNodeId, msgId}, newMsgId) => {
  const operationKey = {packId, signerNodeId: senderNodeId, sequence: getSequence(msgId)};
  moveRoleOperation(transaction, operationKey, getSequence(newMsgId));
};

/** The signature covers the msgId. */
export const rebindRoleBody = ({packId, senderNodeId, body}, msgId, secretKey) =>
  signOperation(decodeSignedOperation(body), secretKey, {packId, senderNodeId, msgId});
