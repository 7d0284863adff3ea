// A msgId can name two messages: after its author's database was restored, or if a member forged
// it. Their digests differ, so neither confirms the other, and the author reissues its own.
import {cancelConflictReport, saveIdConflict} from '../../database/idConflicts';
import {saveLog} from '../../database/logs';
import {findMessageByMsgId, isOwnMessage} from '../../database/messages';
import {deleteRecipients} from '../../database/receipts';
import {decodeIdConflict} from '../../protocol/idConflict';
import {addKnownSequence} from '../../protocol/logState';
import {computeMessageDigest} from '../../protocol/messageDigest';
import {getSequence, getStream, isValidLogMsgId, Stream} from '../../protocol/messageId';
import {getKindRules} from '../content/contentTypes';
import {allocateLogMsgId, getMessageLog, moveMessage} from '../log/messageLog';
import {registerSender} from '../log/senders';
import {sealMessage} from '../outbox/messageSealing';

/**
 * Another phone's statement that it holds a message.
 *
 * @typedef {{senderNodeId: number, msgId: number, digest: ?number}} Claim
 */

const reissueMessage = (transaction, membership, message) => {
  const msgId = allocateLogMsgId(transaction, membership, getStream(message.msgId));
  const {moveContent, rebindBody} = getKindRules(message.kind);
  deleteRecipients(transaction, message);
  moveContent(transaction, message, msgId);
  const queuedMessage = moveMessage(transaction, message, {
    msgId,
    body: rebindBody(message, msgId, membership.secretKey),
    status: 'queued',
    sentFragmentCount: 0,
    writtenAt: message.sentAt,
  });
  sealMessage(transaction, membership, queuedMessage);
};

/** Own chat messages that this phone has lost are skipped. Other lost own messages are requested. */
const recordKnownMessage = (transaction, membership, messageKey) => {
  const storedLog = getMessageLog(transaction, messageKey);
  const log = addKnownSequence(storedLog, getSequence(messageKey.msgId));
  if (log === storedLog || !registerSender(transaction, log)) {
    return false;
  }
  const isSkipped = log.nodeId === membership.nodeId && log.stream === Stream.MESSAGE;
  saveLog(transaction, isSkipped ? {...log, requestFrom: log.highestKnown + 1} : log);
  return true;
};

/**
 * Notes the gap or the id conflict that `claim` reveals. Returns whether the log has changed.
 *
 * @param {Claim} claim
 */
export const recordClaimedMessage = (transaction, membership, claim) => {
  const {senderNodeId, msgId, digest} = claim;
  if (!isValidLogMsgId(msgId)) {
    return false;
  }
  const messageKey = {packId: membership.packId, senderNodeId, msgId};
  const message = findMessageByMsgId(transaction, messageKey);
  if (!message) {
    return recordKnownMessage(transaction, membership, messageKey);
  }
  if (digest === null || message.digest === null || digest === message.digest) {
    return false;
  }
  if (isOwnMessage(message)) {
    reissueMessage(transaction, membership, message);
    return true;
  }
  saveIdConflict(transaction, message);
  return false;
};

/** A frame claims its own id. Only a message of one fragment shows its digest there. */
export const recordFrameClaim = (transaction, membership, frame) => {
  const {senderNodeId, msgId, kind, fragmentCount, data} = frame;
  const digest = fragmentCount === 1 ? computeMessageDigest({kind, payload: data}) : null;
  recordClaimedMessage(transaction, membership, {senderNodeId, msgId, digest});
};

/** Returns the Claims about own ids in an ID_CONFLICT frame. It also replaces an equal own report. */
export const receiveIdConflict = (transaction, {packId, nodeId}, frame) => {
  const conflict = decodeIdConflict(frame.data);
  if (!conflict) {
    return [];
  }
  if (conflict.senderNodeId === nodeId) {
    return [{senderNodeId: nodeId, msgId: conflict.headMsgId, digest: null}, conflict];
  }
  const message = findMessageByMsgId(transaction, {...conflict, packId});
  if (message?.digest === conflict.digest) {
    cancelConflictReport(transaction, message);
  }
  return [];
};
