import {findMember} from '../../../database/members';
import {listReplies, updateMessage} from '../../../database/messages';
import {listRoleOperations} from '../../../database/roleOperations';
import {listSosOfSender, updateSos} from '../../../database/sosEvents';
import {decodeEnvelope, encodeEnvelope} from '../../../protocol/envelope';
import {decodeContent} from '../../../protocol/messageContent';
import {MessageKind} from '../../../protocol/messageKinds';
import {isActive} from '../../../protocol/roster';
import {encodeSosBody, isEndingSigned} from '../../../protocol/sosBody';
import {REOPENING_FRAME_COUNT} from './sosSchedule';
import {acceptsEvent, applyEvent} from './sosState';

/** Whether the sender of `sos` or a commander has signed `ending`. `sos` is {packId, senderNodeId, sosId}. */
export const isValidEnding = (transaction, sos, ending) => {
  const signer =
    ending && findMember(transaction, {packId: sos.packId, nodeId: ending.signerNodeId});
  if (!signer) {
    return false;
  }
  const isEntitled =
    signer.nodeId === sos.senderNodeId || (signer.role === 'commander' && isActive(signer));
  return isEntitled && isEndingSigned(sos, ending, signer.publicKey);
};

/** A member can leave only after ending their SOS, but that end may never have been sent. */
export const hasSenderLeft = (transaction, {packId, senderNodeId}) =>
  listRoleOperations(transaction, packId).some(
    ({type, signerNodeId}) => type === 'leave' && signerNodeId === senderNodeId,
  );

/** Changes the stored body, so that each repair of `sos` carries its ending and raises no alarm. */
const rewriteBody = (transaction, sos, changes) => {
  const body = encodeSosBody({...decodeContent(sos), ...changes});
  const payload = sos.payload && encodeEnvelope({...decodeEnvelope(sos.payload), body});
  updateMessage(transaction, sos, {body, payload});
};

/** Ends `sos` for its sender. `ending` is null if nobody needs to verify that. */
export const applyEnd = (transaction, sos, {ending, endedAt}) => {
  if (acceptsEvent(sos, 'end') || ending) {
    rewriteBody(transaction, sos, {isEnded: true, ending});
  }
  applyEvent(transaction, sos, 'end', {endedAt, endedByNodeId: sos.senderNodeId});
};

const applyClosure = (transaction, sos, {ending, endedAt}) => {
  const {elapsedSeconds: closedAtSeconds, signerNodeId: endedByNodeId} = ending;
  const isOutdated =
    closedAtSeconds < sos.elapsedSeconds || closedAtSeconds <= (sos.closedAtSeconds ?? -1);
  if (isOutdated || !acceptsEvent(sos, 'closure')) {
    return;
  }
  if (sos.isOwn) {
    // The next attempt is sent at once, and reopens the SOS on the other phones.
    updateSos(transaction, sos, {closedAtSeconds, earlyFrameCount: REOPENING_FRAME_COUNT});
  } else {
    rewriteBody(transaction, sos, {ending});
    applyEvent(transaction, sos, 'closure', {closedAtSeconds, endedAt, endedByNodeId});
  }
};

/** `event` is {ending, endedAt}, with an `ending` that is valid. */
export const applyEnding = (transaction, sos, event) =>
  event.ending.signerNodeId === sos.senderNodeId
    ? applyEnd(transaction, sos, event)
    : applyClosure(transaction, sos, event);

/** A message of type 'sosEnd' is hidden and has no effect unless its sender has validly signed it. */
export const applyEndMessage = (transaction, message, {sosId, ending}) => {
  const sosKey = {packId: message.packId, senderNodeId: message.replyNodeId, sosId};
  const isValid =
    message.replyNodeId !== null &&
    ending?.signerNodeId === message.senderNodeId &&
    isValidEnding(transaction, sosKey, ending);
  updateMessage(transaction, message, {visibility: isValid ? 'shown' : 'hidden'});
  if (isValid) {
    const endedAt = Math.min(message.sentAt, transaction.now);
    listSosOfSender(transaction, sosKey)
      .filter(sos => sos.sosId === sosId)
      .forEach(sos => applyEnding(transaction, sos, {ending, endedAt}));
  }
};

export const listEndMessages = (transaction, sos) =>
  listReplies(transaction, sos).filter(
    reply => reply.kind === MessageKind.SOS && decodeContent(reply).type === 'sosEnd',
  );

/** Applies the ends of `sos` that arrived before it did, or before their signer's admission. */
export const applyStoredEnds = (transaction, sos) => {
  if (!sos.isOwn && hasSenderLeft(transaction, sos)) {
    applyEnd(transaction, sos, {ending: null, endedAt: transaction.now});
  }
  for (const message of listEndMessages(transaction, sos)) {
    applyEndMessage(transaction, message, decodeContent(message));
  }
};
