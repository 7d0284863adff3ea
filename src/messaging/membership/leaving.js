import range from 'lodash/range';

import AppError from '../../AppError';
import {insertDepartureFrame} from '../../database/departureFrames';
import {deleteJoinCard} from '../../database/joinCodes';
import {listMembers} from '../../database/members';
import {findMessage} from '../../database/messages';
import {deletePack, findPack} from '../../database/packs';
import {countUndeliveredMessages, listUnackedLocalIds} from '../../database/receipts';
import {MessageKind} from '../../protocol/messageKinds';
import {isActive, isOnlyReachableCommander, isReachable} from '../../protocol/roster';
import {findOwnOpenSos} from '../content/sos/sosState';
import {isRemovedFromPack} from '../log/audience';
import {sealMessageFragment} from '../log/messageLog';
import {issueOperation} from './roleCommands';

const readRoster = (transaction, packId) => {
  const {ownNodeId} = findPack(transaction, packId);
  const members = listMembers(transaction, packId);
  const ownMember = members.find(member => member.nodeId === ownNodeId);
  const otherMembers = members.filter(member => isActive(member) && member !== ownMember);
  const needsSuccessor =
    otherMembers.some(isReachable) && isOnlyReachableCommander(members, ownMember);
  return {otherMembers, needsSuccessor};
};

export const getLeaveStatus = (transaction, packId) => ({
  hasOpenSos: findOwnOpenSos(transaction, packId) !== null,
  needsSuccessor: readRoster(transaction, packId).needsSuccessor,
  undeliveredCount: countUndeliveredMessages(transaction, packId),
});

/**
 * Seals the role messages that only this phone holds, because the pack is about to be deleted. The
 * 'leave' is first, since members send a departure receipt only to someone who has left.
 */
const storeDepartureFrames = (transaction, membership) => {
  const {packId, nodeId: senderNodeId} = membership;
  const packName = findPack(transaction, packId).name;
  const roleMessages = listUnackedLocalIds(transaction, packId)
    .map(localId => findMessage(transaction, localId))
    .filter(message => message.kind === MessageKind.ROLE);
  for (const message of roleMessages.reverse()) {
    for (const fragmentIndex of range(message.fragmentCount)) {
      const frame = sealMessageFragment(transaction, membership, message, fragmentIndex);
      insertDepartureFrame(transaction, {
        packId,
        packName,
        senderNodeId,
        msgId: message.msgId,
        frame,
      });
    }
  }
};

const announceDeparture = (transaction, membership, successorNodeId) => {
  const {packId, nodeId} = membership;
  if (findOwnOpenSos(transaction, packId)) {
    throw new AppError('SOS_STILL_ACTIVE', `pack ${packId} has an open own SOS`);
  }
  const {otherMembers, needsSuccessor} = readRoster(transaction, packId);
  const successor = otherMembers
    .filter(isReachable)
    .find(member => member.nodeId === successorNodeId);
  if (needsSuccessor && !successor) {
    throw new AppError('SUCCESSOR_NEEDED', `successorNodeId ${successorNodeId} is not reachable`);
  }
  if (otherMembers.length > 0 && !isRemovedFromPack(transaction, packId)) {
    const targetNodeId = successor?.nodeId ?? nodeId;
    issueOperation(transaction, membership, {type: 'leave', targetNodeId});
    storeDepartureFrames(transaction, membership);
  }
};

export const leavePack = ({keyring}, {packId, successorNodeId}) =>
  keyring.removeMembership(packId, transaction => {
    // A pack whose keys were lost can only be deleted.
    const membership = keyring.findMembership(packId);
    if (membership) {
      announceDeparture(transaction, membership, successorNodeId);
    }
    // The card has the same secret key, and would open the old welcome again.
    deleteJoinCard(transaction, findPack(transaction, packId)?.ownNodeId ?? null);
    deletePack(transaction, packId);
  });
