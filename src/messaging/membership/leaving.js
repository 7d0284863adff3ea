import range from 'lodash/range';

import AppError from '../../AppError';
import {countUnconfirmedMessages, listUnackedLocalIds} from '../../database/acks';
import {listMembers} from '../../database/members';
import {messageTable} from '../../database/messages';
import {departureFrameTable, packTable} from '../../database/packs';
import {MessageKind} from '../../protocol/messageKinds';
import {isActive, isLastCommander} from '../../protocol/roster';
import {sealMessageFragment} from '../messageLog';
import {findOwnOpenSos} from '../sos/sosState';
import {issueOperation} from './roleCommands';

const readRoster = (transaction, packId) => {
  const {ownNodeId} = packTable.findRow(transaction, {id: packId});
  const members = listMembers(transaction, packId);
  const ownMember = members.find(member => member.nodeId === ownNodeId);
  const otherMembers = members.filter(member => isActive(member) && member !== ownMember);
  const needsSuccessor = otherMembers.length > 0 && isLastCommander(members, ownMember);
  return {otherMembers, needsSuccessor};
};

export const getLeaveStatus = (transaction, packId) => ({
  hasOpenSos: findOwnOpenSos(transaction, packId) !== null,
  needsSuccessor: readRoster(transaction, packId).needsSuccessor,
  unconfirmedCount: countUnconfirmedMessages(transaction, packId),
});

/** Seals the role messages that only this phone holds, because the keys are about to be deleted. */
const storeDepartureFrames = (transaction, membership) => {
  const roleMessages = listUnackedLocalIds(transaction, membership.packId).flatMap(localId =>
    messageTable.listRows(transaction, {localId, kind: MessageKind.ROLE}),
  );
  for (const message of roleMessages) {
    for (const fragmentIndex of range(message.fragmentCount)) {
      const frame = sealMessageFragment(membership, message, fragmentIndex);
      departureFrameTable.insertRow(transaction, {frame});
    }
  }
};

const announceDeparture = (transaction, membership, successorNodeId) => {
  const {packId, nodeId} = membership;
  if (findOwnOpenSos(transaction, packId)) {
    throw new AppError('SOS_STILL_ACTIVE', `pack ${packId} has an open own SOS`);
  }
  const {otherMembers, needsSuccessor} = readRoster(transaction, packId);
  const successor = otherMembers.find(member => member.nodeId === successorNodeId);
  if (needsSuccessor && !successor) {
    throw new AppError('SUCCESSOR_NEEDED', `successorNodeId ${successorNodeId} is not a member`);
  }
  if (otherMembers.length > 0) {
    const targetNodeId = successor?.nodeId ?? nodeId;
    issueOperation(transaction, membership, {type: 'leave', targetNodeId});
  }
  storeDepartureFrames(transaction, membership);
};

export const leavePack = (keyring, {packId, successorNodeId}) =>
  keyring.removeMembership(packId, transaction => {
    // A pack whose keys were lost can only be deleted.
    const membership = keyring.findMembership(packId);
    if (membership) {
      announceDeparture(transaction, membership, successorNodeId);
    }
    packTable.deleteRows(transaction, {id: packId});
    transaction.emit('packChanged', packId);
    transaction.emit('sosChanged');
    transaction.emit('outboxChanged');
  });
