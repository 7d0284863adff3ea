// Who a message is for. Chat is for the members whose admission its author knew when writing it.
// A phone that was removed from the pack takes part in nothing but an SOS.
import AppError from '../../AppError';
import {findMember, getHighestAdmissionCounter} from '../../database/members';
import {findPack} from '../../database/packs';
import {Stream} from '../../protocol/messageId';
import {SOS_KINDS} from '../../protocol/messageKinds';

const findOwnMember = (transaction, packId) =>
  findMember(transaction, {packId, nodeId: findPack(transaction, packId).ownNodeId});

/** Returns the `admissionCounter` of a new own message, or null for a role, direct or SOS message. */
export const getAdmissionCounter = (transaction, {packId, stream, kind, isDirect}) =>
  stream !== Stream.ROLE && !isDirect && !SOS_KINDS.includes(kind)
    ? getHighestAdmissionCounter(transaction, packId)
    : null;

/** The author's meter and the recipient's timeline both use this rule, so they cannot disagree. */
export const isForMember = ({admissionCounter}, member) =>
  admissionCounter === null || admissionCounter >= member.admissionCounter;

/** A message written after this phone joined is shown, although its author did not know of that. */
export const isFromBeforeAdmission = (transaction, message) => {
  const ownMember = findOwnMember(transaction, message.packId);
  if (!ownMember || isForMember(message, ownMember)) {
    return false;
  }
  return message.writtenAt === null || message.writtenAt < ownMember.joinedAt;
};

/** A phone that leaves deletes the pack, so the own status 'left' means a removal by a commander. */
export const isRemovedFromPack = (transaction, packId) =>
  findOwnMember(transaction, packId)?.status === 'left';

export const canExchangeKind = (member, kind) =>
  member?.status !== 'left' || SOS_KINDS.includes(kind);

export const assertCanSend = (transaction, {packId, kind}) => {
  if (!canExchangeKind(findOwnMember(transaction, packId), kind)) {
    throw new AppError('REMOVED_FROM_PACK', `this phone was removed from pack ${packId}`);
  }
};
